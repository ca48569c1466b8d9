import { isWhite } from '@/core/plan/extraction/pens';
import { buildWallModel, type WallModel } from '@/core/plan/walls/buildWallModel';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { pickGrey, pickItem, pickNumber, type Random } from './random';

const isSolidStroke = (pen: Pen): boolean => !pen.isFill && !pen.isDashed && !isWhite(pen);

/** As if the page were plotted without line weights, colours or layers. */
function mergeStrokes(pens: Pen[]): Pen[] {
  const [first] = pens.filter(isSolidStroke);
  const merged = { ...first, width: 0.5, color: '#000000', opacity: 1, layerId: '' };
  return pens.map((pen) => (isSolidStroke(pen) ? merged : pen));
}

/** Gives half of the strokes another stroke's pen, and half of the fills another shade. */
function shufflePens(pens: Pen[], random: Random): Pen[] {
  const strokes = pens.filter(isSolidStroke);
  return pens.map((pen) => {
    if (pen.isDashed || isWhite(pen) || random() < 0.5) return pen;
    return pen.isFill
      ? { ...pen, color: pickGrey(20, 255, random) }
      : (pickItem(strokes, random) ?? pen);
  });
}

/** The wall models of a page in other drafting styles. `scale` is its millimetres per pixel. */
export function buildVariants(geometry: PlanGeometry, scale: number, random: Random): WallModel[] {
  return [
    { pens: mergeStrokes(geometry.pens), factor: 1 },
    { pens: shufflePens(geometry.pens, random), factor: pickNumber(0.8, 1.25, random) },
  ].map(({ pens, factor }) =>
    buildWallModel(
      { ...geometry, pens },
      { millimetresPerPixel: factor * scale, isAssumed: false },
    ),
  );
}
