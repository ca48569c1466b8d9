import { useOpenProject } from '@/contexts/EditorContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import type { Project } from '@/types/drawing.types';

type UnitChange = Partial<Pick<Project, 'metricUnit' | 'imperialUnit' | 'leadingSystem'>>;

interface ProjectUnits {
  usesDefaults: boolean;
  handleChange: (change: UnitChange) => void;
  handleReset: () => void;
}

export function useProjectUnits(): ProjectUnits {
  const dispatch = useAppDispatch();
  const { metricUnit, imperialUnit, leadingSystem } = useOpenProject();
  const handleChange = (change: UnitChange): void =>
    dispatch(editProject((project) => ({ ...project, ...change }), { keepRedo: true }));
  return {
    usesDefaults: metricUnit === null && imperialUnit === null && !leadingSystem,
    handleChange,
    handleReset: () => handleChange({ metricUnit: null, imperialUnit: null, leadingSystem: null }),
  };
}
