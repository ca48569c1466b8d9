import { createSignal } from '@/core/signal';
import type { Locator, WatchLocation, Whereabouts } from '@/types/basemap.types';

const OFF: Whereabouts = { isOn: false, fix: null, problem: null };

/** One watch on the receiver, shared by the capture button, the accuracy chip and the marker. */
export function createLocator(watch: WatchLocation): Locator {
  const { get, set, subscribe } = createSignal(OFF);
  let stopWatching: (() => void) | undefined;
  let run = 0;

  function endRun(): void {
    run++;
    stopWatching?.();
    stopWatching = undefined;
  }

  return {
    get,
    subscribe,
    start() {
      endRun();
      const thisRun = run;
      const report = (news: Partial<Whereabouts>): void => {
        if (thisRun === run) set({ ...get(), isOn: true, problem: null, ...news });
      };
      report({});
      stopWatching = watch(
        (fix) => report({ fix }),
        (problem) => report({ fix: null, problem }),
      );
    },
    stop() {
      endRun();
      set(OFF);
    },
  };
}
