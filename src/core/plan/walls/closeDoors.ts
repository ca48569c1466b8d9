import { dot, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy, groupBy, indexItems, type SpatialSearch } from '../collections';
import {
  createEdgeBand,
  createPointBand,
  expandBand,
  getBandLength,
  getBandThickness,
  isInBand,
} from './axes';
import { isRoomDoor, type Door } from './findDoors';
import type { Gap } from './findGaps';
import { MIN_STUD_THICKNESS } from './findStrips';
import { findSwings, type GapContext } from './gapSymbols';
import { toOpening, type Opening, type OpeningContext } from './openings';
import { MAX_PARTITION_THICKNESS } from './stripNetworks';

/** The piece of a partition beside a hinge may be too short to have been found. */
const MAX_NIB_LENGTH = 300;
const JAMB_DISTANCE = 150;
const FRAME_DISTANCE = 100;
const LEAF_THICKNESS = 60;

const closesAlong = ({ bareTips, hinge, width }: Door, { axis }: Gap): boolean =>
  bareTips.some((tip) => Math.abs(dot(axis, subtract(tip, hinge))) > 0.9 * width);

/** The open leaf of `door` stands across the mouth of an alcove. */
const opensAcross = (door: Door, gap: Gap): boolean =>
  door.bareTips.length === 1 &&
  !closesAlong(door, gap) &&
  (gap.returnCounts[0] > 0 ||
    (gap.returnCounts[1] > 0 &&
      !isInBand(expandBand(gap, JAMB_DISTANCE, LEAF_THICKNESS), door.hinge)));

/** Higher for a gap between two wall ends, from a long wall, and away from the drawn leaf. */
function scoreDoorGap(gap: Gap, door: Door): number {
  return (
    (closesAlong(door, gap) ? 1.5 : 0) -
    gap.returnCounts[0] * 1.5 -
    gap.returnCounts[1] * 0.5 +
    Math.min(1, getBandLength(gap.source) / getBandThickness(gap.source) / 4)
  );
}

/** Each door's gap. A wall of several layers has one gap for each layer. */
function matchDoorsToGaps(gaps: Gap[], context: GapContext): Map<Door, Gap[]> {
  const matches = gaps
    .filter((gap) => !gap.isRecess || gap.isAligned)
    .filter(
      ({ source, returnCounts }) =>
        getBandThickness(source) <= MAX_PARTITION_THICKNESS || returnCounts[0] === 0,
    )
    .flatMap((gap) => findSwings(gap, context).map((door) => ({ door, gap })))
    .filter(({ door, gap }) => !opensAcross(door, gap));
  const gapsByDoor = new Map<Door, Gap[]>();
  for (const [door, ofDoor] of groupBy(matches, (match) => match.door)) {
    const candidates = ofDoor.map(({ gap }) => gap);
    const best = findMaxBy(candidates, (gap) => scoreDoorGap(gap, door));
    const isLayer = (gap: Gap): boolean =>
      gap.axis === best?.axis && Math.max(...gap.returnCounts) === 0;
    gapsByDoor.set(
      door,
      candidates.filter((gap) => gap === best || isLayer(gap)),
    );
  }
  return gapsByDoor;
}

/** Closes a door that is in line with no wall: one across a corridor, or in a glazed screen. */
function closeSwing(
  door: Door,
  searchTips: SpatialSearch<Point>,
  context: OpeningContext,
): Opening | null {
  const { searchWalls, searchPartitions } = context;
  const isAtWall = (point: Point): boolean => {
    const zone = createPointBand(point, FRAME_DISTANCE);
    return (
      searchWalls(zone).length > 0 ||
      searchPartitions(zone).some((band) => getBandThickness(band) >= MIN_STUD_THICKNESS)
    );
  };
  const isJamb = (point: Point): boolean => {
    const zone = createPointBand(point, point === door.hinge ? MAX_NIB_LENGTH : JAMB_DISTANCE);
    // The two leaves of a double door close against each other.
    return (
      searchWalls(zone).length > 0 ||
      searchPartitions(zone).some((band) => getBandThickness(band) > 0) ||
      searchTips(zone).some((tip) => tip !== point)
    );
  };
  if (!isRoomDoor(door) || !isJamb(door.hinge)) return null;
  const isAlongWall = (tip: Point): boolean =>
    searchWalls(createPointBand(midpoint(door.hinge, tip), FRAME_DISTANCE)).length > 0;
  const [tip] =
    [door.bareTips, door.tips, door.tips.filter((other) => !isAlongWall(other))]
      .map((tips) => tips.filter(isJamb))
      .find((tips) => tips.length === 1) ?? [];
  if (!tip) return null;

  // Its threshold is drawn as a wall, so the opening only marks the entrance.
  if (isAlongWall(tip)) return toOpening(createPointBand(midpoint(door.hinge, tip), 0), 'door');
  const leaf = createEdgeBand({ from: door.hinge, to: tip }, LEAF_THICKNESS);
  return toOpening(
    expandBand(leaf, FRAME_DISTANCE, 0),
    isAtWall(door.hinge) && isAtWall(tip) ? 'door' : 'swing',
  );
}

/** Gives each of `doors` the gap that it stands in, or else an opening along its closed leaf. */
export function closeDoors(
  doors: Door[],
  gaps: Gap[],
  context: GapContext & OpeningContext,
): { doorGaps: Set<Gap>; swings: Opening[] } {
  const gapsByDoor = matchDoorsToGaps(gaps, context);
  const searchTips = indexItems(
    doors.flatMap((door) => door.bareTips),
    (tip) => createPointBand(tip, 0),
  );
  return {
    doorGaps: new Set([...gapsByDoor.values()].flat()),
    swings: doors
      .filter((door) => !gapsByDoor.has(door))
      .flatMap((door) => closeSwing(door, searchTips, context) ?? []),
  };
}
