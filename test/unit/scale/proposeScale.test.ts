import { compareScales } from '@/core/scale/compareScales';
import { PROPOSE_SCALE } from '@/core/scale/proposeScale';
import { scaleFromLine } from '@/core/scale/scaleFromLine';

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
