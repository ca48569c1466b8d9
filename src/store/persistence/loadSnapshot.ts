import { readManifest, readProject } from '@/core/storage/readProject';
import type { AppThunk } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { projectOpened } from '@/store/editor/editorSlice';
import type {
  ProjectRef,
  ProjectSnapshot,
  ReadOptions,
  StoredRevision,
} from '@/types/storage.types';

import { revisionRead } from './savingState';

interface Loaded {
  snapshot: ProjectSnapshot;
  /** Null where the work came from memory. */
  revision: StoredRevision | null;
}

/** A project as the user last saw it: with its unsaved changes, if it has any. */
export const loadSnapshot =
  (projectRef: ProjectRef, options?: ReadOptions): AppThunk<Promise<Loaded>> =>
  async (_, getState, { storage }) => {
    const unsaved = getState().saving.unsaved[projectRef.id];
    if (unsaved?.project.ownerId === projectRef.ownerId)
      return { snapshot: unsaved, revision: null };
    const revision = await readProject(storage, projectRef, options);
    return { snapshot: revision.snapshot, revision };
  };

export const showStored =
  (revision: StoredRevision): AppThunk =>
  (dispatch) => {
    dispatch(revisionRead(revision));
    dispatch(projectOpened(revision.snapshot));
  };

/** Reloads the open project if another tab has saved it and this tab has no unsaved changes. */
export const reloadStaleProject =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const project = selectOpenProject(getState());
    const revision = project && getState().saving.revisions[project.id];
    if (!project || revision?.snapshot.project !== project) return;
    try {
      const { rootChunkId } = await readManifest(storage, project);
      if (rootChunkId === revision.root.id) return;
      const latest = await readProject(storage, project);
      if (selectOpenProject(getState()) === project) dispatch(showStored(latest));
    } catch {
      // The stale project stays open. `writeProject` detects the conflict at its next save.
    }
  };
