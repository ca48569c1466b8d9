import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Signal } from '@/types/signal.types';

const identity = <Value>(value: Value): Value => value;

/** Sends each value of `signal` to the UI thread. `toPlainData` must keep its identity. */
export function useSharedSignal<Value>(
  signal: Signal<Value>,
  toPlainData: (value: Value) => Value = identity,
): SharedValue<Value> {
  const sharedValue = useSharedValue(toPlainData(signal.get()));
  useLayoutEffect(() => {
    const sendValue = (): void => sharedValue.set(toPlainData(signal.get()));
    sendValue();
    return signal.subscribe(sendValue);
  }, [sharedValue, signal, toPlainData]);
  return sharedValue;
}
