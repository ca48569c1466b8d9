import { tidyTyping } from '@/core/parsing/numeral';
import { readLength } from '@/core/parsing/parseLength';
import { parseNumber } from '@/core/parsing/parseNumber';
import type { PrintedScale } from '@/types/scale.types';
import type { DecimalMark, Parsed } from '@/types/units.types';

const WIDEST_RATIO = 1e9;
const HOW_TO_TYPE = `Type a scale such as 1:50 or 1/4" = 1'-0"`;

const refused = (reason: string): Parsed<never> => ({ ok: false, reason });

/** 1/4" = 1'-0", or 1 cm = 5 m. */
function readEquation(sides: string[], decimalMark: DecimalMark): Parsed<PrintedScale> {
  if (sides.length !== 2) return refused(HOW_TO_TYPE);
  if (!sides.every((side) => /["'a-zµ]/.test(side))) return refused('Give both sides a unit');
  const [paper, real] = sides.map((side) => readLength(side, 'm', decimalMark));
  if (!paper.ok) return refused(paper.reason);
  if (!real.ok) return refused(real.reason);
  return {
    ok: true,
    value: { ratio: real.value.metres / paper.value.metres, unit: real.value.unit },
  };
}

/** 1:50, 1/50, 1 to 50, 2:1 or just 50. */
function readRatio(sides: string[], decimalMark: DecimalMark): Parsed<PrintedScale> {
  if (sides.length > 2) return refused(HOW_TO_TYPE);
  // No scale has three decimals, so 1:1,250 and 1:1.250 are both 1:1250.
  const [real, paper = { ok: true, value: 1 }] = sides
    .map((side) =>
      parseNumber(side.trim().replace(/(?<=[1-9]\d*)[.,](?=\d{3}(?!\d))/g, ''), decimalMark),
    )
    .reverse();
  if (!real.ok || !paper.ok) return refused(HOW_TO_TYPE);
  if (real.value <= 0 || paper.value <= 0) return refused('Both numbers must be greater than 0');
  return { ok: true, value: { ratio: real.value / paper.value, unit: null } };
}

export function parsePrintedScale(text: string, decimalMark: DecimalMark): Parsed<PrintedScale> {
  // Drops a leading "Scale:" or "M".
  const entry = tidyTyping(text).replace(/^[a-zß-ÿ]+\.?[ :]*/, '');
  const read = entry.includes('=')
    ? readEquation(entry.split('='), decimalMark)
    : readRatio(entry.split(/[:∶/]| to /), decimalMark);
  const isAbsurd = read.ok && !(Math.max(read.value.ratio, 1 / read.value.ratio) <= WIDEST_RATIO);
  return isAbsurd ? refused('A scale can be at most 1:10⁹') : read;
}
