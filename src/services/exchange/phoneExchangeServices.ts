import { TextDecoder } from '@exodus/bytes/encoding.js';
import { File } from 'expo-file-system';

import type { ExchangeServices } from '@/types/exchange.types';
import type { BaseServices } from '@/types/services.types';

import { readReportFonts } from './readReportFonts';

export function createPhoneExchangeServices(_base: BaseServices): ExchangeServices {
  // Expo's own decodes only UTF-8. Imported files and the font reader need the other encodings.
  globalThis.TextDecoder = TextDecoder;
  return { readReportFonts: () => readReportFonts((uri) => new File(uri).bytes()) };
}
