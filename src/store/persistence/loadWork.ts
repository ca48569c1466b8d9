import { readManifest, readProject } from '@/core/storage/readProject';
import type { AppThunk } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { projectOpened } from '@/store/editor/editorSlice';
import type { ProjectPlace, ProjectWork, Receipt } from '@/types/storage.types';

import { workRead } from './savingState';

interface Loaded {
  work: ProjectWork;
  /** Null where the work came from memory. */
  receipt: Receipt | null;
}

/** A project as the user last saw it: with its unsaved changes, if it has any. */
export const loadWork =
  (place: ProjectPlace): AppThunk<Promise<Loaded>> =>
  async (_, getState, { storage }) => {
    const unsaved = getState().saving.unsaved[place.id];
    if (unsaved?.project.ownerId === place.ownerId) return { work: unsaved, receipt: null };
    const receipt = await readProject(storage, place);
    return { work: receipt.work, receipt };
  };

export const showStored =
  (receipt: Receipt): AppThunk =>
  (dispatch) => {
    dispatch(workRead(receipt));
    dispatch(projectOpened(receipt.work));
  };

/** Reloads the open project if another tab has saved it and this tab has no unsaved changes. */
export const reloadStaleProject =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const project = selectOpenProject(getState());
    const receipt = project && getState().saving.receipts[project.id];
    if (!project || receipt?.work.project !== project) return;
    try {
      const { rootChunkId } = await readManifest(storage, project);
      if (rootChunkId === receipt.root.id) return;
      const latest = await readProject(storage, project);
      if (selectOpenProject(getState()) === project) dispatch(showStored(latest));
    } catch {
      // The stale project stays open. `writeProject` detects the conflict at its next save.
    }
  };
