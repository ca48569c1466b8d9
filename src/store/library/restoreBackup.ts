import { readBackup, type Backup } from '@/core/backup/readBackup';
import { fitName } from '@/core/parsing/parseName';
import { listFileNames, renameFiles } from '@/core/storage/fileNames';
import { idOfManifestKey, manifestKey, MANIFESTS } from '@/core/storage/keys';
import { withoutHistory } from '@/core/storage/records';
import { writeProject } from '@/core/storage/writeProject';
import type { AppThunk } from '@/store/createAppStore';
import { eraseProjects } from '@/store/persistence/eraseProjects';
import { loadSnapshot } from '@/store/persistence/loadSnapshot';
import { selectUnsavedIds } from '@/store/persistence/savingSelectors';
import type { Project } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { Parsed } from '@/types/units.types';

import { readLibrary } from './projectActions';

export interface RestoreReport {
  restoredCount: number;
  alreadyHereCount: number;
}

/** The same version, and whole: a backup must still be able to replace a damaged project. */
const isAlreadyHere =
  (project: Project): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { files }) => {
    try {
      const { snapshot } = await dispatch(loadSnapshot(project));
      await Promise.all(listFileNames(snapshot).map((name) => files.locate(name)));
      return snapshot.project.updatedAt === project.updatedAt;
    } catch {
      return false;
    }
  };

/** Adds all of the projects or none. */
const addProjects =
  (backup: Backup): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { storage, files, device } = services;
    const added: Project[] = [];
    const newNames = new Map<string, string>();

    // Every file gets a new name, so a backup can neither replace nor point at one that is here.
    async function withOwnFiles(project: Project): Promise<Project> {
      for (const name of listFileNames(withoutHistory(project))) {
        if (newNames.has(name)) continue;
        const newName = device.newId() + (/\.\w{1,4}$/.exec(name)?.[0] ?? '');
        newNames.set(name, newName);
        const bytes = backup.files.get(name);
        if (bytes) await files.write(newName, bytes);
      }
      return renameFiles(project, (name) => newNames.get(name) ?? '');
    }

    async function addEach(): Promise<void> {
      const keys = new Set(await storage.keysUnder(MANIFESTS));
      const taken = new Set([...keys].map(idOfManifestKey).concat(selectUnsavedIds(getState())));
      for (const original of backup.projects) {
        const id = taken.has(original.id) ? device.newId() : original.id;
        const name = fitName(original.name, keys.has(manifestKey(original)) ? ' restored' : '');
        const project = await withOwnFiles({ ...original, id, name });
        added.push(project);
        await writeProject(services, withoutHistory(project), null);
      }
    }

    try {
      await storage.runExclusive(addEach);
    } catch (error) {
      await dispatch(eraseProjects(added));
      throw error;
    } finally {
      await Promise.allSettled([...newNames.values()].map((name) => files.release(name)));
    }
  };

/** Refuses a file that is unfit, and rejects if the device cannot take one that is fit. */
export const restoreBackup =
  (file: PickedFile, ownerId: string): AppThunk<Promise<Parsed<RestoreReport>>> =>
  async (dispatch) => {
    const backup = await readBackup(file);
    if (!backup.ok) return backup;

    const projects: Project[] = [];
    for (const project of backup.value.projects) {
      const owned = { ...project, ownerId };
      if (!(await dispatch(isAlreadyHere(owned)))) projects.push(owned);
    }
    await dispatch(addProjects({ ...backup.value, projects }));
    await dispatch(readLibrary());
    const alreadyHereCount = backup.value.projects.length - projects.length;
    return { ok: true, value: { restoredCount: projects.length, alreadyHereCount } };
  };
