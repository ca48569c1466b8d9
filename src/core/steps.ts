import type { Steps } from '@/types/tasks.types';

/** A batch of this many points takes a few milliseconds without a JIT. */
export const POINTS_PER_STEP = 1000;

/** As `Array.map`, with a step that reports the progress after every `batchSize` items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  batchSize = 1,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(mapItem(items[index], index));
    if (results.length % batchSize === 0) yield results.length / items.length;
  }
  return results;
}

/** Runs `steps`, and reports their progress from 0 to 1 as `start` to `end`. It never decreases. */
export function* scaleProgress<Result>(
  start: number,
  end: number,
  steps: Steps<Result>,
): Steps<Result> {
  let fraction = 0;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (step.value && step.value > fraction) fraction = step.value;
    yield start + fraction * (end - start);
  }
  yield end;
  return step.value;
}

/** Runs the steps of each item in turn. Each item has an equal share of the progress. */
export function* chainSteps<Item, Result>(
  items: readonly Item[],
  createSteps: (item: Item, index: number) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    const steps = createSteps(items[index], index);
    results.push(yield* scaleProgress(index / items.length, (index + 1) / items.length, steps));
  }
  return results;
}
