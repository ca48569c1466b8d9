import type { Feature, Geometry } from 'geojson';

import type { MapFeature } from '@/types/exchange.types';

import { printable } from '../wording';
import { listOf } from './corners';
import { typeOf } from './readFeatures';
import { PROJECTED, quote, Refusal } from './Refusal';

/** Files from before RFC 7946 may name their system. EPSG numbers most that are in degrees 4xxx. */
const IN_DEGREES = /CRS:?8[34]|WGS.?84$|\b(4\d{3}|6318|6668|7844)\b/i;

interface Member {
  crs?: { properties?: { name?: unknown; code?: unknown } };
  features?: unknown;
  geometry?: unknown;
}

function featuresIn(json: unknown): MapFeature[] {
  if (Array.isArray(json)) return json.flatMap(featuresIn);
  const { crs, features, geometry } = (json ?? {}) as Member;
  const system = crs?.properties?.name ?? crs?.properties?.code;
  if (system !== undefined && !IN_DEGREES.test(String(system))) {
    throw new Refusal(`It is in ${quote(String(system))}. ${PROJECTED}`);
  }
  if (features !== undefined) return featuresIn(listOf(features));
  if (geometry !== undefined || typeOf(json) === 'feature') return [json as Feature];
  return [{ type: 'Feature', properties: null, geometry: json as Geometry }];
}

/** Takes a feature collection, a feature, a bare geometry, or a list of them. */
export function readGeoJson(text: string): MapFeature[] {
  try {
    return featuresIn(JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new Refusal(`It isn't valid JSON: ${printable(error.message)}`);
    throw error;
  }
}
