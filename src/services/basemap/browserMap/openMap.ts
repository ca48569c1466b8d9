import type { GeoJSONSource, Map } from 'maplibre-gl';

import { BASE_STYLE, ceilingOf, CLOSEST_ZOOM, HATCH } from '@/core/basemap/baseStyle';
import type { ScenePart, SceneViewProps } from '@/types/basemap.types';

import { followViewport } from './followViewport';
import type { MapKit } from './loadMapKit';

/** Pixels per point in the sharpest tiles. A denser canvas would only cost time. */
const TILE_DENSITY = 2;

export type ShowScene = (scene: readonly ScenePart[]) => void;

interface MapOptions extends Omit<SceneViewProps, 'scene' | 'fallback'> {
  onReady: (showScene: ShowScene) => void;
  onLost: () => void;
}

/** An empty source would still send its tiles through the worker, and repaint the map for them. */
const hasContent = ({ source }: ScenePart): boolean =>
  source.type === 'raster' || source.data.features.length > 0;

function changeScene(map: Map, before: readonly ScenePart[], after: readonly ScenePart[]): void {
  for (const { id, layers } of before) {
    if (after.some((part) => part.id === id)) continue;
    layers.forEach((layer) => map.removeLayer(layer.id));
    map.removeSource(id);
  }
  for (const { id, tier, source, layers } of after) {
    const shown = before.find((part) => part.id === id);
    if (!shown) {
      map.addSource(id, source);
      layers.forEach((layer) => map.addLayer(layer, ceilingOf(tier)));
    } else if (source.type === 'geojson' && source !== shown.source) {
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
  }
}

/** Throws where there is no WebGL. Returns the way to close the map. */
export function openMap(
  { Map, hatch }: MapKit,
  container: HTMLElement,
  options: MapOptions,
): () => void {
  const { onReady, onLost, reports } = options;
  const map = new Map({
    container,
    style: BASE_STYLE,
    interactive: false,
    attributionControl: false,
    trackResize: false,
    fadeDuration: 0,
    // The loupe enlarges the stage's tiles three times, so they have under one pixel a point.
    pixelRatio: options.inLoupe ? 1 : Math.min(devicePixelRatio, TILE_DENSITY),
    maxZoom: CLOSEST_ZOOM,
    // The stage owns the camera. A map that corrected it would disagree with the finger.
    transformConstrain: (center, zoom) => ({ center, zoom }),
  });
  const stopFollowing = followViewport(map, options);
  let shown: readonly ScenePart[] = [];

  map.on('error', (event) => 'tile' in event && reports.reportTileFailure());
  map.on('webglcontextlost', onLost);
  map.on('load', () => {
    map.addImage(HATCH.id, hatch, { pixelRatio: hatch.width / HATCH.points });
    onReady((scene) => {
      const parts = scene.filter(hasContent);
      changeScene(map, shown, parts);
      shown = parts;
    });
  });

  return () => {
    stopFollowing();
    map.remove();
  };
}
