import type { ExchangeServices } from '@/types/exchange.types';
import type { BaseServices } from '@/types/services.types';

export const createPhoneExchangeServices = (_base: BaseServices): ExchangeServices => ({}); // SLOT
