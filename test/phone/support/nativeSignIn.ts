// Mocks of the native modules that sign-in uses. Import this file first: the JavaScript of
// expo-auth-session, expo-web-browser, expo-linking and expo-secure-store then runs unmocked.
import { EventEmitter } from 'node:events';
import { AppState, Linking, Platform } from 'react-native';

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});

const systemEvents = new EventEmitter();

function addEventListener(type, listener) {
  systemEvents.on(type, listener);
  return { remove: () => systemEvents.off(type, listener) };
}

Object.assign(Linking, { addEventListener });
Object.assign(AppState, { addEventListener });

export const emitDeepLink = (url: string) => systemEvents.emit('url', { url });
const emitForeground = () => systemEvents.emit('change', 'active');

export const keychain = new Map<string, string>();

/** Receives each opened URL. Returns the URL that the page redirects to, or null if it is closed. */
export const visitPage = jest.fn<Promise<string | null>, [url: string]>();

export function removeSystemListeners() {
  systemEvents.removeAllListeners();
}

// iOS resolves when the browser closes.
const iosBrowser = {
  async openAuthSessionAsync(url: string) {
    const redirectUrl = await visitPage(url);
    return redirectUrl ? { type: 'success', url: redirectUrl } : { type: 'cancel' };
  },
  async openBrowserAsync(url: string) {
    await visitPage(url);
    return { type: 'cancel' };
  },
};

// Android resolves when the browser opens, and delivers the redirect as a deep link.
const androidBrowser = {
  async openBrowserAsync(url: string) {
    void visitPage(url).then((redirectUrl) => {
      if (redirectUrl) emitDeepLink(redirectUrl);
      emitForeground();
    });
    return { type: 'opened' };
  },
};

Object.assign(globalThis.expo.modules, {
  ExpoWebBrowser: Platform.OS === 'ios' ? iosBrowser : androidBrowser,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  },
});
