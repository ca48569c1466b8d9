import type { ReadContext, SourceFeature, XmlReader } from '@/types/import.types';

import { quote, ImportError } from '../ImportError';
import { createGpxReader } from './createGpxReader';
import { createKmlReader } from './createKmlReader';
import { scanXml } from './scanXml';

const KML_ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];

function createReader(rootName: string, getLine: () => number): XmlReader {
  if (rootName === 'gpx') return createGpxReader(getLine);
  if (KML_ROOTS.includes(rootName)) return createKmlReader(getLine);
  throw new ImportError(`It is ${quote(rootName)} XML, which is neither KML nor GPX.`);
}

/** Reads KML or GPX as it streams by. The whole tree of a long track would not fit on a phone. */
export async function readXml(xml: string, context: ReadContext): Promise<SourceFeature[]> {
  const { features } = await scanXml(xml, createReader, context);
  // A file whose placemarks are all switched off was saved that way by chance.
  const isAllHidden = features.every(({ visible, geometry }) => visible === false || !geometry);
  return isAllHidden ? features.map((feature) => ({ ...feature, visible: undefined })) : features;
}
