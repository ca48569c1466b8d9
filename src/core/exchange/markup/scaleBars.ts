import { isImperial } from '@/constants/units';
import { boxAround, boxesMeet, getBoxCenter } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import { formatScale } from '@/core/scale/formatScale';
import { metresPer } from '@/core/units/convert';
import { formatLength } from '@/core/units/format';
import { palette } from '@/theme';
import type { Point } from '@/types/geometry.types';
import type { Mark, TextMark } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import type { Plan } from './createPlan';
import { boxAt, getBoxCorners, sizeOf, type PlanView } from './frames';
import { createTextBlock, placeTextBlock } from './labels/label';
import type { LabelGrid } from './labels/LabelGrid';
import { createTextMarks } from './labels/labelMarks';
import { boxPath, pathThrough } from './marks';

// In points.
/** The strip under a drawing that holds its scale bars. */
export const SCALE_STRIP_HEIGHT = 34;
const CAPTION_SIZE = 8;
const CAPTION_INSET = 3;

/** As a fraction of the drawing's width. */
const MAX_BAR_LENGTH = 0.4;

/** Returns the largest of 1, 2 and 5 times a power of ten that is at most `max`. */
function roundDownToStep(max: number): number {
  const power = 10 ** Math.floor(Math.log10(max));
  return power * ([5, 2].find((step) => step * power <= max) ?? 1);
}

/** Outlines each part of the picture that has another scale, and reserves its caption in `grid`. */
export function createScaleRegionMarks(
  { sheet, isTrueScale }: Plan,
  { area, toPage }: PlanView,
  notation: Notation,
  grid: LabelGrid,
): Mark[] {
  if (sheet.source !== 'image' || isTrueScale) return [];
  return sheet.scaleRegions.flatMap(({ box, scale }): Mark[] => {
    const pageBox = boxAround(getBoxCorners(box).map(toPage));
    if (!boxesMeet(pageBox, area)) return [];
    const visibleBox = boxInBoth(pageBox, area);
    const text = formatScale(scale, sheet.image, notation.decimalMark);
    const block = createTextBlock([text], CAPTION_SIZE);
    const corner = { x: visibleBox.minX + CAPTION_INSET, y: visibleBox.minY + CAPTION_INSET };
    const caption = placeTextBlock(block, getBoxCenter(boxAt(corner, block)));
    grid.reserveLabel(caption);
    return [
      {
        kind: 'path',
        d: boxPath(visibleBox),
        stroke: palette.navy,
        strokeWidth: 0.8,
        dash: [4, 3],
      },
      ...createTextMarks(caption),
    ];
  });
}

/** Returns a bar for each system of units and, for a map, a north arrow. */
export function createScaleBarMarks(plan: Plan, view: PlanView, notation: Notation): Mark[] {
  const { area, scale } = view;
  const { metric, imperial, leadingUnit, decimalMark } = notation;
  /** A negative `x` is measured from the right edge. */
  const toStrip = (x: number, y: number): Point => ({
    x: (x < 0 ? area.maxX : area.minX) + x,
    y: area.maxY + y,
  });
  const createCaption = (text: string, point: Point): TextMark => ({
    kind: 'text',
    text,
    ...point,
    size: CAPTION_SIZE,
    color: palette.navy,
  });
  if (plan.metresPerUnit === null) return [createCaption('No scale is set', toStrip(10, 20))];

  const pointsPerMetre = scale / plan.metresPerUnit;
  const maxMetres = (sizeOf(area).width * MAX_BAR_LENGTH) / pointsPerMetre;
  const units = isImperial(leadingUnit) ? [imperial, metric] : [metric, imperial];
  const bars = units.flatMap((unit, index): Mark[] => {
    const metres = roundDownToStep(maxMetres / metresPer(unit)) * metresPer(unit);
    const length = metres * pointsPerMetre;
    const top = 9 + index * 12;
    const createBar = (width: number): string =>
      boxPath(boxAt(toStrip(10, top), { width, height: 4 }));
    return [
      { kind: 'path', d: createBar(length / 2), fill: palette.navy },
      { kind: 'path', d: createBar(length), stroke: palette.navy, strokeWidth: 0.6 },
      createCaption(formatLength(metres, unit, decimalMark), toStrip(15 + length, top + 5)),
    ];
  });
  if (plan.sheet.source !== 'map') return bars;
  const arrow = [toStrip(-16, 8), toStrip(-10, 26), toStrip(-16, 22), toStrip(-22, 26)];
  return [
    ...bars,
    { kind: 'path', d: pathThrough(arrow, true), fill: palette.navy },
    createCaption('N', toStrip(-31, 20)),
  ];
}
