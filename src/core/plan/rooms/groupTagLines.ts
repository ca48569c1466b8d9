import { boxHolds, expandBox, getBoxCenter } from '@/core/geometry/boxes';
import type { Box } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';

/** In text heights. */
const MAX_LINE_GAP = 1.1;
const MAX_TAG_LINES = 6;
const ENDS_IN_LENGTH = /\d ?(?:[mм]|ft)$/;

const getHeight = ({ minY, maxY }: Box): number => maxY - minY;
export const getTextSize = ({ box }: TextLine): number =>
  Math.min(getHeight(box), box.maxX - box.minX);

function isStackedUnder(upper: TextLine, lower: TextLine): boolean {
  const size = Math.max(getTextSize(upper), getTextSize(lower));
  const shift = Math.min(
    Math.abs(getBoxCenter(upper.box).x - getBoxCenter(lower.box).x),
    Math.abs(upper.box.minX - lower.box.minX),
  );
  return lower.box.minY - upper.box.maxY < MAX_LINE_GAP * size && shift < 1.2 * size;
}

const transposeLine = ({ text, box }: TextLine): TextLine => ({
  text,
  box: { minX: box.minY, minY: box.minX, maxX: box.maxY, maxY: box.maxX },
});

const isSideways = ({ text, box }: TextLine): boolean =>
  text.length > 2 && getHeight(box) > box.maxX - box.minX;

function stackLines(lines: TextLine[]): TextLine[][] {
  const tags: TextLine[][] = [];
  for (const line of [...lines].sort((a, b) => a.box.minY - b.box.minY)) {
    const tag = tags.find(
      (stack) => stack.length < MAX_TAG_LINES && isStackedUnder(stack[stack.length - 1], line),
    );
    if (tag) tag.push(line);
    else tags.push([line]);
  }
  return tags;
}

/** A raised "2" has its own baseline, so it is extracted as a separate line. */
function appendExponent(line: TextLine, lines: TextLine[]): TextLine {
  if (!ENDS_IN_LENGTH.test(line.text)) return line;
  const zone = expandBox(line.box, getTextSize(line) / 2);
  const hasExponent = lines.some(
    ({ text, box }) => /^[2²]$/.test(text) && boxHolds(zone, getBoxCenter(box)),
  );
  return hasExponent ? { ...line, text: `${line.text}²` } : line;
}

/** Groups `lines` into stacks of aligned, adjacent lines, each of which may be a room's tag. */
export function groupTagLines(lines: TextLine[]): TextLine[][] {
  const joined = lines.map((line) => appendExponent(line, lines));
  const sideways = stackLines(joined.filter(isSideways).map(transposeLine));
  return [
    ...stackLines(joined.filter((line) => !isSideways(line))),
    ...sideways.map((tag) => tag.map(transposeLine)),
  ];
}
