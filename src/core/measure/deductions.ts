import { indexBoxes, type BoxSearch } from '@/core/geometry/boxIndex';
import { runSteps } from '@/core/tasks';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Region } from '@/types/measure.types';

import { getOrCompute } from './getOrCompute';
import {
  isCounted,
  measureLayersInSteps,
  subtractArea,
  type SheetMeasurement,
} from './measureLayers';
import { spaceOf } from './outline';
import { intersectRegions, uniteAllInSteps } from './regions';

interface Shape {
  layer: Layer;
  region: Region;
  /** Metres per unit of the sheet's space. */
  unit: number;
  deductedArea?: number;
}

interface ShapeIndex {
  /** In the order of deduction: areas first, then cut-outs, each from the bottom layer up. */
  shapes: Shape[];
  indicesById: Map<string, number>;
  search: BoxSearch;
}

const shapeIndexes = new WeakMap<SheetMeasurement, ShapeIndex>();

function indexShapes({ measurements }: SheetMeasurement): ShapeIndex {
  const visible = measurements.flatMap(({ layer, outline: { region }, unit }) =>
    layer.visible && region ? { layer, region, unit } : [],
  );
  const shapes = [
    ...visible.filter(({ layer }) => layer.role !== 'cutout'),
    ...visible.filter(({ layer }) => layer.role === 'cutout'),
  ];
  return {
    shapes,
    indicesById: new Map(shapes.map(({ layer }, index) => [layer.id, index])),
    search: indexBoxes(shapes.map(({ region }) => region.box)),
  };
}

const isDeductedFrom = (layer: Layer, { id }: Layer): boolean =>
  layer.role === 'cutout'
    ? (layer.cutFromId ?? id) === id
    : (layer.takenOutOfIds?.includes(id) ?? false);

function computeDeduction(
  measurement: SheetMeasurement,
  { shapes, search }: ShapeIndex,
  cutoutIndex: number,
): number {
  const space = spaceOf(measurement.surface);
  const cutout = shapes[cutoutIndex];
  const nearbyShapes = search(cutout.region.box).map((index) => shapes[index]);
  const earlierShapes = nearbyShapes.slice(0, nearbyShapes.indexOf(cutout));

  function measureShare(target: Shape): number {
    const overlap = intersectRegions(space, target.region, cutout.region);
    if (!overlap) return 0;
    const alreadyDeducted: Region[] = [];
    for (const { layer, region } of earlierShapes) {
      if (!isDeductedFrom(layer, target.layer)) continue;
      const shared = intersectRegions(space, region, overlap);
      if (shared === overlap) return 0;
      if (shared) alreadyDeducted.push(shared);
    }
    const union = runSteps(uniteAllInSteps(space, alreadyDeducted));
    return subtractArea(overlap.area, union?.area ?? 0) * target.unit * target.unit;
  }

  return nearbyShapes
    .filter(({ layer }) => isCounted(layer) && isDeductedFrom(cutout.layer, layer))
    .reduce((sum, target) => sum + measureShare(target), 0);
}

/**
 * Returns the area that `cutout` removes from the counted layers, so that all deductions sum to the
 * gross total minus the net one. Ground under several cut-outs is attributed to the lowest layer.
 */
export function measureDeduction(sheet: Sheet, cutout: Layer): number {
  const measurement = runSteps(measureLayersInSteps(sheet));
  const shapeIndex = getOrCompute(shapeIndexes, measurement, () => indexShapes(measurement));
  const index = shapeIndex.indicesById.get(cutout.id);
  if (index === undefined) return 0;
  return (shapeIndex.shapes[index].deductedArea ??= computeDeduction(
    measurement,
    shapeIndex,
    index,
  ));
}
