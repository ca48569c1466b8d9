import { useMemo } from 'react';

import { useWork } from '@/contexts/WorkContext';
import { resultsOf } from '@/core/results/resultsOf';
import type { Results } from '@/types/figures.types';

export function useResults(): Results {
  const { project } = useWork();
  return useMemo(() => resultsOf(project), [project]);
}
