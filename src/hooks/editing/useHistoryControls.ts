import { useOutliner } from '@/hooks/outline/useOutliner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignalPart } from '@/hooks/useSignal';
import { selectCanRedo, selectCanUndo } from '@/store/editor/editorSelectors';

interface HistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  handleUndo: () => void;
  handleRedo: () => void;
}

/** The Canvas's Undo and Redo, which also cover the outlines that are no layers yet. */
export function useHistoryControls(): HistoryControls {
  const { state, undo, redo } = useOutliner();
  const hasPendingOutlines = useSignalPart(state, ({ review, question }) => !!(review ?? question));
  const hasUndoneCorrection = useSignalPart(
    state,
    ({ review }) => !!review?.undoneCorrections.length,
  );
  return {
    canUndo: useAppSelector(selectCanUndo) || hasPendingOutlines,
    canRedo: useAppSelector(selectCanRedo) || hasUndoneCorrection,
    handleUndo: undo,
    handleRedo: redo,
  };
}
