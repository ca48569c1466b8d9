import { formatSheetDate } from '@/core/sheets/sheetDate';
import type { SheetComparison, SheetResults } from '@/types/figures.types';
import type { DecimalMark } from '@/types/units.types';

const getChange = (area: number, baseline: number | undefined): number | null =>
  baseline ? area / baseline - 1 : null;

/** Returns the measured sheets as a series: by date if all have one, and otherwise in their order. */
export function compareSheets(sheets: readonly SheetResults[]): SheetComparison[] {
  const series = sheets.filter(({ hasScale, statistics }) => hasScale && statistics.count > 0);
  if (series.every(({ sheet }) => sheet.date !== null)) {
    series.sort((a, b) => Date.parse(a.sheet.date ?? '') - Date.parse(b.sheet.date ?? ''));
  }
  const areas = series.map(({ totals }) => totals.net);
  return series.map(({ sheet }, index) => ({
    sheet,
    area: areas[index],
    changeFromPrevious: getChange(areas[index], areas[index - 1]),
    changeFromFirst: index === 0 ? null : getChange(areas[index], areas[0]),
  }));
}

/** True if every entry has a date, and they are not all the same day. */
export const isTimeSeries = (series: readonly SheetComparison[]): boolean =>
  series.every(({ sheet }) => sheet.date !== null) &&
  series.some(({ sheet }) => sheet.date !== series[0].sheet.date);

/** Returns each entry's position from 0 to 1: by date in a time series, and otherwise evenly. */
export function getSeriesPositions(series: readonly SheetComparison[]): number[] {
  const values = isTimeSeries(series)
    ? series.map(({ sheet }) => Date.parse(sheet.date ?? ''))
    : [...series.keys()];
  const range = values[values.length - 1] - values[0];
  return values.map((value) => (range === 0 ? 0 : (value - values[0]) / range));
}

/** Names the first and the last entry: by date in a time series, and otherwise by sheet name. */
export const getSeriesEndLabels = (series: readonly SheetComparison[]): string[] =>
  [series[0], series[series.length - 1]].map(({ sheet }) =>
    sheet.date && isTimeSeries(series) ? formatSheetDate(sheet.date) : sheet.name,
  );

/** Formats `fraction` as a signed percentage, such as "−12.5%". */
export function formatChange(fraction: number, decimalMark: DecimalMark): string {
  const percent = Number((fraction * 100).toFixed(1));
  if (percent === 0) return '0%';
  return `${percent > 0 ? '+' : '−'}${String(Math.abs(percent)).replace('.', decimalMark)}%`;
}
