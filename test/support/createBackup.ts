import { planBackup } from '@/core/backup/planBackup';
import { writeVolume } from '@/core/backup/writeVolume';
import type { Project } from '@/types/drawing.types';

import { collectBytes, createMemorySource } from './baseServices';
import { createTestTask } from './tasks';

/** A backup of `project` in which every file has the content `picture`. */
export async function createBackupBytes(project: Project, picture: Uint8Array) {
  const task = createTestTask();
  const files = { open: async () => createMemorySource(picture) };
  const { volumes } = await planBackup([async () => project], files, task);
  return Buffer.from(await collectBytes((writeChunk) => writeVolume(volumes[0], writeChunk, task)));
}
