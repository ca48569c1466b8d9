import { sumOf } from '@/core/results/statisticsOf';
import { countHiddenLayers } from '@/core/storage/summariseSheets';
import type { Project, Sheet } from '@/types/drawing.types';

import { counted } from './wording';

/** Returns sentences on the sheets and layers that some formats include and others leave out. */
export function describeExportScope({ sheets }: Project, sheet: Sheet): string[] {
  const hiddenCount = sumOf(sheets, countHiddenLayers);
  const includingFormats =
    sheet.source === 'map' && countHiddenLayers(sheet) > 0
      ? 'the report’s table, CSV, GeoJSON and KML'
      : 'the report’s table and the CSV';
  return [
    sheets.length > 1 &&
      `The PDF report and the CSV cover all ${sheets.length} sheets. A drawing shows “${sheet.name}”.`,
    hiddenCount > 0 &&
      `${counted(hiddenCount, 'hidden layer is', 'hidden layers are')} left out of the drawings and DXF, but included in ${includingFormats}, marked as hidden.`,
  ].filter((sentence) => sentence !== false);
}
