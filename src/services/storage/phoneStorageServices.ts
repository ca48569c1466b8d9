import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from '@/core/storage/createQueue';
import type { BaseServices } from '@/types/services.types';
import type { StorageServices } from '@/types/storage.types';

import { onForegroundChange } from './appForeground';
import { createStorageScheduler } from './createStorageScheduler';

function onUncaughtError(listener: (error: Error) => void): () => void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) listener(error);
    // Reported as fatal, it would end the app and take a trial or an unsaved edit with it.
    report(error, false);
  });
  return () => ErrorUtils.setGlobalHandler(report);
}

export const createPhoneStorageServices = ({ device }: BaseServices): StorageServices => ({
  launchId: device.newId(),
  lifecycle: { onForegroundChange, onUncaughtError },
  storage: {
    read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
    write: (entries) => AsyncStorage.multiSet(entries),
    remove: (keys) => AsyncStorage.multiRemove(keys),
    keysUnder: async (prefix) =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    runExclusive: createQueue(),
    scheduler: createStorageScheduler((key) => AsyncStorage.getItem(key)),
  },
});
