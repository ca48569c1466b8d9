import type { Layer, Vertex } from '@/types/drawing.types';
import type { Position, Surface } from '@/types/geometry.types';

import { CURVE_PIECES, pointOnCurve } from './bezier';
import { distanceBetween } from './vectors';

/** In plane units: about 800 m at the equator, over which a great circle bows by a centimetre. */
const STRAIGHT_ON_MAP = 0.01;
const MOST_ARC_PIECES = 256;

export const segmentEnds = (layer: Layer, index: number): [Vertex, Vertex] => [
  layer.vertices[index],
  layer.vertices[(index + 1) % layer.vertices.length],
];

/** The points that a curve is measured through, without its ends. */
function curveInterior(surface: Surface, layer: Layer, index: number): Position[] {
  const { control } = layer.segments[index];
  if (!control) return [];
  const [from, to] = segmentEnds(layer, index).map(surface.toPlane);
  const pull = surface.toPlane(control);
  return Array.from({ length: CURVE_PIECES - 1 }, (_, step) =>
    surface.fromPlane(pointOnCurve(from, pull, to, (step + 1) / CURVE_PIECES)),
  );
}

/** As `curveInterior`, and on a map also the points that a long edge bows through. */
export function drawnInterior(surface: Surface, layer: Layer, index: number): Position[] {
  if (surface.kind === 'image' || layer.segments[index].control) {
    return curveInterior(surface, layer, index);
  }
  const [from, to] = segmentEnds(layer, index);
  const span = distanceBetween(surface.toPlane(from), surface.toPlane(to));
  const pieces = Math.min(MOST_ARC_PIECES, Math.ceil(span / STRAIGHT_ON_MAP));
  if (pieces < 2) return [];
  const step = surface.distance(from, to) / pieces;
  return Array.from({ length: pieces - 1 }, (_, at) => surface.advance(from, to, step * (at + 1)));
}

type Interior = typeof curveInterior;

const alongSegment =
  (interior: Interior) =>
  (surface: Surface, layer: Layer, index: number): Position[] => {
    const [from, to] = segmentEnds(layer, index);
    return [from, ...interior(surface, layer, index), to];
  };

const alongLayer =
  (interior: Interior) =>
  (surface: Surface, layer: Layer): Position[] => {
    const points: Position[] = [];
    layer.vertices.forEach((vertex, index) => {
      points.push(vertex);
      if (index < layer.segments.length) points.push(...interior(surface, layer, index));
    });
    return points;
  };

/** A segment as it is measured, with both ends. */
const sampleSegment = alongSegment(curveInterior);
/** A layer as it is measured. A closed ring does not repeat its first point. */
export const sampleLayer = alongLayer(curveInterior);
/** A segment as it is drawn, with both ends. */
export const traceSegment = alongSegment(drawnInterior);
/** A layer as it is drawn. A closed ring does not repeat its first point. */
export const traceLayer = alongLayer(drawnInterior);

export function segmentLength(surface: Surface, layer: Layer, index: number): number {
  const points = sampleSegment(surface, layer, index);
  return points.slice(1).reduce((sum, point, at) => sum + surface.distance(points[at], point), 0);
}

/** Where a segment's handle and label sit: halfway along, on the segment itself. */
export function segmentMiddle(surface: Surface, layer: Layer, index: number): Position {
  const [from, to] = segmentEnds(layer, index);
  const { control } = layer.segments[index];
  if (!control) return surface.advance(from, to, surface.distance(from, to) / 2);
  const { toPlane } = surface;
  return surface.fromPlane(pointOnCurve(toPlane(from), toPlane(control), toPlane(to), 0.5));
}
