import { startApp } from '@/app/startApp';
import { createBrowserAccountServices } from '@/services/account/browserAccountServices';
import { handOverSignIn } from '@/services/account/signInWindow';
import { createBrowserBasemapServices } from '@/services/basemap/browserBasemapServices';
import { createBrowserDevice } from '@/services/device/browserDevice';
import { createBrowserExchangeServices } from '@/services/exchange/browserExchangeServices';
import { createBrowserFileServices } from '@/services/files/browserFileServices';
import { createBrowserPictureServices } from '@/services/pictures/browserPictureServices';
import { createBrowserPixelServices } from '@/services/pixels/browserPixelServices';
import { createBrowserStorageServices } from '@/services/storage/browserStorageServices';
import type { BaseServices } from '@/types/services.types';

// The sign-in window must not start a second app on the same storage.
void handOverSignIn().then(() => {
  const base: BaseServices = {
    device: createBrowserDevice(),
    hiddenViews: [],
    ...createBrowserFileServices(),
  };

  startApp({
    ...base,
    ...createBrowserAccountServices(base),
    ...createBrowserStorageServices(base),
    ...createBrowserPictureServices(base),
    ...createBrowserPixelServices(base),
    ...createBrowserBasemapServices(base),
    ...createBrowserExchangeServices(base),
  });

  // Where it is refused, as in a private window, the app only needs a connection to load.
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
});
