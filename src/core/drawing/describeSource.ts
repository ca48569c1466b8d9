import { formatLength } from '@/core/units/format';
import type { SheetSource } from '@/types/drawing.types';
import type { DecimalMark } from '@/types/units.types';

/** What a sheet is drawn on, in a line or two. */
export function describeSource(sheet: SheetSource, decimalMark: DecimalMark): string[] {
  if (sheet.source === 'map') {
    const { formattedAddress, centerLat, centerLng } = sheet.map;
    const place = `Map at ${centerLat.toFixed(5)}, ${centerLng.toFixed(5)}`;
    return formattedAddress ? [formattedAddress, place] : [place];
  }
  if (sheet.source === 'grid') return ['Drawn from measurements'];
  const { image, scale } = sheet;
  const kind = image.pdfPage === null ? 'Image' : `PDF page ${image.pdfPage}`;
  return [
    `${kind}, ${image.widthPx} × ${image.heightPx} px`,
    scale
      ? `${formatLength(scale.metersPerPixel, scale.unit, decimalMark)} per pixel`
      : 'No scale yet',
  ];
}
