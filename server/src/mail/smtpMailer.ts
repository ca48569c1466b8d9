import { createTransport, type NodemailerError } from 'nodemailer';

const TIMEOUT_MS = 8000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Its errors are logged, so they must quote nothing of the mail. */
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    requireTLS: password !== '' && !LOOPBACK.includes(hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail }).catch((error: NodemailerError) => {
        const facts = [error.code, error.command, error.responseCode].filter(Boolean);
        throw new Error(`SMTP failed: ${facts.join(', ')}`);
      });
    },
  };
}
