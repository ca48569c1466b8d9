import type { ReadContext, SourceFeature } from '@/types/import.types';

import { ImportError } from '../ImportError';
import { decodeText, readTextFeatures } from './readText';
import { readShapefile } from './readShapefile';
import { unpackZip } from './unpackZip';

const UNPACKED_FILE = /\.(kml|gpx|geojson|json|wkt|csv|tsv|txt|shp|dbf|prj|cpg)$/i;
const FEATURE_FILE = /\.(kml|gpx|geojson|json|wkt)$/i;
const TABLE_FILE = /\.(csv|tsv|txt)$/i;

const removeExtension = (path: string): string => path.replace(/\.\w+$/, '');

/** The features of every boundary file in a ZIP or KMZ, or else the text of its one table. */
export async function readArchive(
  bytes: Uint8Array,
  context: ReadContext,
): Promise<SourceFeature[] | string> {
  const files = await unpackZip(bytes, UNPACKED_FILE, context);
  const byLowerCasePath = new Map([...files].map(([path, file]) => [path.toLowerCase(), file]));

  async function readFile(path: string, file: Uint8Array): Promise<SourceFeature[] | null> {
    if (/\.shp$/i.test(path)) {
      const [dbf, prj, cpg] = ['dbf', 'prj', 'cpg'].map((extension) =>
        byLowerCasePath.get(`${removeExtension(path).toLowerCase()}.${extension}`),
      );
      return readShapefile({ shp: file, dbf, prj, cpg }, context);
    }
    if (!FEATURE_FILE.test(path)) return null;
    const text = decodeText(file);
    // Farm software puts its metadata beside a shapefile as JSON.
    const isMetadata = /\.json$/i.test(path) && !text.includes('"coordinates"');
    return isMetadata ? null : readTextFeatures(text, context);
  }

  const featuresByPath = new Map<string, SourceFeature[]>();
  for (const [path, file] of files) {
    const features = await readFile(path, file);
    if (features) featuresByPath.set(path, features);
  }
  if (featuresByPath.size === 1) return [...featuresByPath.values()][0];
  if (featuresByPath.size > 1) {
    return [...featuresByPath].flatMap(([path, features]) =>
      features.map((feature) => ({
        ...feature,
        folder: [removeExtension(path), feature.folder ?? []].flat().join(' / '),
      })),
    );
  }

  const tables = [...files].filter(([path]) => TABLE_FILE.test(path));
  if (tables.length === 1) return decodeText(tables[0][1]);
  throw new ImportError(
    'It holds no KML, GeoJSON, GPX or shapefile. Save a spreadsheet as one CSV file.',
  );
}
