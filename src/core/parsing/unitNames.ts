import { LENGTH_UNITS } from '@/constants/units';
import type { LengthUnit } from '@/types/units.types';

const SPELLINGS: Record<LengthUnit, RegExp> = {
  nm: /^(nm|nanomet(er|re)s?)$/,
  µm: /^([µu]m|µ|microns?|micromet(er|re)s?)$/,
  mm: /^(mm|millimet(er|re)s?)$/,
  cm: /^(cm|centimet(er|re)s?)$/,
  m: /^(m|met(er|re)s?)$/,
  km: /^(kms?|kilomet(er|re)s?)$/,
  in: /^("|ins?|inch(es)?)$/,
  ft: /^('|ft|foot|feet)$/,
  yd: /^(yds?|yards?)$/,
  mi: /^(mi|miles?)$/,
};

/** The unit that a word or a mark stands for, once it has been through `tidyTyping`. */
export const unitNamed = (name: string): LengthUnit | undefined =>
  LENGTH_UNITS.find((unit) => SPELLINGS[unit].test(name));
