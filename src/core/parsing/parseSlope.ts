import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark } from '@/types/units.types';

import { LONGEST_ENTRY, tidyTyping } from './numeral';
import { parseNumber } from './parseNumber';

const MAX_DEGREES = 89;
const INVALID_SLOPE = 'Type a slope such as 6:12, 30° or 25%';
/** The rise may be a mixed number, as in 4 1/2:12, so the last separator divides the two terms. */
const RATIO = /^(.*\d)"? ?(?::|\/|in|on|over|to) ?([\d.,]+)"?$/;
const AMOUNT = /^(.*\d) ?(?:([°º˚]|d|deg|degs|degrees?)|(%|per ?cent))?$/;

const fromDegrees = (degrees: number): number =>
  degrees > MAX_DEGREES ? Infinity : Math.tan(degrees * RADIANS_PER_DEGREE);

const checkSlope = (slope: number): Reading<number> =>
  slope >= 0 && slope <= fromDegrees(MAX_DEGREES)
    ? { ok: true, value: slope }
    : { ok: false, reason: `A slope can be at most ${MAX_DEGREES}°` };

/** Reads a pitch as rise to run, an angle or a percentage. Returns rise over run, 0 if empty. */
export function parseSlope(text: string, decimalMark: DecimalMark): Reading<number> {
  if (text.length > LONGEST_ENTRY) return { ok: false, reason: INVALID_SLOPE };
  // A fall has the same surface as a rise.
  const entry = tidyTyping(text).replace(/^[+-] ?| ?(pitch|slope|grade)$/g, '');
  if (entry === '') return { ok: true, value: 0 };

  const ratio = RATIO.exec(entry);
  if (ratio) {
    const rise = parseNumber(ratio[1], decimalMark);
    const run = parseNumber(ratio[2], decimalMark);
    if (!rise.ok || !run.ok) return { ok: false, reason: INVALID_SLOPE };
    return checkSlope(rise.value / run.value);
  }

  const [, numeral = '', degreeSign, percentSign] = AMOUNT.exec(entry) ?? [];
  const amount = parseNumber(numeral, decimalMark);
  if (!amount.ok || amount.value < 0) return { ok: false, reason: INVALID_SLOPE };
  if (degreeSign || amount.value === 0) return checkSlope(fromDegrees(amount.value));
  if (percentSign) return checkSlope(amount.value / 100);
  const choices = ['°', '%', ':12'].map((unit) => ({ label: entry + unit, text: entry + unit }));
  return { ok: false, reason: 'Degrees, percent or pitch?', choices };
}
