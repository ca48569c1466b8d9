import { isImperial } from '@/constants/units';
import type { Device } from '@/types/device.types';
import type { Project, Sheet } from '@/types/drawing.types';
import type { Preferences } from '@/types/preferences.types';
import type { MetricUnit, Notation, ScaleUnits, UnitSystem } from '@/types/units.types';

/** The parts of a project that decide its units. */
export type UnitChoices = Partial<
  Pick<Project, 'metricUnit' | 'imperialUnit' | 'leadingSystem'>
> & {
  scale?: ScaleUnits | null;
};

type UnitPreferences = Pick<
  Preferences,
  'metricUnit' | 'imperialUnit' | 'leadingSystem' | 'feetAndInches'
>;

/** Returns the scale of the first of `sheets` that has one. A grid's unit counts as its scale. */
export function findFirstScale(sheets: readonly Sheet[]): ScaleUnits | null {
  for (const sheet of sheets) {
    if (sheet.source === 'grid' && sheet.grid.unit) return { unit: sheet.grid.unit };
    if (sheet.source === 'image' && sheet.scale) {
      const { unit, metersPerPixel } = sheet.scale;
      return { unit, pictureWidth: sheet.image.widthPx * metersPerPixel };
    }
  }
  return null;
}

function getSmallScaleUnit({ unit, pictureWidth = Infinity }: ScaleUnits): MetricUnit | null {
  if (unit === 'nm' || unit === 'µm') return unit;
  return (unit === 'mm' || unit === 'cm') && pictureWidth < 1 ? unit : null;
}

/** A user who has picked a unit in only one system works in that system. */
function getCustomisedSystem(hasMetricUnit: boolean, hasImperialUnit: boolean): UnitSystem | null {
  if (hasMetricUnit === hasImperialUnit) return null;
  return hasMetricUnit ? 'metric' : 'imperial';
}

const findLeadingSystem = (choices: UnitChoices, preferences: UnitPreferences): UnitSystem | null =>
  choices.leadingSystem ??
  preferences.leadingSystem ??
  (choices.scale && (isImperial(choices.scale.unit) ? 'imperial' : 'metric')) ??
  getCustomisedSystem(Boolean(choices.metricUnit), Boolean(choices.imperialUnit)) ??
  getCustomisedSystem(preferences.metricUnit !== 'm', preferences.imperialUnit !== 'ft');

export function getNotation(
  choices: UnitChoices,
  preferences: UnitPreferences,
  { decimalMark, unitSystem }: Pick<Device, 'decimalMark' | 'unitSystem'>,
): Notation {
  const metric =
    choices.metricUnit ??
    (choices.scale && getSmallScaleUnit(choices.scale)) ??
    preferences.metricUnit;
  const imperial = choices.imperialUnit ?? preferences.imperialUnit;
  const leadingSystem = findLeadingSystem(choices, preferences) ?? unitSystem;
  const leadingUnit = leadingSystem === 'imperial' ? imperial : metric;
  return { metric, imperial, leadingUnit, feetAndInches: preferences.feetAndInches, decimalMark };
}
