import React, { useState } from 'react';

import { RenameDialog } from '@/components/modals/RenameDialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteGroup, saveGroup } from '@/core/drawing/groupEdits';
import { isPath } from '@/core/drawing/layerKinds';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import type { Layer, LayerGroup } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';

import { LayerPicker } from '../LayerPicker';

const isGroupable = (layer: Layer): boolean => layer.role === 'area' || isPath(layer);

interface GroupDialogProps {
  /** Null creates a new group. */
  group: LayerGroup | null;
  onClose: () => void;
}

export const GroupDialog: React.FC<GroupDialogProps> = ({ group, onClose }) => {
  const dispatch = useAppDispatch();
  const { newId } = useServices().device;
  const { sheets, groups } = useOpenProject();
  const [layerIds, setLayerIds] = useState<ReadonlySet<string>>(() => {
    const members = sheets.flatMap(({ layers }) =>
      layers.filter(({ groupId }) => groupId === group?.id),
    );
    return new Set(members.map(({ id }) => id));
  });

  function describeOtherGroup({ layer }: LayerResult): string {
    const other = groups.find(({ id }) => id === layer.groupId && id !== group?.id);
    return other ? `${layerIds.has(layer.id) ? 'In place of' : 'Has'} ${other.name}` : '';
  }

  const handleSave = (name: string): void =>
    dispatch(editProject(saveGroup({ id: group?.id ?? newId(), name }, layerIds)));

  const handleUngroup = (): void => {
    if (group) dispatch(editProject(deleteGroup(group.id)));
    onClose();
  };

  return (
    <RenameDialog
      title={group ? 'Edit group' : 'New group'}
      name={group?.name ?? `Group ${groups.length + 1}`}
      hasOtherFields
      onRename={handleSave}
      onClose={onClose}
    >
      <LayerPicker
        selectedIds={layerIds}
        isListed={isGroupable}
        figure="area"
        getNote={describeOtherGroup}
        onChange={setLayerIds}
      />
      {group && <MenuRow label="Ungroup" icon="folder-off" onPress={handleUngroup} />}
    </RenameDialog>
  );
};
