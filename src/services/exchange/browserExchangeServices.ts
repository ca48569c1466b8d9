import type { ExchangeServices } from '@/types/exchange.types';
import type { BaseServices } from '@/types/services.types';

export const createBrowserExchangeServices = (_base: BaseServices): ExchangeServices => ({}); // SLOT
