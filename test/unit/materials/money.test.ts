import fc from 'fast-check';

import { getTotalCost } from '@/core/materials/getQuantities';
import { formatMoney } from '@/core/materials/money';
import { formatQuoteLines } from '@/core/quote/formatQuoteLines';
import { getQuoteTotals } from '@/core/quote/getQuoteTotals';
import { createQuote } from '@/core/quote/quoteEdits';
import { getProjectResults } from '@/core/results/getProjectResults';

import { createMaterial } from '../../support/materials';
import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';

const FORMAT = { currency: 'USD', decimalMark: '.' } as const;

/** Creates a project in which each of `prices` is that of a material on `area` m². */
function createPricedProject(area, prices, quote = createQuote(null)) {
  const materials = prices.map((price, index) => ({
    ...createMaterial({ name: `M${index}` }),
    price,
  }));
  const layer = layerOf(rectangle(0, 0, area, 1), { materialIds: materials.map(({ id }) => id) });
  return createTestProject(createImageSheet([layer], 1), { materials, currency: 'USD', quote });
}

const parseCents = (text) => Number(text.replace(/[$,.]/g, ''));

test.each([
  [0, 'USD', '.', '$0.00'],
  [1.005, 'GBP', '.', '£1.01'],
  [-50, 'GBP', '.', '-£50.00'],
  [123456.789, undefined, '.', '123,456.79'],
  [1234.5, 'EUR', ',', '1 234,50 €'],
  [1234.5, 'JPY', '.', '¥1,235'],
  [1.2345, 'KWD', '.', 'KWD 1.235'],
  [2_500_000_000, 'VND', '.', '₫2,500,000,000'],
] as const)(
  '%d in %s with the decimal mark "%s" is %s',
  (amount, currency, decimalMark, expected) => {
    expect(formatMoney(amount, { currency, decimalMark })).toBe(expected.replaceAll(' ', '\u00A0'));
  },
);

test('costs of 3,684.75, 353.15 and 353.15 total 4,391.05', () => {
  const { materials } = getProjectResults(createPricedProject(1, [3684.75, 353.1467, 353.1467]));
  expect(getTotalCost(materials, 'USD')).toBe(4391.05);
});

test.each([
  [43.6135, 45, '43.61 m²', '$1,962.61', ['priced on 43.6135 m²']],
  [43.6135, 1, '43.61 m²', '$43.61', []],
  [0.004321, 1000, '0.00432 m²', '$4.32', []],
])('%d m² at %d is quoted as %s for %s', (area, price, quantity, cost, notes) => {
  const { materials } = getProjectResults(createPricedProject(area, [price]));
  expect(formatQuoteLines(materials, [], FORMAT)).toMatchObject([
    { quantity, cost, details: [...materials[0].layerNames, ...notes] },
  ]);
});

describe('on any quote', () => {
  const anyCents = (min) => fc.integer({ min, max: 99_999 }).map((cents) => cents / 100);
  const anyLine = fc.record({
    id: fc.constant('line'),
    name: fc.constant('Labour'),
    quantity: fc.integer({ min: 1, max: 80 }).map((eighths) => eighths / 8),
    price: anyCents(-9999),
  });
  const anyProject = fc
    .tuple(
      fc.double({ min: 0.1, max: 5000, noNaN: true }),
      fc.array(anyCents(1), { minLength: 1, maxLength: 6 }),
      fc.array(anyLine, { maxLength: 3 }),
    )
    .map(([area, prices, extraLines]) =>
      createPricedProject(area, prices, {
        ...createQuote({ name: 'Tax', percent: 8.875 }),
        extraLines,
      }),
    );

  function checkQuotes(check) {
    const property = fc.property(anyProject, (project) => {
      const { materials } = getProjectResults(project);
      check(
        formatQuoteLines(materials, project.quote.extraLines, FORMAT),
        getQuoteTotals(project, materials),
      );
    });
    fc.assert(property, { seed: 19, numRuns: 200 });
  }

  test('the printed lines and tax add up to the printed total', () => {
    checkQuotes((lines, { tax, total }) => {
      const lineCents = lines.reduce((sum, { cost }) => sum + parseCents(cost), 0);
      expect(lineCents + parseCents(formatMoney(tax, FORMAT))).toBe(
        parseCents(formatMoney(total, FORMAT)),
      );
    });
  });

  test('each printed quantity times its price rounds to its printed amount', () => {
    checkQuotes((lines) => {
      for (const { quantity, details, price, cost } of lines) {
        const pricedQuantity = /priced on (.+)/.exec(details.at(-1))?.[1] ?? quantity;
        const exactCents = parseFloat(pricedQuantity.replaceAll(',', '')) * parseCents(price);
        expect(Math.abs(exactCents - parseCents(cost))).toBeLessThanOrEqual(0.5001);
      }
    });
  });
});
