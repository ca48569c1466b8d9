import { KNOWN_RECTANGLES } from '@/constants/scaleWays';
import { readLength } from '@/core/parsing/parseLength';
import type { Size } from '@/types/geometry.types';
import type { RectangleEntry } from '@/types/scale.types';
import type { DecimalMark, LengthUnit, Parsed } from '@/types/units.types';

/** In metres. */
export type Sides = Size & { unit: LengthUnit };

const MIN_SIDE_METRES = 1e-12;
/** The short side of a narrower rectangle is too few pixels long to mark. */
const MAX_ASPECT_RATIO = 1000;

export function readSides(
  entry: Pick<RectangleEntry, 'kind' | 'width' | 'height' | 'unit'>,
  decimalMark: DecimalMark,
): Parsed<Sides> {
  if (entry.kind !== 'Other size') return { ok: true, value: KNOWN_RECTANGLES[entry.kind] };
  const width = readLength(entry.width, entry.unit, decimalMark);
  const height = readLength(entry.height, entry.unit, decimalMark);
  if (!width.ok || !height.ok) return { ok: false, reason: 'Enter the width and the height' };
  const sides = { width: width.value.metres, height: height.value.metres, unit: width.value.unit };
  const [shorter, longer] = [sides.width, sides.height].sort((a, b) => a - b);
  if (shorter < MIN_SIDE_METRES) {
    return { ok: false, reason: 'That is too small. Check the number and unit' };
  }
  return longer > MAX_ASPECT_RATIO * shorter
    ? { ok: false, reason: 'One side is over 1,000 times the other. Check their units' }
    : { ok: true, value: sides };
}
