import { isPath } from '@/core/drawing/layerKinds';
import { metresPerUnit } from '@/core/measure/outline';
import { getLayerWarnings } from '@/core/results/formatResults';
import { getSheetResultsInSteps } from '@/core/results/getSheetResults';
import { getCentroidInSteps, getShapeFiguresInSteps } from '@/core/results/shapeFigures';
import { formatLayerScale, formatTakenOutOf } from '@/core/results/wording';
import { chainSteps, scaleProgress } from '@/core/steps';
import { getSurface } from '@/core/surfaces/getSurface';
import { areaSymbol, lengthUnitOf, metresPer, squareMetresPer } from '@/core/units/convert';
import { getSlopeDegrees } from '@/core/units/formatSlope';
import type { Layer, Project, Sheet } from '@/types/drawing.types';
import type { ExportJob, Writer } from '@/types/exchange.types';
import type { LayerResult, ShapeFigures } from '@/types/figures.types';
import type { Position } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';
import type { DisplayUnit, Notation } from '@/types/units.types';

import { formatMaterialNames, kindOf, printable } from '../wording';
import { createCsvWriter, type CsvCell } from './createCsvWriter';
import { streamText, type WriteText } from './streamText';

interface CsvRow extends LayerResult, ShapeFigures {
  sheet: Sheet;
  hasScale: boolean;
  /** The layer's number on its sheet's drawing, from 1. */
  number: number;
  centroid: Position | null;
}

type Column = [heading: string, getCell: (row: CsvRow) => CsvCell];
type Unit = { symbol: string; size: number };

function* visitSheetRows(sheet: Sheet, project: Project, visit: (row: CsvRow) => void): Steps {
  const measuring = getSheetResultsInSteps(sheet, project.materials);
  const { rows, hasScale } = yield* scaleProgress(0, 0.1, measuring);
  function* visitRow(row: LayerResult, index: number): Steps {
    const figures = yield* getShapeFiguresInSteps(sheet, row.layer);
    const centroid = yield* getCentroidInSteps(sheet, row.layer);
    visit({ ...row, ...figures, sheet, hasScale, number: index + 1, centroid });
  }
  yield* scaleProgress(0.1, 1, chainSteps(rows, visitRow));
}

/** Returns a factory of one column for each of `units`, in which null stands for pixels. */
const createColumnFactory =
  (units: (DisplayUnit | null)[], describeUnit: (unit: DisplayUnit | null) => Unit) =>
  (caption: string, getValue: (row: CsvRow) => number | null): Column[] =>
    units.map((unit) => {
      const { symbol, size } = describeUnit(unit);
      const getCell = (row: CsvRow): number | null => {
        const value = row.hasScale === (unit !== null) ? getValue(row) : null;
        return value === null ? null : value / size;
      };
      return [`${caption} (${symbol})`, getCell];
    });

/** From the picture's top left corner, at the sheet's own scale. */
const getCentroidOffset = ({ centroid, sheet }: CsvRow, axis: 'x' | 'y'): number | null =>
  centroid && 'x' in centroid ? centroid[axis] * metresPerUnit(getSurface(sheet)) : null;

const getCentroidDegrees = ({ centroid }: CsvRow, axis: 'lat' | 'lng'): number | null =>
  centroid && 'lat' in centroid ? centroid[axis] : null;

const includeIf = (condition: boolean, ...columns: Column[]): Column[] =>
  condition ? columns : [];

/** Yields after each sheet, because reading its layers may parse them. */
function* listDrawnSheets({ sheets }: Project): Steps<Sheet[]> {
  const drawnSheets: Sheet[] = [];
  for (const sheet of sheets) {
    if (sheet.layers.some(({ vertices }) => vertices.length > 0)) drawnSheets.push(sheet);
    yield;
  }
  return drawnSheets;
}

function createColumns(
  project: Project,
  drawnSheets: Sheet[],
  { metric, imperial, decimalMark }: Notation,
): Column[] {
  const sheets = drawnSheets.length > 0 ? drawnSheets : project.sheets;
  const units = [
    ...(sheets.some((sheet) => getSurface(sheet).hasScale) ? [metric, imperial] : []),
    ...(sheets.some((sheet) => !getSurface(sheet).hasScale) ? [null] : []),
  ];
  const areas = createColumnFactory(units, (unit) =>
    unit ? { symbol: areaSymbol(unit), size: squareMetresPer(unit) } : { symbol: 'px²', size: 1 },
  );
  const lengths = createColumnFactory(units, (unit) =>
    unit ? { symbol: lengthUnitOf(unit), size: metresPer(unit) } : { symbol: 'px', size: 1 },
  );
  const hasMap = sheets.some(({ source }) => source === 'map');
  const hasLayer = (predicate: (layer: Layer) => unknown): boolean =>
    sheets.some(({ layers }) => layers.some(predicate));
  const groupNames = new Map<string | null, string>(
    project.groups.map(({ id, name }) => [id, printable(name)]),
  );

  return [
    ['Sheet', ({ sheet }) => printable(sheet.name)],
    ['File', ({ sheet }) => (sheet.source === 'image' ? printable(sheet.fileName ?? '') : null)],
    ['Date', ({ sheet }) => sheet.date],
    ['No.', ({ number }) => number],
    ['Layer', ({ layer }) => printable(layer.name)],
    ['Type', ({ layer }) => kindOf(layer)],
    ['Visible', ({ layer }) => (layer.visible ? 'Yes' : 'No')],
    ['Group', ({ layer }) => groupNames.get(layer.groupId) ?? null],
    ['Material', ({ materials }) => formatMaterialNames(materials)],
    ...areas('Net area', ({ isCounted, net }) => (isCounted ? net : null)),
    ...areas('Gross area', ({ layer, gross }) => (layer.closed || isPath(layer) ? gross : null)),
    ...includeIf(
      hasMap,
      ...areas('WGS84 net area', ({ isCounted, wgs84 }) => (isCounted ? wgs84 : null)),
    ),
    ...lengths('Perimeter', ({ edgeLength }) => edgeLength),
    ...includeIf(
      sheets.some(({ source }) => source !== 'map'),
      ...lengths('Centroid X', (row) => getCentroidOffset(row, 'x')),
      ...lengths('Centroid Y', (row) => getCentroidOffset(row, 'y')),
    ),
    ...includeIf(
      hasMap,
      ['Centroid latitude', (row) => getCentroidDegrees(row, 'lat')],
      ['Centroid longitude', (row) => getCentroidDegrees(row, 'lng')],
    ),
    ...lengths('Greatest width', ({ greatestWidth }) => greatestWidth),
    ['Circularity', ({ circularity }) => circularity],
    ...includeIf(
      sheets.some(({ layers }) =>
        layers.some(({ role, detection }) => role === 'cutout' && detection),
      ),
      [
        'Holes (%)',
        ({ isCounted, net, gross }) => (isCounted && gross > 0 ? 100 * (1 - net / gross) : null),
      ],
    ),
    ...includeIf(
      sheets.some(({ layers }) => layers.some(({ detection }) => detection?.isCutByBorder)),
      ['Cut by border', ({ layer }) => (layer.detection?.isCutByBorder ? 'Yes' : 'No')],
    ),
    ...includeIf(
      sheets.some((sheet) => sheet.source === 'image' && sheet.scaleRegions.length > 0),
      ['Scale', ({ sheet, layer }) => formatLayerScale(sheet, layer, decimalMark)],
    ),
    ...includeIf(
      hasLayer(({ role }) => role === 'cutout'),
      ...areas('Deducted', ({ layer, net }) =>
        layer.role === 'cutout' && layer.visible ? net : null,
      ),
    ),
    ...includeIf(
      hasLayer(({ takenOutOfIds }) => takenOutOfIds?.length),
      [
        'Taken out of',
        ({ sheet, layer }) => printable(formatTakenOutOf(layer, sheet.layers) ?? ''),
      ],
    ),
    ...includeIf(
      hasLayer(isPath),
      ...lengths('Path length', ({ layer, perimeter }) => (isPath(layer) ? perimeter : null)),
      ...lengths('Path width', ({ layer }) => layer.width ?? null),
    ),
    ...includeIf(
      hasLayer(({ slope }) => slope),
      [
        'Slope (°)',
        ({ isCounted, layer }) => (isCounted ? getSlopeDegrees(layer.slope ?? 0) : null),
      ],
      ...areas('Surface area', ({ isCounted, surface }) => (isCounted ? surface : null)),
    ),
    [
      'Warning',
      (row) => [...(row.hasScale ? [] : ['No scale']), ...getLayerWarnings(row)].join('. '),
    ],
  ];
}

function* writeRows({ project, notation }: ExportJob, write: WriteText): Steps {
  const columns = createColumns(project, yield* listDrawnSheets(project), notation);
  const writeCells = createCsvWriter(write, notation.decimalMark);
  writeCells(columns.map(([heading]) => heading));
  yield* chainSteps(project.sheets, (sheet) =>
    visitSheetRows(sheet, project, (row) => writeCells(columns.map(([, getCell]) => getCell(row)))),
  );
}

/** A row for each layer of each sheet. Only counted layers have a net area, so it sums to the total. */
export const writeCsv: Writer = async (job) => [
  streamText(job.task, (write) => writeRows(job, write)),
];
