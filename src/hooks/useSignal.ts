import { useSyncExternalStore } from 'react';

import type { Signal } from '@/types/signal.types';

export const useSignal = <Value>(signal: Signal<Value>): Value =>
  useSyncExternalStore(signal.subscribe, signal.get);

/** Renders again only when the picked part changes, so `pick` must not build a new object. */
export const useSignalPart = <Value, Part>(
  signal: Signal<Value>,
  pick: (value: Value) => Part,
): Part => useSyncExternalStore(signal.subscribe, () => pick(signal.get()));
