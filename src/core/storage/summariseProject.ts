import { isCounted, measureLayersInSteps } from '@/core/measure/measureLayers';
import { getSurface } from '@/core/surfaces/getSurface';
import { runSteps } from '@/core/tasks';
import type { Project } from '@/types/drawing.types';
import type { ProjectSummary } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

/** A drawing that cannot be measured must still be saved. */
function* measureTotalArea({ sheets }: Project): Steps<number | null> {
  const scaledSheets = sheets.filter((sheet) => getSurface(sheet).hasScale);
  if (scaledSheets.length === 0) return null;
  try {
    let totalArea = 0;
    for (const sheet of scaledSheets) totalArea += (yield* measureLayersInSteps(sheet)).total;
    return totalArea;
  } catch {
    return null;
  }
}

function countSheets({ sheets }: Project): Pick<ProjectSummary, 'sheetCounts'> {
  if (sheets.length === 1) return {};
  const unscaledSheets = sheets.filter(
    (sheet) => !getSurface(sheet).hasScale && sheet.layers.some(isCounted),
  );
  return { sheetCounts: { total: sheets.length, unscaled: unscaledSheets.length } };
}

export function* summariseProjectInSteps(project: Project): Steps<ProjectSummary> {
  const { id, ownerId, name, updatedAt, metricUnit, imperialUnit } = project;
  const [sheet] = project.sheets;
  const { source } = sheet;
  const scale = sheet.source === 'image' && sheet.scale ? { unit: sheet.scale.unit } : null;
  const totalArea = yield* measureTotalArea(project);
  return {
    id,
    ownerId,
    name,
    source,
    updatedAt,
    metricUnit,
    imperialUnit,
    scale,
    totalArea,
    ...countSheets(project),
  };
}

export const summariseProject = (project: Project): ProjectSummary =>
  runSteps(summariseProjectInSteps(project));
