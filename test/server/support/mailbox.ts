import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. By the start of the address, it rejects "nobody", never answers
 * RCPT for "stalled", and receives but never acknowledges mail for "slow".
 */
export async function startMailbox() {
  const mails: { to: string[]; mail: ParsedMail }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      address.startsWith('stalled') ||
      done(address.startsWith('nobody') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, mail: await simpleParser(stream) });
      if (!to[0].startsWith('slow')) done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (email: string) =>
    mails.filter(({ to }) => to.includes(email.toLowerCase())).map(({ mail }) => mail);

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    mailsTo,
    /** The code in the latest mail to an address. */
    codeFor(email: string) {
      const code = mailsTo(email)
        .at(-1)
        ?.text?.match(/\b\d{6}\b/);
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code[0];
    },
    close: () => new Promise<void>((done) => smtp.close(done)),
  };
}
