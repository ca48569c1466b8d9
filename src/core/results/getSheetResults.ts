import { quantityOf } from '@/core/materials/quantityOf';
import { createNetRegionLookup } from '@/core/measure/cutouts';
import { isCounted, measureLayer, measureSheet } from '@/core/measure/measureSheet';
import { metresPerUnit, outlineOf, spaceOf } from '@/core/measure/outline';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerResult, Results } from '@/types/figures.types';
import type { Material } from '@/types/materials.types';
import type { Ring } from '@/types/measure.types';

import { greatestWidth } from './greatestWidth';
import { statisticsOf, sumOf } from './statisticsOf';
import { measureWgs84NetArea } from './wgs84Area';

const widths = new WeakMap<Ring, number>();

function getLayerResults(sheet: Sheet, materials: readonly Material[]): LayerResult[] {
  const surface = getSurface(sheet);
  const space = spaceOf(surface);
  const getNetRegion = createNetRegionLookup(surface, sheet.layers);

  function rowOf(layer: Layer): LayerResult {
    const figures = measureLayer(sheet, layer);
    const row = {
      ...figures,
      layer,
      isCounted: isCounted(layer),
      materials:
        layer.role === 'area' ? materials.filter(({ id }) => layer.materialIds.includes(id)) : [],
    };
    const ring = layer.closed && figures.perimeter > 0 && outlineOf(surface, layer).sampled;
    if (!ring) return { ...row, circularity: null, greatestWidth: null, wgs84: null };
    return {
      ...row,
      circularity: (4 * Math.PI * figures.gross) / figures.perimeter ** 2,
      greatestWidth:
        getOrCompute(widths, ring, () => greatestWidth(space, ring)) * metresPerUnit(surface),
      wgs84:
        surface.kind === 'map' ? measureWgs84NetArea(ring, getNetRegion(layer), figures) : null,
    };
  }

  return sheet.layers.filter(({ vertices }) => vertices.length > 0).map(rowOf);
}

/** Everything that the Results screen, the report and the CSV show. */
export function getSheetResults(sheet: Sheet, materials: readonly Material[] = []): Results {
  const rows = getLayerResults(sheet, materials);
  const counted = rows.filter((row) => row.isCounted);
  const { total, covers } = measureSheet(sheet);
  return {
    hasScale: getSurface(sheet).hasScale,
    rows,
    totals: {
      net: total,
      gross: sumOf(counted, ({ gross }) => gross),
      perimeter: sumOf(counted, ({ perimeter }) => perimeter),
      covers,
      wgs84: sheet.source === 'map' ? sumOf(counted, ({ wgs84 }) => wgs84 ?? 0) : null,
    },
    statistics: statisticsOf(counted.map(({ net }) => net)),
    materials: materials.map((material) => {
      const own = counted.filter((row) => row.materials.includes(material));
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
