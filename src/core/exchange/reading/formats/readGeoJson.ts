import type { Crs, SourceFeature } from '@/types/import.types';

import { printable } from '../../wording';
import { loadStatedCrs } from '../crs/loadCrs';
import { limitListed, limitSeparators, ImportError } from '../ImportError';
import { asRecord, assertJsonDepth, getTypeName, requireArray } from '../json';

/** More arrays, or objects, than a 50 MB export of sampled curves holds. */
const MAX_CONTAINER_COUNT = 2_000_000;

type StatedFeature = SourceFeature & { crsStatement?: string };

/** Files from before RFC 7946 name their system in `crs`, on any object. */
function getCrsStatement(json: unknown): string | undefined {
  const { crs } = asRecord(json);
  if (typeof crs === 'string') return crs;
  const { name, code, urn, href } = asRecord(asRecord(crs).properties);
  const statement = name ?? code ?? urn ?? href;
  if (typeof statement !== 'string' && typeof statement !== 'number') return undefined;
  return /^\d+$/.test(String(statement)) ? `EPSG:${statement}` : String(statement);
}

function collectFeatures(json: unknown, outerCrs: string | undefined, depth = 0): StatedFeature[] {
  assertJsonDepth(depth);
  if (Array.isArray(json)) {
    limitListed(json.length);
    return json.flatMap((member) => collectFeatures(member, outerCrs, depth + 1));
  }
  const { features, geometry, properties, id } = asRecord(json);
  const crsStatement = getCrsStatement(geometry) ?? getCrsStatement(json) ?? outerCrs;
  if (features !== undefined) {
    return collectFeatures(requireArray(features), crsStatement, depth + 1);
  }
  if (geometry === undefined && getTypeName(json) !== 'feature') {
    return [{ attributes: {}, geometry: json, crsStatement }];
  }
  return [{ attributes: { id, ...asRecord(properties) }, geometry, crsStatement }];
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`It isn't valid JSON: ${printable((error as Error).message)}`);
  }
}

/** Takes a feature collection, a feature, a bare geometry, or a list of them. */
export async function readGeoJson(text: string): Promise<SourceFeature[]> {
  for (const bracket of '[{') limitSeparators(text, bracket, MAX_CONTAINER_COUNT);
  const features = collectFeatures(parseJson(text), undefined);
  const systems = new Map<string, Crs | null>();
  for (const feature of features) {
    const { crsStatement } = feature;
    if (!crsStatement) continue;
    if (!systems.has(crsStatement)) systems.set(crsStatement, await loadStatedCrs(crsStatement));
    feature.crs = systems.get(crsStatement);
  }
  return features;
}
