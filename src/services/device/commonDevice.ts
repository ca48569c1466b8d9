import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { v4 as uuid } from 'uuid';

import type { AppExtra, Device } from '@/types/device.types';

const ID_BYTES = 16;

// On a phone each draw is a native call, and one import can need 200,000 ids.
const pool = new Uint8Array(ID_BYTES * 1024);
let used = pool.length;

function newId(): string {
  if (used === pool.length) {
    crypto.getRandomValues(pool);
    used = 0;
  }
  used += ID_BYTES;
  return uuid({ random: pool.subarray(used - ID_BYTES, used) });
}

export const commonDevice = (): Pick<Device, 'extra' | 'decimalMark' | 'newId' | 'now'> => ({
  extra: Constants.expoConfig?.extra as AppExtra,
  decimalMark: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
  newId,
  now: () => new Date(),
});
