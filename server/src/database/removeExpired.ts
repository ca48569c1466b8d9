import { NOW, type Database } from './tables.js';

export async function removeExpired(db: Database): Promise<void> {
  for (const table of [
    'mailed_codes',
    'grants',
    'sessions',
    'rate_limits',
    'submissions',
  ] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', NOW).execute();
  }
}
