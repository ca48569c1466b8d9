import type { KeyValueStore } from '@/types/storage.types';

/** Runs jobs one after another. One that fails does not stop the next. */
export function createQueue(): KeyValueStore['runExclusive'] {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
