import type { ImperialUnit, MetricUnit } from './units.types';

export type SnapStep = 15 | 30 | 45;

export interface Preferences {
  metricUnit: MetricUnit;
  imperialUnit: ImperialUnit;
  snapStepDeg: SnapStep;
  lastProjectId: string | null;
  snapToShapes: boolean;
  magnifier: boolean;
  hasSeenPanHint: boolean;
}
