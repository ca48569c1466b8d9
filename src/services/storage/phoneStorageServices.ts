import type { StorageServices } from '@/types/storage.types';
import type { BaseServices } from '@/types/services.types';

export const createPhoneStorageServices = (_base: BaseServices): StorageServices => ({}); // SLOT
