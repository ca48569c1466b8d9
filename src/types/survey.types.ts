import type { Point } from './geometry.types';
import type { DecimalMark } from './units.types';

export type SurveyUnit = 'feet' | 'metres' | 'chains' | 'rods' | 'links';

/** The user's answers to what a text leaves open. */
export interface SurveyChoices {
  /** Of numbers that state no unit. */
  unit?: SurveyUnit;
  parcelIndex?: number;
  /** Applies the compass rule. */
  isAdjusted?: boolean;
  /** Reads 30.1510 as 30°15′10″. */
  hasPackedAngles?: boolean;
  isNorthingFirst?: boolean;
}

export interface SurveyOptions extends SurveyChoices {
  decimalMark: DecimalMark;
}

/** One call or point, as it was read. */
export interface SurveyRow {
  status: 'used' | 'unused' | 'unreadable';
  text: string;
  remark?: string;
}

/** A closed outline in metres, with y down. `controls[i]` bends the side from corner `i`. */
export interface SurveyOutline {
  corners: Point[];
  controls: (Point | undefined)[];
}

export interface Closure {
  /** Metres from the end of the last call to the start of the first. */
  error: number;
  /** The sum of the calls' lengths, in metres. */
  perimeter: number;
  /** How the outline was closed. */
  method: 'exact' | 'addedSide' | 'lastCall' | 'compassRule';
}

/** A deed or a site grid, as it was read. */
export interface Survey {
  kind: 'deed' | 'siteGrid';
  rows: SurveyRow[];
  /** Null if there is a `problem`. */
  outline: SurveyOutline | null;
  problem?: string;
  closure?: Closure;
  /** The value of each choice that applies to this text. */
  choices: SurveyChoices;
  parcelCount: number;
  isMetric: boolean;
  /** Such as "1.25 acres". */
  statedArea?: string;
}

/** A straight line, or a circular arc over that chord. */
export interface Course {
  /** Degrees clockwise from north. */
  azimuth: number;
  /** Metres. */
  chord: number;
  /** The arc's central angle in degrees: positive to the right, and 0 for a line. */
  delta: number;
}

export interface DeedCall {
  /** Normalised. */
  source: string;
  row: SurveyRow;
  /** Null unless the row's status is `used`. */
  course: Course | null;
  /** Null stands for a number without a unit. */
  units: (string | null)[];
}
