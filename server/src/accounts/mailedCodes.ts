import type { ExpressionBuilder, SqlBool } from 'kysely';
import { randomInt, timingSafeEqual } from 'node:crypto';

import { after, NOW, type Database, type Tables } from '../database/tables.js';
import type { RateLimits } from '../rateLimits.js';
import { HttpError } from '../HttpError.js';
import type { Hasher } from '../secrets.js';

export const CODE_MINUTES = 10;
const TRIES = 5;

/** A code works only for the `attempt` that asked for it: one sign-in, or one deletion. */
export interface Asker {
  attempt: string;
  client: string;
}

export interface MailedCodes {
  /** Once delivered, the new code replaces the attempt's earlier one. */
  issue(asker: Asker, email: string, deliver: (code: string) => Promise<void>): Promise<void>;
  /** The recipient of the attempt's latest code. */
  findRecipient(attempt: string): Promise<{ email: string; hasUsableCode: SqlBool } | undefined>;
  withdraw(attempt: string): Promise<void>;
  /** Uses the code up, and gives the address that it proves. */
  redeem(asker: Asker, code: string): Promise<string>;
}

const spent = (): HttpError =>
  new HttpError(400, 'code_spent', 'That code has expired or was used up. Tap Resend code.');

function wrong(triesLeft: number): HttpError {
  const tries = `${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
  const next = triesLeft > 0 ? tries : 'That was the last try. Tap Resend code.';
  return new HttpError(400, 'code_wrong', `Wrong code. ${next}`);
}

const isUsable = (attemptHash: Buffer) => (row: ExpressionBuilder<Tables, 'mailed_codes'>) =>
  row('attempt_hash', '=', attemptHash).and('tries_left', '>', 0).and('expires_at', '>', NOW);

export function createMailedCodes(db: Database, hash: Hasher, limits: RateLimits): MailedCodes {
  const deletion = (attempt: string) =>
    db.deleteFrom('mailed_codes').where('attempt_hash', '=', hash(attempt));

  return {
    async issue({ attempt, client }, email, deliver) {
      await limits.spend('sendsPerClient', client);
      await limits.spend('sendsPerAddress', email).catch(async (error: unknown) => {
        await limits.refund('sendsPerClient', client);
        throw error;
      });
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      try {
        await deliver(code);
      } catch (error) {
        await limits.refund('sendsPerClient', client);
        await limits.refund('sendsPerAddress', email);
        throw error;
      }
      const row = {
        attempt_hash: hash(attempt),
        email,
        code_hash: hash(attempt, email, code),
        tries_left: TRIES,
        expires_at: after(`${CODE_MINUTES} minutes`),
      };
      await db
        .insertInto('mailed_codes')
        .values(row)
        .onConflict((conflict) => conflict.column('attempt_hash').doUpdateSet(row))
        .execute();
    },

    findRecipient: (attempt) =>
      db
        .selectFrom('mailed_codes')
        .select((row) => ['email', isUsable(hash(attempt))(row).as('hasUsableCode')])
        .where('attempt_hash', '=', hash(attempt))
        .executeTakeFirst(),

    async withdraw(attempt) {
      await deletion(attempt).execute();
    },

    async redeem({ attempt, client }, code) {
      // Each try counts as a failure before it is compared, so simultaneous ones gain nothing.
      await limits.spend('failuresPerClient', client);
      const row = await db
        .updateTable('mailed_codes')
        .set((column) => ({ tries_left: column('tries_left', '-', 1) }))
        .where(isUsable(hash(attempt)))
        .returning(['email', 'code_hash', 'tries_left'])
        .executeTakeFirst();
      if (!row) throw spent();
      await limits.spend('failuresPerAddress', row.email);
      const isRight = timingSafeEqual(row.code_hash, hash(attempt, row.email, code));
      if (!isRight) throw wrong(row.tries_left);

      await limits.refund('failuresPerClient', client);
      await limits.refund('failuresPerAddress', row.email);
      const { numDeletedRows } = await deletion(attempt)
        .where('code_hash', '=', row.code_hash)
        .executeTakeFirst();
      if (numDeletedRows === 0n) throw spent();
      return row.email;
    },
  };
}
