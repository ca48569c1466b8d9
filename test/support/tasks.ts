import { createTaskContext } from '@/core/tasks';

/** Yields at every checkpoint, and is cancelled at the yield numbered `cancelAtYield`. */
export function createTestTask(cancelAtYield = Infinity) {
  const controller = new AbortController();
  const fractions: number[] = [];
  let time = 0;
  let yieldCount = 0;
  const scheduler = {
    now: () => (time += 1000),
    async yieldToEventLoop() {
      if (++yieldCount >= cancelAtYield) controller.abort();
    },
  };
  const recordFraction = (fraction: number) => void fractions.push(fraction);
  return { ...createTaskContext(scheduler, controller.signal, recordFraction), fractions };
}
