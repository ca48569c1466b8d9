import type { Feature, Geometry } from 'geojson';

import type { MapFeature } from '@/types/exchange.types';

import { printable } from '../wording';
import { requireArray } from './corners';
import { typeOf } from './readFeatures';
import { limitListed, limitSeparators, PROJECTED, quote, Refusal } from './Refusal';

/** Files from before RFC 7946 may name their system. EPSG numbers most that are in degrees 4xxx. */
const IN_DEGREES = /CRS:?8[34]|WGS.?84$|\b(4\d{3}|6318|6668|7844)\b/i;

/** More arrays and objects than a 50 MB export of sampled curves holds. */
const MAX_CONTAINER_COUNT = 2_000_000;

interface Member {
  crs?: { properties?: { name?: unknown; code?: unknown } };
  features?: unknown;
  geometry?: Member | null;
}

function collectFeatures(json: unknown): MapFeature[] {
  if (Array.isArray(json)) {
    limitListed(json.length);
    return json.flatMap(collectFeatures);
  }
  const { features, geometry, crs = geometry?.crs } = (json ?? {}) as Member;
  const system = crs?.properties?.name ?? crs?.properties?.code;
  if (system !== undefined && !IN_DEGREES.test(String(system))) {
    throw new Refusal(`It is in ${quote(String(system))}. ${PROJECTED}`);
  }
  if (features !== undefined) return collectFeatures(requireArray(features));
  if (geometry !== undefined || typeOf(json) === 'feature') return [json as Feature];
  return [{ type: 'Feature', properties: null, geometry: json as Geometry }];
}

/** Takes a feature collection, a feature, a bare geometry, or a list of them. */
export function readGeoJson(text: string): MapFeature[] {
  limitSeparators(text, /[[{]/, MAX_CONTAINER_COUNT);
  try {
    return collectFeatures(JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new Refusal(`It isn't valid JSON: ${printable(error.message)}`);
    throw error;
  }
}
