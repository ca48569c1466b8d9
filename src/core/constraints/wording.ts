import { polygonArea } from 'd3-polygon';

import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { formatMeasuredLength, formatNumber } from '@/core/units/format';
import type { Dimension, Measurement, MeasurementPlan } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';
import type { Notation } from '@/types/units.types';

import { FULL_TURN, getPlanePoints, measureDimension } from './dimensions';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** A corner with a larger interior angle clearly points inwards. */
const MIN_REFLEX_DEGREES = 200;

/** Returns A to Z, then A2 to Z2, and so on. */
export function formatVertexName(index: number): string {
  const cycle = Math.floor(index / LETTERS.length);
  return LETTERS[index % LETTERS.length] + (cycle > 0 ? cycle + 1 : '');
}

const formatEnds = ({ indices }: Dimension): string => indices.map(formatVertexName).join('–');

/** Such as "side A–B" or "angle C". */
export const formatDimensionName = (dimension: Dimension): string =>
  dimension.kind === 'angle'
    ? `angle ${formatVertexName(dimension.indices[1])}`
    : `${dimension.kind} ${formatEnds(dimension)}`;

/** Converts between an angle's stored value and the interior angle. It is its own inverse. */
function convertInteriorAngle(surface: Surface, layer: Layer, radians: number): number {
  const isClockwise = polygonArea(getPlanePoints(surface, layer).map(({ x, y }) => [x, y])) <= 0;
  return isClockwise ? radians : FULL_TURN - radians;
}

const getInteriorDegrees = (surface: Surface, layer: Layer, value: number): number =>
  convertInteriorAngle(surface, layer, value) / RADIANS_PER_DEGREE;

/** At a corner that points inwards, 90 means the same as 270, so that the corner does not flip. */
export function createAngleMeasurement(
  surface: Surface,
  layer: Layer,
  angle: Dimension,
  degrees: number,
): Measurement {
  const current = getInteriorDegrees(surface, layer, measureDimension(surface, layer, angle));
  const interior = current > MIN_REFLEX_DEGREES && degrees < 180 ? 360 - degrees : degrees;
  return { ...angle, value: convertInteriorAngle(surface, layer, interior * RADIANS_PER_DEGREE) };
}

export function formatMeasurement(
  surface: Surface,
  layer: Layer,
  { kind, value }: Measurement,
  notation: Notation,
): string {
  return kind === 'angle'
    ? `${formatNumber(getInteriorDegrees(surface, layer, value), notation.decimalMark)}°`
    : formatMeasuredLength(value, notation);
}

export function formatPlan({ missingCount, suggestions }: MeasurementPlan): string {
  if (missingCount === 0) return 'These measurements fix the shape. One more would check them.';
  const count = missingCount === 1 ? '1 more measurement' : `${missingCount} more measurements`;
  const ending = missingCount > suggestions.length ? '…' : '.';
  return `${count} would fix the shape: ${suggestions.map(formatEnds).join(', ')}${ending}`;
}
