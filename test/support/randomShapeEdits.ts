import fc from 'fast-check';

import { applyMeasurement } from '@/core/constraints/applyMeasurement';
import { focusedLayer, focusOn, withLayer, withPlacedShape } from '@/core/drawing/editState';
import { duplicateLayer } from '@/core/drawing/duplicateLayer';
import { shapeThrough } from '@/core/drawing/layers';
import { setScaleRegions } from '@/core/editing/edits';
import { boxAround } from '@/core/geometry/boxes';
import { setLayerMaterial } from '@/core/materials/materialEdits';
import { toggleOmittedSegment } from '@/core/materials/omissions';
import { addPiece, divideOutline, dropOutline } from '@/core/outline/editing/corrections';
import { correctLayers } from '@/core/outline/editing/layerOutlines';
import { findNeighbours, mergeLayers } from '@/core/reshaping/mergeLayers';
import { offsetLayer } from '@/core/reshaping/offsetLayer';
import { canReshape } from '@/core/reshaping/planeLayers';
import { applySplit, startSplit, updateSplit } from '@/core/reshaping/splitLayer';
import { countOverlapsOnce } from '@/core/reshaping/takeOut';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { createMaterial, NOTATION } from './materials';
import { points, rectangle } from './projects';
import { createToolContext } from './touches';

export const EDGING = createMaterial({ name: 'Edging', kind: 'length', unit: 'm' });

/** Focuses one of the shapes that can be reshaped, and edits it. `choice` is any natural number. */
const createShapeEdits = (createEdit: (layer: Layer, choice: number) => Edit) =>
  fc.tuple(fc.nat(), fc.nat()).map(([index, choice]): Edit => (editState, context) => {
    const { sheet } = editState;
    const shapes = sheet.layers.filter(
      (layer) => layer.role === 'area' && canReshape(sheet, layer),
    );
    if (shapes.length === 0) return editState;
    const layer = shapes[index % shapes.length];
    return createEdit(layer, choice)({ sheet, focus: focusOn(layer.id) }, context);
  });

const anyRectangle = fc
  .tuple(fc.nat(4), fc.nat(8))
  .map(([column, row]): Edit => (editState, { newId }) => {
    const { viewport } = createToolContext(editState.sheet, newId);
    const corners = rectangle(50 * column, 50 * row, 50 * column + 100, 50 * row + 150);
    return withPlacedShape(
      editState,
      shapeThrough(corners.map(viewport.toWorld), true, newId),
      newId,
    );
  });

const anyOmission = createShapeEdits((layer, choice) => (editState) => {
  const edged = setLayerMaterial(layer, EDGING.id, true);
  return withLayer(
    editState,
    toggleOmittedSegment(edged, EDGING.id, choice % layer.segments.length),
  );
});

const anyDiagonal = createShapeEdits((layer) => (editState) => {
  const surface = getLayerSurface(editState.sheet, layer);
  if (layer.vertices.length < 4 || layer.vertices.length > 12) return editState;
  const value = 1.02 * surface.distance(layer.vertices[0], layer.vertices[2]);
  const result = applyMeasurement(
    surface,
    layer,
    { kind: 'diagonal', indices: [0, 2], value },
    { notation: NOTATION },
  );
  return result.ok ? withLayer(editState, result.value) : editState;
});

const anySplit = createShapeEdits(
  (_, choice) => (editState, context) =>
    [
      startSplit,
      updateSplit({ target: { kind: 'count', count: 2 + (choice % 2) } }),
      applySplit,
    ].reduce((current, edit) => edit(current, context), editState),
);

const anyMerge = createShapeEdits((layer) => (editState, context) => {
  const [neighbour] = findNeighbours(editState.sheet, layer);
  const result = neighbour && mergeLayers(editState, context, neighbour);
  return result?.ok ? result.value : editState;
});

const anyOffset = createShapeEdits((layer, choice) => (editState, context) => {
  const side = getLayerSurface(editState.sheet, layer).distance(
    layer.vertices[0],
    layer.vertices[1],
  );
  const options = { distance: side * (choice % 2 ? 0.1 : -0.1), keepsMargin: choice % 3 === 0 };
  const result = offsetLayer(editState, context, options);
  return result.ok ? result.value : editState;
});

const anyCorrection = createShapeEdits((layer, choice) => (editState, context) => {
  if (editState.sheet.source !== 'image') return editState;
  const { minX, minY, maxX, maxY } = boxAround(layer.vertices as Point[]);
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  const corrections = [
    dropOutline({ x, y }),
    divideOutline(points([x, minY], [x, y], [x, maxY])),
    addPiece({ x: maxX + 10, y }, { corners: rectangle(maxX, minY, maxX + 20, maxY) }, layer.id),
  ];
  return correctLayers(corrections[choice % 3], 50)(editState, context);
});

const anySlopeOrWidth = fc.constantFrom(0.25, 0.5).map((value): Edit => (editState) => {
  const layer = focusedLayer(editState);
  return withLayer(editState, { ...layer, [layer.role === 'ruler' ? 'width' : 'slope']: value });
});

const anyScaleRegion = fc.constantFrom(300, 600).map((side) => {
  const scale = scaleFromLine('line', points([0, 0], [100, 0]), 5, 'm');
  return setScaleRegions([{ id: 'detail', box: boxAround(rectangle(0, 0, side, side)), scale }]);
});

/** The edits that replace outlines, and those that set the fields which they must carry over. */
export const anyShapeEdit: fc.Arbitrary<Edit> = fc.oneof(
  { weight: 2, arbitrary: anyRectangle },
  { weight: 2, arbitrary: anyOmission },
  anyDiagonal,
  anySplit,
  anyMerge,
  anyOffset,
  { weight: 2, arbitrary: anyCorrection },
  anySlopeOrWidth,
  anyScaleRegion,
  createShapeEdits(({ id }) => duplicateLayer(id)),
  fc.constant(countOverlapsOnce),
);
