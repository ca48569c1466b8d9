import { boxAround } from '@/core/geometry/boxes';
import { boxAroundBoth, boxInBoth } from '@/core/geometry/boxIndex';
import { dot } from '@/core/geometry/vectors';

import {
  expandBand,
  getBandCorners,
  getBandLength,
  getBandThickness,
  getParallelCoverage,
  projectBand,
  toAxisFrame,
  type Band,
  type BandSearch,
} from './axes';
import { MAX_WALL_THICKNESS } from './findStrips';

/** The empty band between the end of `source` and the next wall in line with it. */
export interface Gap extends Band {
  source: Band;
  /** The far wall runs the same way as `source`, and shares a face with it. */
  isAligned: boolean;
  /** A wall runs along it, so it leads nowhere. */
  isRecess: boolean;
  /**
   * At the source's end and at the far end, on how many sides a wall continues at an angle:
   * 0 at a free end, 1 at a corner, and 2 at the side of another wall.
   */
  returnCounts: [number, number];
}

/** A shorter gap is the inside of a junction, or too narrow to walk through. */
export const MIN_OPENING_WIDTH = 380;
/** Past this distance, the wall continues as another strip, which has gaps of its own. */
const MAX_JUNCTION_DEPTH = 700;
/** Most rays end within the first of these. The last is the widest opening. */
const RAY_LENGTHS = [3000, 10_000];
const JAMB_DEPTH = 120;
/** A wall that passes a corner by this length has a free end. */
const MIN_NIB_LENGTH = 50;
/** Farther from a wall's face than a door frame reaches. */
const RETURN_PROBE_DISTANCE = 180;
const MAX_CAVITY_WIDTH = 60;
const MIN_RECESS_BACKING = 0.8;
const MAX_LAYER_STAGGER = 100;
const ALIGNMENT = { depth: 300, tolerance: 40 };

/** The range along `ray` in which `obstacle` is within its thickness. */
export function clipToRay(ray: Band, obstacle: Band): { minX: number; maxX: number } {
  const isSquare = obstacle.axis === ray.axis || Math.abs(dot(ray.axis, obstacle.axis)) < 0.001;
  if (isSquare) return projectBand(ray.axis, obstacle);
  const corners = getBandCorners(obstacle).map((corner) => toAxisFrame(ray.axis, corner));
  const positions: number[] = [];
  corners.forEach((from, index) => {
    const to = corners[(index + 1) % corners.length];
    if (from.y >= ray.minY && from.y <= ray.maxY) positions.push(from.x);
    for (const y of [ray.minY, ray.maxY]) {
      if (from.y < y !== to.y < y)
        positions.push(from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y));
    }
  });
  return { minX: Math.min(...positions), maxX: Math.max(...positions) };
}

/** Probes beside `jamb`, past any parallel layers of the same wall that end with it. */
function countReturns(jamb: Band, searchWalls: BandSearch<Band>): number {
  const layers = searchWalls(expandBand(jamb, 0, MAX_WALL_THICKNESS)).filter(
    (wall) =>
      wall.axis === jamb.axis &&
      getBandLength(wall) > getBandThickness(wall) &&
      (wall.minX > jamb.minX - MAX_LAYER_STAGGER || wall.maxX < jamb.maxX + MAX_LAYER_STAGGER),
  );
  let { minY, maxY } = jamb;
  for (const layer of layers.sort((a, b) => a.minY - b.minY)) {
    if (layer.minY <= maxY + MAX_CAVITY_WIDTH) maxY = Math.max(maxY, layer.maxY);
  }
  for (const layer of layers.sort((a, b) => b.maxY - a.maxY)) {
    if (layer.maxY >= minY - MAX_CAVITY_WIDTH) minY = Math.min(minY, layer.minY);
  }
  return [minY - RETURN_PROBE_DISTANCE, maxY + RETURN_PROBE_DISTANCE].filter(
    (offset) => searchWalls({ ...jamb, minY: offset, maxY: offset }).length > 0,
  ).length;
}

/** Casts `source` along its axis, past any junction, and returns the first gap. */
export function castWall(
  source: Band,
  direction: 1 | -1,
  searchWalls: BandSearch<Band>,
): Gap | null {
  const { axis } = source;
  const origin = direction > 0 ? source.maxX : source.minX;
  const createBand = (near: number, far: number): Band => ({
    axis,
    minX: direction > 0 ? origin + near : origin - far,
    minY: source.minY,
    maxX: direction > 0 ? origin + far : origin - near,
    maxY: source.maxY,
  });
  function findHits(start: number, end: number): { near: number; far: number }[] {
    const ray = expandBand(createBand(start, end), 0, -getBandThickness(source) / 4);
    return searchWalls(ray)
      .map((obstacle) => {
        const { minX, maxX } = clipToRay(ray, obstacle);
        return direction > 0
          ? { near: minX - origin, far: maxX - origin }
          : { near: origin - maxX, far: origin - minX };
      })
      .sort((a, b) => a.near - b.near);
  }

  let start = 0;
  for (const { near, far } of findHits(0, MAX_JUNCTION_DEPTH + MIN_OPENING_WIDTH)) {
    if (near - start < MIN_OPENING_WIDTH) start = Math.max(start, far);
  }
  if (start > MAX_JUNCTION_DEPTH) return null;
  const nearJamb = createBand(start - JAMB_DEPTH, start + 1);
  const nearReturns = countReturns(createBand(start - MIN_NIB_LENGTH, start + 1), searchWalls);
  if (nearReturns === 2) return null;

  const end = (
    findHits(start + MIN_OPENING_WIDTH, RAY_LENGTHS[0])[0] ??
    findHits(RAY_LENGTHS[0], RAY_LENGTHS[1])[0]
  )?.near;
  if (end === undefined || !Number.isFinite(end)) return null;
  const farJamb = createBand(end - 1, end + JAMB_DEPTH);
  // The opening is no thicker than the thinner of its jambs.
  const { minY, maxY } = [nearJamb, farJamb]
    .map((jamb) =>
      searchWalls(jamb)
        .map((wall) => projectBand(axis, wall))
        .reduce(boxAroundBoth, boxAround([])),
    )
    .reduce(boxInBoth, source);
  const isAligned = searchWalls(createBand(end, end + ALIGNMENT.depth)).some(
    (wall) =>
      wall.axis === axis &&
      Math.min(Math.abs(wall.minY - source.minY), Math.abs(wall.maxY - source.maxY)) <
        ALIGNMENT.tolerance,
  );
  const band = { ...createBand(start, end), minY, maxY };
  const searchCores: BandSearch<Band> = (zone) =>
    searchWalls(zone).filter((wall) => getBandThickness(wall) > 0);
  return {
    ...band,
    isRecess:
      getParallelCoverage(expandBand(band, 0, MAX_CAVITY_WIDTH), searchCores) >= MIN_RECESS_BACKING,
    source,
    isAligned,
    returnCounts: [
      nearReturns,
      countReturns(createBand(end - 1, end + MIN_NIB_LENGTH), searchWalls),
    ],
  };
}
