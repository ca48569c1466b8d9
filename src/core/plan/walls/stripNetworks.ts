import { boxAround, getBoxExtent } from '@/core/geometry/boxes';
import { dot } from '@/core/geometry/vectors';

import { findMaxBy, groupBy } from '../collections';
import {
  expandBand,
  getBandCorners,
  getBandLength,
  getBandThickness,
  getCoveredLength,
  projectBand,
  type Band,
  type BandSearch,
} from './axes';
import type { Strip } from './findStrips';
import type { Line } from './mergeLines';

export const TOUCH_DISTANCE = 20;
const MIN_NETWORK_EXTENT = 2200;
const MIN_WINDOW_WIDTH = 400;
export const MAX_WINDOW_WIDTH = 4000;
const MAX_SILL_OVERHANG = 150;
const MIN_PIER = { length: 150, thickness: 90 };
/** Two layers of plasterboard. */
export const MAX_FINISH_THICKNESS = 34;
const MAX_PERPENDICULAR_COSINE = 0.05;
const MIN_LONG_STRIP = 900;
export const MAX_PARTITION_THICKNESS = 260;

export const isSlender = (strip: Band): boolean =>
  getBandLength(strip) >= 4 * getBandThickness(strip);

export const areAligned = (a: Band, b: Band): boolean =>
  a.axis === b.axis && Math.abs(a.minY - b.minY) + Math.abs(a.maxY - b.maxY) < 2 * TOUCH_DISTANCE;

export const shareFace = (a: Band, b: Band): boolean =>
  a.axis === b.axis &&
  Math.min(Math.abs(a.minY - b.minY), Math.abs(a.maxY - b.maxY)) <= TOUCH_DISTANCE;

export const arePerpendicular = (a: Band, b: Band): boolean =>
  Math.abs(dot(a.axis, b.axis)) < MAX_PERPENDICULAR_COSINE;

/** The nearest aligned strip on each side of `pier`, if a window's lines run between the two. */
export function findPiers(
  pier: Strip,
  search: BandSearch<Strip>,
  searchLines: BandSearch<Line>,
): Strip[] {
  const aligned = search(expandBand(pier, MAX_WINDOW_WIDTH, -TOUCH_DISTANCE)).filter((other) =>
    areAligned(pier, other),
  );
  const nearest = [
    findMaxBy(
      aligned.filter((other) => other.minX > pier.maxX),
      (other) => -other.minX,
    ),
    findMaxBy(
      aligned.filter((other) => other.maxX < pier.minX),
      (other) => other.maxX,
    ),
  ];
  return nearest.filter((other): other is Strip => {
    if (!other) return false;
    const gap = {
      ...pier,
      minX: Math.min(pier.maxX, other.maxX),
      maxX: Math.max(pier.minX, other.minX),
    };
    const spansGap = (line: Line): boolean =>
      line.axis === pier.axis &&
      line.minX > gap.minX - MAX_SILL_OVERHANG &&
      line.maxX < gap.maxX + MAX_SILL_OVERHANG &&
      getBandLength(line) > getBandLength(gap) / 3;
    return (
      getBandLength(gap) > MIN_WINDOW_WIDTH &&
      searchLines(expandBand(gap, 0, TOUCH_DISTANCE)).filter(spansGap).length >= 2
    );
  });
}

/** The connected components of a graph. A neighbour that is not among `items` is ignored. */
export function findComponents<Item>(
  items: Item[],
  findNeighbours: (item: Item) => Item[],
): Item[][] {
  const unvisited = new Set(items);
  const components: Item[][] = [];
  for (const first of unvisited) {
    unvisited.delete(first);
    const component = [first];
    for (const item of component) {
      for (const neighbour of findNeighbours(item)) {
        if (unvisited.delete(neighbour)) component.push(neighbour);
      }
    }
    components.push(component);
  }
  return components;
}

/** The connected components of `strips`. A window connects the piers on either side of it. */
export function findNetworks(
  strips: Strip[],
  search: BandSearch<Strip>,
  searchLines: BandSearch<Line>,
): Strip[][] {
  return findComponents(strips, (strip) => [
    ...search(expandBand(strip, TOUCH_DISTANCE)),
    ...(getBandLength(strip) > MIN_PIER.length && getBandThickness(strip) > MIN_PIER.thickness
      ? findPiers(strip, search, searchLines)
      : []),
  ]);
}

/** Larger than a tag, a fitting or a piece of furniture. */
export const isLargeNetwork = (network: Strip[]): boolean =>
  getBoxExtent(boxAround(network.flatMap(getBandCorners))) >=
  MIN_NETWORK_EXTENT *
    (network.some((strip) => isSlender(strip) && getBandLength(strip) >= MIN_LONG_STRIP) ? 1 : 1.8);

/** The strips above each line, and the strips below it. */
export const groupByFace = (strips: Strip[]): Map<Line, Strip[]>[] =>
  [0, 1].map((side) => groupBy(strips, (strip) => strip.faces[side]));

/** Gives the fraction of a line that is a face of one of `strips`. */
export function measurePairing(strips: Strip[]): (line: Line) => number {
  const [above, below] = groupByFace(strips);
  const fractions = new Map<Line, number>();
  for (const line of [...above.keys(), ...below.keys()]) {
    const beside = [...(above.get(line) ?? []), ...(below.get(line) ?? [])];
    fractions.set(line, getCoveredLength(beside, line) / getBandLength(line));
  }
  return (line) => fractions.get(line) ?? 0;
}

/** True if most of `band` lies within walls that are parallel to it, or in their finish. */
export function isInWalls(band: Band, searchWalls: BandSearch<Band>): boolean {
  const around = searchWalls(expandBand(band, 0, MAX_FINISH_THICKNESS)).filter(
    (wall) =>
      wall.axis === band.axis &&
      wall.minY - MAX_FINISH_THICKNESS <= band.minY &&
      wall.maxY + MAX_FINISH_THICKNESS >= band.maxY,
  );
  return getCoveredLength(around, band) >= 0.8 * getBandLength(band);
}

/** Grid lines, dimension lines and beams run through walls. What stands on the floor ends at them. */
export function crossesWall(band: Band, searchWalls: BandSearch<Band>): boolean {
  if (getBandLength(band) <= 2 * MAX_PARTITION_THICKNESS) return false;
  return searchWalls(expandBand(band, -MAX_PARTITION_THICKNESS, 0)).some((wall) => {
    const { minY, maxY } = projectBand(band.axis, wall);
    return (
      wall.axis !== band.axis &&
      minY < band.minY - MAX_PARTITION_THICKNESS &&
      maxY > band.maxY + MAX_PARTITION_THICKNESS
    );
  });
}

/** A dimension's tick or a tag's leader: a short band whose middle is in a wall that runs another way. */
export const isTick = (band: Band, searchWalls: BandSearch<Band>): boolean =>
  getBandLength(band) < MIN_LONG_STRIP &&
  searchWalls(expandBand(band, -0.4 * getBandLength(band), -getBandThickness(band) / 2)).some(
    (wall) => wall.axis !== band.axis && isSlender(wall),
  );
