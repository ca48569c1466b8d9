import { lengthUnitOf } from '@/core/units/convert';
import type { ImageSheet } from '@/types/drawing.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Scale, ScaleEntry, ScaleWay } from '@/types/scale.types';
import type { DecimalMark, Notation } from '@/types/units.types';

import { paperPerPixel } from './proposeScale';

/** The tabs that make sense for a picture, with the spec's line first. */
export function waysFor({ pageSize, straightening }: ImageSource): ScaleWay[] {
  if (pageSize) return ['line', 'printed', 'check'];
  return straightening ? ['line', 'straighten', 'check'] : ['line', 'pixel', 'straighten', 'check'];
}

function restoreEntry(scale: Scale, image: ImageSource, decimalMark: DecimalMark): ScaleEntry {
  if (scale.rectangle)
    return { marks: scale.rectangle.corners, text: '', unit: scale.rectangle.unit };
  const { method, p1, p2, unit, knownLength, metersPerPixel } = scale;
  const write = (value: number): string =>
    String(Number(value.toFixed(6))).replace('.', decimalMark);
  const paper = paperPerPixel(image);
  const derivedText =
    method === 'printed' && paper ? `1:${write(metersPerPixel / paper)}` : write(knownLength);
  return {
    marks: method === 'line' ? [p1, p2] : [],
    text: scale.text ?? derivedText,
    unit,
  };
}

/** Every tab starts empty, except the one that set the present scale. */
export function openingEntries(
  sheet: ImageSheet,
  notation: Notation,
): Record<ScaleWay, ScaleEntry> {
  const { scale, image } = sheet;
  const empty: ScaleEntry = {
    marks: [],
    text: '',
    unit: lengthUnitOf(notation.leadingUnit),
  };
  return {
    line: empty,
    printed: empty,
    straighten: empty,
    check: { ...empty, unit: scale?.unit ?? empty.unit },
    pixel: { ...empty, unit: 'µm' },
    ...(scale && { [scale.method]: restoreEntry(scale, image, notation.decimalMark) }),
  };
}
