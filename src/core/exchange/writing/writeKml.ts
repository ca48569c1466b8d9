import type { Feature, Geometry, Position as LngLat } from 'geojson';

import { shapeStyle } from '@/theme';
import type { ExportJob } from '@/types/exchange.types';

import { printable } from '../wording';
import { featuresOf, type LayerProperties } from './featuresOf';
import { tag, writeXml, type Tag } from './writeXml';

const coordinates = (positions: readonly LngLat[]): Tag => tag('coordinates', positions.join(' '));

/** Drapes long edges over the ground. */
const DRAPED = tag('tessellate', '1');

const line = (positions: LngLat[]): Tag => tag('LineString', [DRAPED, coordinates(positions)]);

const polygon = (rings: LngLat[][]): Tag =>
  tag('Polygon', [
    DRAPED,
    ...rings.map((ring, index) =>
      tag(index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs', [
        tag('LinearRing', [coordinates(ring)]),
      ]),
    ),
  ]);

function geometryTags(geometry: Geometry | null): Tag[] {
  switch (geometry?.type) {
    case 'Point':
      return [tag('Point', [coordinates([geometry.coordinates])])];
    case 'LineString':
      return [line(geometry.coordinates)];
    case 'MultiLineString':
      return [tag('MultiGeometry', geometry.coordinates.map(line))];
    case 'Polygon':
      return [polygon(geometry.coordinates)];
    case 'MultiPolygon':
      return [tag('MultiGeometry', geometry.coordinates.map(polygon))];
    default:
      return [];
  }
}

/** KML writes a colour as alpha, blue, green, red. */
function color(hex: string, opacity: number): Tag {
  const alpha = Math.round(opacity * 255).toString(16);
  return tag('color', hex.replace(/#(..)(..)(..)/, `${alpha}$3$2$1`).toLowerCase());
}

function placemark({ geometry, properties }: Feature<Geometry | null, LayerProperties>): Tag {
  const { name, visible, stroke, fill, ...figures } = properties;
  const data = Object.entries(figures).flatMap(([key, value]) =>
    value === null ? [] : tag('Data', [tag('value', String(value))], { name: key }),
  );
  return tag('Placemark', [
    tag('name', name),
    tag('visibility', visible ? '1' : '0'),
    tag('Style', [
      tag('LineStyle', [color(stroke, 1), tag('width', String(shapeStyle.lineWidth))]),
      tag('PolyStyle', [color(fill, shapeStyle.fillOpacity)]),
    ]),
    tag('ExtendedData', data),
    ...geometryTags(geometry),
  ]);
}

export const writeKml = ({ project, sheet }: ExportJob): string =>
  writeXml(
    'http://www.opengis.net/kml/2.2',
    tag('kml', [
      tag('Document', [
        tag('name', printable(project.name)),
        ...featuresOf(sheet, project.materials).map(placemark),
      ]),
    ]),
  );
