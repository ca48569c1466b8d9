import { writePoint } from '@/core/drawing/svgPath';
import type { Box, Point } from '@/types/geometry.types';

/** Every path of an export is made here, of straight lines only, so each format can draw it. */
export function pathThrough(points: readonly Point[], closed: boolean, stepsPerUnit = 100): string {
  const written = points
    .map((point) => writePoint(point, stepsPerUnit))
    .filter((point, index, all) => point !== all[index - 1]);
  return `M${written.join('L')}${closed ? 'Z' : ''}`;
}

export const linePath = (from: Point, to: Point): string => pathThrough([from, to], false);

export const boxPath = ({ minX, minY, maxX, maxY }: Box): string =>
  pathThrough(
    [
      { x: minX, y: minY },
      { x: maxX, y: minY },
      { x: maxX, y: maxY },
      { x: minX, y: maxY },
    ],
    true,
  );

/** From here on, letters are as wide as they are high: CJK and emoji. */
const FIRST_SQUARE_LETTER = '\u2600';

function letterWidth(letter: string): number {
  if (letter >= FIRST_SQUARE_LETTER) return 1.05;
  if (" .,:;'il".includes(letter)) return 0.3;
  return letter === letter.toLowerCase() && !'mw'.includes(letter) ? 0.56 : 0.78;
}

/** Near enough for layout in any font. A mark's `maxWidth` squeezes text that comes out wider. */
export const roughWidth = (text: string, size: number): number =>
  [...text].reduce((sum, letter) => sum + letterWidth(letter), 0) * size;

/** Breaks text into lines at spaces, and within a word that is longer than a line. */
export function wrapText(text: string, size: number, width: number): string[] {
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
