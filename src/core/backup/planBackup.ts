import { listFileNames } from '@/core/storage/fileNames';
import { toRecords, withoutHistory } from '@/core/storage/records';
import type { Project } from '@/types/drawing.types';
import type { ByteSource, FileStore } from '@/types/files.types';
import type { Profile } from '@/types/quote.types';
import type { ProjectSnapshot } from '@/types/storage.types';
import type { TaskContext } from '@/types/tasks.types';

import { VOLUME_BYTES } from './backupFormat';

/** The approximate size of the JSON of a layer, or of a vertex with its segment. */
const RECORD_BYTES = 220;

export type ProjectLoader = () => Promise<Project>;

/** One file of a backup. It can be restored without the others. */
export interface Volume {
  /** Projects are loaded again for writing, so that only one is in memory at a time. */
  recordLoaders: (() => Promise<ProjectSnapshot>)[];
  files: Map<string, ByteSource>;
  profile?: Profile;
  estimatedSize: number;
}

export interface BackupPlan {
  volumes: Volume[];
  unreadCount: number;
  withoutPictureCount: number;
}

const estimateJsonSize = ({ sheets }: Project): number =>
  sheets
    .flatMap(({ layers }) => layers)
    .reduce((size, { vertices }) => size + (vertices.length + 1) * RECORD_BYTES, 0);

const createVolume = (): Volume => ({ recordLoaders: [], files: new Map(), estimatedSize: 0 });

/** Puts `profile` into the first of `volumes`, or into one of its own if there are no projects. */
export const addProfile = (
  [first = createVolume(), ...others]: Volume[],
  profile: Profile,
): Volume[] => [{ ...first, profile }, ...others];

/** Skips an unreadable project and counts it in `unreadCount`, so the others are still exported. */
export async function planBackup(
  loaders: ProjectLoader[],
  files: Pick<FileStore, 'open'>,
  task: TaskContext,
): Promise<BackupPlan> {
  const plan: BackupPlan = { volumes: [], unreadCount: 0, withoutPictureCount: 0 };
  for (const [index, loadProject] of loaders.entries()) {
    await task.checkpoint(index / loaders.length);
    // A backup may be given to someone else, so it holds neither the owner nor the undo stack.
    const loadRecords = async (): Promise<ProjectSnapshot> =>
      toRecords(withoutHistory({ ...(await loadProject()), ownerId: null }), task);
    const records = await loadRecords().catch(() => null);
    if (!records) {
      plan.unreadCount++;
      continue;
    }

    let volume = plan.volumes.at(-1);
    if (!volume || volume.estimatedSize >= VOLUME_BYTES) {
      volume = createVolume();
      plan.volumes.push(volume);
    }
    volume.recordLoaders.push(loadRecords);
    volume.estimatedSize += estimateJsonSize(records.project);

    let isFileMissing = false;
    for (const name of listFileNames(records)) {
      if (volume.files.has(name)) continue;
      const source = await files.open(name).catch(() => null);
      if (source) {
        volume.files.set(name, source);
        volume.estimatedSize += source.size;
      } else isFileMissing = true;
    }
    if (isFileMissing) plan.withoutPictureCount++;
  }
  return plan;
}
