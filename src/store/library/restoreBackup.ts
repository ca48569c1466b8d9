import { openBackup, type BackupReader } from '@/core/backup/openBackup';
import { fitName } from '@/core/parsing/parseName';
import { mergeProfile } from '@/core/profile/profileEdits';
import { listFileNames, renameFiles } from '@/core/storage/fileNames';
import { idOfManifestKey, manifestKey, MANIFESTS } from '@/core/storage/keys';
import { listProjects } from '@/core/storage/listProjects';
import { withoutHistory } from '@/core/storage/records';
import { writeProject } from '@/core/storage/writeProject';
import type { AppThunk } from '@/store/createAppStore';
import { eraseProjects } from '@/store/persistence/eraseProjects';
import { loadSnapshot } from '@/store/persistence/loadSnapshot';
import { selectUnsavedIds } from '@/store/persistence/savingSelectors';
import { saveProfile } from '@/store/profile/profileActions';
import type { Project } from '@/types/drawing.types';
import type { ByteSource } from '@/types/files.types';
import type { ProjectRef } from '@/types/storage.types';
import type { TaskContext } from '@/types/tasks.types';

import { readLibrary } from './projectActions';

export interface RestoreReport {
  restoredCount: number;
  alreadyHereCount: number;
  hasProfile?: true;
}

const listProjectFiles = (project: Project): string[] => listFileNames(withoutHistory(project));

/** Identifies one version of a project by the fields that a restore leaves unchanged. */
const getVersionKey = ({ createdAt, updatedAt, sheets }: Project): string =>
  [createdAt, updatedAt, sheets[0].layers[0].id].join();

/** False for a damaged copy, or one that lacks a file of the backup, which a restore must replace. */
const isIntactCopy =
  (candidate: ProjectRef, original: Project, backup: BackupReader): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { files }) => {
    const loaded = await dispatch(loadSnapshot(candidate)).catch(() => null);
    const copy = loaded?.snapshot.project;
    if (!copy || getVersionKey(copy) !== getVersionKey(original)) return false;
    const results = await Promise.allSettled(listProjectFiles(copy).map(files.open));
    const fileCount = results.filter(({ status }) => status === 'fulfilled').length;
    return fileCount >= listProjectFiles(original).filter(backup.hasFile).length;
  };

/**
 * Every file gets a new name, so a backup can neither replace nor reference one on the device.
 * `storedNames` maps the backup's file names to them, across projects that share a file.
 */
const addProject =
  (
    project: Project,
    backup: BackupReader,
    storedNames: Map<string, string>,
  ): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, services) => {
    const { storage, files, device } = services;
    const scratchNames: string[] = [];
    try {
      for (const name of listProjectFiles(project)) {
        if (storedNames.has(name)) continue;
        const storedName = device.newId() + (/\.\w{1,4}$/.exec(name)?.[0] ?? '');
        storedNames.set(name, storedName);
        if (!backup.hasFile(name)) continue;
        scratchNames.push(storedName);
        await files.write(storedName, (writeChunk) => backup.readFile(name, writeChunk));
      }
      const snapshot = withoutHistory(renameFiles(project, (name) => storedNames.get(name) ?? ''));
      await storage.runExclusive(() => writeProject(services, snapshot, null));
    } finally {
      await Promise.allSettled(scratchNames.map((name) => files.release(name)));
    }
  };

/** Adds all of the missing projects or none. Rejects with a `BackupError` for an unusable file. */
export const restoreBackup =
  (file: ByteSource, ownerId: string, task: TaskContext): AppThunk<Promise<RestoreReport>> =>
  async (dispatch, getState, { storage, device }) => {
    const backup = await openBackup(file, task);
    const profile = await backup.readProfile();
    const summaries = Object.values((await listProjects(storage, ownerId)).summaries);
    const keys = new Set(await storage.keysUnder(MANIFESTS));
    const usedIds = new Set([...keys].map(idOfManifestKey).concat(selectUnsavedIds(getState())));
    const storedNames = new Map<string, string>();
    const addedRefs: ProjectRef[] = [];

    async function hasCopy(original: Project): Promise<boolean> {
      for (const candidate of summaries.filter(
        ({ updatedAt }) => updatedAt === original.updatedAt,
      )) {
        await task.checkpoint();
        if (await dispatch(isIntactCopy(candidate, original, backup))) return true;
      }
      return false;
    }

    function resolveIdConflict(original: Project): Project {
      if (!usedIds.has(original.id)) return original;
      const isListed =
        keys.has(manifestKey(original)) || summaries.some(({ name }) => name === original.name);
      const name = fitName(original.name, isListed ? ' restored' : '');
      return { ...original, id: device.newId(), name };
    }

    try {
      for (const path of backup.projectPaths) {
        const original = { ...(await backup.readProject(path)), ownerId };
        await task.checkpoint();
        if (await hasCopy(original)) continue;
        const project = resolveIdConflict(original);
        usedIds.add(project.id);
        addedRefs.push({ id: project.id, ownerId });
        await dispatch(addProject(project, backup, storedNames));
      }
      if (profile) await dispatch(saveProfile(ownerId, mergeProfile(profile)));
    } catch (error) {
      await dispatch(eraseProjects(addedRefs));
      throw error;
    }
    await dispatch(readLibrary());
    const restoredCount = addedRefs.length;
    const alreadyHereCount = backup.projectPaths.length - restoredCount;
    return { restoredCount, alreadyHereCount, ...(profile && { hasProfile: true }) };
  };
