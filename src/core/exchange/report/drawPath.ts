import {
  clipEvenOdd,
  closePath,
  colorString,
  endPath,
  fillEvenOdd,
  lineTo,
  moveTo,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  setFillingColor,
  setGraphicsState,
  setLineWidth,
  setStrokingColor,
  stroke,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { PathMark } from '@/types/pixels.types';

/** Follows what `pathThrough` writes. pdf-lib's own `drawSvgPath` cannot clip. */
function trace(page: PDFPage, d: string): void {
  const top = page.getHeight();
  for (const [, command, x, y] of d.matchAll(/([ML])(\S+) ([^MLZ]+)|Z/g)) {
    const step = command === 'M' ? moveTo : lineTo;
    page.pushOperators(
      command ? step(Number(x), Number((top - Number(y)).toFixed(2))) : closePath(),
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
  if (mark.fill) {
    page.pushOperators(setFillingColor(colorString(mark.fill).rgb));
    trace(page, mark.d);
    page.pushOperators(fillEvenOdd());
  }
  if (mark.stroke) {
    const { rgb } = colorString(mark.stroke);
    page.pushOperators(setStrokingColor(rgb), setLineWidth(mark.strokeWidth ?? 1));
    trace(page, mark.d);
    page.pushOperators(stroke());
  }
  page.pushOperators(popGraphicsState());
}
