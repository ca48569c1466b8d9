import { joinVertices, vertexAt } from '@/core/drawing/layers';
import { CURVE_PIECES, pointOnCurve } from '@/core/geometry/bezier';
import { boxAround, expandBox, getBoxExtent } from '@/core/geometry/boxes';
import { indexBoxes } from '@/core/geometry/boxIndex';
import type { LocalPlane } from '@/core/geometry/localPlane';
import { getDistanceToSegment } from '@/core/geometry/polygons';
import { segmentEnds } from '@/core/geometry/sampling';
import { cross, distanceBetween, midpoint, subtract } from '@/core/geometry/vectors';
import { findNearestOnSegment, type Edge } from '@/core/plan/planeMath';
import type { Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

import { getOmission, getOmittedSegments, setOmission } from './omissions';

/** A share of the new outline's extent. It exceeds the rounding of polygon operations. */
const RELATIVE_TOLERANCE = 2e-4;
/** The sine of the widest angle between two edges that count as parallel. */
const MAX_SINE = 0.05;

type Plane = Pick<LocalPlane, 'project' | 'unproject'>;

export interface CarryOptions {
  plane: Plane;
  /** The layers that the new outline was made from. */
  sources: readonly Layer[];
  /** How far a side may have moved, in plane units. */
  maxShift: number;
  newId: () => string;
}

/** A vertex between an omitted and an included segment. */
interface RunEnd {
  point: Point;
  /** The chord of the omitted segment. */
  edge: Edge;
  isCorner: boolean;
}

function getChord(plane: Plane, layer: Layer, index: number): Edge {
  const [from, to] = segmentEnds(layer, index).map(plane.project);
  return { from, to };
}

const areParallel = (a: Edge, b: Edge): boolean =>
  Math.abs(cross(subtract(a.to, a.from), subtract(b.to, b.from))) <=
  MAX_SINE * distanceBetween(a.from, a.to) * distanceBetween(b.from, b.to);

function flattenSegment(plane: Plane, layer: Layer, index: number): Edge[] {
  const chord = getChord(plane, layer, index);
  const { control } = layer.segments[index];
  if (!control) return [chord];
  const getSample = (step: number): Point =>
    pointOnCurve(chord.from, plane.project(control), chord.to, step / CURVE_PIECES);
  return Array.from({ length: CURVE_PIECES }, (_, step) => ({
    from: getSample(step),
    to: getSample(step + 1),
  }));
}

function listRunEnds(plane: Plane, layer: Layer, materialId: string): RunEnd[] {
  const omitted = getOmittedSegments(layer, materialId);
  const count = layer.segments.length;
  return [...omitted].flatMap((index) => {
    const edge = getChord(plane, layer, index);
    const ends = [
      { point: edge.from, adjacent: (index + count - 1) % count },
      { point: edge.to, adjacent: (index + 1) % count },
    ];
    return ends
      .filter(({ adjacent }) => !omitted.has(adjacent))
      .map(({ point, adjacent }) => ({
        point,
        edge,
        isCorner: !areParallel(edge, getChord(plane, layer, adjacent)),
      }));
  });
}

/** Polygon operations drop collinear vertices, such as a door's. This inserts them again. */
function insertRunEnds(target: Layer, options: CarryOptions, tolerance: number): Layer {
  const { plane, sources, maxShift, newId } = options;
  const runEnds = target.materialIds.flatMap((materialId) =>
    sources.flatMap((source) => listRunEnds(plane, source, materialId)),
  );

  function findInnerPoints(chord: Edge): Point[] {
    const { from, to } = chord;
    return runEnds
      .flatMap(({ point, edge, isCorner }) => {
        const nearest = findNearestOnSegment(from, to, point);
        const maxDistance = tolerance + (isCorner ? 0 : maxShift);
        const isOnChord = distanceBetween(point, nearest) <= maxDistance;
        return isOnChord && areParallel(edge, chord) ? nearest : [];
      })
      .sort((a, b) => distanceBetween(from, a) - distanceBetween(from, b))
      .filter((point, index, points) =>
        [points[index - 1] ?? from, to].every((other) => distanceBetween(point, other) > tolerance),
      );
  }

  const starts = target.segments.flatMap(({ control }, index) => {
    const innerPoints = control ? [] : findInnerPoints(getChord(plane, target, index));
    const inserted = innerPoints.map((point) => vertexAt(plane.unproject(point), newId()));
    return [target.vertices[index], ...inserted].map((vertex) => ({ vertex, control }));
  });
  return {
    ...target,
    vertices: starts.map(({ vertex }) => vertex),
    segments: starts.map(({ vertex, control }, index) =>
      joinVertices(vertex, starts[(index + 1) % starts.length].vertex, control),
    ),
  };
}

/**
 * Omits each side of `target`, a closed layer with new vertices, that runs along an omitted side of
 * `options.sources`. Its typed lengths stay as they are.
 */
export function carryOmittedSides(target: Layer, options: CarryOptions): Layer {
  const { plane, sources, maxShift } = options;
  const hasSides = ({ omissions = [] }: Layer): boolean =>
    omissions.some(({ sides }) => sides.length > 0);
  if (!sources.some(hasSides)) return target;

  const extent = getBoxExtent(boxAround(target.vertices.map(plane.project)));
  const tolerance = extent * RELATIVE_TOLERANCE;
  const maxDistance = maxShift + tolerance;

  function carryMaterialSides(layer: Layer, materialId: string): Layer {
    const edges = sources.flatMap((source) =>
      [...getOmittedSegments(source, materialId)].flatMap((index) =>
        flattenSegment(plane, source, index),
      ),
    );
    if (edges.length === 0) return layer;
    const search = indexBoxes(edges.map(({ from, to }) => boxAround([from, to])));
    const sides = layer.segments.flatMap(({ fromId, toId }, index) => {
      const pieces = flattenSegment(plane, layer, index);
      const piece = pieces[Math.floor(pieces.length / 2)];
      const middle = midpoint(piece.from, piece.to);
      const isOmitted = search(expandBox(boxAround([middle]), maxDistance))
        .map((edgeIndex) => edges[edgeIndex])
        .filter((edge) => areParallel(edge, piece))
        .some(({ from, to }) => getDistanceToSegment(from, to, middle) <= maxDistance);
      return isOmitted ? { fromId, toId } : [];
    });
    return setOmission(layer, { ...getOmission(layer, materialId), sides });
  }

  return target.materialIds.reduce(carryMaterialSides, insertRunEnds(target, options, tolerance));
}
