import { chartAt } from '@/core/editing/shapes/chart';
import { canClose, closedUp, extended } from '@/core/editing/shapes/path';
import { misfit } from '@/core/editing/shapes/typedLength';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { multiply } from '@/core/geometry/vectors';
import { MAX_LATITUDE } from '@/core/surfaces/mercator';
import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { EditContext } from '@/types/editing.types';
import type { Point, Surface } from '@/types/geometry.types';
import type { Parsed } from '@/types/units.types';

import { createAngle, createSide, isSatisfied, measureDimension, wrapAngle } from './dimensions';
import { getMeasurements, setMeasurements } from './measurements';

/** A side that ends within this share of its length from the first vertex closes the shape. */
const CLOSING_TOLERANCE = 1e-4;
/** In radians. */
const REVERSAL_TOLERANCE = 1e-3;

/** Returns the unit vector, with y down, of `azimuth` degrees clockwise from north. */
export function getAzimuthVector(azimuth: number): Point {
  const radians = azimuth * RADIANS_PER_DEGREE;
  const [x, y] = [Math.sin(radians), -Math.cos(radians)];
  return azimuth % 90 === 0 ? { x: Math.round(x), y: Math.round(y) } : { x, y };
}

/** Returns the azimuth in which an open `layer` ends, or 90 (to the right) if it has no side. */
export function getEndAzimuth(surface: Surface, { vertices, segments }: Layer): number {
  const count = segments.length;
  if (count === 0) return 90;
  const previous = segments[count - 1].control ?? vertices[count - 1];
  const { x, y } = chartAt(surface, vertices[count]).lift(previous);
  return Math.atan2(-x, y) / RADIANS_PER_DEGREE;
}

/** Returns the typed values that the last side of `layer` adds. */
function listAddedMeasurements(surface: Surface, layer: Layer, metres: number): Measurement[] {
  const index = layer.segments.length - 1;
  const side = { ...createSide(layer, index), value: metres };
  // A closing side follows from the others, so locking it would make each later change a conflict.
  if (layer.closed) return [];
  const angle = createAngle(layer, index);
  const followsTypedSide = angle !== null && layer.segments[index - 1].lockedLength !== null;
  return followsTypedSide
    ? [side, { ...angle, value: measureDimension(surface, layer, angle) }]
    : [side];
}

/** Extends an open `layer` that has a vertex. `context.surface` must be the layer's own. */
export function appendSide(
  context: EditContext,
  layer: Layer,
  metres: number,
  azimuth: number,
): Parsed<Layer> {
  const { surface } = context;
  const reversal = (azimuth + 180 - getEndAzimuth(surface, layer)) * RADIANS_PER_DEGREE;
  if (layer.segments.length > 0 && Math.abs(wrapAngle(reversal)) < REVERSAL_TOLERANCE) {
    return { ok: false, reason: 'That goes back along the last side' };
  }

  const { put, metresPerUnit } = chartAt(surface, layer.vertices[layer.vertices.length - 1]);
  const end = put(multiply(getAzimuthVector(azimuth), metres / metresPerUnit));
  const isClosing =
    canClose(surface, layer) &&
    surface.distance(end, layer.vertices[0]) <= metres * CLOSING_TOLERANCE;
  const next = isClosing ? closedUp(context, layer) : extended(context, layer, end);
  if (next === layer) return misfit(metres, Infinity);

  const added = listAddedMeasurements(surface, next, metres);
  const isOffMap = 'lat' in end && Math.abs(end.lat) > MAX_LATITUDE;
  if (isOffMap || !added.every((measurement) => isSatisfied(surface, next, measurement))) {
    return misfit(metres, 1);
  }
  return { ok: true, value: setMeasurements(next, [...getMeasurements(surface, next), ...added]) };
}
