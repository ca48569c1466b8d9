import { throttleByCost } from '@/controllers/canvas/throttleByCost';
import { createSignal } from '@/core/signal';

jest.useFakeTimers();

function createThrottledSignal(costMs) {
  const source = createSignal(null);
  const throttled = throttleByCost(source, () => jest.advanceTimersByTime(costMs));
  const emitted = [];
  throttled.subscribe(() => emitted.push(throttled.get()));

  function runFrames(frameCount, frameMs = 20) {
    for (let frame = 1; frame <= frameCount; frame++) {
      source.set(frame);
      jest.advanceTimersByTime(frameMs);
    }
  }
  return { source, emitted, runFrames };
}

afterEach(() => jest.clearAllTimers());

test('emits every 100 ms when the computation is cheap', () => {
  const { emitted, runFrames } = createThrottledSignal(1);
  runFrames(12);
  expect(emitted).toEqual([1, 6, 11]);
});

test('emits less often when the computation is slow', () => {
  const { emitted, runFrames } = createThrottledSignal(20);
  runFrames(60);
  expect(emitted).toEqual([1, 51]);
});

test('emits on only every fifth frame when frames are slow', () => {
  const { emitted, runFrames } = createThrottledSignal(1);
  runFrames(12, 80);
  expect(emitted).toEqual([1, 6, 11]);
});

test('does not emit a value in the frame that computes it', () => {
  const { emitted, runFrames } = createThrottledSignal(1);
  runFrames(1);
  expect(emitted).toEqual([]);
});

test('emits a computed value when no other follows it', () => {
  const { emitted, runFrames } = createThrottledSignal(1);
  runFrames(1);
  jest.advanceTimersByTime(60);
  expect(emitted).toEqual([1]);
});

test('does not emit a value from before a null', () => {
  const { source, emitted } = createThrottledSignal(1);
  for (const value of [1, null, 2]) source.set(value);
  jest.advanceTimersByTime(60);
  expect(emitted).toEqual([2]);
});

test('emits the latest value once the source is at rest', () => {
  const { emitted, runFrames } = createThrottledSignal(20);
  runFrames(3);
  jest.advanceTimersByTime(60);
  expect(emitted).toEqual([1, 3]);
});

test('emits null immediately and drops the pending value', () => {
  const { source, emitted } = createThrottledSignal(20);
  for (const value of [1, 2, null]) source.set(value);
  expect(emitted).toEqual([1, null]);
  expect(jest.getTimerCount()).toBe(0);
});
