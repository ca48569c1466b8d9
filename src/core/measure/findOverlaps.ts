import { boxesMeet } from '@/core/geometry/boxes';
import { buildOrientedBoxTree } from '@/core/geometry/orientedBoxTree';
import { runSteps } from '@/core/tasks';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { NetRegion, Region, Space } from '@/types/measure.types';

import { NET_REGION_OPERATIONS } from './cutouts';
import { getOrCompute } from './getOrCompute';
import { isCounted, measureLayersInSteps, type SheetMeasurement } from './measureLayers';
import { measureSheet } from './measureSheet';
import { spaceOf } from './outline';
import { getRegionBounds } from './regions';

/** An overlap below this fraction of the total does not show in four significant figures. */
const MIN_SIGNIFICANT_FRACTION = 1e-4;

/** Ground that two counted layers both include. */
export interface Overlap {
  smaller: Layer;
  larger: Layer;
  region: Region;
}

interface CountedShape {
  layer: Layer;
  netRegion: NetRegion;
  unit: number;
}

export const isSignificantOverlap = (overlap: number, total: number): boolean =>
  overlap > total * MIN_SIGNIFICANT_FRACTION;

const countedShapes = new WeakMap<SheetMeasurement, CountedShape[]>();

/** By descending gross area. Of two equal shapes, the upper layer counts as the smaller. */
const listCountedShapes = (measurement: SheetMeasurement): CountedShape[] =>
  getOrCompute(countedShapes, measurement, () =>
    measurement.measurements
      .flatMap(({ layer, clipped, unit }) =>
        clipped && isCounted(layer) ? { layer, netRegion: clipped.netRegion, unit } : [],
      )
      .sort((a, b) => b.netRegion.region.area - a.netRegion.region.area),
  );

const isTakenOutOf = (shape: CountedShape, target: CountedShape): boolean =>
  shape.layer.takenOutOfIds?.includes(target.layer.id) ?? false;

function intersectShapes(space: Space, smaller: CountedShape, larger: CountedShape): Overlap[] {
  // Rounding can leave such a pair a sliver, whose remedy would remove their overlap from both.
  if (isTakenOutOf(smaller, larger) || isTakenOutOf(larger, smaller)) return [];
  const region =
    smaller.unit === larger.unit &&
    boxesMeet(smaller.netRegion.region.box, larger.netRegion.region.box) &&
    NET_REGION_OPERATIONS.intersect(space, smaller.netRegion, larger.netRegion);
  return region ? [{ smaller: smaller.layer, larger: larger.layer, region }] : [];
}

/** Returns at most `maxCount` overlaps, since n stacked layers have O(n²) of them. */
export function findOverlaps(sheet: Sheet, maxCount: number): Overlap[] {
  if (measureSheet(sheet).overlap === 0) return [];
  const measurement = runSteps(measureLayersInSteps(sheet));
  const space = spaceOf(measurement.surface);
  const shapes = listCountedShapes(measurement);
  const bounds = shapes.map(({ netRegion }) => getRegionBounds(space, netRegion.region));
  const tree = runSteps(buildOrientedBoxTree(bounds));
  const overlaps: Overlap[] = [];
  for (let index = 0; index < shapes.length; index++) {
    for (const largerIndex of tree.search(bounds[index])) {
      overlaps.push(...intersectShapes(space, shapes[index], shapes[largerIndex]));
      if (overlaps.length === maxCount) return overlaps;
    }
    tree.enable(index);
  }
  return overlaps;
}

/** Returns at most `maxCount` of the overlaps in which `layer` is the smaller. */
export function findOverlapsUnder(sheet: Sheet, layer: Layer, maxCount: number): Overlap[] {
  if (!isCounted(layer) || measureSheet(sheet).overlap === 0) return [];
  const measurement = runSteps(measureLayersInSteps(sheet));
  const shapes = listCountedShapes(measurement);
  const layerIndex = shapes.findIndex((shape) => shape.layer.id === layer.id);
  const overlaps: Overlap[] = [];
  for (let index = 0; index < layerIndex && overlaps.length < maxCount; index++) {
    overlaps.push(
      ...intersectShapes(spaceOf(measurement.surface), shapes[layerIndex], shapes[index]),
    );
  }
  return overlaps;
}
