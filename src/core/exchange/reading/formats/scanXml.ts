import type { ReadContext, XmlReader } from '@/types/import.types';

import { ImportError } from '../ImportError';

const MAX_DEPTH = 100;
const CHARACTERS_PER_BATCH = 100_000;

const NAMED_ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' }),
);
const ENTITY = /&(?:#(x[\da-f]{1,5}|\d{1,6})|([a-z]{2,4}));/gi;
/** Captures the name without its prefix, and the rest of the tag. */
const START_TAG =
  /<(?:[\w.-]+:)?([^\s<>/:"'=\d-][^\s<>/"'=]*)([\s/][^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*){0,200})?>/y;
const IGNORED_MARKUP = [
  ['<!--', '-->'],
  ['<?', '?>'],
  ['<!', '>'],
];
const CDATA_START = '<![CDATA[';
/** These often hold HTML that is not escaped, and never hold a boundary. */
const FREE_TEXT_ELEMENTS = new Set(['description', 'desc', 'text']);

/** A bare "&" or an unknown entity stays as written. */
function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(ENTITY, (entity, codePoint?: string, name = '') =>
    codePoint
      ? String.fromCodePoint(Number(`0${codePoint}`))
      : (NAMED_ENTITIES.get(name) ?? entity),
  );
}

export function createAttributeGetter(name: string): (attributeText: string) => string {
  const pattern = new RegExp(String.raw`\s${name}\s*=\s*(?:"([^"]*)"|'([^']*)')`);
  return (attributeText) => {
    const match = pattern.exec(attributeText);
    return match ? decodeEntities(match[1] ?? match[2]) : '';
  };
}

/**
 * Streams the elements of `xml` to the reader that `createReader` gives for the root. It finds tags
 * with the engine's native searches, since a parser that steps through characters is slow on Hermes.
 */
export async function scanXml(
  xml: string,
  createReader: (rootName: string, getLine: () => number) => XmlReader,
  { checkpoint }: ReadContext,
): Promise<XmlReader> {
  const path: string[] = [];
  let reader: XmlReader | undefined;
  let offset = 0;
  let batchEnd = CHARACTERS_PER_BATCH;
  let text = '';

  const getLine = (): number => xml.slice(0, offset).split('\n').length;
  const createDamageError = (): ImportError =>
    new ImportError(`Its XML is damaged or cut short, at line ${getLine()}.`);

  function findRequired(marker: string): number {
    const index = xml.indexOf(marker, offset);
    if (index < 0) throw createDamageError();
    return index;
  }

  function readEndTag(): void {
    const end = findRequired('>');
    const written = xml.slice(offset + 2, end);
    const name = path.pop();
    const isMatch = name === written || name === written.slice(written.indexOf(':') + 1).trim();
    if (!isMatch || name === undefined) throw createDamageError();
    reader?.close(name, text, path);
    text = '';
    offset = end + 1;
  }

  function readStartTag(): void {
    START_TAG.lastIndex = offset;
    const match = START_TAG.exec(xml);
    if (!match) throw createDamageError();
    const name = match[1];
    const attributeText = match[2] ?? '';
    reader ??= createReader(name, getLine);
    reader.open(name, attributeText);
    text = '';
    offset += match[0].length;
    if (attributeText.endsWith('/')) return reader.close(name, '', path);
    if (path.push(name) > MAX_DEPTH) {
      throw new ImportError(`Its XML is nested more than ${MAX_DEPTH} deep.`);
    }
    if (FREE_TEXT_ELEMENTS.has(name)) {
      offset = findRequired(`</${match[0].slice(1, -1 - attributeText.length)}>`);
    }
  }

  function readOtherMarkup(): void {
    if (xml.startsWith(CDATA_START, offset)) {
      const end = findRequired(']]>');
      text += xml.slice(offset + CDATA_START.length, end);
      offset = end + ']]>'.length;
      return;
    }
    const endMarker = IGNORED_MARKUP.find(([start]) => xml.startsWith(start, offset))?.[1] ?? '>';
    offset = findRequired(endMarker) + endMarker.length;
  }

  for (let start = xml.indexOf('<'); start >= 0; start = xml.indexOf('<', offset)) {
    if (start > offset) text += decodeEntities(xml.slice(offset, start));
    offset = start;
    const marker = xml[start + 1];
    if (marker === '/') readEndTag();
    else if (marker === '!' || marker === '?') readOtherMarkup();
    else readStartTag();

    if (offset > batchEnd) {
      batchEnd = offset + CHARACTERS_PER_BATCH;
      await checkpoint(offset / xml.length);
    }
  }
  if (!reader || path.length > 0) throw createDamageError();
  return reader;
}
