import type { Level } from '../raster/level';
import type { SegmentationOptions } from '../sensitivity';
import { extractPatch, type Patch, type Seed } from './patch';
import { computeAreaCurve, type AreaCurve } from './threshold';

interface LevelAnalysis {
  patch: Patch;
  curve: AreaCurve;
}

/** One seed's search through one set of pyramid levels. */
export interface SearchContext extends SegmentationOptions {
  levels: readonly Level[];
  seed: Seed;
  /** Memoised. */
  analyseLevel(level: Level): LevelAnalysis;
}

export function createSearchContext(
  levels: readonly Level[],
  seed: Seed,
  options: SegmentationOptions,
): SearchContext {
  const cache = new Map<Level, LevelAnalysis>();
  function analyseLevel(level: Level): LevelAnalysis {
    const cached = cache.get(level);
    if (cached) return cached;
    const patch = extractPatch(level, seed);
    const analysis = { patch, curve: computeAreaCurve(patch) };
    cache.set(level, analysis);
    return analysis;
  }
  return { ...options, levels, seed, analyseLevel };
}
