export const getQuantile = (values: ArrayLike<number>, fraction: number): number =>
  new Float64Array(values).sort()[Math.floor(fraction * (values.length - 1))];

export const getMedian = (values: ArrayLike<number>): number => getQuantile(values, 0.5);
