import { tidyTyping } from '@/core/parsing/numeral';

import { parsePrintedScale } from './parsePrintedScale';

const MOST_OFFERED = 4;

/** 1 1/2" is the only mixed number in use. Any other leading digit is the drawing's own number. */
const PAPER_SIDE = String.raw`(?:1[ -]1/2|\d{1,2}/\d{1,3}|\d{1,2}(?:\.\d{1,4})?) ?(?:"|inch|in|cm|mm)`;
const REAL_SIDE = String.raw`\d[\d.,]{0,8} ?(?:'(?: ?-? ?\d{1,2}")?|(?:feet|foot|ft|km|m)\b)`;
const EQUATION = new RegExp(String.raw`\b${PAPER_SIDE} ?= ?${REAL_SIDE}`, 'g');
/** Not part of a longer number, nor a time of day. */
const RATIO =
  /(?<![\d.,]|\d:)1 ?: ?([1-9]\d{0,6}(?:[.,]\d{3}| [05]00)*)(?![\d:]|[.,]\d| ?[ap]\.?m\b)/g;
const SAYS_SCALE = /scale|scala|schaal|skala|[eé]chelle|ma(?:ß|ss)stab/;
/** The ratios that plans are drawn at. Others, such as a 1:12 ramp, count only beside the word. */
const USUAL_RATIO = /^(?:(?:1|2|5|25|125)0+|25|75|125|150)$/;

function scalesInLine(line: string): string[] {
  const text = tidyTyping(line);
  const ratios = [...text.matchAll(RATIO)]
    .map(([, real]) => real.replace(/\D/g, ''))
    .filter((real) => SAYS_SCALE.test(text) || USUAL_RATIO.test(real));
  return [...(text.match(EQUATION) ?? []), ...ratios.map((real) => `1:${real}`)];
}

/** The scales that a page states, the most often stated first. */
export function findPrintedScales(lines: readonly string[]): string[] {
  const byRatio = new Map<string, string[]>();
  for (const text of lines.flatMap(scalesInLine)) {
    const read = parsePrintedScale(text, '.');
    if (!read.ok) continue;
    const key = read.value.ratio.toPrecision(9);
    byRatio.set(key, [...(byRatio.get(key) ?? []), text]);
  }
  return [...byRatio.values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_OFFERED)
    .map(([text]) => text);
}
