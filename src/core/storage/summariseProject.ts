import { runSteps } from '@/core/tasks';
import { findFirstScale } from '@/core/units/projectUnits';
import type { Project } from '@/types/drawing.types';
import type { ProjectSummary, SheetSummary } from '@/types/storage.types';

import { createCover } from './createCover';
import { summariseSheetsInSteps } from './summariseSheets';

export function summariseProject(
  project: Project,
  sheetSummaries: SheetSummary[] = runSteps(summariseSheetsInSteps(project.sheets)),
): ProjectSummary {
  const { id, ownerId, name, sheets, updatedAt, metricUnit, imperialUnit, leadingSystem } = project;
  const areas = sheetSummaries.flatMap(({ area }) => area ?? []);
  const warnings = [...new Set(sheetSummaries.flatMap((sheet) => sheet.warnings))];
  const unscaled = sheetSummaries.filter((sheet) => sheet.area === null && sheet.hasCountedLayers);
  return {
    id,
    ownerId,
    name,
    source: sheets[0].source,
    updatedAt,
    metricUnit,
    imperialUnit,
    leadingSystem,
    scale: findFirstScale(sheets),
    totalArea: areas.length > 0 ? areas.reduce((sum, area) => sum + area) : null,
    ...(warnings.length > 0 && { warnings }),
    cover: createCover(project),
    ...(sheets.length > 1 && { sheetCounts: { total: sheets.length, unscaled: unscaled.length } }),
  };
}
