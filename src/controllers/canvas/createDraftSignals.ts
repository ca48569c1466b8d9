import { measureSheet } from '@/core/measure/measureSheet';
import { createSignal } from '@/core/signal';
import {
  getCommittedScene,
  getPreviewBounds,
  reuseStaticScene,
  splitDraft,
} from '@/core/stage/draftScene';
import { createSpriteScene } from '@/core/stage/spriteScene';
import type { CanvasController, Preview, StaticScene } from '@/types/canvas.types';
import type { Draft, EditState } from '@/types/editing.types';
import type { Box } from '@/types/geometry.types';
import type { SpriteScene } from '@/types/sprites.types';
import type { StageView } from '@/types/stage.types';

import { throttleByCost } from './throttleByCost';

interface DraftSignals {
  signals: Pick<
    CanvasController,
    | 'draft'
    | 'measuredDraft'
    | 'staticScene'
    | 'preview'
    | 'labelledPreview'
    | 'spriteScene'
    | 'previewBounds'
  >;
  showDraft(draft: Draft, committed: EditState): void;
  clearDraft(): void;
}

/** Publishes a draft in parts, so that each component renders only when its own part changes. */
export function createDraftSignals(view: StageView): DraftSignals {
  const draft = createSignal<Draft | null>(null);
  const measuredDraft = throttleByCost(draft, ({ editState }) => measureSheet(editState.sheet));
  const staticScene = createSignal<StaticScene | null>(null);
  const preview = createSignal<Preview | null>(null);
  const labelledPreview = throttleByCost(preview);
  const spriteScene = createSignal<SpriteScene | null>(null);
  const previewBounds = createSignal<Box | null>(null);

  return {
    signals: {
      draft,
      measuredDraft,
      staticScene,
      preview,
      labelledPreview,
      spriteScene,
      previewBounds,
    },
    showDraft(nextDraft, committed) {
      const scene = splitDraft(nextDraft, committed);
      const previousScene = staticScene.get() ?? getCommittedScene(committed);
      const sprites = createSpriteScene(scene.preview, view.settled.get());
      const bounds = sprites ? null : getPreviewBounds(scene.preview, view.settled.get());
      staticScene.set(reuseStaticScene(previousScene, scene.staticScene));
      preview.set(scene.preview);
      spriteScene.set(sprites);
      if (JSON.stringify(bounds) !== JSON.stringify(previewBounds.get())) previewBounds.set(bounds);
      draft.set(nextDraft);
    },
    clearDraft() {
      for (const signal of [draft, staticScene, preview, spriteScene, previewBounds]) {
        signal.set(null);
      }
    },
  };
}
