import { gpx } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';
import type { Feature } from 'geojson';

import { readAngle } from '@/core/parsing/readAngles';

import { Refusal } from './Refusal';

/** togeojson passes over a point that it cannot read, and takes "51,5" for 51. */
function tidyPoints(document: Document): void {
  const tags = ['wpt', 'rtept', 'trkpt'];
  for (const point of tags.flatMap((tag) => [...document.getElementsByTagName(tag)])) {
    for (const axis of ['lat', 'lon']) {
      const written = point.getAttribute(axis) ?? '';
      const angle = readAngle(written);
      if (!angle) throw new Refusal(`The point on line ${point.lineNumber} has no valid ${axis}.`);
      if (angle.degrees !== Number(written)) point.setAttribute(axis, String(angle.degrees));
    }
  }
}

export function readGpx(document: Document): Feature[] {
  tidyPoints(document);
  // A receiver starts a new segment after each pause, but the track is one walk.
  return gpx(document).features.map(({ geometry, ...feature }) => ({
    ...feature,
    geometry:
      geometry.type === 'MultiLineString'
        ? { type: 'LineString', coordinates: geometry.coordinates.flat() }
        : geometry,
  }));
}
