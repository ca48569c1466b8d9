import { AxiosError, create, isAxiosError, type AxiosInstance } from 'axios';

import { BackendFailure } from '@/core/account/BackendFailure';
import type { FailureKind, Lapse } from '@/types/account.types';

const TIMEOUT_MS = 10_000;

const KIND_BY_STATUS: Record<number, FailureKind> = {
  400: 'rejected',
  401: 'unauthorized',
  429: 'limited',
};

function kindOf({ response, code }: AxiosError): FailureKind {
  if (response) return KIND_BY_STATUS[response.status] ?? 'unavailable';
  return code === AxiosError.ETIMEDOUT ? 'slow' : 'unreachable';
}

/** The header's value. axios leaves out a header that is `false`. */
export const bearer = (token: string | null): string | false => token !== null && `Bearer ${token}`;

export function createBackendClient(
  baseURL: string,
  readToken: () => Promise<string | null>,
  onLapse: (lapse: Lapse) => void,
): AxiosInstance {
  const client = create({
    baseURL,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use(async (request) => {
    if (!baseURL) throw new BackendFailure('unreachable');
    request.headers.Authorization ??= bearer(await readToken());
    return request;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError<{ error?: string } | undefined>(error)) throw error;
    const kind = kindOf(error);
    const sent = error.config?.headers.Authorization;
    // A late refusal of an earlier token says nothing about the session that replaced it.
    if (kind === 'unauthorized' && sent && sent === bearer(await readToken())) {
      onLapse(error.response?.data?.error === 'account_deleted' ? 'deleted' : 'expired');
    }
    throw new BackendFailure(kind);
  });

  return client;
}
