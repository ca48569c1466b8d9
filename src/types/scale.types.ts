import type { Point } from './geometry.types';
import type { LengthUnit } from './units.types';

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

/** A tab of Set Scale. */
export type ScaleWay = ScaleMethod | 'check';

/** What the user has marked and typed on one tab. */
export interface ScaleEntry {
  marks: Point[];
  text: string;
  unit: LengthUnit;
}

export interface PrintedScale {
  /** Real length per length on the page. */
  ratio: number;
  /** The unit of the real length, where the scale names one. */
  unit: LengthUnit | null;
}
