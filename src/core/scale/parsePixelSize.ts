import { tidyTyping } from '@/core/parsing/numeral';
import { readLength } from '@/core/parsing/parseLength';
import { parseNumber } from '@/core/parsing/parseNumber';
import { unitNamed } from '@/core/parsing/unitNames';
import { metresPer } from '@/core/units/convert';
import type { StatedPixelSize } from '@/types/pictures.types';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark, LengthUnit } from '@/types/units.types';

import { describeRangeError } from './scaleFromLine';

/** 300 dpi, 118 px/cm or 9.35 pixels per µm. */
const RESOLUTION = /^(.+?) ?(?:[dp]pi|(?:px|pixels?|dots)(?:\/| per )(\S+))$/;
const PER_PIXEL = /(?:\/| per )(?:px|pixel)$/;

interface PixelSize {
  metres: number;
  unit: LengthUnit;
}

function readResolution(
  [entry, countText, unitName = 'in']: RegExpExecArray,
  decimalMark: DecimalMark,
): Reading<PixelSize> {
  const count = parseNumber(countText, decimalMark);
  const unit = unitNamed(unitName);
  if (!count.ok) {
    const choices = count.choices?.map(({ label, text }) => ({
      label,
      text: entry.replace(countText, text),
    }));
    return { ...count, choices };
  }
  if (!unit) return { ok: false, reason: `“${unitName}” isn’t a unit of length` };
  if (count.value <= 0) return { ok: false, reason: 'A resolution must be greater than 0' };
  // Scanners state dots per inch in every country, and what they scan is read in millimetres.
  return {
    ok: true,
    value: { metres: metresPer(unit) / count.value, unit: unit === 'in' ? 'mm' : unit },
  };
}

/** The length of one pixel, typed as a length or as a resolution. */
export function parsePixelSize(
  text: string,
  unit: LengthUnit,
  decimalMark: DecimalMark,
): Reading<PixelSize> {
  const entry = tidyTyping(text);
  const resolution = RESOLUTION.exec(entry);
  const size = resolution
    ? readResolution(resolution, decimalMark)
    : readLength(entry.replace(PER_PIXEL, ''), unit, decimalMark);
  const reason = size.ok && describeRangeError(size.value.metres);
  return reason ? { ok: false, reason } : size;
}

/** Writes a file's pixel size so that `parsePixelSize` reads it back. */
export function formatPixelSize(
  { metres, kind }: StatedPixelSize,
  decimalMark: DecimalMark,
): string {
  const formatValue = (value: number, figures: number): string =>
    String(Number(value.toPrecision(figures))).replace('.', decimalMark);
  // A PNG stores whole pixels per metre, so 300 dpi comes back as 299.9994.
  if (kind === 'resolution') return `${formatValue(metresPer('in') / metres, 4)} dpi`;
  const unit =
    (['m', 'mm'] as const).find((name) => metres >= metresPer(name)) ??
    (metres >= 1e-8 ? 'µm' : 'nm');
  return `${formatValue(metres / metresPer(unit), 6)} ${unit} per pixel`;
}
