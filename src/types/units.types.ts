export type MetricLengthUnit = 'nm' | 'µm' | 'mm' | 'cm' | 'm' | 'km';
export type ImperialLengthUnit = 'in' | 'ft' | 'yd' | 'mi';
export type LengthUnit = MetricLengthUnit | ImperialLengthUnit;

export type MetricUnit = MetricLengthUnit | 'ha';
export type ImperialUnit = ImperialLengthUnit | 'acres';
export type DisplayUnit = MetricUnit | ImperialUnit;

export type UnitSystem = 'metric' | 'imperial';

export type DecimalMark = '.' | ',';

export interface UnitPair {
  metric: MetricUnit;
  imperial: ImperialUnit;
}

/** How figures are written for this user and project. */
export interface Notation extends UnitPair {
  /** The unit to use where only one fits. */
  leadingUnit: DisplayUnit;
  /** Writes lengths in feet as 10′-7″ instead of 10.58 ft. */
  feetAndInches?: boolean;
  decimalMark: DecimalMark;
}

/** `reason` is a sentence that is fit to show to the user. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; reason: string };

/** What a scale implies about the display units. */
export interface ScaleUnits {
  unit: LengthUnit;
  /** Metres. */
  pictureWidth?: number;
}
