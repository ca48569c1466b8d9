import { CODE_MINUTES } from '../accounts/mailedCodes.js';
import { randomToken } from '../secrets.js';
import { html, type Markup } from './html.js';

export interface FormState {
  action: string;
  email?: string;
  code?: string;
  problem?: string;
  isResent?: boolean;
}

/** New for each rendered form, so that the server can tell a double tap from a second try. */
const renderFormId = (): Markup =>
  html`<input type="hidden" name="formId" value="${randomToken()}" />`;

function field(name: string, label: string, attributes: Markup, problem?: string): Markup {
  const flags = problem && html`aria-invalid="true" aria-describedby="problem"`;
  return html`<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required autofocus ${attributes} ${flags} />
    ${problem && html`<p id="problem" role="alert">${problem}</p>`}`;
}

export function addressForm({ action, email, problem }: FormState, intro: Markup): Markup {
  const attributes = html`type="email" autocomplete="email" value="${email}"`;
  return html`${intro}
    <form method="post" action="${action}" novalidate>
      ${renderFormId()} ${field('email', 'E-mail address', attributes, problem)}
      <button class="main">Send code</button>
    </form>`;
}

export function codeForm(state: FormState, confirmButton: Markup): Markup {
  const { action, email, code, problem, isResent } = state;
  const attributes = html`inputmode="numeric" autocomplete="one-time-code" value="${code}"`;
  const hiddenFields = html`${renderFormId()}<input type="hidden" name="email" value="${email}" />`;
  const recipient = email ? html`<strong>${email}</strong>` : 'the address entered earlier';
  return html`<p role="status">
      We sent a ${isResent ? 'new' : '6-digit'} code to ${recipient}.
      ${isResent ? 'Earlier codes no longer work.' : `It works for ${CODE_MINUTES} minutes.`}
    </p>
    <form method="post" action="${action}" novalidate>
      <input type="hidden" name="step" value="confirm" />
      ${hiddenFields} ${field('code', 'Code', attributes, problem)} ${confirmButton}
    </form>
    <p class="quiet">Nothing there? Check your spam folder.</p>
    <form method="post" action="${action}" class="pair">
      ${hiddenFields}
      <button name="step" value="resend">Resend code</button>
      <button name="step" value="change">Change address</button>
    </form>`;
}
