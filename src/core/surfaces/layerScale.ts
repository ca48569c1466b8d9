import { polygonContains } from 'd3-polygon';

import { boxAround, boxesMeet, boxHolds, containsBox, getBoxArea } from '@/core/geometry/boxes';
import { sampleLayer } from '@/core/geometry/sampling';
import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import type { Layer, ScaleRegion, Sheet } from '@/types/drawing.types';
import type { Point, Surface } from '@/types/geometry.types';

import { getImageSurface, getSurface } from './getSurface';

export interface LayerScale {
  /** The region whose scale measures the layer, or null for the sheet's own scale. */
  scaleRegion: ScaleRegion | null;
  /** True if the layer also covers a part of the picture that has another scale. */
  spansScales: boolean;
}

/** The regions that a layer reaches, its own first. Null stands for the rest of the sheet. */
type ReachedRegions = (ScaleRegion | null)[];

const SHEET_SCALE: LayerScale = { scaleRegion: null, spansScales: false };

/** Returns 0, 1 and each fraction of `delta` at which the edge meets the line of a region's side. */
function getSplitFractions(from: Point, delta: Point, regions: readonly ScaleRegion[]): number[] {
  const fractions = regions.flatMap(({ box }) => [
    (box.minX - from.x) / delta.x,
    (box.maxX - from.x) / delta.x,
    (box.minY - from.y) / delta.y,
    (box.maxY - from.y) / delta.y,
  ]);
  return [0, 1, ...fractions.filter((fraction) => fraction > 0 && fraction < 1)].sort(
    (a, b) => a - b,
  );
}

/** Returns the length of `path` in each region. A point belongs to the first region that holds it. */
function measureLengthByRegion(
  path: readonly Point[],
  regions: readonly ScaleRegion[],
): Map<ScaleRegion | null, number> {
  const lengths = new Map<ScaleRegion | null, number>();
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1];
    const delta = subtract(path[index], from);
    const edgeLength = distanceBetween(from, path[index]);
    const fractions = getSplitFractions(from, delta, regions);
    for (let piece = 1; piece < fractions.length; piece++) {
      const [start, end] = [fractions[piece - 1], fractions[piece]];
      const middle = add(from, multiply(delta, (start + end) / 2));
      const region = regions.find(({ box }) => boxHolds(box, middle)) ?? null;
      if (end > start) lengths.set(region, (lengths.get(region) ?? 0) + (end - start) * edgeLength);
    }
  }
  return lengths;
}

function findReachedRegions(layer: Layer, regions: readonly ScaleRegion[]): ReachedRegions {
  const points = sampleLayer(getImageSurface(null), layer) as Point[];
  const bounds = boxAround(points);
  // Where regions overlap, the smaller one applies.
  const nearby = regions
    .filter(({ box }) => boxesMeet(box, bounds))
    .sort((a, b) => getBoxArea(a.box) - getBoxArea(b.box));
  if (nearby.length === 0) return [null];
  if (containsBox(nearby[0].box, bounds)) return [nearby[0]];

  const path = layer.closed ? [...points, points[0]] : points;
  const crossed = [...measureLengthByRegion(path, nearby)]
    .sort(([, a], [, b]) => b - a)
    .map(([region]) => region);
  if (!layer.closed) return crossed;

  const ring = points.map(({ x, y }): [number, number] => [x, y]);
  const enclosed = nearby.filter(
    ({ box }) =>
      containsBox(bounds, box) &&
      polygonContains(ring, [(box.minX + box.maxX) / 2, (box.minY + box.maxY) / 2]),
  );
  return [...crossed, ...enclosed];
}

const cache = new WeakMap<Layer, { regions: ScaleRegion[]; reached: ReachedRegions }>();

/** A layer has exactly one scale: that of the region that holds most of its outline. */
export function getLayerScale(sheet: Sheet, layer: Layer): LayerScale {
  if (sheet.source !== 'image' || sheet.scaleRegions.length === 0) return SHEET_SCALE;
  const regions = sheet.scaleRegions;
  let entry = cache.get(layer);
  if (entry?.regions !== regions) {
    entry = { regions, reached: findReachedRegions(layer, regions) };
    cache.set(layer, entry);
  }
  const pixelSizes = entry.reached.map((region) => (region ?? sheet).scale?.metersPerPixel);
  return {
    scaleRegion: entry.reached[0],
    spansScales: pixelSizes.some((size) => size !== pixelSizes[0]),
  };
}

/** Returns the surface that gives `layer` its lengths and its area. */
export function getLayerSurface(sheet: Sheet, layer: Layer): Surface {
  const { scaleRegion } = getLayerScale(sheet, layer);
  return scaleRegion ? getImageSurface(scaleRegion.scale.metersPerPixel) : getSurface(sheet);
}
