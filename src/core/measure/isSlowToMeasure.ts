import { getDeferredList } from '@/core/storage/deferredLists';
import type { Sheet } from '@/types/drawing.types';

/** Pairing a layer with its neighbours costs about as much as this many vertices. */
const LAYER_COST = 25;
/** In vertices. About 50 ms without a JIT. */
const MAX_BLOCKING_COST = 8000;
/** An estimate of the stored characters per unit of cost, for small layers, which cost the most. */
const CHARACTERS_PER_VERTEX_COST = 50;

function estimateCost(sheet: Sheet): number {
  const deferredLayers = getDeferredList(sheet, 'layers');
  if (deferredLayers) return deferredLayers.size / CHARACTERS_PER_VERTEX_COST;
  return sheet.layers.reduce((sum, { vertices }) => sum + LAYER_COST + vertices.length, 0);
}

/** True if a first measurement of `sheets` should run in a task, and not during a render. */
export function isSlowToMeasure(sheets: readonly Sheet[]): boolean {
  let cost = 0;
  for (const sheet of sheets) {
    cost += estimateCost(sheet);
    if (cost > MAX_BLOCKING_COST) return true;
  }
  return false;
}
