import { lengthUnitOf, metresPer } from '@/core/units/convert';
import { formatNumber } from '@/core/units/format';
import type { DecimalMark, DisplayUnit } from '@/types/units.types';

import type { TypedLength } from './parseLength';

const TYPED_FIGURES = 15;
const CONVERTED_FIGURES = 6;

/** Says what was understood, such as "12 ft 8 in = 3.8608 m". */
export function echoLength(
  { terms, metres }: TypedLength,
  unit: DisplayUnit,
  decimalMark: DecimalMark,
): string {
  const typed = terms
    .map((term) => {
      const figures = term.decimals > 0 || term.value % 1 === 0 ? TYPED_FIGURES : CONVERTED_FIGURES;
      return `${formatNumber(term.value, decimalMark, figures)} ${term.unit}`;
    })
    .join(' ');
  if (terms.length === 1 && terms[0].unit === lengthUnitOf(unit)) return `= ${typed}`;
  const converted = formatNumber(metres / metresPer(unit), decimalMark, CONVERTED_FIGURES);
  return `${typed} = ${converted} ${lengthUnitOf(unit)}`;
}
