import type { Sheet } from '@/types/drawing.types';
import type {
  LayerResult,
  ProjectResults,
  SheetComparison,
  SheetResults,
} from '@/types/figures.types';

/** An item of the Results screen's virtualised list. */
export type ResultItem = { key: string } & (
  | { kind: 'heading' | 'subheading'; title: string }
  | { kind: 'sheet'; results: SheetResults }
  | { kind: 'comparison'; comparison: SheetComparison }
  | { kind: 'materials' | 'groups' | 'statistics' }
  | { kind: 'layer'; sheet: Sheet; result: LayerResult }
);

const createHeading = (title: string): ResultItem => ({ kind: 'heading', key: title, title });

/** Lists the sheets of `series` in its order, and then every other sheet. */
function listSheetItems(sheets: SheetResults[], series: SheetComparison[]): ResultItem[] {
  const comparedSheets = new Set(series.map(({ sheet }) => sheet));
  return [
    createHeading('Sheets'),
    ...series.map((comparison): ResultItem => ({
      kind: 'comparison',
      key: comparison.sheet.id,
      comparison,
    })),
    ...sheets
      .filter(({ sheet }) => !comparedSheets.has(sheet))
      .map((results): ResultItem => ({ kind: 'sheet', key: results.sheet.id, results })),
  ];
}

/** `series` is empty unless the sheets are being compared. */
export function listResultItems(
  { sheets, groups, statistics }: ProjectResults,
  series: SheetComparison[],
): ResultItem[] {
  const hasSeveralSheets = sheets.length > 1;
  const items = hasSeveralSheets ? listSheetItems(sheets, series) : [];
  items.push(createHeading('Materials'), { kind: 'materials', key: 'materials' });
  items.push(createHeading('Layers'), { kind: 'statistics', key: 'statistics' });
  if (statistics.count > 1 || groups.length > 0) items.push({ kind: 'groups', key: 'groups' });
  for (const { sheet, hasScale, rows } of sheets) {
    if (!hasScale || rows.length === 0) continue;
    if (hasSeveralSheets)
      items.push({ kind: 'subheading', key: `layers:${sheet.id}`, title: sheet.name });
    for (const result of rows) items.push({ kind: 'layer', key: result.layer.id, sheet, result });
  }
  return items;
}
