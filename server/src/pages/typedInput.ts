import { domainToASCII } from 'node:url';
import { string } from 'yup';

import { HttpError } from '../HttpError.js';

const EMAIL = string()
  .max(254)
  .email()
  .matches(/^[^.@]+(\.[^.@]+)*@.+\./);

/** One spelling for each mailbox, however it was typed. */
export function readEmail(typed: string): string {
  const email = typed
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) => domainToASCII(domain));
  if (EMAIL.isValidSync(email)) return email;
  throw new HttpError(400, 'invalid_email', 'Enter one e-mail address, like name@example.com.');
}

export function readCode(typed: string): string {
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '');
  if (/^\d{6}$/.test(code)) return code;
  throw new HttpError(400, 'invalid_code', 'Enter the 6 digits from the e-mail.');
}
