import type { DecimalMark } from '@/types/units.types';

import { ALL_FIGURES, formatExact } from './quantityUnits';

export interface MoneyFormat {
  /** An ISO 4217 code. Without one, amounts have two decimals and no symbol. */
  currency: string | undefined;
  decimalMark: DecimalMark;
}

interface CurrencyStyle {
  symbol: string;
  decimals: number;
}

const PLAIN_STYLE = { symbol: '', decimals: 2 };

const currencyStyles = new Map<string, CurrencyStyle>();

export function getCurrencyStyle(currency: string | undefined): CurrencyStyle {
  if (currency === undefined) return PLAIN_STYLE;
  let style = currencyStyles.get(currency);
  if (!style) {
    // Hermes has no `formatToParts` on iOS, so the parts are read from a formatted zero.
    const zero = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
    const symbol = zero.replace(/0(\.0+)?/, '').trim();
    style = { symbol, decimals: /\.(0+)/.exec(zero)?.[1].length ?? 0 };
    currencyStyles.set(currency, style);
  }
  return style;
}

const toMinorUnits = (amount: number, decimals: number): number =>
  Math.round(Number((Math.abs(amount) * 10 ** decimals).toPrecision(ALL_FIGURES)));

/** Rounds `amount` to the minor unit of `currency`, with halves away from zero. */
export function roundMoney(amount: number, currency: string | undefined): number {
  const { decimals } = getCurrencyStyle(currency);
  return (Math.sign(amount) * toMinorUnits(amount, decimals)) / 10 ** decimals;
}

function addSymbol(digits: string, isNegative: boolean, format: MoneyFormat): string {
  const { symbol } = getCurrencyStyle(format.currency);
  const sign = isNegative ? '-' : '';
  if (symbol === '') return sign + digits;
  if (format.decimalMark === ',') return `${sign}${digits}\u00A0${symbol}`;
  return `${sign}${symbol}${/[A-Z]$/.test(symbol) ? '\u00A0' : ''}${digits}`;
}

/** Such as "£1,234.50" or, with a decimal comma, "1 234,50 €". */
export function formatMoney(amount: number, format: MoneyFormat): string {
  const { decimalMark, currency } = format;
  const { decimals } = getCurrencyStyle(currency);
  const minorUnits = toMinorUnits(amount, decimals);
  // `formatNumber` would use scientific notation above 10⁹, which a total in rupiah reaches.
  const whole = Math.floor(minorUnits / 10 ** decimals)
    .toLocaleString('en-US')
    .replaceAll(',', decimalMark === ',' ? '\u00A0' : ',');
  const fraction = String(minorUnits % 10 ** decimals).padStart(decimals, '0');
  const digits = decimals === 0 ? whole : whole + decimalMark + fraction;
  return addSymbol(digits, amount < 0 && minorUnits > 0, format);
}

/** As `formatMoney`, but keeps the extra decimals of a unit price such as 0.035. */
export const formatPrice = (price: number, format: MoneyFormat): string =>
  price === roundMoney(price, format.currency)
    ? formatMoney(price, format)
    : addSymbol(formatExact(Math.abs(price), format.decimalMark), price < 0, format);
