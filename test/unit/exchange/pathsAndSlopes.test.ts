import turfArea from '@turf/area';
import { parse } from 'csv-parse/sync';
import { polygonArea } from 'd3-polygon';
import DxfParser from 'dxf-parser';

import { measureSheet } from '@/core/measure/measureSheet';

import { imported } from '../../support/boundaries';
import { elementsIn, exportedText } from '../../support/exports';
import {
  createImageSheet,
  createMapSheet,
  layerOf,
  places,
  points,
  rectangle,
} from '../../support/projects';

const PATH = { name: 'Path', role: 'ruler', closed: false, width: 1.2 } as const;

describe('a plan with a path, a slope and an overhanging cut-out', () => {
  const lawn = layerOf(rectangle(0, 0, 1000, 1000), { name: 'Lawn', slope: 0.75 });
  const sheet = createImageSheet([
    lawn,
    layerOf(points([0, 800], [1000, 800]), { ...PATH, takenOutOfIds: [lawn.id] }),
    layerOf(rectangle(800, 0, 1200, 400), { name: 'Shed', role: 'cutout' }),
  ]);

  test('has their figures in the CSV', async () => {
    const rows = parse(await exportedText('csv', sheet), { columns: true, bom: true, cast: true });
    expect(rows).toMatchObject([
      { 'Net area (m²)': expect.closeTo(80, 6), 'Surface area (m²)': expect.closeTo(100, 6) },
      {
        Type: 'Path',
        'Net area (m²)': expect.closeTo(12, 6),
        'Path length (m)': 10,
        'Path width (m)': 1.2,
        'Taken out of': 'Lawn',
      },
      { 'Gross area (m²)': 16, 'Deducted (m²)': 8 },
    ]);
  });

  test('has the outline of the path in the DXF', async () => {
    const { entities } = new DxfParser().parseSync(await exportedText('dxf', sheet));
    const areas = entities
      .filter(({ layer }) => layer === 'Areas')
      .map(({ vertices }) => Math.abs(polygonArea(vertices.map(({ x, y }) => [x, y]))));
    expect(areas).toEqual([expect.closeTo(100, 6), expect.closeTo(12, 6)]);
  });

  test.each(['80 m², surface 100 m²', '12 m²', '−8 m²'])(
    'has the label %j in the SVG',
    async (label) => {
      const texts = elementsIn(await exportedText('svg', sheet), 'text').map(({ text }) => text);
      expect(texts).toContainEqual(expect.stringContaining(label));
    },
  );
});

describe('a sloping field with a path taken out', () => {
  const field = layerOf(places([45, -93], [45, -92.999], [45.001, -92.999], [45.001, -93]), {
    slope: 0.1,
  });
  const centreLine = places([45.0002, -93.0002], [45.0005, -92.9995], [45.0009, -92.9995]);
  const sheet = createMapSheet([
    field,
    layerOf(centreLine, { ...PATH, takenOutOfIds: [field.id] }),
  ]);

  test('has GeoJSON polygons that sum to the total', async () => {
    const collection = JSON.parse(await exportedText('geojson', sheet));
    expect(turfArea(collection)).toBeCloseTo(measureSheet(sheet).total, 1);
  });

  test.each(['geojson', 'kml'] as const)('comes back from %s unchanged', async (extension) => {
    const { layers } = await imported(await exportedText(extension, sheet));
    expect(layers).toMatchObject([
      { slope: 0.1 },
      { ...PATH, takenOutOfIds: [layers[0].id], vertices: centreLine },
    ]);
  });
});
