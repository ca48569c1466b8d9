import type { AccountServices } from '@/types/account.types';
import type { BaseServices } from '@/types/services.types';

export const createPhoneAccountServices = (_base: BaseServices): AccountServices => ({}); // SLOT
