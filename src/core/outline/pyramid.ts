import type { Raster } from '@/types/pixels.types';

import { measureTexture } from './objects/texture';
import { downsampleLevel, getLongEdge, type Level } from './raster/level';
import { applyMedianFilter } from './raster/medianFilter';

/** The median filter runs on the finest level whose long edge is at most this. */
const MAX_FILTERED_EDGE = 2560;
export const MAX_COARSEST_EDGE = 640;
const MAX_OVERVIEW_EDGE = 96;
const MAX_TEXTURE_EDGE = 1280;

/** Levels from fine to coarse, so that a region of any size is segmented in about the same time. */
export interface Pyramid {
  original: Level[];
  /** `original`, continued down to an overview of the picture. */
  extended: Level[];
  /** Without thin lines, small text and most noise. */
  filtered: Level[];
  /** Also without lines of twice that width. Computed lazily. */
  getTwiceFiltered(): Level[];
  /** The local roughness as grey levels, down to an overview. Computed lazily. */
  getTexture(): Level[];
}

const buildLevels = (level: Level, maxEdge = MAX_COARSEST_EDGE): Level[] =>
  getLongEdge(level) <= maxEdge
    ? [level]
    : [level, ...buildLevels(downsampleLevel(level), maxEdge)];

export function createPyramid({ data, width, height }: Raster): Pyramid {
  const colours = new Int32Array(data.buffer, data.byteOffset, width * height);
  const original = buildLevels({ colours, width, height, scale: 1 });
  const [base] = original.filter((level) => getLongEdge(level) <= MAX_FILTERED_EDGE);
  const filtered = buildLevels(applyMedianFilter(base));
  let twiceFiltered: Level[] | undefined;
  let texture: Level[] | undefined;
  const [textureBase] = original.filter((level) => getLongEdge(level) <= MAX_TEXTURE_EDGE);
  const overview = buildLevels(original[original.length - 1], MAX_OVERVIEW_EDGE);
  return {
    original,
    extended: [...original.slice(0, -1), ...overview.filter((level) => level.colours.length > 0)],
    getTexture: () => (texture ??= buildLevels(measureTexture(textureBase), MAX_OVERVIEW_EDGE)),
    filtered,
    getTwiceFiltered: () =>
      (twiceFiltered ??= buildLevels(applyMedianFilter(downsampleLevel(filtered[0])))),
  };
}
