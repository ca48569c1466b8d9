import type { Scheduler } from '@/types/tasks.types';

const UNUSED_KEY = 'yield';

/** Yields with a round trip to the store, which also completes while the app is in the background. */
export const createStorageScheduler = (readKey: (key: string) => Promise<unknown>): Scheduler => ({
  now: () => performance.now(),
  yieldToEventLoop: async () => void (await Promise.allSettled([readKey(UNUSED_KEY)])),
});
