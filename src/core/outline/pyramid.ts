import type { Raster } from '@/types/pixels.types';

import { downsampleLevel, getLongEdge, type Level } from './raster/level';
import { applyMedianFilter } from './raster/medianFilter';

/** The median filter runs on the finest level whose long edge is at most this. */
const MAX_FILTERED_EDGE = 2560;
export const MAX_COARSEST_EDGE = 640;

/** Levels from fine to coarse, so that a region of any size is segmented in about the same time. */
export interface Pyramid {
  original: Level[];
  /** Without thin lines, small text and most noise. */
  filtered: Level[];
  /** Also without lines of twice that width. Computed lazily. */
  getTwiceFiltered(): Level[];
}

const buildLevels = (level: Level): Level[] =>
  getLongEdge(level) <= MAX_COARSEST_EDGE
    ? [level]
    : [level, ...buildLevels(downsampleLevel(level))];

export function createPyramid({ data, width, height }: Raster): Pyramid {
  const colours = new Int32Array(data.buffer, data.byteOffset, width * height);
  const original = buildLevels({ colours, width, height, scale: 1 });
  const [base] = original.filter((level) => getLongEdge(level) <= MAX_FILTERED_EDGE);
  const filtered = buildLevels(applyMedianFilter(base));
  let twiceFiltered: Level[] | undefined;
  return {
    original,
    filtered,
    getTwiceFiltered: () =>
      (twiceFiltered ??= buildLevels(applyMedianFilter(downsampleLevel(filtered[0])))),
  };
}
