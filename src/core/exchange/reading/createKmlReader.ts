import type { Geometry, Position as LngLat } from 'geojson';

import { LIMITS } from '@/constants/limits';
import type { MapFeature, XmlReader } from '@/types/exchange.types';

import { RECIPE_PROPERTY } from '../recipe';
import { limitListed, limitSeparators, quote, Refusal } from './Refusal';

/** What a document lists. Only a placemark can hold a boundary. */
const ITEMS = ['Placemark', 'GroundOverlay', 'NetworkLink'];

/** A tuple has at most three commas, so a longer list exceeds the vertex limit. */
const MAX_COMMA_COUNT = 4 * LIMITS.importedVertices;

function positionOf(tuple: string, line: number): LngLat {
  const [lng, lat, , extra] = tuple.split(',');
  const position = [Number(lng || NaN), Number(lat || NaN)];
  if (!extra && Number.isFinite(position[0] + position[1])) return position;
  throw new Refusal(`${quote(tuple)}, in the list that ends on line ${line}, isn't a coordinate.`);
}

/** Tuples are parted by spaces, but many tools also put one after each comma. */
const tuplesIn = (text: string): string[] =>
  text
    .replace(/\s{2,}/g, ' ')
    .replace(/\s,\s?|,\s/g, ',')
    .match(/\S+/g) ?? [];

export function createKmlReader(): XmlReader {
  const features: MapFeature[] = [];
  let properties: Record<string, string> = {};
  let geometries: Geometry[] = [];
  let rings: LngLat[][] = [];
  let track: LngLat[] = [];
  let field = '';
  let tupleCount = 0;

  function addCoordinates(text: string, parents: readonly string[], line: number): void {
    // Ambit's own export samples each curve, so only its rebuilt layers are counted.
    const isCounted = !properties[RECIPE_PROPERTY];
    if (isCounted) limitSeparators(text, ',', MAX_COMMA_COUNT);
    const tuples = tuplesIn(text);
    if (isCounted) limitListed((tupleCount += tuples.length));
    const coordinates = tuples.map((tuple) => positionOf(tuple, line));
    const [boundary, shape] = parents.slice(-2);
    if (boundary === 'outerBoundaryIs') rings[0] = coordinates;
    else if (boundary === 'innerBoundaryIs') rings.push(coordinates);
    else if (shape === 'Point') geometries.push({ type: 'MultiPoint', coordinates });
    else if (shape.startsWith('Line')) geometries.push({ type: 'LineString', coordinates });
  }

  return {
    features,
    open(name, attributes) {
      if (ITEMS.includes(name)) [properties, geometries] = [{}, []];
      else if (name === 'Data' || name === 'SimpleData') field = attributes.name;
      else if (name === 'Polygon') {
        rings = [[]];
        geometries.push({ type: 'Polygon', coordinates: rings });
      } else if (name === 'Track') {
        track = [];
        geometries.push({ type: 'LineString', coordinates: track });
      }
    },
    close(name, text, parents, line) {
      if (name === 'coordinates') addCoordinates(text, parents, line);
      else if (name === 'coord' && text) track.push(positionOf(tuplesIn(text).join(), line));
      else if (name === 'name' && parents.at(-1) === 'Placemark') properties.name = text;
      else if (name === 'value' || name === 'SimpleData') properties[field] ??= text;
      else if (ITEMS.includes(name)) {
        const drawn = { type: 'GeometryCollection', geometries: geometries.splice(0) } as const;
        const geometry = drawn.geometries.length > 0 ? drawn : null;
        features.push({ type: 'Feature', properties: { ...properties }, geometry });
      }
    },
  };
}
