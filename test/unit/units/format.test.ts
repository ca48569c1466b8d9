import fc from 'fast-check';

import { formatArea, formatLength, formatNumber } from '@/core/units/format';

test.each([
  [2, 'm', '2 m²'],
  [2, 'ft', '21.53 ft²'],
  [10_000, 'm', '10,000 m²'],
  [10_000, 'km', '0.01 km²'],
  [10_000, 'ha', '1 ha'],
  [10_000, 'ft', '107,600 ft²'],
  [10_000, 'yd', '11,960 yd²'],
  [10_000, 'acres', '2.471 acres'],
  [4046.8564224, 'acres', '1 acre'],
  [1609.344 ** 2, 'acres', '640 acres'],
  [1e-18, 'nm', '1 nm²'],
  [1e-18, 'mi', '3.861 × 10⁻²⁵ mi²'],
] as const)('%d m² in %s is %s', (area, unit, shown) => {
  expect(formatArea(area, unit, '.')).toBe(shown);
});

test.each([
  [0, '0'],
  [0.001, '0.001'],
  [0.0009876, '9.876 × 10⁻⁴'],
  [0.00099996, '0.001'],
  [9999.6, '10,000'],
  [1e9, '1,000,000,000'],
  [1.2346e9, '1.235 × 10⁹'],
])('%d is shown as %s', (value, shown) => {
  expect(formatNumber(value, '.')).toBe(shown);
});

test('plain figures agree with Intl', () => {
  const reference = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 4 });
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 9000 }), (power) => {
      const value = 10 ** (power / 1000);
      expect(formatNumber(value, '.')).toBe(reference.format(value));
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('where the decimal mark is a comma, no comma groups thousands', () => {
  expect(formatArea(2, 'ft', ',')).toBe('21,53 ft²');
  expect(formatArea(1200, 'm', ',')).toBe('1\u00A0200 m²');
});

test('lengths are in feet beside acres, and in metres beside hectares', () => {
  expect([formatLength(3.048, 'acres', '.'), formatLength(3, 'ha', '.')]).toEqual(['10 ft', '3 m']);
});
