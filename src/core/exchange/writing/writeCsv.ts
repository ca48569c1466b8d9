import { unparse } from 'papaparse';

import { getSheetResults } from '@/core/results/getSheetResults';
import { CROSSING_WARNING } from '@/core/results/wording';
import { areaSymbol, lengthUnitOf, metresPer, squareMetresPer } from '@/core/units/convert';
import type { ExportJob } from '@/types/exchange.types';
import type { LayerResult } from '@/types/figures.types';

import { formatMaterialNames, kindOf, printable } from '../wording';

type Column = [
  heading: string,
  cellOf: (row: LayerResult, index: number) => string | number | null,
];
type Unit = { symbol: string; size: number };

/** Without this mark, Excel takes UTF-8 for a local encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** As many as a spreadsheet keeps. More would only show rounding, as in 2.0000000000000004. */
const DIGITS = 15;

const inUnits =
  (units: Unit[]) =>
  (caption: string, valueOf: (row: LayerResult) => number | null): Column[] =>
    units.map(({ symbol, size }) => [
      `${caption} (${symbol})`,
      (row) => {
        const value = valueOf(row);
        return value === null ? null : value / size;
      },
    ]);

/** A row for each layer. Only counted layers have a net area, so that column sums to the total. */
export function writeCsv({ project, sheet, notation }: ExportJob): string {
  const { metric, imperial, decimalMark } = notation;
  const { rows, hasScale } = getSheetResults(sheet, project.materials);
  const areas = inUnits(
    hasScale
      ? [metric, imperial].map((unit) => ({
          symbol: areaSymbol(unit),
          size: squareMetresPer(unit),
        }))
      : [{ symbol: 'px²', size: 1 }],
  );
  const lengths = inUnits(
    hasScale
      ? [metric, imperial].map((unit) => ({ symbol: lengthUnitOf(unit), size: metresPer(unit) }))
      : [{ symbol: 'px', size: 1 }],
  );

  const columns: Column[] = [
    ['No.', (_, index) => index + 1],
    ['Layer', ({ layer }) => printable(layer.name)],
    ['Type', ({ layer }) => kindOf(layer)],
    ['Visible', ({ layer }) => (layer.visible ? 'Yes' : 'No')],
    ['Material', ({ materials }) => formatMaterialNames(materials)],
    ...areas('Net area', ({ isCounted, net }) => (isCounted ? net : null)),
    ...areas('Gross area', ({ layer, gross }) => (layer.closed ? gross : null)),
    ...(sheet.source === 'map'
      ? areas('WGS84 net area', ({ isCounted, wgs84 }) => (isCounted ? wgs84 : null))
      : []),
    ...lengths('Perimeter', ({ perimeter }) => perimeter),
    ...lengths('Greatest width', ({ greatestWidth }) => greatestWidth),
    ['Circularity', ({ circularity }) => circularity],
    ['Warning', ({ crossesItself }) => (crossesItself ? CROSSING_WARNING : null)],
  ];

  const data = rows.map((row, index) =>
    columns.map(([, cellOf]) => {
      const cell = cellOf(row, index);
      if (typeof cell !== 'number') return cell;
      return String(Number(cell.toPrecision(DIGITS))).replace('.', decimalMark);
    }),
  );
  // Where the decimal mark is a comma, spreadsheets expect semicolons between cells.
  const options = { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: true };
  const fields = columns.map(([heading]) => heading);
  return `${BYTE_ORDER_MARK}${unparse({ fields, data }, options)}\r\n`;
}
