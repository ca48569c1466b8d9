import { MAX_THIN_LINE_WIDTH } from './boundary';
import type { Patch } from './patch';
import { MAX_MATCHING_CONTRAST } from './threshold';

/** Erases thin lines under `maxContrast` that have the seed's surface on both sides. */
export function removeGridLines(patch: Patch, maxContrast: number): Patch {
  const { cells: source, width } = patch;
  const cells = source.slice();
  for (const stride of [MAX_THIN_LINE_WIDTH, MAX_THIN_LINE_WIDTH * width]) {
    for (let index = stride; index < source.length - stride; index++) {
      const isLine =
        source[index] > MAX_MATCHING_CONTRAST &&
        source[index] < maxContrast &&
        source[index - stride] <= MAX_MATCHING_CONTRAST &&
        source[index + stride] <= MAX_MATCHING_CONTRAST;
      if (isLine) cells[index] = 0;
    }
  }
  return { ...patch, cells };
}
