import { dot, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxBy, groupBy, indexItems, type SpatialSearch } from '../collections';
import {
  createEdgeBand,
  createPointBand,
  expandBand,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import {
  classifyGap,
  findSwings,
  MAX_DOORWAY_WIDTH,
  type GapContext,
  type OpeningKind,
} from './classifyGap';
import { isRoomDoor, type Door } from './findDoors';
import { castWall, type Gap } from './findGaps';
import { findSills } from './findSills';
import { MIN_STUD_THICKNESS } from './findStrips';
import { MAX_FURNITURE_LENGTH } from './keepWallContours';
import type { Line } from './mergeLines';
import { MAX_PARTITION_THICKNESS } from './stripNetworks';

export interface Opening extends Band {
  kind: OpeningKind;
}

const MAX_PIER_THICKNESS = 420;
const MIN_WALL_LENGTH = 700;
/** The piece of a partition beside a hinge may be too short to have been found. */
const MAX_NIB_LENGTH = 300;
const JAMB_DISTANCE = 150;
const FRAME_DISTANCE = 100;
const LEAF_THICKNESS = 60;

interface OpeningContext {
  searchWalls: BandSearch<Band>;
  searchPartitions: BandSearch<Band>;
  searchLines: BandSearch<Line>;
}

/** The other kinds bound a room only where another room is behind them. */
export const isCertainOpening = ({ kind }: Opening): boolean =>
  kind === 'door' || kind === 'window' || kind === 'doorway';

const toOpening = ({ axis, minX, minY, maxX, maxY }: Band, kind: OpeningKind): Opening => ({
  axis,
  minX,
  minY,
  maxX,
  maxY,
  kind,
});

const castBothWays = (sources: Band[], searchWalls: BandSearch<Band>): Gap[] =>
  sources.flatMap((source) =>
    ([1, -1] as const).flatMap((direction) => castWall(source, direction, searchWalls) ?? []),
  );

/** Higher for a gap between two wall ends, from a long wall, and away from the drawn leaf. */
function scoreDoorGap(gap: Gap, door: Door): number {
  const isAlongGap = (tip: Point): boolean =>
    Math.abs(dot(gap.axis, subtract(tip, door.hinge))) > 0.9 * door.width;
  return (
    (door.bareTips.some(isAlongGap) ? 1.5 : 0) -
    gap.returnCounts[0] * 1.5 -
    gap.returnCounts[1] * 0.5 +
    Math.min(1, getBandLength(gap.source) / getBandThickness(gap.source) / 4)
  );
}

/** Each door's gap. A wall of several layers has one gap for each layer. */
function matchDoorsToGaps(gaps: Gap[], context: GapContext): Map<Door, Gap[]> {
  const matches = gaps
    .filter(
      ({ source, returnCounts }) =>
        getBandThickness(source) <= MAX_PARTITION_THICKNESS || returnCounts[0] === 0,
    )
    .flatMap((gap) => findSwings(gap, context).map((door) => ({ door, gap })));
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
      searchWalls(zone).length + searchPartitions(zone).length > 0 ||
      searchTips(zone).some((tip) => tip !== point)
    );
  };
  if (!isRoomDoor(door) || !isJamb(door.hinge)) return null;
  const [tip] =
    [door.bareTips, door.tips]
      .map((tips) => tips.filter(isJamb))
      .find((tips) => tips.length === 1) ?? [];
  if (!tip) return null;

  const middle = midpoint(door.hinge, tip);
  // Its threshold is drawn as a wall, so the opening only marks the entrance.
  if (searchWalls(createPointBand(middle, FRAME_DISTANCE)).length > 0)
    return toOpening(createPointBand(middle, 0), 'door');
  const leaf = createEdgeBand({ from: door.hinge, to: tip }, LEAF_THICKNESS);
  return toOpening(
    expandBand(leaf, FRAME_DISTANCE, 0),
    isAtWall(door.hinge) && isAtWall(tip) ? 'door' : 'swing',
  );
}

export function findOpenings(
  walls: Band[],
  partitions: Band[],
  doors: Door[],
  { searchWalls, searchPartitions, searchLines }: OpeningContext,
): Opening[] {
  const searchDoors = indexItems(doors, (door) => createPointBand(door.hinge, 0));
  const context = { searchLines, searchDoors, searchWalls };
  const wallGaps = castBothWays(
    walls.filter(
      (wall) => getBandThickness(wall) <= Math.max(MAX_PIER_THICKNESS, getBandLength(wall)),
    ),
    searchWalls,
  );
  const gapsByDoor = matchDoorsToGaps(wallGaps, context);
  const doorGaps = new Set([...gapsByDoor.values()].flat());
  const doorOpenings = [...doorGaps].map((gap) => toOpening(gap, 'door'));

  const searchTips = indexItems(
    doors.flatMap((door) => door.bareTips),
    (tip) => createPointBand(tip, 0),
  );
  const swings = doors
    .filter((door) => !gapsByDoor.has(door))
    .flatMap(
      (door) => closeSwing(door, searchTips, { searchWalls, searchPartitions, searchLines }) ?? [],
    );

  // With the doors closed, a wall's end between two of them is a junction and no longer a free end.
  const searchDoorOpenings = indexBands(doorOpenings);
  const searchClosed: BandSearch<Band> = (band) => [
    ...searchWalls(band),
    ...searchDoorOpenings(band),
  ];
  const sources = new Set(wallGaps.filter((gap) => !doorGaps.has(gap)).map((gap) => gap.source));
  // The hatching within a wall pairs up too, but along an axis that no wall has.
  const wallAxes = new Set(
    walls
      .filter(
        (wall) => getBandLength(wall) >= Math.max(MIN_WALL_LENGTH, 2 * getBandThickness(wall)),
      )
      .map(({ axis }) => axis),
  );
  const others = castBothWays(
    [...sources].filter(({ axis }) => wallAxes.has(axis)),
    searchClosed,
  ).flatMap((gap) => {
    const kind = classifyGap(gap, context);
    return kind ? [toOpening(gap, kind)] : [];
  });
  const searchBehind: BandSearch<Band> = (band) => [
    ...searchWalls(band),
    ...searchPartitions(band),
  ];
  const sills = walls.flatMap((wall) => findSills(wall, searchLines, searchWalls, searchBehind));
  const screens = partitions.filter((band) => getBandLength(band) > MAX_FURNITURE_LENGTH);
  const screenGaps = castBothWays(screens, searchBehind)
    .filter(
      (gap) =>
        gap.isAligned &&
        getBandLength(gap) <= MAX_DOORWAY_WIDTH &&
        findSwings(gap, context).length === 0,
    )
    .filter((gap) => getParallelCoverage(expandBand(gap, 0, JAMB_DISTANCE), searchLines) < 0.5)
    .map((gap) => toOpening(gap, 'passage'));
  return [
    ...screenGaps,
    ...doorOpenings,
    ...swings,
    ...others,
    ...sills.map((sill) => toOpening(sill, 'window')),
  ];
}
