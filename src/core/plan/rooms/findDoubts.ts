import { midpoint } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import type { Band } from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { isRoomDoor, type Door } from '../walls/findDoors';
import { findAlongBoundary } from './findSpaces';
import {
  fillSlots,
  getBoundaryDistance,
  getRegionArea,
  isInsideRegion,
  splitAtNecks,
  SQUARE_METRE,
  type Region,
} from './regions';

/**
 * Why an outline may not be the room.
 * - `passage`: it is closed across a gap that has no door.
 * - `noEntrance`: no door or window is on its boundary.
 * - `innerDoor`: a door stands within it, so a wall was missed.
 * - `neck`: it is two room-sized parts with a narrow link.
 * - `ragged`: it has slots, as where it runs around furniture.
 * - `island`: it surrounds something large.
 */
export type Doubt = 'passage' | 'noEntrance' | 'innerDoor' | 'neck' | 'ragged' | 'island';

const ENTRANCE_DISTANCE = 220;
/** Narrower doors belong to cubicles and cupboards, as do the doors within a smaller room. */
const INNER_DOOR = { minWidth: 700, minClearance: 250, minRoomArea: 12 * SQUARE_METRE };
const NECK = { maxWidth: 1400, minPartArea: 3.5 * SQUARE_METRE, minPartFraction: 0.08 };
const SLOTS = { maxWidth: 700, maxAreaFraction: 0.06 };

const isInnerDoor = (door: Door, region: Region): boolean =>
  isRoomDoor(door) &&
  door.width >= INNER_DOOR.minWidth &&
  (door.bareTips.length === 1 ? door.bareTips : door.tips)
    .map((tip) => midpoint(door.hinge, tip))
    .every(
      (point) =>
        isInsideRegion(region, point) &&
        getBoundaryDistance(region, point) > INNER_DOOR.minClearance,
    );

/** `dividers` are the partitions and uncertain openings on the boundary of `region`. */
export function findDoubts(region: Region, dividers: Band[], model: WallModel): Doubt[] {
  const area = getRegionArea(region);
  const minPartArea = Math.max(NECK.minPartArea, NECK.minPartFraction * area);
  const isAtBoundary = (point: Point): boolean =>
    getBoundaryDistance(region, point) < 2 * ENTRANCE_DISTANCE;
  const checks: Record<Doubt, boolean> = {
    passage: dividers.some((band) => 'kind' in band && band.kind === 'passage'),
    noEntrance:
      findAlongBoundary(region, model.searchOpenings, ENTRANCE_DISTANCE).length === 0 &&
      !model.doors.some(({ hinge, tips }) => isAtBoundary(hinge) && tips.some(isAtBoundary)),
    innerDoor:
      area > INNER_DOOR.minRoomArea && model.doors.some((door) => isInnerDoor(door, region)),
    neck:
      splitAtNecks(region, NECK.maxWidth).filter((part) => getRegionArea(part) >= minPartArea)
        .length > 1,
    ragged: getRegionArea(fillSlots(region, SLOTS.maxWidth)) > (1 + SLOTS.maxAreaFraction) * area,
    island: region.length > 1,
  };
  return (Object.keys(checks) as Doubt[]).filter((doubt) => checks[doubt]);
}
