import React from 'react';

import type { IconName } from '@/components/shared/Icon';
import { RailButton } from '@/components/shared/IconButton';
import type { OfferedAction } from '@/core/editing/actions';
import { useIsCramped } from '@/hooks/editing/useIsCramped';
import { useSelectionActions } from '@/hooks/editing/useSelectionActions';

const ICONS: Record<OfferedAction['label'], IconName> = {
  Close: 'check',
  'Delete vertex': 'delete-outline',
  'Insert vertex': 'add-circle-outline',
  Bend: 'looks',
  Straighten: 'horizontal-rule',
  Deselect: 'deselect',
  'Type sides': 'aspect-ratio',
  'Type diameter': 'aspect-ratio',
};

export const SelectionActions: React.FC = () => {
  const { actions, handleEdit } = useSelectionActions();
  if (useIsCramped()) return null;
  return actions.map(({ label, edit }) => (
    <RailButton
      key={label}
      label={label}
      icon={ICONS[label]}
      main={label === 'Close'}
      onPress={() => handleEdit(edit)}
    />
  ));
};
