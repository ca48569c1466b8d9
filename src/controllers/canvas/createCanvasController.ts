import { focusedLayer } from '@/core/drawing/editState';
import { getActiveTool } from '@/core/editing/toolTable';
import { isDoubleTap, type TimedTouch } from '@/core/editing/touch/doubleTap';
import { getCameraRevealingLayer } from '@/core/stage/revealLayer';
import { fitCameraToSheet, getMapView } from '@/core/stage/sheetView';
import { getSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import type { AppStore } from '@/store/createAppStore';
import { editSheet } from '@/store/editor/editProject';
import { selectActiveMaterial, selectEditState, selectTool } from '@/store/editor/editorSelectors';
import { mapViewMoved } from '@/store/editor/editorSlice';
import type { CanvasController, TouchOptions } from '@/types/canvas.types';
import type { Device } from '@/types/device.types';
import type { Draft, EditState, Stroke } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { StageTouch, StageView } from '@/types/stage.types';

import { createDraftSignals } from './createDraftSignals';

interface ActiveStroke {
  /** The committed state that `stroke` edits. */
  editState: EditState;
  stroke: Stroke;
}

/** Connects the touches on one sheet's stage to the tools and the store. */
export function createCanvasController(
  store: AppStore,
  view: StageView,
  { newId, now, hapticTick }: Pick<Device, 'newId' | 'now' | 'hapticTick'>,
): CanvasController {
  const { signals, showDraft, clearDraft } = createDraftSignals(view);
  let closingRelease: (TimedTouch & { editStateAfter: EditState | null }) | undefined;
  let outlineRelease: TimedTouch | undefined;

  const getEditState = (): EditState | null => selectEditState(store.getState());

  /** The second tap of a double tap that closed a shape must not start the next layer. */
  const repeatsClosingTap = (point: Point): boolean =>
    closingRelease?.editStateAfter === getEditState() &&
    isDoubleTap(closingRelease, { point, timeMs: now().getTime() });

  /** In a review, the second tap of a double tap would revert the first. */
  const repeatsOutlineTap = (point: Point): boolean =>
    outlineRelease !== undefined && isDoubleTap(outlineRelease, { point, timeMs: now().getTime() });

  function commitDraft({ editState, outlinePath }: Draft, point: Point): void {
    store.dispatch(editSheet(() => editState));
    outlineRelease = outlinePath && { point, timeMs: now().getTime() };
    if (selectTool(store.getState()) !== 'select' && focusedLayer(editState).closed) {
      closingRelease = { point, timeMs: now().getTime(), editStateAfter: getEditState() };
    }
  }

  function startTouch(start: Point, { onCommit, ...toolInputs }: TouchOptions): StageTouch | null {
    if (repeatsClosingTap(start) || repeatsOutlineTap(start)) return null;
    const { camera, size } = view.live.get();
    let active: ActiveStroke | undefined;

    function pressTool(editState: EditState): Stroke {
      const state = store.getState();
      const { snapStepDeg, snapToShapes } = state.preferences;
      const surface = getSurface(editState.sheet);
      const viewport = createViewport(surface, camera, size);
      const material = selectActiveMaterial(state);
      const context = {
        ...toolInputs,
        material,
        surface,
        viewport,
        snapStepDeg,
        snapToShapes,
        newId,
      };
      return getActiveTool(selectTool(state), editState).press(start, editState, context);
    }

    // The sheet can change during a touch, as when an outline arrives. The stroke then restarts on
    // the new state, so that its release cannot overwrite that change.
    function getActiveStroke(): ActiveStroke | undefined {
      const editState = getEditState();
      // After a screen rotation, the touch's coordinates no longer match `start`.
      if (!editState || view.live.get().size.width !== size.width) return undefined;
      if (editState !== active?.editState) active = { editState, stroke: pressTool(editState) };
      return active;
    }

    const initialStroke = getActiveStroke()?.stroke;
    return {
      pans: initialStroke?.pans,
      ignoresTapJitter: initialStroke?.ignoresTapJitter,
      skipsTapPreview: initialStroke?.skipsTapPreview,
      move(point, skippedPoints) {
        const current = getActiveStroke();
        if (!current) return void clearDraft();
        const draft = current.stroke.move(point, skippedPoints);
        if (draft.snappedTo && draft.snappedTo !== signals.draft.get()?.snappedTo) hapticTick();
        showDraft(draft, current.editState);
        return draft.cursor;
      },
      release(point, skippedPoints) {
        const draft = getActiveStroke()?.stroke.release(point, skippedPoints);
        clearDraft();
        if (!draft) return;
        commitDraft(draft, point);
        onCommit(draft);
      },
      cancel: clearDraft,
    };
  }

  function fitToScreen(): void {
    const editState = getEditState();
    const camera = editState && fitCameraToSheet(editState.sheet, view.live.get().size);
    if (camera) view.jumpTo(camera);
  }

  return {
    ...signals,
    view,
    startTouch,
    fitToScreen,
    fitAfterResize() {
      const { height } = view.settled.get().size;
      const unsubscribe = view.settled.subscribe(() => {
        unsubscribe();
        if (view.settled.get().size.height !== height) fitToScreen();
      });
    },
    revealFocusedLayer() {
      const editState = getEditState();
      const camera = editState && getCameraRevealingLayer(focusedLayer(editState), view.live.get());
      if (camera) view.jumpTo(camera);
    },
    saveMapView() {
      const { surface, camera } = view.settled.get();
      if (surface.kind === 'map') store.dispatch(mapViewMoved(getMapView(camera)));
    },
  };
}
