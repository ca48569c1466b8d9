import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { findFirstScale, getNotation } from '@/core/units/projectUnits';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { Notation } from '@/types/units.types';

import { useAppSelector } from './useAppStore';

/** The open project's units and the device's decimal mark. */
export function useNotation(): Notation {
  const project = useOpenProject();
  const { sheet } = useEditState();
  const { device } = useServices();
  // Set Scale's unit starts as metres in every region, and the scale then decides the system.
  const unitSystem = sheet.source === 'image' ? 'metric' : device.unitSystem;
  const scale = findFirstScale([sheet]) ?? findFirstScale(project.sheets);
  const { metric, imperial, leadingUnit, feetAndInches, decimalMark } = getNotation(
    { ...project, scale },
    useAppSelector(selectPreferences),
    { ...device, unitSystem },
  );
  return useMemo(
    () => ({ metric, imperial, leadingUnit, feetAndInches, decimalMark }),
    [metric, imperial, leadingUnit, feetAndInches, decimalMark],
  );
}
