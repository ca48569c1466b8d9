import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useCanvas } from '@/contexts/CanvasContext';
import { useServices } from '@/contexts/ServicesContext';
import { focusedLayer } from '@/core/drawing/editState';
import { TOOLS } from '@/core/editing/toolTable';
import { isDoubleTap, type TimedTouch } from '@/core/editing/touch/doubleTap';
import { getSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import { useAutoOutline } from '@/hooks/outline/useAutoOutline';
import { useAppStore } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import { selectTool, selectEditState } from '@/store/editor/editorSelectors';
import type { Draft, Stroke, EditState } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { StageTouch } from '@/types/stage.types';

import { notifyRefusal } from './notifyRefusal';
import { useSnapSources } from './useSnapSources';

/** Passes a touch on the Canvas to the current tool, and commits its release as one edit. */
export function useToolTouch(): (point: Point) => StageTouch | null {
  const store = useAppStore();
  const { newId, now, hapticTick } = useServices().device;
  const { view, draft } = useCanvas();
  const notation = useNotation();
  const snapSources = useSnapSources();
  const outlineAt = useAutoOutline();
  const closingRelease = useRef<TimedTouch & { editStateAfter: EditState | null }>(null);

  /** The second tap of a double tap that closed a shape must not start the next layer. */
  const repeatsClosingTap = (point: Point): boolean =>
    closingRelease.current?.editStateAfter === selectEditState(store.getState()) &&
    isDoubleTap(closingRelease.current, { point, timeMs: now().getTime() });

  function commitDraft({ editState, refusal, outlineSeed }: Draft, point: Point): void {
    store.dispatch(editSheet(() => editState));
    if (selectTool(store.getState()) !== 'select' && focusedLayer(editState).closed) {
      const editStateAfter = selectEditState(store.getState());
      closingRelease.current = { point, timeMs: now().getTime(), editStateAfter };
    }
    if (refusal) notifyRefusal(store, refusal);
    if (outlineSeed) outlineAt(outlineSeed);
  }

  return (start) => {
    // The stage dismisses the keyboard on any touch, and that touch must not also edit.
    if (Keyboard.isVisible() || repeatsClosingTap(start)) return null;

    const { camera, size } = view.live.get();
    let active: { editState: EditState; stroke: Stroke } | undefined;

    // The workpiece can change during a touch, as when an outline arrives. The stroke then restarts
    // on the new workpiece, so that its release cannot overwrite that change.
    function getStroke(): Stroke | undefined {
      // After a screen rotation, the touch's coordinates no longer match `start`.
      if (view.live.get().size.width !== size.width) return undefined;
      const state = store.getState();
      const editState = selectEditState(state);
      if (editState && editState !== active?.editState) {
        const surface = getSurface(editState.sheet);
        const { snapStepDeg, snapToShapes } = state.preferences;
        const viewport = createViewport(surface, camera, size);
        const context = {
          surface,
          viewport,
          notation,
          snapStepDeg,
          snapToShapes,
          snapSources,
          newId,
        };
        active = {
          editState,
          stroke: TOOLS[selectTool(state)].tool.press(start, editState, context),
        };
      }
      return active?.stroke;
    }

    return {
      pans: getStroke()?.pans,
      move(point) {
        const next = getStroke()?.move(point) ?? null;
        if (next?.snappedTo && next.snappedTo !== draft.get()?.snappedTo) hapticTick();
        draft.set(next);
        return next?.cursor;
      },
      release(point) {
        const finalDraft = getStroke()?.release(point);
        if (finalDraft) commitDraft(finalDraft, point);
        draft.set(null);
      },
      cancel: () => draft.set(null),
    };
  };
}
