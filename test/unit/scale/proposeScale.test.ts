import fc from 'fast-check';

import { compareScales } from '@/core/scale/compareScales';
import { openingEntries } from '@/core/scale/openingEntries';
import { PROPOSE_SCALE } from '@/core/scale/proposeScale';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import { checkScale } from '@/core/storage/checkImageSheet';
import { readSides } from '@/core/straighten/readSides';

import { createImageSheet, points } from '../../support/projects';

const { image } = createImageSheet();
const line = points([10, 10], [70, 90]);
const perPixel = (metres: number) => ({
  ok: true,
  value: { metersPerPixel: expect.closeTo(metres, 15) },
});

test('a line keeps the unit that was typed', () => {
  expect(PROPOSE_SCALE.line({ marks: line, text: `12'-6"`, unit: 'm' }, image, '.')).toMatchObject({
    value: { unit: 'ft', knownLength: 12.5, metersPerPixel: 0.0381 },
  });
});

test.each([
  [[], '1', /Drag/],
  [points([5, 5], [5, 5]), '1', /apart/],
  [line, '0.1234567', /6 decimals/],
  [line, '0', /greater than 0/],
])('a line that sets no scale says why', (marks, text, reason) => {
  expect(PROPOSE_SCALE.line({ marks, text, unit: 'm' }, image, '.')).toEqual({
    ok: false,
    reason: expect.stringMatching(reason),
  });
});

test('pixel size refers to the picture before import reduced it', () => {
  const entry = { marks: [], text: '0.107', unit: 'µm' as const };
  expect(PROPOSE_SCALE.pixel(entry, { ...image, reduction: 2 }, '.')).toMatchObject(
    perPixel(0.214e-6),
  );
});

test("a printed scale goes by the page's physical size", () => {
  const sheet = {
    ...image,
    widthPx: 1463,
    heightPx: 2048,
    pageSize: { width: 0.762, height: 1.0668 },
  };
  const entry = { marks: [], text: `1/4" = 1'-0"`, unit: 'm' as const };
  expect(PROPOSE_SCALE.printed(entry, sheet, '.')).toMatchObject(perPixel((168 * 0.3048) / 2048));
});

test('a check catches a plan that was saved at half size', () => {
  const verdict = compareScales(
    scaleFromLine('printed', line, 2, 'm'),
    scaleFromLine('line', line, 4, 'm'),
    '.',
  );
  expect(verdict).toEqual({
    agrees: false,
    headline: '50.0% difference',
    detail:
      'This line measures 2 m. Areas would be 75.0% too small. The plan may have been saved at another size.',
  });
});

test.each([
  ['300 dpi', 0.0254 / 300],
  ['600DPI', 0.0254 / 600],
  ['118 px/cm', 0.01 / 118],
  ['8 pixels per micron', 0.125e-6],
  ['0.107 µm/px', 0.107e-6],
])('pixel size reads %s', (text, metres) => {
  expect(PROPOSE_SCALE.pixel({ marks: [], text, unit: 'm' }, image, '.')).toMatchObject(
    perPixel(metres),
  );
});

test.each([
  ['pixel', [], '1e-60 m', /too small/],
  ['pixel', [], '1e60 dpi', /too small/],
  ['pixel', [], '1e-60 dpi', /too large/],
  ['pixel', [], '0 dpi', /greater than 0/],
  ['line', points([0, 0], [1e-60, 0]), '1', /too large/],
])('a %s scale with marks %j refuses %s', (method, marks, text, reason) => {
  expect(PROPOSE_SCALE[method]({ marks, text, unit: 'm' }, image, '.')).toEqual({
    ok: false,
    reason: expect.stringMatching(reason),
  });
});

test.each([
  ['1e-60', '1e-60', /too small/],
  ['1 mm', '1 km', /1,000 times/],
])('a rectangle of %s by %s is refused', (width, height, reason) => {
  expect(readSides({ kind: 'Other size', width, height, unit: 'm' }, '.')).toEqual({
    ok: false,
    reason: expect.stringMatching(reason),
  });
});

test('every scale that is accepted can be stored', () => {
  const page = { ...image, pageSize: { width: 0.42, height: 0.297 } };
  fc.assert(
    fc.property(
      fc.constantFrom('line', 'pixel', 'printed'),
      fc.integer({ min: -330, max: 330 }),
      fc.constantFrom('', ' nm', ' mi', ' dpi'),
      (method, exponent, suffix) => {
        const entry = { marks: line, text: `1e${exponent}${suffix}`, unit: 'm' as const };
        const scale = PROPOSE_SCALE[method](entry, page, '.');
        expect(() => scale.ok && checkScale(scale.value)).not.toThrow();
      },
    ),
    { seed: 60, numRuns: 1000 },
  );
});

test.each([
  ['line', `12'-8"`],
  ['pixel', '300 dpi'],
  ['printed', `1/4" = 1'-0"`],
])('the %s tab reopens with %s', (method, text) => {
  const page = { ...image, pageSize: { width: 0.42, height: 0.297 } };
  const scale = PROPOSE_SCALE[method]({ marks: line, text, unit: 'm' }, page, '.').value;
  const sheet = { ...createImageSheet(), image: page, scale };
  expect(openingEntries(sheet, { decimalMark: '.', leadingUnit: 'm' })[method].text).toBe(text);
});
