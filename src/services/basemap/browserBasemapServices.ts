import type { BasemapServices } from '@/types/basemap.types';
import type { BaseServices } from '@/types/services.types';

export const createBrowserBasemapServices = (_base: BaseServices): BasemapServices => ({}); // SLOT
