import formBody from '@fastify/formbody';
import {
  fastify,
  LogController,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { hostedPages } from '../pages/hostedPages.js';
import { HttpError } from '../HttpError.js';
import { apiRoutes } from './apiRoutes.js';
import type { Context } from './context.js';
import { toHttpError } from './errors.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const DRAIN_POLL_INTERVAL_MS = 20;
/** Apps and load balancers poll these routes, so a GET that returns 200 is not logged. */
const POLLED_ROUTES = ['/session', '/health'];

function sendError(error: unknown, _: unknown, reply: FastifyReply): void {
  const { status, headers, code, message } = toHttpError(error, reply);
  reply.code(status).headers(headers).send({ error: code, error_description: message });
}

/** `app.close()` waits for active requests, but not for keep-alive connections. */
function drainRequestsOnClose(app: FastifyInstance): void {
  let activeRequestCount = 0;
  app.server.on('request', (_, response: ServerResponse) => {
    activeRequestCount++;
    response.on('close', () => activeRequestCount--);
  });
  app.addHook('preClose', async () => {
    while (activeRequestCount > 0) await setTimeout(DRAIN_POLL_INTERVAL_MS);
  });
}

function logResponse(request: FastifyRequest, reply: FastifyReply): void {
  const { method, url } = request;
  const { statusCode } = reply;
  if (method === 'GET' && statusCode === 200 && POLLED_ROUTES.includes(url)) return;
  const route = request.routeOptions.url;
  request.log.info({ method, route, statusCode, ms: Math.round(reply.elapsedTime) });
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

  drainRequestsOnClose(app);
  app.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    logResponse(request, reply);
    done();
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });

  app.register(formBody);
  app.register(apiRoutes, context);
  app.register(hostedPages, context);
  return app;
}
