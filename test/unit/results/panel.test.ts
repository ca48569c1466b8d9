import { focusOn } from '@/core/drawing/editState';
import {
  formatPanelFigures,
  formatPanelNotes,
  getCrossingWarning,
} from '@/core/results/formatPanel';
import { inOneLine } from '@/core/results/wording';
import type { Layer } from '@/types/drawing.types';

import { createImageSheet, layerOf, points, rectangle } from '../../support/projects';
import { createCutout } from '../measure/support';

const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

const room = layerOf(rectangle(0, 0, 300, 200));
const cutout = createCutout(rectangle(0, 0, 100, 100));
const bowTie = layerOf(points([0, 300], [200, 500], [200, 300], [0, 500]), { name: 'Bed' });

const focusFirstLayer = (layers: Layer[], metresPerPixel?: number | null) => ({
  sheet: createImageSheet(layers, metresPerPixel),
  focus: focusOn(layers[0].id),
});

test('the figures are the net area, the total and the perimeter, in both systems', () => {
  expect(formatPanelFigures(focusFirstLayer([room, cutout]), NOTATION).map(inOneLine)).toEqual([
    'Net area 5 m² · 53.82 ft²',
    'Total 5 m² · 53.82 ft²',
    'Perimeter 10 m · 32.81 ft',
  ]);
});

test('a note gives feet first when feet lead', () => {
  const notation = { ...NOTATION, leadingUnit: 'ft' } as const;
  expect(formatPanelNotes(focusFirstLayer([room, cutout]), notation)).toEqual([
    'Gross 64.58 ft² · 6 m²',
    'Deducted 10.76 ft² · 1 m²',
  ]);
});

test.each([
  ['a plain layer', [room], []],
  [
    'a layer with a cut-out',
    [room, cutout],
    ['Gross 6 m² · 64.58 ft²', 'Deducted 1 m² · 10.76 ft²'],
  ],
  [
    'a cut-out that overhangs',
    [createCutout(rectangle(200, 0, 400, 100)), room],
    ['Whole shape 2 m² · 21.53 ft²'],
  ],
  [
    'a roof',
    [layerOf(rectangle(0, 0, 1000, 1000), { slope: 0.5 })],
    ['Surface area (6:12) 111.8 m² · 1,203 ft²'],
  ],
  ['overlapping layers', [room, layerOf(rectangle(200, 0, 400, 200))], ['Covers 8 m² · 86.11 ft²']],
  ['an overlap too small to display', [room, layerOf(rectangle(299.99, 0, 400, 200))], []],
  ['a bow-tie', [bowTie], ['Covers 2 m² · 21.53 ft²']],
])('the notes for %s', (_, layers, expected) => {
  expect(formatPanelNotes(focusFirstLayer(layers), NOTATION)).toEqual(expected);
});

test('an open shape has a provisional area that is not in the total', () => {
  const open = layerOf(points([0, 300], [300, 300], [300, 700]), { closed: false });
  expect(formatPanelFigures(focusFirstLayer([open]), NOTATION).map(inOneLine)).toEqual([
    'Provisional 6 m² · 64.58 ft²',
    'Total 0 m² · 0 ft²',
    'Length 7 m · 22.97 ft',
  ]);
});

test('there are no notes without a scale', () => {
  expect(formatPanelNotes(focusFirstLayer([bowTie], null), NOTATION)).toEqual([]);
});

test.each([
  ['the focused layer', [bowTie, room], 'Shape crosses itself; area may be wrong'],
  ['another layer', [room, bowTie], 'Shape crosses itself; area may be wrong (Bed)'],
  ['a hidden layer', [room, { ...bowTie, visible: false }], null],
])('the warning for a crossing in %s', (_, layers, expected) => {
  expect(getCrossingWarning(focusFirstLayer(layers))).toBe(expected);
});
