import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AccountServices } from '@/types/account.types';
import type { BaseServices } from '@/types/services.types';

import { createAccountServices } from './createAccountServices';
import { USER_KEY } from './sessionVault';
import { isBackFromSignIn, reserveWindow } from './signInWindow';

export const createBrowserAccountServices = ({ device }: BaseServices): AccountServices =>
  createAccountServices(device, {
    // A browser has no keychain. This is its localStorage, which only the app's origin can read.
    secrets: AsyncStorage,
    redirectUri: `${location.origin}/`,
    reserveWindow: () => reserveWindow(device.newId()),
    onLink(listener) {
      if (isBackFromSignIn()) {
        listener(location.href);
        history.replaceState(null, '', location.pathname);
      }
      return () => {};
    },
    onChangeElsewhere(listener) {
      const handleStorage = ({ key }: StorageEvent): void => {
        if (key === USER_KEY) listener();
      };
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  });
