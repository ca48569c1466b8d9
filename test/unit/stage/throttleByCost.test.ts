import { createSignal } from '@/core/signal';
import { throttleByCost } from '@/hooks/canvas/throttleByCost';

jest.useFakeTimers();

function createThrottledSignal(costMs) {
  const source = createSignal(null);
  const throttled = throttleByCost(source, () => jest.advanceTimersByTime(costMs));
  const emitted = [];
  throttled.subscribe(() => emitted.push(throttled.get()));
  return { source, emitted };
}

test('emits every frame when the computation takes 1 ms', () => {
  const { source, emitted } = createThrottledSignal(1);
  for (const value of [1, 2, 3]) {
    source.set(value);
    jest.advanceTimersByTime(15);
  }
  expect(emitted).toEqual([1, 2, 3]);
});

test('skips to the latest value when the computation is slow', () => {
  const { source, emitted } = createThrottledSignal(20);
  for (const value of [1, 2, 3]) source.set(value);
  jest.runAllTimers();
  expect(emitted).toEqual([1, 3]);
});

test('emits null immediately and drops the pending value', () => {
  const { source, emitted } = createThrottledSignal(20);
  for (const value of [1, 2, null]) source.set(value);
  expect(emitted).toEqual([1, null]);
  expect(jest.getTimerCount()).toBe(0);
});
