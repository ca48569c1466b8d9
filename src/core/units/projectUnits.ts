import { isImperial } from '@/constants/units';
import type { Project, Sheet } from '@/types/drawing.types';
import type { Preferences } from '@/types/preferences.types';
import type { DisplayUnit, LengthUnit, UnitPair } from '@/types/units.types';

/** The parts of a project that decide its units. */
export type UnitChoices = Pick<Project, 'metricUnit' | 'imperialUnit'> & {
  scale?: { unit: LengthUnit } | null;
};

/** Returns the scale of the first of `sheets` that has one. A grid's unit counts as its scale. */
export function findFirstScale(sheets: readonly Sheet[]): UnitChoices['scale'] {
  for (const sheet of sheets) {
    if (sheet.source === 'image' && sheet.scale) return sheet.scale;
    if (sheet.source === 'grid' && sheet.grid.unit) return { unit: sheet.grid.unit };
  }
  return null;
}

export function unitsOf(
  { metricUnit, imperialUnit, scale }: UnitChoices,
  preferences: Pick<Preferences, 'metricUnit' | 'imperialUnit'>,
): UnitPair {
  const microscopic = scale?.unit === 'nm' || scale?.unit === 'µm' ? scale.unit : null;
  return {
    metric: metricUnit ?? microscopic ?? preferences.metricUnit,
    imperial: imperialUnit ?? preferences.imperialUnit,
  };
}

/** The unit for places with room for only one: that of the system the user is working in. */
export function getLeadingUnit(choices: UnitChoices, units: UnitPair): DisplayUnit {
  const worksInImperial = choices.scale
    ? isImperial(choices.scale.unit)
    : choices.imperialUnit !== null && choices.metricUnit === null;
  return worksInImperial ? units.imperial : units.metric;
}
