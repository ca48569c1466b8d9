import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Layer, Project } from '@/types/drawing.types';
import type { LayerFigures, ProjectFigures } from '@/types/figures.types';
import type { Surface } from '@/types/geometry.types';

import { bittenArea, patchFinder } from './cutouts';
import { metresPerUnit, outlineOf, spaceOf } from './outline';
import { overlapAmong, type Patch } from './overlaps';
import { ROUNDING } from './regions';

export const isCounted = (layer: Layer): boolean =>
  layer.closed && layer.visible && layer.role === 'area';

/** Exactly zero where nothing is left but rounding. */
const less = (area: number, removed: number): number =>
  removed < area * (1 - ROUNDING) ? area - removed : 0;

function measureLayers(surface: Surface, layers: readonly Layer[]): ProjectFigures {
  const space = spaceOf(surface);
  const unit = metresPerUnit(surface);
  const inSquareMetres = (area: number): number => area * unit * unit;
  const patchOf = patchFinder(surface, layers);

  const figures = new Map<string, LayerFigures>();
  const counted: Patch[] = [];
  let [total, ground, isGroundKnown] = [0, 0, true];
  for (const layer of layers) {
    const { area, length, crossings, checked } = outlineOf(surface, layer);
    const isScribble = checked?.crossings === null;
    const patch = patchOf(layer);
    const bitten = patch ? bittenArea(space, patch) : 0;
    const net = inSquareMetres(less(area, bitten));
    figures.set(layer.id, {
      gross: inSquareMetres(area),
      net,
      perimeter: length * unit,
      crossesItself: isScribble || crossings.length > 0,
      crossings,
    });

    if (!isCounted(layer)) continue;
    total += net;
    if (isScribble) isGroundKnown = false;
    if (!patch) continue;
    counted.push(patch);
    ground += less(patch.region.area, bitten);
  }

  const covers = isGroundKnown ? inSquareMetres(less(ground, overlapAmong(space, counted))) : total;
  return {
    layers: figures,
    total,
    covers: Math.abs(covers - total) > total * ROUNDING ? covers : null,
  };
}

const measured = new WeakMap<Layer[], { surface: Surface; figures: ProjectFigures }>();

/** The figures keep their identity until a layer or the scale changes. */
export function measureProject(project: Project): ProjectFigures {
  const surface = surfaceOf(project);
  const known = measured.get(project.layers);
  if (known?.surface === surface) return known.figures;
  const figures = measureLayers(surface, project.layers);
  measured.set(project.layers, { surface, figures });
  return figures;
}

export function measureLayer(project: Project, { id }: Layer): LayerFigures {
  const figures = measureProject(project).layers.get(id);
  if (!figures) throw new Error('The layer is not part of the project');
  return figures;
}
