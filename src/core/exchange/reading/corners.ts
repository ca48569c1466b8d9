import { longitudeNear } from '@/core/geometry/sphere';
import { DEGREE_LIMITS } from '@/core/parsing/parseCoordinates';
import { readAngle } from '@/core/parsing/readAngles';
import type { FoundShape } from '@/types/exchange.types';
import type { LatLng } from '@/types/geometry.types';

import { PROJECTED, quote, Refusal } from './Refusal';

export const FEWEST_CORNERS = 3;

const isSamePosition = (a: LatLng, b: LatLng): boolean => a.lat === b.lat && a.lng === b.lng;

export const withoutRepeats = (places: readonly LatLng[]): LatLng[] =>
  places.filter((place, index) => index === 0 || !isSamePosition(place, places[index - 1]));

/** A closed area, whether or not its last place repeats the first. */
export function areaThrough(places: readonly LatLng[], name: string): FoundShape {
  const corners = withoutRepeats(places);
  if (corners.length > 1 && isSamePosition(corners[0], corners[corners.length - 1])) corners.pop();
  return { name, corners, role: 'area', closed: true };
}

export function requireArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  if (value === undefined) throw new Refusal('One of its shapes has no coordinates.');
  throw new Refusal(`It has ${quote(JSON.stringify(value))} where a list belongs.`);
}

const degreesOf = (value: unknown): unknown =>
  typeof value === 'string' ? readAngle(value)?.degrees : value;

/** A GeoJSON position. Web maps and Pacific data let longitudes run on past 180°. */
export function placeAt(position: unknown): LatLng {
  const pair = requireArray(position);
  const lng = degreesOf(pair[0]);
  const lat = degreesOf(pair[1]);
  if (typeof lng !== 'number' || typeof lat !== 'number') {
    throw new Refusal(`${quote(JSON.stringify(pair))} isn't a longitude and a latitude.`);
  }
  if (Math.abs(lat) <= DEGREE_LIMITS.lat && Math.abs(lng) <= 2 * DEGREE_LIMITS.lng) {
    return { lat, lng: longitudeNear(lng, 0) };
  }
  const isSwapped = Math.abs(lng) <= DEGREE_LIMITS.lat && Math.abs(lat) <= DEGREE_LIMITS.lng;
  const remedy = isSwapped ? 'This format puts the longitude first.' : PROJECTED;
  throw new Refusal(`${quote(`${lng}, ${lat}`)} is off the globe. ${remedy}`);
}
