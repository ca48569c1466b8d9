import type { ImperialUnit, MetricUnit, UnitSystem } from './units.types';

export type SnapStep = 15 | 30 | 45;

export interface Preferences {
  metricUnit: MetricUnit;
  imperialUnit: ImperialUnit;
  /** Null follows the scale's unit or the device's region. */
  leadingSystem: UnitSystem | null;
  feetAndInches: boolean;
  snapStepDeg: SnapStep;
  lastProjectId: string | null;
  snapToShapes: boolean;
  magnifier: boolean;
  hasSeenPanHint: boolean;
}
