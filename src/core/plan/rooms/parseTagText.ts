import { readNumeral } from '@/core/parsing/numeral';
import { squareMetresPer } from '@/core/units/convert';

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{3})+(?:[.,]\d+)?|\d+(?:[.,]\d+)?)`;
const METRIC_UNIT = String.raw`[mм] ?[²2]|㎡|qm|sq\.? ?m`;
const IMPERIAL_UNIT = String.raw`[ng]?s\.?f|sq\.? ?f(?:ee)?t|ft ?[²2]`;
const AREA = new RegExp(
  String.raw`${NUMBER} ?(?:(${METRIC_UNIT})|${IMPERIAL_UNIT})\.?(?![a-z\d])`,
  'i',
);
/** "A =", "F:", "Area:", "ca." and the like. */
const AREA_CAPTION = /\S{0,7} ?[:=] ?$|(?:^| )(?:ca|approx)\.? ?$|[\s(,–-]+$/i;
const ROOM_NUMBER = /^(?:[a-z]{1,2}\d?[-. ]?)?(?:\d{2,4}|\d{1,3}(?:[-.]\d{1,2}){1,2})[a-z]?$/i;
const WORD = /\p{L}{2}|(?:\p{L}\.){3}/u;
const SENTENCE = /(?:\S+ +){4}/;
/** A dimension, a level or a reference to another drawing. */
const MEASUREMENT = /\d ?['"′″°%]|[=:@±+]|\d ?[x×] ?\d|\d ?[mc]m\b/i;
/** A mark of a door, a window or a detail: "ST06a", "Mark-AL12", "EI 30-Sa", "H2005". */
const MARK = /[a-z]\d{2,}[a-z]|-[a-z]{1,3}-?\d|\d\d-[a-z]{1,2}\b|^\S*[a-z]\d{4}$/i;
/** Two capitals, with or without a number, unless they abbreviate a kind of room. */
const TYPE_MARK = /^(?!WC|BA|BR|CL|RM)[A-Z]{2}(?:[- ]?\d+[A-Za-z]?)?$/;
/** Fittings and stair directions, which are lettered like room names. */
const FITTING = /^(?:up|dn|down|dw|wm|wd|wh|ref|f[dw]|fec?|sd|mh|[ag]fci|typ|eq|clr|sim)\.?$/i;

/** In m². */
export function parsePrintedArea(text: string): number | undefined {
  const match = AREA.exec(text);
  if (!match) return undefined;
  const [, digits, metricUnit] = match;
  // Three digits after one mark are decimals in m², and thousands in ft².
  const plain = metricUnit ? digits : digits.replace(/,(?=\d{3})/g, '');
  const numeral = readNumeral(plain, plain.includes(',') ? ',' : '.', String);
  if (!numeral.ok || numeral.value.value === 0) return undefined;
  return numeral.value.value * squareMetresPer(metricUnit ? 'm' : 'ft');
}

export const removeArea = (text: string): string =>
  AREA.test(text) ? text.slice(0, text.search(AREA)).replace(AREA_CAPTION, '').trim() : text.trim();

export const isRoomNumber = (text: string): boolean => ROOM_NUMBER.test(text);

export const isSentence = (text: string): boolean => SENTENCE.test(text) && !MEASUREMENT.test(text);

export const isName = (text: string): boolean =>
  text.split(' ').some((word) => WORD.test(word) && !FITTING.test(word)) &&
  ![SENTENCE, MEASUREMENT, MARK, TYPE_MARK, ROOM_NUMBER].some((pattern) => pattern.test(text));
