import { runSteps } from '@/core/tasks';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerFigures, SheetFigures } from '@/types/figures.types';
import type { NetRegion } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { NET_REGION_OPERATIONS } from './cutouts';
import {
  isCounted,
  measureLayersInSteps,
  subtractArea,
  type SheetMeasurement,
} from './measureLayers';
import { spaceOf } from './outline';
import { createGraphBuilder, measureOverlapArea } from './overlapGraph';
import { ROUNDING } from './regions';

export { isCounted };

interface CountedRegions {
  regions: NetRegion[];
  /** Unlike the total, this counts every lobe of a self-intersecting outline as positive. */
  enclosedArea: number;
}

const buildAreaGraph = createGraphBuilder(NET_REGION_OPERATIONS);

interface Coverage {
  /** The area of the counted layers' union. */
  coveredArea: number;
  overlap: number;
}

/** Returns null if a counted layer has too many crossings to clip. */
function* measureCoverage({ surface, measurements }: SheetMeasurement): Steps<Coverage | null> {
  // Only layers at the same scale can cover the same ground.
  const countedByUnit = new Map<number, CountedRegions>();
  for (const { layer, outline, unit, clipped } of measurements) {
    if (!isCounted(layer)) continue;
    if (outline.checked?.crossings === null) return null;
    if (!clipped) continue;
    let counted = countedByUnit.get(unit);
    if (!counted) countedByUnit.set(unit, (counted = { regions: [], enclosedArea: 0 }));
    counted.regions.push(clipped.netRegion);
    counted.enclosedArea += subtractArea(clipped.netRegion.region.area, clipped.cutoutArea);
  }

  let coveredArea = 0;
  let overlap = 0;
  for (const [unit, { regions, enclosedArea }] of countedByUnit) {
    const overlapArea =
      regions.length > 1
        ? yield* measureOverlapArea(yield* buildAreaGraph(spaceOf(surface), regions))
        : 0;
    coveredArea += subtractArea(enclosedArea, overlapArea) * unit * unit;
    overlap += overlapArea * unit * unit;
  }
  return { coveredArea, overlap };
}

/** Run this in a task before the first `measureSheet` of a sheet that may be large. */
export function* measureSheetInSteps(sheet: Sheet): Steps<SheetFigures> {
  const measurement = yield* measureLayersInSteps(sheet);
  if (measurement.figures) return measurement.figures;
  const { measurements, total } = measurement;
  const { coveredArea = total, overlap = 0 } = (yield* measureCoverage(measurement)) ?? {};
  const covers = Math.abs(coveredArea - total) > total * ROUNDING ? coveredArea : null;
  const layers = new Map<string, LayerFigures>();
  for (const { layer, figures } of measurements) layers.set(layer.id, figures);
  return (measurement.figures ??= { layers, total, covers, overlap });
}

/** The figures keep their identity until a layer or a scale changes. */
export const measureSheet = (sheet: Sheet): SheetFigures => runSteps(measureSheetInSteps(sheet));

export function measureLayer(sheet: Sheet, { id }: Layer): LayerFigures {
  const figures = measureSheet(sheet).layers.get(id);
  if (!figures) throw new Error(`The sheet has no layer with id ${id}`);
  return figures;
}
