import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';

import { CLIENT_ID, type BackendApi } from '@/api/backendApi';
import { BackendFailure } from '@/core/account/BackendFailure';
import { palette } from '@/theme';
import type { AccountPlatform, Session } from '@/types/account.types';

import type { Attempt, SessionVault } from './sessionVault';

const ATTEMPT_LIFE_MS = 60 * 60 * 1000;

export const BROWSER_LOOK = { toolbarColor: palette.navy, controlsColor: palette.sky } as const;

export interface HostedSignIn {
  prompt(): Promise<Session>;
  /** Ends a sign-in that began before the app was killed. Null if the link is about something else. */
  finishFrom(url: string): Promise<Session | null>;
}

export function createHostedSignIn(
  { redirectUri, reserveWindow }: AccountPlatform,
  api: BackendApi,
  vault: SessionVault,
  now: () => Date,
): HostedSignIn {
  const discovery = { authorizationEndpoint: api.addressOf('/authorize') };
  let prompting: Promise<Session> | null = null;

  async function openAttempt(): Promise<Attempt | null> {
    const attempt = await vault.readAttempt();
    return attempt && now().getTime() - attempt.openedAt < ATTEMPT_LIFE_MS ? attempt : null;
  }

  /** Given an earlier attempt, the hosted page goes straight back to asking for its code. */
  function requestFor(attempt: Attempt | null): AuthRequest {
    const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, state: attempt?.state });
    request.codeVerifier = attempt?.codeVerifier;
    request.codeChallenge = attempt?.codeChallenge;
    return request;
  }

  async function redeem(result: AuthSessionResult, codeVerifier: string): Promise<Session> {
    if (result.type !== 'success') {
      throw new BackendFailure(result.type === 'error' ? 'rejected' : 'cancelled');
    }
    await vault.forgetAttempt();
    const { access_token: token, user } = await api.redeem({
      code: result.params.code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    const signedInAt = now().toISOString();
    const session: Session = { token, user: { ...user, mode: 'account', signedInAt } };
    await vault.keep(session);
    return session;
  }

  async function showPage(): Promise<Session> {
    const reserved = reserveWindow?.();
    try {
      await api.checkHealth();
      const request = requestFor(await openAttempt());
      await request.makeAuthUrlAsync(discovery);
      const { state, codeVerifier = '', codeChallenge = '' } = request;
      await vault.keepAttempt({ state, codeVerifier, codeChallenge, openedAt: now().getTime() });
      if (reserved?.isClosed()) throw new BackendFailure('cancelled');
      const result = await request.promptAsync(discovery, {
        ...BROWSER_LOOK,
        windowName: reserved?.name,
        // The page sets no cookie, so iOS need not ask to share Safari's.
        preferEphemeralSession: true,
      });
      return await redeem(result, codeVerifier);
    } finally {
      reserved?.release();
    }
  }

  return {
    prompt: () => (prompting ??= showPage().finally(() => (prompting = null))),
    async finishFrom(url) {
      // On Android an open prompt hears the same link, and it goes first.
      await prompting?.catch(() => null);
      const attempt = await openAttempt();
      if (!attempt || !url.startsWith(redirectUri)) return null;
      const result = requestFor(attempt).parseReturnUrl(url);
      return result.type === 'success' ? redeem(result, attempt.codeVerifier) : null;
    },
  };
}
