import { createSheet, getInitialFocus } from '@/core/drawing/sheets';
import { writePoint } from '@/core/drawing/svgPath';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { sampleLayer } from '@/core/geometry/sampling';
import { measureLayer } from '@/core/measure/measureSheet';
import { fitCameraToBox } from '@/core/stage/camera';
import { getSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import { formatArea, formatLength, formatNumber } from '@/core/units/format';
import type { Size } from '@/types/geometry.types';
import type { Closure, SurveyOutline } from '@/types/survey.types';
import type { DecimalMark } from '@/types/units.types';

import { MAX_PLAUSIBLE_ERROR } from './deed/traverse';
import { addSurveyOutline, BLANK_GRID } from './gridEdits';

const INSETS = { left: 12, right: 12, top: 12, bottom: 12 };

const CLOSING_NOTES = {
  addedSide: 'A straight side closes the gap.',
  lastCall: 'The last call is drawn to the start.',
  compassRule: 'The compass rule has spread it over all the calls.',
} as const;

interface OutlineDescription {
  /** SVG path data that fits the given size. */
  path: string;
  area: string;
  crossesItself: boolean;
}

export function describeOutline(
  outline: SurveyOutline,
  size: Size,
  isMetric: boolean,
  decimalMark: DecimalMark,
): OutlineDescription {
  let idCount = 0;
  const newId = (): string => String(idCount++);
  const blankSheet = createSheet(BLANK_GRID, newId);
  const surface = getSurface(blankSheet);
  const blankState = { sheet: blankSheet, focus: getInitialFocus(blankSheet) };
  const { sheet } = addSurveyOutline(outline, isMetric)(blankState, { surface, newId });
  const [layer] = sheet.layers;

  const camera = fitCameraToBox(surface, getLayerBounds(surface, layer), size, INSETS);
  const points = sampleLayer(surface, layer).map(createViewport(surface, camera, size).toScreen);
  const { gross, crossesItself } = measureLayer(sheet, layer);
  const units = isMetric ? (['m', 'ha', 'ft'] as const) : (['ft', 'acres', 'm'] as const);
  return {
    path: `M${points.map((point) => writePoint(point, 10)).join('L')}Z`,
    area: units.map((unit) => formatArea(gross, unit, decimalMark)).join(' · '),
    crossesItself,
  };
}

export function describeClosure(
  { error, perimeter, method }: Closure,
  isMetric: boolean,
  decimalMark: DecimalMark,
): { text: string; isSuspect: boolean } {
  if (method === 'exact')
    return { text: 'Closing error 0: the calls close exactly.', isSuspect: false };
  const length = formatLength(error, isMetric ? 'm' : 'ft', decimalMark);
  const ratio = formatNumber(Math.round(perimeter / error), decimalMark);
  const isSuspect = error > perimeter * MAX_PLAUSIBLE_ERROR;
  const advice = isSuspect ? ' A call is probably wrong or missing.' : '';
  return {
    text: `Closing error ${length}, or 1:${ratio}.${advice} ${CLOSING_NOTES[method]}`,
    isSuspect,
  };
}
