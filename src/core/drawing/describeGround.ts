import { formatLength } from '@/core/units/format';
import type { Ground } from '@/types/drawing.types';
import type { DecimalMark } from '@/types/units.types';

/** What a project is drawn on, in a line or two. */
export function describeGround(ground: Ground, decimalMark: DecimalMark): string[] {
  if (ground.source === 'map') {
    const { formattedAddress, centerLat, centerLng } = ground.map;
    const place = `Map at ${centerLat.toFixed(5)}, ${centerLng.toFixed(5)}`;
    return formattedAddress ? [formattedAddress, place] : [place];
  }
  const { image, scale } = ground;
  const kind = image.pdfPage === null ? 'Image' : `PDF page ${image.pdfPage}`;
  return [
    `${kind}, ${image.widthPx} × ${image.heightPx} px`,
    scale
      ? `${formatLength(scale.metersPerPixel, scale.unit, decimalMark)} per pixel`
      : 'No scale yet',
  ];
}
