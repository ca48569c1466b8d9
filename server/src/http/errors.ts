import type { FastifyError, FastifyReply } from 'fastify';

import { HttpError } from '../HttpError.js';

type Logging = Pick<FastifyReply, 'log'>;

/** Logs an unexpected `error`, whose own message must not reach the user. */
export function toHttpError(error: unknown, { log }: Logging): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode < 500) {
    return new HttpError(statusCode, 'invalid_request', 'The request is malformed or too large.');
  }
  log.error(error);
  return new HttpError(503, 'unavailable', "Ambit isn't available right now. Try again shortly.");
}

/** For `catch`: logs the error of an upstream service, and throws a 503 with `code` and `message`. */
export const rejectAsUnavailable =
  ({ log }: Logging, code: string, message: string) =>
  (error: unknown): never => {
    log.error(error);
    throw new HttpError(503, code, message);
  };
