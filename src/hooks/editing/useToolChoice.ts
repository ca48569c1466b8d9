import { useState } from 'react';

import { toolsIn } from '@/core/editing/toolTable';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectActiveSheet, selectTool } from '@/store/editor/editorSelectors';
import { toolChosen } from '@/store/editor/editorSlice';
import type { ToolId } from '@/types/editing.types';

import { useShortcuts } from './useShortcuts';

interface ToolChoice {
  tool: ToolId;
  railTools: ToolId[];
  moreTools: ToolId[];
  isFlyoutOpen: boolean;
  handleChoose: (tool: ToolId) => void;
  handleToggleFlyout: () => void;
}

export function useToolChoice(): ToolChoice {
  const dispatch = useAppDispatch();
  const onPicture = useAppSelector((state) => selectActiveSheet(state)?.source === 'image');
  const [isFlyoutOpen, setFlyoutOpen] = useState(false);
  useShortcuts({ cancel: () => setFlyoutOpen(false) });

  return {
    tool: useAppSelector(selectTool),
    railTools: onPicture ? toolsIn('rail', 'picture') : toolsIn('rail'),
    moreTools: onPicture ? toolsIn('more', 'picture') : toolsIn('more'),
    isFlyoutOpen,
    handleChoose(tool) {
      setFlyoutOpen(false);
      dispatch(toolChosen(tool));
    },
    handleToggleFlyout: () => setFlyoutOpen(!isFlyoutOpen),
  };
}
