import fc from 'fast-check';

import { findPrintedScales } from '@/core/scale/findPrintedScales';
import { parsePrintedScale } from '@/core/scale/parsePrintedScale';

import { A3, createTextLine, findScalesInLines } from '../../support/pageScales';

const A1 = { width: 0.841, height: 0.594 };
const TABLOID = { width: 0.4318, height: 0.2794 };

const findTexts = (lines: string[]) => findScalesInLines(lines).scales.map(({ text }) => text);
const getRatios = ({ scales }) => scales.map(({ ratio }) => Number(ratio.toFixed(6)));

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
    [`10'=1"`, 120],
    [`1":20'`, 240],
    ['1 INCH EQUALS 100 FEET', 1200],
    ['1 inch = 2,000 feet', 24_000],
    ['1/4 inch to 1 ft', 48],
    ['Échelle : 1/500', 500],
    ['1:1,000,000', 1e6],
    ['1 cm = 10 µm', 0.001],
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
    expect(findTexts(lines)).toEqual([`1/4"=1'`, '1:20', '1:1250']);
  });

  test("does not take a drawing's number for part of its scale", () => {
    expect(findTexts([`1 1/4" = 1'-0"`, `2 1/8" = 1'-0"`, `1 1/2" = 1'-0"`])).toEqual([
      `1/4" = 1'-0"`,
      `1/8" = 1'-0"`,
      `1 1/2" = 1'-0"`,
    ]);
  });

  test('does not take times, slopes or dimensions for scales', () => {
    const lines = ['Printed 1:50 PM', '11:50', '1:20:33', '01:50', 'RAMP 1:12', `12'-8"`];
    expect(findTexts(lines)).toEqual([]);
  });

  test.each([
    [`SCALE: 10'=1"`, [120]],
    ['1 INCH EQUALS 100 FEET', [1200]],
    ['1 inch = 2,000 feet', [24_000]],
    ['Scale 0.125" = 1 ft', [96]],
    ['Échelle : 1/500', [500]],
    ['Ech. 1/100e', [100]],
    ['M 1:100', [100]],
    ['1/48th scale', [48]],
    ['1/4 inch to 1 ft scale', [48]],
    ['SCALE 2:1', [0.5]],
    ['Scales 1:30, 1:5', [30, 5]],
    ['Scale 1:100/1:50', [100, 50]],
    ['RAMP DETAIL 1:20', [20]],
    ['Roof plan 1:50 (falls 1:100)', [50]],
  ])('%s states %j', (line, ratios) => {
    expect(getRatios(findScalesInLines([line]))).toEqual(ratios);
  });

  test.each([
    'Patio fall 1:100',
    '1:100 fall to gully',
    'Ramp 1:20',
    '110Ø @ 1:100',
    'Gefälle 1:50',
    `SLOPE 1/4" = 1'-0"`,
    '1:100 year flood level',
    '1 ft = 12 in',
    'Sheet 1/20',
    'Scale revised 1/10/2024',
    `2" to 3' boulders`,
  ])('%s states no scale', (line) => {
    expect(findTexts([line])).toEqual([]);
  });

  test('ranks a title block above a view, and a key plan last', () => {
    const lines = ['Key plan scale 1:500', '1:20', '1:20', 'Section 1:25', 'Scale 1:50'];
    expect(findTexts(lines)).toEqual(['1:50', '1:25', '1:20', '1:500']);
  });

  test('reads the label above a bare ratio', () => {
    const rows = [
      ['FALL', 0],
      ['1:100', 14],
      ['Scale', 200],
      ['1:30', 214],
    ] as const;
    const lines = rows.map(([text, top]) => createTextLine(text, top));
    expect(getRatios(findPrintedScales({ lines, viewports: [], pageSize: A3 }))).toEqual([30]);
  });

  test('keeps the words and the position of each statement', () => {
    expect(findScalesInLines(['1:50', 'KITCHEN Scale 1:50']).scales).toMatchObject([
      { context: 'KITCHEN Scale 1:50', notes: [{ minY: 100 }, { minY: 0 }] },
    ]);
  });

  test.each(['NOT TO SCALE', 'SCALE: NTS', 'N.T.S.', 'Scale: none'])('%s is noticed', (line) => {
    expect(findScalesInLines([line])).toEqual({ scales: [], isNotToScale: true });
  });
});

describe('a scale that is stated for a paper size', () => {
  test.each([
    [['SCALE 1:100 @ A1'], A3, [200]],
    [['SCALE 1:100 @ A1'], A1, [100]],
    [['SCALE 1:100 @ A1'], { width: 0.861, height: 0.614 }, [100]],
    [['1:100 at A3'], A1, [50]],
    [['Scale 1:100 (A1)'], A3, [200]],
    [['Scale @ A1: 1:100'], A3, [200]],
    [['Scale 1:50 @ A1, 1:100 @ A3'], A3, [100]],
    [['A1: 1:50 A3: 1:100'], A1, [50]],
    [['Scale 1:50 (1:100 @ A3)'], A1, [50]],
    [['Scale 1:50 (1:100 @ A3)'], A3, [100]],
    [['Scale 1:100 @ A1', 'Detail 1:20'], A3, [200, 40]],
    [['Scale 1:100', 'Original sheet size A1'], A3, [200]],
    [['Plan 1:100', 'As indicated @ A1'], A3, [200]],
    [[`1/4" = 1'-0" WHEN PRINTED ON 22"x34"`], TABLOID, [96]],
    [['Scale 1:100', 'A1', 'Detail 1:20 on A1-201'], A3, [100, 20]],
  ])('%j on a page of %j m is %j', (lines, pageSize, ratios) => {
    expect(getRatios(findScalesInLines(lines, pageSize))).toEqual(ratios);
  });

  test('names the paper that it was converted from', () => {
    expect(findScalesInLines(['SCALE 1:100 @ A1']).scales).toMatchObject([
      { text: '1:200', originalPaper: 'A1' },
    ]);
  });

  test('is converted when it is typed', () => {
    expect(parsePrintedScale('1:100 @ A1', '.', A3)).toMatchObject({ value: { ratio: 200 } });
  });
});

test('the largest /VP viewport comes first, and the 1:1 viewport of the paper is left out', () => {
  const viewports = [
    [1, 2000],
    [20, 300],
    [50, 1200],
  ].map(([ratio, side]) => ({
    ratio,
    unit: 'm' as const,
    box: { minX: 0, minY: 0, maxX: side, maxY: side },
  }));
  expect(findPrintedScales({ lines: [], viewports, pageSize: A3 }).scales).toMatchObject([
    { text: '1:50', viewports: [{ maxX: 1200 }] },
    { text: '1:20', viewports: [{ maxX: 300 }] },
  ]);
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
      expect(findTexts([text]).every((found) => parsePrintedScale(found, '.').ok)).toBe(true);
    }),
    { seed: 50, numRuns: 3000 },
  );
});
