import type { Pen } from '@/types/plan.types';

/** White and nearly white paths mask a tag or shade a fitting. They are not lines of the drawing. */
export const isWhite = (pen: Pen): boolean => /^#(?:f.){3}$/.test(pen.color);

export const isDark = (pen: Pen): boolean => /^#(?:[0-9a].){3}$/.test(pen.color);

/** Neither dark nor grey. */
export const isTint = (pen: Pen): boolean => !isDark(pen) && !/^#(.).\1.\1.$/.test(pen.color);

export const isSamePen = (a: Pen, b: Pen): boolean =>
  a.isFill === b.isFill &&
  a.width === b.width &&
  a.color === b.color &&
  a.opacity === b.opacity &&
  a.isDashed === b.isDashed &&
  a.layerId === b.layerId;

/** A cut line is this many times as wide as the median pen. */
const CUT_PEN_RATIO = 2.5;

/**
 * Gives the widest strokes one pen for each style, whatever their CAD layer.
 * Columns, structural walls and partitions are often on layers of their own, yet form one contour.
 */
export function mergeCutPens(pens: Pen[]): Pen[] {
  const widths = pens.map(({ width }) => width).filter((width) => width > 0);
  const minWidth = CUT_PEN_RATIO * widths.sort((a, b) => a - b)[widths.length >> 1];
  const pensByStyle = new Map<string, Pen>();
  return pens.map((pen) => {
    if (!(pen.width >= minWidth)) return pen;
    const style = [pen.width, pen.color, pen.opacity, pen.isDashed].join();
    const merged = pensByStyle.get(style) ?? pen;
    pensByStyle.set(style, merged);
    return merged;
  });
}
