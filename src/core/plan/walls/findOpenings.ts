import { indexItems } from '../collections';
import {
  combineSearches,
  createPointBand,
  expandBand,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { classifyGap, MAX_PASSAGE_WIDTH } from './classifyGap';
import { closeDoors } from './closeDoors';
import { findCornerWindows } from './findCornerWindows';
import type { Door } from './findDoors';
import { castWall, MIN_OPENING_WIDTH, type Gap } from './findGaps';
import { findSlidingScreens } from './findSlidingScreens';
import { MIN_STUD_THICKNESS } from './findStrips';
import { findSwings, hasLintel, MAX_DOORWAY_WIDTH, type GapContext } from './gapSymbols';
import { MAX_FURNITURE_LENGTH } from './keepWallContours';
import { toOpening, type Opening, type OpeningContext } from './openings';
import { TOUCH_DISTANCE } from './stripNetworks';
import { findReveals } from './wallBreaks';

const MAX_PIER_THICKNESS = 620;
const MIN_WALL_LENGTH = 700;
const MAX_PANE_OFFSET = 150;

const castBothWays = (sources: Band[], searchWalls: BandSearch<Band>): Gap[] =>
  sources.flatMap((source) =>
    ([1, -1] as const).flatMap((direction) => castWall(source, direction, searchWalls) ?? []),
  );

/** The bare, door-sized gaps between two lengths of a partition. */
function findScreenGaps(
  partitions: Band[],
  searchBarriers: BandSearch<Band>,
  context: GapContext,
): Gap[] {
  const screens = partitions.filter((band) => getBandLength(band) > MAX_FURNITURE_LENGTH);
  return castBothWays(screens, searchBarriers).filter(
    (gap) =>
      gap.isAligned &&
      getBandLength(gap) <= MAX_DOORWAY_WIDTH &&
      findSwings(gap, context).length === 0 &&
      getParallelCoverage(expandBand(gap, 0, MAX_PANE_OFFSET), context.searchLines) < 0.5,
  );
}

/** The gaps in a glazed partition over which its head continues, dashed. */
function findScreenDoorways(
  partitions: Band[],
  searchBarriers: BandSearch<Band>,
  context: GapContext,
): Gap[] {
  const screens = partitions.filter(
    (band) =>
      getBandThickness(band) >= MIN_STUD_THICKNESS &&
      context.searchDashes(expandBand(band, MIN_OPENING_WIDTH, TOUCH_DISTANCE)).length > 0,
  );
  return castBothWays(screens, searchBarriers).filter(
    (gap) => gap.isAligned && getBandLength(gap) <= MAX_PASSAGE_WIDTH && hasLintel(gap, context),
  );
}

export function findOpenings(
  walls: Band[],
  faces: Band[],
  partitions: Band[],
  doors: Door[],
  searches: OpeningContext,
): Opening[] {
  const { searchWalls, searchPartitions } = searches;
  const context = {
    ...searches,
    searchDoors: indexItems(doors, (door) => createPointBand(door.hinge, 0)),
  };
  const sources = walls.filter(
    (wall) => getBandThickness(wall) <= Math.max(MAX_PIER_THICKNESS, getBandLength(wall)),
  );
  const gaps = castBothWays(sources, searchWalls);
  const { doorGaps, swings } = closeDoors(doors, gaps, context);

  // The hatching within a wall pairs up too, but along an axis that no wall has.
  const isLong = (wall: Band): boolean =>
    getBandLength(wall) >= Math.max(MIN_WALL_LENGTH, 2 * getBandThickness(wall));
  const wallAxes = new Set(walls.filter(isLong).map(({ axis }) => axis));
  const openSources = new Set(
    gaps.filter((gap) => !doorGaps.has(gap) && wallAxes.has(gap.axis)).map((gap) => gap.source),
  );
  // With the doors closed, a wall's end between two of them is a junction and no longer a free end.
  const otherGaps = castBothWays(
    [...openSources],
    combineSearches(searchWalls, indexBands([...doorGaps])),
  );

  const windows = [
    ...findReveals([...sources, ...faces], searchWalls, context.searchLines),
    ...findCornerWindows(sources, context),
  ];
  const searchBarriers = combineSearches(searchWalls, searchPartitions);
  return [
    ...[...doorGaps].map((gap) => toOpening(gap, 'door')),
    ...swings,
    ...findSlidingScreens(partitions, searchWalls).map((band) => toOpening(band, 'swing')),
    ...windows.map((band) => toOpening(band, 'window')),
    ...otherGaps.flatMap((gap) => {
      const kind = classifyGap(gap, context);
      return kind ? toOpening(gap, kind) : [];
    }),
    ...findScreenDoorways(partitions, searchBarriers, context).map((gap) =>
      toOpening(gap, 'archway'),
    ),
    ...findScreenGaps(partitions, searchBarriers, context).map((gap) => toOpening(gap, 'passage')),
  ];
}
