import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../http/context.js';
import { blame, refuse } from '../http/refuse.js';
import { clientOf, textFields } from '../http/requests.js';
import { codeMail } from '../mail/codeMail.js';
import type { Markup } from './html.js';
import { addressForm, codeForm, type FormState } from './proofForms.js';
import { sendPage } from './sendPage.js';
import { readCode, readEmail } from './typedInput.js';

/** A page that does one thing for whoever proves, by a mailed code, that an address is theirs. */
export interface ProofPage<Query> {
  path: string;
  title: string;
  /** Finishes "Enter this code to…" in the mail. */
  purpose: string;
  intro: Markup;
  confirmButton: Markup;
  /** The parameters that tell this attempt from every other. Refuses bad ones. */
  readQuery(query: unknown): Query;
  onProved(email: string, query: Query, reply: FastifyReply): Promise<FastifyReply>;
}

const MAIL_FAILED =
  "We couldn't send the e-mail. Check the address, or try again in a few minutes.";

/** The page's own address names the attempt, so opening it again carries on where it stopped. */
export function serveProofPage<Query extends Record<string, string>>(
  app: FastifyInstance,
  { codes, mailer }: Context,
  page: ProofPage<Query>,
): void {
  const addressOf = (query: Query): string => `${page.path}?${new URLSearchParams(query)}`;
  const askForAddress = (reply: FastifyReply, state: FormState): FastifyReply =>
    sendPage(reply, page.title, addressForm(state, page.intro));
  const askForCode = (reply: FastifyReply, state: FormState): FastifyReply =>
    sendPage(reply, page.title, codeForm(state, page.confirmButton));

  app.get(`/${page.path}`, async (request, reply) => {
    const action = addressOf(page.readQuery(request.query));
    const email = await codes.recipientOf(action);
    const isResent = textFields(request.query, 'resent').resent !== '';
    return (email ? askForCode : askForAddress)(reply, { action, email, isResent });
  });

  app.post(`/${page.path}`, async (request, reply) => {
    const query = page.readQuery(request.query);
    const action = addressOf(query);
    const asker = { attempt: action, client: clientOf(request) };
    const { step, email, code } = textFields(request.body, 'step', 'email', 'code');
    try {
      if (step === 'confirm') {
        return await page.onProved(await codes.redeem(asker, readCode(code)), query, reply);
      }
      if (step === 'change') {
        await codes.withdraw(action);
        return askForAddress(reply, { action, email });
      }
      const to = readEmail(email);
      await codes.issue(asker, to, (issued) =>
        mailer.send(codeMail(to, issued, page.purpose)).catch(blame(reply, 'no_mail', MAIL_FAILED)),
      );
      // A phone may reload the page on the way back from the mail app, which must send nothing.
      return reply.redirect(step === 'resend' ? `${action}&resent=1` : action, 303);
    } catch (error) {
      const ask = step === 'confirm' || step === 'resend' ? askForCode : askForAddress;
      return ask(reply, { action, email, code, problem: refuse(reply, error).message });
    }
  });
}
