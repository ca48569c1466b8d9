import type { StorageServices } from '@/types/storage.types';
import type { BaseServices } from '@/types/services.types';

export const createBrowserStorageServices = (_base: BaseServices): StorageServices => ({}); // SLOT
