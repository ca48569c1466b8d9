import React, { useState } from 'react';

import { RenameDialog } from '@/components/modals/RenameDialog';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { createGroup } from '@/core/drawing/groupEdits';
import { updateLayers } from '@/core/drawing/layerEdits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editProject, editSheet } from '@/store/editor/editProject';

interface BulkGroupDialogProps {
  title: string;
  layerIds: ReadonlySet<string>;
  onClose: () => void;
}

export const BulkGroupDialog: React.FC<BulkGroupDialogProps> = ({ title, layerIds, onClose }) => {
  const dispatch = useAppDispatch();
  const { newId } = useServices().device;
  const { groups } = useOpenProject();
  const { sheet } = useEditState();
  const [isCreating, setCreating] = useState(groups.length === 0);

  function handleMove(groupId: string | null): void {
    dispatch(editSheet(updateLayers(layerIds, { groupId })));
    onClose();
  }

  function handleCreate(name: string): void {
    dispatch(editProject(createGroup({ id: newId(), name }, sheet.id, layerIds)));
  }

  return isCreating ? (
    <RenameDialog
      title="New group"
      name={`Group ${groups.length + 1}`}
      hasOtherFields
      onRename={handleCreate}
      onClose={onClose}
    />
  ) : (
    <Dialog title={title} closesOnScrim onClose={onClose}>
      {groups.map(({ id, name }) => (
        <MenuRow key={id} label={name} icon="folder-open" onPress={() => handleMove(id)} />
      ))}
      <MenuRow label="New group" icon="create-new-folder" onPress={() => setCreating(true)} />
      <MenuRow label="No group" icon="folder-off" onPress={() => handleMove(null)} />
    </Dialog>
  );
};
