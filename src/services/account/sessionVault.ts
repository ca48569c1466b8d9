import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecretStore, Session, User } from '@/types/account.types';

import { recordOwner } from './ownerRecords';

export const USER_KEY = 'account.user';
const TOKEN_KEY = 'account.token';
const ATTEMPT_KEY = 'account.attempt';

/** A sign-in that has begun. It is stored because the app may be killed before it ends. */
export interface Attempt {
  state: string;
  codeVerifier: string;
  codeChallenge: string;
  openedAt: number;
}

export interface SessionVault {
  readUser(): Promise<User | null>;
  readToken(): Promise<string | null>;
  keep(session: Session): Promise<void>;
  forget(): Promise<void>;
  readAttempt(): Promise<Attempt | null>;
  keepAttempt(attempt: Attempt): Promise<void>;
  forgetAttempt(): Promise<void>;
}

/** Signing in again replaces any of these, so one that cannot be read counts as missing. */
const load = <Value>(store: SecretStore, key: string): Promise<Value | null> =>
  store
    .getItem(key)
    .then((text): Value | null => JSON.parse(text ?? 'null'))
    .catch(() => null);

const save = (store: SecretStore, key: string, value: unknown): Promise<void> =>
  store.setItem(key, JSON.stringify(value));

/**
 * The user record decides who is signed in, and lives apart from the token: the iOS keychain
 * outlives an uninstall, and a fresh install must start signed out.
 */
export const createSessionVault = (secrets: SecretStore): SessionVault => ({
  readUser: () => load(AsyncStorage, USER_KEY),
  readToken: async () => ((await load(AsyncStorage, USER_KEY)) ? load(secrets, TOKEN_KEY) : null),
  async keep({ token, user }) {
    await recordOwner(user);
    await save(secrets, TOKEN_KEY, token);
    await save(AsyncStorage, USER_KEY, user);
  },
  async forget() {
    await secrets.removeItem(TOKEN_KEY);
    await AsyncStorage.removeItem(USER_KEY);
  },
  readAttempt: () => load(secrets, ATTEMPT_KEY),
  keepAttempt: (attempt) => save(secrets, ATTEMPT_KEY, attempt),
  forgetAttempt: () => secrets.removeItem(ATTEMPT_KEY),
});
