import { getTotalCost } from '@/core/materials/getQuantities';
import { roundMoney } from '@/core/materials/money';
import { sumOf } from '@/core/results/statisticsOf';
import type { Project } from '@/types/drawing.types';
import type { MaterialQuantity } from '@/types/figures.types';
import type { ExtraLine } from '@/types/quote.types';

/** Each is rounded to the currency's minor unit, and `subtotal + tax` is exactly `total`. */
export interface QuoteTotals {
  subtotal: number;
  tax: number;
  total: number;
}

export const getLineCost = ({ quantity, price }: ExtraLine, currency: string | undefined): number =>
  roundMoney(quantity * price, currency);

export function getQuoteTotals(
  { quote, currency }: Project,
  quantities: readonly MaterialQuantity[],
): QuoteTotals {
  const extraCost = sumOf(quote?.extraLines ?? [], (line) => getLineCost(line, currency));
  const subtotal = roundMoney((getTotalCost(quantities, currency) ?? 0) + extraCost, currency);
  const tax = roundMoney((subtotal * (quote?.tax?.percent ?? 0)) / 100, currency);
  return { subtotal, tax, total: roundMoney(subtotal + tax, currency) };
}
