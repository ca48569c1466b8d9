import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../http/context.js';
import { rejectAsUnavailable, toHttpError } from '../http/errors.js';
import { clientOf, textFields } from '../http/requests.js';
import { codeMail } from '../mail/codeMail.js';
import type { Markup } from './html.js';
import { addressForm, codeForm, type FormState } from './proofForms.js';
import { createRedirect, renderPage, sendResponse, type PageResponse } from './sendPage.js';
import { readCode, readEmail } from './typedInput.js';

/** A page that does one thing for whoever proves, by a mailed code, that an address is theirs. */
export interface ProofPage<Query> {
  path: string;
  title: string;
  /** Finishes "Enter this code to…" in the mail. */
  purpose: string;
  intro: Markup;
  confirmButton: Markup;
  /** The parameters that identify this attempt. Throws an `HttpError` for invalid ones. */
  readQuery(query: unknown): Query;
  /** See `Submission.scope`. */
  getScope(query: Query): string;
  /** Rejects with an `HttpError` if this attempt may not send a code to `email`. */
  checkRecipient?(email: string, query: Query): Promise<void>;
  onProved(email: string, query: Query): Promise<PageResponse>;
}

const FORM_FIELDS = ['step', 'email', 'code', 'formId'] as const;

type Form = Record<(typeof FORM_FIELDS)[number], string>;

const MAIL_FAILED =
  "We couldn't send the e-mail. Check the address, or try again in a few minutes.";

/** The page's own URL identifies the attempt, so opening it again resumes the attempt. */
export function serveProofPage<Query extends Record<string, string>>(
  app: FastifyInstance,
  { codes, hash, limits, mailer, submissions }: Context,
  page: ProofPage<Query>,
): void {
  const formatAction = (query: Query): string => `${page.path}?${new URLSearchParams(query)}`;
  const renderAddressForm = (state: FormState): PageResponse =>
    renderPage(page.title, addressForm(state, page.intro));
  const renderCodeForm = (state: FormState): PageResponse =>
    renderPage(page.title, codeForm(state, page.confirmButton));
  // The app resumes an attempt for whoever taps Sign in next. Its URL lacks this token, without
  // which the page does not show the address.
  const getRecipientToken = (action: string, email: string): string =>
    hash('recipient', action, email).toString('base64url');

  async function sendCode(
    request: FastifyRequest,
    query: Query,
    form: Form,
  ): Promise<PageResponse> {
    const action = formatAction(query);
    const previous = await codes.findRecipient(action);
    const isResend = form.step === 'resend';
    const isAddressHidden = isResend && form.email === '';
    const email = isAddressHidden ? previous?.email : readEmail(form.email);
    if (!email) return renderAddressForm({ action });
    await page.checkRecipient?.(email, query);

    if (isResend || previous?.email !== email || !previous.hasUsableCode) {
      await codes.issue({ attempt: action, client: clientOf(request) }, email, async (code) => {
        const status = await mailer
          .send(codeMail(email, code, page.purpose))
          .catch(rejectAsUnavailable(request, 'no_mail', MAIL_FAILED));
        if (status === 'unacknowledged') request.log.warn('SMTP did not acknowledge a message');
      });
    }
    const recipient = isAddressHidden ? '' : `&to=${getRecipientToken(action, email)}`;
    // A phone may reload the page on the way back from the mail app, which must send nothing.
    return createRedirect(`${action}${recipient}${isResend ? '&resent=1' : ''}`);
  }

  async function handleForm(
    request: FastifyRequest,
    query: Query,
    form: Form,
  ): Promise<PageResponse> {
    const action = formatAction(query);
    if (form.step === 'confirm') {
      const asker = { attempt: action, client: clientOf(request) };
      return page.onProved(await codes.redeem(asker, readCode(form.code)), query);
    }
    if (form.step === 'change') {
      await codes.withdraw(action);
      return renderAddressForm({ action, email: form.email });
    }
    return sendCode(request, query, form);
  }

  app.get(`/${page.path}`, async (request, reply) => {
    const action = formatAction(page.readQuery(request.query));
    const recipient = await codes.findRecipient(action);
    if (!recipient?.hasUsableCode) return sendResponse(reply, renderAddressForm({ action }));
    const { to, resent } = textFields(request.query, 'to', 'resent');
    const email = to === getRecipientToken(action, recipient.email) ? recipient.email : '';
    return sendResponse(reply, renderCodeForm({ action, email, isResent: resent !== '' }));
  });

  app.post(`/${page.path}`, async (request, reply) => {
    const query = page.readQuery(request.query);
    const action = formatAction(query);
    const form = textFields(request.body, ...FORM_FIELDS);
    const { step, email, code, formId } = form;

    function renderError(error: unknown): PageResponse {
      const { status, headers, message } = toHttpError(error, request);
      const renderForm =
        step === 'confirm' || step === 'resend' ? renderCodeForm : renderAddressForm;
      return { ...renderForm({ action, email, code, problem: message }), status, headers };
    }

    async function submitForm(): Promise<PageResponse> {
      await limits.spend('submissionsPerClient', clientOf(request));
      return submissions.handleOnce({
        parts: [action, step, email, code, formId],
        scope: page.getScope(query),
        handleRequest: () => handleForm(request, query, form).catch(renderError),
        // Without a `formId`, only an accepted code distinguishes a repeat from a deliberate retry.
        isReplayable: ({ status }) => formId !== '' || (step === 'confirm' && status < 400),
      });
    }

    return sendResponse(reply, await submitForm().catch(renderError));
  });
}
