import type { Position as LngLat } from 'geojson';

import { readAngle } from '@/core/parsing/readAngles';
import type { SourceFeature, XmlReader } from '@/types/import.types';

import { limitListed, ImportError } from '../ImportError';
import { createAttributeGetter } from './scanXml';

const FEATURE_ELEMENTS = ['trk', 'rte', 'wpt'];

const getLat = createAttributeGetter('lat');
const getLon = createAttributeGetter('lon');

/** Each segment of a track is one line of its MultiLineString. */
export function createGpxReader(getLine: () => number): XmlReader {
  const features: SourceFeature[] = [];
  let segments: LngLat[][] = [[]];
  let elementCount = 0;

  function readPosition(attributeText: string): LngLat {
    limitListed(++elementCount);
    const lng = readAngle(getLon(attributeText));
    const lat = readAngle(getLat(attributeText));
    if (lng && lat) return [lng.degrees, lat.degrees];
    throw new ImportError(`The point on line ${getLine()} has no valid ${lat ? 'lon' : 'lat'}.`);
  }

  const beginFeature = (geometry: unknown): void =>
    limitListed(features.push({ attributes: {}, geometry }));

  return {
    features,
    open(name, attributeText) {
      if (name === 'trkpt' || name === 'rtept') {
        segments[segments.length - 1].push(readPosition(attributeText));
      } else if (name === 'trkseg') {
        limitListed(segments.push([]));
      } else if (name === 'wpt') {
        beginFeature({ type: 'Point', coordinates: readPosition(attributeText) });
      } else if (name === 'trk' || name === 'rte') {
        segments = [[]];
        beginFeature({ type: 'MultiLineString', coordinates: segments });
      }
    },
    close(name, text, parents) {
      if (name === 'name' && FEATURE_ELEMENTS.includes(parents[parents.length - 1])) {
        features[features.length - 1].attributes.name = text;
      }
    },
  };
}
