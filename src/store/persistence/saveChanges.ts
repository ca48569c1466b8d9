import { fitName } from '@/core/parsing/parseName';
import { removeProject } from '@/core/storage/removeProject';
import {
  classifySaveError,
  describeSaveFailure,
  type SaveFailure,
} from '@/core/storage/saveFailure';
import { summariseProject } from '@/core/storage/summariseProject';
import { writeProject } from '@/core/storage/writeProject';
import type { AppThunk } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { projectOpened } from '@/store/editor/editorSlice';
import { projectListed } from '@/store/library/librarySlice';

import { selectSaveFailure, selectUnsavedIds } from './savingSelectors';
import {
  newsPosted,
  saveFailed,
  snapshotChanged,
  snapshotDropped,
  revisionSaved,
} from './savingState';

const formatFailureMessage = (failure: SaveFailure): string =>
  `Couldn't save. ${describeSaveFailure(failure)}`;

/** Tells the user once for each cause, however many autosaves fail. */
const recordSaveError =
  (id: string, error: unknown): AppThunk =>
  (dispatch, getState) => {
    const failure = classifySaveError(error);
    const isNewCause = getState().saving.failed[id]?.kind !== failure.kind;
    if (isNewCause) dispatch(newsPosted(formatFailureMessage(failure)));
    dispatch(saveFailed({ id, failure }));
  };

/** Another tab has saved this project since, so the work here goes on as a project of its own. */
const saveAsCopy =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    const snapshot = getState().saving.unsaved[id];
    if (!snapshot) return;
    const name = fitName(snapshot.project.name, ' copy');
    const copy = { ...snapshot, project: { ...snapshot.project, id: device.newId(), name } };
    dispatch(snapshotChanged(copy));
    if (selectOpenProject(getState())?.id === id) dispatch(projectOpened(copy));
    dispatch(snapshotDropped(id));
    dispatch(newsPosted(`Another tab changed this project. Your work here goes on as “${name}”.`));
    await dispatch(saveProject(copy.project.id));
  };

const saveProject =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { unsaved, revisions } = getState().saving;
    const snapshot = unsaved[id];
    if (!snapshot) return;
    try {
      const saved = await writeProject(services, snapshot, revisions[id] ?? null);
      if (!saved) return await dispatch(saveAsCopy(id));
      const earlier = revisions[id]?.snapshot.project;
      if (earlier && earlier.ownerId !== snapshot.project.ownerId) {
        await removeProject(services.storage, earlier);
      }
      dispatch(revisionSaved(saved));
    } catch (error) {
      dispatch(recordSaveError(id, error));
    }
    dispatch(projectListed(summariseProject(snapshot.project)));
  };

/** Saves everything that is unsaved, earlier failures too. The outcome is in the state. */
export const saveChanges =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    if (selectUnsavedIds(getState()).length === 0) return;
    try {
      await storage.runExclusive(async () => {
        for (const id of selectUnsavedIds(getState())) await dispatch(saveProject(id));
      });
    } catch (error) {
      selectUnsavedIds(getState()).forEach((id) => dispatch(recordSaveError(id, error)));
    }
  };

export const retrySaves = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(saveChanges());
  const failure = selectSaveFailure(getState());
  if (failure) dispatch(newsPosted(formatFailureMessage(failure)));
};
