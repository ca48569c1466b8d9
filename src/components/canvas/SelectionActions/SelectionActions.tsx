import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import type { IconName } from '@/components/shared/Icon';
import { RailButton } from '@/components/shared/IconButton';
import { RAIL_ROW_GAP } from '@/components/stage/Rail';
import type { OfferedAction } from '@/core/editing/actions';
import { useSelectionActions } from '@/hooks/editing/useSelectionActions';

import { FinishButton } from './FinishButton';

type IconAction = Exclude<OfferedAction['label'], 'Close' | 'Split'>;

const BUTTON_PROPS: Record<IconAction, { icon: IconName; caption: string }> = {
  'Cancel split': { icon: 'close', caption: 'Cancel' },
  'Delete vertex': { icon: 'remove-circle-outline', caption: 'Corner' },
  'Insert vertex': { icon: 'add-circle-outline', caption: 'Corner' },
  Bend: { icon: 'looks', caption: 'Bend' },
  Straighten: { icon: 'horizontal-rule', caption: 'Flatten' },
  Deselect: { icon: 'close', caption: 'Done' },
  'Type sides': { icon: 'aspect-ratio', caption: 'Size' },
  'Type diameter': { icon: 'aspect-ratio', caption: 'Size' },
};

export const SelectionActions: React.FC = () => {
  const { actions, handlePress } = useSelectionActions();
  const { railLayout } = useRoomBetweenRails();
  if (railLayout === 'hidden') return null;

  const buttons = actions.map((action) => {
    const { label } = action;
    return label === 'Close' || label === 'Split' ? (
      <FinishButton key={label} label={label} onPress={() => handlePress(action)} />
    ) : (
      <RailButton
        key={label}
        label={label}
        {...BUTTON_PROPS[label]}
        onPress={() => handlePress(action)}
      />
    );
  });
  return railLayout === 'rows' ? <View style={styles.row}>{buttons}</View> : buttons;
};

const styles = StyleSheet.create({
  // From the left, because a map's position button keeps the bottom right corner.
  row: { position: 'absolute', left: 0, bottom: 0, flexDirection: 'row', gap: RAIL_ROW_GAP },
});
