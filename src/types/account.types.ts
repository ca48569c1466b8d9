export interface User {
  id: string;
  email: string;
  mode: 'trial' | 'account';
  signedInAt: string;
}

export interface Session {
  token: string;
  user: User;
}

/** Why the server no longer accepts a session. */
export type Lapse = 'expired' | 'deleted';

export type FailureKind =
  /** No answer within 10 seconds. */
  | 'slow'
  | 'unreachable'
  /** The server answered, but it or something behind it is down or not set up. */
  | 'unavailable'
  | 'unauthorized'
  | 'limited'
  /** The server refused what was sent, such as an overlong search. */
  | 'rejected'
  | 'cancelled'
  /** The browser would not open the sign-in window. */
  | 'blocked';

/** What happens to the session without a call from the screen in view. */
export type AccountEvent =
  | { type: 'lapsed'; lapse: Lapse }
  /** Another tab signed in or out, or a sign-in finished that began before a restart. */
  | { type: 'changed'; user: User | null }
  | { type: 'failed'; error: unknown };

export type HostedPage = 'account' | 'terms' | 'privacy';

/** How another account that has projects on this device relates to the signed-in user. */
export type OwnerRelation =
  /** It had the user's address. An address has one account, so this one was deleted. */
  | 'sameEmail'
  /** It was deleted, and the device has no record of its address. */
  | 'unattributed'
  | 'unrelated';

export interface Accounts {
  /** Who was signed in when the app last ran. It never waits on the network. */
  restore(): Promise<User | null>;
  /** Call it straight from a tap, or a browser blocks its window. Rejects with a `BackendFailure`. */
  signIn(): Promise<Session>;
  signOut(): Promise<void>;
  validate(): Promise<'ok' | 'expired' | 'offline'>;
  /** Returns the way to stop listening. */
  watch(listener: (event: AccountEvent) => void): () => void;
  openPage(page: HostedPage): Promise<void>;
  /** An owner that cannot be checked, as when offline, is `unrelated`. */
  getOwnerRelation(ownerId: string): Promise<OwnerRelation>;
}

export interface GeocodedPlace {
  formattedAddress: string;
  lat: number;
  lng: number;
  /** Whose data this is. Its licence requires that this is shown with the results. */
  credit: string;
}

export interface AccountServices {
  accounts: Accounts;
  /** Up to 5 places. Rejects with a `BackendFailure`. */
  geocode(q: string): Promise<GeocodedPlace[]>;
}

export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A browser window that is opened during the tap and given the hosted page later. */
export interface ReservedWindow {
  name: string;
  isClosed(): boolean;
  release(): void;
}

/** What signing in needs from a phone or a browser. Each `on…` returns the way to stop listening. */
export interface AccountPlatform {
  secrets: SecretStore;
  redirectUri: string;
  /** Reports the link that started the app, and any that arrives later. */
  onLink(listener: (url: string) => void): () => void;
  reserveWindow?(): ReservedWindow;
  onChangeElsewhere?(listener: () => void): () => void;
}
