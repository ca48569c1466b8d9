import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

export const createBrowserPictureServices = (_base: BaseServices): PictureServices => ({}); // SLOT
