import { DEFAULT_OUTLINE_SETTINGS } from '@/core/outline/sensitivity';
import { createSignal } from '@/core/signal';
import type { AppStore } from '@/store/createAppStore';
import { selectActiveSheet } from '@/store/editor/editorSelectors';
import type { ImageSheet } from '@/types/drawing.types';
import type { OutlineQuery, OutlineResult } from '@/types/outline.types';
import type { OutlineProvider, OutlinerState } from '@/types/outliner.types';
import type { Signal } from '@/types/signal.types';

/** What the parts of an outliner share. */
export interface OutlinerContext {
  store: AppStore;
  providers: readonly OutlineProvider[];
  state: Signal<OutlinerState>;
  updateState(change: Partial<OutlinerState>): void;
  /** The active sheet. Null for a map, whose imagery is never analysed. */
  getImageSheet(): ImageSheet | null;
  /** The id of the project's last undo step. */
  getLastStepId(): string | undefined;
  /** False once the user has left `sheet` or replaced its picture. */
  isActive(sheet: ImageSheet): boolean;
  /** The result of the first provider that has one. */
  findOutline(sheet: ImageSheet, query: OutlineQuery, signal: AbortSignal): Promise<OutlineResult>;
}

export function createOutlinerContext(
  store: AppStore,
  providers: readonly OutlineProvider[],
): OutlinerContext {
  const state = createSignal<OutlinerState>({
    settings: DEFAULT_OUTLINE_SETTINGS,
    mode: 'outline',
    isAdjusting: false,
    searchKind: null,
    isBusy: false,
    notice: null,
    question: null,
    review: null,
  });

  function getImageSheet(): ImageSheet | null {
    const sheet = selectActiveSheet(store.getState());
    return sheet?.source === 'image' ? sheet : null;
  }

  return {
    store,
    providers,
    state,
    updateState: (change) => state.set({ ...state.get(), ...change }),
    getImageSheet,
    getLastStepId: () => store.getState().editor.history.past.at(-1)?.id,
    isActive({ id, image }) {
      const active = getImageSheet();
      return active?.id === id && active.image.localUri === image.localUri;
    },
    async findOutline(sheet, query, signal) {
      let isOverLimit = false;
      for (const provider of providers) {
        const result = await provider.findOutline(sheet, query, { signal });
        if (result === 'overLimit') isOverLimit = true;
        else if (result?.ok && isOverLimit)
          return { ok: true, outline: { ...result.outline, isUnsure: true } };
        else if (result) return result;
      }
      return { ok: false, failure: 'leak' };
    },
  };
}
