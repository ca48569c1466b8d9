import type { Geometry, Position as LngLat } from 'geojson';

import { shapeStyle } from '@/theme';
import type { Writer } from '@/types/exchange.types';
import type { Steps } from '@/types/tasks.types';

import { RECIPE_PROPERTY } from '../recipe';
import { writeBatches, type WriteText } from './streamText';
import { writeFeatureFiles, type FeatureFormat } from './writeFeatureFiles';
import { formatElement, formatTextElement, XML_DECLARATION } from './xml';

/** Drapes long edges over the ground. */
const TESSELLATE = '<tessellate>1</tessellate>';

function* writeCoordinates(write: WriteText, positions: readonly LngLat[]): Steps {
  write('<coordinates>');
  yield* writeBatches(write, positions, ' ', (batch) => batch.join(' '));
  write('</coordinates>');
}

function* writeLine(write: WriteText, positions: readonly LngLat[]): Steps {
  write(`<LineString>${TESSELLATE}`);
  yield* writeCoordinates(write, positions);
  write('</LineString>');
}

function* writePolygon(write: WriteText, rings: readonly LngLat[][]): Steps {
  write(`<Polygon>${TESSELLATE}`);
  for (const ring of rings) {
    const boundary = ring === rings[0] ? 'outerBoundaryIs' : 'innerBoundaryIs';
    write(`<${boundary}><LinearRing>`);
    yield* writeCoordinates(write, ring);
    write(`</LinearRing></${boundary}>`);
  }
  write('</Polygon>');
}

function* writeGeometry(write: WriteText, geometry: Geometry | null): Steps {
  switch (geometry?.type) {
    case 'Point':
      return write(`<Point><coordinates>${geometry.coordinates}</coordinates></Point>`);
    case 'LineString':
      return yield* writeLine(write, geometry.coordinates);
    case 'Polygon':
      return yield* writePolygon(write, geometry.coordinates);
    case 'MultiLineString':
      write('<MultiGeometry>');
      for (const line of geometry.coordinates) yield* writeLine(write, line);
      return write('</MultiGeometry>');
    case 'MultiPolygon':
      write('<MultiGeometry>');
      for (const rings of geometry.coordinates) yield* writePolygon(write, rings);
      return write('</MultiGeometry>');
  }
}

/** KML writes a colour as alpha, blue, green, red. */
function formatColor(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return formatTextElement('color', hex.replace(/#(..)(..)(..)/, `${alpha}$3$2$1`).toLowerCase());
}

const getStyleId = (color: string): string => color.replace('#', 'c');

function formatStyle(color: string): string {
  const line = `<LineStyle>${formatColor(color, 1)}<width>${shapeStyle.lineWidth}</width></LineStyle>`;
  const fill = `<PolyStyle>${formatColor(color, shapeStyle.fillOpacity)}</PolyStyle>`;
  return `${formatElement('Style', line + fill, { id: getStyleId(color) })}\n`;
}

const formatData = ([key, value]: [string, unknown]): string =>
  value === null ? '' : `<Data name="${key}">${formatTextElement('value', String(value))}</Data>`;

const KML: FeatureFormat = {
  formatHeader(name, features) {
    const colors = new Set(features.map(({ properties }) => properties.fill));
    const start = `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>`;
    return `${start}${formatTextElement('name', name)}\n${[...colors].map(formatStyle).join('')}`;
  },
  *writeFeature(write, { properties, geometry }, recipeJson) {
    const { name, visible, stroke, fill, ...figures } = properties;
    write(`<Placemark>${formatTextElement('name', name)}`);
    write(`<visibility>${Number(visible)}</visibility>`);
    write(formatTextElement('styleUrl', `#${getStyleId(fill)}`));
    write(`<ExtendedData>${Object.entries(figures).map(formatData).join('')}`);
    // A recipe holds no text of the user's, and its many quotes are legal here unescaped.
    write(`<Data name="${RECIPE_PROPERTY}"><value>${recipeJson}</value></Data></ExtendedData>`);
    yield* writeGeometry(write, geometry);
    write('</Placemark>');
  },
  separator: '\n',
  footer: '\n</Document></kml>\n',
};

export const writeKml: Writer = (job) => writeFeatureFiles(job, KML);
