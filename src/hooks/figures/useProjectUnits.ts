import { useOpenProject } from '@/contexts/EditorContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import type { Project } from '@/types/drawing.types';

type UnitChange = Partial<Pick<Project, 'metricUnit' | 'imperialUnit'>>;

interface ProjectUnits {
  usesDefaults: boolean;
  handleChange: (change: UnitChange) => void;
  handleReset: () => void;
}

export function useProjectUnits(): ProjectUnits {
  const dispatch = useAppDispatch();
  const { metricUnit, imperialUnit } = useOpenProject();
  const handleChange = (change: UnitChange): void =>
    dispatch(editProject((project) => ({ ...project, ...change })));
  return {
    usesDefaults: metricUnit === null && imperialUnit === null,
    handleChange,
    handleReset: () => handleChange({ metricUnit: null, imperialUnit: null }),
  };
}
