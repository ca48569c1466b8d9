import { sql, type InferResult } from 'kysely';

import type { DatabaseConnection } from '../database/connectDatabase.js';
import { after, NOW } from '../database/tables.js';
import { HttpError } from '../HttpError.js';
import { hashSessionToken } from '../secrets.js';

/** A session ends after this long without use. */
export const SESSION_DAYS = 90;

export interface Account {
  id: string;
  email: string;
}

export interface Sessions {
  /** Rejects with status 401 if `token` is unknown, expired or revoked. */
  authenticateSession(token: string): Promise<Account>;
  revokeToken(token: string): Promise<void>;
}

const createUnauthorizedError = (code: string, message: string): HttpError =>
  new HttpError(401, code, message, { 'www-authenticate': 'Bearer' });

export function createSessions({ db, pool }: DatabaseConnection): Sessions {
  const sessionQuery = db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'user_id')
    .select((row) => [
      'id',
      'email',
      row('expires_at', '<', after(`${SESSION_DAYS - 1} days`)).as('needsRenewal'),
    ])
    .where('token_hash', '=', sql<Buffer>`$1`)
    .where('expires_at', '>', NOW)
    .compile();
  type SessionRow = InferResult<typeof sessionQuery>[number];

  return {
    async authenticateSession(token) {
      const tokenHash = hashSessionToken(token);
      // Planning the join costs more than executing it, and Kysely has no prepared statements.
      const { rows } = await pool.query<SessionRow>({
        name: 'select_session',
        text: sessionQuery.sql,
        values: [tokenHash],
      });
      if (rows.length === 0) {
        throw createUnauthorizedError('invalid_token', 'The session has ended. Sign in again.');
      }
      const [{ id, email, needsRenewal }] = rows;
      if (!id || !email) {
        throw createUnauthorizedError('account_deleted', 'This account was deleted.');
      }
      if (needsRenewal) {
        await db
          .updateTable('sessions')
          .set({ expires_at: after(`${SESSION_DAYS} days`) })
          .where('token_hash', '=', tokenHash)
          .execute();
      }
      return { id, email };
    },

    async revokeToken(token) {
      await db.deleteFrom('sessions').where('token_hash', '=', hashSessionToken(token)).execute();
    },
  };
}
