import { useRef, useState } from 'react';

import { faultOf } from '@/core/storage/UnreadableError';
import { notify } from '@/hooks/notify';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import {
  deleteProject,
  duplicateProject,
  openProject,
  renameProject,
} from '@/store/library/projectActions';
import type { ProjectPlace, ProjectSummary } from '@/types/storage.types';

import { READ_FAULTS } from './readFaults';

const PATIENCE_MS = 5000;

export interface ProjectActions {
  busyIds: string[];
  handleOpen: (project: ProjectSummary) => void;
  handleRename: (project: ProjectSummary, name: string) => void;
  handleDuplicate: (project: ProjectSummary) => void;
  handleDelete: (place: ProjectPlace) => void;
}

export function useProjectActions(): ProjectActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const lastTappedId = useRef<string>(null);

  async function whileBusy({ id, name }: ProjectSummary, job: () => Promise<void>): Promise<void> {
    lastTappedId.current = id;
    setBusyIds((ids) => [...ids, id]);
    const patience = setTimeout(() => notify(`Still reading “${name}”…`), PATIENCE_MS);
    await job().catch((error) =>
      notify(`Couldn't read “${name}”. ${READ_FAULTS[faultOf(error)]}`, 'error'),
    );
    clearTimeout(patience);
    setBusyIds((ids) => ids.filter((busyId) => busyId !== id));
  }

  return {
    busyIds,
    handleOpen: (project) =>
      whileBusy(project, async () => {
        const isStillWanted = (): boolean =>
          lastTappedId.current === project.id && navigation.isFocused();
        if (await dispatch(openProject(project, isStillWanted))) navigation.navigate('Canvas');
      }),
    handleRename: (project, name) =>
      whileBusy(project, () => dispatch(renameProject(project, name))),
    handleDuplicate: (project) => whileBusy(project, () => dispatch(duplicateProject(project))),
    handleDelete: (place) =>
      dispatch(deleteProject(place)).catch(() => notify("Couldn't delete it. Try again.", 'error')),
  };
}
