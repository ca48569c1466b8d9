import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  randomBytes,
} from 'node:crypto';

/** A keyed hash, since a plain hash of a 6-digit code or an IP address is undone by trying them all. */
export type Hasher = (...parts: string[]) => Buffer;

export function createHasher(secret: string): Hasher {
  const key = createSecretKey(secret, 'utf8');
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest();
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A `randomToken` has 256 random bits, so its hash needs no key. */
export const hashSessionToken = (token: string): Buffer => hash('sha256', token, 'buffer');

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function encryptText(text: string, key: Buffer): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decryptText(encrypted: Buffer, key: Buffer): string {
  const decipher = createDecipheriv(CIPHER, key, encrypted.subarray(0, IV_BYTES));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  const ciphertext = encrypted.subarray(IV_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
