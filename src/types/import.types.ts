import type { Layer } from './drawing.types';
import type { LatLng } from './geometry.types';
import type { TaskContext } from './tasks.types';

/** The values of a shape's columns or properties, by heading. */
export type Attributes = Record<string, unknown>;

/** A layer as a file describes it, before it has ids. */
export interface FoundShape extends Pick<Layer, 'role' | 'closed'> {
  corners: LatLng[];
  /** From the default name column. Empty or absent where the file gives none. */
  name?: string;
  /** One of these, the name column, names the layer. */
  attributes?: Attributes;
  /** Tells apart the shapes of one feature, such as " 2" or " hole". */
  nameSuffix?: string;
  /** The KML folder, or the file in an archive. */
  folder?: string;
  /** `controls[i]` bends the segment that starts at corner `i`. */
  controls?: (LatLng | undefined)[];
  /** The one shape that this cut-out comes off. */
  cutFrom?: FoundShape;
  /** Only Ambit's own exports have these three. */
  takenOutOf?: FoundShape[];
  width?: number;
  slope?: number;
  color?: string;
  visible?: boolean;
}

export interface Findings {
  shapes: FoundShape[];
  /** What was left out, each as a phrase for the preview. */
  skipped: string[];
  /** The coordinate system that the shapes were converted from. */
  crsName?: string;
  /** The attribute that the shapes are named by. */
  nameColumn?: string;
}

/** `siteGrid` and `bearings` are valid measurements that have no position on the globe. */
export type ImportErrorKind = 'invalid' | 'siteGrid' | 'bearings';

export type ImportResult =
  | { ok: true; value: Findings }
  | {
      ok: false;
      reason: string;
      kind: ImportErrorKind;
      /** The decoded text, if `kind` is `siteGrid` or `bearings`. */
      surveyText?: string;
    };

export interface Question<Answer = unknown> {
  text: string;
  /** The likeliest first. */
  options: { label: string; detail?: string; answer: Answer }[];
}

/** Asks the user to resolve input that is ambiguous to a reader. */
export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer>;

export interface ReadContext extends TaskContext {
  ask: Ask;
}

/** A coordinate reference system other than WGS84 degrees. */
export interface Crs {
  name: string;
  isProjected: boolean;
  /** Takes the easting or longitude first, whatever axis order the system defines. */
  toLatLng(x: number, y: number): LatLng;
}

/** The form that every format but a list of corners is read into. */
export interface SourceFeature extends Pick<FoundShape, 'folder' | 'visible'> {
  attributes: Attributes;
  /** A GeoJSON geometry that has not been validated, or null. */
  geometry: unknown;
  crs?: Crs | null;
}

/** Gathers features from elements as they go by. Names come without their prefixes. */
export interface XmlReader {
  features: SourceFeature[];
  open(name: string, attributeText: string): void;
  close(name: string, text: string, parents: readonly string[]): void;
}

/** What the user has chosen in the preview. Shapes are given by their index. */
export interface ImportChoices {
  excluded: ReadonlySet<number>;
  /** Areas that come off the shape around them. */
  cutouts: ReadonlySet<number>;
  nameColumn?: string;
}

/** Findings made ready for the preview. The arrays are parallel to `shapes`. */
export interface PreparedImport extends Findings {
  layers: Layer[];
  /** For each area, the indices of the areas around it, the smallest first. */
  containers: number[][];
  nameColumns: string[];
}
