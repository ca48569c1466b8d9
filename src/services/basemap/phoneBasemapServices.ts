import type { BasemapServices } from '@/types/basemap.types';
import type { BaseServices } from '@/types/services.types';

export const createPhoneBasemapServices = (_base: BaseServices): BasemapServices => ({}); // SLOT
