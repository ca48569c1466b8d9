import { longitudeNear } from '@/core/geometry/sphere';
import { DEGREE_LIMITS, placeOf, statedOrder } from '@/core/parsing/parseCoordinates';
import type { Axis } from '@/core/parsing/readAngles';
import { writeCompassPlace } from '@/core/parsing/writePlace';
import type { Ask, Findings } from '@/types/exchange.types';
import type { LatLng } from '@/types/geometry.types';

import { counted } from '../wording';
import type { CornerRow, CornerRows } from './cornerRows';
import { areaThrough } from './corners';
import { groupCorners } from './groupCorners';
import { readLines } from './readLines';
import { readTable } from './readTable';
import { limitListed, PROJECTED, quote, Refusal } from './Refusal';

/** Above the rows of a spreadsheet, which may save them all though they are empty. */
const MAX_LINE_COUNT = 1_100_000;
/** Fits the vertex limit on one line at full precision. */
const MAX_LINE_LENGTH = 10_000_000;

const ORDER_LABELS = { lat: 'Latitude first', lng: 'Longitude first' } as const;

const isOnGlobe = (place: LatLng | null): place is LatLng =>
  place !== null &&
  Math.abs(place.lat) <= DEGREE_LIMITS.lat &&
  Math.abs(place.lng) <= DEGREE_LIMITS.lng;

/** Unlabelled numbers that span more than this may be metres or feet on a site grid. */
const MAX_PLAUSIBLE_SPAN_DEGREES = 10;

const hasImplausibleSpan = (rows: readonly CornerRow[]): boolean =>
  rows.some(({ pair }) =>
    pair.some(({ degrees }, axis) => {
      const origin = rows[0].pair[axis].degrees;
      return Math.abs(longitudeNear(degrees, origin) - origin) >= MAX_PLAUSIBLE_SPAN_DEGREES;
    }),
  );

/** How text that was copied from another program starts: WKT, a table header or a KML tuple. */
const EXPORTED_TEXT_PREFIXES = [
  /^(\(\(|POINT ?\()/i,
  /^[^\d\n]+[;,\t][^\d\n]+\n/,
  /^(-?[\d.]+,){2}-?[\d.]+\s/,
];
const PREFIX_LENGTH = 200;

const isExportedText = (text: string): boolean =>
  EXPORTED_TEXT_PREFIXES.some((prefix) => prefix.test(text.trimStart().slice(0, PREFIX_LENGTH)));

async function resolveAxisOrder(list: CornerRows, isTyped: boolean, ask: Ask): Promise<Axis> {
  const open = list.order ? [] : list.rows.filter(({ pair }) => !statedOrder(pair));
  // Most rows decide, so that one slip is reported as such and does not turn the list round.
  const options = (['lat', 'lng'] as const).flatMap((order) => {
    const places = open.map(({ pair }) => placeOf(pair, order)).filter(isOnGlobe);
    if (places.length <= open.length / 2) return [];
    const detail = `Starts at ${writeCompassPlace(places[0])}`;
    return { label: ORDER_LABELS[order], detail, answer: order };
  });
  if (options.length === 0) return list.order ?? 'lat';
  // The field for typed corners says that the latitude comes first.
  const isClear = isTyped ? options[0].answer === 'lat' : options.length === 1;
  if (isClear && !list.isOrderDisputed && !hasImplausibleSpan(open)) return options[0].answer;
  return ask({
    text: 'Ambit reads these numbers as degrees, not metres or feet. Which comes first?',
    options,
  });
}

function cornerOf({ line, pair }: CornerRow, order: Axis): LatLng {
  const place = placeOf(pair, order);
  if (isOnGlobe(place)) return place;
  const sizes = pair.map(({ degrees }) => degrees);
  const remedy = sizes.every((size) => Math.abs(size) > DEGREE_LIMITS.lng)
    ? PROJECTED
    : 'A corner has one latitude, up to 90°, and one longitude, up to 180°.';
  throw new Refusal(`Line ${line}, ${quote(sizes.join(', '))}, is off the globe. ${remedy}`);
}

/** Runs before parsing, which is far slower for each line than counting. */
function assertTextWithinLimits(text: string): void {
  const lines = text.split('\n', MAX_LINE_COUNT + 1);
  limitListed(lines.filter((line) => /\d/.test(line)).length);
  if (lines.length > MAX_LINE_COUNT) {
    throw new Refusal(`It has more than ${counted(MAX_LINE_COUNT, 'line')}.`);
  }
  if (lines.some(({ length }) => length > MAX_LINE_LENGTH)) {
    throw new Refusal(`It has a line of more than ${counted(MAX_LINE_LENGTH, 'character')}.`);
  }
}

/** CSV, and corners that were typed or pasted. */
export async function readCornerList(text: string, isTyped: boolean, ask: Ask): Promise<Findings> {
  const lines = text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?$/im, '');
  assertTextWithinLimits(lines);
  const list = readTable(lines) ?? (await readLines(lines, isTyped, ask));
  if (list.rows.length === 0) throw new Refusal('It holds no latitudes and longitudes.');
  const order = await resolveAxisOrder(list, isTyped && !isExportedText(lines), ask);
  const groups = await groupCorners(list, ask);
  const shapes = groups.map(({ name, rows }) =>
    areaThrough(
      rows.map((row) => cornerOf(row, order)),
      name,
    ),
  );
  const names = new Set(groups.map(({ name }) => name));
  const unused = list.notes.filter((note) => !names.has(note.text));
  return { shapes, skipped: unused.map((note) => `Line ${note.line}, ${quote(note.text)}`) };
}
