import { getQuantities } from '@/core/materials/getQuantities';
import { chainSteps } from '@/core/steps';
import { runSteps } from '@/core/tasks';
import type { LayerGroup, Project } from '@/types/drawing.types';
import type { GroupResult, LayerResult, ProjectResults, Totals } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';

import { getSheetResultsInSteps } from './getSheetResults';
import { getStatistics, sumOf } from './statisticsOf';

/** Layers overlap only within a sheet, so the covered areas add up like the others. */
const sumTotals = (subtotals: readonly Totals[]): Totals => ({
  net: sumOf(subtotals, ({ net }) => net),
  gross: sumOf(subtotals, ({ gross }) => gross),
  surface: sumOf(subtotals, ({ surface }) => surface),
  overlap: sumOf(subtotals, ({ overlap }) => overlap),
  perimeter: sumOf(subtotals, ({ perimeter }) => perimeter),
  covers: subtotals.some(({ covers }) => covers !== null)
    ? sumOf(subtotals, ({ covers, net }) => covers ?? net)
    : null,
});

function getGroupResults(
  groups: readonly LayerGroup[],
  rows: readonly LayerResult[],
): GroupResult[] {
  const results = new Map<string | null, GroupResult>(
    groups.map((group) => [group.id, { group, layerCount: 0, net: 0 }]),
  );
  for (const { layer, net } of rows) {
    const result = results.get(layer.groupId);
    if (!result) continue;
    result.layerCount += 1;
    result.net += net;
  }
  return [...results.values()];
}

/** Returns what the Results screen, the report and the CSV show, except for `ShapeFigures`. */
export function* getProjectResultsInSteps(project: Project): Steps<ProjectResults> {
  const sheets = yield* chainSteps(project.sheets, (sheet) =>
    getSheetResultsInSteps(sheet, project.materials),
  );
  const scaledSheets = sheets.filter(({ hasScale }) => hasScale);
  const countedRows = scaledSheets.flatMap(({ rows }) => rows.filter((row) => row.isCounted));
  return {
    sheets,
    hasScale: scaledSheets.length > 0,
    unscaledSheets: sheets
      .filter(({ hasScale, rows }) => !hasScale && rows.length > 0)
      .map(({ sheet }) => sheet),
    totals: sumTotals(scaledSheets.map(({ totals }) => totals)),
    statistics: getStatistics(countedRows),
    groups: getGroupResults(project.groups, countedRows),
    materials: getQuantities(project, scaledSheets),
    currency: project.currency,
  };
}

export const getProjectResults = (project: Project): ProjectResults =>
  runSteps(getProjectResultsInSteps(project));
