import { boxAround, boxesMeet } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import { formatScale } from '@/core/scale/formatScale';
import { metresPer } from '@/core/units/convert';
import { formatLength } from '@/core/units/format';
import { palette } from '@/theme';
import type { Point } from '@/types/geometry.types';
import type { Mark, TextMark } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { boxAt, sizeOf, type Easel } from './frames';
import { boxPath, pathThrough } from './marks';
import type { Plan } from './planOf';

/** The strip under a drawing that holds its scale bars, in points. */
export const LEGEND_HEIGHT = 34;
const LONGEST_BAR = 0.4;

/** The largest of 1, 2 and 5 times a power of ten that is no more than `most`. */
function roundFigureUpTo(most: number): number {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((step) => step * power <= most) ?? 1);
}

/** Outlines and captions each part of the picture to which the scale bars do not apply. */
export function createScaleRegionMarks(plan: Plan, easel: Easel, notation: Notation): Mark[] {
  const { sheet, isTrueScale } = plan;
  const { area, point, toScene } = easel;
  if (sheet.source !== 'image' || isTrueScale) return [];
  return sheet.scaleRegions.flatMap(({ box, scale }): Mark[] => {
    const corners = [
      { x: box.minX, y: box.minY },
      { x: box.maxX, y: box.maxY },
    ];
    const sceneBox = boxAround(corners.map(toScene));
    if (!boxesMeet(sceneBox, area)) return [];
    const visibleBox = boxInBoth(sceneBox, area);
    return [
      {
        kind: 'path',
        d: boxPath(visibleBox),
        stroke: palette.navy,
        strokeWidth: 0.8 * point,
        dash: [4 * point, 3 * point],
      },
      {
        kind: 'text',
        text: formatScale(scale, sheet.image, notation.decimalMark),
        x: visibleBox.minX + 4 * point,
        y: visibleBox.minY + 11 * point,
        size: 8 * point,
        color: palette.navy,
        halo: palette.white,
      },
    ];
  });
}

/** A bar for each system of units and, for a map, a north arrow. */
export function scaleBars(plan: Plan, easel: Easel, notation: Notation): Mark[] {
  const { area, point, scale } = easel;
  const { metresPerUnit } = plan;
  const at = (x: number, y: number): Point => ({
    x: (x < 0 ? area.maxX : area.minX) + x * point,
    y: area.maxY + y * point,
  });
  const caption = (text: string, place: Point): TextMark => ({
    kind: 'text',
    text,
    ...place,
    size: 8 * point,
    color: palette.navy,
  });
  if (metresPerUnit === null) return [caption('No scale is set', at(10, 20))];

  const perMetre = scale / metresPerUnit;
  const bars = [notation.metric, notation.imperial].flatMap((unit, index): Mark[] => {
    const most = (sizeOf(area).width * LONGEST_BAR) / perMetre;
    const metres = roundFigureUpTo(most / metresPer(unit)) * metresPer(unit);
    const length = (metres * perMetre) / point;
    const top = 9 + index * 12;
    const bar = (part: number): string =>
      boxPath(boxAt(at(10, top), { width: length * point * part, height: 4 * point }));
    return [
      { kind: 'path', d: bar(0.5), fill: palette.navy },
      { kind: 'path', d: bar(1), stroke: palette.navy, strokeWidth: 0.6 * point },
      caption(formatLength(metres, unit, notation.decimalMark), at(15 + length, top + 5)),
    ];
  });
  if (plan.sheet.source === 'image') return bars;
  const arrow = pathThrough([at(-16, 8), at(-10, 26), at(-16, 22), at(-22, 26)], true);
  return [...bars, { kind: 'path', d: arrow, fill: palette.navy }, caption('N', at(-31, 20))];
}
