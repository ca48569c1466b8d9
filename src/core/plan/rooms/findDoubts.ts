import { boxAround } from '@/core/geometry/boxes';
import { isInPolygon } from '@/core/geometry/polygons';
import { midpoint } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import {
  createBoxBand,
  createPointBand,
  getBandCenter,
  getBandLength,
  getBandThickness,
  getCoveredLength,
  projectBand,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { isRoomDoor, type Door } from '../walls/findDoors';
import type { Opening } from '../walls/openings';
import { hasBoxing, hasCutOut, hasInnerWall } from './checkWalls';
import { findAlongBoundary } from './findSpaces';
import {
  fillSlots,
  getBoundaryDistance,
  getRegionArea,
  getRegionDistance,
  splitAtNecks,
  SQUARE_METRE,
  type Region,
} from './regions';
import { fitCurves } from './ringArcs';

/**
 * Why an outline may not be the room.
 * - `passage`: it is closed across a gap that has no door.
 * - `noEntrance`: no door or window is on its boundary.
 * - `doorless`: it has a wide gap and no door, so it may stop short of the part that has one.
 * - `innerDoor`: a door stands within it, so a wall was missed.
 * - `innerWall`: a wall runs through it, so a door was missed.
 * - `cutOut`: it runs around something that may be a fitting.
 * - `boxing`: it includes something that may be a wall.
 * - `neck`: it is two room-sized parts with a narrow link.
 * - `annex`: the tap is in a narrow part of it, which may be a room whose door was missed.
 * - `ragged`: it has slots, as where it runs around furniture.
 * - `manyCorners`: it has more corners than a room of its size, as where it follows fittings.
 * - `island`: it surrounds something large.
 * - `unlikely`: the boundary model rates its sides low, or sides within it high.
 */
export type Doubt =
  | 'passage'
  | 'noEntrance'
  | 'doorless'
  | 'innerDoor'
  | 'innerWall'
  | 'cutOut'
  | 'boxing'
  | 'neck'
  | 'annex'
  | 'ragged'
  | 'manyCorners'
  | 'island'
  | 'unlikely';

/** A duct is often one wall away from a door, so a small space needs its entrance closer. */
const ENTRANCE = { distance: 220, smallDistance: 70, smallArea: 2.5 * SQUARE_METRE };
/** Narrower doors belong to cubicles and cupboards, as do the doors within a smaller room. */
const INNER_DOOR = { minWidth: 700, minClearance: 250, minRoomArea: 12 * SQUARE_METRE };
const NECK = { maxWidth: 1400, minPartArea: 3.5 * SQUARE_METRE, minPartFraction: 0.08 };
const ANNEX = { maxWidth: 950, minDepth: 300, minMainArea: 6 * SQUARE_METRE };
const SLOTS = { maxWidth: 700, maxAreaFraction: 0.06 };
const MIN_BARE_PASSAGE_WIDTH = 550;
const MIN_WIDE_PASSAGE_WIDTH = 1000;
/** `perMetre` is of the side of a square with the room's area. */
const MAX_CORNERS = { atAnySize: 12, perMetre: 5 };

/** False where a door or a glazed screen fills the gap. */
function isBarePassage(band: Band, model: WallModel): boolean {
  if (!('kind' in band) || band.kind !== 'passage') return false;
  const fillings = [
    ...model.searchOpenings(band).filter(({ kind }) => kind !== 'passage' && kind !== 'archway'),
    ...model.searchPartitions(band),
  ].map((filling) => projectBand(band.axis, filling));
  return getBandLength(band) - getCoveredLength(fillings, band) >= MIN_BARE_PASSAGE_WIDTH;
}

const isInnerDoor = (door: Door, region: Region): boolean =>
  isRoomDoor(door) &&
  door.width >= INNER_DOOR.minWidth &&
  (door.bareTips.length === 1 ? door.bareTips : door.tips)
    .map((tip) => midpoint(door.hinge, tip))
    .every(
      (point) =>
        isInPolygon(region, point) && getBoundaryDistance(region, point) > INNER_DOOR.minClearance,
    );

const isInDoorway = ({ hinge, tips }: Door, model: WallModel): boolean =>
  tips.some((tip) =>
    model
      .searchOpenings(createPointBand(midpoint(hinge, tip), ENTRANCE.smallDistance))
      .some(({ kind }) => kind === 'door'),
  );

function isInAnnex(region: Region, seed: Point): boolean {
  const main = findMaxBy(splitAtNecks(region, ANNEX.maxWidth), getRegionArea);
  return (
    main !== undefined &&
    getRegionArea(main) >= ANNEX.minMainArea &&
    getRegionDistance(main, seed) > ANNEX.minDepth
  );
}

const isDoorless = (openings: Opening[]): boolean =>
  !openings.some(({ kind }) => kind === 'door' || kind === 'doorway' || kind === 'archway') &&
  openings.some(
    (opening) => opening.kind === 'passage' && getBandLength(opening) > MIN_WIDE_PASSAGE_WIDTH,
  );

function hasManyCorners(region: Region): boolean {
  const side = Math.sqrt(getRegionArea(region) / SQUARE_METRE);
  const maxCount = Math.max(MAX_CORNERS.atAnySize, MAX_CORNERS.perMetre * side);
  return (
    region[0].length > maxCount &&
    fitCurves(region[0]).controls.filter((control) => control === null).length > maxCount
  );
}

/** `dividers` are the partitions and uncertain openings on the boundary of `region`. */
export function findDoubts(
  region: Region,
  dividers: Band[],
  model: WallModel,
  seed?: Point,
): Doubt[] {
  const area = getRegionArea(region);
  const minPartArea = Math.max(NECK.minPartArea, NECK.minPartFraction * area);
  const entranceDistance = area < ENTRANCE.smallArea ? ENTRANCE.smallDistance : ENTRANCE.distance;
  const entrances = findAlongBoundary(region, model.searchOpenings, entranceDistance);
  const innerDoors =
    area > INNER_DOOR.minRoomArea
      ? model.doors.filter((door) => isInnerDoor(door, region) && !isInDoorway(door, model))
      : [];
  const cubicleDoors = model
    .searchOpenings(createBoxBand(boxAround(region[0])))
    .filter(({ kind }) => kind === 'swing');
  const isAtBoundary = (point: Point): boolean =>
    getBoundaryDistance(region, point) < 2 * entranceDistance;
  const checks: Partial<Record<Doubt, boolean>> = {
    annex: seed !== undefined && isInAnnex(region, seed),
    passage: dividers.some(
      (band) =>
        isBarePassage(band, model) &&
        getRegionDistance(region, getBandCenter(band)) <
          getBandThickness(band) + ENTRANCE.smallDistance,
    ),
    noEntrance:
      entrances.length === 0 &&
      !model.doors.some(({ hinge, tips }) => isAtBoundary(hinge) && tips.some(isAtBoundary)),
    doorless: model.doorCount > 0 && isDoorless(entrances),
    innerDoor: innerDoors.length > (cubicleDoors.length > 1 ? cubicleDoors.length : 0),
    innerWall: hasInnerWall(region, model),
    cutOut: hasCutOut(region, dividers, model),
    boxing: hasBoxing(region, model),
    neck:
      splitAtNecks(region, NECK.maxWidth).filter((part) => getRegionArea(part) >= minPartArea)
        .length > 1,
    ragged: getRegionArea(fillSlots(region, SLOTS.maxWidth)) > (1 + SLOTS.maxAreaFraction) * area,
    manyCorners: hasManyCorners(region),
    island: region.length > 1,
  };
  return (Object.keys(checks) as Doubt[]).filter((doubt) => checks[doubt]);
}
