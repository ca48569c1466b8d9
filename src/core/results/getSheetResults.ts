import { getLayerMaterials } from '@/core/materials/materialBasis';
import { isSignificantOverlap } from '@/core/measure/findOverlaps';
import { isCounted, measureSheetInSteps } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import { runSteps } from '@/core/tasks';
import type { Sheet } from '@/types/drawing.types';
import type { LayerResult, SheetResults } from '@/types/figures.types';
import type { Material } from '@/types/materials.types';
import type { Steps } from '@/types/tasks.types';

import { getLayerFigures } from './getLayerFigures';
import { getStatistics, sumOf } from './statisticsOf';

function* computeSheetResults(sheet: Sheet, materials: readonly Material[]): Steps<SheetResults> {
  const { total, covers, overlap } = yield* measureSheetInSteps(sheet);
  const rows: LayerResult[] = [];
  for (const layer of sheet.layers) {
    if (layer.vertices.length === 0) continue;
    rows.push({
      layer,
      isCounted: isCounted(layer),
      spansScales: getLayerScale(sheet, layer).spansScales,
      materials: getLayerMaterials(layer, materials),
      ...getLayerFigures(sheet, layer),
    });
    yield rows.length / sheet.layers.length;
  }
  const countedRows = rows.filter((row) => row.isCounted);
  return {
    sheet,
    hasScale: getSurface(sheet).hasScale,
    rows,
    totals: {
      net: total,
      gross: sumOf(countedRows, ({ gross }) => gross),
      surface: sumOf(countedRows, ({ surface }) => surface),
      perimeter: sumOf(countedRows, ({ edgeLength }) => edgeLength),
      covers: isSignificantOverlap(Math.abs(total - (covers ?? total)), total) ? covers : null,
      overlap,
    },
    statistics: getStatistics(countedRows),
  };
}

const cachedResults = new WeakMap<
  Sheet,
  { materials: readonly Material[]; results: SheetResults }
>();

/** Returns a row for each drawn layer of `sheet`, and their subtotal. */
export function* getSheetResultsInSteps(
  sheet: Sheet,
  materials: readonly Material[] = [],
): Steps<SheetResults> {
  const cached = cachedResults.get(sheet);
  if (cached?.materials === materials) return cached.results;
  const results = yield* computeSheetResults(sheet, materials);
  cachedResults.set(sheet, { materials, results });
  return results;
}

export const getSheetResults = (sheet: Sheet, materials?: readonly Material[]): SheetResults =>
  runSteps(getSheetResultsInSteps(sheet, materials));
