import { createSignal } from '@/core/signal';
import type { Device } from '@/types/device.types';

import { onBrowserBack } from './browserBack';
import { claimGestures } from './claimGestures';
import { claimSideSwipes } from './claimSideSwipes';
import { commonDevice } from './commonDevice';
import { onShortcut } from './keyboardShortcuts';

const TICK_MS = 8;

export function createBrowserDevice(): Device {
  const online = createSignal(navigator.onLine);
  window.addEventListener('online', () => online.set(true));
  window.addEventListener('offline', () => online.set(false));

  return {
    ...commonDevice(),
    online,
    hapticTick: () => void navigator.vibrate?.(TICK_MS),
    openSystemSettings: null,
    onShortcut,
    onBrowserBack,
    claimGestures,
    claimSideSwipes,
  };
}
