import type { FailureKind } from '@/types/account.types';

export class BackendFailure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind) {
    super(`The call to Ambit's server failed: ${kind}`);
    this.kind = kind;
  }
}

/** Null for an error that has nothing to do with the server. */
export const failureKindOf = (error: unknown): FailureKind | null =>
  error instanceof BackendFailure ? error.kind : null;
