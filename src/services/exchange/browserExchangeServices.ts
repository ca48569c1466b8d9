import { fetchBytes } from '@/services/files/fetchBytes';
import type { ExchangeServices } from '@/types/exchange.types';
import type { BaseServices } from '@/types/services.types';

import { readReportFonts } from './readReportFonts';

export function createBrowserExchangeServices(_base: BaseServices): ExchangeServices {
  // Prefetched, so that import works offline where no service worker has cached the parsers.
  import('@/core/exchange/textFormats').catch(() => null);
  return { readReportFonts: () => readReportFonts(fetchBytes) };
}
