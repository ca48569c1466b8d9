import { fitName } from '@/core/parsing/parseName';
import { getPlanPage } from '@/core/plan/getPlanPage';
import { removeProfile } from '@/core/profile/profileStorage';
import { listProjects, projectIdsOf } from '@/core/storage/listProjects';
import { withoutHistory } from '@/core/storage/records';
import { summariseProject } from '@/core/storage/summariseProject';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { selectActiveSheet } from '@/store/editor/editorSelectors';
import { projectOpened } from '@/store/editor/editorSlice';
import { measureActiveSheet, measureLargeSheets } from '@/store/editor/measureInBackground';
import { eraseProjects } from '@/store/persistence/eraseProjects';
import { loadSnapshot, showStored } from '@/store/persistence/loadSnapshot';
import { saveChanges } from '@/store/persistence/saveChanges';
import { snapshotChanged, revisionRead } from '@/store/persistence/savingState';
import type { Project } from '@/types/drawing.types';
import type { ProjectRef } from '@/types/storage.types';

import { libraryRead, selectLibrary } from './librarySlice';

const unsavedProjectsOf = ({ saving }: RootState, ownerId: string | null): Project[] =>
  Object.values(saving.unsaved).flatMap((snapshot) =>
    snapshot?.project.ownerId === ownerId ? [snapshot.project] : [],
  );

export const readLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const { ownerId } = selectLibrary(getState());
    if (ownerId === null) return;
    try {
      await storage.runExclusive(async () => {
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
  (projectRef: ProjectRef, isStillRequested: () => boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { preloadPdfReader }) => {
    const { snapshot, revision } = await dispatch(loadSnapshot(projectRef, { defersLists: true }));
    await dispatch(measureActiveSheet(snapshot));
    if (selectLibrary(getState()).ownerId !== projectRef.ownerId || !isStillRequested())
      return false;
    if (revision) dispatch(showStored(revision));
    else dispatch(projectOpened(snapshot));
    // pdf.js then loads while the Canvas renders.
    const sheet = selectActiveSheet(getState());
    if (sheet && getPlanPage(sheet)) preloadPdfReader('reopen');
    void dispatch(measureLargeSheets(snapshot.project));
    return true;
  };

export const renameProject =
  (place: ProjectRef, name: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { device }) => {
    const { snapshot, revision } = await dispatch(loadSnapshot(place));
    if (revision) dispatch(revisionRead(revision));
    const updatedAt = device.now().toISOString();
    dispatch(snapshotChanged({ ...snapshot, project: { ...snapshot.project, name, updatedAt } }));
    await dispatch(saveChanges());
  };

/** The copy shares the original's files and starts with nothing to undo. Resolves to the copy. */
export const duplicateProject =
  (place: ProjectRef): AppThunk<Promise<Project>> =>
  async (dispatch, _, { device }) => {
    const { project } = (await dispatch(loadSnapshot(place))).snapshot;
    const now = device.now().toISOString();
    const name = fitName(project.name, ' copy');
    const copy = { ...project, id: device.newId(), name, createdAt: now, updatedAt: now };
    dispatch(snapshotChanged(withoutHistory(copy)));
    await dispatch(saveChanges());
    return copy;
  };

export const deleteProject =
  (place: ProjectRef): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(eraseProjects([place]));
    // There may now be room for a save that failed.
    await dispatch(saveChanges());
  };

export const allPlacesOf =
  (ownerId: string | null): AppThunk<Promise<ProjectRef[]>> =>
  async (_, getState, { storage }) => {
    const unsavedIds = unsavedProjectsOf(getState(), ownerId).map(({ id }) => id);
    const ids = new Set([...unsavedIds, ...(await projectIdsOf(storage, ownerId))]);
    return [...ids].map((id) => ({ id, ownerId }));
  };

/** For an account that has been deleted. Its saved materials and business details go too. */
export const deleteProjectsOf =
  (ownerId: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { storage }) => {
    await dispatch(eraseProjects(await dispatch(allPlacesOf(ownerId))));
    await storage.runExclusive(() => removeProfile(storage, ownerId));
  };
