import { migrateToVersion2 } from './migrateToVersion2';

/** Takes a project's records to the next version, without changing its argument. */
export type Migration = (records: unknown) => unknown;

/** The first takes version 1 to version 2, and so on. Add to the end, and never change one. */
export const MIGRATIONS: readonly Migration[] = [migrateToVersion2];
