import { withLayer } from '@/core/drawing/editState';
import { isPath } from '@/core/drawing/layerKinds';
import { acceptsMaterial } from '@/core/materials/materialBasis';
import { setLayerMaterial } from '@/core/materials/materialEdits';
import { toggleOmittedSegment } from '@/core/materials/omissions';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Draft, EditState, Tool } from '@/types/editing.types';
import type { Point, Viewport } from '@/types/geometry.types';
import type { Material } from '@/types/materials.types';

import { leastBy } from '../shapes/lists';
import { isOnFill, nearestIn } from '../touch/nearest';
import { REACH, sizeOnScreen } from '../touch/pick';

/** In screen points. Over a shape, a line takes only the taps this close to it. */
const LINE_REACH_OVER_FILL = 10;

type TapHandler = (
  point: Point,
  editState: EditState,
  viewport: Viewport,
  material: Material,
) => Draft;

/** A drag pans, and a tap calls `handleTap` with the active material. */
const createMaterialTool = (hint: string, handleTap: TapHandler): Tool => ({
  hint: () => hint,
  press: (start, editState, { viewport, material }) => ({
    pans: true,
    move: () => ({ editState }),
    release: () =>
      material
        ? handleTap(start, editState, viewport, material)
        : { editState, refusal: 'Choose a material first' },
  }),
});

/** Returns half of a path's width in screen points, or 0 for a ruler. */
function getHalfWidth(sheet: Sheet, layer: Layer, { toWorld }: Viewport, point: Point): number {
  if (!isPath(layer)) return 0;
  const neighbour = { x: point.x + 1, y: point.y };
  return (
    layer.width / 2 / getLayerSurface(sheet, layer).distance(toWorld(point), toWorld(neighbour))
  );
}

/** Picks a line that accepts `material`, then the smallest fill, then any nearby outline. */
function findLayer(
  sheet: Sheet,
  viewport: Viewport,
  point: Point,
  material: Material,
): Layer | null {
  const layers = sheet.layers.filter(({ visible }) => visible);
  const fills = layers.filter((layer) => isOnFill(layer, viewport, point));
  // A shape and the cut-out that was copied from it tie, and the one that accepts `material` wins.
  fills.sort((a, b) => Number(acceptsMaterial(b, material)) - Number(acceptsMaterial(a, material)));
  const fill = leastBy(fills, (layer) => {
    const { width, height } = sizeOnScreen(layer, viewport);
    return width * height;
  });
  const lineHits = layers
    .filter((layer) => layer.role === 'ruler' && acceptsMaterial(layer, material))
    .flatMap((layer) => {
      const halfWidth = getHalfWidth(sheet, layer, viewport, point);
      const reach = Math.max(fill ? LINE_REACH_OVER_FILL : REACH, halfWidth);
      return nearestIn([layer], viewport, point, reach).edge ?? [];
    });
  const line = leastBy(lineHits, ({ gap }) => gap)?.layer;
  return line ?? fill ?? nearestIn(layers, viewport, point, REACH).edge?.layer ?? null;
}

export const materialTool = createMaterialTool(
  'Choose a material, then tap its shapes',
  (point, editState, viewport, material) => {
    const layer = findLayer(editState.sheet, viewport, point, material);
    if (!layer) return { editState };
    if (!acceptsMaterial(layer, material)) {
      const isUnfinished = !layer.closed && layer.role !== 'ruler';
      const refusal = `${layer.name} ${isUnfinished ? 'is not closed' : 'has no area to cover'}`;
      return { editState, refusal };
    }
    const isAssigned = layer.materialIds.includes(material.id);
    return { editState: withLayer(editState, setLayerMaterial(layer, material.id, !isAssigned)) };
  },
);

export const omitSidesTool = createMaterialTool(
  'Tap the sides to leave out',
  (point, editState, viewport, material) => {
    const layers = editState.sheet.layers.filter(
      (layer) => layer.visible && layer.materialIds.includes(material.id),
    );
    // Neighbours share a wall, so the shape that the tap is in has priority.
    const surrounding = layers.filter((layer) => isOnFill(layer, viewport, point));
    const edge =
      nearestIn(surrounding, viewport, point, REACH).edge ??
      nearestIn(layers, viewport, point, REACH).edge;
    if (!edge) return { editState, refusal: `Tap a side of a shape that has ${material.name}` };
    if (isPath(edge.layer)) {
      return { editState, refusal: `For a path, edit ${material.name} and type the length` };
    }
    const layer = toggleOmittedSegment(edge.layer, material.id, edge.index);
    return { editState: withLayer(editState, layer) };
  },
);
