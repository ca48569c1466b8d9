import { parseSlope } from '@/core/parsing/parseSlope';
import { parseSplitTarget } from '@/core/parsing/parseSplitTarget';
import { formatSlope } from '@/core/units/formatSlope';

describe('a slope', () => {
  test.each([
    '6:12',
    '6/12',
    ' 6 in 12 ',
    '6" in 12"',
    '6:12 pitch',
    '1:2',
    '50%',
    '-50 %',
    '26,565°',
    '26.565 Deg',
  ])('%j is 1 in 2', (text) => {
    expect(parseSlope(text, text.includes(',') ? ',' : '.')).toEqual({
      ok: true,
      value: expect.closeTo(0.5, 5),
    });
  });

  test.each(['', '0', '0:12'])('%j is level', (text) => {
    expect(parseSlope(text, '.')).toEqual({ ok: true, value: 0 });
  });

  test.each(['90°', '135°', '6:0', '0:0', 'steep', '6:12:3', '30 m'])('%j is refused', (text) => {
    expect(parseSlope(text, '.').ok).toBe(false);
  });

  test('without a unit is a question', () => {
    expect(parseSlope('6', '.').choices.map(({ text }) => text)).toEqual(['6°', '6%', '6:12']);
  });

  test.each(['6:12', '30°', '10%', '22.5°'])('%j is shown as it was typed', (text) => {
    expect(formatSlope(parseSlope(text, '.').value, '.')).toBe(text);
  });
});

describe('a split of 2 ha', () => {
  const parse = (text: string) => parseSplitTarget(text, 20_000, 'm', '.');

  test.each([
    '0.5 ha',
    '0,5HA',
    '1/2 hectare',
    '5000',
    '5000 m²',
    '5000m2',
    '5000 sq. m',
    '5 000 square metres',
  ])('%j is 5,000 m²', (text) => {
    expect(parse(text)).toEqual({ ok: true, value: { kind: 'area', area: 5000 } });
  });

  test.each(['1 acre', '43560 sq ft', '43560 SF', '4840 yd^2'])('%j is an acre', (text) => {
    expect(parse(text).value.area).toBeCloseTo(4046.8564224, 6);
  });

  test.each(['3 equal parts', '3 Parts', 'into 3 plots', 'thirds'])('%j is 3 parts', (text) => {
    expect(parse(text)).toEqual({ ok: true, value: { kind: 'count', count: 3 } });
  });

  test.each(['25%', '1/4', '¼'])('%j is a quarter', (text) => {
    expect(parse(text)).toEqual({ ok: true, value: { kind: 'fraction', fraction: 0.25 } });
  });

  test.each([
    ['3', '3 parts or 3 m²?'],
    ['2 ha', 'A part must be between 0 and 2 ha'],
    ['0 ha', 'A part must be between 0 and 2 ha'],
    ['51 parts', 'Split into 2 to 50 parts'],
    ['5 m', '“m” isn’t a unit of area'],
    ['some', 'Type an area such as 0.5 ha, or 3 parts'],
  ])('%j is refused with %j', (text, reason) => {
    expect(parse(text)).toMatchObject({ ok: false, reason });
  });
});
