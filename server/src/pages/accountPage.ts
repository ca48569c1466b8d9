import type { Context } from '../http/context.js';
import { textFields } from '../http/requests.js';
import { HttpError } from '../HttpError.js';
import { randomToken } from '../secrets.js';
import { html } from './html.js';
import type { ProofPage } from './proofPage.js';
import { renderPage } from './sendPage.js';

/** `user` is the id of the account that opened the page. A link from outside the app has none. */
type AccountQuery = { attempt: string; user?: string };

const ALREADY_DELETED = 'The account that opened this page has already been deleted.';

export const accountPage = ({ accounts }: Context): ProofPage<AccountQuery> => ({
  path: 'account',
  title: 'Delete your account',
  purpose: 'delete your Ambit account',
  intro: html`<p>
      This removes your address from our server and ends your sign-in on every device. It can't be
      undone.
    </p>
    <p class="card">
      Your projects are stored only on your devices, and a new account can't open them. To keep
      them, back them up first in Ambit's Settings.
    </p>
    <p>We e-mail you a code to check that it's you.</p>`,
  confirmButton: html`<button class="danger">Delete account</button>`,

  readQuery(query): AccountQuery {
    const fields = textFields(query, 'attempt', 'user');
    const attempt = /^[\w-]{43}$/.test(fields.attempt) ? fields.attempt : randomToken();
    return fields.user ? { attempt, user: fields.user } : { attempt };
  },

  getScope: (query) => query.attempt,

  async checkRecipient(email, { user }) {
    if (!user) return;
    const accountEmail = await accounts.findEmail(user);
    if (accountEmail === email) return;
    const message = accountEmail
      ? "That isn't the account that opened this page. Enter the address shown in Ambit's Settings."
      : ALREADY_DELETED;
    throw new HttpError(400, 'wrong_account', message);
  },

  async onProved(email, { user }) {
    const wasDeleted = await accounts.remove(email, user);
    const outcome =
      wasDeleted || !user
        ? html`<p>Ambit now has no account for <strong>${email}</strong>.</p>`
        : html`<p>${ALREADY_DELETED}</p>`;
    return renderPage(
      wasDeleted ? 'Account deleted' : 'No account to delete',
      html`${outcome}
        <p class="quiet">You can close this page.</p>`,
    );
  },
});
