import { boxAround } from '@/core/geometry/boxes';
import type { ImageSheet, ScaleRegion } from '@/types/drawing.types';
import type { Box, Point } from '@/types/geometry.types';
import type { FoundScale, Scale, ScaleEntry } from '@/types/scale.types';
import type { DecimalMark, Parsed } from '@/types/units.types';

import { paperPerPixel, PROPOSE_SCALE } from './proposeScale';

/** A scale that was set by a line is never exactly the printed one. */
const RATIO_TOLERANCE = 0.02;
const MIN_BOX_SIDE_PX = 4;

/** What the user has marked and typed for one scale region. `marks` are those of its known distance. */
export interface RegionEntry extends ScaleEntry {
  /** Null for a new region. */
  regionId: string | null;
  method: 'printed' | 'line';
  /** Two opposite corners of the box, once it is complete. */
  corners: Point[];
}

export const getDiagonalCorners = ({ minX, minY, maxX, maxY }: Box): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: maxY },
];

export const getRectanglePath = (from: Point, to: Point): string =>
  `M${from.x} ${from.y}H${to.x}V${to.y}H${from.x}Z`;

/** Returns the scales of a page that states several which neither the sheet nor a region has. */
export function findUnusedScales(sheet: ImageSheet, stated: readonly FoundScale[]): FoundScale[] {
  const paperPixelSize = paperPerPixel(sheet.image);
  if (stated.length < 2 || !sheet.scale || paperPixelSize === null) return [];
  const usedScales = [sheet.scale, ...sheet.scaleRegions.map(({ scale }) => scale)];
  const hasRatio = ({ metersPerPixel }: Scale, ratio: number): boolean =>
    Math.abs(metersPerPixel / paperPixelSize / ratio - 1) <= RATIO_TOLERANCE;
  return stated.filter(({ ratio }) => !usedScales.some((scale) => hasRatio(scale, ratio)));
}

export function createRegionEntry(sheet: ImageSheet, region: ScaleRegion | null): RegionEntry {
  if (!region) {
    const method = sheet.image.pageSize ? 'printed' : 'line';
    return {
      regionId: null,
      method,
      corners: [],
      marks: [],
      text: '',
      unit: sheet.scale?.unit ?? 'm',
    };
  }
  const { method, p1, p2, text = '', unit } = region.scale;
  const entry = { regionId: region.id, corners: getDiagonalCorners(region.box), text, unit };
  return method === 'printed'
    ? { ...entry, method, marks: [] }
    : { ...entry, method: 'line', marks: [p1, p2] };
}

export function parseRegionEntry(
  entry: RegionEntry,
  { image }: ImageSheet,
  decimalMark: DecimalMark,
): Parsed<Omit<ScaleRegion, 'id'>> {
  const box = boxAround(entry.corners);
  if (!(Math.min(box.maxX - box.minX, box.maxY - box.minY) >= MIN_BOX_SIDE_PX)) {
    return { ok: false, reason: 'Drag a box on the picture first' };
  }
  const scale = PROPOSE_SCALE[entry.method](entry, image, decimalMark);
  return scale.ok ? { ok: true, value: { box, scale: scale.value } } : scale;
}
