import { RAIL } from '@/components/stage/Rail';
import { useCanvas } from '@/contexts/CanvasContext';
import { actionsFor } from '@/core/editing/actions';
import { toolsIn } from '@/core/editing/toolTable';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignalPart } from '@/hooks/useSignal';
import type { RootState } from '@/store/createAppStore';
import { selectEditState } from '@/store/editor/editorSelectors';
import { metrics } from '@/theme';

const PITCH = metrics.target + RAIL.gap;
const TOOL_BUTTONS = toolsIn('rail').length + 1;
const LEAST_ROOM = { width: 200, height: 150 } as const;

/** How far down the stage the tools reach in one column, with the gap after them. */
export const TOOL_RAIL_END = RAIL.top + TOOL_BUTTONS * PITCH;

/** Zero without a selection. A map adds its position button. */
function selectActionButtons(state: RootState): number {
  const editState = selectEditState(state);
  if (!editState?.focus.selection) return 0;
  return actionsFor(editState).length + (editState.sheet.source === 'map' ? 1 : 0);
}

interface Room {
  insets: Record<'top' | 'bottom' | 'left' | 'right', number>;
  /** The selection's editor needs the whole stage, as under a keyboard, so the rails step aside. */
  isCramped: boolean;
}

export function useRoomBetweenRails(): Room {
  const { width, height } = useSignalPart(useCanvas().view.settled, ({ size }) => size);
  const actionButtons = useAppSelector(selectActionButtons);
  const { top, bottom, gap } = RAIL;
  const perColumn = Math.max(1, Math.floor((height - top - bottom + gap) / PITCH));
  const [left, right] = [TOOL_BUTTONS, actionButtons].map(
    (buttons) => gap + Math.ceil(buttons / perColumn) * PITCH,
  );
  const fits =
    width - left - right >= LEAST_ROOM.width && height - top - bottom >= LEAST_ROOM.height;
  return fits || actionButtons === 0
    ? { insets: { top, bottom, left, right }, isCramped: false }
    : { insets: { top: gap, bottom: gap, left: gap, right: gap }, isCramped: true };
}
