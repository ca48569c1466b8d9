import { SaxesParser } from 'saxes';

import type { MapFeature, XmlReader } from '@/types/exchange.types';

import { createGpxReader } from './createGpxReader';
import { createKmlReader } from './createKmlReader';
import { limitListed, quote, Refusal } from './Refusal';

/** Each of these elements holds at least one vertex. */
const PLACED_ELEMENT = /<(?:\w+:)?(?:trkpt|rtept|wpt|coordinates|coord)\b/g;
const DEEPEST_NESTING = 100;
/** Slips in a name or a description, such as "&nbsp;", which leave the structure whole. */
const HARMLESS = /(undefined entity|disallowed character)\.$/;
/** saxes builds an Error for each one, which is too slow for millions. */
const MAX_IGNORED_ERRORS = 50_000;

function readerFor(root: string): XmlReader {
  if (root === 'gpx') return createGpxReader();
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(root)) return createKmlReader();
  throw new Refusal(`It is ${quote(root)} XML, which is neither KML nor GPX.`);
}

/** Reads KML or GPX as it streams by. The whole tree of a long track would not fit on a phone. */
export function readXml(xml: string): MapFeature[] {
  limitListed(xml.match(PLACED_ELEMENT)?.length ?? 0);
  const parser = new SaxesParser();
  const path: string[] = [];
  let reader = null as XmlReader | null;
  let text = '';
  let ignoredErrorCount = 0;

  parser.on('error', ({ message }) => {
    if (HARMLESS.test(message) && ++ignoredErrorCount <= MAX_IGNORED_ERRORS) return;
    throw new Refusal(`Its XML is damaged or cut short, at line ${message}`);
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    const bare = name.slice(name.indexOf(':') + 1);
    if (path.push(bare) > DEEPEST_NESTING) {
      throw new Refusal(`Its XML is nested more than ${DEEPEST_NESTING} deep.`);
    }
    reader ??= readerFor(bare);
    reader.open(bare, attributes, parser.line);
    limitListed(reader.features.length);
    text = '';
  });
  parser.on('closetag', () => reader?.close(path.pop() ?? '', text, path, parser.line));
  parser.write(xml).close();
  return reader?.features ?? [];
}
