import { addLayer } from '@/core/drawing/layerEdits';
import { focusedLayer, focusOn, withLayer } from '@/core/drawing/editState';
import type { Layer } from '@/types/drawing.types';
import type { Edit, Selection, EditState } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';

/** Turns to a layer, edited or not. If it is not, the project stays the same object. */
export const workingOn = (
  editState: EditState,
  layer: Layer,
  selection: Selection | null = null,
): EditState => ({
  sheet: editState.sheet.layers.includes(layer)
    ? editState.sheet
    : withLayer(editState, layer).sheet,
  focus: { ...focusOn(layer.id), selection },
});

/** Makes way for a new vertex: a closed layer gives way to the next, and a hidden one is shown. */
export const readyToDraw: Edit = (editState, context) => {
  const layer = focusedLayer(editState);
  if (layer.closed) return addLayer(editState, context);
  return layer.visible ? editState : withLayer(editState, { ...layer, visible: true });
};

/** As `readyToDraw`, for the tools that leave a ruler as it is. */
export const readyToEnclose: Edit = (editState, context) =>
  (focusedLayer(editState).role === 'ruler' ? addLayer : readyToDraw)(editState, context);

/** Keeps points for a tool's next touch. */
export const holding = (editState: EditState, anchors: Position[]): EditState => ({
  ...editState,
  focus: { ...focusOn(editState.focus.layerId), anchors },
});
