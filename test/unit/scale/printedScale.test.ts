import fc from 'fast-check';

import { findPrintedScales } from '@/core/scale/findPrintedScales';
import { parsePrintedScale } from '@/core/scale/parsePrintedScale';

describe('a typed scale', () => {
  test.each([
    ['1:50', 50],
    [' 1 : 50 ', 50],
    ['1/50', 50],
    ['50', 50],
    ['1 to 50', 50],
    ['SCALE: 1:50', 50],
    ['M 1:100', 100],
    ['1:1,250', 1250],
    ['1:1.250', 1250],
    ['1:25 000', 25_000],
    ['1:2,5', 2.5],
    ['2:1', 0.5],
    [`1/4" = 1'-0"`, 48],
    ['¼” = 1’', 48],
    [`1 1/2"=1'-0"`, 8],
    [`1" = 20'`, 240],
    ['1 in = 20 ft', 240],
    ['1 CM = 5 M', 500],
  ])('%s is 1:%d on any device', (text, ratio) => {
    for (const mark of ['.', ','] as const) {
      expect(parsePrintedScale(text, mark)).toMatchObject({
        ok: true,
        value: { ratio: expect.closeTo(ratio, 9) },
      });
    }
  });

  test.each([
    ['', /such as/],
    ['1:2:3', /such as/],
    ['1:50abc', /such as/],
    ['1:0', /greater than 0/],
    ['1:-50', /greater than 0/],
    ['1 = 20', /unit/],
    ['1:1e30', /at most/],
  ])('"%s" is refused', (text, reason) => {
    expect(parsePrintedScale(text, '.')).toEqual({
      ok: false,
      reason: expect.stringMatching(reason),
    });
  });
});

describe("a page's text", () => {
  test('gives its scales once each, the most often stated first', () => {
    const lines = [
      'DETAIL 1:20',
      `FIRST FLOOR 1/4" = 1'-0"`,
      'Scale 1/4”=1’',
      'SITE 1 : 1,250 @ A3',
    ];
    expect(findPrintedScales(lines)).toEqual([`1/4" = 1'-0"`, '1:20', '1:1250']);
  });

  test("does not take a drawing's number for part of its scale", () => {
    expect(findPrintedScales([`1 1/4" = 1'-0"`, `2 1/8" = 1'-0"`, `1 1/2" = 1'-0"`])).toEqual([
      `1/4" = 1'-0"`,
      `1/8" = 1'-0"`,
      `1 1/2" = 1'-0"`,
    ]);
  });

  test('does not take times, slopes or dimensions for scales', () => {
    const lines = ['Printed 1:50 PM', '11:50', '1:20:33', '01:50', 'RAMP 1:12', `12'-8"`];
    expect(findPrintedScales(lines)).toEqual([]);
  });
});

test('any text gives a usable ratio or a reason', () => {
  const typing = fc.string({
    unit: fc.constantFrom(...`0125:/="'-., e`, 'ft', 'cm', ' to '),
    maxLength: 14,
  });
  fc.assert(
    fc.property(typing, (text) => {
      const read = parsePrintedScale(text, '.');
      expect(read.ok ? read.value.ratio > 0 && read.value.ratio <= 1e9 : read.reason !== '').toBe(
        true,
      );
      expect(findPrintedScales([text]).every((found) => parsePrintedScale(found, '.').ok)).toBe(
        true,
      );
    }),
    { seed: 50, numRuns: 3000 },
  );
});
