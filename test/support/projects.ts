import { createProject } from '@/core/drawing/createProject';
import { createLayer, shapeThrough } from '@/core/drawing/layers';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import type { Ground, ImageProject, Layer, MapProject } from '@/types/drawing.types';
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

function projectOn(ground: Ground, layers: Layer[]) {
  const origin = { name: 'Untitled', ownerId: null, createdAt: '2027-01-01T00:00:00.000Z' };
  const project = createProject(ground, origin, newId);
  return layers.length > 0 ? { ...project, layers } : project;
}

/** 100 px are 1 m, unless another scale, or null for none, is given. */
export const imageProject = (layers: Layer[] = [], metersPerPixel: number | null = 0.01) =>
  projectOn(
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
  ) as ImageProject;

export function mapProject(layers: Layer[] = []) {
  const { lat, lng } = (layers[0]?.vertices[0] ?? { lat: 51.5, lng: -0.12 }) as LatLng;
  const map = { centerLat: lat, centerLng: lng, zoom: 18, query: '', formattedAddress: null };
  return projectOn({ source: 'map', map }, layers) as MapProject;
}
