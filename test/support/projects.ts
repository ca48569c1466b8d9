import { createProject } from '@/core/drawing/createProject';
import { createLayer, shapeThrough } from '@/core/drawing/layers';
import { createSheet } from '@/core/drawing/sheets';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import type {
  ImageSheet,
  Layer,
  MapSheet,
  Project,
  Sheet,
  SheetSource,
} from '@/types/drawing.types';
import type { LatLng, Position } from '@/types/geometry.types';

import { countingIds } from './baseServices';

const newId = countingIds('made');

export const points = (...pairs: number[][]) => pairs.map(([x, y]) => ({ x, y }));
export const places = (...pairs: number[][]) => pairs.map(([lat, lng]) => ({ lat, lng }));

export const rectangle = (left: number, top: number, right: number, bottom: number) =>
  points([left, top], [right, top], [right, bottom], [left, bottom]);

/** A closed area layer, unless `rest` says otherwise. */
export const layerOf = (corners: Position[], rest: Partial<Layer> = {}): Layer => ({
  ...createLayer(newId(), []),
  ...shapeThrough(corners, rest.closed ?? true, newId),
  ...rest,
});

function createSheetWithLayers(source: SheetSource, layers: Layer[]) {
  const sheet = createSheet(source, newId);
  return layers.length > 0 ? { ...sheet, layers } : sheet;
}

/** A trial project that has the id of its only sheet, unless `fields` says otherwise. */
export function createTestProject(sheet: Sheet, fields: Partial<Project> = {}): Project {
  const origin = { name: 'Untitled', ownerId: null, createdAt: '2027-01-01T00:00:00.000Z' };
  return { ...createProject([sheet], origin, () => sheet.id), ...fields };
}

/** 100 px are 1 m, unless another scale, or null for none, is given. */
export const createImageSheet = (layers: Layer[] = [], metersPerPixel: number | null = 0.01) =>
  createSheetWithLayers(
    {
      source: 'image',
      image: {
        localUri: 'plan.png',
        widthPx: 1200,
        heightPx: 1200,
        mime: 'png',
        pdfPage: null,
        pdfUri: null,
        pageSize: null,
        reduction: 1,
        straightening: null,
      },
      scale:
        metersPerPixel === null
          ? null
          : scaleFromLine('line', points([0, 0], [1, 0]), metersPerPixel, 'm'),
    },
    layers,
  ) as ImageSheet;

/** 100 units are 1 m. */
export const createGridSheet = (layers: Layer[] = []) =>
  createSheetWithLayers({ source: 'grid', grid: { unit: null } }, layers);

export function createMapSheet(layers: Layer[] = []) {
  const { lat, lng } = (layers[0]?.vertices[0] ?? { lat: 51.5, lng: -0.12 }) as LatLng;
  const map = { centerLat: lat, centerLng: lng, zoom: 18, query: '', formattedAddress: null };
  return createSheetWithLayers({ source: 'map', map }, layers) as MapSheet;
}
