import { LIMITS } from '@/constants/limits';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { getDeferredList } from '@/core/storage/deferredLists';
import type { UndoStep } from '@/types/history.types';

/** In characters of JSON. The largest import takes about 44 million. */
const MAX_HISTORY_SIZE = 64_000_000;

/** The items of these lists are about equally large, so the first stands for all. */
const UNIFORM_LISTS = ['vertices', 'segments'];
const SCALAR_SIZE = 20;

function estimateJsonSize(value: unknown, key: unknown): number {
  if (typeof value === 'string') return value.length;
  if (typeof value !== 'object' || value === null) return SCALAR_SIZE;
  if (Array.isArray(value) && UNIFORM_LISTS.includes(String(key))) {
    return value.length * JSON.stringify(value[0] ?? null).length;
  }
  let size = 0;
  for (const name of Object.keys(value)) size += name.length + estimateFieldSize(value, name);
  return size;
}

const estimateFieldSize = (parent: object, name: string, key: unknown = name): number =>
  getDeferredList(parent, name)?.size ?? estimateJsonSize(Reflect.get(parent, name), key);

function estimateStepSize({ changes }: UndoStep): number {
  let size = 0;
  for (const change of changes) {
    size +=
      'removed' in change
        ? estimateFieldSize(change, 'removed', change.path.at(-1)) +
          estimateFieldSize(change, 'inserted', change.path.at(-1))
        : estimateJsonSize(change, null);
  }
  return size;
}

const stepSizes = new WeakMap<UndoStep, number>();

/** Drops the oldest steps beyond the limits of count and size. The newest step always stays. */
export function limitSteps(steps: readonly UndoStep[]): UndoStep[] {
  const keptSteps: UndoStep[] = [];
  let size = 0;
  for (const step of steps.slice(-LIMITS.undoSteps).reverse()) {
    size += getOrCompute(stepSizes, step, () => estimateStepSize(step));
    if (size > MAX_HISTORY_SIZE && keptSteps.length > 0) break;
    keptSteps.unshift(step);
  }
  return keptSteps;
}
