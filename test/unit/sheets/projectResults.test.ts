import { parse as parseCsv } from 'csv-parse/sync';
import { polygonArea } from 'd3-polygon';
import DxfParser from 'dxf-parser';

import { deleteGroup, saveGroup } from '@/core/drawing/groupEdits';
import { layOutReport } from '@/core/exchange/report/layOutReport';
import { compareSheets, formatChange, getSeriesPositions } from '@/core/results/compareSheets';
import { getTotalWarnings } from '@/core/results/formatResults';
import { getProjectResults } from '@/core/results/getProjectResults';
import { runSteps } from '@/core/tasks';

import { createExportJob, exportedText } from '../../support/exports';
import {
  createImageSheet,
  createMapSheet,
  createTestProject,
  layerOf,
  places,
  points,
  rectangle,
} from '../../support/projects';
import { createSquare, createTwoScaleSheet } from '../../support/scaleRegions';

const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;
const FLOORING = {
  id: 'oak',
  name: 'Oak',
  wastePercent: 0,
  depth: null,
  unit: 'm²',
  packSize: 4,
  price: 50,
};

/** A sheet with one room that is 1 m deep. */
const createFloor = (name: string, area: number, fields = {}) => ({
  ...createImageSheet([layerOf(rectangle(0, 0, area * 100, 100), { materialIds: ['oak'] })]),
  name,
  ...fields,
});

const createProjectWith = (sheets) =>
  createTestProject(sheets[0], { sheets, materials: [FLOORING] });

const createHouse = () =>
  createProjectWith([createFloor('Ground', 9), createFloor('First', 5), createFloor('Attic', 1)]);

async function readCsvRows(project) {
  const text = await exportedText('csv', project.sheets[0], { project });
  return parseCsv<Record<string, string>>(text, { bom: true, columns: true });
}

function readReportPages(project) {
  const { pages } = runSteps(layOutReport(createExportJob(project.sheets[0], { project })));
  return pages.map(({ marks }) => marks.flatMap((mark) => mark.text ?? []).join('|'));
}

describe('a three-floor house', () => {
  test('has three subtotals and their sum', () => {
    const { sheets, totals } = getProjectResults(createHouse());
    expect(sheets.map((sheet) => sheet.totals.net)).toEqual([9, 5, 1]);
    expect(totals.net).toBe(15);
  });

  test('has no overlap between floors that share coordinates', () => {
    expect(getProjectResults(createHouse()).totals.covers).toBeNull();
  });

  test('orders 4 packs, where rounding on each floor would order 6', () => {
    expect(getProjectResults(createHouse()).materials).toMatchObject([{ packs: 4, cost: 200 }]);
  });

  test('has one report, with a summary and a page for each floor', () => {
    const [summary, ...floors] = readReportPages(createHouse());
    expect(summary).toMatch(
      /Ground\|1 area\|9 m².*First.*5 m².*Attic.*1 m².*Total\|3 areas\|15 m².*4 packs/,
    );
    expect(floors.map((page) => page.split('|')[0])).toEqual(['Ground', 'First', 'Attic']);
  });
});

describe('a sheet without a scale', () => {
  const project = createProjectWith([
    createFloor('Ground', 9),
    createFloor('Cellar', 5, { scale: null }),
  ]);

  test('is left out of the total and the order', () => {
    expect(getProjectResults(project)).toMatchObject({
      totals: { net: 9 },
      materials: [{ packs: 3 }],
    });
  });

  test('is named on Results', () => {
    expect(getTotalWarnings(getProjectResults(project))).toEqual([
      'No scale, so not in the total: Cellar',
    ]);
  });

  test('is named in the report', () => {
    expect(readReportPages(project)[0]).toContain('Cellar|No scale, so not counted');
  });

  test('has its CSV figures in separate pixel columns', async () => {
    expect(await readCsvRows(project)).toMatchObject([
      { 'Net area (m²)': '9', 'Net area (px²)': '', Warning: '' },
      { 'Net area (m²)': '', 'Net area (px²)': '50000', Warning: 'No scale' },
    ]);
  });
});

describe('a group', () => {
  const house = createHouse();
  const layerIds = new Set([house.sheets[0].layers[0].id, house.sheets[2].layers[0].id]);
  const grouped = saveGroup({ id: 'wet', name: 'Wet rooms' }, layerIds)(house);

  test('sums its layers across sheets', () => {
    expect(getProjectResults(grouped).groups).toMatchObject([{ layerCount: 2, net: 10 }]);
  });

  test('does not copy a sheet that has none of its layers', () => {
    expect(grouped.sheets[1]).toBe(house.sheets[1]);
  });

  test('leaves its layers when it is deleted', () => {
    expect(deleteGroup('wet')(grouped)).toEqual(house);
  });
});

describe('the CSV', () => {
  test('gives each row its sheet, file and date', async () => {
    const sheet = createFloor('Day 1', 2, { fileName: 'a.jpg', date: '2027-03-14' });
    expect(await readCsvRows(createProjectWith([sheet, createFloor('Day 2', 1)]))).toMatchObject([
      { Sheet: 'Day 1', File: 'a.jpg', Date: '2027-03-14', 'Net area (m²)': '2' },
      { Sheet: 'Day 2', File: '', Date: '', 'Net area (m²)': '1' },
    ]);
  });

  test('has the centroid of the area, not the mean of the vertices', async () => {
    const lShape = layerOf(points([0, 0], [300, 0], [300, 100], [100, 100], [100, 300], [0, 300]));
    const [row] = await readCsvRows(createProjectWith([createImageSheet([lShape])]));
    expect(row).toMatchObject({ 'Centroid X (m)': '1.1', 'Centroid Y (m)': '1.1' });
  });

  test('writes a negative coordinate as a number', async () => {
    const field = layerOf(places([-33, -70], [-33, -69.998], [-32.998, -69.998], [-32.998, -70]));
    const [row] = await readCsvRows(createProjectWith([createMapSheet([field])]));
    expect(Number(row['Centroid latitude'])).toBeCloseTo(-32.999, 6);
    expect(Number(row['Centroid longitude'])).toBeCloseTo(-69.999, 6);
  });

  test('escapes a sheet name that starts like a negative number', async () => {
    const [row] = await readCsvRows(createProjectWith([createFloor('-1+2', 1)]));
    expect(row.Sheet).toBe("'-1+2");
  });
});

test('a DXF has the true size of a layer in a scale region', async () => {
  const sheet = createTwoScaleSheet([createSquare(100, 100), createSquare(700, 100)]);
  const text = await exportedText('dxf', sheet, { notation: { ...NOTATION, leadingUnit: 'ft' } });
  const outlines = new DxfParser()
    .parseSync(text)
    .entities.filter(({ type }) => type === 'LWPOLYLINE');
  const areas = outlines.map(({ vertices }) =>
    Math.abs(polygonArea(vertices.map(({ x, y }) => [x, y]))),
  );
  expect(areas).toEqual([expect.closeTo(64, 6), expect.closeTo(16, 6)]);
});

describe('a comparison', () => {
  const compare = (...sheets) => compareSheets(getProjectResults(createProjectWith(sheets)).sheets);
  const series = compare(
    createFloor('Week 4', 3, { date: '2027-03-29' }),
    createFloor('Start', 8, { date: '2027-03-01' }),
    createFloor('Week 1', 6, { date: '2027-03-08' }),
  );

  test('gives the changes in date order', () => {
    expect(series).toMatchObject([
      { area: 8, changeFromPrevious: null, changeFromFirst: null },
      { area: 6, changeFromPrevious: -0.25, changeFromFirst: -0.25 },
      { area: 3, changeFromPrevious: -0.5, changeFromFirst: -0.625 },
    ]);
  });

  test('spaces its chart by date', () => {
    expect(getSeriesPositions(series)).toEqual([0, 0.25, 1]);
  });

  test('keeps the order of the sheets if one has no date', () => {
    const undated = compare(createFloor('A', 3, { date: '2027-03-29' }), createFloor('B', 6));
    expect(undated.map(({ sheet }) => sheet.name)).toEqual(['A', 'B']);
  });

  test('does not treat an untraced sheet as an area of zero', () => {
    expect(compare(createFloor('A', 3), createImageSheet())).toHaveLength(1);
  });

  test.each([
    [-0.625, '−62.5%'],
    [0.25, '+25%'],
    [-1e-9, '0%'],
  ])('writes %d as %s', (fraction, expected) => {
    expect(formatChange(fraction, '.')).toBe(expected);
  });
});

test("a material's list of rooms names each floor once", () => {
  const createRooms = (name: string, roomNames: string) => ({
    ...createImageSheet(
      [...roomNames].map((roomName, index) =>
        layerOf(rectangle(20 * index, 0, 20 * index + 10, 10), {
          name: roomName,
          materialIds: ['oak'],
        }),
      ),
    ),
    name,
  });
  const project = createProjectWith([
    createRooms('Ground', 'ABCDEFGHIJKL'),
    createRooms('Attic', 'MN'),
  ]);
  expect(getProjectResults(project).materials[0].layerSummary).toBe(
    'A, B, C, D, E, F and 6 more (Ground); M, N (Attic)',
  );
});

test("the report gives the share of a leaf's holes", () => {
  const detection = { seed: null, sensitivity: 50, printedArea: null, isCutByBorder: false };
  const leaf = layerOf(rectangle(0, 0, 100, 100), { detection });
  const hole = layerOf(rectangle(10, 10, 30, 30), {
    detection,
    role: 'cutout',
    cutFromId: leaf.id,
  });
  const pages = readReportPages(createProjectWith([createImageSheet([leaf, hole])]));
  expect(pages.join()).toContain('1 hole, 4% of the area');
});
