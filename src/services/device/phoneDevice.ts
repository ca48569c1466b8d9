import NetInfo from '@react-native-community/netinfo';
import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { createSignal } from '@/core/signal';
import type { Device } from '@/types/device.types';

import { commonDevice } from './commonDevice';

export function createPhoneDevice(): Device {
  const online = createSignal(true);
  // Left on, NetInfo polls a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));

  return {
    ...commonDevice(),
    online,
    hapticTick: () => void selectionAsync(),
    openSystemSettings: openSettings,
  };
}
