import { listFileNames } from '@/core/storage/fileNames';
import type { SaveFailure } from '@/core/storage/saveFailure';
import type { RootState } from '@/store/createAppStore';
import type { ProjectSnapshot } from '@/types/storage.types';

export type SaveStatus = 'trial' | 'saving' | 'saved' | 'failed';

export const selectOpenSnapshot = ({
  editor: { project, history },
}: RootState): ProjectSnapshot | null => project && { project, history };

/** The newest version of a project that was handed to storage or read from it. */
export const selectTrackedSnapshot = (
  { saving }: RootState,
  id: string,
): ProjectSnapshot | undefined => saving.unsaved[id] ?? saving.revisions[id]?.snapshot;

export const selectUnsavedIds = ({ saving }: RootState): string[] => Object.keys(saving.unsaved);

export const selectHasFailedSave = ({ saving }: RootState, id: string): boolean =>
  saving.failed[id] !== undefined;

/** The open project's failure, or else the first among the signed-in account's projects. */
export function selectSaveFailure({ editor, saving, session }: RootState): SaveFailure | undefined {
  const failedIds = Object.keys(saving.failed).filter(
    (id) => saving.unsaved[id]?.project.ownerId === session.user?.id,
  );
  return saving.failed[failedIds.find((id) => id === editor.project?.id) ?? failedIds[0]];
}

export const selectStorageNews = ({ saving }: RootState): string | null => saving.news;

/** Of the open project. */
export function selectSaveStatus({ editor: { project }, saving }: RootState): SaveStatus {
  if (!project) return 'saved';
  if (project.ownerId === null) return 'trial';
  if (saving.failed[project.id]) return 'failed';
  return saving.unsaved[project.id] ? 'saving' : 'saved';
}

/** Whether work in memory needs a file, which no manifest may name yet. */
export const selectNeedsFile = (state: RootState, name: string): boolean =>
  [selectOpenSnapshot(state), ...Object.values(state.saving.unsaved)].some(
    (snapshot) => snapshot && listFileNames(snapshot).includes(name),
  );
