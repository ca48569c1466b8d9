import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';

import { ImageryFailure } from '@/core/basemap/ImageryFailure';

const TIMEOUT_MS = 10_000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Rejects with an `ImageryFailure` when a Wi-Fi network answers with its own sign-in page. */
export function createTileClient(defaults?: CreateAxiosDefaults): AxiosInstance {
  const client = create({ ...defaults, timeout: TIMEOUT_MS });
  client.interceptors.response.use(
    (response) => {
      const isPage = /^text\/html/i.test(String(response.headers['content-type']));
      if (isPage && response.status === 200) throw new ImageryFailure('captivePortal');
      return response;
    },
    (error: unknown) => {
      const status = isAxiosError(error) && error.response?.status;
      throw status === NETWORK_AUTHENTICATION_REQUIRED
        ? new ImageryFailure('captivePortal')
        : error;
    },
  );
  return client;
}
