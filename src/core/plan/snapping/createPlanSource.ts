import { cross, distanceBetween, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { PackedSegments } from '@/types/plan.types';
import type { SnapSource, SnapTarget } from '@/types/snap.types';

import { findMaxBy } from '../collections';
import { findNearestOnSegment, intersectLines } from '../planeMath';
import { createSegmentSearch, type NearbySegment, type SegmentSearch } from './segmentIndex';

/** In screen points. A room's corner attracts from this far even when it is near the previous one. */
const WALL_CORNER_RADIUS = 10;
const MAX_WALL_CANDIDATES = 16;
const MAX_LINE_CANDIDATES = 14;
/** The chords of a curve meet at smaller angles than 20°. */
const MIN_CORNER_SINE = 0.34;
/** In picture pixels. */
const JOIN_TOLERANCE = 0.15;
/** In screen points. Shorter lines are lettering or detail that the user cannot aim at. */
const MIN_CORNER_ARM = 5;
/** Inside a wall, the faces of the room that is being traced count as this much nearer. */
const OWN_ROOM_FACTOR = 0.2;
/** A corner that one wall face joins to the previous point counts as this much nearer. */
const ADJACENT_CORNER_FACTOR = 0.06;

const getLength = ({ from, to }: NearbySegment): number => distanceBetween(from, to);

const toCornerTarget = (position: Point): SnapTarget => ({
  position,
  snappedTo: `plan:${position.x.toFixed(1)},${position.y.toFixed(1)}`,
});

const toEdgeTarget = ({ nearest, from, to }: NearbySegment, id: string): SnapTarget => ({
  position: nearest,
  snappedTo: id,
  edge: [from, to],
});

/** The point at which two segments meet or cross at a clear angle. */
function findCorner(a: NearbySegment, b: NearbySegment): Point | null {
  const sine =
    cross(subtract(a.to, a.from), subtract(b.to, b.from)) / (getLength(a) * getLength(b));
  if (Math.abs(sine) < MIN_CORNER_SINE) return null;
  const corner = intersectLines(a, b);
  const isOn = ({ from, to }: NearbySegment): boolean =>
    distanceBetween(corner, findNearestOnSegment(from, to, corner)) <= JOIN_TOLERANCE;
  return isOn(a) && isOn(b) ? corner : null;
}

/** The lengths of a query in picture pixels. */
interface PlanQuery {
  point: Point;
  /** A point in or on the room that is being traced. */
  reference: Point;
  neighbours: Point[];
  pixelsPerPoint: number;
  vertexRadius: number;
  edgeRadius: number;
}

function snapToWalls(search: SegmentSearch, query: PlanQuery): SnapTarget | null {
  const { point, pixelsPerPoint, neighbours } = query;
  const radius = WALL_CORNER_RADIUS * pixelsPerPoint;
  const nearby = search(point, radius, MAX_WALL_CANDIDATES);
  if (nearby.length === 0) return null;

  // At a corner two faces are equally near, and the point is on the floor if it is clear of both.
  const isOnFloor = nearby
    .filter(({ distance }) => distance <= nearby[0].distance + Number.EPSILON)
    .every(({ from, to }) => cross(subtract(to, from), subtract(point, from)) >= 0);
  const roomId = (isOnFloor ? nearby : search(query.reference, Infinity, 1))[0].groupId;
  const faces = isOnFloor ? nearby.filter(({ groupId }) => groupId === roomId) : nearby;
  const getRank = (position: Point, { groupId }: NearbySegment): number =>
    -distanceBetween(point, position) * (groupId === roomId ? OWN_ROOM_FACTOR : 1);
  const isNeighbour = (position: Point): boolean =>
    neighbours.some((neighbour) => distanceBetween(neighbour, position) <= JOIN_TOLERANCE);

  const corners = faces.flatMap((face) => {
    const distance = distanceBetween(point, face.to);
    const next = faces.find(({ from }) => from.x === face.to.x && from.y === face.to.y);
    if (!next || distance > radius || isNeighbour(face.to)) return [];
    if (Math.max(getLength(face), getLength(next)) <= 4 * radius && !findCorner(face, next))
      return [];
    const isAdjacent = isNeighbour(face.from) || isNeighbour(next.to);
    const rank = isAdjacent ? -distance * ADJACENT_CORNER_FACTOR : getRank(face.to, face);
    return { position: face.to, rank };
  });
  const corner = findMaxBy(corners, ({ rank }) => rank);
  if (corner) return toCornerTarget(corner.position);
  const face = findMaxBy(
    faces.filter(({ distance }) => distance <= query.edgeRadius),
    (candidate) => getRank(candidate.nearest, candidate),
  );
  return face ? toEdgeTarget(face, `wall:${face.index}`) : null;
}

function snapToLines(search: SegmentSearch, query: PlanQuery): SnapTarget | null {
  const { point, vertexRadius, pixelsPerPoint } = query;
  const lines = search(point, vertexRadius, MAX_LINE_CANDIDATES);
  const arms = lines.filter((line) => getLength(line) >= MIN_CORNER_ARM * pixelsPerPoint);
  const findNearest = (points: Point[]): Point | undefined =>
    findMaxBy(
      points.filter((candidate) => distanceBetween(point, candidate) <= vertexRadius),
      (candidate) => -distanceBetween(point, candidate),
    );
  const isFreeEnd = (end: Point): boolean =>
    lines.filter(
      ({ from, to }) => distanceBetween(end, findNearestOnSegment(from, to, end)) <= JOIN_TOLERANCE,
    ).length === 1;

  const corner =
    findNearest(
      arms.flatMap((a, index) => arms.slice(index + 1).flatMap((b) => findCorner(a, b) ?? [])),
    ) ??
    findNearest(
      arms
        .flatMap(({ from, to }) => [from, to])
        .filter((end) => distanceBetween(point, end) <= vertexRadius && isFreeEnd(end)),
    );
  if (corner) return toCornerTarget(corner);
  const line = [arms[0], lines[0]].find((candidate) => candidate?.distance <= query.edgeRadius);
  // One id for all of them, or the phone would tick at each line of a hatched floor.
  return line ? toEdgeTarget(line, 'plan line') : null;
}

/** Snaps to a PDF page's wall corners, then its wall faces, its other corners and its other lines. */
export function createPlanSource(
  lines: PackedSegments | null,
  wallFaces: PackedSegments | null,
): SnapSource {
  const [searchLines, searchWalls] = [lines, wallFaces].map(createSegmentSearch);
  return ({ point, viewport, vertexRadius, edgeRadius, neighbours }) => {
    const { surface, camera, size } = viewport;
    const center = viewport.toWorld({ x: size.width / 2, y: size.height / 2 });
    const query: PlanQuery = {
      point: surface.toPlane(viewport.toWorld(point)),
      reference: surface.toPlane(neighbours[0] ?? center),
      neighbours: neighbours.map(surface.toPlane),
      pixelsPerPoint: 1 / camera.scale,
      vertexRadius: vertexRadius / camera.scale,
      edgeRadius: edgeRadius / camera.scale,
    };
    return snapToWalls(searchWalls, query) ?? snapToLines(searchLines, query);
  };
}
