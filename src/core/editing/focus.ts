import { addLayer } from '@/core/drawing/layerEdits';
import { focusedLayer, focusOn, withLayer } from '@/core/drawing/workpiece';
import type { Layer } from '@/types/drawing.types';
import type { Edit, Selection, Workpiece } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';

/** Turns to a layer, edited or not. If it is not, the project stays the same object. */
export const workingOn = (
  work: Workpiece,
  layer: Layer,
  selection: Selection | null = null,
): Workpiece => ({
  project: work.project.layers.includes(layer) ? work.project : withLayer(work, layer).project,
  focus: { ...focusOn(layer.id), selection },
});

/** Makes way for a new vertex: a closed layer gives way to the next, and a hidden one is shown. */
export const readyToDraw: Edit = (work, kit) => {
  const layer = focusedLayer(work);
  if (layer.closed) return addLayer(work, kit);
  return layer.visible ? work : withLayer(work, { ...layer, visible: true });
};

/** As `readyToDraw`, for the tools that leave a ruler as it is. */
export const readyToEnclose: Edit = (work, kit) =>
  (focusedLayer(work).role === 'ruler' ? addLayer : readyToDraw)(work, kit);

/** Keeps points for a tool's next touch. */
export const holding = (work: Workpiece, anchors: Position[]): Workpiece => ({
  ...work,
  focus: { ...focusOn(work.focus.layerId), anchors },
});
