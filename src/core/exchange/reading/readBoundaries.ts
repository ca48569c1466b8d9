import { MAX_LATITUDE } from '@/core/surfaces/mercator';
import type { Findings, FoundShape, ImportResult, ReadContext } from '@/types/import.types';

import { counted } from '../wording';
import { readArchive } from './formats/readArchive';
import { isShapefile, readShapefile } from './formats/readShapefile';
import { decodeText, readTextFeatures } from './formats/readText';
import { isZip } from './formats/unpackZip';
import { limitVertices, ImportError } from './ImportError';
import { MIN_CORNER_COUNT } from './shapes/corners';
import { chooseNameColumn, getShapeName } from './shapes/names';
import { readFeatures } from './shapes/readFeatures';
import { readCornerList } from './tables/readCornerList';

/** A PDF signature, or more control characters than a stray one in a name. */
const BINARY_PREFIX = /^%PDF|([\0-\b][^\0-\b]*){4}/;
const PREFIX_LENGTH = 1024;

export const isBinaryText = (text: string): boolean =>
  BINARY_PREFIX.test(text.slice(0, PREFIX_LENGTH));

async function readText(text: string, isTyped: boolean, context: ReadContext): Promise<Findings> {
  if (!/\S/.test(text)) throw new ImportError('It is empty.');
  await context.checkpoint();
  const features = await readTextFeatures(text, context);
  if (features) return readFeatures(features, context);
  if (isBinaryText(text)) {
    throw new ImportError('It is not GeoJSON, KML, KMZ, GPX, CSV, WKT or a zipped shapefile.');
  }
  try {
    return await readCornerList(text, isTyped, context);
  } catch (error) {
    const isSurvey = error instanceof ImportError && error.kind !== 'invalid';
    throw isSurvey ? new ImportError(error.message, error.kind, text) : error;
  }
}

async function readSource(source: string | Uint8Array, context: ReadContext): Promise<Findings> {
  if (typeof source === 'string') return readText(decodeText(source), true, context);
  if (isShapefile(source))
    return readFeatures(await readShapefile({ shp: source }, context), context);
  const content = isZip(source) ? await readArchive(source, context) : decodeText(source);
  return typeof content === 'string'
    ? readText(content, false, context)
    : readFeatures(content, context);
}

const UNUSABLE: { applies: (shape: FoundShape) => boolean; why: string }[] = [
  {
    applies: ({ closed, corners }) => closed && corners.length < MIN_CORNER_COUNT,
    why: `with fewer than ${MIN_CORNER_COUNT} corners`,
  },
  {
    applies: ({ corners }) => corners.some(({ lat }) => Math.abs(lat) > MAX_LATITUDE),
    why: `past ${Math.floor(MAX_LATITUDE)}° of latitude, where the map ends`,
  },
];

function removeUnusableShapes(findings: Findings): Findings {
  limitVertices(findings.shapes.reduce((sum, { corners }) => sum + corners.length, 0));
  let { shapes, skipped } = findings;
  for (const { applies, why } of UNUSABLE) {
    const unusable = new Set<FoundShape | undefined>(shapes.filter(applies));
    if (unusable.size === 0) continue;
    skipped = [...skipped, `${counted(unusable.size, 'shape')} ${why}`];
    shapes = shapes.filter((shape) => !unusable.has(shape) && !unusable.has(shape.cutFrom));
  }
  if (shapes.some(({ corners }) => corners.length > 0)) return { ...findings, shapes, skipped };
  const last = skipped.at(-1);
  throw new ImportError(`It holds nothing to measure${last ? `, only ${last}` : ''}.`);
}

/**
 * Reads typed text or a file's bytes. The format is told from the content, not from a name.
 * Bad input gives a reason. The promise rejects only on cancellation, a failed load or a bug.
 */
export async function readBoundaries(
  source: string | Uint8Array,
  context: ReadContext,
): Promise<ImportResult> {
  try {
    const findings = removeUnusableShapes(await readSource(source, context));
    const nameColumn = findings.nameColumn ?? chooseNameColumn(findings.shapes);
    for (const shape of findings.shapes) {
      shape.name = getShapeName(shape, nameColumn);
      if (context.shouldYield()) await context.checkpoint();
    }
    return { ok: true, value: { ...findings, nameColumn } };
  } catch (error) {
    if (error instanceof ImportError) {
      return { ok: false, reason: error.message, kind: error.kind, surveyText: error.surveyText };
    }
    throw error;
  }
}
