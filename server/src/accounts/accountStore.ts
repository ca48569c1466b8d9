import { createHash } from 'node:crypto';

import { after, NOW, type Database } from '../database/tables.js';
import { HttpError } from '../HttpError.js';
import { hashSessionToken, randomToken, type Hasher } from '../secrets.js';
import { SESSION_DAYS, type Account } from './sessions.js';

const GRANT_LIFE = '10 minutes';
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export interface AccountStore {
  /** Creates the account if it is new, and gives an authorization code for it. */
  grant(email: string, challenge: string, redirectUri: string): Promise<string>;
  /** Trades an authorization code for a session. */
  redeem(code: string, verifier: string, redirectUri: string): Promise<NewSession>;
  /** Undefined if no account has `userId`. */
  findEmail(userId: string): Promise<string | undefined>;
  /** Resolves to whether there was an account with `email`, and with `userId` if that is given. */
  remove(email: string, userId?: string): Promise<boolean>;
}

interface NewSession {
  token: string;
  user: Account;
}

export const createAccountStore = (db: Database, hash: Hasher): AccountStore => ({
  async grant(email, challenge, redirectUri) {
    const user = await db
      .insertInto('users')
      .values({ email })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const code = randomToken();
    await db
      .insertInto('grants')
      .values({
        grant_hash: hash(code),
        user_id: user.id,
        challenge,
        redirect_uri: redirectUri,
        expires_at: after(GRANT_LIFE),
      })
      .execute();
    return code;
  },

  async redeem(code, verifier, redirectUri) {
    const grantHash = hash(code);
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    const session = await db.transaction().execute(async (transaction) => {
      const grant = await transaction
        .deleteFrom('grants')
        .using('users')
        .whereRef('users.id', '=', 'user_id')
        .where('grant_hash', '=', grantHash)
        .where('expires_at', '>', NOW)
        .returning(['id', 'email', 'challenge', 'redirect_uri'])
        .executeTakeFirst();
      if (grant?.challenge !== challenge || grant.redirect_uri !== redirectUri) {
        // A code that comes back has leaked, so the session that it gave ends too.
        await transaction.deleteFrom('sessions').where('grant_hash', '=', grantHash).execute();
        return null;
      }
      await transaction
        .deleteFrom('submissions')
        .where('scope_hash', '=', hash(challenge))
        .execute();
      const token = randomToken();
      await transaction
        .insertInto('sessions')
        .values({
          token_hash: hashSessionToken(token),
          user_id: grant.id,
          grant_hash: grantHash,
          expires_at: after(`${SESSION_DAYS} days`),
        })
        .execute();
      return { token, user: { id: grant.id, email: grant.email } };
    });
    if (session) return session;
    throw new HttpError(400, 'invalid_grant', 'The code is wrong, expired or used. Sign in again.');
  },

  async findEmail(userId) {
    if (!UUID_PATTERN.test(userId)) return undefined;
    const query = db.selectFrom('users').select('email').where('id', '=', userId);
    return (await query.executeTakeFirst())?.email;
  },

  async remove(email, userId) {
    await db.deleteFrom('mailed_codes').where('email', '=', email).execute();
    const deletion = db.deleteFrom('users').where('email', '=', email);
    const result = await (userId ? deletion.where('id', '=', userId) : deletion).executeTakeFirst();
    return result.numDeletedRows > 0n;
  },
});
