import { sql, type Generated, type Kysely, type RawBuilder } from 'kysely';

export interface Tables {
  users: { id: Generated<string>; email: string; created_at: Generated<Date> };
  mailed_codes: {
    attempt_hash: Buffer;
    email: string;
    code_hash: Buffer;
    tries_left: number;
    expires_at: Date;
  };
  /** OAuth authorization codes that have not been redeemed. */
  grants: {
    grant_hash: Buffer;
    user_id: string;
    challenge: string;
    redirect_uri: string;
    expires_at: Date;
  };
  sessions: {
    token_hash: Buffer;
    /** Null once the account is deleted, which is how its other devices find out. */
    user_id: string | null;
    grant_hash: Buffer;
    expires_at: Date;
  };
  rate_limits: { key_hash: Buffer; used: number; expires_at: Date };
  submissions: {
    request_hash: Buffer;
    scope_hash: Buffer;
    /** Null while the first request is being handled. */
    encrypted_response: Buffer | null;
    expires_at: Date;
  };
}

export type Database = Kysely<Tables>;

// Every copy of the server goes by the database's clock.
export const NOW = sql<Date>`now()`;

export type Interval = `${number} ${'minute' | 'hour' | 'day'}${'' | 's'}`;

export const after = (interval: Interval): RawBuilder<Date> =>
  sql`now() + interval ${sql.lit(interval)}`;
