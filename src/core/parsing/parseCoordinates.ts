import { number, object } from 'yup';

import type { LatLng } from '@/types/geometry.types';
import type { Parsed } from '@/types/units.types';

import { checked } from './checked';
import { readAnglePair, type Angle, type Axis } from './readAngles';

export const DEGREE_LIMITS = { lat: 90, lng: 180 } as const;

function degreesUpTo(limit: number, name: string) {
  const reason = `${name} runs from −${limit} to ${limit}`;
  return number().required().min(-limit, reason).max(limit, reason);
}

const placeSchema = object({
  lat: degreesUpTo(DEGREE_LIMITS.lat, 'Latitude'),
  lng: degreesUpTo(DEGREE_LIMITS.lng, 'Longitude'),
});

/** Which of two angles comes first, where their letters or labels say. */
export function statedOrder([first, second]: readonly [Angle, Angle]): Axis | null {
  return first.axis ?? (second.axis && (second.axis === 'lat' ? 'lng' : 'lat'));
}

/** Null where both angles claim the same axis. */
export function placeOf(pair: readonly [Angle, Angle], usualOrder: Axis): LatLng | null {
  const [first, second] = pair;
  if (first.axis !== null && first.axis === second.axis) return null;
  return (statedOrder(pair) ?? usualOrder) === 'lat'
    ? { lat: first.degrees, lng: second.degrees }
    : { lat: second.degrees, lng: first.degrees };
}

/** A typed place. Latitude comes first, unless compass letters or labels say otherwise. */
export function parseCoordinates(text: string): Parsed<LatLng> {
  const pair = readAnglePair(text);
  if (!pair) return { ok: false, reason: 'Enter a latitude and a longitude, such as 51.5, -0.12' };
  const place = placeOf(pair, 'lat');
  if (!place) return { ok: false, reason: 'Give one north or south and one east or west' };
  return checked(placeSchema, place);
}
