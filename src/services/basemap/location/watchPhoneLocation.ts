import {
  Accuracy,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';

import type { WatchLocation } from '@/types/basemap.types';

import { fixOf } from './fixOf';

/** Fixes keep coming while the user stands still on a corner. */
const EVERY_SECOND = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

export const watchPhoneLocation: WatchLocation = (onFix, onProblem) => {
  const handleFailure = (): void => onProblem('unavailable');

  async function subscribe(): Promise<LocationSubscription | void> {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return onProblem('denied');
    return watchPositionAsync(EVERY_SECOND, (reading) => onFix(fixOf(reading)), handleFailure);
  }

  const subscribed = subscribe().catch(handleFailure);
  return () => void subscribed.then((subscription) => subscription?.remove());
};
