import type { Context } from '../http/context.js';
import { textFields } from '../http/requests.js';
import { HttpError } from '../HttpError.js';
import { html } from './html.js';
import type { ProofPage } from './proofPage.js';
import { createRedirect } from './sendPage.js';

const LONGEST_STATE = 512;

const RULES = {
  redirect_uri: (text, redirects) => redirects.includes(text),
  client_id: (text) => text === 'ambit',
  response_type: (text) => text === 'code',
  code_challenge_method: (text) => text === 'S256',
  code_challenge: (text) => /^[\w-]{43}$/.test(text),
  state: (text) => text !== '' && text.length <= LONGEST_STATE,
} satisfies Record<string, (text: string, redirects: string[]) => boolean>;

type Parameter = keyof typeof RULES;

const PARAMETERS = Object.keys(RULES) as Parameter[];

export const signInPage = ({
  settings,
  accounts,
}: Context): ProofPage<Record<Parameter, string>> => ({
  path: 'authorize',
  title: 'Sign in',
  purpose: 'sign in to Ambit',
  intro: html`<p>
    We e-mail you a code, so there is no password. New here? This creates your account.
  </p>`,
  confirmButton: html`<button class="main">Sign in</button>`,

  readQuery(source) {
    const query = textFields(source, ...PARAMETERS);
    const wrong = PARAMETERS.find((name) => !RULES[name](query[name], settings.REDIRECT_URIS));
    if (!wrong) return query;
    const message = `This sign-in link's ${wrong} isn't accepted. Go back to Ambit and tap Sign in.`;
    throw new HttpError(400, 'invalid_request', message);
  },

  // `AccountStore.redeem` deletes this scope, so a redeemed code is never replayed.
  getScope: (query) => query.code_challenge,

  async onProved(email, { code_challenge, redirect_uri, state }) {
    const back = new URL(redirect_uri);
    back.searchParams.set('code', await accounts.grant(email, code_challenge, redirect_uri));
    back.searchParams.set('state', state);
    return createRedirect(back.href);
  },
});
