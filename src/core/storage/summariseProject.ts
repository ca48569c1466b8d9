import { measureProject } from '@/core/measure/measureProject';
import type { Project } from '@/types/drawing.types';
import type { ProjectSummary } from '@/types/storage.types';

/** A drawing that cannot be measured must still be saved. */
function measureTotalArea(project: Project): number | null {
  try {
    return measureProject(project).total;
  } catch {
    return null;
  }
}

export function summariseProject(project: Project): ProjectSummary {
  const { id, ownerId, name, source, updatedAt, metricUnit, imperialUnit } = project;
  const scale = project.source === 'image' && project.scale ? { unit: project.scale.unit } : null;
  const totalArea = source === 'map' || scale ? measureTotalArea(project) : null;
  return { id, ownerId, name, source, updatedAt, metricUnit, imperialUnit, scale, totalArea };
}
