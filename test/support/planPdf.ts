import { LineCapStyle, rgb, type PDFPage } from '@cantoo/pdf-lib';

import { SHEET, toPlanPixels, type PlanPath, type XY } from './floorPlans';

const POINTS_PER_PIXEL = SHEET.widthPt / SHEET.widthPx;

const toSvgPoint = (point: XY) => {
  const { x, y } = toPlanPixels(point);
  return `${x * POINTS_PER_PIXEL} ${y * POINTS_PER_PIXEL}`;
};

/** Draws `paths` on a page of `SHEET`'s size, without their clipping. */
export function drawPlanPaths(page: PDFPage, paths: PlanPath[]) {
  for (const { rings, width, color = '#000000', isDashed } of paths) {
    const [red, green, blue] = [1, 3, 5].map(
      (offset) => parseInt(color.slice(offset, offset + 2), 16) / 255,
    );
    const paint =
      width === undefined
        ? { color: rgb(red, green, blue) }
        : {
            borderColor: rgb(red, green, blue),
            borderWidth: (width / SHEET.metresPerPixel) * POINTS_PER_PIXEL,
            borderDashArray: isDashed ? [6, 3] : undefined,
            borderLineCap: LineCapStyle.Butt,
          };
    const path = rings.map((ring) => `M${ring.map(toSvgPoint).join('L')}`).join('');
    page.drawSvgPath(path, { x: 0, y: SHEET.heightPt, ...paint });
  }
}

export function drawPlanTag(page: PDFPage, position: XY, ...lines: string[]) {
  const { x, y } = toPlanPixels(position);
  page.drawText(lines.join('\n'), {
    x: x * POINTS_PER_PIXEL,
    y: SHEET.heightPt - y * POINTS_PER_PIXEL,
    size: 9,
    lineHeight: 11,
  });
}
