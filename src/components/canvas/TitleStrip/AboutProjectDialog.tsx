import React from 'react';

import { RenameDialog } from '@/components/modals/RenameDialog';
import { AppText } from '@/components/shared/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { describeSource } from '@/core/drawing/describeSource';
import { useAppDispatch } from '@/hooks/useAppStore';
import { projectRelabelled } from '@/store/editor/editorSlice';

export const AboutProjectDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const project = useOpenProject();
  const { sheet } = useEditState();

  const handleRename = (name: string): void => {
    dispatch(projectRelabelled({ name, updatedAt: device.now().toISOString() }));
  };

  return (
    <RenameDialog
      title="Project details"
      name={project.name}
      onRename={handleRename}
      onClose={onClose}
    >
      <AppText variant="secondary">{describeSource(sheet, device.decimalMark).join('\n')}</AppText>
    </RenameDialog>
  );
};
