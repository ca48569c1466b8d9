import { isImperial } from '@/constants/units';
import { palette } from '@/theme';
import type { ExportJob } from '@/types/exchange.types';
import type { Box, Size } from '@/types/geometry.types';
import type { PathMark, TextMark } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { boxAt } from '../markup/frames';
import { boxPath, wrapText, type DrawingMark } from '../markup/marks';
import { printable } from '../wording';

// In points.
export const MARGIN = 40;
export const TEXT_SIZES = { title: 20, heading: 13, figure: 11, body: 9, small: 7.5 } as const;
export const LINE = 11.5;
const FOOT = 48;
const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };

export const getPaperSize = ({ leadingUnit }: Notation): Size =>
  isImperial(leadingUnit) ? LETTER : A4;

export type TextStyle = Partial<Pick<TextMark, 'size' | 'color' | 'bold' | 'align' | 'maxWidth'>>;

export const QUIET: TextStyle = { size: TEXT_SIZES.small, color: palette.grey };
export const WARNING: TextStyle = { size: TEXT_SIZES.body, color: palette.errorOnPaper };

export interface PagePicture {
  area: Box;
  /** Called when the page is rendered, so that only one picture is decoded at a time. */
  paintJpeg(job: ExportJob): Promise<Uint8Array>;
}

export interface Page {
  /** Under the marks. */
  pictures: PagePicture[];
  marks: DrawingMark[];
}

/** Fills pages with marks from the top down. Its x runs from the margin, and its y from `top`. */
export class PageFlow {
  readonly pages: Page[] = [{ pictures: [], marks: [] }];
  readonly paper: Size;
  readonly margin: number;
  readonly width: number;
  top = 0;

  constructor(paper: Size, margin = MARGIN) {
    this.paper = paper;
    this.margin = margin;
    this.width = paper.width - 2 * margin;
  }

  get page(): Page {
    return this.pages[this.pages.length - 1];
  }

  get room(): number {
    return this.paper.height - FOOT - this.top;
  }

  /** Turns the page unless this much fits, and says whether it did. */
  turnFor(height: number): boolean {
    if (height <= this.room) return false;
    this.pages.push({ pictures: [], marks: [] });
    this.top = this.margin;
    return true;
  }

  /** `marks` are in the page's own coordinates. */
  addMarks(marks: readonly DrawingMark[]): void {
    this.page.marks = this.page.marks.concat(marks);
  }

  text(text: string, x: number, y: number, style: TextStyle = {}): void {
    this.page.marks.push({
      kind: 'text',
      text: printable(text),
      x: this.margin + x,
      y: this.top + y,
      size: style.size ?? TEXT_SIZES.body,
      color: style.color ?? palette.navy,
      bold: style.bold,
      align: style.align,
      maxWidth: style.maxWidth ?? this.width,
    });
  }

  box(x: number, y: number, size: Size, look: Omit<PathMark, 'kind' | 'd'>): void {
    const d = boxPath(boxAt({ x: this.margin + x, y: this.top + y }, size));
    this.page.marks.push({ kind: 'path', d, ...look });
  }

  rule(color: string = palette.hairline, height = 0.75): void {
    this.box(0, -height, { width: this.width, height }, { fill: color });
  }

  note(text: string, style = QUIET): void {
    for (const line of wrapText(text, style.size ?? TEXT_SIZES.body, this.width)) {
      this.turnFor(LINE);
      this.top += LINE;
      this.text(line, 0, 0, style);
    }
  }

  /** Adds `title` and the page number to each page. Call it last. */
  addFooters(title: string): void {
    const { pages, paper, margin } = this;
    const style = { y: paper.height - 28, size: TEXT_SIZES.small, color: palette.grey };
    const text = printable(title);
    pages.forEach(({ marks }, index) => {
      const pageNumber = `Page ${index + 1} of ${pages.length}`;
      marks.push(
        { ...style, kind: 'text', text, x: margin, maxWidth: paper.width * 0.7 },
        { ...style, kind: 'text', text: pageNumber, x: paper.width - margin, align: 'right' },
      );
    });
  }
}
