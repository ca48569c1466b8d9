import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import { createQueue } from '@/core/storage/createQueue';
import { KEY_PREFIX } from '@/core/storage/keys';
import { preferencesSchema } from '@/core/storage/recordSchemas';
import { expectIntact } from '@/core/storage/UnreadableError';
import { preferencesSlice } from '@/store/preferences/preferencesSlice';
import type { Preferences } from '@/types/preferences.types';
import type { KeyValueStore, StorageServices } from '@/types/storage.types';

const VERSION = 1;

export const PREFERENCES_KEY = KEY_PREFIX + preferencesSlice.name;

/** redux-persist's form: each preference, and its own `_persist`, as JSON text. */
type Encoded = Record<string, string>;

/** Rejects unless what is stored can be used, and so may be written over. */
export async function readPreferences(storage: KeyValueStore): Promise<Encoded | null> {
  const [text] = await storage.read([PREFERENCES_KEY]);
  if (text === null) return null;
  const encoded: Encoded = JSON.parse(text);
  expectIntact(JSON.parse(encoded._persist).version === VERSION);
  preferencesSchema.validateSync(
    Object.fromEntries(Object.entries(encoded).map(([name, json]) => [name, JSON.parse(json)])),
  );
  return encoded;
}

/**
 * After a failed read, redux-persist writes the defaults over what is stored. This engine reads
 * before every write, and writes only what changed, which also keeps another tab's choices.
 */
function guardedEngine(services: StorageServices): Storage {
  const runExclusive = createQueue();
  let written: Encoded | null = null;
  return {
    async getItem() {
      const stored = await readPreferences(services.storage);
      return stored && JSON.stringify(stored);
    },
    setItem: (key, text: string) =>
      runExclusive(async () => {
        const next: Encoded = JSON.parse(text);
        // The first call only echoes the rehydrated state.
        const before = (written ??= next);
        const changes = Object.entries(next).filter(([name, json]) => json !== before[name]);
        if (changes.length === 0) return;
        const stored = (await readPreferences(services.storage)) ?? next;
        const merged = { ...stored, ...Object.fromEntries(changes) };
        await services.storage.write([[key, JSON.stringify(merged)]]);
        written = next;
      }),
    removeItem: (key) => services.storage.remove([key]),
  };
}

export const persistPreferences = (
  services: StorageServices,
  onWriteFailed: () => void,
): Reducer<Preferences> =>
  persistReducer(
    {
      key: preferencesSlice.name,
      keyPrefix: KEY_PREFIX,
      version: VERSION,
      // With a timeout, a slow read would count as nothing stored.
      timeout: 0,
      storage: guardedEngine(services),
      writeFailHandler: onWriteFailed,
    },
    preferencesSlice.reducer,
  ) as unknown as Reducer<Preferences>;
