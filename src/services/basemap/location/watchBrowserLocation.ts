import type { WatchLocation } from '@/types/basemap.types';

import { fixOf } from './fixOf';

/** expo-location's web watch neither asks for high accuracy nor reports errors. */
export const watchBrowserLocation: WatchLocation = (onFix, onProblem) => {
  const watch = navigator.geolocation.watchPosition(
    (reading) => onFix(fixOf(reading)),
    (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
