import { sql } from 'kysely';

import { after, type Database, type Interval } from './database/tables.js';
import { HttpError } from './HttpError.js';
import type { Hasher } from './secrets.js';

// A client is an IP address, which a whole classroom or office may share.
const RATE_LIMITS = {
  sendsPerAddress: { most: 10, per: '1 hour', of: 'codes requested' },
  sendsPerClient: { most: 100, per: '1 hour', of: 'codes requested' },
  failuresPerAddress: { most: 20, per: '1 day', of: 'wrong codes' },
  failuresPerClient: { most: 100, per: '1 hour', of: 'wrong codes' },
  submissionsPerClient: { most: 1000, per: '1 hour', of: 'requests' },
  searchesPerAccount: { most: 60, per: '1 minute', of: 'searches' },
  searchesPerClient: { most: 20, per: '1 minute', of: 'searches' },
} as const satisfies Record<string, { most: number; per: Interval; of: string }>;

type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimits {
  /** Counts one use, and rejects with status 429 if it is over the limit. */
  spend(name: LimitName, who: string): Promise<void>;
  refund(name: LimitName, who: string): Promise<void>;
}

const relativeTime = new Intl.RelativeTimeFormat('en');

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 90
    ? relativeTime.format(Math.ceil(minutes / 60), 'hour')
    : relativeTime.format(minutes, 'minute');
}

const restartOr = <Value>(column: string, otherwise: string) =>
  sql<Value>`case when rate_limits.expires_at <= now()
    then ${sql.ref(`excluded.${column}`)} else ${sql.raw(otherwise)} end`;

export const createRateLimits = (db: Database, hash: Hasher): RateLimits => ({
  async spend(name, who) {
    const { most, per, of } = RATE_LIMITS[name];
    const { used, secondsLeft } = await db
      .insertInto('rate_limits')
      .values({ key_hash: hash(name, who), used: 1, expires_at: after(per) })
      .onConflict((conflict) =>
        conflict.column('key_hash').doUpdateSet({
          used: restartOr('used', 'rate_limits.used + 1'),
          expires_at: restartOr('expires_at', 'rate_limits.expires_at'),
        }),
      )
      .returning([
        'used',
        sql<number>`greatest(1, extract(epoch from expires_at - now())::integer)`.as('secondsLeft'),
      ])
      .executeTakeFirstOrThrow();
    if (used <= most) return;
    const message = `Too many ${of}. Try again ${describeWait(secondsLeft)}.`;
    throw new HttpError(429, 'rate_limited', message, { 'retry-after': String(secondsLeft) });
  },

  async refund(name, who) {
    await db
      .updateTable('rate_limits')
      .set((row) => ({ used: row('used', '-', 1) }))
      .where('key_hash', '=', hash(name, who))
      .where('used', '>', 0)
      .execute();
  },
});
