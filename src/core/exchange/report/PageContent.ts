import { PDFName, type PDFFont, type PDFImage, type PDFPage } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import type { Box } from '@/types/geometry.types';
import type { PathMark } from '@/types/pixels.types';
import type { Steps } from '@/types/tasks.types';

import { sizeOf } from '../markup/frames';

/** Compressing this many characters takes about 20 ms without a JIT. */
const MAX_STREAM_LENGTH = 32_000;
const PATH_BATCH = /(?:[MLZ][^MLZ]*){1,500}/g;

/** PDF has no exponents, which rounding also keeps out of tiny values. */
export const roundOperand = (value: number): number => Math.round(value * 1000) / 1000;

export function formatColor(hex: string): string {
  const formatChannel = (start: number): number =>
    roundOperand(parseInt(hex.slice(start, start + 2), 16) / 255);
  return `${formatChannel(1)} ${formatChannel(3)} ${formatChannel(5)}`;
}

/**
 * Writes a page's operators as text, with y down, and compresses them as it goes. pdf-lib's own
 * operator objects stay in memory until the document is saved, at several kilobytes for each mark.
 */
export class PageContent {
  private readonly page: PDFPage;
  private readonly resourceNames = new Set<string>();
  private operators: string[] = [];
  private length = 0;
  private textStyle = '';

  constructor(page: PDFPage) {
    this.page = page;
    // Flips the y axis, and makes line caps and joins round.
    this.write(`1 0 0 -1 0 ${page.getHeight()} cm 1 J 1 j`);
  }

  write(operators: string): void {
    this.operators.push(operators);
    this.length += operators.length;
    if (this.length >= MAX_STREAM_LENGTH) this.flush();
  }

  /** Must be called after the last `write`. */
  flush(): void {
    const { context } = this.page.doc;
    const bytes = new TextEncoder().encode(`${this.operators.join('\n')}\n`);
    const stream = context.stream(zlibSync(bytes, { level: 1 }), { Filter: 'FlateDecode' });
    this.page.node.addContentStream(context.register(stream));
    this.operators = [];
    this.length = 0;
  }

  /** The style lasts until the next call, so it must not be set inside `q` and `Q`. */
  setTextStyle(font: PDFFont, color: string, size = 1, rise = 0): void {
    const name = `Font${font.ref.objectNumber}`;
    const style = `${name} ${size} Tf ${rise} Ts`;
    if (style + color === this.textStyle) return;
    this.textStyle = style + color;
    if (this.isNewResource(name)) this.page.node.setFontDictionary(PDFName.of(name), font.ref);
    this.write(`/${style} ${formatColor(color)} rg`);
  }

  drawImage(image: PDFImage, area: Box): void {
    const name = `Image${image.ref.objectNumber}`;
    if (this.isNewResource(name)) this.page.node.setXObject(PDFName.of(name), image.ref);
    const { width, height } = sizeOf(area);
    const matrix = [width, 0, 0, -height, area.minX, area.maxY].map(roundOperand);
    this.write(`q ${matrix.join(' ')} cm /${name} Do Q`);
  }

  *drawPath({ d, clip, fill, fillOpacity, stroke, strokeWidth = 1, dash }: PathMark): Steps {
    this.write('q');
    if (clip) {
      yield* this.tracePath(clip);
      this.write('W* n');
    }
    if (fillOpacity !== undefined) this.setFillOpacity(fillOpacity);
    if (fill) this.write(`${formatColor(fill)} rg`);
    if (stroke) this.write(`${formatColor(stroke)} RG ${roundOperand(strokeWidth)} w`);
    if (dash) this.write(`[${dash.join(' ')}] 0 d`);
    yield* this.tracePath(d);
    const fillOperator = stroke ? 'B*' : 'f*';
    this.write(`${fill ? fillOperator : 'S'} Q`);
  }

  private setFillOpacity(opacity: number): void {
    const name = `Fill${opacity}`;
    if (this.isNewResource(name)) {
      this.page.node.setExtGState(PDFName.of(name), this.page.doc.context.obj({ ca: opacity }));
    }
    this.write(`/${name} gs`);
  }

  /** Converts what `pathThrough` writes. */
  private *tracePath(d: string): Steps {
    for (const [batch] of d.length > MAX_STREAM_LENGTH ? d.matchAll(PATH_BATCH) : [[d]]) {
      this.write(
        batch
          .replace(/M([-\d.]+ [-\d.]+)/g, ' $1 m')
          .replace(/L([-\d.]+ [-\d.]+)/g, ' $1 l')
          .replace(/Z/g, ' h'),
      );
      yield;
    }
  }

  private isNewResource(name: string): boolean {
    const isNew = !this.resourceNames.has(name);
    this.resourceNames.add(name);
    return isNew;
  }
}
