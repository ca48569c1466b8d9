import { ensureString } from 'ensure-string';

import { MAX_LATITUDE } from '@/core/surfaces/mercator';
import type { Ask, Findings, FoundShape, MapFeature } from '@/types/exchange.types';
import type { Parsed } from '@/types/units.types';

import { counted } from '../wording';
import { FEWEST_CORNERS } from './corners';
import { readCornerList } from './readCornerList';
import { readFeatures } from './readFeatures';
import { readGeoJson } from './readGeoJson';
import { readXml } from './readXml';
import { limitVertices, Refusal } from './Refusal';
import { isArchive, unpackKmz } from './unpackKmz';

const CODE_FENCE = /^```\w*/gm;
const FORMAT_NAMES = 'GeoJSON, KML, KMZ, GPX or CSV';
/** A PDF signature, or more control characters than a stray one in a name. */
const BINARY_PREFIX = /^%PDF|([\0-\b][^\0-\b]*){4}/;
const PREFIX_LENGTH = 1024;

function readSource(source: string | Uint8Array, ask: Ask): Promise<Findings> {
  const shapesOf = (features: MapFeature[]) => readFeatures(features, ask);
  const isTyped = typeof source === 'string';
  if (!isTyped && isArchive(source)) {
    return shapesOf(unpackKmz(source).flatMap((file) => readXml(ensureString(file).trim())));
  }
  const text = ensureString(source).replace(CODE_FENCE, '');
  if (text.trim() === '') throw new Refusal('It is empty.');
  if (/^\s*</.test(text)) return shapesOf(readXml(text.trim()));
  if (/^\s*(\[\s*)?\{/.test(text) || /"coordinates"\s*:/.test(text)) {
    return shapesOf(readGeoJson(text.trim()));
  }
  if (BINARY_PREFIX.test(text.slice(0, PREFIX_LENGTH))) {
    throw new Refusal(`It is not ${FORMAT_NAMES}.`);
  }
  return readCornerList(text, isTyped, ask);
}

const isSliver = ({ closed, corners }: FoundShape): boolean =>
  closed && corners.length < FEWEST_CORNERS;

const isPolar = ({ corners }: FoundShape): boolean =>
  corners.some(({ lat }) => Math.abs(lat) > MAX_LATITUDE);

const UNUSABLE = [
  { applies: isSliver, why: `with fewer than ${FEWEST_CORNERS} corners` },
  { applies: isPolar, why: `past ${Math.floor(MAX_LATITUDE)}° of latitude, where the map ends` },
];

function usablePart(found: Findings): Findings {
  limitVertices(found.shapes.reduce((sum, { corners }) => sum + corners.length, 0));
  let { shapes, skipped } = found;
  for (const { applies, why } of UNUSABLE) {
    const unusable = new Set<FoundShape | undefined>(shapes.filter(applies));
    if (unusable.size === 0) continue;
    skipped = [...skipped, `${counted(unusable.size, 'shape')} ${why}`];
    shapes = shapes.filter((shape) => !unusable.has(shape) && !unusable.has(shape.cutFrom));
  }
  if (shapes.some(({ corners }) => corners.length > 0)) return { shapes, skipped };
  const last = skipped.at(-1);
  throw new Refusal(`It holds nothing to measure${last ? `, only ${last}` : ''}.`);
}

/** Reads typed text or a file's bytes. The format is told from the content, not from a name. */
export async function readBoundaries(
  source: string | Uint8Array,
  ask: Ask,
): Promise<Parsed<Findings>> {
  try {
    return { ok: true, value: usablePart(await readSource(source, ask)) };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, reason: error.message };
    return { ok: false, reason: `It is damaged, or is not ${FORMAT_NAMES}.` };
  }
}
