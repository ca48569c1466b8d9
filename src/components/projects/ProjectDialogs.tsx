import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { RenameDialog } from '@/components/modals/RenameDialog';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import type { ProjectActions } from '@/hooks/projects/useProjectActions';
import type { ProjectRef, ProjectSummary } from '@/types/storage.types';

import { MergeDialog } from './MergeDialog';

export type DialogState =
  | { kind: 'menu' | 'rename' | 'merge'; project: ProjectSummary }
  | { kind: 'delete'; projects: DeleteTarget[] };

/** An unreadable project has no `name`. */
type DeleteTarget = ProjectRef & { name?: string };

function formatDeleteTitle(projects: DeleteTarget[]): string {
  if (projects.length > 1) return `Delete ${projects.length} projects?`;
  const [{ name }] = projects;
  return name === undefined ? 'Delete this project?' : `Delete “${name}”?`;
}

interface ProjectDialogsProps {
  dialog: DialogState;
  actions: ProjectActions;
  onChange: (dialog: DialogState | null) => void;
}

export const ProjectDialogs: React.FC<ProjectDialogsProps> = ({ dialog, actions, onChange }) => {
  const handleClose = (): void => onChange(null);

  if (dialog.kind === 'delete') {
    const { projects } = dialog;
    return (
      <ConfirmDialog
        title={formatDeleteTitle(projects)}
        message={`${projects.length > 1 ? 'They' : 'It'} will be removed from this device. This can't be undone.`}
        confirmLabel="Delete"
        onConfirm={() => {
          handleClose();
          for (const project of projects) actions.handleDelete(project);
        }}
        onClose={handleClose}
      />
    );
  }

  const { project } = dialog;
  if (dialog.kind === 'merge') {
    return <MergeDialog project={project} onMerge={actions.handleMerge} onClose={handleClose} />;
  }
  return dialog.kind === 'rename' ? (
    <RenameDialog
      title="Rename project"
      name={project.name}
      onRename={(name) => actions.handleRename(project, name)}
      onClose={handleClose}
    />
  ) : (
    <Dialog title={project.name} closesOnScrim onClose={handleClose}>
      <MenuRow label="Rename" icon="edit" onPress={() => onChange({ kind: 'rename', project })} />
      <MenuRow
        label="Duplicate"
        icon="content-copy"
        onPress={() => {
          handleClose();
          actions.handleDuplicate(project);
        }}
      />
      <MenuRow label="Merge" icon="merge" onPress={() => onChange({ kind: 'merge', project })} />
      <BackupRow scope={project} />
      <MenuRow
        label="Delete"
        icon="delete"
        danger
        onPress={() => onChange({ kind: 'delete', projects: [project] })}
      />
    </Dialog>
  );
};
