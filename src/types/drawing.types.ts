import type { Constraint, LayerSketch } from './constraints.types';
import type { Box, Point, Position } from './geometry.types';
import type { Material, Omission } from './materials.types';
import type { ImageSource } from './pictures.types';
import type { Quote } from './quote.types';
import type { Scale } from './scale.types';
import type { ImperialUnit, LengthUnit, MetricUnit, UnitSystem } from './units.types';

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

/** What Auto outline records on a layer that it made. */
export interface LayerDetection {
  /** The point to outline again when a setting changes. Null once the outline is corrected. */
  seed: Point | null;
  sensitivity: number;
  /** The area that the drawing states, in m². */
  printedArea: number | null;
  /** The object continues beyond the picture, so statistics leave it out. */
  isCutByBorder: boolean;
}

export interface Layer {
  id: string;
  name: string;
  color: string;
  visible: boolean;
  closed: boolean;
  role: LayerRole;
  /** The one layer that this cut-out comes off, or null for every layer. */
  cutFromId: string | null;
  /** On an area or a path: the layers that lose the ground under it. It keeps its own area. */
  takenOutOfIds?: string[];
  /** Metres. It makes a ruler the centre line of a path, which has an area. */
  width?: number;
  /** Rise over run. Absent on a level layer. */
  slope?: number;
  groupId: string | null;
  materialIds: string[];
  /** At most one for each of `materialIds`. */
  omissions?: Omission[];
  /** Only on a layer that Auto outline made. */
  detection?: LayerDetection;
  /** Typed diagonals and angles. Edits may outdate them, so read them with `getConstraints`. */
  constraints?: Constraint[];
  sketch?: LayerSketch;
  vertices: Vertex[];
  /** `segments[i]` runs from `vertices[i]` to the next vertex, so an open layer has one fewer. */
  segments: Segment[];
}

/** A part of a picture that is drawn at another scale than the rest, such as a detail. */
export interface ScaleRegion {
  id: string;
  /** In pixels of the working picture. */
  box: Box;
  scale: Scale;
}

export interface MapSource {
  centerLat: number;
  centerLng: number;
  zoom: number;
  query: string;
  formattedAddress: string | null;
}

export interface ImageSheetSource {
  source: 'image';
  image: ImageSource;
  scale: Scale | null;
}

export interface MapSheetSource {
  source: 'map';
  map: MapSource;
}

/** A blank sheet with true scale. Its positions are centimetres, with y down and north up. */
export interface GridSheetSource {
  source: 'grid';
  /** `unit` picks the system that lengths are typed in. Null follows the project. */
  grid: { unit: LengthUnit | null };
}

/** What a sheet is drawn on. */
export type SheetSource = ImageSheetSource | MapSheetSource | GridSheetSource;

/** What a new sheet is made from. One without a `name` is numbered. */
export type SheetDraft = SheetSource & {
  name?: string;
  date?: string | null;
  fileName?: string | null;
};

interface SheetContent {
  id: string;
  name: string;
  /** The day that the picture was taken, as YYYY-MM-DD. */
  date: string | null;
  /** Bottom layer first. Never empty. */
  layers: Layer[];
}

export interface ImageSheet extends SheetContent, ImageSheetSource {
  /** Empty while `scale` is null. */
  scaleRegions: ScaleRegion[];
  /** True once the user has dismissed the notice that the page states other scales. */
  ignoresOtherScales?: boolean;
  /** The name of the picked file. */
  fileName: string | null;
  /** A small copy of the picture in the file store, or null until one is needed. */
  thumbnailUri: string | null;
}

export type MapSheet = SheetContent & MapSheetSource;

export type GridSheet = SheetContent & GridSheetSource;

/** One source with its scales and layers. Tools see only the active sheet. */
export type Sheet = ImageSheet | MapSheet | GridSheet;

/** A named set of layers, from any sheets, with a subtotal. */
export interface LayerGroup {
  id: string;
  name: string;
}

/** Immutable: an edit copies what it changes, and caches and the history rely on the rest. */
export interface Project {
  id: string;
  /** Null in a trial. */
  ownerId: string | null;
  name: string;
  createdAt: string;
  updatedAt: string;
  /** Never empty. */
  sheets: Sheet[];
  groups: LayerGroup[];
  materials: Material[];
  /** The ISO 4217 code of every price. Absent until a material or the quote is saved. */
  currency?: string;
  quote?: Quote;
  /** Units picked for this project alone, or null to follow Settings. */
  metricUnit: MetricUnit | null;
  imperialUnit: ImperialUnit | null;
  leadingSystem?: UnitSystem | null;
}
