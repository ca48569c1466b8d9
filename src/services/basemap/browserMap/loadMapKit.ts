import axios from 'axios';
import { Asset } from 'expo-asset';
import type { Map } from 'maplibre-gl';

import hatchPicture from '@/assets/map/hatch.png';

/** metro.config.js copies it here. */
const WORKER_PATH = '/vendor/maplibre-gl-worker.mjs';

export interface MapKit {
  Map: typeof Map;
  hatch: ImageBitmap;
}

const download = async (url: string): Promise<Blob> =>
  (await axios.get<Blob>(url, { responseType: 'blob' })).data;

async function fetchMapKit(): Promise<MapKit> {
  const { Map, getVersion, setWorkerUrl } = await import('maplibre-gl');
  const [worker, hatch] = await Promise.all([
    download(`${WORKER_PATH}?v=${getVersion()}`),
    download(Asset.fromModule(hatchPicture).uri),
  ]);
  // Left to fetch its own worker, MapLibre would never recover from a dropped connection.
  setWorkerUrl(URL.createObjectURL(new Blob([worker], { type: 'text/javascript' })));
  return { Map, hatch: await createImageBitmap(hatch) };
}

let loading: Promise<MapKit> | undefined;

/** Loads all that a map needs when the first one is shown. After a failure, it tries again. */
export function loadMapKit(): Promise<MapKit> {
  loading ??= fetchMapKit().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
