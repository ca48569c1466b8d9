import { parse as parseCsv } from 'csv-parse/sync';
import { polygonArea, polygonLength } from 'd3-polygon';
import DxfParser, { type ILwpolylineEntity } from 'dxf-parser';

import { elementsIn, exportedText } from '../../support/exports';
import { createImageSheet } from '../../support/projects';
import { Desk } from '../editing/Desk';

const EXPECTED_AREA_UM2 = 981.7;
const EXPECTED_PERIMETER_UM = 121.1;
const TOLERANCE = 0.0005;

const measureRing = (ring) => [Math.abs(polygonArea(ring)), polygonLength(ring)];

function measureCsv(csv: string) {
  const [row] = parseCsv<Record<string, string>>(csv, { bom: true, columns: true });
  return [Number(row['Net area (µm²)']), Number(row['Perimeter (µm)'])];
}

function measureDxf(dxf: string) {
  const [outline] = new DxfParser().parseSync(dxf)!.entities as ILwpolylineEntity[];
  return measureRing(outline.vertices.map(({ x, y }) => [x, y]));
}

function measureSvg(svg: string) {
  const [{ attributes }] = elementsIn(svg, 'svg');
  const unitUm = (parseFloat(attributes.width) * 1000) / Number(attributes.viewBox.split(' ')[2]);
  const points = [...elementsIn(svg, 'path')[0].attributes.d.matchAll(/([\d.]+) ([\d.]+)/g)];
  return measureRing(points.map(([, x, y]) => [Number(x) * unitUm, Number(y) * unitUm]));
}

test.each([
  ['csv', measureCsv],
  ['dxf', measureDxf],
  ['svg', measureSvg],
] as const)(
  'a 200 × 100 px ellipse at 0.25 µm/px keeps its size in %s',
  async (format, measure) => {
    const { sheet } = new Desk(createImageSheet([], 0.25e-6)).drag(
      'ellipse',
      [0, 0],
      [200, 100],
    ).editState;
    const notation = { metric: 'µm', imperial: 'in', leadingUnit: 'µm', decimalMark: '.' } as const;
    const [area, perimeter] = measure(
      await exportedText(format, sheet, { notation, isRealSize: true }),
    );
    expect(Math.abs(area / EXPECTED_AREA_UM2 - 1)).toBeLessThan(TOLERANCE);
    expect(Math.abs(perimeter / EXPECTED_PERIMETER_UM - 1)).toBeLessThan(TOLERANCE);
  },
);
