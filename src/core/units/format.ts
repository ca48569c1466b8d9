import type { DecimalMark, DisplayUnit, Notation } from '@/types/units.types';

import { areaSymbol, lengthUnitOf, metresPer, squareMetresPer } from './convert';

const SIGNIFICANT_FIGURES = 4;
const SMALLEST_PLAIN = 0.001;
const LARGEST_PLAIN = 1e9;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const GROUP_MARKS = { '.': ',', ',': '\u00A0' } as const;

const superscript = (exponent: number): string =>
  String(exponent).replace(/./g, (mark) => (mark === '-' ? '⁻' : SUPERSCRIPT_DIGITS[Number(mark)]));

function writePlain(value: number, decimalMark: DecimalMark): string {
  const [whole, fraction] = String(value).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, GROUP_MARKS[decimalMark]);
  return fraction ? grouped + decimalMark + fraction : grouped;
}

/** Four significant figures, in scientific notation below 0.001 and above 10⁹. */
export function formatNumber(
  value: number,
  decimalMark: DecimalMark,
  figures: number = SIGNIFICANT_FIGURES,
): string {
  const scientific = value.toExponential(figures - 1);
  const size = Math.abs(Number(scientific));
  if (size === 0 || (size >= SMALLEST_PLAIN && size <= LARGEST_PLAIN)) {
    return writePlain(Number(scientific), decimalMark);
  }
  const [mantissa, exponent] = scientific.split('e').map(Number);
  return `${writePlain(mantissa, decimalMark)} × 10${superscript(exponent)}`;
}

export const formatLength = (metres: number, unit: DisplayUnit, decimalMark: DecimalMark): string =>
  `${formatNumber(metres / metresPer(unit), decimalMark)} ${lengthUnitOf(unit)}`;

const INCH_FRACTIONS = ['', ' 1/8', ' 1/4', ' 3/8', ' 1/2', ' 5/8', ' 3/4', ' 7/8'];
/** From here, a whole inch is about as precise as four significant figures. */
const MIN_INCHES_WITHOUT_FRACTION = 1200;
const MAX_COMPOUND_INCHES = 120_000;

function formatFeetAndInches(inches: number): string {
  const eighths = Math.round(
    8 * (inches < MIN_INCHES_WITHOUT_FRACTION ? inches : Math.round(inches)),
  );
  const wholeInches = Math.floor(eighths / 8);
  const inchText = `${wholeInches % 12}${INCH_FRACTIONS[eighths % 8]}″`;
  return wholeInches < 12 ? inchText : `${Math.floor(wholeInches / 12)}′-${inchText}`;
}

/** Like `formatLength`, but follows `notation.feetAndInches` from 1 inch to 10,000 feet. */
export function formatMeasuredLength(
  metres: number,
  notation: Notation,
  unit: DisplayUnit = notation.leadingUnit,
): string {
  const inches = metres / metresPer('in');
  const isCompound = notation.feetAndInches && lengthUnitOf(unit) === 'ft';
  return isCompound && inches >= 1 && inches < MAX_COMPOUND_INCHES
    ? formatFeetAndInches(inches)
    : formatLength(metres, unit, notation.decimalMark);
}

export function formatArea(
  squareMetres: number,
  unit: DisplayUnit,
  decimalMark: DecimalMark,
): string {
  const number = formatNumber(squareMetres / squareMetresPer(unit), decimalMark);
  return unit === 'acres' && number === '1' ? '1 acre' : `${number} ${areaSymbol(unit)}`;
}
