import { isCounted, measureLayersInSteps } from '@/core/measure/measureLayers';
import { measureSheetInSteps } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Sheet } from '@/types/drawing.types';
import type { ProjectWarning, SheetSummary } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

import { getDeferredList } from './deferredLists';

/** A larger sheet's overlap is reported only if it is cached, so that no save waits for it. */
const MAX_LAYERS_TO_INTERSECT = 200;

const storedSummaries = new WeakMap<Sheet, SheetSummary>();

/** Each of `summaries` stands for the sheet at its index while that sheet's layers are deferred. */
export function setStoredSummaries(sheets: Sheet[], summaries: SheetSummary[]): void {
  sheets.forEach((sheet, index) => storedSummaries.set(sheet, summaries[index]));
}

const getStoredSummary = (sheet: Sheet): SheetSummary | undefined =>
  getDeferredList(sheet, 'layers') && storedSummaries.get(sheet);

/** Empty layers are not counted. It parses no sheet that has a stored summary. */
export const countHiddenLayers = (sheet: Sheet): number =>
  getStoredSummary(sheet)?.hiddenLayerCount ??
  sheet.layers.filter(({ visible, vertices }) => !visible && vertices.length > 0).length;

function* summariseSheet(sheet: Sheet): Steps<SheetSummary> {
  const storedSummary = getStoredSummary(sheet);
  if (storedSummary) return storedSummary;

  const layerFacts = {
    hasCountedLayers: sheet.layers.some(isCounted),
    hiddenLayerCount: countHiddenLayers(sheet),
  };
  const warnings: ProjectWarning[] = [];
  if (!getSurface(sheet).hasScale) return { area: null, ...layerFacts, warnings };

  if (sheet.layers.length <= MAX_LAYERS_TO_INTERSECT) yield* measureSheetInSteps(sheet);
  const { total, measurements, figures } = yield* measureLayersInSteps(sheet);
  if (measurements.some((each) => each.layer.visible && each.figures.crossesItself))
    warnings.push('crossing');
  if (figures && figures.overlap > 0) warnings.push('overlap');
  return { area: total, ...layerFacts, warnings };
}

/** Returns an empty list if a sheet cannot be measured, because the project must still be saved. */
export function* summariseSheetsInSteps(sheets: Sheet[]): Steps<SheetSummary[]> {
  try {
    const summaries: SheetSummary[] = [];
    for (const sheet of sheets) summaries.push(yield* summariseSheet(sheet));
    return summaries;
  } catch {
    return [];
  }
}
