import fc from 'fast-check';

import { duplicateLayer } from '@/core/drawing/duplicateLayer';
import {
  addLayer,
  allowsNextLayer,
  deleteLayer,
  restyleLayer,
  turnToLayer,
} from '@/core/drawing/layerEdits';
import { focusedLayer } from '@/core/drawing/editState';
import { actionsFor, deleteSelected, letGo } from '@/core/editing/actions';
import { appendVertex, closeLayer, withScale } from '@/core/editing/edits';
import { workingOn } from '@/core/editing/focus';
import { withTypedLength } from '@/core/editing/shapes/typedLength';
import { sizableOf } from '@/core/editing/shapes/typedSize';
import { segmentLength, segmentMiddle } from '@/core/geometry/sampling';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import type { Layer } from '@/types/drawing.types';
import type { Edit, ToolId, ToolContext } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { points } from './projects';
import { anyDialogEdit } from './randomProjectEdits';
import { STAGE, createToolContext, touch } from './touches';

const nth = <Item>(items: Item[], count: number): Item | undefined => items[count % items.length];

/** Where a finger goes: anywhere, on a coarse grid so that points coincide, or on the layer. */
type Spot = (layer: Layer, context: ToolContext) => Point;

const spots = fc
  .tuple(fc.nat(4), fc.nat(STAGE.width), fc.nat(STAGE.height))
  .map(([kind, x, y]): Spot => (layer, { surface, viewport }) => {
    const { vertices, segments } = layer;
    if (kind === 0) return { x, y };
    if (kind === 1 && vertices.length > 0) return viewport.toScreen(nth(vertices, x)!);
    if (kind === 2 && segments.length > 0) {
      return viewport.toScreen(segmentMiddle(surface, layer, x % segments.length));
    }
    return { x: x - (x % 80), y: y - (y % 80) };
  });

/** A few touches with one tool, so that those that need several can finish. */
const touches = (tools: ToolId[], mostTouches: number, mostSpots: number) =>
  fc
    .tuple(
      fc.constantFrom(...tools),
      fc.array(fc.array(spots, { minLength: 1, maxLength: mostSpots }), {
        minLength: 1,
        maxLength: mostTouches,
      }),
      fc.boolean(),
    )
    .map(([tool, paths, snapToShapes]): Edit => (start, { newId }) => {
      const context = createToolContext(start.sheet, newId, { snapToShapes });
      return paths.reduce(
        (editState, path) => {
          const fingers = path.map((spot) => spot(focusedLayer(editState), context));
          return touch(tool, fingers, editState, context).editState;
        },
        letGo(start, context),
      );
    });

const railActions = fc
  .tuple(fc.constantFrom('vertex', 'segment'), fc.nat(), fc.nat())
  .map(([kind, part, choice]): Edit => (editState, context) => {
    const layer = focusedLayer(editState);
    const count = (kind === 'vertex' ? layer.vertices : layer.segments).length;
    if (count === 0) return editState;
    const selected = workingOn(editState, layer, { kind, index: part % count });
    return nth(actionsFor(selected), choice)!.edit(selected, context);
  });

const factors = fc.integer({ min: 1, max: 8 }).map((quarters) => quarters / 4);

const typedMeasures = fc
  .tuple(fc.nat(), factors, fc.boolean(), fc.boolean())
  .map(([part, factor, keepsSquare, isWhole]): Edit => (editState, { surface }) => {
    const layer = focusedLayer(editState);
    if (layer.segments.length === 0 || !surface.hasScale) return editState;
    const index = part % layer.segments.length;
    const metres = segmentLength(surface, layer, index) * factor;
    const shape = isWhole && sizableOf(surface, layer);
    const result = shape
      ? shape.resized({ width: shape.height, height: shape.width * factor })
      : withTypedLength(surface, layer, index, metres, keepsSquare);
    return result.ok ? workingOn(editState, result.value) : editState;
  });

const layerChanges = fc
  .tuple(
    fc.nat(),
    fc.constantFrom<(layer: Layer) => Edit>(
      ({ id }) => turnToLayer(id),
      ({ id }) => deleteLayer(id),
      ({ id }) => duplicateLayer(id),
      ({ id, visible }) => restyleLayer(id, { visible: !visible }),
      ({ id, vertices }) => restyleLayer(id, { name: `Bed ${vertices.length}`, color: '#12B76A' }),
      ({ id, role }) => restyleLayer(id, { role: role === 'area' ? 'cutout' : role }),
    ),
  )
  .map(
    ([which, change]): Edit =>
      (editState, context) =>
        change(nth(editState.sheet.layers, which)!)(editState, context),
  );

const appended = spots.map((spot): Edit => (editState, { newId }) => {
  const context = createToolContext(editState.sheet, newId);
  return appendVertex(context.viewport.toWorld(spot(focusedLayer(editState), context)))(
    editState,
    context,
  );
});

const nextLayer: Edit = (editState, context) =>
  allowsNextLayer(focusedLayer(editState)) ? addLayer(editState, context) : editState;

/** Any edit, through the real tools. Each suits any project, and may change nothing. */
export const anyEdit: fc.Arbitrary<Edit> = fc.oneof(
  { weight: 4, arbitrary: touches(['line', 'constrained', 'curve'], 4, 2) },
  { weight: 3, arbitrary: touches(['rectangle', 'ellipse', 'ruler'], 3, 2) },
  { weight: 1, arbitrary: touches(['freehand'], 1, 10) },
  { weight: 4, arbitrary: touches(['select'], 3, 2) },
  { weight: 3, arbitrary: railActions },
  { weight: 3, arbitrary: typedMeasures },
  { weight: 3, arbitrary: layerChanges },
  { weight: 4, arbitrary: anyDialogEdit },
  { weight: 4, arbitrary: fc.constant(closeLayer) },
  fc.constantFrom(nextLayer, deleteSelected),
  appended,
  factors.map((metres) => withScale(scaleFromLine('line', points([0, 0], [100, 0]), metres, 'm'))),
);

/** The same seed gives the same edits. */
export const randomEdits = (seed: number, count: number) =>
  fc.sample(anyEdit, { seed, numRuns: count, unbiased: true });
