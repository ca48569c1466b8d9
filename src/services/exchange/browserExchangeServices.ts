import type { ExchangeServices } from '@/types/exchange.types';
import type { BaseServices } from '@/types/services.types';

import { readReportFonts } from './readReportFonts';

const download = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const createBrowserExchangeServices = (_base: BaseServices): ExchangeServices => ({
  readReportFonts: () => readReportFonts(download),
});
