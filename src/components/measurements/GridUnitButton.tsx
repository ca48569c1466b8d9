import React from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { isImperial } from '@/constants/units';
import { useEditState } from '@/contexts/EditorContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editProject } from '@/store/editor/editProject';
import { palette } from '@/theme';

/** Switches the project's leading system. Only a grid, which has no scale to follow, shows it. */
export const GridUnitButton: React.FC<{ onSwitch: () => void }> = ({ onSwitch }) => {
  const dispatch = useAppDispatch();
  const isInImperial = isImperial(useNotation().leadingUnit);
  if (useEditState().sheet.source !== 'grid') return null;

  const handlePress = (): void => {
    const leadingSystem = isInImperial ? 'metric' : 'imperial';
    dispatch(editProject((project) => ({ ...project, leadingSystem })));
    onSwitch();
  };
  return (
    <IconButton
      label={isInImperial ? 'Switch to metric' : 'Switch to imperial'}
      icon="swap-horiz"
      color={palette.sky}
      onPress={handlePress}
    />
  );
};
