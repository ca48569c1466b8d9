import { isCounted, measureLayersInSteps } from '@/core/measure/measureLayers';
import { measureSheetInSteps } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import { runSteps } from '@/core/tasks';
import { findFirstScale } from '@/core/units/projectUnits';
import type { Project } from '@/types/drawing.types';
import type { ProjectSummary, ProjectWarning } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

import { createCover } from './createCover';

/** A larger sheet's overlap is reported only if it is cached, so that no save waits for it. */
const MAX_LAYERS_TO_INTERSECT = 200;

/** A drawing that cannot be measured must still be saved. */
function* measureProject({
  sheets,
}: Project): Steps<Pick<ProjectSummary, 'totalArea' | 'warnings'>> {
  const scaledSheets = sheets.filter((sheet) => getSurface(sheet).hasScale);
  if (scaledSheets.length === 0) return { totalArea: null };
  try {
    let totalArea = 0;
    const warnings = new Set<ProjectWarning>();
    for (const sheet of scaledSheets) {
      if (sheet.layers.length <= MAX_LAYERS_TO_INTERSECT) yield* measureSheetInSteps(sheet);
      const { total, measurements, figures } = yield* measureLayersInSteps(sheet);
      totalArea += total;
      if (measurements.some((each) => each.layer.visible && each.figures.crossesItself))
        warnings.add('crossing');
      if (figures && figures.overlap > 0) warnings.add('overlap');
    }
    return warnings.size > 0 ? { totalArea, warnings: [...warnings] } : { totalArea };
  } catch {
    return { totalArea: null };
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
  const scale = findFirstScale(project.sheets);
  return {
    id,
    ownerId,
    name,
    source,
    updatedAt,
    metricUnit,
    imperialUnit,
    leadingSystem: project.leadingSystem,
    scale,
    ...(yield* measureProject(project)),
    cover: createCover(project),
    ...countSheets(project),
  };
}

export const summariseProject = (project: Project): ProjectSummary =>
  runSteps(summariseProjectInSteps(project));
