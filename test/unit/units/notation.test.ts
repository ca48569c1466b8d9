import fc from 'fast-check';

import { parseLength } from '@/core/parsing/parseLength';
import { formatMeasuredLength } from '@/core/units/format';
import { getNotation } from '@/core/units/projectUnits';

const DEFAULTS = { metricUnit: 'm', imperialUnit: 'ft', leadingSystem: null, feetAndInches: false };

const createNotation = (choices, preferences = {}, unitSystem = 'metric') =>
  getNotation(choices, { ...DEFAULTS, ...preferences }, { decimalMark: '.', unitSystem });

test.each([
  ['a microscopic scale', { scale: { unit: 'µm' } }, 'µm'],
  ["the project's own unit", { scale: { unit: 'µm' }, metricUnit: 'mm' }, 'mm'],
  ['centimetres on a leaf', { scale: { unit: 'cm', pictureWidth: 0.2 } }, 'cm'],
  ['millimetres on a floor plan', { scale: { unit: 'mm', pictureWidth: 12 } }, 'm'],
])('the metric unit with %s', (_, choices, expectedUnit) => {
  expect(createNotation(choices).metric).toBe(expectedUnit);
});

test.each([
  ['a metric region', {}, {}, 'metric', 'm'],
  ['an imperial region', {}, {}, 'imperial', 'ft'],
  ['a metric scale in an imperial region', { scale: { unit: 'm' } }, {}, 'imperial', 'm'],
  ['an imperial scale', { scale: { unit: 'in' } }, {}, 'metric', 'ft'],
  ['acres in Settings', {}, { imperialUnit: 'acres' }, 'metric', 'acres'],
  ['yards for the project', { imperialUnit: 'yd' }, {}, 'metric', 'yd'],
  ['a system in Settings', { scale: { unit: 'm' } }, { leadingSystem: 'imperial' }, 'metric', 'ft'],
  [
    "the project's system",
    { leadingSystem: 'metric' },
    { leadingSystem: 'imperial' },
    'imperial',
    'm',
  ],
])('the leading unit with %s', (_, choices, preferences, unitSystem, expectedUnit) => {
  expect(createNotation(choices, preferences, unitSystem).leadingUnit).toBe(expectedUnit);
});

describe('feet and inches', () => {
  const notation = createNotation({}, { feetAndInches: true }, 'imperial');

  test.each([
    [127, '10′-7″'],
    [143.5, '11′-11 1/2″'],
    [143.99, '12′-0″'],
    [7.25, '7 1/4″'],
    [1500.4, '125′-0″'],
    [0.6, '0.05 ft'],
    [240_000, '20,000 ft'],
  ])('%f inches are shown as %s', (inches, expectedText) => {
    expect(formatMeasuredLength(inches * 0.0254, notation)).toBe(expectedText);
  });

  test('are parsed back within 1/16 inch', () => {
    const property = fc.property(fc.double({ min: 0.03, max: 30, noNaN: true }), (metres) => {
      const { value } = parseLength(formatMeasuredLength(metres, notation), 'ft', '.');
      expect(Math.abs(value - metres)).toBeLessThanOrEqual(0.0254 / 16 + 1e-12);
    });
    fc.assert(property, { seed: 2027 });
  });
});
