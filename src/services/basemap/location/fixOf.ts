import type { Fix } from '@/types/basemap.types';

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export const fixOf = ({ coords: { latitude, longitude, accuracy }, timestamp }: Reading): Fix => ({
  lat: latitude,
  lng: longitude,
  // Android gives 0, and iOS a negative number, for an accuracy that is not known.
  accuracy: accuracy !== null && accuracy > 0 ? accuracy : null,
  takenAt: timestamp,
});
