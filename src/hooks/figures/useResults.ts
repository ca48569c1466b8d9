import { useMemo } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { getProjectResults } from '@/core/results/getProjectResults';
import type { ProjectResults } from '@/types/figures.types';

export function useResults(): ProjectResults {
  const project = useOpenProject();
  return useMemo(() => getProjectResults(project), [project]);
}
