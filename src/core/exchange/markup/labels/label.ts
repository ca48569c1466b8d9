import type { Point, Size } from '@/types/geometry.types';

import { boxAt, getBoxCorners } from '../frames';
import { roughWidth } from '../marks';
import type { PageShape } from '../shapeMarks';

/** In multiples of the font size. */
export const LINE_HEIGHT = 1.2;
/** At each side of the text, in points. */
export const TEXT_PADDING = 2;

/** Centred lines of text. The size, in points, includes the padding. */
export interface TextBlock extends Size {
  lines: string[];
  fontSize: number;
  /** The number of leading `lines` that are bold. */
  boldLineCount: number;
}

export interface PlacedText {
  block: TextBlock;
  center: Point;
  /** Clockwise, in radians. */
  angle: number;
  corners: Point[];
}

export interface Label extends PlacedText {
  /** A `number` stands for a name that did not fit, and needs a key. */
  kind: 'name' | 'number' | 'length';
  shape: PageShape;
  /** A leader from a point of the shape to the text or, for a `length`, the dimension line. */
  line?: Point[];
}

export type LabelVariant = Pick<Label, 'kind' | 'shape' | 'block' | 'angle'>;

export const createTextBlock = (
  lines: string[],
  fontSize: number,
  boldLineCount = 0,
): TextBlock => ({
  lines,
  fontSize,
  boldLineCount,
  width: Math.max(...lines.map((line) => roughWidth(line, fontSize))) + 2 * TEXT_PADDING,
  height: lines.length * fontSize * LINE_HEIGHT,
});

/** Returns `center` plus the offset (`x`, `y`) rotated by `angle`. */
export const addRotatedOffset = (center: Point, { x, y }: Point, angle: number): Point => ({
  x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
  y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
});

export function placeTextBlock(block: TextBlock, center: Point, angle = 0): PlacedText {
  const offsets = getBoxCorners(boxAt({ x: -block.width / 2, y: -block.height / 2 }, block));
  const corners = offsets.map((offset) => addRotatedOffset(center, offset, angle));
  return { block, center, angle, corners };
}
