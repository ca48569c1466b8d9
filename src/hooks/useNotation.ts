import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { findFirstScale, getLeadingUnit, unitsOf } from '@/core/units/projectUnits';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { Notation } from '@/types/units.types';

import { useAppSelector } from './useAppStore';

/** The open project's units and the device's decimal mark. */
export function useNotation(): Notation {
  const { decimalMark } = useServices().device;
  const { metricUnit, imperialUnit, sheets } = useOpenProject();
  const { sheet } = useEditState();
  const choices = {
    metricUnit,
    imperialUnit,
    scale: findFirstScale([sheet]) ?? findFirstScale(sheets),
  };
  const { metric, imperial } = unitsOf(choices, useAppSelector(selectPreferences));
  const leadingUnit = getLeadingUnit(choices, { metric, imperial });
  return useMemo(
    () => ({ metric, imperial, leadingUnit, decimalMark }),
    [metric, imperial, leadingUnit, decimalMark],
  );
}
