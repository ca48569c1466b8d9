import { ensureString } from 'ensure-string';

import type { ReadContext, SourceFeature } from '@/types/import.types';

import { OPENING_LENGTH } from '../tables/textRows';
import { readGeoJson } from './readGeoJson';
import { hasGeometryText, readWkt } from './readWkt';
import { readXml } from './readXml';

const CODE_FENCE = /^```\w*/gm;

/** Line ends become "\n", and the code fence of a chat message is removed. */
export function decodeText(source: string | Uint8Array): string {
  let text = ensureString(source).replaceAll('\uFEFF', '');
  if (text.includes('\r')) text = text.replace(/\r\n?/g, '\n');
  return text.includes('```') ? text.replace(CODE_FENCE, '') : text;
}

/** Null if `text` is not XML, JSON or WKT. */
export async function readTextFeatures(
  text: string,
  context: ReadContext,
): Promise<SourceFeature[] | null> {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  if (opening.startsWith('<')) return readXml(text, context);
  if (/^(\[\s*)?\{|"coordinates"\s*:/.test(opening)) return readGeoJson(text.trim());
  return hasGeometryText(text) ? readWkt(text, context) : null;
}
