import { MAX_THIN_LINE_WIDTH } from './boundary';
import { removeGridLines } from './gridLines';
import type { SearchContext } from './searchContext';
import { segmentRegion, type Region } from './segmentRegion';
import { getGrowth, isStable, type AreaSample } from './threshold';

/** A threshold at this fraction of an edge's contrast ignores whatever is much fainter. */
const DOMINANT_EDGE_RATIO = 0.55;
const STRONG_EDGE_CONTRAST = 160;
/** Adjacent hairlines merge into a line that survives the median, but is fainter than a wall. */
const MAX_GRID_LINE_RATIO = 0.8;
/** The value of `getGrowth` above which a boundary runs through texture. */
const TEXTURED_GROWTH = 0.1;
/** Relative gains in area. */
const GAIN = { negligible: 0.01, small: 0.35 };

const hasThickWalls = (
  { isStroked, minStrokeWidth, patch }: Region,
  { levels }: SearchContext,
): boolean =>
  isStroked && minStrokeWidth * patch.level.scale > MAX_THIN_LINE_WIDTH * levels[0].scale;

/** Expands a room across lines that are much fainter than its walls. */
function expandToWalls(region: Region, context: SearchContext): Region {
  if (!region.isStroked || hasThickWalls(region, context)) return region;
  const { patch, strokeContrast, minLineContrast } = region;
  const maxLineContrast = MAX_GRID_LINE_RATIO * strokeContrast;
  if (minLineContrast >= maxLineContrast) return region;
  const wallThreshold = Math.round(DOMINANT_EDGE_RATIO * strokeContrast);
  const expanded =
    minLineContrast < wallThreshold
      ? segmentRegion(patch, wallThreshold, context.maxGapRatio)
      : segmentRegion(
          removeGridLines(patch, maxLineContrast),
          region.threshold,
          context.maxGapRatio,
        );
  return expanded?.isStroked ? expanded : region;
}

/** Expands a region across faint lines and texture, to a much stronger edge beyond them. */
function expandToDominantEdge(region: Region, context: SearchContext): Region {
  const { scale } = region.patch.level;
  const initialCurve = context.analyseLevel(region.patch.level).curve;
  const initial = initialCurve[Math.floor(region.threshold)];
  if (!initial) return region;
  const growth = getGrowth(initialCurve, region.threshold);

  for (const level of context.levels.filter((candidate) => candidate.scale >= scale)) {
    const { patch, curve } = context.analyseLevel(level);
    const threshold = Math.round(DOMINANT_EDGE_RATIO * curve.length);
    if (threshold > region.threshold && isStable(curve, threshold)) {
      const getGain = (key: keyof AreaSample): number =>
        (curve[threshold][key] * (level.scale / scale) ** 2 - initial[key]) / initial.area;
      const gain = getGain('area');
      const crossesLine = getGain('matchingArea') > gain / 2;
      const isSharper =
        getGrowth(curve, threshold) < growth / 2 && (gain < GAIN.small || growth > TEXTURED_GROWTH);
      if (gain > GAIN.negligible && (crossesLine || isSharper)) {
        const expanded = segmentRegion(patch, threshold, context.maxGapRatio);
        if (expanded && !(expanded.isStroked && hasThickWalls(region, context))) return expanded;
      }
    }
    if (curve.length >= STRONG_EDGE_CONTRAST) break;
  }
  return region;
}

/** The nearest edge may be a detail inside the room, so this looks for the room's own edge. */
export const expandRegion = (region: Region, context: SearchContext): Region =>
  expandToDominantEdge(expandToWalls(region, context), context);
