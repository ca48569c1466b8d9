import { getSurface } from '@/core/surfaces/getSurface';
import type { Layer, Sheet } from '@/types/drawing.types';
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

function measureLayers(surface: Surface, layers: readonly Layer[]): SheetFigures {
  const space = spaceOf(surface);
  const unit = metresPerUnit(surface);
  const toSquareMetres = (area: number): number => area * unit * unit;
  const getNetRegion = createNetRegionLookup(surface, layers);

  const figures = new Map<string, LayerFigures>();
  const countedRegions: NetRegion[] = [];
  let total = 0;
  // Unlike `total`, this counts every lobe of a self-intersecting outline as positive.
  let enclosedArea = 0;
  let isCoverageKnown = true;
  for (const layer of layers) {
    const { area, length, crossings, checked } = outlineOf(surface, layer);
    const hasTooManyCrossings = checked?.crossings === null;
    const netRegion = getNetRegion(layer);
    const cutoutArea = netRegion ? measureCutoutArea(space, netRegion) : 0;
    const net = toSquareMetres(subtractArea(area, cutoutArea));
    figures.set(layer.id, {
      gross: toSquareMetres(area),
      net,
      perimeter: length * unit,
      crossesItself: hasTooManyCrossings || crossings.length > 0,
      crossings,
    });

    if (!isCounted(layer)) continue;
    total += net;
    if (hasTooManyCrossings) isCoverageKnown = false;
    if (!netRegion) continue;
    countedRegions.push(netRegion);
    enclosedArea += subtractArea(netRegion.region.area, cutoutArea);
  }
  if (!isCoverageKnown) return { layers: figures, total, covers: null };

  const overlapArea = measureOverlapArea(space, countedRegions);
  const covers = toSquareMetres(subtractArea(enclosedArea, overlapArea));
  return {
    layers: figures,
    total,
    covers: Math.abs(covers - total) > total * ROUNDING ? covers : null,
  };
}

const measured = new WeakMap<Layer[], { surface: Surface; figures: SheetFigures }>();

/** The figures keep their identity until a layer or the scale changes. */
export function measureSheet(sheet: Sheet): SheetFigures {
  const surface = getSurface(sheet);
  const known = measured.get(sheet.layers);
  if (known?.surface === surface) return known.figures;
  const figures = measureLayers(surface, sheet.layers);
  measured.set(sheet.layers, { surface, figures });
  return figures;
}

export function measureLayer(sheet: Sheet, { id }: Layer): LayerFigures {
  const figures = measureSheet(sheet).layers.get(id);
  if (!figures) throw new Error('The layer is not part of the project');
  return figures;
}
