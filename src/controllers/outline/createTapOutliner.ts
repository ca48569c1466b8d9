import { focusedLayer, focusOn, isUnfinished } from '@/core/drawing/editState';
import { stopAtOutlines } from '@/core/outline/editing/corrections';
import {
  findLayerOutlineAt,
  getLayerOutline,
  listOutlines,
  placeOutline,
} from '@/core/outline/editing/layerOutlines';
import { findOutlineAt, getOutlineArea } from '@/core/outline/editing/outlinePolygons';
import { editSheet } from '@/store/editor/editProject';
import { selectEditState } from '@/store/editor/editorSelectors';
import { focusMoved } from '@/store/editor/editorSlice';
import type { ImageSheet, Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { OutlineQuery } from '@/types/outline.types';
import type { EditableOutline, OutlineNotice } from '@/types/outliner.types';

import type { OutlinerContext } from './outlinerContext';

export interface TapOutliner {
  /** Selects the layer at `seed`, or else outlines the region there. */
  outlineAt(sheet: ImageSheet, seed: Point, signal: AbortSignal): Promise<void>;
  /** Applies the settings to the last tap if it made no layer, or else to the selected outline. */
  redraw(signal: AbortSignal): Promise<void>;
  answerQuestion(isConfirmed: boolean): void;
  /** Clears the last tap, with its notice or its question. */
  reset(): void;
}

const ADVISED_SENSITIVITIES = [50, 70, 30, 90];
/** A finger that is still moving the slider replaces the notice sooner than this. */
const ADVICE_DELAY_MS = 250;
/** A region that the border closes is the background if it covers more of the picture. */
const MAX_BORDERED_SHARE = 0.6;

/** Tries a failed `query` with other settings, and adds the first that works to its notice. */
async function addAdvice(
  { state, updateState, findOutline }: OutlinerContext,
  sheet: ImageSheet,
  query: OutlineQuery,
  signal: AbortSignal,
): Promise<void> {
  const { notice } = state.get();
  await new Promise((resolve) => setTimeout(resolve, ADVICE_DELAY_MS));
  if (!notice || state.get().notice !== notice) return;
  for (const sensitivity of ADVISED_SENSITIVITIES.filter((value) => value !== query.sensitivity)) {
    const result = await findOutline(sheet, { ...query, sensitivity }, signal);
    if (state.get().notice !== notice) return;
    if (result.ok && !result.outline.isUnsure) {
      return updateState({ notice: { ...notice, workingSensitivity: sensitivity } });
    }
  }
  if (query.isBorderEdge) return;
  const result = await findOutline(sheet, { ...query, isBorderEdge: true }, signal);
  const maxArea = MAX_BORDERED_SHARE * sheet.image.widthPx * sheet.image.heightPx;
  if (state.get().notice === notice && result.ok && getOutlineArea(result.outline) <= maxArea) {
    updateState({ notice: { kind: 'border' } });
  }
}

/** Outlines single taps. An outline and its redraws are one undo step. */
export function createTapOutliner(context: OutlinerContext): TapOutliner {
  const { store, state, updateState, getLastStepId } = context;
  let unresolvedSeed: Point | null = null;
  let lastPlaced: { layerId: string; stepId?: string } | null = null;

  function getFocusedLayer(): Layer | null {
    const editState = selectEditState(store.getState());
    return editState && focusedLayer(editState);
  }

  function commitOutline(outline: EditableOutline, sensitivity: number): void {
    const focused = getFocusedLayer();
    if (focused && isUnfinished(focused)) return updateState({ notice: { kind: 'unfinished' } });
    const amend =
      lastPlaced !== null &&
      lastPlaced.layerId === outline.layerId &&
      lastPlaced.stepId === getLastStepId();
    store.dispatch(editSheet(placeOutline(outline, sensitivity), { amend }));
    lastPlaced = { layerId: store.getState().editor.focus.layerId, stepId: getLastStepId() };
    reset();
  }

  async function outlineSeed(
    sheet: ImageSheet,
    seed: Point,
    signal: AbortSignal,
    redrawnLayer?: Layer,
  ): Promise<void> {
    const { settings } = state.get();
    const query: OutlineQuery = { ...settings, seed, extent: 'whole' };
    const result = await context.findOutline(sheet, query, signal);
    const currentSheet = context.getImageSheet();
    if (!currentSheet || !context.isActive(sheet)) return;
    if (redrawnLayer && redrawnLayer !== getFocusedLayer()) return;

    unresolvedSeed = redrawnLayer ? null : seed;
    if (!result.ok) {
      const notice: OutlineNotice = { kind: redrawnLayer ? 'unchanged' : result.failure };
      updateState({ question: null, notice });
      // Not awaited, so that the next tap need not wait. Without advice, the notice still holds.
      if (notice.kind === 'leak') addAdvice(context, sheet, query, signal).catch(() => undefined);
      return;
    }
    const layerId = redrawnLayer?.id;
    // A layer around the seed is no neighbour: the seed lies in one of its cut-outs.
    const neighbours = listOutlines(currentSheet).filter(
      (outline) => outline.layerId !== layerId && !findOutlineAt([outline], seed),
    );
    const outline = stopAtOutlines({ ...result.outline, seed, layerId }, neighbours);
    if (!outline) updateState({ question: null, notice: { kind: 'covered' } });
    else if (outline.isUnsure) updateState({ question: outline, notice: null });
    else commitOutline(outline, settings.sensitivity);
  }

  function reset(): void {
    unresolvedSeed = null;
    updateState({ question: null, notice: null });
  }

  return {
    reset,
    async outlineAt(sheet, seed, signal) {
      const layerId = findLayerOutlineAt(sheet, seed)?.layerId;
      if (layerId === undefined) await outlineSeed(sheet, seed, signal);
      else store.dispatch(focusMoved(focusOn(layerId)));
    },
    async redraw(signal) {
      const sheet = context.getImageSheet();
      const layer = getFocusedLayer();
      if (!sheet || !layer) return;
      if (unresolvedSeed) return outlineSeed(sheet, unresolvedSeed, signal);
      const seed = layer.closed && layer.visible && layer.detection?.seed;
      // A layer that was moved off its seed no longer outlines what lies there.
      if (seed && findOutlineAt([getLayerOutline(layer)], seed)) {
        await outlineSeed(sheet, seed, signal, layer);
      } else if (layer.closed) {
        updateState({ notice: { kind: 'notRedrawn' } });
      }
    },
    answerQuestion(isConfirmed) {
      const { question, settings } = state.get();
      if (question && isConfirmed) commitOutline(question, settings.sensitivity);
      else reset();
    },
  };
}
