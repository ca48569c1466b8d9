import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { RenameDialog } from '@/components/modals/RenameDialog';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import type { ProjectActions } from '@/hooks/projects/useProjectActions';
import type { ProjectPlace, ProjectSummary } from '@/types/storage.types';

export type Question =
  | { about: 'menu' | 'rename'; project: ProjectSummary }
  // A project that cannot be read has no name.
  | { about: 'delete'; place: ProjectPlace & { name?: string } };

interface ProjectQuestionsProps {
  question: Question;
  actions: ProjectActions;
  onAsk: (question: Question | null) => void;
}

export const ProjectQuestions: React.FC<ProjectQuestionsProps> = ({ question, actions, onAsk }) => {
  const handleClose = (): void => onAsk(null);

  if (question.about === 'delete') {
    const { place } = question;
    return (
      <ConfirmDialog
        title={`Delete ${place.name === undefined ? 'this project' : `“${place.name}”`}?`}
        message="It will be removed from this device. This can't be undone."
        confirmLabel="Delete"
        onConfirm={() => {
          handleClose();
          actions.handleDelete(place);
        }}
        onClose={handleClose}
      />
    );
  }

  const { project } = question;
  return question.about === 'rename' ? (
    <RenameDialog
      title="Rename project"
      name={project.name}
      onRename={(name) => actions.handleRename(project, name)}
      onClose={handleClose}
    />
  ) : (
    <Dialog title={project.name} closesOnScrim onClose={handleClose}>
      <MenuRow label="Rename" icon="edit" onPress={() => onAsk({ about: 'rename', project })} />
      <MenuRow
        label="Duplicate"
        icon="content-copy"
        onPress={() => {
          handleClose();
          actions.handleDuplicate(project);
        }}
      />
      <BackupRow scope={project} />
      <MenuRow
        label="Delete"
        icon="delete"
        danger
        onPress={() => onAsk({ about: 'delete', place: project })}
      />
    </Dialog>
  );
};
