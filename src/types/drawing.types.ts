import type { Point, Position } from './geometry.types';
import type { Material } from './materials.types';
import type { ImageSource } from './pictures.types';
import type { ImperialUnit, LengthUnit, MetricUnit } from './units.types';

export type Vertex = Position & { id: string };

export interface Segment {
  fromId: string;
  toId: string;
  kind: 'line' | 'curve';
  /** The quadratic Bézier's control point. Only curves have one. */
  control?: Position;
  /** Metres. Set by typing a length, and cleared by whatever changes that length. */
  lockedLength: number | null;
}

/** An area counts, a cut-out comes off the areas that it overlaps, and a ruler stays open. */
export type LayerRole = 'area' | 'cutout' | 'ruler';

export interface Layer {
  id: string;
  name: string;
  color: string;
  visible: boolean;
  closed: boolean;
  role: LayerRole;
  /** The one layer that this cut-out comes off, or null for every layer. */
  cutFromId: string | null;
  materialId: string | null;
  vertices: Vertex[];
  /** `segments[i]` runs from `vertices[i]` to the next vertex, so an open layer has one fewer. */
  segments: Segment[];
}

export type ScaleMethod = 'line' | 'printed' | 'pixel' | 'straighten';

/** Every method is stored as a line of known length on the working picture. */
export interface Scale {
  method: ScaleMethod;
  p1: Point;
  p2: Point;
  knownLength: number;
  unit: LengthUnit;
  metersPerPixel: number;
}

export interface MapSource {
  centerLat: number;
  centerLng: number;
  zoom: number;
  query: string;
  formattedAddress: string | null;
}

export interface ImageGround {
  source: 'image';
  image: ImageSource;
  scale: Scale | null;
}

export interface MapGround {
  source: 'map';
  map: MapSource;
}

/** What a project is drawn on. */
export type Ground = ImageGround | MapGround;

interface Drawing {
  id: string;
  /** Null in a trial. */
  ownerId: string | null;
  name: string;
  createdAt: string;
  updatedAt: string;
  /** Bottom layer first. Never empty. */
  layers: Layer[];
  materials: Material[];
  /** Units picked for this project alone, or null to follow Settings. */
  metricUnit: MetricUnit | null;
  imperialUnit: ImperialUnit | null;
}

export type ImageProject = Drawing & ImageGround;
export type MapProject = Drawing & MapGround;

/** Immutable: an edit copies what it changes, and caches and the history rely on the rest. */
export type Project = ImageProject | MapProject;
