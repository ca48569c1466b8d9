import { idOfManifestKey, manifestKey, MANIFESTS } from '@/core/storage/keys';
import { projectIdsOf } from '@/core/storage/listProjects';
import { readProject } from '@/core/storage/readProject';
import { faultOf } from '@/core/storage/UnreadableError';
import type { AppThunk } from '@/store/createAppStore';
import { measureActiveSheet } from '@/store/editor/measureInBackground';

import { eraseProjects } from './eraseProjects';
import { showStored } from './loadSnapshot';
import { saveChanges } from './saveChanges';
import { selectOpenSnapshot } from './savingSelectors';
import { newsPosted, snapshotChanged } from './savingState';

/** Puts the open trial on disk, since a phone may end the app while the user reads their mail. */
export const holdTrial = (): AppThunk => (dispatch, getState) => {
  const snapshot = selectOpenSnapshot(getState());
  if (snapshot?.project.ownerId !== null) return;
  dispatch(snapshotChanged(snapshot));
  void dispatch(saveChanges());
};

/** Takes the open trial off the disk again, after a sign-in that did not make it an account's. */
export const releaseTrial = (): AppThunk => (dispatch, getState) => {
  const project = selectOpenSnapshot(getState())?.project;
  if (project?.ownerId === null) dispatch(dropTrial(project.id));
};

/** If this fails, the trial is shown again at the next launch, to be discarded then. */
export const dropTrial =
  (id: string): AppThunk =>
  (dispatch) =>
    void dispatch(eraseProjects([{ id, ownerId: null }])).catch(() => undefined);

/** Reopens the trial that was stored when the app was killed during sign-in. */
export const reopenHeldTrial =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { storage }) => {
    // An unreadable trial must not hide a later one.
    for (const id of await projectIdsOf(storage, null).catch(() => [])) {
      const trialRef = { id, ownerId: null };
      try {
        const isSavedToAccount = (await storage.keysUnder(MANIFESTS)).some(
          (key) => idOfManifestKey(key) === id && key !== manifestKey(trialRef),
        );
        if (!isSavedToAccount) {
          const revision = await readProject(storage, trialRef);
          await dispatch(measureActiveSheet(revision.snapshot));
          return dispatch(showStored(revision));
        }
        dispatch(dropTrial(id));
      } catch (error) {
        const isDamaged = faultOf(error) === 'damaged';
        if (isDamaged) dispatch(dropTrial(id));
        const detail = isDamaged ? 'It was damaged.' : 'Ambit will try again next time.';
        dispatch(newsPosted(`Couldn't read your trial drawing. ${detail}`));
      }
    }
  };
