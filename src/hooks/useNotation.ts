import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useWork } from '@/contexts/WorkContext';
import { unitsOf } from '@/core/units/projectUnits';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { Notation } from '@/types/units.types';

import { useAppSelector } from './useAppStore';

/** The open project's units and the device's decimal mark. */
export function useNotation(): Notation {
  const { decimalMark } = useServices().device;
  const { metric, imperial } = unitsOf(useWork().project, useAppSelector(selectPreferences));
  return useMemo(() => ({ metric, imperial, decimalMark }), [metric, imperial, decimalMark]);
}
