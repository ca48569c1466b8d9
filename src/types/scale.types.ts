import type { ScaleMethod } from './drawing.types';
import type { Point } from './geometry.types';
import type { LengthUnit } from './units.types';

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
