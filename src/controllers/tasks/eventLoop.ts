import type { Scheduler } from '@/types/tasks.types';

/** Lets a progress indicator reach the screen before long work holds the thread. */
export const waitForPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export const EVENT_LOOP_SCHEDULER: Scheduler = {
  now: () => performance.now(),
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve)),
};
