import type { FastifyError, FastifyReply } from 'fastify';

import { Refusal } from '../Refusal.js';

function refusalFor(error: unknown, { log }: FastifyReply): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode < 500) {
    return new Refusal(statusCode, 'invalid_request', 'The request is malformed or too large.');
  }
  log.error(error);
  return new Refusal(503, 'unavailable', "Ambit isn't available right now. Try again shortly.");
}

/** Sets the status and headers for any error, and gives what the user may be told about it. */
export function refuse(reply: FastifyReply, error: unknown): Refusal {
  const refusal = refusalFor(error, reply);
  reply.code(refusal.status).headers(refusal.headers);
  return refusal;
}

/** For `catch`: logs why an outside service failed, and refuses with words meant for the user. */
export const blame =
  ({ log }: FastifyReply, code: string, message: string) =>
  (error: unknown): never => {
    log.error(error);
    throw new Refusal(503, code, message);
  };
