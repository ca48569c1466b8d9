import { OfflineManager } from '@maplibre/maplibre-react-native';

/** Enough for the last few views, which the stage and the loupe then share. */
const CACHE_BYTES = 16 * 1024 * 1024;

let isConfigured = false;

/**
 * MapLibre's cache honours `max-age` and `ETag`. Google forbids storing tiles beyond that, so it is
 * emptied once per launch. Call this from a mounted map: before that, Android's MapLibre may not be
 * initialised, and its `OfflineManager` throws.
 */
export function configureTileCache(): void {
  if (isConfigured) return;
  isConfigured = true;
  OfflineManager.clearAmbientCache()
    .then(() => OfflineManager.setMaximumAmbientCacheSize(CACHE_BYTES))
    .catch(() => (isConfigured = false));
}
