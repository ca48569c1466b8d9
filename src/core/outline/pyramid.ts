import type { Size } from '@/types/geometry.types';
import type { Raster } from '@/types/pixels.types';

import { blue, greater, green, lesser, red } from './colours';

/** A line is thin if it is at most two cells wide in a copy no larger than this. */
const THIN_LINE_EDGE = 2560;
export const COARSEST_EDGE = 640;

/** A copy of the picture in which each cell stands for `cell` × `cell` pixels. */
export interface Level extends Size {
  colours: Int32Array;
  cell: number;
}

/** Ever smaller copies, so that a region of any size is searched in about the same time. */
export interface Pyramid {
  whole: Level[];
  /** Without thin lines, small print and most of the noise. */
  bold: Level[];
}

export const longEdge = ({ width, height }: Size): number => Math.max(width, height);

function halve({ colours: from, width: stride, height: rows, cell }: Level): Level {
  const width = stride >> 1;
  const height = rows >> 1;
  const colours = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * stride; x < width; x++, at += 2) {
      const a = from[at];
      const b = from[at + 1];
      const c = from[at + stride];
      const d = from[at + stride + 1];
      const outer = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002;
      const middle = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
      colours[y * width + x] = ((outer >> 2) & 0xff00ff) | ((middle >> 2) & 0xff00);
    }
  }
  return { colours, width, height, cell: cell * 2 };
}

const withHalvings = (level: Level): Level[] =>
  longEdge(level) <= COARSEST_EDGE ? [level] : [level, ...withHalvings(halve(level))];

/** The median of five cells in a line drops what is narrower than three and moves no edge. */
function medianAlong(from: Int32Array, to: Int32Array, step: number): void {
  for (let at = 2 * step, end = from.length - 2 * step; at < end; at++) {
    const a = from[at - 2 * step];
    const b = from[at - step];
    const c = from[at + step];
    const d = from[at + 2 * step];
    const low = greater(lesser(a, b), lesser(c, d));
    const high = lesser(greater(a, b), greater(c, d));
    to[at] = greater(lesser(low, high), lesser(greater(low, high), from[at]));
  }
}

/** With its brightness in the top byte, a whole colour sorts as one number. */
function sortable(colours: Int32Array): Int32Array {
  const keyed = new Int32Array(colours.length);
  for (let at = 0; at < colours.length; at++) {
    const colour = colours[at];
    keyed[at] =
      (((red(colour) + 2 * green(colour) + blue(colour)) >> 3) << 24) | (colour & 0xffffff);
  }
  return keyed;
}

function withoutThinLines(level: Level): Level {
  const colours = sortable(level.colours);
  const spare = colours.slice();
  medianAlong(colours, spare, 1);
  medianAlong(spare, colours, level.width);
  medianAlong(colours, spare, level.width + 1);
  medianAlong(spare, colours, level.width - 1);
  return { ...level, colours };
}

export function createPyramid({ data, width, height }: Raster): Pyramid {
  const colours = new Int32Array(data.buffer, data.byteOffset, width * height);
  const whole = withHalvings({ colours, width, height, cell: 1 });
  const [base] = whole.filter((level) => longEdge(level) <= THIN_LINE_EDGE);
  return { whole, bold: withHalvings(withoutThinLines(base)) };
}
