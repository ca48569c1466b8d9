import type { PixelServices } from '@/types/pixels.types';
import type { BaseServices } from '@/types/services.types';

export const createPhonePixelServices = (_base: BaseServices): PixelServices => ({}); // SLOT
