import type { Box, Point, Size } from './geometry.types';
import type { LengthUnit } from './units.types';

export type ScaleMethod = 'line' | 'printed' | 'pixel' | 'straighten';

/** The rectangle that a photo was straightened by, as it was entered. */
export interface RectangleEntry {
  /** On the straightened picture. */
  corners: Point[];
  kind: 'A4' | 'Letter' | 'Bank card' | 'Other size';
  width: string;
  height: string;
  unit: LengthUnit;
  isSwapped: boolean;
}

/** Every method is stored as a line of known length on the working picture. */
export interface Scale {
  method: ScaleMethod;
  p1: Point;
  p2: Point;
  knownLength: number;
  unit: LengthUnit;
  metersPerPixel: number;
  /** The length or ratio as it was typed. Set Scale reopens with it. */
  text?: string;
  rectangle?: RectangleEntry;
}

/** A tab of Set Scale. */
export type ScaleWay = ScaleMethod | 'check';

/** What the user has marked and typed on one tab. */
export interface ScaleEntry {
  marks: Point[];
  text: string;
  unit: LengthUnit;
}

/** A standard paper size in metres, with the long side as `width`. */
export interface Paper extends Size {
  name: string;
}

export interface PrintedScale {
  /** Real length per length on the page. */
  ratio: number;
  /** The unit of the real length, where the scale names one. */
  unit: LengthUnit | null;
}

/** A part of a page for which the PDF's `/VP` entry states a scale. */
export interface MeasuredViewport extends PrintedScale {
  box: Box;
}

/** A scale that a page states. `ratio` allows for the page's size, and boxes are raster pixels. */
export interface FoundScale extends PrintedScale {
  /** `ratio` as a user would type it. */
  text: string;
  /** The words around its best-ranked statement, or null if only `/VP` states it. */
  context: string | null;
  /** The paper that the drawing was made for, if the page has another size. */
  originalPaper: string | null;
  /** Where it is printed. */
  notes: Box[];
  /** Where `/VP` says that it applies. */
  viewports: Box[];
}

export interface PageScales {
  /** The likeliest scale of the main drawing is first. */
  scales: FoundScale[];
  /** The page says "Not to scale" somewhere. */
  isNotToScale: boolean;
}
