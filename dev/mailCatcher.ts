import { reservePort, LOOPBACK, type Part } from './part';

const USUAL_INBOX_PORT = 1080;

/** It stays on loopback even for a phone's sake, since whoever reads the inbox can sign in. */
export async function startMailCatcher(): Promise<Part> {
  // It is an ES module that cannot be required.
  const { MailDev } = await import('maildev');
  const web = await reservePort(USUAL_INBOX_PORT);
  const maildev = new MailDev({ smtp: 0, ip: LOOPBACK, web, webIp: LOOPBACK, silent: true });
  const { smtp } = await maildev.start();
  smtp.on('new', ({ subject }) => console.log(`Mail: ${subject}`));
  return {
    settings: { SMTP_URL: `smtp://${LOOPBACK}:${smtp.getAddress().port}?ignoreTLS=true` },
    report: { Inbox: `http://${LOOPBACK}:${web} (sign-in codes arrive here, for any address)` },
    stop: () => maildev.stop(),
  };
}
