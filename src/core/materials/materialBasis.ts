import { hasArea } from '@/core/drawing/layerKinds';
import type { Layer, Project } from '@/types/drawing.types';
import type { Material } from '@/types/materials.types';

/** The figure of a layer that a material's quantity is computed from. */
export type Basis = 'area' | 'length' | 'count';

type Measured = Pick<Material, 'measure'>;

/** Returns null unless the material covers length × height. */
export const getWallHeight = ({ measure }: Measured): number | null =>
  measure?.kind === 'wall' || measure?.kind === 'rate' ? measure.height : null;

export function getBasis({ measure }: Measured): Basis {
  if (measure?.kind === 'count') return 'count';
  if (measure?.kind === 'spacing') return measure.basis;
  return measure?.kind === 'length' || getWallHeight({ measure }) !== null ? 'length' : 'area';
}

/** Rulers and cut-outs have a length but no area to cover. An unfinished shape has neither. */
export const hasBasis = (layer: Layer, basis: Basis): boolean =>
  basis === 'area'
    ? hasArea(layer)
    : layer.closed || (layer.role === 'ruler' && layer.segments.length > 0);

export const acceptsMaterial = (layer: Layer, material: Measured): boolean =>
  hasBasis(layer, getBasis(material));

/** Returns those of `materials` that `layer` has and can measure. */
export const getLayerMaterials = (layer: Layer, materials: readonly Material[]): Material[] =>
  layer.materialIds.length === 0
    ? []
    : materials.filter(
        (material) => layer.materialIds.includes(material.id) && acceptsMaterial(layer, material),
      );

/** Returns the id of the only layer that has `basis`. Among several, only the user can choose. */
export function getDefaultLayerIds({ sheets }: Project, basis: Basis): Set<string> {
  const layers = sheets.flatMap((sheet) =>
    sheet.layers.filter((layer) => layer.visible && hasBasis(layer, basis)),
  );
  return new Set(layers.length === 1 ? [layers[0].id] : []);
}
