import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { User } from '@/types/account.types';

// These records outlast a sign-out, so they hold a digest instead of the address.
const KEY_PREFIX = 'account.owner.';

const digestEmail = (ownerId: string, email: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${ownerId} ${email}`);

/** Lets a later account with the same address reach the projects of `user`. It never rejects. */
export async function recordOwner({ id, email }: User): Promise<void> {
  try {
    await AsyncStorage.setItem(KEY_PREFIX + id, await digestEmail(id, email));
  } catch {
    // The next launch or sign-in writes it again.
  }
}

/** Null if the device has no record of `ownerId`. */
export async function matchOwnerEmail(ownerId: string, email: string): Promise<boolean | null> {
  const digest = await AsyncStorage.getItem(KEY_PREFIX + ownerId);
  return digest === null ? null : digest === (await digestEmail(ownerId, email));
}
