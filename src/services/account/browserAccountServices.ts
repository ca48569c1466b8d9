import type { AccountServices } from '@/types/account.types';
import type { BaseServices } from '@/types/services.types';

export const createBrowserAccountServices = (_base: BaseServices): AccountServices => ({}); // SLOT
