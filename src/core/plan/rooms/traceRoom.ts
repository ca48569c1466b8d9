import { boxAround, boxesMeet, expandBox, getBoxArea } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import { isInPolygon } from '@/core/geometry/polygons';
import type { Box, Point } from '@/types/geometry.types';

import { findMaxBy } from '../collections';
import {
  combineSearches,
  createBoxBand,
  expandBand,
  getBandCorners,
  getBandFaces,
  getBandThickness,
  projectBand,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { isCertainOpening } from '../walls/openings';
import { alignFaces } from './alignFaces';
import { divideSpace, isRoomLike, type RoomCore } from './divideSpace';
import { findDoubts, type Doubt } from './findDoubts';
import {
  findFaces,
  findSpaceAt,
  getWindows,
  MAX_SEED_DISTANCE,
  MAX_SLOT_WIDTH,
  splitFace,
  touchesBorder,
} from './findSpaces';
import { getRegionArea, getRegionDistance, MIN_ROOM_AREA, type Region } from './regions';
import { fitToFaces } from './tidyRing';

export interface TracedRoom {
  region: Region;
  doubts: Doubt[];
  /** No partition or uncertain opening bounds the room. */
  isWalled: boolean;
}

/** Where a partition or an uncertain opening bounds a room. */
export type DividerRule = 'outside' | 'betweenRooms' | 'always';

const MAX_OPEN_ROOM_RADIUS = 11_000;
const VIEW_MARGIN = 15_000;
/** As a fraction of the page. */
const MIN_SHEET_FRAME_AREA = 0.45;

function findWalledFaces(model: WallModel, window: Box): Region[] {
  const band = createBoxBand(window);
  const barriers = [
    ...model.searchWalls(band),
    ...model.searchOpenings(band).filter(isCertainOpening),
  ];
  return findFaces([getBandCorners(band)], barriers);
}

/** The partitions and uncertain openings around `space`, with the columns that stand between them. */
function findDividers(model: WallModel, space: Region): Band[] {
  const band = createBoxBand(boxAround(space[0]));
  const dividers = [
    ...model.searchPartitions(band),
    ...model.searchOpenings(band).filter((opening) => !isCertainOpening(opening)),
  ];
  const adjoiningWalls = new Set(
    dividers.flatMap((divider) => model.searchWalls(expandBand(divider, MAX_SLOT_WIDTH))),
  );
  const columns = [...adjoiningWalls].filter(
    (wall) =>
      getBandThickness(wall) > 0 &&
      getBandCorners(wall).every((corner) => isInPolygon(space, corner)),
  );
  return [...dividers, ...columns];
}

function findCores(model: WallModel, space: Region, window: Box, rule: DividerRule): RoomCore[] {
  const isDivided = rule !== 'outside' || touchesBorder(space, window);
  return divideSpace(
    space,
    isDivided ? findDividers(model, space) : [],
    (cell) => rule === 'always' || touchesBorder(cell, window) || isRoomLike(cell, model),
  );
}

/** A sheet's border can be a double line, which makes a room of the paper around the plan. */
const isAroundPlan = (region: Region, model: WallModel): boolean =>
  region.length > 1 &&
  getBoxArea(boxAround(region[0])) > MIN_SHEET_FRAME_AREA * getBoxArea(model.bounds);

/** The face of an opening, or of a wall that is one thick stroke, counts as a line. */
export function fitToLines(space: Region, model: WallModel): Region {
  const searchBarriers = combineSearches(model.searchWalls, model.searchOpenings);
  const searchFaces = combineSearches(model.searchLines, (band) =>
    searchBarriers(band)
      .flatMap(getBandFaces)
      .filter((face) => boxesMeet(band, projectBand(band.axis, face))),
  );
  return fitToFaces(space).map((ring) => alignFaces(ring, searchFaces));
}

/** Returns null if the room is not enclosed within `window`. */
function finishRoom(
  model: WallModel,
  core: RoomCore,
  window: Box,
  seed?: Point,
): TracedRoom | null {
  if (touchesBorder(core.cell, window) || isAroundPlan(core.cell, model)) return null;
  const expanded = core.expand();
  if (touchesBorder(expanded.region, window)) return null;
  const region = fitToLines(expanded.region, model);
  return {
    region,
    doubts: findDoubts(region, expanded.dividers, model, seed),
    isWalled: expanded.dividers.length === 0,
  };
}

export function traceRoom(
  model: WallModel,
  seed: Point,
  rule: DividerRule,
): TracedRoom | 'leak' | 'tiny' {
  for (const window of getWindows(seed, model.bounds)) {
    const space = findSpaceAt(findWalledFaces(model, window), seed);
    if (!space) return 'tiny';
    const core = findMaxBy(
      findCores(model, space, window, rule),
      ({ cell }) => -getRegionDistance(cell, seed),
    );
    const room = core && finishRoom(model, core, window, seed);
    if (room) return getRegionDistance(room.region, seed) > MAX_SEED_DISTANCE ? 'leak' : room;
  }
  return 'leak';
}

/** For a room that leaks: lets a single line from wall to wall close it, as an unsure outline. */
export function traceOpenRoom(model: WallModel, seed: Point): TracedRoom | null {
  const bounds = boxInBoth(expandBox(boxAround([seed]), MAX_OPEN_ROOM_RADIUS), model.bounds);
  const searchPartitions = combineSearches(model.searchPartitions, model.searchSpans);
  const room = traceRoom({ ...model, bounds, searchPartitions }, seed, 'betweenRooms');
  return typeof room === 'string' ? null : { ...room, doubts: ['passage'] };
}

const findAllCores = (model: WallModel, window: Box, rule: DividerRule): RoomCore[] =>
  findWalledFaces(model, window)
    .filter((face) => getRegionArea(face) >= MIN_ROOM_AREA)
    .flatMap(splitFace)
    .filter((space) => getRegionArea(space) >= MIN_ROOM_AREA)
    .flatMap((space) => findCores(model, space, window, rule));

/** The rooms that reach into `view`. */
export function traceAllRooms(model: WallModel, view: Box, rule: DividerRule): TracedRoom[] {
  const window = boxInBoth(expandBox(view, VIEW_MARGIN), model.bounds);
  return findAllCores(model, window, rule)
    .filter(({ cell }) => boxesMeet(view, boxAround(cell[0])))
    .flatMap((core) => finishRoom(model, core, window) ?? []);
}

/** Every room of the page and the space around the building, whose boundaries are the wall faces. */
export const traceWallFaces = (model: WallModel): Region[] =>
  findAllCores(model, model.bounds, 'betweenRooms').map((core) =>
    fitToLines(touchesBorder(core.cell, model.bounds) ? core.cell : core.expand().region, model),
  );
