// A review is outside the project's history. Undo and redo follow the order of both.
import { redo, undo } from '@/store/editor/editProject';
import { selectCanRedo } from '@/store/editor/editorSelectors';
import { sheetActivated } from '@/store/editor/editorSlice';
import type { Review, ReviewCorrection } from '@/types/outliner.types';

import type { OutlinerContext } from './outlinerContext';

/** Shows `review` on the sheet of the correction that was undone or redone. */
function showChange(
  { store, updateState }: OutlinerContext,
  { sheetId }: ReviewCorrection,
  review: Review,
): void {
  updateState({ review, notice: null });
  const sheet = store.getState().editor.project?.sheets.find(({ id }) => id === sheetId);
  if (sheet) store.dispatch(sheetActivated(sheet));
}

/** Calls `discardReview` if opening the review was the latest step. */
export function undoStep(context: OutlinerContext, discardReview: () => void): void {
  const { review } = context.state.get();
  const correction = review?.corrections.at(-1);
  if (!review || (correction ?? review).stepId !== context.getLastStepId()) {
    return context.store.dispatch(undo());
  }
  if (!correction) return discardReview();
  showChange(context, correction, {
    ...review,
    corrections: review.corrections.slice(0, -1),
    undoneCorrections: [...review.undoneCorrections, correction],
  });
}

export function redoStep(context: OutlinerContext): void {
  const { store, state } = context;
  const { review } = state.get();
  const correction = review?.undoneCorrections.at(-1);
  const isProjectStepNext =
    selectCanRedo(store.getState()) && correction?.stepId !== context.getLastStepId();
  if (!review || !correction || isProjectStepNext) return store.dispatch(redo());
  showChange(context, correction, {
    ...review,
    corrections: [...review.corrections, correction],
    undoneCorrections: review.undoneCorrections.slice(0, -1),
  });
}
