import { CODE_MINUTES } from '../accounts/mailedCodes.js';
import { html } from '../pages/html.js';
import { FONT_STACK, INK } from '../pages/look.js';
import type { Mail } from './smtpMailer.js';

/** `purpose` finishes "Enter this code to…". */
export function codeMail(to: string, code: string, purpose: string): Mail {
  const lead = `Enter this code to ${purpose}:`;
  const terms = `It works once, for ${CODE_MINUTES} minutes. Never share it.`;
  const unasked = 'If you did not ask for it, ignore this e-mail and nothing will change.';
  const subject = `${code} is your code to ${purpose}`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; background: ${INK.navy}">
        <div style="padding: 32px 20px; background: ${INK.navy}; color: white">
          <div style="max-width: 400px; margin: auto; font: 16px/1.4 ${FONT_STACK}">
            <h1 style="margin: 0; font-size: 24px">Ambit</h1>
            <p>${lead}</p>
            <p style="font-size: 36px; margin: 0; letter-spacing: 6px; color: ${INK.action}">
              <b>${code}</b>
            </p>
            <p>${terms}</p>
            <p style="font-size: 14px; color: ${INK.sky}">${unasked}</p>
          </div>
        </div>
      </body>
    </html>`;
  return { to, subject, text: [lead, code, terms, unasked].join('\n\n'), html: page.source };
}
