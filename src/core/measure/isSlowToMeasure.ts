import type { Sheet } from '@/types/drawing.types';

/** Pairing a layer with its neighbours costs about as much as this many vertices. */
const LAYER_COST = 25;
/** In vertices. About 50 ms without a JIT. */
const MAX_BLOCKING_COST = 8000;

/** True if a first measurement of `sheets` should run in a task, and not during a render. */
export function isSlowToMeasure(sheets: readonly Sheet[]): boolean {
  let cost = 0;
  for (const { layers } of sheets) {
    for (const { vertices } of layers) {
      cost += LAYER_COST + vertices.length;
      if (cost > MAX_BLOCKING_COST) return true;
    }
  }
  return false;
}
