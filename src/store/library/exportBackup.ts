import { addProfile, planBackup, type ProjectLoader } from '@/core/backup/planBackup';
import { writeVolume } from '@/core/backup/writeVolume';
import { fileStemOf } from '@/core/exchange/wording';
import { EMPTY_PROFILE, isProfileEmpty } from '@/core/profile/profileEdits';
import { readProfile } from '@/core/profile/profileStorage';
import { toRecords, withoutHistory } from '@/core/storage/records';
import { createSubtask } from '@/core/tasks';
import type { AppThunk } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { loadSnapshot } from '@/store/persistence/loadSnapshot';
import type { DeliveryStatus, SendFile } from '@/types/files.types';
import type { Profile } from '@/types/quote.types';
import type { ProjectRef, ProjectSummary } from '@/types/storage.types';
import type { TaskContext } from '@/types/tasks.types';

import { selectLibrary } from './librarySlice';
import { allPlacesOf } from './projectActions';

/** The open project, all of the account's, one from the list, or all of a deleted account's. */
export type BackupScope = 'open' | 'all' | ProjectSummary | { deletedOwnerId: string };

export interface BackupReport {
  projectCount: number;
  fileCount: number;
  unreadCount: number;
  withoutPictureCount: number;
  /** Absent if there is no profile to back up. */
  profileStatus?: 'included' | 'unread';
  delivery: DeliveryStatus;
}

/** The share of the progress that planning takes. */
const PLANNING_FRACTION = 0.05;

const resolveScope =
  (
    scope: BackupScope,
    task: TaskContext,
  ): AppThunk<Promise<{ title: string; loaders: ProjectLoader[] }>> =>
  async (dispatch, getState) => {
    const createLoader =
      (projectRef: ProjectRef): ProjectLoader =>
      async () =>
        (await dispatch(loadSnapshot(projectRef))).snapshot.project;
    if (scope === 'open') {
      const project = selectOpenProject(getState());
      if (!project) return { title: '', loaders: [] };
      // Throws the error that names an invalid field, which `planBackup` would only count.
      await toRecords(withoutHistory(project), task);
      return { title: project.name, loaders: [async () => project] };
    }
    if (scope !== 'all' && 'id' in scope) {
      return { title: scope.name, loaders: [createLoader(scope)] };
    }
    const ownerId = scope === 'all' ? selectLibrary(getState()).ownerId : scope.deletedOwnerId;
    return { title: 'Ambit', loaders: (await dispatch(allPlacesOf(ownerId))).map(createLoader) };
  };

/** One project may be given to someone else, so only a whole account's backup has the profile. */
const readScopeProfile =
  (scope: BackupScope): AppThunk<Promise<Profile>> =>
  async (_, getState, { storage }) => {
    if (scope === 'open' || (scope !== 'all' && 'id' in scope)) return EMPTY_PROFILE;
    const ownerId = scope === 'all' ? selectLibrary(getState()).ownerId : scope.deletedOwnerId;
    return ownerId === null ? EMPTY_PROFILE : readProfile(storage, ownerId);
  };

/** YYYY-MM-DD in the device's time zone. */
const formatLocalDate = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export const exportBackup =
  (scope: BackupScope, sendFile: SendFile, task: TaskContext): AppThunk<Promise<BackupReport>> =>
  async (dispatch, _, { device, files }) => {
    const { title, loaders } = await dispatch(resolveScope(scope, task));
    const stem = `${fileStemOf(title)} backup ${formatLocalDate(device.now())}`;
    const planningTask = createSubtask(task, 0, PLANNING_FRACTION);
    const { volumes: projectVolumes, ...counts } = await planBackup(loaders, files, planningTask);
    const profile = await dispatch(readScopeProfile(scope)).catch(() => null);
    const hasProfile = profile !== null && !isProfileEmpty(profile);
    const volumes = hasProfile ? addProfile(projectVolumes, profile) : projectVolumes;
    const fileCount = volumes.length;

    const writingTask = createSubtask(task, PLANNING_FRACTION, 1);
    let delivery: DeliveryStatus = 'saved';
    for (const [index, volume] of volumes.entries()) {
      const volumeTask = createSubtask(writingTask, index / fileCount, (index + 1) / fileCount);
      delivery = await sendFile({
        name: fileCount === 1 ? `${stem}.zip` : `${stem} part ${index + 1}.zip`,
        mimeType: 'application/zip',
        bytes: (writeChunk) => writeVolume(volume, writeChunk, volumeTask),
      });
    }
    return {
      ...counts,
      projectCount: loaders.length - counts.unreadCount,
      fileCount,
      ...(hasProfile && { profileStatus: 'included' }),
      ...(profile === null && { profileStatus: 'unread' }),
      delivery,
    };
  };
