import type { FastifyReply } from 'fastify';

import { html, type Markup } from './html.js';
import { INK } from './look.js';

export interface PageResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Links are relative, so the server can sit under any path of a proxy. */
export function renderPage(title: string, content: Markup): PageResponse {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${INK.navy}" />
        <title>${title} – Ambit</title>
        <link rel="icon" href="assets/mark.svg" />
        <link rel="stylesheet" href="assets/pages.css" />
      </head>
      <body>
        <header><img src="assets/mark.svg" alt="" width="40" height="40" />Ambit</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer><a href="terms">Terms</a><a href="privacy">Privacy</a></footer>
      </body>
    </html>`;
  return { status: 200, headers: {}, body: page.source };
}

export const createRedirect = (location: string): PageResponse => ({
  status: 303,
  headers: { location },
  body: '',
});

export const sendResponse = (
  reply: FastifyReply,
  { status, headers, body }: PageResponse,
): FastifyReply => reply.code(status).headers(headers).type('text/html; charset=utf-8').send(body);
