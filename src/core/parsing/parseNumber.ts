import type { Reading } from '@/types/typing.types';
import type { DecimalMark } from '@/types/units.types';

import { LONGEST_ENTRY, NUMERAL, readNumeral, tidyTyping } from './numeral';

/** Any finite number, as people type it. The caller checks its range. */
export function parseNumber(text: string, decimalMark: DecimalMark): Reading<number> {
  if (text.length > LONGEST_ENTRY) return { ok: false, reason: 'That is too long for a number' };
  const entry = tidyTyping(text);
  if (entry === '') return { ok: false, reason: 'Enter a number' };

  const unsigned = entry.replace(/^[+-] ?/, '');
  if (NUMERAL.exec(unsigned)?.[0] !== unsigned) {
    return { ok: false, reason: `“${text.trim()}” isn’t a number` };
  }
  const numeral = readNumeral(unsigned, decimalMark, (meant) => entry.replace(unsigned, meant));
  if (!numeral.ok) return numeral;
  const { value } = numeral.value;
  return { ok: true, value: entry.startsWith('-') ? 0 - value : value };
}
