import { useMemo } from 'react';

import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { getSheetResults } from '@/core/results/getSheetResults';
import type { Results } from '@/types/figures.types';

export function useResults(): Results {
  const { materials } = useOpenProject();
  const { sheet } = useEditState();
  return useMemo(() => getSheetResults(sheet, materials), [sheet, materials]);
}
