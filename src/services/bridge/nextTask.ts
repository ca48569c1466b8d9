import type { Scheduler } from '@/types/tasks.types';

/** Lets waiting touches and messages be handled. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export const HOST_SCHEDULER: Scheduler = {
  now: () => performance.now(),
  yieldToEventLoop: nextTask,
};
