import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type React from 'react';

import type { MapSource } from './drawing.types';
import type { LatLng, Viewport } from './geometry.types';
import type { Signal } from './signal.types';
import type { BackdropProps } from './stage.types';

/** Degrees. `west` is greater than `east` across the 180th meridian. */
export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** What a map shows, and the level of the 256-point tiles that it shows it with. */
export interface MapArea {
  bounds: Bounds;
  center: LatLng;
  level: number;
}

export interface Imagery {
  /** With `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  /** Closer views stretch the tiles of this level. */
  deepestLevel: number;
  provider: string;
  credit: string;
}

export type ImageryProblem =
  'offline' | 'unkeyed' | 'refused' | 'limited' | 'unreachable' | 'captivePortal' | 'undrawable';

/** A provider of satellite tiles. Both calls reject with an `ImageryFailure`. */
export interface TileSource {
  describe(area: MapArea): Promise<Imagery>;
  /** Fetches one tile, to learn why a map's own requests fail. */
  probe(area: MapArea): Promise<void>;
}

export interface ImageryState {
  imagery: Imagery | null;
  /** Rises whenever the map must fetch its tiles anew. */
  edition: number;
  problem: ImageryProblem | null;
}

/** What only the map itself can know about the imagery. */
export interface MapReports {
  reportTileFailure(): void;
  reportGraphics(areWorking: boolean): void;
}

/** The imagery for one view, kept current for as long as anything subscribes. */
export type ImageryFeed = Signal<ImageryState> & MapReports;

/** Bottom first. */
export type SceneTier = 'imagery' | 'position' | 'resting' | 'focused';

export type SceneLayer =
  | RasterLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | CircleLayerSpecification;

/** A source and the layers that draw it. While its id stays, only its `data` may change. */
export interface ScenePart {
  id: string;
  tier: SceneTier;
  source:
    | { type: 'raster'; tiles: string[]; tileSize: number; maxzoom: number }
    | { type: 'geojson'; data: FeatureCollection; maxzoom: number; tolerance: number };
  layers: SceneLayer[];
}

export interface SceneViewProps extends BackdropProps {
  scene: readonly ScenePart[];
  /** Shown for as long as the map itself cannot draw. */
  fallback?: React.ReactNode;
  reports: MapReports;
}

export type FoundPlace = LatLng & Pick<MapSource, 'query' | 'formattedAddress'>;

export interface Fix extends LatLng {
  /** Metres, or null if the receiver does not say. */
  accuracy: number | null;
  /** Milliseconds since 1970. */
  takenAt: number;
}

export type LocationProblem = 'denied' | 'unavailable';

/** Asks for permission and reports fixes. Returns the way to stop. */
export type WatchLocation = (
  onFix: (fix: Fix) => void,
  onProblem: (problem: LocationProblem) => void,
) => () => void;

export interface Whereabouts {
  isOn: boolean;
  fix: Fix | null;
  problem: LocationProblem | null;
}

export interface Locator extends Signal<Whereabouts> {
  /** Starting again asks the receiver for a new fix. */
  start(): void;
  stop(): void;
}

export interface BasemapServices {
  /** A map that ignores touches and follows `live`. */
  SceneView: React.FC<SceneViewProps>;
  /** The same view always gets the same feed. */
  imageryOf(view: Signal<Viewport>): ImageryFeed;
  locator: Locator;
}
