import { number } from 'yup';

import { LIMITS } from '@/constants/limits';
import { isImperial } from '@/constants/units';
import { lengthUnitOf, metresPer } from '@/core/units/convert';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark, DisplayUnit, LengthUnit } from '@/types/units.types';

import { checked } from './checked';
import { createParseFailure } from './createParseFailure';
import { LONGEST_ENTRY, NUMERAL, readNumeral, tidyTyping, type Numeral } from './numeral';
import { unitNamed } from './unitNames';

interface Term extends Numeral {
  unit: LengthUnit;
}

export interface TypedLength {
  metres: number;
  /** The first unit that was typed, or else the chosen one. */
  unit: LengthUnit;
  decimals: number;
  /** 12'-8" has two terms. */
  terms: Term[];
}

const NOT_POSITIVE = 'A length must be greater than 0';
const INCHES_PER_FOOT = 12;
/** A unit's name, then whatever joins it to a further number. */
const AFTER_NUMERAL = /^ ?(?:(["']|[a-zµ]+)(?:\.(?!\d))?(?:(?: ?- ?|, )(?=\d))?)? ?/;

const amountSchema = number()
  .required()
  .moreThan(0, NOT_POSITIVE)
  .max(LIMITS.typedLength, 'A length can be at most 10⁹');

/** Drops the rounding error of a conversion, so that 5 µm is exactly 0.000005 m. */
const rounded = (value: number): number => Number(value.toPrecision(15));

/** The unit of a term that comes after another, such as the inches after feet. */
function laterUnit(
  named: LengthUnit | undefined,
  value: number,
  before: LengthUnit,
): LengthUnit | undefined {
  if (!named) return before === 'ft' && value < INCHES_PER_FOOT ? 'in' : undefined;
  const isFiner = isImperial(named) === isImperial(before) && metresPer(named) < metresPer(before);
  return isFiner ? named : undefined;
}

function readTerms(entry: string, chosen: LengthUnit, decimalMark: DecimalMark): Reading<Term[]> {
  const terms: Term[] = [];
  for (let rest = entry; rest !== '';) {
    const found = NUMERAL.exec(rest)?.[0];
    if (!found) return createParseFailure(`“${rest}” isn’t a number`);
    const head = entry.slice(0, -rest.length);
    const tail = rest.slice(found.length);
    const numeral = readNumeral(found, decimalMark, (meant) => head + meant + tail);
    if (!numeral.ok) return numeral;

    const [taken = '', name] = AFTER_NUMERAL.exec(tail) ?? [];
    const named = name ? unitNamed(name) : undefined;
    if (name && !named) return createParseFailure(`“${name}” isn’t a unit of length`);
    rest = tail.slice(taken.length);
    if (!named && rest !== '') return createParseFailure(`“${rest}” can’t follow ${found}`);

    const before = terms.at(-1);
    const unit = before ? laterUnit(named, numeral.value.value, before.unit) : (named ?? chosen);
    if (!unit) return createParseFailure(`“${found}${tail}” can’t follow ${head.trim()}`);
    terms.push({ ...numeral.value, unit });
  }
  return { ok: true, value: terms };
}

/** A length as people type it, with how it was written. A bare number is in `unit`. */
export function readLength(
  text: string,
  unit: DisplayUnit,
  decimalMark: DecimalMark,
): Reading<TypedLength> {
  if (text.length > LONGEST_ENTRY) return createParseFailure('That is too much text for a length');
  const entry = tidyTyping(text).replace(/^\+ ?/, '');
  if (entry === '') return createParseFailure('Enter a length');
  if (entry.startsWith('-')) return createParseFailure(NOT_POSITIVE);

  const read = readTerms(entry, lengthUnitOf(unit), decimalMark);
  if (!read.ok) return read;
  const terms = read.value;
  const metres = rounded(terms.reduce((sum, term) => sum + term.value * metresPer(term.unit), 0));
  const amount = checked(amountSchema, rounded(metres / metresPer(terms[0].unit)));
  if (!amount.ok) return amount;
  const decimals = Math.max(...terms.map((term) => term.decimals));
  return { ok: true, value: { metres, unit: terms[0].unit, decimals, terms } };
}

/** As `readLength`, giving only the metres. */
export function parseLength(
  text: string,
  unit: DisplayUnit,
  decimalMark: DecimalMark,
): Reading<number> {
  const read = readLength(text, unit, decimalMark);
  return read.ok ? { ok: true, value: read.value.metres } : read;
}
