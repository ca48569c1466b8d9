// Chooses, among overlapping candidates, the objects that resemble the example and each other.
import { boxAround } from '@/core/geometry/boxes';
import { indexBoxes } from '@/core/geometry/boxIndex';
import { isInRing } from '@/core/geometry/polygons';
import type { Size } from '@/types/geometry.types';

import { getQuantile } from '../quantile';
import type { Candidate } from './candidates';
import type { ObjectOptions } from './options';
import { fillRuns, measureShare } from './runs';

/** Added to a candidate's objectness, and fitted with it. The last five weigh logarithms of ratios. */
const WEIGHTS = {
  doming: 14,
  belowFullArea: -5,
  belowExampleArea: -3,
  belowTypicalEdge: -8,
  belowTypicalLevel: -5.5,
  /** Multiplied by the irregularity, since a large ellipse is no clump. */
  aboveTypicalArea: -120,
};
/** In cells. The smaller a contour is, the likelier it is to be noise or debris. */
const FULL_AREA = 1000;
const MAX_LOG_RATIO = { default: 2, aboveTypicalArea: 1 };
const MIN_SCORE = { atDefault: 9, perLogContrastFactor: 6 };
const DISTINCT = { minAreaCells: 200, minEdgeEvenness: 0.8, maxOuterFall: 0.1 };
/** Above the median, since debris is small and faint. */
const TYPICAL_QUANTILE = 0.75;
const ESTIMATE_COUNT = 2;
/** The share of an object that better ones may cover. */
const MAX_OVERLAP = 0.25;
const COVERED = 1;

type Population = Pick<Candidate, 'area' | 'edgeStrength' | 'level'>;

/** 0 unless `value` is less than `reference`. */
function getLogShortfall(value: number, reference: number, max = MAX_LOG_RATIO.default): number {
  const ratio = reference / Math.max(0, value);
  return ratio > 1 ? Math.min(max, Math.log(ratio)) : 0;
}

function scoreInPopulation(candidate: Candidate, exampleArea: number, typical: Population): number {
  const { objectness, area, edgeStrength, level, touchesBorder, traits } = candidate;
  const logExcess = getLogShortfall(typical.area, area, MAX_LOG_RATIO.aboveTypicalArea);
  return (
    objectness +
    WEIGHTS.doming * traits.doming +
    WEIGHTS.belowFullArea * getLogShortfall(area, FULL_AREA, Infinity) +
    WEIGHTS.belowExampleArea * (touchesBorder ? 0 : getLogShortfall(area, exampleArea)) +
    WEIGHTS.belowTypicalEdge * getLogShortfall(edgeStrength, typical.edgeStrength) +
    WEIGHTS.belowTypicalLevel * getLogShortfall(level, typical.level) +
    WEIGHTS.aboveTypicalArea * logExcess * traits.irregularity
  );
}

/** True for a region that stands clear of a flat background. It is an object, whatever its shape. */
const isDistinctRegion = ({ regionIndex, area, traits }: Candidate): boolean =>
  regionIndex !== null &&
  area >= DISTINCT.minAreaCells &&
  traits.edgeEvenness >= DISTINCT.minEdgeEvenness &&
  traits.outerFall <= DISTINCT.maxOuterFall;

function measurePopulation(objects: Candidate[]): Population {
  const getTypical = (key: keyof Population): number =>
    getQuantile(
      objects.map((object) => object[key]),
      TYPICAL_QUANTILE,
    );
  return {
    area: getTypical('area'),
    edgeStrength: getTypical('edgeStrength'),
    level: getTypical('level'),
  };
}

/** Non-maximum suppression of `ranked`, which is in descending order of score. */
function suppressOverlaps({ width, height }: Size, ranked: Candidate[]): Candidate[] {
  const cells = new Uint8Array(width * height);
  return ranked.filter(({ runs }) => {
    const isFree = measureShare(cells, runs, COVERED) <= MAX_OVERLAP;
    if (isFree) fillRuns(cells, runs, COVERED);
    return isFree;
  });
}

/** Of an object within another, such as a nucleus in its cell, keeps the one nearer `exampleArea`. */
function resolveNesting(objects: Candidate[], exampleArea: number): Candidate[] {
  const boxes = objects.map(({ contour }) => boxAround(contour));
  const searchBoxes = indexBoxes(boxes);
  const getMismatch = ({ area }: Candidate): number => Math.abs(Math.log(area / exampleArea));
  const isWithin = (inner: Candidate, outer: Candidate): boolean =>
    inner.area < MAX_OVERLAP * outer.area && isInRing(outer.contour, inner.ellipse);
  return objects.filter((object, index) =>
    searchBoxes(boxes[index])
      .map((otherIndex) => objects[otherIndex])
      .filter((other) => isWithin(object, other) || isWithin(other, object))
      .every((other) => getMismatch(object) < getMismatch(other)),
  );
}

/**
 * The candidates that are objects, best first. One example may be atypical, so each selection
 * estimates the typical object for the next. The example's area is in cells.
 */
export function selectObjects(
  fieldSize: Size,
  candidates: Candidate[],
  example: Pick<Population, 'area' | 'level'>,
  { contrastFactor, edgeContourBias }: ObjectOptions,
): Candidate[] {
  const minScore = MIN_SCORE.atDefault + MIN_SCORE.perLogContrastFactor * Math.log(contrastFactor);
  function selectLike(typical: Population): Candidate[] {
    const ranked = candidates
      .map((candidate) => ({
        candidate,
        score:
          scoreInPopulation(candidate, example.area, typical) +
          (candidate.regionIndex === null ? edgeContourBias : 0),
      }))
      .filter(({ candidate, score }) => score >= minScore || isDistinctRegion(candidate))
      .sort((a, b) => b.score - a.score)
      .map(({ candidate }) => candidate);
    return suppressOverlaps(fieldSize, ranked);
  }

  let objects = selectLike({ area: Infinity, edgeStrength: 0, level: example.level });
  for (let estimate = 0; estimate < ESTIMATE_COUNT && objects.length > 0; estimate++) {
    objects = selectLike(measurePopulation(objects));
  }
  return resolveNesting(objects, example.area);
}
