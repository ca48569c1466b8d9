import type { Geometry, Position as LngLat } from 'geojson';

import { LIMITS } from '@/constants/limits';
import type { Attributes, SourceFeature, XmlReader } from '@/types/import.types';

import { RECIPE_PROPERTY } from '../../recipe';
import { limitListed, limitSeparators, quote, ImportError } from '../ImportError';
import { createAttributeGetter } from './scanXml';

/** What a document lists. Only a placemark can hold a boundary. */
const ITEMS = new Set(['Placemark', 'GroundOverlay', 'NetworkLink']);
const CONTAINERS = new Set(['Folder', 'Document']);

/** A tuple has at most three commas, so a longer list exceeds the vertex limit. */
const MAX_COMMA_COUNT = 4 * LIMITS.importedVertices;

/** An open folder or item. Its name and visibility may come after its content. */
interface Scope {
  firstFeatureIndex: number;
  name: string;
  isHidden: boolean;
}

const getNameAttribute = createAttributeGetter('name');

/** Tuples are separated by spaces, but many tools also put one beside each comma. */
function splitTuples(text: string): string[] {
  const words = text.match(/\S+/g) ?? [];
  const hasSpacedCommas = words.some((word) => word[0] === ',' || word[word.length - 1] === ',');
  return hasSpacedCommas ? words.join(' ').replace(/ ?, ?/g, ',').split(' ') : words;
}

export function createKmlReader(getLine: () => number): XmlReader {
  const features: SourceFeature[] = [];
  const scopes: Scope[] = [];
  let attributes: Attributes = {};
  let geometries: Geometry[] = [];
  let rings: LngLat[][] = [[]];
  let track: LngLat[] = [];
  let fieldName = '';
  let tupleCount = 0;

  function readPosition(tuple: string): LngLat {
    const values = tuple.split(',');
    const lng = Number(values[0] || NaN);
    const lat = Number(values[1] || NaN);
    if (!values[3] && Number.isFinite(lng + lat)) return [lng, lat];
    throw new ImportError(
      `${quote(tuple)}, in the list that ends on line ${getLine()}, isn't a coordinate.`,
    );
  }

  function addCoordinates(text: string, parents: readonly string[]): void {
    // Ambit's own export samples each curve, so only its rebuilt layers are counted.
    const isCounted = !attributes[RECIPE_PROPERTY];
    if (isCounted && text.length > MAX_COMMA_COUNT) limitSeparators(text, ',', MAX_COMMA_COUNT);
    const tuples = splitTuples(text);
    if (isCounted) limitListed((tupleCount += tuples.length));
    const coordinates = tuples.map(readPosition);
    const boundary = parents.at(-2);
    const shape = parents.at(-1);
    if (boundary === 'outerBoundaryIs') rings[0] = coordinates;
    else if (boundary === 'innerBoundaryIs') rings.push(coordinates);
    else if (shape === 'Point') geometries.push({ type: 'MultiPoint', coordinates });
    else if (shape?.startsWith('Line')) geometries.push({ type: 'LineString', coordinates });
  }

  function closeScope(element: string): void {
    const [{ firstFeatureIndex, name, isHidden }] = scopes.splice(-1);
    if (ITEMS.has(element)) {
      const geometry = geometries.length > 0 ? { type: 'GeometryCollection', geometries } : null;
      if (name) attributes.name = name;
      limitListed(features.push({ attributes, geometry }));
      [attributes, geometries] = [{}, []];
    }
    for (const feature of features.slice(firstFeatureIndex)) {
      if (isHidden) feature.visible = false;
      if (name && (element === 'Folder' || (element === 'Document' && scopes.length > 0))) {
        feature.folder = feature.folder ? `${name} / ${feature.folder}` : name;
      }
    }
  }

  function setScopeValue(element: string, text: string, parent = ''): void {
    if (!ITEMS.has(parent) && !CONTAINERS.has(parent)) return;
    const scope = scopes[scopes.length - 1];
    if (element === 'name') scope.name = text.trim();
    else scope.isHidden = /^(0|false)$/.test(text.trim());
  }

  return {
    features,
    open(name, attributeText) {
      if (ITEMS.has(name) || CONTAINERS.has(name)) {
        scopes.push({ firstFeatureIndex: features.length, name: '', isHidden: false });
        [attributes, geometries] = [{}, []];
      } else if (name === 'Data' || name === 'SimpleData') {
        fieldName = getNameAttribute(attributeText);
      } else if (name === 'Polygon') {
        rings = [[]];
        limitListed(geometries.push({ type: 'Polygon', coordinates: rings }));
      } else if (name === 'Track') {
        track = [];
        limitListed(geometries.push({ type: 'LineString', coordinates: track }));
      }
    },
    close(name, text, parents) {
      if (name === 'coordinates') {
        addCoordinates(text, parents);
      } else if (name === 'coord' && text.trim()) {
        limitListed(++tupleCount);
        track.push(readPosition(splitTuples(text).join()));
      } else if (name === 'name' || name === 'visibility') {
        setScopeValue(name, text, parents.at(-1));
      } else if (name === 'SimpleData' || (name === 'value' && parents.at(-1) === 'Data')) {
        attributes[fieldName] ??= text;
      } else if (ITEMS.has(name) || CONTAINERS.has(name)) {
        closeScope(name);
      }
    },
  };
}
