import { after, NOW, type Database } from '../database/tables.js';
import { Refusal } from '../Refusal.js';
import type { Hasher } from '../secrets.js';

/** A session ends after this long without use. */
export const SESSION_DAYS = 90;

export interface Account {
  id: string;
  email: string;
}

export interface Sessions {
  /** Refuses a token that is unknown, expired or revoked. */
  accountOf(token: string): Promise<Account>;
  revoke(token: string): Promise<void>;
}

const unauthorized = (code: string, message: string): Refusal =>
  new Refusal(401, code, message, { 'www-authenticate': 'Bearer' });

export const createSessions = (db: Database, hash: Hasher): Sessions => ({
  async accountOf(token) {
    const tokenHash = hash(token);
    const session = await db
      .selectFrom('sessions')
      .leftJoin('users', 'users.id', 'user_id')
      .select((row) => [
        'id',
        'email',
        row('expires_at', '<', after(`${SESSION_DAYS - 1} days`)).as('isDueForRenewal'),
      ])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', NOW)
      .executeTakeFirst();
    if (!session) throw unauthorized('invalid_token', 'The session has ended. Sign in again.');
    const { id, email, isDueForRenewal } = session;
    if (!id || !email) throw unauthorized('account_deleted', 'This account was deleted.');
    if (isDueForRenewal) {
      await db
        .updateTable('sessions')
        .set({ expires_at: after(`${SESSION_DAYS} days`) })
        .where('token_hash', '=', tokenHash)
        .execute();
    }
    return { id, email };
  },

  async revoke(token) {
    await db.deleteFrom('sessions').where('token_hash', '=', hash(token)).execute();
  },
});
