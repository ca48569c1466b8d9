import React from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { isImperial } from '@/constants/units';
import { useEditState } from '@/contexts/EditorContext';
import { setGridUnit } from '@/core/survey/gridEdits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import { palette } from '@/theme';

/** Switches a grid's lengths between metric and imperial. A picture's follow its scale. */
export const GridUnitButton: React.FC<{ onSwitch: () => void }> = ({ onSwitch }) => {
  const dispatch = useAppDispatch();
  const isInImperial = isImperial(useNotation().leadingUnit);
  if (useEditState().sheet.source !== 'grid') return null;

  const handlePress = (): void => {
    dispatch(editSheet(setGridUnit(isInImperial ? 'm' : 'ft')));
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
