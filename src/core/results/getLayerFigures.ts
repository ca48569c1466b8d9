import { isUnfinished } from '@/core/drawing/editState';
import { measureDeduction } from '@/core/measure/deductions';
import { measureLayer } from '@/core/measure/measureSheet';
import { metresPerUnit, outlineOf } from '@/core/measure/outline';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerFigures } from '@/types/figures.types';

/** As `measureLayer`, but the `net` of a visible cut-out is the area that it really deducts. */
export function getLayerFigures(sheet: Sheet, layer: Layer): LayerFigures {
  const figures = measureLayer(sheet, layer);
  if (layer.role !== 'cutout' || !layer.visible) return figures;
  const net = measureDeduction(sheet, layer);
  return { ...figures, net, surface: net };
}

/** Returns the area that closing `layer` with a straight side would give, if it can be closed. */
export function getProvisionalArea(sheet: Sheet, layer: Layer): number | null {
  const { sampled } = outlineOf(getSurface(sheet), layer);
  if (!sampled || !isUnfinished(layer) || layer.vertices.length < 3) return null;
  return Math.abs(sampled.signedArea) * metresPerUnit(getLayerSurface(sheet, layer)) ** 2;
}
