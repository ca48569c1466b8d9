import type { Pen } from '@/types/plan.types';

/** A page with fewer layers has not kept those of its CAD file. */
export const MIN_CAD_LAYER_COUNT = 4;
/** Less than the step of √2 between the standard line weights. */
const MAX_WIDTH_RATIO = 1.35;

/** Gives the strokes of one CAD layer and colour one pen, if their widths are nearly the same. */
export function mergeLayerPens(pens: Pen[]): Pen[] {
  if (new Set(pens.map(({ layerId }) => layerId)).size < MIN_CAD_LAYER_COUNT) return pens;
  const widestByStyle = new Map<string, Pen>();
  const mergedPens = new Map<Pen, Pen>();
  for (const pen of pens
    .filter(({ layerId }) => layerId !== '')
    .sort((a, b) => b.width - a.width)) {
    const style = [pen.layerId, pen.color, pen.opacity, pen.isDashed].join();
    const widest = widestByStyle.get(style);
    if (widest && widest.width < MAX_WIDTH_RATIO * pen.width) mergedPens.set(pen, widest);
    else widestByStyle.set(style, pen);
  }
  return pens.map((pen) => mergedPens.get(pen) ?? pen);
}
