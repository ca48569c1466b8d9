import { focusedLayer } from '@/core/drawing/editState';
import { isFoundHole } from '@/core/outline/editing/layerOutlines';
import { keepCandidates, pruneReview } from '@/core/outline/editing/review';
import type { AppStore } from '@/store/createAppStore';
import { editProject } from '@/store/editor/editProject';
import { selectEditState } from '@/store/editor/editorSelectors';
import type { OutlineProvider, Outliner, OutlinerState, Review } from '@/types/outliner.types';

import { correctOutlines } from './correctOutlines';
import { createTapOutliner } from './createTapOutliner';
import { createTaskQueue, type Task } from './createTaskQueue';
import { createOutlinerContext } from './outlinerContext';
import { redoStep, undoStep } from './reviewHistory';
import { createReview, searchSheets } from './searchSheets';

const NOT_ADJUSTING = { isAdjusting: false, mode: 'outline' } as const;

/** A sheet's layers are parsed at first use, so only this many earlier sheets are read. */
const RECENT_SHEET_COUNT = 5;

/** True if Holes made a cut-out on the active sheet, or on one shortly before it. */
function hasRecentHoles(store: AppStore): boolean {
  const { project, activeSheetId } = store.getState().editor;
  const sheets = project?.sheets ?? [];
  const index = sheets.findIndex(({ id }) => id === activeSheetId);
  return sheets
    .slice(Math.max(0, index - RECENT_SHEET_COUNT), index + 1)
    .some(({ layers }) => layers.some(isFoundHole));
}

export function createOutliner(store: AppStore, providers: readonly OutlineProvider[]): Outliner {
  const context = createOutlinerContext(store, providers);
  const { state, updateState } = context;
  const tapOutliner = createTapOutliner(context);
  /** A review is hidden while another tool is in use. */
  let suspendedReview: Review | null = null;
  let isFirstActivation = true;
  const queue = createTaskQueue(
    (isBusy) => updateState(isBusy ? { isBusy } : getIdleState()),
    () => updateState({ notice: { kind: 'unreadable' } }),
  );

  /** After a search that was cancelled or failed, the review covers only what it had before. */
  function getIdleState(): Partial<OutlinerState> {
    const { review } = state.get();
    const sheetCount = Object.keys(review?.found ?? {}).length;
    const idleState = { isBusy: false, progress: undefined };
    if (!review || sheetCount === 0) return { ...idleState, review: null };
    const isAllSheets = sheetCount > 1;
    if (isAllSheets === review.isAllSheets) return idleState;
    return { ...idleState, review: { ...review, isAllSheets } };
  }

  const applySettings: Task = (signal) =>
    state.get().review ? searchSheets(context, signal) : tapOutliner.redraw(signal);

  function updateReview(change: Partial<Review>): void {
    const { review } = state.get();
    if (review) updateState({ review: { ...review, ...change }, notice: null });
  }

  /** The picture is read while the user aims. If that fails, the first tap reports it. */
  async function prepareSheet(): Promise<void> {
    const sheet = context.getImageSheet();
    updateState({ searchKind: null });
    if (!sheet) return;
    for (const provider of providers) {
      if (!(await provider.prepare(sheet).catch(() => false))) continue;
      const searchKind = provider.findRooms ? 'rooms' : provider.findSimilar ? 'similar' : null;
      if (context.isActive(sheet)) updateState({ searchKind });
      return;
    }
  }

  function showReview(review: Review | null): void {
    const sheets = store.getState().editor.project?.sheets ?? [];
    const prunedReview = review && pruneReview(review, sheets);
    if (prunedReview !== state.get().review) updateState({ review: prunedReview });
  }

  function activate(): () => void {
    let previous = selectEditState(store.getState());
    // Otherwise the next leaf of a reopened project would read as undamaged.
    if (isFirstActivation && hasRecentHoles(store)) {
      updateState({ settings: { ...state.get().settings, findsHoles: true } });
    }
    isFirstActivation = false;
    showReview(suspendedReview);
    void prepareSheet();
    const unsubscribe = store.subscribe(() => {
      const [before, after] = [previous, selectEditState(store.getState())];
      previous = after;
      showReview(state.get().review);
      if (!before || !after || before === after) return;
      if (before.sheet.source !== 'image' || !context.isActive(before.sheet)) void prepareSheet();
      tapOutliner.reset();
      const { detection } = focusedLayer(after);
      const { settings, review } = state.get();
      const isOtherSheet = before.sheet.id !== after.sheet.id;
      if (isOtherSheet) updateState(NOT_ADJUSTING);
      const isSelection = isOtherSheet || before.sheet === after.sheet;
      if (isSelection && detection?.seed && !review) {
        updateState({ settings: { ...settings, sensitivity: detection.sensitivity } });
      }
    });
    return () => {
      unsubscribe();
      tapOutliner.reset();
      const { review } = state.get();
      suspendedReview = review?.found[review.sheetId] ? review : null;
      updateState({ review: null, ...NOT_ADJUSTING });
    };
  }

  function discardReview(): void {
    queue.cancel();
    updateState({ review: null, notice: null, ...NOT_ADJUSTING });
  }

  return {
    state,
    activate,
    handleTouch(path) {
      const touchedSheet = context.getImageSheet();
      const { mode } = state.get();
      if (!touchedSheet) return;
      queue.enqueue((signal) => {
        const sheet = context.getImageSheet();
        if (!sheet || !context.isActive(touchedSheet)) return;
        tapOutliner.reset();
        const { review } = state.get();
        if (review && !review.found[sheet.id]) {
          return updateState({ notice: { kind: 'reviewElsewhere' } });
        }
        return mode === 'outline' && !review
          ? tapOutliner.outlineAt(sheet, path[path.length - 1], signal)
          : correctOutlines(context, { mode, sheet, path }, signal);
      });
    },
    setAdjusting: (isAdjusting) => updateState({ isAdjusting, mode: 'outline' }),
    setMode: (mode) => updateState({ mode, notice: null }),
    changeSettings(change) {
      updateState({ settings: { ...state.get().settings, ...change } });
      queue.enqueue(applySettings);
    },
    answerQuestion: tapOutliner.answerQuestion,
    findAll(visibleBox) {
      queue.enqueue((signal) => {
        tapOutliner.reset();
        updateState({ review: createReview(context, visibleBox), ...NOT_ADJUSTING });
        return searchSheets(context, signal);
      });
    },
    setSizeFactor: (sizeFactor) => updateReview({ sizeFactor }),
    setAllSheets(isAllSheets) {
      updateReview({ isAllSheets });
      queue.enqueue(applySettings);
    },
    keepReview() {
      queue.enqueue(() => {
        const { review, settings } = state.get();
        updateState({ review: null, notice: null, ...NOT_ADJUSTING });
        if (review) store.dispatch(editProject(keepCandidates(review, settings.sensitivity)));
      });
    },
    discardReview,
    undo: () => (state.get().question ? tapOutliner.reset() : undoStep(context, discardReview)),
    redo: () => redoStep(context),
    cancel: queue.cancel,
  };
}
