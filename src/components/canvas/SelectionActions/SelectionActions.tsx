import React from 'react';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import type { IconName } from '@/components/shared/Icon';
import { RailButton } from '@/components/shared/IconButton';
import type { OfferedAction } from '@/core/editing/actions';
import { useSelectionActions } from '@/hooks/editing/useSelectionActions';

import { CloseButton } from './CloseButton';

const ICONS: Record<Exclude<OfferedAction['label'], 'Close'>, IconName> = {
  'Delete vertex': 'delete-outline',
  'Insert vertex': 'add-circle-outline',
  Bend: 'looks',
  Straighten: 'horizontal-rule',
  Deselect: 'close',
  'Type sides': 'aspect-ratio',
  'Type diameter': 'aspect-ratio',
};

export const SelectionActions: React.FC = () => {
  const { actions, handlePress } = useSelectionActions();
  if (useRoomBetweenRails().isCramped) return null;
  return actions.map((action) => {
    const { label } = action;
    return label === 'Close' ? (
      <CloseButton key={label} onPress={() => handlePress(action)} />
    ) : (
      <RailButton
        key={label}
        label={label}
        icon={ICONS[label]}
        onPress={() => handlePress(action)}
      />
    );
  });
};
