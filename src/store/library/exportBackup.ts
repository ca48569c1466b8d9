import { createBackupWriter, type BackupWriter } from '@/core/backup/createBackupWriter';
import { fileStemOf } from '@/core/exchange/wording';
import type { AppThunk } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { loadSnapshot } from '@/store/persistence/loadSnapshot';
import type { Project } from '@/types/drawing.types';
import type { ProjectSummary } from '@/types/storage.types';

import { selectLibrary } from './librarySlice';
import { allPlacesOf } from './projectActions';

/** The open project, all of the account's, or one from the list. */
export type BackupScope = 'open' | 'all' | ProjectSummary;

export interface BackupReport {
  projectCount: number;
  fileCount: number;
  unreadCount: number;
  withoutPictureCount: number;
}

interface Contents {
  title: string;
  readers: (() => Promise<Project>)[];
}

const contentsOf =
  (scope: BackupScope): AppThunk<Promise<Contents>> =>
  async (dispatch, getState) => {
    if (scope === 'open') {
      const open = selectOpenProject(getState());
      return { title: open?.name ?? '', readers: open ? [async () => open] : [] };
    }
    const { ownerId } = selectLibrary(getState());
    const places = scope === 'all' ? await dispatch(allPlacesOf(ownerId)) : [scope];
    return {
      title: scope === 'all' ? 'Ambit' : scope.name,
      readers: places.map(
        (place) => async () => (await dispatch(loadSnapshot(place))).snapshot.project,
      ),
    };
  };

/** Skips an unreadable project and counts it in `unreadCount`, so the others are still exported. */
export const exportBackup =
  (scope: BackupScope, onProgress?: (fraction: number) => void): AppThunk<Promise<BackupReport>> =>
  async (dispatch, _, { device, files, shareFile }) => {
    const { title, readers } = await dispatch(contentsOf(scope));
    const stem = `${fileStemOf(title)} backup ${device.now().toISOString().slice(0, 10)}`;
    const report = { projectCount: 0, fileCount: 0, unreadCount: 0, withoutPictureCount: 0 };
    let writer: BackupWriter | null = null;

    for (const [index, readProject] of readers.entries()) {
      const project = await readProject().catch(() => null);
      if (project) {
        writer ??= createBackupWriter(files.read);
        report.projectCount++;
        if (!(await writer.add(project))) report.withoutPictureCount++;
      } else report.unreadCount++;
      onProgress?.((index + 1) / readers.length);

      const isLast = index === readers.length - 1;
      if (!writer || !(isLast || writer.isFull())) continue;
      report.fileCount++;
      const name = isLast && report.fileCount === 1 ? stem : `${stem} part ${report.fileCount}`;
      await shareFile({ name: `${name}.zip`, mimeType: 'application/zip', bytes: writer.finish() });
      writer = null;
    }
    return report;
  };
