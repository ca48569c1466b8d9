import { createSignal } from '@/core/signal';
import type { Signal } from '@/types/signal.types';

/** Milliseconds to wait for each millisecond spent in `precompute`, which caps it at 10% of the time. */
const DELAY_PER_MILLISECOND = 9;

/**
 * Returns a signal that emits the values of `source` after passing each to `precompute`. While
 * `precompute` is slow, intermediate values are skipped. A null value is emitted immediately.
 */
export function throttleByCost<Value>(
  source: Signal<Value | null>,
  precompute: (value: Value) => void,
): Signal<Value | null> {
  const throttled = createSignal<Value | null>(null);
  let nextEmitTime = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitLatestValue(): void {
    const value = source.get();
    const startTime = performance.now();
    if (value !== null) precompute(value);
    const endTime = performance.now();
    nextEmitTime = endTime + (endTime - startTime) * DELAY_PER_MILLISECOND;
    throttled.set(value);
  }

  source.subscribe(() => {
    clearTimeout(timer);
    const delay = nextEmitTime - performance.now();
    if (source.get() === null || delay <= 0) emitLatestValue();
    else timer = setTimeout(emitLatestValue, delay);
  });
  return throttled;
}
