import type { AccountStore } from '../accounts/accountStore.js';
import type { MailedCodes } from '../accounts/mailedCodes.js';
import type { Sessions } from '../accounts/sessions.js';
import type { Geocoder } from '../geocoding/nominatim.js';
import type { Mailer } from '../mail/smtpMailer.js';
import type { Submissions } from '../pages/submissions.js';
import type { RateLimits } from '../rateLimits.js';
import type { Hasher } from '../secrets.js';
import type { ServerSettings } from '../settings.js';

/** What an entry point hands to the server. */
export interface Outside {
  mailer: Mailer;
  /** Null where address search is not set up. */
  geocoder: Geocoder | null;
  log: { write(line: string): unknown };
}

/** What the routes work with. */
export interface Context extends Outside {
  settings: ServerSettings;
  accounts: AccountStore;
  sessions: Sessions;
  codes: MailedCodes;
  limits: RateLimits;
  submissions: Submissions;
  hash: Hasher;
  pingDatabase(): Promise<unknown>;
}
