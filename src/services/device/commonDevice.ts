import countryToCurrency from 'country-to-currency';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { v4 as uuid } from 'uuid';

import type { AppExtra, Device } from '@/types/device.types';

/** Browsers do not report `measurementSystem`. */
const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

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

/** `Locale.currencyCode` is always null in a browser, so the region decides on every platform. */
function getRegionCurrency(): string {
  const currencies: Partial<Record<string, string>> = countryToCurrency;
  return currencies[getLocales()[0].regionCode ?? ''] ?? 'USD';
}

export const commonDevice = (): Pick<
  Device,
  'extra' | 'decimalMark' | 'currency' | 'unitSystem' | 'newId' | 'now'
> => ({
  extra: Constants.expoConfig?.extra as AppExtra,
  decimalMark: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
  unitSystem: IMPERIAL_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'imperial' : 'metric',
  currency: getRegionCurrency(),
  newId,
  now: () => new Date(),
});
