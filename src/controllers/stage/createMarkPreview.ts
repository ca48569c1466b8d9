import { boxAround } from '@/core/geometry/boxes';
import { createSignal } from '@/core/signal';
import { padPreviewBounds } from '@/core/stage/padPreviewBounds';
import type { Box, Point } from '@/types/geometry.types';
import type { Signal, WritableSignal } from '@/types/signal.types';
import type { StageView } from '@/types/stage.types';

interface MarkPreview<Draft> {
  draft: WritableSignal<Draft | null>;
  /** The part of the stage that the marks of `draft` cover. */
  bounds: Signal<Box | null>;
}

/** Holds the draft of a stage that edits a few marks. `getMarks` returns them in image pixels. */
export function createMarkPreview<Draft>(
  view: StageView,
  getMarks: (draft: Draft) => Point[],
): MarkPreview<Draft> {
  const draft = createSignal<Draft | null>(null);
  const bounds = createSignal<Box | null>(null);
  draft.subscribe(() => {
    const value = draft.get();
    const { toScreen, size } = view.settled.get();
    if (value === null) bounds.set(null);
    else bounds.set(padPreviewBounds(boxAround(getMarks(value).map(toScreen)), size));
  });
  return { draft, bounds };
}
