import { idOfManifestKey, manifestKey, MANIFESTS } from '@/core/storage/keys';
import { projectIdsOf } from '@/core/storage/listProjects';
import { readProject } from '@/core/storage/readProject';
import type { AppThunk } from '@/store/createAppStore';

import { eraseProjects } from './eraseProjects';
import { showStored } from './loadWork';
import { saveChanges } from './saveChanges';
import { selectOpenWork } from './savingSelectors';
import { newsPosted, workChanged } from './savingState';

/** Puts the open trial on disk, since a phone may end the app while the user reads their mail. */
export const holdTrial = (): AppThunk => (dispatch, getState) => {
  const work = selectOpenWork(getState());
  if (work?.project.ownerId !== null) return;
  dispatch(workChanged(work));
  void dispatch(saveChanges());
};

/** Takes the open trial off the disk again, after a sign-in that did not make it an account's. */
export const releaseTrial = (): AppThunk => (dispatch, getState) => {
  const project = selectOpenWork(getState())?.project;
  if (project?.ownerId === null) dispatch(dropTrial(project.id));
};

/** If this fails, the trial is shown again at the next launch, to be discarded then. */
export const dropTrial =
  (id: string): AppThunk =>
  (dispatch) =>
    void dispatch(eraseProjects([{ id, ownerId: null }])).catch(() => undefined);

/** Goes back to the trial that was held when the app was ended during sign-in. */
export const reopenHeldTrial =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { storage }) => {
    const [id] = await projectIdsOf(storage, null).catch(() => []);
    if (id === undefined) return;
    const place = { id, ownerId: null };
    try {
      const wasAdopted = (await storage.keysUnder(MANIFESTS)).some(
        (key) => idOfManifestKey(key) === id && key !== manifestKey(place),
      );
      dispatch(wasAdopted ? dropTrial(id) : showStored(await readProject(storage, place)));
    } catch {
      dispatch(newsPosted("Couldn't read your trial drawing. Ambit will try again next time."));
    }
  };
