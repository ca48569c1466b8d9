import type { Project } from '@/types/drawing.types';
import type { ProjectSnapshot } from '@/types/storage.types';

import { checkRecords } from './checkRecords';
import { decoded } from './UnreadableError';
import { upgrade } from './versions';

/** Throws for a snapshot that could not be read back, which must never replace a good save. */
export const toRecords = ({ project, history }: ProjectSnapshot): ProjectSnapshot =>
  checkRecords({ project, history });

/** Migrates and validates records of a known version. Throws an `UnreadableError` if invalid. */
export const fromRecords = (stored: unknown, version: number): ProjectSnapshot =>
  decoded(() => checkRecords(upgrade(stored, version)));

export const withoutHistory = (project: Project): ProjectSnapshot => ({
  project,
  history: { past: [], future: [] },
});
