import { runStepsInTask } from '@/core/tasks';
import type { Project } from '@/types/drawing.types';
import type { ProjectSnapshot } from '@/types/storage.types';
import type { Steps, TaskContext } from '@/types/tasks.types';

import { checkRecordsInSteps } from './checkRecords';
import { UnreadableError } from './UnreadableError';
import { upgrade } from './versions';

/** Rejects for a snapshot that could not be read back, which must never replace a good save. */
export const toRecords = (
  { project, history }: ProjectSnapshot,
  task: TaskContext,
): Promise<ProjectSnapshot> => runStepsInTask(checkRecordsInSteps({ project, history }), task);

function* decodeRecords(stored: unknown, version: number): Steps<ProjectSnapshot> {
  try {
    return yield* checkRecordsInSteps(upgrade(stored, version));
  } catch (error) {
    throw new UnreadableError('damaged', error);
  }
}

/** Migrates and validates records of a known version. Rejects with an `UnreadableError` if invalid. */
export const fromRecords = (
  stored: unknown,
  version: number,
  task: TaskContext,
): Promise<ProjectSnapshot> => runStepsInTask(decodeRecords(stored, version), task);

export const withoutHistory = (project: Project): ProjectSnapshot => ({
  project,
  history: { past: [], future: [] },
});
