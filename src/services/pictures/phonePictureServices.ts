import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

export const createPhonePictureServices = (_base: BaseServices): PictureServices => ({}); // SLOT
