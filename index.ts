// Hermes has no `crypto`, which uuid needs, so this import stays first.
import 'react-native-get-random-values';

import { startApp } from '@/app/startApp';
import { createPhoneAccountServices } from '@/services/account/phoneAccountServices';
import { createPhoneBasemapServices } from '@/services/basemap/phoneBasemapServices';
import { createPhoneDevice } from '@/services/device/phoneDevice';
import { createPhoneExchangeServices } from '@/services/exchange/phoneExchangeServices';
import { createPhoneFileServices } from '@/services/files/phoneFileServices';
import { createIncomingFiles } from '@/services/files/phoneIncomingFiles';
import { createPhonePictureServices } from '@/services/pictures/phonePictureServices';
import { createPhonePixelServices } from '@/services/pixels/phonePixelServices';
import { createPhoneStorageServices } from '@/services/storage/phoneStorageServices';
import type { BaseServices } from '@/types/services.types';

const base: BaseServices = {
  device: createPhoneDevice(),
  hiddenViews: [],
  ...createPhoneFileServices(),
  incomingFiles: createIncomingFiles(),
};

startApp({
  ...base,
  ...createPhoneAccountServices(base),
  ...createPhoneStorageServices(base),
  ...createPhonePictureServices(base),
  ...createPhonePixelServices(base),
  ...createPhoneBasemapServices(base),
  ...createPhoneExchangeServices(base),
});
