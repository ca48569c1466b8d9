import helmet from '@fastify/helmet';
import type { FastifyPluginAsync } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Context } from '../http/context.js';
import { toHttpError } from '../http/errors.js';
import { accountPage } from './accountPage.js';
import { html } from './html.js';
import { privacy, terms } from './legalPages.js';
import { BRAND_MARK, FONT_WEIGHTS, fontFile, STYLE_SHEET } from './look.js';
import { serveProofPage } from './proofPage.js';
import { renderPage, sendResponse } from './sendPage.js';
import { signInPage } from './signInPage.js';

const { resolve } = createRequire(import.meta.url);

export const hostedPages: FastifyPluginAsync<Context> = async (app, context) => {
  await app.register(helmet, {
    // The web app hears back through `window.opener`, which this policy would cut.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
    // No `form-action`: browsers apply it to the redirect that returns to the app.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        baseUri: "'none'",
        frameAncestors: "'none'",
        styleSrc: "'self'",
        fontSrc: "'self'",
        imgSrc: "'self'",
      },
    },
  });
  app.setErrorHandler((error, _, reply) => {
    const { status, headers, message } = toHttpError(error, reply);
    const errorPage = renderPage("That didn't work", html`<p>${message}</p>`);
    return sendResponse(reply, { ...errorPage, status, headers });
  });

  const serveAsset = (name: string, type: string, content: string | Buffer): void => {
    app.get(`/assets/${name}`, (_, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=3600').send(content),
    );
  };
  serveAsset('pages.css', 'text/css', STYLE_SHEET);
  serveAsset('mark.svg', 'image/svg+xml', BRAND_MARK);
  for (const name of FONT_WEIGHTS.map(fontFile)) {
    const path = resolve(`@fontsource/roboto-slab/files/${name}`);
    serveAsset(name, 'font/woff2', await readFile(path));
  }

  serveProofPage(app, context, signInPage(context));
  serveProofPage(app, context, accountPage(context));
  const contact = context.settings.CONTACT_EMAIL;
  app.get('/terms', (_, reply) => sendResponse(reply, renderPage('Terms of use', terms(contact))));
  app.get('/privacy', (_, reply) => sendResponse(reply, renderPage('Privacy', privacy(contact))));
};
