import { dot } from '@/core/geometry/vectors';
import { sumOf } from '@/core/results/statisticsOf';
import type { Point } from '@/types/geometry.types';

import { findMaxBy, groupBy } from '../collections';
import { getRingEdges } from '../rooms/regions';
import {
  createEdgeBand,
  createPointBand,
  getBandCenter,
  getBandLength,
  getBandThickness,
  projectBand,
  toAxisFrame,
  type Axis,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { areSquare, createGrid, type Grid } from './grid';

interface WeightedBand {
  band: Band;
  weight: number;
}

interface Vote {
  position: number;
  weight: number;
}

const MAX_CUT_COUNT = 64;
const MIN_CUT_SPACING = 15;
const VOTE_BIN = 5;
const BORDER_WIDTH = 50;
const MIN_VOTING_LINE_LENGTH = 250;
const MAX_VOTING_LENGTH = 4000;
/** A band at this distance from the seed has half of its weight. */
const HALF_WEIGHT_DISTANCE = 3000;
const AXIS_SEARCH_RADIUS = 5000;
const WEIGHTS = { ring: 10, wall: 4, opening: 2, line: 1 };
const OBLIQUE_WEIGHT_FACTOR = 0.1;

function getProximity(band: Band, seed: Point): number {
  const { x, y } = toAxisFrame(band.axis, seed);
  const dx = Math.max(0, band.minX - x, x - band.maxX);
  const dy = Math.max(0, band.minY - y, y - band.maxY);
  return 1 / (1 + (dx * dx + dy * dy) / HALF_WEIGHT_DISTANCE ** 2);
}

function weighBands(model: WallModel, zone: Band, seed: Point): WeightedBand[] {
  const lines = model
    .searchLines(zone)
    .filter((line) => getBandLength(line) >= MIN_VOTING_LINE_LENGTH);
  return [
    { bands: model.searchWalls(zone), weight: WEIGHTS.wall },
    { bands: model.searchOpenings(zone), weight: WEIGHTS.opening },
    { bands: [...model.searchPartitions(zone), ...lines], weight: WEIGHTS.line },
  ].flatMap(({ bands, weight }) =>
    bands.map((band) => ({ band, weight: weight * getProximity(band, seed) })),
  );
}

/** The direction that most walls near `seed` run along or across. */
export function findMainAxis(model: WallModel, seed: Point): Axis {
  const zone = createPointBand(seed, AXIS_SEARCH_RADIUS);
  const totals = [...groupBy(weighBands(model, zone, seed), ({ band }) => band.axis)].map(
    ([axis, parallel]) => ({
      axis,
      weight: sumOf(
        parallel,
        ({ band, weight }) => (weight * Math.min(getBandLength(band), MAX_VOTING_LENGTH)) ** 2,
      ),
    }),
  );
  const main = findMaxBy(
    totals.sort((a, b) => b.weight - a.weight),
    ({ axis }) => sumOf(totals, (other) => (areSquare(axis, other.axis) ? other.weight : 0)),
  );
  return main?.axis ?? zone.axis;
}

/** A band votes for a cut at each of its edges. An oblique one also needs cuts along its length. */
function getVotes({ band, weight }: WeightedBand, axis: Axis): Vote[] {
  const [length, thickness] = [getBandLength(band), getBandThickness(band)];
  if (!areSquare(axis, band.axis)) {
    const { minX, maxX } = projectBand(axis, band);
    return [minX, (minX + maxX) / 2, maxX].map((position) => ({
      position,
      weight: OBLIQUE_WEIGHT_FACTOR * weight * Math.min(length, MAX_VOTING_LENGTH),
    }));
  }
  const isAlong = Math.abs(dot(axis, band.axis)) > 0.5;
  const [extent, edgeLength] = isAlong ? [length, thickness] : [thickness, length];
  const center = dot(axis, getBandCenter(band));
  return [center - extent / 2, center + extent / 2].map((position) => ({
    position,
    weight: weight * Math.min(edgeLength, MAX_VOTING_LENGTH),
  }));
}

/** The positions along `axis` that have the most votes. */
function selectCuts(bands: WeightedBand[], window: Band, axis: Axis): number[] {
  const { minX, maxX } = projectBand(axis, window);
  const [first, last] = [minX + BORDER_WIDTH, maxX - BORDER_WIDTH];
  const votes = bands
    .flatMap((band) => getVotes(band, axis))
    .filter(({ position, weight }) => weight > 0 && position > first && position < last);
  const bins = [...groupBy(votes, ({ position }) => Math.round(position / VOTE_BIN)).values()].map(
    (bin) => {
      const weight = sumOf(bin, (vote) => vote.weight);
      return { position: sumOf(bin, (vote) => vote.weight * vote.position) / weight, weight };
    },
  );
  const cuts = [minX, first, last, maxX];
  for (const { position } of bins.sort((a, b) => b.weight - a.weight)) {
    if (cuts.length === MAX_CUT_COUNT) break;
    if (cuts.every((cut) => Math.abs(cut - position) >= MIN_CUT_SPACING)) cuts.push(position);
  }
  return cuts.sort((a, b) => a - b);
}

/** Cuts `window` along `ring`, and along the plan's most prominent lines around `seed`. */
export function createPlanGrid(model: WallModel, window: Band, seed: Point, ring: Point[]): Grid {
  const { axis } = window;
  const bands = [
    ...weighBands(model, window, seed),
    ...getRingEdges(ring)
      .map((edge) => createEdgeBand(edge))
      .map((band) => ({ band, weight: WEIGHTS.ring * getProximity(band, seed) })),
  ];
  const normal = { x: -axis.y, y: axis.x };
  return createGrid(window, selectCuts(bands, window, axis), selectCuts(bands, window, normal));
}
