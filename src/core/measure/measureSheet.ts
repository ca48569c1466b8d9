import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import type { Layer, ScaleRegion, Sheet } from '@/types/drawing.types';
import type { LayerFigures, SheetFigures } from '@/types/figures.types';
import type { Surface } from '@/types/geometry.types';
import type { NetRegion } from '@/types/measure.types';

import { createNetRegionLookup, measureCutoutArea } from './cutouts';
import { metresPerUnit, outlineOf, spaceOf } from './outline';
import { measureOverlapArea } from './overlaps';
import { ROUNDING } from './regions';

export const isCounted = (layer: Layer): boolean =>
  layer.closed && layer.visible && layer.role === 'area';

/** Returns exactly 0 if the difference is negative or only rounding error. */
const subtractArea = (area: number, removedArea: number): number =>
  removedArea < area * (1 - ROUNDING) ? area - removedArea : 0;

interface CountedRegions {
  regions: NetRegion[];
  /** Unlike the total, this counts every lobe of a self-intersecting outline as positive. */
  enclosedArea: number;
}

function measureLayers(sheet: Sheet): SheetFigures {
  const { layers } = sheet;
  const surface = getSurface(sheet);
  const space = spaceOf(surface);
  const sheetUnit = metresPerUnit(surface);
  const getNetRegion = createNetRegionLookup(surface, layers);

  const figures = new Map<string, LayerFigures>();
  // Only layers at the same scale can cover the same ground.
  const countedByUnit = new Map<number, CountedRegions>();
  let total = 0;
  let isCoverageKnown = true;
  for (const layer of layers) {
    const { area, length, crossings, checked } = outlineOf(surface, layer);
    const hasTooManyCrossings = checked?.crossings === null;
    const netRegion = getNetRegion(layer);
    const cutoutArea = netRegion ? measureCutoutArea(space, netRegion) : 0;
    const unit = getLayerScale(sheet, layer).scaleRegion?.scale.metersPerPixel ?? sheetUnit;
    const net = subtractArea(area, cutoutArea) * unit * unit;
    figures.set(layer.id, {
      gross: area * unit * unit,
      net,
      perimeter: length * unit,
      crossesItself: hasTooManyCrossings || crossings.length > 0,
      crossings,
    });

    if (!isCounted(layer)) continue;
    total += net;
    if (hasTooManyCrossings) isCoverageKnown = false;
    if (!netRegion) continue;
    const counted = countedByUnit.get(unit) ?? { regions: [], enclosedArea: 0 };
    counted.regions.push(netRegion);
    counted.enclosedArea += subtractArea(netRegion.region.area, cutoutArea);
    countedByUnit.set(unit, counted);
  }
  if (!isCoverageKnown) return { layers: figures, total, covers: null };

  let covers = 0;
  for (const [unit, { regions, enclosedArea }] of countedByUnit) {
    covers += subtractArea(enclosedArea, measureOverlapArea(space, regions)) * unit * unit;
  }
  return {
    layers: figures,
    total,
    covers: Math.abs(covers - total) > total * ROUNDING ? covers : null,
  };
}

interface CacheEntry {
  surface: Surface;
  scaleRegions: ScaleRegion[] | null;
  figures: SheetFigures;
}

const measured = new WeakMap<Layer[], CacheEntry>();

/** The figures keep their identity until a layer or a scale changes. */
export function measureSheet(sheet: Sheet): SheetFigures {
  const surface = getSurface(sheet);
  const scaleRegions = sheet.source === 'image' ? sheet.scaleRegions : null;
  const known = measured.get(sheet.layers);
  if (known?.surface === surface && known.scaleRegions === scaleRegions) return known.figures;
  const figures = measureLayers(sheet);
  measured.set(sheet.layers, { surface, scaleRegions, figures });
  return figures;
}

export function measureLayer(sheet: Sheet, { id }: Layer): LayerFigures {
  const figures = measureSheet(sheet).layers.get(id);
  if (!figures) throw new Error('The layer is not part of the project');
  return figures;
}
