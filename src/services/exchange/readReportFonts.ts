import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { Asset } from 'expo-asset';

import type { ReportFonts } from '@/types/exchange.types';

/** The report is set in the font files that the screens already use. */
export async function readReportFonts(
  read: (uri: string) => Promise<Uint8Array>,
): Promise<ReportFonts> {
  const assets = await Asset.loadAsync([RobotoSlab_400Regular, RobotoSlab_700Bold]);
  const [regular, bold] = await Promise.all(
    assets.map(({ localUri, uri }) => read(localUri ?? uri)),
  );
  return { regular, bold };
}
