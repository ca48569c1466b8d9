import { shapeThrough } from '@/core/drawing/layers';
import {
  CLOSE_SHAPE_FIRST,
  focusedLayer,
  focusOn,
  isUnfinished,
  withLayer,
  withPlacedShape,
} from '@/core/drawing/workpiece';
import { SENSITIVITY } from '@/core/outline/sensitivity';
import { createSignal } from '@/core/signal';
import { notify } from '@/hooks/notify';
import type { AppStore } from '@/store/createAppStore';
import { editProject } from '@/store/editor/editProject';
import { selectWorkpiece } from '@/store/editor/editorSelectors';
import type { Edit } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { OutlineFailure, PixelServices } from '@/types/pixels.types';
import type { Signal } from '@/types/signal.types';

/** `kept` is a redraw that found nothing, so that the outline stayed as it was. */
export type OutlineTrouble = OutlineFailure | 'kept' | 'unreadable';

export interface OutlinerState {
  sensitivity: number;
  isBusy: boolean;
  trouble: OutlineTrouble | null;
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

const placing =
  (corners: Point[], layerId?: string): Edit =>
  (work, { newId }) => {
    const shape = shapeThrough(corners, true, newId);
    if (!layerId) return withPlacedShape(work, shape, newId);
    const turned = { ...work, focus: focusOn(layerId) };
    return withLayer(turned, { ...focusedLayer(turned), ...shape });
  };

/** Outlines taps one after another, and redraws the last one when the sensitivity changes. */
export function createOutliner(
  store: AppStore,
  findOutline: PixelServices['findOutline'],
): Outliner {
  const state = createSignal<OutlinerState>({
    sensitivity: SENSITIVITY.usual,
    isBusy: false,
    trouble: null,
  });
  const update = (change: Partial<OutlinerState>): void => state.set({ ...state.get(), ...change });
  const waiting: Tap[] = [];
  let last: { tap: Tap; sensitivity: number; stepId?: string } | null = null;
  let running = new AbortController();

  const lastStepId = (): string | undefined => store.getState().editor.history.past.at(-1)?.id;

  function shownPicture(): string | null {
    const { project } = store.getState().editor;
    return project?.source === 'image' ? project.image.localUri : null;
  }

  const isRedrawable = (): boolean => last !== null && last.stepId === lastStepId();

  const nextTap = (): Tap | undefined =>
    waiting.shift() ??
    (isRedrawable() && last?.sensitivity !== state.get().sensitivity ? last?.tap : undefined);

  async function outline(tap: Tap, signal: AbortSignal): Promise<void> {
    const { localUri, seed, layerId } = tap;
    const { sensitivity } = state.get();
    const found = await findOutline({ localUri, seed, sensitivity }, { signal });
    const work = selectWorkpiece(store.getState());
    if (!work || shownPicture() !== localUri || (tap === last?.tap && !isRedrawable())) return;

    if (!found.ok) update({ trouble: layerId ? 'kept' : found.failure });
    else if (isUnfinished(focusedLayer(work))) notify(CLOSE_SHAPE_FIRST, 'error');
    else {
      store.dispatch(
        editProject(placing(found.corners, layerId), { amend: layerId !== undefined }),
      );
      tap.layerId = store.getState().editor.focus.layerId;
      if (tap === last?.tap) update({ trouble: null });
    }
    last = { tap, sensitivity, stepId: lastStepId() };
  }

  async function workOff(): Promise<void> {
    if (state.get().isBusy) return;
    update({ isBusy: true });
    for (let tap = nextTap(); tap; tap = nextTap()) {
      const { signal } = (running = new AbortController());
      await outline(tap, signal).catch(() => {
        last = null;
        if (!signal.aborted) update({ trouble: 'unreadable' });
      });
    }
    update({ isBusy: false });
  }

  return {
    state,
    outlineAt(seed) {
      const localUri = shownPicture();
      if (localUri === null) return;
      waiting.push({ localUri, seed });
      update({ trouble: null });
      void workOff();
    },
    setSensitivity(sensitivity) {
      update({ sensitivity });
      void workOff();
    },
    cancel() {
      waiting.length = 0;
      running.abort();
    },
  };
}
