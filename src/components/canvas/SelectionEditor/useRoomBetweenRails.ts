import { RAIL, TOOL_GAP } from '@/components/stage/Rail';
import { useCanvas } from '@/contexts/CanvasContext';
import { actionsFor, hasSelectionEditor } from '@/core/editing/actions';
import { toolsIn } from '@/core/editing/toolTable';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignalPart } from '@/hooks/useSignal';
import type { RootState } from '@/store/createAppStore';
import { selectActiveSheet, selectEditState } from '@/store/editor/editorSelectors';
import { metrics } from '@/theme';

const PITCH = metrics.target + RAIL.gap;
const TOOL_PITCH = metrics.target + TOOL_GAP;
const MIN_EDITOR_SIZE = { width: 200, height: 80 } as const;
/** Two rows of tools above a map's credits. A single row would reach the right rail. */
const MIN_HEIGHT_FOR_CREDITS = RAIL.top + 2 * TOOL_PITCH + RAIL.bottom;

const selectIsMap = (state: RootState): boolean => selectActiveSheet(state)?.source === 'map';

/** Includes "More tools". */
const selectToolButtonCount = (state: RootState): number =>
  1 +
  (selectActiveSheet(state)?.source === 'image' ? toolsIn('rail', 'picture') : toolsIn('rail'))
    .length;

const getRailWidth = (buttonCount: number, maxRowCount: number): number =>
  RAIL.gap + Math.ceil(buttonCount / Math.max(1, Math.floor(maxRowCount))) * PITCH;

/** Zero unless the selection has an editor. A map adds its position button. */
function selectActionCountBesideEditor(state: RootState): number {
  const editState = selectEditState(state);
  if (!editState || !hasSelectionEditor(editState)) return 0;
  return actionsFor(editState).length + (editState.sheet.source === 'map' ? 1 : 0);
}

interface Room {
  insets: Record<'top' | 'bottom' | 'left' | 'right', number>;
  /**
   * The rails are columns beside the selection's editor, or on a narrow stage rows above and below
   * it. They are hidden only where neither fits, as under a keyboard.
   */
  railLayout: 'columns' | 'rows' | 'hidden';
  clearsCredits: boolean;
}

export function useRoomBetweenRails(): Room {
  const { width, height } = useSignalPart(useCanvas().view.settled, ({ size }) => size);
  const toolCount = useAppSelector(selectToolButtonCount);
  const actionCount = useAppSelector(selectActionCountBesideEditor);
  const clearsCredits = useAppSelector(selectIsMap) && height >= MIN_HEIGHT_FOR_CREDITS;
  const { top, bottom, gap } = RAIL;
  const toolRailHeight = height - top - (clearsCredits ? bottom : gap);
  const left = getRailWidth(toolCount, (toolRailHeight + TOOL_GAP) / TOOL_PITCH);
  const right = getRailWidth(actionCount, (height - top - bottom + gap) / PITCH);
  const fitsEditor = (insets: Room['insets']): boolean =>
    width - insets.left - insets.right >= MIN_EDITOR_SIZE.width &&
    height - insets.top - insets.bottom >= MIN_EDITOR_SIZE.height;

  const betweenColumns = { top, bottom, left, right };
  if (actionCount === 0 || fitsEditor(betweenColumns)) {
    return { insets: betweenColumns, railLayout: 'columns', clearsCredits };
  }
  const betweenRows = { top: gap + PITCH, bottom: bottom + PITCH, left: gap, right: gap };
  return fitsEditor(betweenRows)
    ? { insets: betweenRows, railLayout: 'rows', clearsCredits }
    : {
        insets: { top: gap, bottom: gap, left: gap, right: gap },
        railLayout: 'hidden',
        clearsCredits,
      };
}
