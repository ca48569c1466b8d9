import type { Feature, Geometry } from 'geojson';

import type { Layer, Project, Sheet } from './drawing.types';
import type { LatLng } from './geometry.types';
import type { PixelServices } from './pixels.types';
import type { Notation } from './units.types';

/** A layer as a file describes it, before it has ids. */
export interface FoundShape extends Pick<Layer, 'role' | 'closed'> {
  /** Empty where the file gives none. */
  name: string;
  corners: LatLng[];
  /** `controls[i]` bends the segment that starts at corner `i`. */
  controls?: (LatLng | undefined)[];
  /** The one shape that this cut-out comes off. */
  cutFrom?: FoundShape;
  color?: string;
  visible?: boolean;
}

export interface Findings {
  shapes: FoundShape[];
  /** What was left out, each as a phrase for the preview. */
  skipped: string[];
}

export interface Question<Answer = unknown> {
  text: string;
  options: { label: string; detail?: string; answer: Answer }[];
}

/** Puts a question to the user, where a reader would otherwise have to guess. */
export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer>;

/** KML and GPX are read into this form too. */
export type MapFeature = Feature<Geometry | null>;

/** Gathers features from elements as they go by. Names come without their prefixes. */
export interface XmlReader {
  features: MapFeature[];
  open(name: string, attributes: Record<string, string>, line: number): void;
  close(name: string, text: string, parents: readonly string[], line: number): void;
}

/** TrueType files. */
export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface ExchangeServices {
  readReportFonts(): Promise<ReportFonts>;
}

export interface ExportJob
  extends ExchangeServices, Pick<PixelServices, 'paintScene' | 'paintWords'> {
  project: Project;
  /** The active sheet, which the drawing formats export. */
  sheet: Sheet;
  notation: Notation;
  madeAt: Date;
}

/** Text is saved as UTF-8. */
export type Writer = (job: ExportJob) => string | Promise<Uint8Array>;
