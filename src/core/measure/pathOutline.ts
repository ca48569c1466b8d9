import { isPath } from '@/core/drawing/layerKinds';
import { mergeBoxes } from '@/core/geometry/boxes';
import { createLocalPlane } from '@/core/geometry/localPlane';
import { EXACT_OFFSET_SPAN, offsetPolyline } from '@/core/geometry/polygons';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Position, Surface } from '@/types/geometry.types';
import type { Region } from '@/types/measure.types';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';

import { outlineOf, spaceOf, type Outline } from './outline';
import { measureRing } from './ring';

function createPathRegion(
  surface: Surface,
  centreLine: readonly Position[],
  width: number,
): Region | null {
  const plane = createLocalPlane(surface, centreLine, EXACT_OFFSET_SPAN, width);
  const rings = offsetPolyline(centreLine.map(plane.project), width / 2 / plane.metresPerUnit)
    // The plane's y axis points south, which reverses a ring's orientation on the sphere.
    .map((ring) => (surface.kind === 'map' ? [...ring].reverse() : ring))
    .map((ring) => measureRing(spaceOf(surface), ring.map(plane.unproject)));
  const area = rings.reduce((sum, { signedArea }) => sum + signedArea, 0);
  return area > 0 ? { rings, area, box: mergeBoxes(rings.map(({ box }) => box)) } : null;
}

const pathOutlines = new WeakMap<Outline, { surface: Surface; width: number; outline: Outline }>();

/** As `outlineOf`, but a path has the area and region that its width gives it. */
export function getLayerOutline(
  sheet: Sheet,
  layer: Layer,
  sheetSurface: Surface = getSurface(sheet),
): Outline {
  const centreLine = outlineOf(sheetSurface, layer);
  if (!isPath(layer) || !centreLine.sampled || centreLine.length === 0) return centreLine;
  const surface = getLayerSurface(sheet, layer);
  const cached = pathOutlines.get(centreLine);
  if (cached?.surface === surface && cached.width === layer.width) return cached.outline;

  const region = createPathRegion(surface, centreLine.sampled.points, layer.width);
  const outline = { ...centreLine, region, area: region?.area ?? 0 };
  pathOutlines.set(centreLine, { surface, width: layer.width, outline });
  return outline;
}
