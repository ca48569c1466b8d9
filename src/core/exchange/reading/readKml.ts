import { kml } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';
import type { Feature, Geometry } from 'geojson';

import { RECIPE_PROPERTY } from '../recipe';
import { limitVertices, quote, Refusal } from './Refusal';

const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?`;
const TUPLE = new RegExp(`^${NUMBER},${NUMBER}(?:,(?:${NUMBER}|nan)?)?$`, 'i');

/** togeojson passes over a corner that it cannot read, which would change the area unseen. */
function tidyCoordinates(document: Document): void {
  // Ambit's own export spells each curve as many points, so only its rebuilt layers are counted.
  const isOwnExport = [...document.getElementsByTagName('Data')].some(
    (data) => data.getAttribute('name') === RECIPE_PROPERTY,
  );
  let count = 0;
  for (const element of [...document.getElementsByTagName('coordinates')]) {
    const tidy = (element.textContent ?? '')
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/ , ?|, /g, ',');
    const tuples = tidy === '' ? [] : tidy.split(' ');
    if (!isOwnExport) limitVertices((count += tuples.length - 1));
    const bad = tuples.find((tuple) => !TUPLE.test(tuple));
    if (bad !== undefined) {
      throw new Refusal(`${quote(bad)} after line ${element.lineNumber} isn't a coordinate.`);
    }
    element.textContent = tuples.join(' ');
  }
}

export function readKml(document: Document): Feature<Geometry | null>[] {
  tidyCoordinates(document);
  // togeojson takes a polygon's first ring for the outer one.
  for (const outer of [...document.getElementsByTagName('outerBoundaryIs')]) {
    const polygon = outer.parentNode;
    if (polygon && polygon.firstChild !== outer) polygon.insertBefore(outer, polygon.firstChild);
  }
  // Pictures and links come with a frame, which is no boundary.
  return kml(document).features.map((feature) =>
    feature.properties?.['@geometry-type'] ? { ...feature, geometry: null } : feature,
  );
}
