import { maybeCompleteAuthSession } from 'expo-web-browser';

import { BackendFailure } from '@/core/account/BackendFailure';
import { palette } from '@/theme';
import type { ReservedWindow } from '@/types/account.types';

/** Held by a tab for as long as it waits on its sign-in window. */
const LOCK = 'ambit-sign-in';

export const isBackFromSignIn = (): boolean => new URLSearchParams(location.search).has('state');

/** A browser opens a window only during a tap, which is over by the time the server has answered. */
export function reserveWindow(name: string): ReservedWindow {
  // PKCE and locks exist only on https and localhost.
  if (!isSecureContext) throw new BackendFailure('unavailable');
  const popup = window.open('', name, 'width=480,height=680');
  if (!popup) throw new BackendFailure('blocked');
  popup.document.documentElement.style.background = palette.navy;

  let unlock = (): void => {};
  const released = new Promise<void>((resolve) => (unlock = resolve));
  void navigator.locks.request(LOCK, { mode: 'shared' }, () => released);

  return {
    name,
    isClosed: () => popup.closed,
    release() {
      popup.close();
      unlock();
    },
  };
}

/**
 * Resolves when the app may start in this window. The sign-in window only hands its result to the
 * tab that opened it, which closes it. If that tab is gone, the window carries on as the app.
 */
export async function handOverSignIn(): Promise<void> {
  if (!isBackFromSignIn()) return;
  const { held = [] } = await navigator.locks.query();
  if (!held.some(({ name }) => name === LOCK)) return;
  maybeCompleteAuthSession();
  await navigator.locks.request(LOCK, () => {});
}
