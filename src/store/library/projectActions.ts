import { fitName } from '@/core/parsing/parseName';
import { listProjects, projectIdsOf } from '@/core/storage/listProjects';
import { withoutHistory } from '@/core/storage/records';
import { summariseProject } from '@/core/storage/summariseProject';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { projectOpened } from '@/store/editor/editorSlice';
import { eraseProjects } from '@/store/persistence/eraseProjects';
import { loadWork, showStored } from '@/store/persistence/loadWork';
import { saveChanges } from '@/store/persistence/saveChanges';
import { workChanged, workRead } from '@/store/persistence/savingState';
import type { Project } from '@/types/drawing.types';
import type { ProjectPlace } from '@/types/storage.types';

import { libraryRead, selectLibrary } from './librarySlice';

const unsavedProjectsOf = ({ saving }: RootState, ownerId: string | null): Project[] =>
  Object.values(saving.unsaved).flatMap((work) =>
    work?.project.ownerId === ownerId ? [work.project] : [],
  );

export const readLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const { ownerId } = selectLibrary(getState());
    if (ownerId === null) return;
    try {
      await storage.inTurn(async () => {
        const { summaries, unread } = await listProjects(storage, ownerId);
        for (const project of unsavedProjectsOf(getState(), ownerId)) {
          summaries[project.id] = summariseProject(project);
        }
        dispatch(libraryRead({ ownerId, status: 'ready', summaries, unread }));
      });
    } catch {
      dispatch(libraryRead({ ...selectLibrary(getState()), ownerId, status: 'failed' }));
    }
  };

/** Resolves to false, having opened nothing, if the user moved on during a slow read. */
export const openProject =
  (place: ProjectPlace, isStillWanted: () => boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { work, receipt } = await dispatch(loadWork(place));
    if (selectLibrary(getState()).ownerId !== place.ownerId || !isStillWanted()) return false;
    if (receipt) dispatch(showStored(receipt));
    else dispatch(projectOpened(work));
    return true;
  };

export const renameProject =
  (place: ProjectPlace, name: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { device }) => {
    const { work, receipt } = await dispatch(loadWork(place));
    if (receipt) dispatch(workRead(receipt));
    const updatedAt = device.now().toISOString();
    dispatch(workChanged({ ...work, project: { ...work.project, name, updatedAt } }));
    await dispatch(saveChanges());
  };

/** The copy shares the original's files and starts with nothing to undo. */
export const duplicateProject =
  (place: ProjectPlace): AppThunk<Promise<void>> =>
  async (dispatch, _, { device }) => {
    const { project } = (await dispatch(loadWork(place))).work;
    const now = device.now().toISOString();
    const name = fitName(project.name, ' copy');
    const copy = { ...project, id: device.newId(), name, createdAt: now, updatedAt: now };
    dispatch(workChanged(withoutHistory(copy)));
    await dispatch(saveChanges());
  };

export const deleteProject =
  (place: ProjectPlace): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(eraseProjects([place]));
    // There may now be room for a save that failed.
    await dispatch(saveChanges());
  };

export const allPlacesOf =
  (ownerId: string | null): AppThunk<Promise<ProjectPlace[]>> =>
  async (_, getState, { storage }) => {
    const unsavedIds = unsavedProjectsOf(getState(), ownerId).map(({ id }) => id);
    const ids = new Set([...unsavedIds, ...(await projectIdsOf(storage, ownerId))]);
    return [...ids].map((id) => ({ id, ownerId }));
  };

/** For an account that has been deleted. */
export const deleteProjectsOf =
  (ownerId: string): AppThunk<Promise<void>> =>
  async (dispatch) =>
    dispatch(eraseProjects(await dispatch(allPlacesOf(ownerId))));
