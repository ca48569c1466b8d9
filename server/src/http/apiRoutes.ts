import cors from '@fastify/cors';
import type { FastifyPluginAsync } from 'fastify';

import { SESSION_DAYS } from '../accounts/sessions.js';
import { MOST_PLACES } from '../geocoding/nominatim.js';
import { HttpError } from '../HttpError.js';
import type { Context } from './context.js';
import { rejectAsUnavailable } from './errors.js';
import { clientOf, getBearerToken, textFields } from './requests.js';

const LONGEST_SEARCH = 200;

export const apiRoutes: FastifyPluginAsync<Context> = async (app, context) => {
  const { settings, accounts, sessions, limits, geocoder } = context;

  await app.register(cors, {
    origin: settings.WEB_ORIGINS,
    methods: ['GET', 'POST', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type'],
    maxAge: 7200,
  });

  app.get('/health', async () => {
    await context.pingDatabase();
    return { status: 'ok' };
  });

  app.post('/token', async ({ body }) => {
    const form = textFields(body, 'grant_type', 'code', 'code_verifier', 'redirect_uri');
    if (form.grant_type !== 'authorization_code') {
      throw new HttpError(400, 'unsupported_grant_type', 'grant_type must be authorization_code.');
    }
    const { token, user } = await accounts.redeem(form.code, form.code_verifier, form.redirect_uri);
    return { access_token: token, token_type: 'Bearer', expires_in: SESSION_DAYS * 86_400, user };
  });

  app.get('/session', async (request) => ({
    user: await sessions.authenticateSession(getBearerToken(request)),
  }));

  app.delete('/session', async (request, reply) => {
    await sessions.revokeToken(getBearerToken(request));
    return reply.code(204).send();
  });

  // Lets a device find out whether the owner of projects that it stores can still sign in.
  app.get('/accounts/:id', async (request) => {
    await sessions.authenticateSession(getBearerToken(request));
    const email = await accounts.findEmail(textFields(request.params, 'id').id);
    return { exists: email !== undefined };
  });

  app.get('/geocode', async (request, reply) => {
    const typed = textFields(request.query, 'q').q;
    const q = typed.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (q === '' || q.length > LONGEST_SEARCH) {
      throw new HttpError(400, 'invalid_query', `q must be 1 to ${LONGEST_SEARCH} characters.`);
    }
    if (request.headers.authorization) {
      const account = await sessions.authenticateSession(getBearerToken(request));
      await limits.spend('searchesPerAccount', account.id);
    } else {
      await limits.spend('searchesPerClient', clientOf(request));
    }
    if (!geocoder) {
      throw new HttpError(
        503,
        'geocoder_not_set_up',
        'Address search is not set up on this server.',
      );
    }
    const places = await geocoder(q, request.headers['accept-language']).catch(
      rejectAsUnavailable(reply, 'geocoder_failed', "Address search isn't available right now."),
    );
    return places.slice(0, MOST_PLACES);
  });
};
