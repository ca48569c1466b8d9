import { createSignal } from '@/core/signal';
import type { Signal } from '@/types/signal.types';

/** Figures that change more often than this cannot be read. */
const MIN_INTERVAL_MS = 100;
/** On a device whose frames are slow, the interval alone would add a render to most of them. */
const MIN_INTERVAL_CHANGES = 5;
/** The interval for each millisecond of `precompute`, which keeps it to 2% of the time. */
const INTERVAL_PER_COST = 50;
/** `source` is at rest once it has been unchanged for this long. */
const MIN_REST_MS = 60;
const REST_PER_COST = 3;
/** A slow frame is no rest, so the delay also grows with the time between two changes… */
const REST_PER_FRAME = 2;
/** …unless that time is so long that it was a pause. */
const MAX_FRAME_MS = 150;

/**
 * Returns a signal that emits values of `source` after passing each to `precompute`: at intervals
 * that grow with its cost, and as soon as `source` is at rest. A null value is emitted immediately.
 * While `source` keeps changing, a value is emitted one change after it was precomputed, so that no
 * frame pays for both computing and rendering it. Without `precompute`, there is no such delay.
 */
export function throttleByCost<Value>(
  source: Signal<Value | null>,
  precompute?: (value: Value) => void,
): Signal<Value | null> {
  const throttled = createSignal<Value | null>(null);
  let costMs = 0;
  let nextComputeTime = 0;
  let changesUntilCompute = 0;
  let lastChangeTime: number | null = null;
  let precomputed: Value | null = null;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function precomputeValue(value: Value): void {
    const startTime = performance.now();
    precompute?.(value);
    const endTime = performance.now();
    // A cache hit, as on the first frame of a touch, must not reset the estimate.
    costMs = Math.max(endTime - startTime, costMs / 2);
    nextComputeTime = endTime + Math.max(MIN_INTERVAL_MS, costMs * INTERVAL_PER_COST);
    changesUntilCompute = MIN_INTERVAL_CHANGES;
    precomputed = value;
  }

  function emitValue(value: Value | null): void {
    precomputed = null;
    throttled.set(value);
  }

  function handleRest(value: Value): void {
    if (value !== precomputed) precomputeValue(value);
    emitValue(value);
  }

  function handleChange(value: Value): void {
    const frameMs = lastChangeTime === null ? 0 : performance.now() - lastChangeTime;
    changesUntilCompute--;
    if (precomputed !== null) {
      emitValue(precomputed);
    } else if (changesUntilCompute <= 0 && performance.now() >= nextComputeTime) {
      precomputeValue(value);
      if (!precompute) emitValue(value);
    }
    lastChangeTime = performance.now();
    const frameRestMs = frameMs <= MAX_FRAME_MS ? frameMs * REST_PER_FRAME : 0;
    const restMs = Math.max(MIN_REST_MS, costMs * REST_PER_COST, frameRestMs);
    restTimer = setTimeout(handleRest, restMs, value);
  }

  source.subscribe(() => {
    clearTimeout(restTimer);
    const value = source.get();
    if (value !== null) return handleChange(value);
    changesUntilCompute = 0;
    lastChangeTime = null;
    emitValue(null);
  });
  return throttled;
}
