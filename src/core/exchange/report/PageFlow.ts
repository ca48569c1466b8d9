import { palette } from '@/theme';
import type { Size } from '@/types/geometry.types';
import type { Mark, PathMark, TextMark } from '@/types/pixels.types';

import { boxAt } from '../markup/frames';
import { boxPath, wrapText } from '../markup/marks';
import { printable } from '../wording';

// In points.
export const MARGIN = 40;
export const TEXT_SIZES = { title: 20, heading: 13, figure: 11, body: 9, small: 7.5 } as const;
export const LINE = 11.5;
const FOOT = 48;

export type TextStyle = Partial<Pick<TextMark, 'size' | 'color' | 'bold' | 'align' | 'maxWidth'>>;

export const QUIET: TextStyle = { size: TEXT_SIZES.small, color: palette.grey };

/** Fills pages with marks from the top down. Its x runs from the margin, and its y from `top`. */
export class PageFlow {
  readonly pages: Mark[][] = [[]];
  readonly paper: Size;
  readonly width: number;
  top = 0;

  constructor(paper: Size) {
    this.paper = paper;
    this.width = paper.width - 2 * MARGIN;
  }

  get room(): number {
    return this.paper.height - FOOT - this.top;
  }

  /** Turns the page unless this much fits, and says whether it did. */
  turnFor(height: number): boolean {
    if (height <= this.room) return false;
    this.pages.push([]);
    this.top = MARGIN;
    return true;
  }

  add(mark: Mark): void {
    this.pages[this.pages.length - 1].push(mark);
  }

  text(text: string, x: number, y: number, style: TextStyle = {}): void {
    const usual = { size: TEXT_SIZES.body, color: palette.navy, maxWidth: this.width };
    const place = { x: MARGIN + x, y: this.top + y };
    this.add({ kind: 'text', text: printable(text), ...place, ...usual, ...style });
  }

  box(x: number, y: number, size: Size, look: Omit<PathMark, 'kind' | 'd'>): void {
    this.add({
      kind: 'path',
      d: boxPath(boxAt({ x: MARGIN + x, y: this.top + y }, size)),
      ...look,
    });
  }

  rule(color: string = palette.hairline, height = 0.75): void {
    this.box(0, -height, { width: this.width, height }, { fill: color });
  }

  note(text: string): void {
    for (const line of wrapText(text, TEXT_SIZES.small, this.width)) {
      this.turnFor(LINE);
      this.top += LINE;
      this.text(line, 0, 0, QUIET);
    }
  }
}
