import { tidyTyping } from '@/core/parsing/numeral';
import { normalizeAngles } from '@/core/parsing/parseBearing';
import type { DecimalMark } from '@/types/units.types';

const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DENOMINATORS: Record<string, number> = {
  half: 2,
  third: 3,
  fourth: 4,
  quarter: 4,
  eighth: 8,
  tenth: 10,
  hundredth: 100,
};

const NUMBER_WORD = `(?:${[...SMALL_NUMBERS, ...TENS, 'hundred', 'thousand'].join('|')})\\b`;
const DENOMINATOR = `(${Object.keys(DENOMINATORS).join('|')})s?\\b`;
const WORDED_FRACTION = new RegExp(
  `\\b(a|(?:(?:${TENS.join('|')})[- ])?${NUMBER_WORD})(?:[- ]one)?[- ]${DENOMINATOR}`,
  'g',
);
const WORDED_NUMBER = new RegExp(`\\b${NUMBER_WORD}(?:(?:[- ]| and )${NUMBER_WORD}){0,8}`, 'g');
const FRACTION = /\b(?:(\d+)(?: and | & |[- ]))?(\d{1,3})\/(\d{1,4})(?:ths)?\b/g;
/** A number that is repeated in brackets, as in "two hundred (200) feet". */
const RESTATED_NUMBER = /\b[\d.]+ \(([\d.]+)[°'"]?\)/g;

function convertNumberWords(words: string): number {
  let thousands = 0;
  let value = 0;
  for (const word of words.split(/[- ]/)) {
    if (word === 'thousand') [thousands, value] = [value || 1, 0];
    else if (word === 'hundred') value = (value || 1) * 100;
    else if (word === 'a') value += 1;
    else if (TENS.includes(word)) value += 10 * (TENS.indexOf(word) + 2);
    else if (word !== 'and') value += SMALL_NUMBERS.indexOf(word);
  }
  return 1000 * thousands + value;
}

function convertFraction(match: string, whole = '0', above: string, below: string): string {
  const fraction = Number(above) / Number(below);
  return fraction < 1 ? String(Number((Number(whole) + fraction).toFixed(6))) : match;
}

/** Separates the cells of a table row by ", ", so that no comma between them joins two numbers. */
function separateCells(line: string): string {
  const isBearingInCells = /^(?:[^,;\t]*[,;\t])?[ns][,;\t] ?\d/i.test(line);
  if (isBearingInCells) return line.replace(/[;\t]/.test(line) ? /[;\t]/g : /,/g, ' ');
  return line
    .replace(
      /(^|[,;\t])"((?:[^"]|"")*)"(?=[,;\t]|$)/g,
      (_, start, cell) => start + cell.replaceAll('""', '"'),
    )
    .replace(/\t|;(?! )/g, ', ');
}

function normalizeLine(line: string, hasDecimalCommas: boolean): string {
  const tidied = tidyTyping(separateCells(line));
  const ungrouped = hasDecimalCommas
    ? tidied.replace(/(\d)\.(?=\d{3},\d)/g, '$1')
    : tidied.replace(/(^|[^\d.])(\d{1,3}),(\d{3})(?!\d)/g, '$1$2$3');
  const withDigits = ungrouped
    .replace(/(^|[^\d.])(\d+),(\d+)(?![\d,]*\.\d)/g, '$1$2.$3')
    .replace(
      WORDED_FRACTION,
      (_, above, below) => `${convertNumberWords(above)}/${DENOMINATORS[below]}`,
    )
    .replace(WORDED_NUMBER, (words) => String(convertNumberWords(words)))
    .replace(FRACTION, convertFraction)
    .replace(RESTATED_NUMBER, '$1');
  return normalizeAngles(withDigits);
}

/** Returns `text` in lower case, with one spelling for each mark and with plain decimal numbers. */
export function normalizeDeed(text: string, decimalMark: DecimalMark): string {
  const hasDecimalPoints = /\d\.(?:\d{1,2}|\d{4,})(?!\d)/.test(text);
  const hasDecimalCommas =
    !hasDecimalPoints &&
    !/thence|feet/i.test(text) &&
    (decimalMark === ',' || /\d,\d{1,2}(?!\d)/.test(text));
  return text
    .split('\n')
    .map((line) => normalizeLine(line, hasDecimalCommas))
    .filter(Boolean)
    .join('\n');
}
