import { addEventListener, getInitialURL } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { AccountServices } from '@/types/account.types';
import type { BaseServices } from '@/types/services.types';

import { createAccountServices } from './createAccountServices';

export const createPhoneAccountServices = ({ device }: BaseServices): AccountServices =>
  createAccountServices(device, {
    secrets: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    redirectUri: `${device.extra.appId}://signed-in`,
    onLink(listener) {
      void getInitialURL().then((url) => url && listener(url));
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  });
