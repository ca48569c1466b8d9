import type React from 'react';

import type { AccountServices } from './account.types';
import type { BasemapServices } from './basemap.types';
import type { Device } from './device.types';
import type { ExchangeServices } from './exchange.types';
import type { FileServices } from './files.types';
import type { PictureServices } from './pictures.types';
import type { PixelServices } from './pixels.types';
import type { StorageServices } from './storage.types';

/** What each domain's services are built from. */
export interface BaseServices extends FileServices {
  device: Device;
  /** Web views that work for a phone's services. The root keeps them mounted out of sight. */
  hiddenViews: React.FC[];
}

export type Services = BaseServices &
  AccountServices &
  StorageServices &
  PictureServices &
  PixelServices &
  BasemapServices &
  ExchangeServices;
