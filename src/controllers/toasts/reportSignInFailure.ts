import { notify } from './notify';
import { failureKindOf } from '@/core/account/BackendFailure';
import type { FailureKind } from '@/types/account.types';

export const SLOW_SIGN_IN = 'Sign-in is taking too long. Check your connection and retry.';

const MESSAGES: Partial<Record<FailureKind, string>> = {
  slow: SLOW_SIGN_IN,
  unreachable: "Couldn't reach the sign-in service. Check your connection and try again.",
  unavailable: "Sign-in isn't available right now. Try again in a few minutes.",
  blocked: 'Your browser blocked the sign-in window. Allow pop-ups for Ambit and try again.',
};

export function reportSignInFailure(error: unknown): void {
  const kind = failureKindOf(error);
  if (kind === 'cancelled') return;
  notify((kind && MESSAGES[kind]) ?? "Couldn't finish signing in. Try again.", 'error');
}
