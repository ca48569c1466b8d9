import {
  clipEvenOdd,
  closePath,
  endPath,
  lineTo,
  moveTo,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setFillingColor,
  setGraphicsState,
  setLineWidth,
  setStrokingColor,
  type PDFPage,
  type RGB,
} from '@cantoo/pdf-lib';

import type { PathMark } from '@/types/pixels.types';

export function inkOf(hex: string): RGB {
  const [red, green, blue] = [1, 3, 5].map(
    (at) => Math.round((parseInt(hex.slice(at, at + 2), 16) / 255) * 1000) / 1000,
  );
  return rgb(red, green, blue);
}

/** Follows what `pathThrough` writes. pdf-lib's own `drawSvgPath` cannot clip. */
function trace(page: PDFPage, d: string): void {
  const top = page.getHeight();
  for (const [, command, x, y] of d.matchAll(/([ML])(\S+) ([^MLZ]+)|Z/g)) {
    const step = command === 'M' ? moveTo : lineTo;
    page.pushOperators(
      command ? step(Number(x), Math.round((top - Number(y)) * 100) / 100) : closePath(),
    );
  }
}

export function drawPath(page: PDFPage, mark: PathMark): void {
  page.pushOperators(pushGraphicsState());
  if (mark.clip) {
    trace(page, mark.clip);
    page.pushOperators(clipEvenOdd(), endPath());
  }
  if (mark.fillOpacity !== undefined) {
    const name = PDFName.of(`Fill${mark.fillOpacity}`);
    page.node.setExtGState(name, page.doc.context.obj({ ca: mark.fillOpacity }));
    page.pushOperators(setGraphicsState(name));
  }
  if (mark.fill) page.pushOperators(setFillingColor(inkOf(mark.fill)));
  if (mark.stroke) {
    page.pushOperators(setStrokingColor(inkOf(mark.stroke)), setLineWidth(mark.strokeWidth ?? 1));
  }
  trace(page, mark.d);
  const { FillEvenOdd, FillEvenOddAndStroke, StrokePath } = PDFOperatorNames;
  const filled = mark.stroke ? FillEvenOddAndStroke : FillEvenOdd;
  page.pushOperators(PDFOperator.of(mark.fill ? filled : StrokePath), popGraphicsState());
}
