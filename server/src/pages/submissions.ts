import { setTimeout } from 'node:timers/promises';

import { after, NOW, type Database } from '../database/tables.js';
import { decryptText, encryptText, type Hasher } from '../secrets.js';
import type { PageResponse } from './sendPage.js';

/** After this, a repeat takes over from a request whose server has stopped. */
const LOCK_TTL = '1 minute';
const RESPONSE_TTL = '10 minutes';
const POLL_INTERVAL_MS = 100;

export interface Submission {
  /** Everything that the request contains. Requests with equal parts are repeats. */
  parts: string[];
  /** Submissions are deleted by scope when their responses must no longer be replayed. */
  scope: string;
  handleRequest(): Promise<PageResponse>;
  isReplayable(response: PageResponse): boolean;
}

/** Makes form posts idempotent across every copy of the server. */
export interface Submissions {
  /** A repeat waits for the first request, and gets its response. */
  handleOnce(submission: Submission): Promise<PageResponse>;
}

export function createSubmissions(db: Database, hash: Hasher): Submissions {
  async function acquireLock(requestHash: Buffer, scope: string): Promise<boolean> {
    const row = {
      request_hash: requestHash,
      scope_hash: hash(scope),
      encrypted_response: null,
      expires_at: after(LOCK_TTL),
    };
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('submissions')
      .values(row)
      .onConflict((conflict) =>
        conflict.column('request_hash').doUpdateSet(row).where('submissions.expires_at', '<=', NOW),
      )
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
  }

  return {
    async handleOnce({ parts, scope, handleRequest, isReplayable }) {
      const requestHash = hash('submission', ...parts);
      // A response can hold an authorization code, so only a repeat of its request can decrypt it.
      const key = hash('response key', ...parts);
      while (!(await acquireLock(requestHash, scope))) {
        const row = await db
          .selectFrom('submissions')
          .select('encrypted_response')
          .where('request_hash', '=', requestHash)
          .executeTakeFirst();
        if (row?.encrypted_response) return JSON.parse(decryptText(row.encrypted_response, key));
        await setTimeout(POLL_INTERVAL_MS);
      }

      const response = await handleRequest();
      if (isReplayable(response)) {
        await db
          .updateTable('submissions')
          .set({
            encrypted_response: encryptText(JSON.stringify(response), key),
            expires_at: after(RESPONSE_TTL),
          })
          .where('request_hash', '=', requestHash)
          .execute();
      } else {
        await db.deleteFrom('submissions').where('request_hash', '=', requestHash).execute();
      }
      return response;
    },
  };
}
