import { areaSymbol, squareMetresPer } from '@/core/units/convert';
import { formatArea } from '@/core/units/format';
import type { SplitTarget } from '@/types/split.types';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark, DisplayUnit } from '@/types/units.types';

import { createParseFailure } from './createParseFailure';
import { LONGEST_ENTRY, NUMERAL, readNumeral, tidyTyping } from './numeral';
import { unitNamed } from './unitNames';

const MAX_PART_COUNT = 50;
/** A smaller part of a shape would be a sliver within the tolerance of `splitPolygon`. */
const MIN_FRACTION = 1e-5;
const INVALID_TARGET = 'Type an area such as 0.5 ha, or 3 parts';
const COUNT_UNIT = /^(?:equal|(?:equal )?(?:part|piece|plot|lot|strip|paddock|share|way)s?)$/;
const COUNT_WORDS = new Map([
  ['half', 2],
  ['halves', 2],
  ['thirds', 3],
  ['quarters', 4],
]);

const isPartCount = (count: number): boolean =>
  Number.isInteger(count) && count >= 2 && count <= MAX_PART_COUNT;

function findAreaUnit(name: string): DisplayUnit | undefined {
  if (/^(ha|hectares?)$/.test(name)) return 'ha';
  if (/^(ac|acres?)$/.test(name)) return 'acres';
  if (name === 'sf') return 'ft';
  const [, prefixed, suffixed] = /^(?:(?:square|sq) ?(.+)|(.+?) ?(?:²|\^?2))$/.exec(name) ?? [];
  return unitNamed(prefixed ?? suffixed ?? '');
}

/**
 * Reads "0.5 ha", "3 equal parts", "25%" or "1/3" for a shape of `wholeArea` square metres. An area
 * without a unit is in `defaultUnit`.
 */
export function parseSplitTarget(
  text: string,
  wholeArea: number,
  defaultUnit: DisplayUnit,
  decimalMark: DecimalMark,
): Reading<SplitTarget> {
  if (text.length > LONGEST_ENTRY) return createParseFailure(INVALID_TARGET);
  const entry = tidyTyping(text).replace(/^in(to)? /, '');
  const namedCount = COUNT_WORDS.get(entry);
  if (namedCount) return { ok: true, value: { kind: 'count', count: namedCount } };

  const numeral = NUMERAL.exec(entry)?.[0];
  if (!numeral) return createParseFailure(INVALID_TARGET);
  const amount = readNumeral(numeral, decimalMark, (meant) => entry.replace(numeral, meant));
  if (!amount.ok) return amount;
  const { value } = amount.value;
  const suffix = entry.slice(numeral.length).replaceAll('.', '').trim();

  if (COUNT_UNIT.test(suffix)) {
    return isPartCount(value)
      ? { ok: true, value: { kind: 'count', count: value } }
      : createParseFailure(`Split into 2 to ${MAX_PART_COUNT} parts`);
  }
  const isPart = (fraction: number): boolean => Math.min(fraction, 1 - fraction) >= MIN_FRACTION;
  if (suffix === '%' || (suffix === '' && numeral.includes('/'))) {
    const fraction = suffix === '%' ? value / 100 : value;
    return isPart(fraction)
      ? { ok: true, value: { kind: 'fraction', fraction } }
      : createParseFailure('A part must be between 0 and 100%');
  }
  if (suffix === '' && isPartCount(value)) {
    const labels = [`${value} parts`, `${value} ${areaSymbol(defaultUnit)}`];
    const choices = labels.map((label) => ({ label, text: label }));
    return { ok: false, reason: `${labels.join(' or ')}?`, choices };
  }

  const unit = suffix === '' ? defaultUnit : findAreaUnit(suffix);
  if (!unit) return createParseFailure(`“${suffix}” isn’t a unit of area`);
  const area = value * squareMetresPer(unit);
  return isPart(area / wholeArea)
    ? { ok: true, value: { kind: 'area', area } }
    : createParseFailure(
        `A part must be between 0 and ${formatArea(wholeArea, unit, decimalMark)}`,
      );
}
