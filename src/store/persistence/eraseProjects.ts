import { removeUnreferencedFiles } from '@/core/storage/fileGarbage';
import { removeProject, removeStrayChunks } from '@/core/storage/removeProject';
import type { AppThunk } from '@/store/createAppStore';
import { projectUnlisted } from '@/store/library/librarySlice';
import type { ProjectRef } from '@/types/storage.types';

import { selectNeedsFile } from './savingSelectors';
import { snapshotDropped } from './savingState';

/** A file that cannot be removed stays marked for the next sweep. */
const removeUnusedFiles =
  (unmarked?: string[]): AppThunk<Promise<void>> =>
  (_, getState, services) =>
    removeUnreferencedFiles(services, (name) => selectNeedsFile(getState(), name), unmarked).catch(
      () => undefined,
    );

/** Deletes projects, their unsaved changes, and the files that nothing else needs. */
export const eraseProjects =
  (places: ProjectRef[]): AppThunk<Promise<void>> =>
  async (dispatch, _, { storage }) => {
    places.forEach(({ id }) => dispatch(snapshotDropped(id)));
    await storage.runExclusive(async () => {
      const files: string[] = [];
      for (const { id, ownerId } of places) {
        files.push(...(await removeProject(storage, { id, ownerId })));
        dispatch(projectUnlisted({ id, ownerId }));
      }
      await dispatch(removeUnusedFiles(files));
    });
  };

/** Frees what no project needs. Nothing waits on it, and a later sweep makes up for a failed one. */
export const sweepStorage =
  (): AppThunk =>
  (dispatch, _, { storage }) =>
    void storage
      .runExclusive(async () => {
        await removeStrayChunks(storage);
        await dispatch(removeUnusedFiles());
      })
      .catch(() => undefined);
