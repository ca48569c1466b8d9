import type { Geometry, Position as LngLat } from 'geojson';

import type { Layer } from '@/types/drawing.types';

/** The feature property that holds a recipe, as JSON text. */
export const RECIPE_PROPERTY = 'ambit';

/**
 * Other tools see a layer's net outline. Its recipe holds what that outline loses, such as curves
 * and the parts of cut-outs that overhang, so that Ambit can rebuild the layer itself.
 */
export interface Recipe extends Pick<
  Layer,
  'role' | 'closed' | 'visible' | 'color' | 'width' | 'slope'
> {
  /** `sealOf` all the features of the export. Once they are edited elsewhere, it no longer fits. */
  seal: number;
  order: number;
  /** The `order` of the one layer that this cut-out comes off. */
  cutFrom?: number;
  /** The `order` of each layer that this one is taken out of. */
  takenOutOf?: number[];
  /** Left out where the feature's geometry is just these corners. */
  corners?: LngLat[];
  controls?: (LngLat | null)[];
}

export function positionsOf(geometry: Geometry | null): LngLat[] {
  switch (geometry?.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(positionsOf);
    default:
      return [];
  }
}

const STEPS_PER_DEGREE = 1e9;
const FNV_PRIME = 16_777_619;

const mix = (hash: number, degrees: number): number =>
  Math.imul(hash ^ Math.round(degrees * STEPS_PER_DEGREE), FNV_PRIME);

/** A checksum of the features' coordinates that does not depend on the order of the features. */
export const sealOf = (features: readonly { geometry: Geometry | null }[]): number =>
  features
    .map(({ geometry }) => positionsOf(geometry).reduce((sum, [x, y]) => mix(mix(sum, x), y), 1))
    .reduce((seal, hash) => (seal + hash) >>> 0, 0);
