import { openBrowserAsync } from 'expo-web-browser';

import { createBackendApi } from '@/api/backendApi';
import { createBackendClient } from '@/api/backendClient';
import { BackendFailure, failureKindOf } from '@/core/account/BackendFailure';
import { waitForDismissal } from '@/services/device/waitForDismissal';
import type {
  AccountEvent,
  AccountPlatform,
  Accounts,
  AccountServices,
  OwnerRelation,
} from '@/types/account.types';
import type { Device } from '@/types/device.types';

import { BROWSER_LOOK, createHostedSignIn } from './hostedSignIn';
import { matchOwnerEmail, recordOwner } from './ownerRecords';
import { createSessionVault } from './sessionVault';

export function createAccountServices(device: Device, platform: AccountPlatform): AccountServices {
  const listeners = new Set<(event: AccountEvent) => void>();
  const announce = (event: AccountEvent): void => listeners.forEach((listener) => listener(event));

  const { apiUrl } = device.extra;
  const vault = createSessionVault(platform.secrets);
  const api = createBackendApi(
    createBackendClient(apiUrl, vault.readToken, (lapse) => announce({ type: 'lapsed', lapse })),
  );
  const hosted = createHostedSignIn(platform, api, vault, device.now);

  let lastLink = '';
  function handleLink(url: string): void {
    // Redeeming a code twice would revoke the session that it gave.
    if (url === lastLink) return;
    lastLink = url;
    hosted.finishFrom(url).then(
      (session) => session && announce({ type: 'changed', user: session.user }),
      (error: unknown) => announce({ type: 'failed', error }),
    );
  }

  async function getOwnerRelation(ownerId: string): Promise<OwnerRelation> {
    const user = await vault.readUser();
    if (!user) return 'unrelated';
    const isSameEmail = await matchOwnerEmail(ownerId, user.email);
    if (isSameEmail !== null) return isSameEmail ? 'sameEmail' : 'unrelated';
    const account = await api.lookUpAccount(ownerId).catch(() => null);
    return account?.exists === false ? 'unattributed' : 'unrelated';
  }

  const accounts: Accounts = {
    async restore() {
      const user = await vault.readUser();
      // A session from version 1.0 has no owner record.
      if (user) void recordOwner(user);
      return user;
    },
    getOwnerRelation,
    signIn: hosted.prompt,
    async signOut() {
      const token = await vault.readToken();
      await vault.forget();
      // Signing out works offline too. Nobody holds the token then, and it runs out by itself.
      if (token) api.revoke(token).catch(() => null);
    },
    async validate() {
      if (!(await vault.readToken())) {
        announce({ type: 'lapsed', lapse: 'expired' });
        return 'expired';
      }
      return api.identify().then(
        () => 'ok',
        (error: unknown) => (failureKindOf(error) === 'unauthorized' ? 'expired' : 'offline'),
      );
    },
    watch(listener) {
      listeners.add(listener);
      const stopLinks = platform.onLink(handleLink);
      const stopTabs = platform.onChangeElsewhere?.(async () =>
        listener({ type: 'changed', user: await vault.readUser() }),
      );
      return () => {
        listeners.delete(listener);
        stopLinks();
        stopTabs?.();
      };
    },
    async openPage(page) {
      if (!apiUrl) throw new BackendFailure('unreachable');
      const user = page === 'account' ? await vault.readUser() : null;
      await openBrowserAsync(api.addressOf(`/${page}`, { user: user?.id }), BROWSER_LOOK);
      await waitForDismissal();
      // On iOS the app never left the foreground, so nothing else would notice a deletion.
      if (page === 'account') void accounts.validate();
    },
  };

  return { accounts, geocode: api.geocode };
}
