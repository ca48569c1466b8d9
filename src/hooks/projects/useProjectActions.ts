import { useCallback, useRef, useState } from 'react';

import { notify } from '@/controllers/toasts/notify';
import { READ_FAULTS } from '@/core/storage/readFaults';
import { faultOf } from '@/core/storage/UnreadableError';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { mergeProjects } from '@/store/library/mergeProjects';
import {
  deleteProject,
  duplicateProject,
  openProject,
  renameProject,
} from '@/store/library/projectActions';
import { selectHasFailedSave } from '@/store/persistence/savingSelectors';
import type { ProjectRef, ProjectSummary } from '@/types/storage.types';

const SLOW_READ_TIMEOUT_MS = 5000;

export interface ProjectActions {
  busyIds: string[];
  /** Keeps its identity between renders. */
  handleOpen: (project: ProjectSummary) => void;
  handleRename: (project: ProjectSummary, name: string) => void;
  handleDuplicate: (project: ProjectSummary) => void;
  handleMerge: (projects: ProjectSummary[], name: string) => void;
  handleDelete: (project: ProjectRef) => void;
}

export function useProjectActions(): ProjectActions {
  const { dispatch, getState } = useAppStore();
  const navigation = useAppNavigation();
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const lastTappedId = useRef<string>(null);

  const runJob = useCallback(async ({ id, name }: ProjectSummary, job: () => Promise<void>) => {
    lastTappedId.current = id;
    setBusyIds((ids) => [...ids, id]);
    const timer = setTimeout(() => notify(`Still reading “${name}”…`), SLOW_READ_TIMEOUT_MS);
    await job().catch((error) =>
      notify(`Couldn't read “${name}”. ${READ_FAULTS[faultOf(error)]}`, 'error'),
    );
    clearTimeout(timer);
    setBusyIds((ids) => ids.filter((busyId) => busyId !== id));
  }, []);

  const handleOpen = useCallback(
    (project: ProjectSummary) =>
      runJob(project, async () => {
        const isCurrentRequest = (): boolean =>
          lastTappedId.current === project.id && navigation.isFocused();
        if (await dispatch(openProject(project, isCurrentRequest))) navigation.navigate('Canvas');
      }),
    [dispatch, navigation, runJob],
  );

  return {
    busyIds,
    handleOpen,
    handleRename: (project, name) => runJob(project, () => dispatch(renameProject(project, name))),
    handleDuplicate: (project) =>
      runJob(project, async () => {
        const { id, name } = await dispatch(duplicateProject(project));
        if (!selectHasFailedSave(getState(), id)) notify(`Added “${name}”.`);
      }),
    handleMerge: (projects, name) =>
      dispatch(mergeProjects(projects, name)).then(
        (result) => (result.ok ? notify(`Merged into “${name}”`) : notify(result.reason, 'error')),
        (error) =>
          notify(`Couldn't read one of the projects. ${READ_FAULTS[faultOf(error)]}`, 'error'),
      ),
    handleDelete: (project) =>
      dispatch(deleteProject(project)).catch(() =>
        notify("Couldn't delete it. Try again.", 'error'),
      ),
  };
}
