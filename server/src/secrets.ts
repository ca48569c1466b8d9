import { createHmac, createSecretKey, randomBytes } from 'node:crypto';

/** A keyed hash, since a plain hash of a 6-digit code or an IP address is undone by trying them all. */
export type Hasher = (...parts: string[]) => Buffer;

export function createHasher(secret: string): Hasher {
  const key = createSecretKey(secret, 'utf8');
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest();
}

export const randomToken = (): string => randomBytes(32).toString('base64url');
