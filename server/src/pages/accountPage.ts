import type { Context } from '../http/context.js';
import { textFields } from '../http/requests.js';
import { randomToken } from '../secrets.js';
import { html } from './html.js';
import type { ProofPage } from './proofPage.js';
import { sendPage } from './sendPage.js';

export const accountPage = ({ accounts }: Context): ProofPage<{ attempt: string }> => ({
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

  readQuery(query) {
    const { attempt } = textFields(query, 'attempt');
    return { attempt: /^[\w-]{43}$/.test(attempt) ? attempt : randomToken() };
  },

  async onProved(email, _, reply) {
    const title = (await accounts.remove(email)) ? 'Account deleted' : 'No account to delete';
    const outcome = html`<p>Ambit now has no account for <strong>${email}</strong>.</p>
      <p class="quiet">You can close this page.</p>`;
    return sendPage(reply, title, outcome);
  },
});
