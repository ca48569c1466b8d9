import fc from 'fast-check';

import { LENGTH_UNITS, METRES_PER_UNIT } from '@/constants/units';
import { echoLength } from '@/core/parsing/echoLength';
import { parseLength, readLength } from '@/core/parsing/parseLength';
import { parseNumber } from '@/core/parsing/parseNumber';
import { formatLength } from '@/core/units/format';

const MARKS = ['.', ','] as const;
const anyMark = fc.constantFrom(...MARKS);

describe.each(MARKS)('on a device whose decimal mark is "%s"', (mark) => {
  test.each([
    [['2.5', ' 2,5 ', '2.5 m', '250cm', '250 CM', '+2.5', '2 m 50 cm', '2½', '２．５', '٢٫٥'], 2.5],
    [['0,107', '0.107', '.107', ',107', '1.07e-1', '107 millimetres'], 0.107],
    [['1,234.5', '1.234,5', '1 234,5', '1\u202F234.5', '1234,500'], 1234.5],
    [['1,234,567', '1.234.567', '1 234 567', '12,34,567'], 1234567],
    [[`12'-8"`, '12’ 8”', '12 ft 8 in', `12'8`, `12' 8''`, '12′8″', '12 ft. 8 in.'], 3.8608],
    [['12 feet, 8 inches', '152"'], 3.8608],
    [[`11' - 11 1/2"`, `11'11-1/2"`, '11 ft 11½ in', `11' 11.5`], 3.6449],
    [['5/8"', '5 / 8 in', '⅝"', `0'-0 5/8"`, `0'.625"`], 0.015875],
    [['5 um', '5 µm', '5 μm', '5 microns', '5 × 10⁻⁶'], 0.000005],
    [['1000000000'], 1e9],
  ])('%j is %d m', (spellings, value) => {
    for (const text of spellings) {
      expect([text, parseLength(text, 'm', mark)]).toEqual([text, { ok: true, value }]);
    }
  });

  test.each([
    ['', 'Enter a length'],
    ['0', 'greater than 0'],
    ['-3', 'greater than 0'],
    ['−3', 'greater than 0'],
    ['1e-400', 'greater than 0'],
    ['abc', '“abc” isn’t a number'],
    ['Infinity', 'isn’t a number'],
    ['1.2.3', 'separator'],
    ['1,234,5', 'separator'],
    ['12abc', '“abc” isn’t a unit'],
    ['0x10', 'isn’t a unit'],
    ['1000000001', 'at most 10⁹'],
    ['1e999', 'too large'],
    ['1e308 mi', 'at most 10⁹'],
    ['1/0', 'divide by 0'],
    ['2 3', 'can’t follow'],
    ['12-8', 'can’t follow'],
    ['5²', 'can’t follow'],
    ['5 m2', 'can’t follow'],
    ['3 m 4 m', 'can’t follow'],
    ['3 m 4 in', 'can’t follow'],
    [`1'234.5`, 'can’t follow'],
    ['9'.repeat(1_000_000), 'too much text'],
  ])('refusal %# names its cause', (text, cause) => {
    expect(parseLength(text, 'm', mark)).toEqual({
      ok: false,
      reason: expect.stringContaining(cause),
    });
  });

  test('three digits after its own mark are decimals, and after the other are a question', () => {
    const other = mark === '.' ? ',' : '.';
    expect(parseLength(`1${mark}200`, 'm', mark)).toEqual({ ok: true, value: 1.2 });
    expect(parseLength(`1${other}200 km`, 'm', mark)).toEqual({
      ok: false,
      reason: '1200 or 1.2?',
      choices: [
        { label: '1200', text: '1200 km' },
        { label: '1.2', text: `1${mark}2 km` },
      ],
    });
    expect(parseNumber(`-1${other}234`, mark)).toMatchObject({
      choices: [{ text: '-1234' }, { text: `-1${mark}234` }],
    });
  });
});

test('a bare number is in the chosen unit, which is feet beside acres', () => {
  expect(parseLength('10', 'acres', '.')).toEqual({ ok: true, value: 3.048 });
  for (const unit of LENGTH_UNITS) expect(parseLength('1000000000', unit, '.').ok).toBe(true);
});

test.each([
  ['2.50', 'm', 1, '= 2.5 m'],
  ['0.1234567', 'm', 7, '= 0.1234567 m'],
  ['1e-7 km', 'km', 7, '1 × 10⁻⁷ km = 1 × 10⁻⁴ m'],
  [`12'-8"`, 'ft', 0, '12 ft 8 in = 3.8608 m'],
  ['1/3 yd', 'yd', 0, '0.333333 yd = 0.3048 m'],
])('%s reports its unit and decimals, and is echoed', (text, unit, decimals, echo) => {
  const read = readLength(text, 'm', '.');
  expect(read).toMatchObject({ value: { unit, decimals } });
  expect(read.ok && echoLength(read.value, 'm', '.')).toBe(echo);
});

test('plain numbers may be zero or negative, and take no unit', () => {
  expect(['0', '-0', '−2,5', '1 1/2'].map((text) => parseNumber(text, '.'))).toEqual(
    [0, 0, -2.5, 1.5].map((value) => ({ ok: true, value })),
  );
  for (const text of ['', '-', '5 m', '1.2.3', 'NaN', '1e999']) {
    expect(parseNumber(text, '.').ok).toBe(false);
  }
});

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
] as const)('reads numbers as Intl writes them for %s', (locale, mark) => {
  const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.integer(), (cents) => {
      expect(parseNumber(format(cents / 100), mark)).toEqual({ ok: true, value: cents / 100 });
    }),
    { seed: 1 },
  );
});

test('a length that the app shows can be typed back, at most after one question', () => {
  const amounts = fc.double({ min: 1e-7, max: 1e9, noNaN: true });
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LENGTH_UNITS), anyMark, (amount, unit, mark) => {
      const metres = amount * METRES_PER_UNIT[unit];
      const first = parseLength(formatLength(metres, unit, mark), 'm', mark);
      const read = first.ok ? first : parseLength(first.choices![0].text, 'm', mark);
      expect(read.ok && read.value / metres).toBeCloseTo(1, 2);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('any text gives a finite number or a reason', () => {
  const pieces = fc.constantFrom(...`0011259.,, -/'"e½×⁻⁴$&`, 'm', 'ft', 'in', '000', '10');
  const texts = fc.oneof(fc.string({ unit: pieces, maxLength: 9 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(texts, anyMark, (text, mark) => {
      const length = parseLength(text, 'ft', mark);
      const number = parseNumber(text, mark);
      return (
        (length.ok ? length.value > 0 && length.value < Infinity : length.reason !== '') &&
        (number.ok ? Number.isFinite(number.value) : number.reason !== '')
      );
    }),
    { seed: 3, numRuns: 10_000 },
  );
});
