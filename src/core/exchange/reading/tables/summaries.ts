import type { CornerRow, Pair } from './cornerList';

const SUMMARY =
  /^(?:((?:grand |sub)?totals?|sum|summe|gesamt)|average|avg|mean|mittelwert|centroid|cent(?:er|re)):?$/i;
/** As a share of the corners' extent, which allows for rounding and for a true centroid. */
const MEAN_TOLERANCE = 0.15;
const MAX_AVERAGED_ROWS = 5000;
const MIN_AVERAGED_ROWS = 3;

/** A sum of several corners is far larger than one of them, on some axis. */
function isSum(pair: Pair, rows: readonly CornerRow[]): boolean {
  const previous = rows.at(-1)?.pair;
  return pair.some(
    ({ degrees }, axis) => Math.abs(degrees) > 1.5 * Math.abs(previous?.[axis].degrees ?? 0),
  );
}

function isMean(pair: Pair, rows: readonly CornerRow[]): boolean {
  return (
    rows.length >= MIN_AVERAGED_ROWS &&
    pair.every(({ degrees }, axis) => {
      const values = rows.map((row) => row.pair[axis].degrees);
      const mean = values.reduce((sum, value) => sum + value) / values.length;
      return (
        Math.abs(degrees - mean) <= (Math.max(...values) - Math.min(...values)) * MEAN_TOLERANCE
      );
    })
  );
}

/**
 * Tells a row of totals or means from a corner. "Average" is also a survey method, so such a row
 * counts only if its `pair` is the mean of the `rows` above it, or of those since the last gap.
 */
export function isSummaryRow(
  label: string,
  pair: Pair | null,
  rows: readonly CornerRow[],
): boolean {
  const match = SUMMARY.exec(label);
  if (!match) return false;
  const isTotal = match[1] !== undefined;
  if (!pair) return true;
  if (isTotal) return isSum(pair, rows);
  if (rows.length > MAX_AVERAGED_ROWS) return false;
  const blockStart = rows.reduce((start, { gapBefore }, index) => (gapBefore ? index : start), 0);
  return isMean(pair, rows) || isMean(pair, rows.slice(blockStart));
}
