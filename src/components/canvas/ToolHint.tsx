import React from 'react';

import { StageHint } from '@/components/stage/StageHint';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { getActiveTool } from '@/core/editing/toolTable';
import { getOutlineHint } from '@/core/outline/editing/wording';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignalPart } from '@/hooks/useSignal';
import { selectTool } from '@/store/editor/editorSelectors';

import { useRoomBetweenRails } from './SelectionEditor/useRoomBetweenRails';

export const ToolHint: React.FC = () => {
  const readout = useSignalPart(useCanvas().draft, (draft) => draft?.readout);
  const editState = useEditState();
  const hint = getActiveTool(useAppSelector(selectTool), editState).hint(editState);
  const outlineHint = useSignalPart(useOutliner().state, (state) =>
    getOutlineHint(state, editState.sheet.id),
  );
  // The row of tools takes the hint's place. A readout covers that row until the finger lifts.
  if (useRoomBetweenRails().railLayout === 'rows' && !readout) return null;
  return <StageHint text={readout ?? outlineHint ?? hint} />;
};
