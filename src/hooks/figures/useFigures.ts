import { useWork } from '@/contexts/WorkContext';
import { measureProject } from '@/core/measure/measureProject';
import type { ProjectFigures } from '@/types/figures.types';

/** The committed project's figures. They keep their identity until a layer or the scale changes. */
export const useFigures = (): ProjectFigures => measureProject(useWork().project);
