import {
  expandBand,
  getBandLength,
  getBandThickness,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { findStrips, type Strip } from './findStrips';
import type { Line } from './mergeLines';
import {
  groupByFace,
  isSlender,
  MAX_PARTITION_THICKNESS,
  shareFace,
  TOUCH_DISTANCE,
} from './stripNetworks';

const PANE = { minLength: 450, maxThickness: 130 };
/** A frame and a rebate may lie between the glass and the pier. */
const MAX_JAMB_DISTANCE = 200;
const MAX_THICKNESS_DIFFERENCE = 200;
const MAX_FURNITURE_GAP = 200;

/** Three or more close lines of one length. */
function findWindowSymbols(partitions: Strip[]): Band[] {
  const panes = partitions.filter(
    (strip) =>
      getBandLength(strip) >= PANE.minLength && getBandThickness(strip) <= PANE.maxThickness,
  );
  const [panesAbove] = groupByFace(panes);
  return panes.flatMap((pane) =>
    (panesAbove.get(pane.faces[1]) ?? []).slice(0, 1).map(({ maxY }) => ({ ...pane, maxY })),
  );
}

function findPierPair(window: Band, searchStrips: BandSearch<Strip>): Strip[] {
  const around = searchStrips(expandBand(window, MAX_JAMB_DISTANCE, 0)).filter(
    (strip) =>
      strip.axis === window.axis &&
      strip.minY <= window.minY + TOUCH_DISTANCE &&
      strip.maxY >= window.maxY - TOUCH_DISTANCE,
  );
  const before = around.filter(({ maxX }) => Math.abs(maxX - window.minX) <= MAX_JAMB_DISTANCE);
  const after = around.filter(({ minX }) => Math.abs(minX - window.maxX) <= MAX_JAMB_DISTANCE);
  return before.flatMap((first) =>
    after
      .filter(
        (second) =>
          shareFace(first, second) &&
          Math.abs(getBandThickness(first) - getBandThickness(second)) <= MAX_THICKNESS_DIFFERENCE,
      )
      .flatMap((second) => [first, second]),
  );
}

const hasWallBeside = (strip: Strip, searchWalls: BandSearch<Band>): boolean =>
  searchWalls(expandBand(strip, -TOUCH_DISTANCE, MAX_FURNITURE_GAP)).some(
    (wall) =>
      wall.axis === strip.axis &&
      isSlender(wall) &&
      (wall.minY >= strip.maxY - TOUCH_DISTANCE || wall.maxY <= strip.minY + TOUCH_DISTANCE),
  );

/** Finds masonry that is as deep as furniture by the window between two of its piers. */
export function findWindowPiers(
  wallPenLines: Line[],
  partitions: Strip[],
  searchWalls: BandSearch<Band>,
): Strip[] {
  const searchStrips = indexBands(
    findStrips(wallPenLines, true).filter(
      (strip) =>
        getBandThickness(strip) > MAX_PARTITION_THICKNESS && !hasWallBeside(strip, searchWalls),
    ),
  );
  return findWindowSymbols(partitions)
    .map((window) => findPierPair(window, searchStrips))
    .filter((piers) =>
      piers.some((pier) => searchWalls(expandBand(pier, TOUCH_DISTANCE)).length > 0),
    )
    .flat();
}
