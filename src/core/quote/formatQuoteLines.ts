import {
  describeMeasure,
  describePacks,
  formatPacks,
  joinDetails,
} from '@/core/materials/describeMaterial';
import { isUsed } from '@/core/materials/getQuantities';
import { formatMoney, formatPrice, roundMoney, type MoneyFormat } from '@/core/materials/money';
import { formatExact, formatQuantity } from '@/core/materials/quantityUnits';
import type { MaterialQuantity } from '@/types/figures.types';
import type { ExtraLine, Tax } from '@/types/quote.types';
import type { DecimalMark } from '@/types/units.types';

import { getLineCost } from './getQuoteTotals';

/** A row of the quote's table, as it is printed. */
export interface QuoteLine {
  name: string;
  details: string[];
  quantity: string;
  price: string;
  cost: string;
}

const DECIMAL_COUNTS = [2, 3, 4, 5, 6];

/** Rounds `value` for the quantity column: to two decimals, or below 1 to three significant figures. */
const roundColumnQuantity = (value: number): number =>
  Number(value < 1 ? value.toPrecision(3) : value.toFixed(2));

/** Rounds the quantity to the fewest decimals at which quantity × price still gives the cost. */
function roundPricedQuantity(quantity: MaterialQuantity, currency: string | undefined): number {
  const { material, pricedQuantity, cost } = quantity;
  // Beside a half of the minor unit, the nearest value may give another cost at any precision.
  const candidates = DECIMAL_COUNTS.flatMap((decimals) =>
    [Math.round, Math.floor, Math.ceil].map(
      (round) => round(pricedQuantity * 10 ** decimals) / 10 ** decimals,
    ),
  );
  const givesCost = (value: number): boolean =>
    value > 0 && roundMoney(value * (material.price ?? 0), currency) === (cost ?? 0);
  return candidates.find(givesCost) ?? pricedQuantity;
}

function formatMaterialLine(quantity: MaterialQuantity, format: MoneyFormat): QuoteLine {
  const { material, layerSummary, netAmount, packs, cost } = quantity;
  const { name, unit, wastePercent, price } = material;
  const { decimalMark, currency } = format;
  const measured = formatQuantity(netAmount, unit, decimalMark);
  const waste = wastePercent > 0 ? ` + ${formatExact(wastePercent, decimalMark)}% waste` : '';
  const columnQuantity = roundColumnQuantity(quantity.pricedQuantity);
  const hasRoundingDifference =
    price !== null && roundMoney(columnQuantity * price, currency) !== cost;
  const number = formatExact(columnQuantity, decimalMark);
  const looseQuantity = unit === 'each' ? number : `${number} ${unit}`;
  const method = joinDetails(
    describeMeasure(material, decimalMark),
    (waste !== '' || packs !== null) && measured + waste,
    describePacks(material, decimalMark),
    hasRoundingDifference &&
      `priced on ${formatExact(roundPricedQuantity(quantity, currency), decimalMark)} ${unit}`,
  );
  return {
    name,
    details: [layerSummary, method].filter(Boolean),
    quantity: packs === null ? looseQuantity : formatPacks(packs, decimalMark),
    price: price === null ? '' : formatPrice(price, format),
    cost: cost === null ? 'Not priced' : formatMoney(cost, format),
  };
}

export const formatExtraLine = (line: ExtraLine, format: MoneyFormat): QuoteLine => ({
  name: line.name,
  details: [],
  quantity: formatExact(line.quantity, format.decimalMark),
  price: formatPrice(line.price, format),
  cost: formatMoney(getLineCost(line, format.currency), format),
});

export const formatQuoteLines = (
  quantities: readonly MaterialQuantity[],
  extraLines: readonly ExtraLine[],
  format: MoneyFormat,
): QuoteLine[] => [
  ...quantities.filter(isUsed).map((quantity) => formatMaterialLine(quantity, format)),
  ...extraLines.map((line) => formatExtraLine(line, format)),
];

/** Such as "VAT 20%". */
export const formatTax = ({ name, percent }: Tax, decimalMark: DecimalMark): string =>
  `${name} ${formatExact(percent, decimalMark)}%`;
