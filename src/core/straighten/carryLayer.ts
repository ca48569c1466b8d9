import { joinVertices, vertexAt } from '@/core/drawing/layers';
import { segmentEnds } from '@/core/geometry/sampling';
import { distanceBetween, midpoint } from '@/core/geometry/vectors';
import type { Layer, LayerDetection, Segment, Vertex } from '@/types/drawing.types';
import type { Homography, Point } from '@/types/geometry.types';

import { mapPoint, weightAt } from './homography';

const CURVE_TOLERANCE_PX = 0.1;
const MOST_HALVINGS = 5;

type Curve = readonly Point[];

export const pointsOf = ({ vertices, segments }: Layer): Point[] =>
  [...vertices, ...segments.flatMap(({ control }) => control ?? [])] as Point[];

/** Names a layer that has no place on the other side of a mapping, if there is one. */
export function refusalToCarry(layers: readonly Layer[], mapping: Homography): string | null {
  const lost = layers.find((layer) => pointsOf(layer).some((at) => weightAt(mapping, at) <= 0));
  return lost
    ? `"${lost.name}" reaches beyond the flat surface in the photo. Move or delete it first.`
    : null;
}

/** Perspective turns a parabola into another conic, so a curve is halved until its pieces fit. */
function carryCurve(curve: Curve, mapping: Homography, halvings = 0): Curve[] {
  const carried = curve.map((point) => mapPoint(mapping, point));
  const weights = curve.map((point) => weightAt(mapping, point));
  const pull = weights[1] / Math.sqrt(weights[0] * weights[2]);
  const bulge = distanceBetween(carried[1], midpoint(carried[0], carried[2]));
  const error = Math.abs(pull / (1 + pull) - 0.5) * bulge;
  if (error <= CURVE_TOLERANCE_PX || halvings === MOST_HALVINGS) return [carried];

  const [from, control, to] = curve;
  const [early, late] = [midpoint(from, control), midpoint(control, to)];
  const middle = midpoint(early, late);
  return [
    ...carryCurve([from, early, middle], mapping, halvings + 1),
    ...carryCurve([middle, late, to], mapping, halvings + 1),
  ];
}

function carryDetection(detection: LayerDetection, mapping: Homography): LayerDetection {
  const { seed } = detection;
  const isMappable = seed !== null && weightAt(mapping, seed) > 0;
  return { ...detection, seed: isMappable ? mapPoint(mapping, seed) : null };
}

/** The layer on what it traced, after the picture has gone through `mapping`. */
export function carryLayer(layer: Layer, mapping: Homography, newId: () => string): Layer {
  if (layer.vertices.length === 0) return layer;
  const moved = layer.vertices.map((at) => vertexAt(mapPoint(mapping, at as Point), at.id));
  const vertices: Vertex[] = [];
  const segments: Segment[] = [];

  layer.segments.forEach(({ control }, index) => {
    const [from, to] = segmentEnds(layer, index);
    const pieces = control ? carryCurve([from, control, to] as Point[], mapping) : [];
    const starts = [moved[index], ...pieces.slice(1).map(([start]) => vertexAt(start, newId()))];
    starts.forEach((start, at) => {
      const end = starts[at + 1] ?? moved[(index + 1) % moved.length];
      vertices.push(start);
      segments.push(joinVertices(start, end, pieces[at]?.[1]));
    });
  });
  return {
    ...layer,
    ...(layer.detection && { detection: carryDetection(layer.detection, mapping) }),
    vertices: [...vertices, ...moved.slice(layer.segments.length)],
    segments,
  };
}
