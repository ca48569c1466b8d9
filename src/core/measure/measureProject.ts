import { sampleLayer } from '@/core/geometry/sampling';
import { cross } from '@/core/geometry/vectors';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Layer, Project } from '@/types/drawing.types';
import type { LayerFigures, ProjectFigures } from '@/types/figures.types';
import type { LatLng, Point, Surface } from '@/types/geometry.types';

import { measureOnSphere } from './measureOnSphere';

export const isCounted = (layer: Layer): boolean =>
  layer.closed && layer.visible && layer.role === 'area';

function measureLayer(surface: Surface, layer: Layer): LayerFigures {
  const ring = sampleLayer(surface, layer);
  const edges = (layer.closed ? ring : ring.slice(0, -1)).map((from, at) => [
    from,
    ring[(at + 1) % ring.length],
  ]);
  const perimeter = edges.reduce((sum, [from, to]) => sum + surface.distance(from, to), 0);
  const area =
    surface.kind === 'map'
      ? measureOnSphere(ring as LatLng[]).area
      : (Math.abs(edges.reduce((sum, [a, b]) => sum + cross(a as Point, b as Point), 0)) / 2) *
        surface.distance({ x: 0, y: 0 }, { x: 1, y: 0 }) ** 2;
  const gross = layer.closed ? area : 0;
  return { gross, net: gross, perimeter, crossings: [] };
}

const known = new WeakMap<Layer[], { surface: Surface; figures: ProjectFigures }>();

export function measureProject(project: Project): ProjectFigures {
  const surface = surfaceOf(project);
  const cached = known.get(project.layers);
  if (cached?.surface === surface) return cached.figures;
  const layers = new Map(project.layers.map((layer) => [layer.id, measureLayer(surface, layer)]));
  const total = project.layers
    .filter(isCounted)
    .reduce((sum, { id }) => sum + (layers.get(id)?.net ?? 0), 0);
  const figures = { layers, total, covers: null };
  known.set(project.layers, { surface, figures });
  return figures;
}
