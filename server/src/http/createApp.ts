import formBody from '@fastify/formbody';
import { fastify, LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { hostedPages } from '../pages/hostedPages.js';
import { Refusal } from '../Refusal.js';
import { apiRoutes } from './apiRoutes.js';
import type { Context } from './context.js';
import { refuse } from './refuse.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function sendError(error: unknown, _: unknown, reply: FastifyReply): void {
  const { code, message } = refuse(reply, error);
  reply.send({ error: code, error_description: message });
}

/** Closing waits for requests, not for connections, which a client may keep open for minutes. */
function finishRequestsOnClose(app: FastifyInstance): void {
  const unfinished = new Set<ServerResponse>();
  app.server.on('request', (_, response: ServerResponse) => {
    unfinished.add(response);
    response.on('close', () => unfinished.delete(response));
  });
  app.addHook('preClose', async () => {
    await Promise.allSettled([...unfinished].map((response) => once(response, 'close')));
  });
}

export function createApp(context: Context): FastifyInstance {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
    trustProxy: context.settings.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    // Fastify's own lines carry the query string, and a database error's fields quote its values.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream: context.log,
      serializers: { err: ({ name, message, stack = '' }) => ({ type: name, message, stack }) },
    },
  });

  finishRequestsOnClose(app);
  app.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
    done();
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });

  app.register(formBody);
  app.register(apiRoutes, context);
  app.register(hostedPages, context);
  return app;
}
