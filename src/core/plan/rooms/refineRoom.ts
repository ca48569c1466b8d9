import { isInPolygon } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { fitBoundary } from '../boundary/fitBoundary';
import { MAX_UNSUPPORTED_METRES, type Rating } from '../boundary/rateMask';
import type { WallModel } from '../walls/buildWallModel';
import { isRoomDoor } from '../walls/findDoors';
import { findDoubts, type Doubt } from './findDoubts';
import { BARRIER_MARGIN, findSpaceAt } from './findSpaces';
import { getRegionArea, getRegionDistance, offsetRings } from './regions';
import { fitToLines, type TracedRoom } from './traceRoom';

/** Within this, the traced outline is kept, because it has the exact arcs and oblique corners. */
const MAX_MINOR_CHANGE = 0.03;
/** A rating above one of these is a warning. */
const WARNING_LEVELS = { cost: 0.25, openMetres: 0.5, doubtfulFraction: 0.08 };
/** A rating above any one of these is a doubt. */
const DOUBT_LEVELS = {
  cost: 1.3,
  gapMetres: 2.6,
  unsupportedMetres: MAX_UNSUPPORTED_METRES,
  innerMetres: 8,
};
/** A boundary with a higher cost is mostly open floor. */
const MAX_COST = 2;
/** A room that grows more has crossed a divider, and not only a fitting. */
const MAX_SURE_GROWTH = 1.4;
/** Right outlines often raise these too, so they count only together with a warning. */
const WEAK_DOUBTS: Doubt[] = ['innerWall', 'neck'];
const MAX_HINGE_DISTANCE = 250;

/** A walled rectangle with one door hides no missed partition, so refining it would only cost time. */
const isEvidentRoom = ({ region, isWalled, doubts }: TracedRoom, { doors }: WallModel): boolean =>
  isWalled &&
  doubts.length === 0 &&
  region[0].length === 4 &&
  doors.filter(
    (door) => isRoomDoor(door) && getRegionDistance(region, door.hinge) < MAX_HINGE_DISTANCE,
  ).length === 1;

const compareRating = (rating: Rating, levels: Partial<Rating>): boolean[] =>
  Object.entries(levels).map(([key, level]) => rating[key as keyof Rating] > level);

function weighDoubts(doubts: Doubt[], rating: Rating): Doubt[] {
  const warnings = compareRating(rating, WARNING_LEVELS);
  if (warnings.every(Boolean) || compareRating(rating, DOUBT_LEVELS).some(Boolean))
    return [...doubts, 'unlikely'];
  return warnings.some(Boolean) ? doubts : doubts.filter((doubt) => !WEAK_DOUBTS.includes(doubt));
}

/** Corrects `traced` by the likeliest boundary at `seed`. `traced` is null for a room that leaks. */
export function refineRoom<Traced extends TracedRoom | null>(
  model: WallModel,
  seed: Point,
  traced: Traced,
): TracedRoom | Traced {
  // The boundary must hold the seed, so a seed on a wall would add that wall to the room.
  if (traced && (isEvidentRoom(traced, model) || !isInPolygon(traced.region, seed))) return traced;
  const boundary = fitBoundary(model, seed, traced?.region[0] ?? []);
  if (!boundary) return traced;
  // Every side has a cost, so in a very long room a cut across the open floor can be the cheapest.
  if (traced && boundary.unsupportedMetres > MAX_UNSUPPORTED_METRES) return traced;

  const isReplaced = boundary.change > MAX_MINOR_CHANGE && boundary.cost <= MAX_COST;
  const space = isReplaced && findSpaceAt(offsetRings([boundary.ring], -BARRIER_MARGIN), seed);
  if (!space) return traced && { ...traced, doubts: weighDoubts(traced.doubts, boundary) };
  const region = fitToLines(space, model);
  const doubts = weighDoubts(findDoubts(region, [], model, seed), boundary);
  if (traced && getRegionArea(region) > MAX_SURE_GROWTH * getRegionArea(traced.region))
    doubts.push('unlikely');
  return { region, doubts, isWalled: false };
}
