import type { Pyramid } from '../pyramid';
import { containsBoxStrictly } from '../raster/grid';
import type { Level } from '../raster/level';
import { createMask } from '../raster/mask';
import type { SegmentationOptions } from '../sensitivity';
import { expandRegion } from './expandRegion';
import { findEnclosedComponent, getMaxLabelHeight, removeLabels } from './labels';
import { extractPatch, type Seed } from './patch';
import { createSearchContext, type SearchContext } from './searchContext';
import { segmentRegion, type Region } from './segmentRegion';
import { findStableThreshold, THRESHOLD_RANGE } from './threshold';
import { exceedsPatch, hasClearPath } from './wideOpening';

/** The largest colour step that is still noise, with and without the median filter. */
const MAX_NOISE_STEP = { filtered: 12, unfiltered: 24 };

/** Omits the fine levels whose patch is clearly smaller than the region. */
const selectLevels = ({ levels, seed }: SearchContext, maxNoiseStep: number): Level[] =>
  levels.filter((level) => level === levels.at(-1) || !exceedsPatch(level, seed, maxNoiseStep));

/** Yields an attempt per level, from fine to coarse. */
function* segmentLevels(
  levels: readonly Level[],
  context: SearchContext,
): Generator<Region | null> {
  const { analyseLevel, edgeContrast, maxGapRatio } = context;
  for (const level of levels) {
    const { patch, curve } = analyseLevel(level);
    const min = Math.max(patch.noiseFloor, THRESHOLD_RANGE.min * edgeContrast);
    const threshold = findStableThreshold(
      curve,
      min,
      THRESHOLD_RANGE.max * edgeContrast,
      edgeContrast,
    );
    // A region that leaks at `edgeContrast` may still be enclosed once its gaps are closed.
    if (threshold === null || curve.length <= edgeContrast) {
      const region = segmentRegion(patch, Math.max(patch.noiseFloor, edgeContrast), maxGapRatio);
      if (threshold === null || region?.isStroked) yield region;
    }
    if (threshold !== null) yield segmentRegion(patch, threshold, maxGapRatio);
  }
}

/** An isolated thin loop around the seed is the outline itself, though the median removed it. */
function findThinLoop(outer: Region, unfiltered: SearchContext): Region | null {
  const level = unfiltered.levels.find(({ scale }) => scale === outer.patch.level.scale);
  const minThreshold = THRESHOLD_RANGE.min * unfiltered.edgeContrast;
  if (!level || hasClearPath(outer, level, unfiltered.seed, minThreshold / 2)) return null;
  const patch = extractPatch(level, unfiltered.seed);
  const threshold = Math.max(2 * patch.noiseFloor, minThreshold);
  const mask = createMask(patch, threshold);
  const interior = findEnclosedComponent(mask, patch.seedIndex, getMaxLabelHeight(level));
  if (!interior || !containsBoxStrictly(outer.component, interior)) return null;
  const loop = removeLabels(mask, patch.seedIndex, getMaxLabelHeight(level)).find(
    (component) =>
      containsBoxStrictly(component, interior) && containsBoxStrictly(outer.component, component),
  );
  if (!loop) return null;
  const region = segmentRegion(patch, threshold, unfiltered.maxGapRatio);
  return region && containsBoxStrictly(loop, region.component) ? region : null;
}

/** Lazily yields the enclosed regions around `seed`, the likeliest first. */
export function* findRegions(
  pyramid: Pyramid,
  seed: Seed,
  options: SegmentationOptions,
): Generator<Region> {
  const { ignoredLines, edgeContrast, maxGapRatio } = options;
  const unfiltered = createSearchContext(pyramid.original, seed, options);

  if (ignoredLines !== 'none') {
    const levels = ignoredLines === 'thin' ? pyramid.filtered : pyramid.getTwiceFiltered();
    const filtered = createSearchContext(levels, seed, options);
    for (const region of segmentLevels(selectLevels(filtered, MAX_NOISE_STEP.filtered), filtered)) {
      if (!region) continue;
      const expanded = expandRegion(region, filtered);
      yield findThinLoop(expanded, unfiltered) ?? expanded;
    }
  }
  const originalLevels = selectLevels(unfiltered, MAX_NOISE_STEP.unfiltered);
  for (const region of segmentLevels(originalLevels, unfiltered)) if (region) yield region;

  // The dashes of a dashed line look like labels, so the last attempt removes none.
  for (const { patch } of originalLevels.map(unfiltered.analyseLevel)) {
    const region = segmentRegion(
      patch,
      Math.max(2 * patch.noiseFloor, edgeContrast),
      maxGapRatio / 2,
      0,
    );
    if (region) yield region;
  }
}
