import { Migrator } from 'kysely';

import { connectDatabase } from './connectDatabase.js';
import * as accounts from './migrations/001-accounts.js';

const MIGRATIONS = { '001-accounts': accounts };

/** Kysely holds a lock meanwhile, so several copies may start at once. */
export async function migrate(databaseUrl: string): Promise<void> {
  const { db } = connectDatabase(databaseUrl);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) throw new Error("PostgreSQL at DATABASE_URL can't be used", { cause: error });
}
