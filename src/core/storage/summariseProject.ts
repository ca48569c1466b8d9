import { isCounted, measureSheet } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Project } from '@/types/drawing.types';
import type { ProjectSummary } from '@/types/storage.types';

/** A drawing that cannot be measured must still be saved. */
function measureTotalArea({ sheets }: Project): number | null {
  const scaledSheets = sheets.filter((sheet) => getSurface(sheet).hasScale);
  if (scaledSheets.length === 0) return null;
  try {
    return scaledSheets.reduce((total, sheet) => total + measureSheet(sheet).total, 0);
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

export function summariseProject(project: Project): ProjectSummary {
  const { id, ownerId, name, updatedAt, metricUnit, imperialUnit } = project;
  const [sheet] = project.sheets;
  const { source } = sheet;
  const scale = sheet.source === 'image' && sheet.scale ? { unit: sheet.scale.unit } : null;
  const totalArea = measureTotalArea(project);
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
