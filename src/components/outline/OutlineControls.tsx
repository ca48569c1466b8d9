import React from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectTool } from '@/store/editor/editorSelectors';

import { OutlinePanel } from './OutlinePanel';

export const OutlineControls: React.FC = () =>
  useAppSelector(selectTool) === 'outline' && <OutlinePanel />;
