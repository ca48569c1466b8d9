import { getBlue, getGreen, getRed, maxInt, minInt } from './colours';
import type { Level } from './level';

const getMedianOfThree = (a: number, b: number, c: number): number =>
  maxInt(minInt(a, b), minInt(maxInt(a, b), c));

function applyFiveTapMedian(source: Int32Array, target: Int32Array, stride: number): void {
  for (let index = 2 * stride, end = source.length - 2 * stride; index < end; index++) {
    const a = source[index - 2 * stride];
    const b = source[index - stride];
    const c = source[index + stride];
    const d = source[index + 2 * stride];
    const low = maxInt(minInt(a, b), minInt(c, d));
    const high = minInt(maxInt(a, b), maxInt(c, d));
    target[index] = getMedianOfThree(low, high, source[index]);
  }
}

/** Puts luma in the top byte, so that whole colours sort as integers. */
function addSortKeys(colours: Int32Array): Int32Array {
  const keyed = new Int32Array(colours.length);
  for (let index = 0; index < colours.length; index++) {
    const colour = colours[index];
    const luma = (getRed(colour) + 2 * getGreen(colour) + getBlue(colour)) >> 3;
    keyed[index] = (luma << 24) | (colour & 0xffffff);
  }
  return keyed;
}

/** A median in four directions. Removes lines up to 2 cells wide, and moves no straight edge. */
export function applyMedianFilter(level: Level): Level {
  const colours = addSortKeys(level.colours);
  const buffer = colours.slice();
  applyFiveTapMedian(colours, buffer, 1);
  applyFiveTapMedian(buffer, colours, level.width);
  applyFiveTapMedian(colours, buffer, level.width + 1);
  applyFiveTapMedian(buffer, colours, level.width - 1);
  return { ...level, colours };
}
