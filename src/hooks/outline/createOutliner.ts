import { shapeThrough } from '@/core/drawing/layers';
import {
  CLOSE_SHAPE_FIRST,
  focusedLayer,
  focusOn,
  isUnfinished,
  withLayer,
  withPlacedShape,
} from '@/core/drawing/editState';
import { SENSITIVITY } from '@/core/outline/sensitivity';
import { createSignal } from '@/core/signal';
import { touchesOriginalBorder } from '@/core/straighten/originalBorder';
import { notify } from '@/hooks/notify';
import type { AppStore } from '@/store/createAppStore';
import { editSheet } from '@/store/editor/editProject';
import { selectActiveSheet, selectEditState } from '@/store/editor/editorSelectors';
import type { Sheet } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { Outline, OutlineFailure, PixelServices } from '@/types/pixels.types';
import type { Signal } from '@/types/signal.types';

/** `kept` is a redraw that found nothing, so that the outline stayed as it was. */
export type OutlinerFailure = OutlineFailure | 'kept' | 'unreadable';

export interface OutlinerState {
  sensitivity: number;
  isBusy: boolean;
  failure: OutlinerFailure | null;
}

export interface Outliner {
  state: Signal<OutlinerState>;
  outlineAt(seed: Point): void;
  setSensitivity(sensitivity: number): void;
  cancel(): void;
}

interface Tap {
  localUri: string;
  seed: Point;
  /** The layer that it made, if it has made one. */
  layerId?: string;
}

const placeOutline =
  (corners: Point[], layerId?: string): Edit =>
  (editState, { newId }) => {
    const shape = shapeThrough(corners, true, newId);
    if (!layerId) return withPlacedShape(editState, shape, newId);
    const focused = { ...editState, focus: focusOn(layerId) };
    return withLayer(focused, { ...focusedLayer(focused), ...shape });
  };

/** The white padding around a straightened photo encloses regions that leak out of the photo. */
const rejectPaddedLeak = (outline: Outline, sheet: Sheet): Outline =>
  outline.ok && sheet.source === 'image' && touchesOriginalBorder(sheet.image, outline.corners)
    ? { ok: false, failure: 'leak' }
    : outline;

/** Outlines taps one after another, and redraws the last one when the sensitivity changes. */
export function createOutliner(
  store: AppStore,
  findOutline: PixelServices['findOutline'],
): Outliner {
  const state = createSignal<OutlinerState>({
    sensitivity: SENSITIVITY.default,
    isBusy: false,
    failure: null,
  });
  const updateState = (change: Partial<OutlinerState>): void =>
    state.set({ ...state.get(), ...change });
  const queue: Tap[] = [];
  let last: { tap: Tap; sensitivity: number; stepId?: string } | null = null;
  let controller = new AbortController();

  const getLastStepId = (): string | undefined => store.getState().editor.history.past.at(-1)?.id;

  function getPictureUri(): string | null {
    const sheet = selectActiveSheet(store.getState());
    return sheet?.source === 'image' ? sheet.image.localUri : null;
  }

  const isRedrawable = (): boolean => last !== null && last.stepId === getLastStepId();

  const takeNextTap = (): Tap | undefined =>
    queue.shift() ??
    (isRedrawable() && last?.sensitivity !== state.get().sensitivity ? last?.tap : undefined);

  async function processTap(tap: Tap, signal: AbortSignal): Promise<void> {
    const { localUri, seed, layerId } = tap;
    const { sensitivity } = state.get();
    const result = await findOutline({ localUri, seed, sensitivity }, { signal });
    const editState = selectEditState(store.getState());
    if (!editState || getPictureUri() !== localUri || (tap === last?.tap && !isRedrawable()))
      return;

    const outline = rejectPaddedLeak(result, editState.sheet);
    if (!outline.ok) updateState({ failure: layerId ? 'kept' : outline.failure });
    else if (isUnfinished(focusedLayer(editState))) notify(CLOSE_SHAPE_FIRST, 'error');
    else {
      store.dispatch(
        editSheet(placeOutline(outline.corners, layerId), { amend: layerId !== undefined }),
      );
      tap.layerId = store.getState().editor.focus.layerId;
      if (tap === last?.tap) updateState({ failure: null });
    }
    last = { tap, sensitivity, stepId: getLastStepId() };
  }

  async function drainQueue(): Promise<void> {
    if (state.get().isBusy) return;
    updateState({ isBusy: true });
    for (let tap = takeNextTap(); tap; tap = takeNextTap()) {
      const { signal } = (controller = new AbortController());
      await processTap(tap, signal).catch(() => {
        last = null;
        if (!signal.aborted) updateState({ failure: 'unreadable' });
      });
    }
    updateState({ isBusy: false });
  }

  return {
    state,
    outlineAt(seed) {
      const localUri = getPictureUri();
      if (localUri === null) return;
      queue.push({ localUri, seed });
      updateState({ failure: null });
      void drainQueue();
    },
    setSensitivity(sensitivity) {
      updateState({ sensitivity });
      void drainQueue();
    },
    cancel() {
      queue.length = 0;
      controller.abort();
    },
  };
}
