const BIN_COUNT = { min: 5, max: 24 };

/** Fewer areas than this are easier to read as a list. */
export const MIN_HISTOGRAM_COUNT = 10;

/** Counts the `ascending` values in equal bins from the first to the last. */
export function countInBins(ascending: readonly number[]): number[] {
  const min = ascending[0];
  const range = ascending[ascending.length - 1] - min;
  const binCount = Math.max(
    BIN_COUNT.min,
    Math.min(BIN_COUNT.max, Math.ceil(Math.sqrt(ascending.length))),
  );
  const counts = new Array<number>(binCount).fill(0);
  for (const value of ascending) {
    counts[Math.min(binCount - 1, Math.floor((binCount * (value - min)) / range) || 0)]++;
  }
  return counts;
}
