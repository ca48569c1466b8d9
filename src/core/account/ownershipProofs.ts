import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { IMPERIAL_UNITS, METRIC_UNITS } from '@/constants/units';
import { haversine } from '@/core/geometry/sphere';
import { formatArea } from '@/core/units/format';
import type { Sheet } from '@/types/drawing.types';
import type { LatLng } from '@/types/geometry.types';
import type { StoredPicture } from '@/types/pictures.types';
import type { ProjectSummary } from '@/types/storage.types';
import type { DecimalMark } from '@/types/units.types';

// Nothing records whose an `unattributed` account was. Its owner proves it with a fact about one
// project. No default or round value counts, since anyone can guess it.

const DEFAULT_NAME_PATTERN = /^(untitled|sample plan)( copy| restored)*$/;
/** Matches "2.41" and "1,205", but not "2.4" or "1,200". */
const THREE_SIGNIFICANT_DIGITS = /^[0.,]*[1-9](\D?\d){1,2}\D?[1-9]/;
/** From an address's point, which is on the building, to the nearest corner of its garden. */
const MAX_PLACE_METRES = 100;
const MAX_ASPECT_ERROR = 0.01;

/** NFKC makes "m²" equal to "m2". */
const normalizeText = (text: string): string =>
  text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

export function isChosenName({ name }: ProjectSummary, text: string): boolean {
  const typedName = normalizeText(text);
  return typedName === normalizeText(name) && !DEFAULT_NAME_PATTERN.test(typedName);
}

/** True if `text` is the total as Ambit shows it, with its unit. */
export function isTotalArea(
  { totalArea }: ProjectSummary,
  text: string,
  decimalMark: DecimalMark,
): boolean {
  if (!totalArea) return false;
  const totals = [...METRIC_UNITS, ...IMPERIAL_UNITS].map((unit) =>
    normalizeText(formatArea(totalArea, unit, decimalMark)),
  );
  const isRound = (['m', 'ft'] as const).some(
    (unit) => !THREE_SIGNIFICANT_DIGITS.test(formatArea(totalArea, unit, '.')),
  );
  return !isRound && totals.includes(normalizeText(text));
}

export const hasCornerNear = ({ layers }: Sheet, place: LatLng): boolean =>
  layers.some(({ vertices }) =>
    vertices.some((vertex) => 'lat' in vertex && haversine(vertex, place) <= MAX_PLACE_METRES),
  );

const hasSameAspect = (a: StoredPicture, b: StoredPicture): boolean =>
  Math.abs((a.widthPx * b.heightPx) / (a.heightPx * b.widthPx) - 1) <= MAX_ASPECT_ERROR;

const isSamplePlan = ({ widthPx, heightPx }: StoredPicture): boolean =>
  widthPx === SAMPLE_PLAN.widthPx && heightPx === SAMPLE_PLAN.heightPx;

/** Returns the pictures of `sheets`, before any straightening, that `picked` could be a copy of. */
export const listComparablePictures = (sheets: Sheet[], picked: StoredPicture): StoredPicture[] =>
  sheets
    .flatMap((sheet) =>
      sheet.source === 'image' ? (sheet.image.straightening?.original ?? sheet.image) : [],
    )
    .filter((picture) => hasSameAspect(picture, picked) && !isSamplePlan(picture));
