import { quantityOf } from '@/core/materials/quantityOf';
import { createNetRegionLookup } from '@/core/measure/cutouts';
import { isCounted, measureLayer, measureProject } from '@/core/measure/measureProject';
import { metresPerUnit, outlineOf, spaceOf } from '@/core/measure/outline';
import { remember } from '@/core/measure/remember';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Layer, Project } from '@/types/drawing.types';
import type { LayerResult, Results } from '@/types/figures.types';
import type { Ring } from '@/types/measure.types';

import { greatestWidth } from './greatestWidth';
import { statisticsOf, sumOf } from './statisticsOf';
import { measureWgs84NetArea } from './wgs84Area';

const widths = new WeakMap<Ring, number>();

function rowsOf(project: Project): LayerResult[] {
  const surface = surfaceOf(project);
  const space = spaceOf(surface);
  const getNetRegion = createNetRegionLookup(surface, project.layers);

  function rowOf(layer: Layer): LayerResult {
    const figures = measureLayer(project, layer);
    const material = project.materials.find(({ id }) => id === layer.materialId) ?? null;
    const row = {
      ...figures,
      layer,
      isCounted: isCounted(layer),
      material: layer.role === 'area' ? material : null,
    };
    const ring = layer.closed && figures.perimeter > 0 && outlineOf(surface, layer).sampled;
    if (!ring) return { ...row, circularity: null, greatestWidth: null, wgs84: null };
    return {
      ...row,
      circularity: (4 * Math.PI * figures.gross) / figures.perimeter ** 2,
      greatestWidth:
        remember(widths, ring, () => greatestWidth(space, ring)) * metresPerUnit(surface),
      wgs84:
        surface.kind === 'map' ? measureWgs84NetArea(ring, getNetRegion(layer), figures) : null,
    };
  }

  return project.layers.filter(({ vertices }) => vertices.length > 0).map(rowOf);
}

/** Everything that the Results screen, the report and the CSV show. */
export function resultsOf(project: Project): Results {
  const rows = rowsOf(project);
  const counted = rows.filter((row) => row.isCounted);
  const { total, covers } = measureProject(project);
  return {
    hasScale: surfaceOf(project).hasScale,
    rows,
    totals: {
      net: total,
      gross: sumOf(counted, ({ gross }) => gross),
      perimeter: sumOf(counted, ({ perimeter }) => perimeter),
      covers,
      wgs84: project.source === 'map' ? sumOf(counted, ({ wgs84 }) => wgs84 ?? 0) : null,
    },
    statistics: statisticsOf(counted.map(({ net }) => net)),
    materials: project.materials.map((material) => {
      const own = counted.filter((row) => row.material === material);
      return {
        ...quantityOf(
          material,
          sumOf(own, ({ net }) => net),
        ),
        layerCount: own.length,
      };
    }),
  };
}
