import { writePoint } from '@/core/drawing/svgPath';
import { POINTS_PER_STEP } from '@/core/steps';
import type { Box, Point } from '@/types/geometry.types';
import type { Mark } from '@/types/pixels.types';
import type { Steps } from '@/types/tasks.types';

import { getBoxCorners } from './frames';

/** A layer's outline has its name as `title`. */
export type DrawingMark = Mark & { title?: string };

/** Skips a point that rounds to the previous one. */
function formatPoints(points: readonly Point[], stepsPerUnit?: number): string {
  const texts: string[] = [];
  let previous = '';
  for (const point of points) {
    const text = writePoint(point, stepsPerUnit);
    if (text !== previous) texts.push((previous = text));
  }
  return texts.join('L');
}

/** Every path of an export has straight lines only, so each format can draw it. */
export const pathThrough = (points: readonly Point[], closed: boolean): string =>
  `M${formatPoints(points)}${closed ? 'Z' : ''}`;

/** As `pathThrough`, for any number of `lines` of any length. */
export function* formatPathInSteps(
  lines: readonly Point[][],
  closed: boolean,
  stepsPerUnit?: number,
): Steps<string> {
  const parts: string[] = [];
  for (const line of lines) {
    for (let start = 0; start < line.length; start += POINTS_PER_STEP) {
      if (parts.length > 0) yield;
      const batch = line.slice(start, start + POINTS_PER_STEP);
      parts.push(start === 0 ? 'M' : 'L', formatPoints(batch, stepsPerUnit));
    }
    if (closed) parts.push('Z');
  }
  return parts.join('');
}

export const boxPath = (box: Box): string => pathThrough(getBoxCorners(box), true);

/** From here on, letters are as wide as they are high: CJK and emoji. */
const FIRST_SQUARE_LETTER = '\u2600';
const MAX_LETTER_WIDTH = 1.05;

function letterWidth(letter: string): number {
  if (letter >= FIRST_SQUARE_LETTER) return MAX_LETTER_WIDTH;
  if (" .,:;'il".includes(letter)) return 0.3;
  return letter === letter.toLowerCase() && !'mw'.includes(letter) ? 0.56 : 0.78;
}

/** Near enough for layout in any font. A mark's `maxWidth` squeezes text that comes out wider. */
export const roughWidth = (text: string, size: number): number =>
  [...text].reduce((sum, letter) => sum + letterWidth(letter), 0) * size;

/** Breaks text into lines at spaces, and within a word that is longer than a line. */
export function wrapText(text: string, size: number, width: number): string[] {
  if (text.length * MAX_LETTER_WIDTH * size <= width) return [text.trim()];
  const pieces = (text.match(/\S+\s*/g) ?? []).flatMap((word) =>
    roughWidth(word, size) > width ? [...word] : word,
  );
  const lines = [''];
  for (const piece of pieces) {
    const longer = lines[lines.length - 1] + piece;
    if (roughWidth(longer.trimEnd(), size) > width) lines.push(piece);
    else lines[lines.length - 1] = longer;
  }
  return lines.map((line) => line.trimEnd());
}
