import React from 'react';

import { Tile } from '@/components/shared/Tile';
import { TOOLS } from '@/core/editing/toolTable';
import { useAppDispatch } from '@/hooks/useAppStore';
import { toolChosen } from '@/store/editor/editorSlice';

export const DimensionsButton: React.FC<{ label: string }> = ({ label }) => {
  const dispatch = useAppDispatch();
  return (
    <Tile
      label={label}
      icon={TOOLS.dimensions.icon}
      onPress={() => dispatch(toolChosen('dimensions'))}
    />
  );
};
