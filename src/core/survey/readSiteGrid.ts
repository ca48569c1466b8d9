import { quote } from '@/core/exchange/reading/ImportError';
import { DELIMITERS, splitRows, type TextRow } from '@/core/exchange/reading/tables/textRows';
import { counted } from '@/core/exchange/wording';
import { multiply, subtract } from '@/core/geometry/vectors';
import { parseNumber } from '@/core/parsing/parseNumber';
import type { Point } from '@/types/geometry.types';
import type { Survey, SurveyOptions, SurveyRow, SurveyUnit } from '@/types/survey.types';
import type { DecimalMark } from '@/types/units.types';

import { DISTANCE_UNITS } from './surveyUnits';

const NORTHING_HEADING = /^(?:n|y|north(?:ing)?)(?![a-z])/i;
const EASTING_HEADING = /^(?:e|x|east(?:ing)?)(?![a-z])/i;
/** The delimiter and the columns are decided from this many rows. */
const SAMPLE_SIZE = 50;

interface Layout {
  /** The two coordinate columns, from left to right. */
  columns: number[];
  isNorthingFirst: boolean;
  header?: TextRow;
}

function readCell(cell: string | undefined, decimalMark: DecimalMark): number | null {
  const number = parseNumber(cell ?? '', decimalMark);
  return number.ok ? number.value : null;
}

/** Splits by the first delimiter that gives the most rows two numbers. */
function splitTable(text: string): { rows: TextRow[]; decimalMark: DecimalMark } {
  const tables = DELIMITERS.map((delimiter) => {
    const rows = splitRows(text, delimiter);
    const sample = rows.slice(0, SAMPLE_SIZE).map(({ cells }) => cells);
    const hasDecimalComma = sample
      .flat()
      .some((cell) => /^-?[\d. ]*\d,\d+$/.test(cell) && !/^-?\d{1,3},\d{3}$/.test(cell));
    const decimalMark: DecimalMark = hasDecimalComma ? ',' : '.';
    const score = sample.filter(
      (cells) => cells.filter((cell) => readCell(cell, decimalMark) !== null).length >= 2,
    ).length;
    return { rows, decimalMark, score };
  });
  return tables.reduce((best, table) => (table.score > best.score ? table : best));
}

function findHeaderLayout(rows: TextRow[]): Layout | null {
  for (const header of rows.slice(0, SAMPLE_SIZE)) {
    const northing = header.cells.findIndex((cell) => NORTHING_HEADING.test(cell));
    const easting = header.cells.findIndex((cell) => EASTING_HEADING.test(cell));
    if (northing < 0 || easting < 0) continue;
    const isNorthingFirst = northing < easting;
    return {
      columns: isNorthingFirst ? [northing, easting] : [easting, northing],
      isNorthingFirst,
      header,
    };
  }
  return null;
}

/** Without a header, a point number or name is followed by the northing, as in a PNEZD file. */
function inferLayout(rows: TextRow[], decimalMark: DecimalMark): Layout {
  const sample = rows
    .slice(0, SAMPLE_SIZE)
    .map(({ cells }) => cells)
    .filter((cells) => cells.filter((cell) => readCell(cell, decimalMark) !== null).length >= 2);
  const numericColumns = [...(sample.at(0) ?? []).keys()].filter(
    (column) =>
      sample.filter((cells) => readCell(cells[column], decimalMark) !== null).length * 2 >
      sample.length,
  );
  const firstValues = sample.map((cells) => readCell(cells[0], decimalMark) ?? NaN);
  const incrementCount = firstValues.filter(
    (value, index) => value === firstValues[index - 1] + 1,
  ).length;
  const isCounting = incrementCount * 2 >= sample.length - 1;
  const isWhole = sample.every((cells) => /^\d+$/.test(cells[0]));
  const precedesCoordinates =
    numericColumns.length >= 4 || sample.every((cells) => /[.,]/.test(cells[1]));
  const hasPointNumbers =
    numericColumns[0] === 0 &&
    numericColumns.length >= 3 &&
    (isCounting || (isWhole && precedesCoordinates));
  const columns = numericColumns.slice(hasPointNumbers ? 1 : 0).slice(0, 2);
  return { columns, isNorthingFirst: columns[0] > 0 };
}

function findStatedUnit(rows: TextRow[]): SurveyUnit | undefined {
  const text = rows
    .flatMap(({ cells }) => cells)
    .join(' ')
    .replaceAll('_', ' ');
  if (/\b(?:ft|feet|usft)\b/i.test(text)) return 'feet';
  return /\b(?:m|met(?:er|re)s)\b/i.test(text) ? 'metres' : undefined;
}

/** Reads the corners of one shape, in order, from local northings and eastings. */
export function readSiteGrid(text: string, options: SurveyOptions): Survey {
  const { rows: textRows, decimalMark } = splitTable(text);
  const layout = findHeaderLayout(textRows) ?? inferLayout(textRows, decimalMark);
  const { columns, header } = layout;
  const isNorthingFirst = options.isNorthingFirst ?? layout.isNorthingFirst;
  const [northingColumn, eastingColumn] = isNorthingFirst ? columns : [...columns].reverse();

  const points: Point[] = [];
  const titleRows = header ? [header] : [];
  const rows = textRows.flatMap((row): SurveyRow[] => {
    if (row === header) return [];
    const { cells, line } = row;
    const northing = readCell(cells[northingColumn], decimalMark);
    const easting = readCell(cells[eastingColumn], decimalMark);
    const isAboveHeader = header !== undefined && line < header.line;
    if (northing === null || easting === null || isAboveHeader) {
      const isTitle = isAboveHeader || (!header && points.length === 0 && northing === easting);
      if (isTitle) titleRows.push(row);
      const quoted = quote(cells.join(' '));
      return isTitle || !/\d/.test(cells.join())
        ? [{ status: 'unused', text: quoted, remark: 'Not a point.' }]
        : [
            {
              status: 'unreadable',
              text: quoted,
              remark: `Line ${line} needs a northing and an easting.`,
            },
          ];
    }
    points.push({ x: easting, y: -northing });
    return [{ status: 'used', text: `N ${cells[northingColumn]}, E ${cells[eastingColumn]}` }];
  });

  // A PNEZD file without a header comes from US survey software.
  const defaultUnit = !header && layout.isNorthingFirst ? 'feet' : 'metres';
  const unit = options.unit ?? findStatedUnit(titleRows) ?? defaultUnit;
  const survey: Survey = {
    kind: 'siteGrid',
    rows,
    outline: null,
    choices: { unit, isNorthingFirst },
    parcelCount: 1,
    isMetric: unit === 'metres',
  };
  if (points.length === 0) {
    return { ...survey, rows: [], choices: {}, problem: 'It holds no bearings and no coordinates' };
  }
  const unreadableCount = rows.filter(({ status }) => status === 'unreadable').length;
  if (unreadableCount > 0)
    return { ...survey, problem: `${counted(unreadableCount, 'line')} can’t be read` };

  const corners = points
    .filter(({ x, y }, index) => {
      const next = points[(index + 1) % points.length];
      return x !== next.x || y !== next.y;
    })
    .map((point) => multiply(subtract(point, points[0]), DISTANCE_UNITS[unit].metres));
  return { ...survey, outline: { corners, controls: [] } };
}
