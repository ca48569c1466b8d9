import { createParseFailure } from '@/core/parsing/createParseFailure';
import { tidyTyping } from '@/core/parsing/numeral';
import { readLength } from '@/core/parsing/parseLength';
import { parseNumber } from '@/core/parsing/parseNumber';
import type { Size } from '@/types/geometry.types';
import type { PrintedScale } from '@/types/scale.types';
import type { DecimalMark, LengthUnit, Parsed } from '@/types/units.types';

import { getPaperByName, getPaperFactor, PAPER_PATTERN } from './papers';

const MAX_RATIO = 1e9;
const HOW_TO_TYPE = `Type a scale such as 1:50 or 1/4" = 1'-0"`;
const PAPER_UNITS: LengthUnit[] = ['in', 'mm', 'cm'];
const PAPER_SUFFIX = new RegExp(String.raw` ?(?:@|\(| at | on ) ?(${PAPER_PATTERN})\)?$`);
/** A word or a colon that stands for "=" after a unit. */
const EQUALS_WORD = /(?<=["'a-z]\.?) ?(?::|\b(?:equals?(?: to)?|represents?|to|is)\b)/;

/** No ratio has three decimals, so 1:1,250 and 1:1.250 are both 1:1250. */
const GROUP_MARK = /(?<=[1-9]\d{0,2}|[.,]\d{3})[.,](?=\d{3}(?!\d))/g;
/** Feet are written in English, where a comma groups thousands. */
const FEET_GROUP_MARK = /,(?=\d{3} ?(?:'|f))/;

export const isPlausibleRatio = (ratio: number): boolean =>
  ratio <= MAX_RATIO && ratio >= 1 / MAX_RATIO;

/** 1/4" = 1'-0", 1 cm = 5 m, or with the real length first, 10' = 1". */
function readEquation(sides: string[], decimalMark: DecimalMark): Parsed<PrintedScale> {
  if (sides.length !== 2) return createParseFailure(HOW_TO_TYPE);
  if (!sides.every((side) => /["'a-zµ]/.test(side)))
    return createParseFailure('Give both sides a unit');
  const [left, right] = sides.map((side) =>
    readLength(side.replace(FEET_GROUP_MARK, ''), 'm', decimalMark),
  );
  if (!left.ok) return createParseFailure(left.reason);
  if (!right.ok) return createParseFailure(right.reason);
  const isReversed =
    !PAPER_UNITS.includes(left.value.unit) && PAPER_UNITS.includes(right.value.unit);
  const [paper, real] = isReversed ? [right.value, left.value] : [left.value, right.value];
  return { ok: true, value: { ratio: real.metres / paper.metres, unit: real.unit } };
}

/** 1:50, 1/50, 1 to 50, 2:1 or just 50. */
function readRatio(sides: string[], decimalMark: DecimalMark): Parsed<PrintedScale> {
  if (sides.length > 2) return createParseFailure(HOW_TO_TYPE);
  const [real, paper = { ok: true, value: 1 }] = sides
    .map((side) => parseNumber(side, decimalMark))
    .reverse();
  if (!real.ok || !paper.ok) return createParseFailure(HOW_TO_TYPE);
  if (real.value <= 0 || paper.value <= 0)
    return createParseFailure('Both numbers must be greater than 0');
  return { ok: true, value: { ratio: real.value / paper.value, unit: null } };
}

/** With `pageSize`, a scale that names its paper, such as 1:100 @ A1, is converted to the page. */
export function parsePrintedScale(
  text: string,
  decimalMark: DecimalMark,
  pageSize?: Size | null,
): Parsed<PrintedScale> {
  const [statement, paperName] = tidyTyping(text).split(PAPER_SUFFIX);
  const paper = paperName ? getPaperByName(paperName) : undefined;
  if (paperName && !paper)
    return createParseFailure(`“${paperName}” isn’t a paper size that Ambit knows`);
  const entry = statement
    // Drops a leading "Scale:" or "M".
    .replace(/^[a-zß-ÿ]+\.?[ :=]*/, '')
    .replace(EQUALS_WORD, '=');
  const read = entry.includes('=')
    ? readEquation(entry.split('='), decimalMark)
    : readRatio(entry.replace(GROUP_MARK, '').split(/[:∶/]| to /), decimalMark);
  if (!read.ok) return read;
  const ratio = read.value.ratio * (paper && pageSize ? getPaperFactor(paper, pageSize) : 1);
  if (!isPlausibleRatio(ratio)) return createParseFailure('A scale can be at most 1:10⁹');
  return { ok: true, value: { ...read.value, ratio } };
}
