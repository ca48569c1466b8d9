import { getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { BasemapServices } from '@/types/basemap.types';
import type { Device } from '@/types/device.types';

import { createImageryFeeds } from '../imageryFeeds';
import { createGoogleTiles, type GoogleTileOptions } from './googleTiles';

/** Google's imagery in this device's language and pixel density. */
export function createGoogleImagery(
  { extra, now, online }: Device,
  access: Pick<GoogleTileOptions, 'key' | 'headers'>,
): BasemapServices['imageryOf'] {
  const [{ languageTag, regionCode }] = getLocales();
  const tiles = createGoogleTiles({
    ...access,
    url: extra.tilesUrl,
    language: languageTag,
    // Google requires a country, which "en" and "es-419" do not name.
    region: regionCode?.length === 2 ? regionCode.toUpperCase() : 'US',
    highDpi: PixelRatio.get() > 1,
    now,
  });
  return createImageryFeeds(tiles, online);
}
