import { createTransport, type NodemailerError } from 'nodemailer';

const TIMEOUT_MS = 8000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** `unacknowledged`: the SMTP server has the whole message but did not answer, so it may deliver it. */
export type MailStatus = 'accepted' | 'unacknowledged';

export interface Mailer {
  /** Rejects only if the mail was not sent. Errors are logged, so they must quote nothing of it. */
  send(mail: Mail): Promise<MailStatus>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const options = {
    url,
    requireTLS: password !== '' && !LOOPBACK.includes(hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  return {
    async send(mail) {
      // A timeout's error does not say which command was pending, so the message stream is watched.
      let isTransmitted = false;
      const transport = createTransport(options).use('stream', ({ message }, done) => {
        message.processFunc((stream) => stream.on('end', () => (isTransmitted = true)));
        done();
      });
      try {
        await transport.sendMail({ from, ...mail });
        return 'accepted';
      } catch (error) {
        const { code, command, responseCode } = error as NodemailerError;
        if (isTransmitted && !responseCode) return 'unacknowledged';
        throw new Error(`SMTP failed: ${[code, command, responseCode].filter(Boolean).join(', ')}`);
      }
    },
  };
}
