import { describeSource } from '@/core/drawing/describeSource';
import { formatScale } from '@/core/scale/formatScale';
import { formatSheetDate } from '@/core/sheets/sheetDate';
import { metresPer } from '@/core/units/convert';
import { formatLength } from '@/core/units/format';
import type { ImageSheet, Sheet, SheetSource } from '@/types/drawing.types';
import type { DecimalMark, Notation } from '@/types/units.types';

/** A map sheet keeps the last place that was looked at, which may be far from its shapes. */
function getDrawnSite(sheet: Sheet): SheetSource {
  const corner = sheet.layers.find(({ vertices }) => vertices.length > 0)?.vertices[0];
  if (sheet.source !== 'map' || !corner || !('lat' in corner)) return sheet;
  return { source: 'map', map: { ...sheet.map, centerLat: corner.lat, centerLng: corner.lng } };
}

/** A pixel size means something only to the reader of a micrograph. */
function describeScale({ scale, image }: ImageSheet, decimalMark: DecimalMark): string {
  if (!scale) return 'No scale yet';
  const { method, unit, knownLength } = scale;
  if (image.pageSize) return `Original scale ${formatScale(scale, image, decimalMark)}`;
  if (method === 'pixel' || unit === 'nm' || unit === 'µm') {
    return formatScale(scale, image, decimalMark);
  }
  const length = formatLength(knownLength * metresPer(unit), unit, decimalMark);
  return `Scaled from a known length of ${length}`;
}

function describeSheetSource(sheet: Sheet, decimalMark: DecimalMark): string[] {
  if (sheet.source !== 'image') return describeSource(getDrawnSite(sheet), decimalMark);
  const { pdfPage } = sheet.image;
  const scale = describeScale(sheet, decimalMark);
  return pdfPage === null ? [scale] : [`PDF page ${pdfPage}`, scale];
}

/** Such as "14 Mar 2027 · PDF page 2 · Original scale 1:50". */
export function formatSheetDetails(sheet: Sheet, { decimalMark }: Notation): string {
  const details = describeSheetSource(sheet, decimalMark);
  return (sheet.date ? [formatSheetDate(sheet.date), ...details] : details).join(' · ');
}
