import { findPrintedScales } from '@/core/scale/findPrintedScales';

export const A3 = { width: 0.42, height: 0.297 };

export const createTextLine = (text: string, top: number) => ({
  text,
  box: { minX: 0, minY: top, maxX: 5 * text.length, maxY: top + 10 },
});

/** The lines are too far apart to label each other. */
export const findScalesInLines = (texts: string[], pageSize = A3) =>
  findPrintedScales({
    lines: texts.map((text, index) => createTextLine(text, 100 * index)),
    viewports: [],
    pageSize,
  });
