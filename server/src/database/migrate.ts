import { Migrator } from 'kysely';

import { connectDatabase } from './connectDatabase.js';
import * as accounts from './migrations/001-accounts.js';
import * as submissions from './migrations/002-submissions.js';

const MIGRATIONS = { '001-accounts': accounts, '002-submissions': submissions };

/** Kysely holds a lock meanwhile, so several copies may start at once. */
export async function migrate(databaseUrl: string): Promise<void> {
  const { db } = connectDatabase(databaseUrl);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) throw new Error("PostgreSQL at DATABASE_URL can't be used", { cause: error });
}
