import { getProfilePrefix } from '@/core/storage/keys';
import { profileSchema } from '@/core/storage/quoteSchemas';
import { decoded, faultOf } from '@/core/storage/UnreadableError';
import { expectKnownVersion, formatVersion } from '@/core/storage/versions';
import type { Profile } from '@/types/quote.types';
import type { KeyValueStore } from '@/types/storage.types';

import { EMPTY_PROFILE, type ProfileEdit } from './profileEdits';

/** In characters, nearly all of them ASCII. Android cannot read back a value of over 2 MB. */
const MAX_VALUE_LENGTH = 900_000;

const getKey = (ownerId: string): string => `${getProfilePrefix(ownerId)}current`;

/** Throws unless `value` is a valid profile. */
export const checkProfile = (value: unknown): Profile =>
  profileSchema.validateSync(value) as Profile;

function parseProfile(text: string | null): Profile {
  if (text === null) return EMPTY_PROFILE;
  return decoded(() => {
    const { version, profile } = JSON.parse(text) as { version: number; profile: unknown };
    expectKnownVersion(version);
    return checkProfile(profile);
  });
}

/** Rejects with an `UnreadableError` if the stored value is damaged or from a newer version. */
export async function readProfile(storage: KeyValueStore, ownerId: string): Promise<Profile> {
  const [text] = await storage.read([getKey(ownerId)]);
  return parseProfile(text);
}

/** Applies `edit` to the stored profile, which another tab may have changed. Requires the lock. */
export async function editStoredProfile(
  storage: KeyValueStore,
  ownerId: string,
  edit: ProfileEdit,
): Promise<Profile> {
  const [text] = await storage.read([getKey(ownerId)]);
  let stored = EMPTY_PROFILE;
  try {
    stored = parseProfile(text);
  } catch (error) {
    if (faultOf(error) !== 'damaged') throw error;
    // The damaged text is kept, and does not block every later save.
    await storage.write([[`${getProfilePrefix(ownerId)}damaged`, text ?? '']]);
  }
  const profile = checkProfile(edit(stored));
  const value = JSON.stringify({ version: formatVersion(), profile });
  if (value.length > MAX_VALUE_LENGTH) {
    throw new RangeError(`The profile's JSON is longer than ${MAX_VALUE_LENGTH} characters`);
  }
  await storage.write([[getKey(ownerId), value]]);
  return profile;
}

export async function removeProfile(storage: KeyValueStore, ownerId: string): Promise<void> {
  const keys = await storage.keysUnder(getProfilePrefix(ownerId));
  if (keys.length > 0) await storage.remove(keys);
}
