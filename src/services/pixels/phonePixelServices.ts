import { createWebViewCaller } from '@/services/bridge/webViewCaller';
import type { PixelServices } from '@/types/pixels.types';
import type { BaseServices } from '@/types/services.types';

import PixelHost from './PixelHost';
import { pixelServicesOver } from './pixelServices';

export const createPhonePixelServices = (base: BaseServices): PixelServices =>
  pixelServicesOver(createWebViewCaller(base, PixelHost));
