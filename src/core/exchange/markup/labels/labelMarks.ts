import { palette } from '@/theme';
import type { Point } from '@/types/geometry.types';
import type { Mark, PathMark, TextMark } from '@/types/pixels.types';

import { pathThrough } from '../marks';
import { addRotatedOffset, LINE_HEIGHT, TEXT_PADDING, type Label, type PlacedText } from './label';
import { getDirection } from './polylines';

// In points.
const LINE_WIDTH = 0.5;
const BORDER_WIDTH = 0.8;
/** A white line under a leader or a dimension line keeps it visible on a dark picture. */
const CASING_WIDTH = 1.3;
const ARROWHEAD = [
  { x: 0, y: 0 },
  { x: 4.5, y: 1.4 },
  { x: 4.5, y: -1.4 },
];
const DOT_RADIUS = 1.4;

const DOT_CORNER_COUNT = 10;
/** From the top of a line, in multiples of the font size. */
const BASELINE = 0.93;

/** Returns the lines of text on a white plate, which hides the picture's own lettering. */
export function createTextMarks(
  { block, center, angle, corners }: PlacedText,
  borderColor: string = palette.white,
): Mark[] {
  const { lines, fontSize, boldLineCount, width, height } = block;
  const plate: PathMark = {
    kind: 'path',
    d: pathThrough(corners, true),
    fill: palette.white,
    stroke: borderColor,
    strokeWidth: BORDER_WIDTH,
  };
  const texts = lines.map((text, index): TextMark => {
    const y = (BASELINE + index * LINE_HEIGHT) * fontSize - height / 2;
    return {
      kind: 'text',
      text,
      ...addRotatedOffset(center, { x: 0, y }, angle),
      angle,
      size: fontSize,
      align: 'center',
      bold: index < boldLineCount,
      color: palette.navy,
      maxWidth: width - TEXT_PADDING / 2,
    };
  });
  return [plate, ...texts];
}

const createArrowhead = (tip: Point, next: Point): Point[] =>
  ARROWHEAD.map((offset) => addRotatedOffset(tip, offset, getDirection(tip, next)));

const createDot = (center: Point): Point[] =>
  Array.from({ length: DOT_CORNER_COUNT }, (_, index) =>
    addRotatedOffset(center, { x: DOT_RADIUS, y: 0 }, (2 * Math.PI * index) / DOT_CORNER_COUNT),
  );

function createLineMarks(line: readonly Point[], kind: Label['kind']): PathMark[] {
  const last = line.length - 1;
  const ends =
    kind === 'length'
      ? [createArrowhead(line[0], line[1]), createArrowhead(line[last], line[last - 1])]
      : [createDot(line[0])];
  const linePath = pathThrough(line, false);
  const endsPath = ends.map((end) => pathThrough(end, true)).join('');
  return [
    { kind: 'path', d: linePath + endsPath, stroke: palette.white, strokeWidth: CASING_WIDTH },
    { kind: 'path', d: linePath, stroke: palette.navy, strokeWidth: LINE_WIDTH },
    { kind: 'path', d: endsPath, fill: palette.navy },
  ];
}

export function createLabelMarks(label: Label): Mark[] {
  const { kind, shape, line } = label;
  const hasBorder = kind === 'number' || (kind === 'name' && line !== undefined);
  return [
    ...(line ? createLineMarks(line, kind) : []),
    ...createTextMarks(label, hasBorder ? shape.color : undefined),
  ];
}
