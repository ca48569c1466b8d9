import { createHmac, createSecretKey, hash, randomBytes } from 'node:crypto';

/** A keyed hash, since a plain hash of a 6-digit code or an IP address is undone by trying them all. */
export type Hasher = (...parts: string[]) => Buffer;

export function createHasher(secret: string): Hasher {
  const key = createSecretKey(secret, 'utf8');
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest();
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A `randomToken` has 256 random bits, so its hash needs no key. */
export const hashSessionToken = (token: string): Buffer => hash('sha256', token, 'buffer');
