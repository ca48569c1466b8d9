import type { Feature, Position as LngLat } from 'geojson';

import { readAngle } from '@/core/parsing/readAngles';
import type { XmlReader } from '@/types/exchange.types';

import { Refusal } from './Refusal';

function positionOf({ lat = '', lon = '' }: Record<string, string>, line: number): LngLat {
  const east = readAngle(lon);
  const north = readAngle(lat);
  if (east && north) return [east.degrees, north.degrees];
  throw new Refusal(`The point on line ${line} has no valid ${north ? 'lon' : 'lat'}.`);
}

/** A receiver starts a new segment after each pause, but a track is read as the one walk it is. */
export function createGpxReader(): XmlReader {
  const features: Feature[] = [];
  let walked: LngLat[] = [];
  const begin = (geometry: Feature['geometry']): void =>
    void features.push({ type: 'Feature', properties: null, geometry });

  return {
    features,
    open(name, attributes, line) {
      if (name === 'trkpt' || name === 'rtept') walked.push(positionOf(attributes, line));
      else if (name === 'wpt') begin({ type: 'Point', coordinates: positionOf(attributes, line) });
      else if (name === 'trk' || name === 'rte') {
        walked = [];
        begin({ type: 'LineString', coordinates: walked });
      }
    },
    close(name, text, parents) {
      if (name === 'name' && ['trk', 'rte', 'wpt'].includes(parents[parents.length - 1])) {
        features[features.length - 1].properties = { name: text };
      }
    },
  };
}
