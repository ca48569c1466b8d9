import { getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { BasemapServices } from '@/types/basemap.types';
import type { Device } from '@/types/device.types';

import { createGoogleTiles, type GoogleTileOptions } from './google/googleTiles';
import { createImageryFeeds } from './imageryFeeds';
import { createXyzTiles } from './xyzTiles';

/** The build's own XYZ imagery, or else Google's in this device's language and pixel density. */
export function createImagery(
  { extra, now, online }: Device,
  googleAccess: Pick<GoogleTileOptions, 'key' | 'headers'>,
): BasemapServices['imageryOf'] {
  if (extra.xyzTiles) return createImageryFeeds(createXyzTiles(extra.xyzTiles), online);
  const [{ languageTag, regionCode }] = getLocales();
  const tiles = createGoogleTiles({
    ...googleAccess,
    url: extra.tilesUrl,
    language: languageTag,
    // Google requires a country, which "en" and "es-419" do not name.
    region: regionCode?.length === 2 ? regionCode.toUpperCase() : 'US',
    highDpi: PixelRatio.get() > 1,
    now,
  });
  return createImageryFeeds(tiles, online);
}
