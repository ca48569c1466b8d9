import type { ExchangeServices } from '@/types/exchange.types';
import type { BaseServices } from '@/types/services.types';

import { readReportFonts } from './readReportFonts';

const download = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export function createBrowserExchangeServices(_base: BaseServices): ExchangeServices {
  // Prefetched, so that import works offline where no service worker has cached the parsers.
  import('@/core/exchange/textFormats').catch(() => null);
  return { readReportFonts: () => readReportFonts(download) };
}
