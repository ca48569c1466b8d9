import { DOMParser, onErrorStopParsing, ParseError, type Document } from '@xmldom/xmldom';
import type { Feature, Geometry } from 'geojson';

import { readGpx } from './readGpx';
import { readKml } from './readKml';
import { limitListed, quote, Refusal } from './Refusal';

/** Each of these elements holds at least one vertex. */
const PLACED_ELEMENT = /<(?:trkpt|rtept|wpt|coordinates|gx:coord)\b/g;

function parseXml(text: string): Document {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const line: number | undefined = error.locator?.lineNumber;
    throw new Refusal(`Its XML is damaged or cut short${line ? `, near line ${line}` : ''}.`);
  }
}

export function readXml(text: string): Feature<Geometry | null>[] {
  // togeojson knows elements by their bare names, and some tools write <kml:Placemark>.
  const bare = text.replace(/(<\/?)(?:kml|gpx|ns\d+):/g, '$1');
  limitListed(bare.match(PLACED_ELEMENT)?.length ?? 0);
  const document = parseXml(bare);
  const root = document.documentElement?.tagName ?? '';
  if (root === 'gpx') return readGpx(document);
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(root)) return readKml(document);
  throw new Refusal(`It is ${quote(root)} XML, which is neither KML nor GPX.`);
}
