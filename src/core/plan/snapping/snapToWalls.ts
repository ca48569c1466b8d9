import { distanceBetween } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import {
  findPerpendicularFoot,
  findRightAngles,
  findRoomCorners,
  getLength,
  getNeighbourFactor,
  getOffset,
  isOnEdge,
  JOIN_TOLERANCE,
} from './findCorners';
import { toCornerTarget, toEdgeTarget, type PlanQuery, type PlanTarget } from './planQuery';
import type { NearbySegment } from './segmentIndex';

/** All in screen points. Unlike other targets, walls attract from as far after a short step. */
const CORNER_RADIUS = 10;
const FACE_RADIUS = 6;
const MAX_CHORD_LENGTH = 40;
/** A corner between two shorter faces belongs to a door frame or to trim. */
const MAX_TRIM_LENGTH = 8;
/** The view frames a room only if its centre is this far from every wall. */
const MIN_FRAMED_CLEARANCE = 25;

const MAX_FACE_COUNT = 16;

/** The lowest cost wins. It is a target's distance in screen points plus its kind's penalty… */
const PENALTIES = { roomCorner: 1, perpendicularFoot: 4, drawnCorner: 9, face: 16 };
/** …times the factor of each sign that the user means it. */
const FACTORS = {
  tracedRoom: 0.4,
  framedRoom: 0.4,
  touchedRoom: 0.7,
  /** It is on no room's face, so it may be on a wall that was not recognised. */
  unknownRoom: 0.5,
  trim: 2,
};

/** Undefined inside a wall. At a corner two faces are equally near, and `point` must be clear of both. */
function findTouchedRoom(faces: NearbySegment[], point: Point): number | undefined {
  const isOnFloor = faces
    .filter(({ distance }) => distance <= faces[0].distance + Number.EPSILON)
    .every((face) => getOffset(face, point) >= 0);
  return isOnFloor ? faces[0].groupId : undefined;
}

/** Undefined in a view of many rooms, where the one at its centre is no likelier than the others. */
function findFramedRoom({
  searchWalls,
  viewCenter,
  pixelsPerPoint,
}: PlanQuery): number | undefined {
  const [{ distance, groupId }] = searchWalls(viewCenter, Infinity, 1);
  return distance >= MIN_FRAMED_CLEARANCE * pixelsPerPoint ? groupId : undefined;
}

/** Ranks the rooms' corners, the right angles on or beside their walls, and the wall faces. */
export function snapToWalls(query: PlanQuery): PlanTarget | null {
  const { point, pixelsPerPoint, neighbours, searchWalls } = query;
  const radius = CORNER_RADIUS * pixelsPerPoint;
  const faces = searchWalls(point, radius, MAX_FACE_COUNT);
  if (faces.length === 0) return null;

  const touchedRoom = findTouchedRoom(faces, point);
  const framedRoom = findFramedRoom(query);
  const previous = neighbours.at(0);
  const tracedRoom = previous && searchWalls(previous, Infinity, 1)[0].groupId;
  const getRoomFactor = ({ groupId }: NearbySegment): number =>
    (groupId === tracedRoom ? FACTORS.tracedRoom : 1) *
    (groupId === framedRoom ? FACTORS.framedRoom : 1) *
    (groupId === touchedRoom ? FACTORS.touchedRoom : 1);

  const roomCorners = findRoomCorners(faces, MAX_CHORD_LENGTH * pixelsPerPoint).map((corner) => {
    const isTrim = corner.arms.every((arm) => getLength(arm) < MAX_TRIM_LENGTH * pixelsPerPoint);
    const roomFactor = getRoomFactor(corner.arms[0]);
    return {
      target: toCornerTarget(corner.position),
      penalty: PENALTIES.roomCorner,
      factor: roomFactor * getNeighbourFactor(corner, neighbours) * (isTrim ? FACTORS.trim : 1),
    };
  });
  const perpendicularFeet = faces.flatMap((face) =>
    neighbours
      .flatMap((neighbour) => findPerpendicularFoot(face, neighbour) ?? [])
      .map((foot) => ({
        target: toCornerTarget(foot),
        penalty: PENALTIES.perpendicularFoot,
        factor: getRoomFactor(face),
      })),
  );
  const drawnCorners = findRightAngles(query.findLines(radius), pixelsPerPoint).map((corner) => {
    const face = faces.find((candidate) => isOnEdge(candidate, corner.position));
    const roomFactor = face ? getRoomFactor(face) : FACTORS.unknownRoom;
    return {
      target: toCornerTarget(corner.position),
      penalty: PENALTIES.drawnCorner,
      factor: roomFactor * getNeighbourFactor(corner, neighbours),
    };
  });
  const facePoints = faces
    .filter(({ distance }) => distance <= FACE_RADIUS * pixelsPerPoint)
    .filter(({ groupId }) => touchedRoom === undefined || groupId === touchedRoom)
    .map((face) => ({
      target: toEdgeTarget(face, `wall:${face.index}`),
      penalty: PENALTIES.face,
      factor: getRoomFactor(face),
    }));

  const getDistance = ({ position }: PlanTarget): number =>
    distanceBetween(point, position) / pixelsPerPoint;
  const isNeighbour = ({ position }: PlanTarget): boolean =>
    neighbours.some((neighbour) => distanceBetween(neighbour, position) <= JOIN_TOLERANCE);
  const best = findMaxBy(
    [...roomCorners, ...perpendicularFeet, ...drawnCorners, ...facePoints].filter(
      ({ target }) => getDistance(target) <= CORNER_RADIUS && !isNeighbour(target),
    ),
    ({ target, penalty, factor }) => -(getDistance(target) + penalty) * factor,
  );
  return best?.target ?? null;
}
