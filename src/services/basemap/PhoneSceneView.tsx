import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  LogManager,
  Map,
  RasterSource,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import React, { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import hatchPicture from '@/assets/map/hatch.png';
import { BASE_STYLE, ceilingOf, CLOSEST_ZOOM, HATCH } from '@/core/basemap/baseStyle';
import { poseOf } from '@/core/basemap/mapArea';
import type { ScenePart, SceneViewProps } from '@/types/basemap.types';

import { configureTileCache } from './phoneTileCache';

const IMAGES = { [HATCH.id]: hatchPicture };

/** The stage takes the touches and shows the credits. */
const BARE = {
  dragPan: false,
  touchZoom: false,
  doubleTapZoom: false,
  doubleTapHoldZoom: false,
  touchRotate: false,
  touchPitch: false,
  attribution: false,
  logo: false,
  compass: false,
} as const;

const tileFailureListeners = new Set<() => void>();

// The log is the only place where MapLibre Native reports a failed tile.
LogManager.onLog(({ message }) => {
  const isTileFailure = message.includes('Failed to load tile');
  if (isTileFailure) tileFailureListeners.forEach((listener) => listener());
  return isTileFailure;
});

const Part = React.memo<{ part: ScenePart }>(function Part({ part: { id, tier, source, layers } }) {
  const drawn = layers.map((layer) => (
    <Layer key={layer.id} {...layer} beforeId={ceilingOf(tier)} />
  ));
  return source.type === 'raster' ? (
    <RasterSource id={id} tiles={source.tiles} tileSize={source.tileSize} maxzoom={source.maxzoom}>
      {drawn}
    </RasterSource>
  ) : (
    <GeoJSONSource id={id} data={source.data} tolerance={source.tolerance} maxzoom={source.maxzoom}>
      {drawn}
    </GeoJSONSource>
  );
});

export const PhoneSceneView: React.FC<SceneViewProps> = ({
  scene,
  live,
  inLoupe,
  reports: { reportTileFailure },
}) => {
  const camera = useRef<CameraRef>(null);
  const [opening] = useState(() => poseOf(live.get()));
  // The camera throws if it is moved before the map is ready.
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const follow = (): void => camera.current?.jumpTo(poseOf(live.get()));
    follow();
    return live.subscribe(follow);
  }, [isReady, live]);

  useEffect(() => {
    if (inLoupe) return;
    tileFailureListeners.add(reportTileFailure);
    return () => void tileFailureListeners.delete(reportTileFailure);
  }, [inLoupe, reportTileFailure]);

  return (
    <Map
      {...BARE}
      mapStyle={BASE_STYLE}
      // Android can clip and fade only a texture.
      androidView={inLoupe ? 'texture' : 'surface'}
      onDidFinishLoadingStyle={() => {
        configureTileCache();
        setReady(true);
      }}
      style={StyleSheet.absoluteFill}
    >
      <Camera ref={camera} initialViewState={opening} maxZoom={CLOSEST_ZOOM} />
      <Images images={IMAGES} />
      {scene.map((part) => (
        <Part key={part.id} part={part} />
      ))}
    </Map>
  );
};
