import { parse as parseCsv } from 'csv-parse/sync';
import { polygonArea } from 'd3-polygon';
import DxfParser from 'dxf-parser';
import { inspect } from 'node:util';
import PdfParser from 'pdf2json';

import { shapeThrough } from '@/core/drawing/layers';
import { EXPORT_FORMATS, type Extension } from '@/core/exchange/exportFormats';
import { fileStemOf } from '@/core/exchange/wording';

import { countingIds } from '../../support/baseServices';
import { AWKWARD_NAMES, elementsIn, exported, exportedText } from '../../support/exports';
import {
  createImageSheet,
  layerOf,
  createMapSheet,
  createTestProject,
  places,
  points,
  rectangle,
} from '../../support/projects';

// pdf2json reads this variable at import, and otherwise logs a warning for each document.
jest.mock('pdf2json', () => {
  process.env.PDF2JSON_DISABLE_LOGS = '1';
  return jest.requireActual('pdf2json');
});

const room = (rest = {}) => layerOf(rectangle(0, 0, 1000, 1000), { name: 'Room', ...rest });
/** 100 m² less 19 m² of overlapping and overhanging cut-outs. */
const cutRoom = (rest = {}) => [
  room(rest),
  ...[
    rectangle(100, 100, 400, 400),
    rectangle(300, 300, 600, 600),
    rectangle(900, 0, 1100, 200),
  ].map((corners) => layerOf(corners, { role: 'cutout' })),
];
/** 13,320.3125 px². */
const arch = () => ({
  ...layerOf([], { name: 'Arch' }),
  ...shapeThrough(points([0, 0], [100, 0], [200, 0]), true, countingIds(), [
    undefined,
    undefined,
    { x: 100, y: 200 },
  ]),
});
/** 644,989.8579 m² on the sphere and 647,478.8969 m² on WGS84, by GeographicLib. */
const quarterSection = () =>
  createMapSheet([
    layerOf(places([52, -106], [52, -105.988283], [52.007232, -105.988283], [52.007232, -106])),
  ]);
const named = (names = AWKWARD_NAMES) =>
  createImageSheet(
    names.map((name, at) => layerOf(rectangle(0, at * 200, 900, at * 200 + 100), { name })),
  );

describe('CSV', () => {
  const rowsOf = async (sheet, decimalMark: '.' | ',' = '.') => {
    const notation = { metric: 'm', imperial: 'acres', leadingUnit: 'm', decimalMark } as const;
    const delimiter = decimalMark === ',' ? ';' : ',';
    const text = await exportedText('csv', sheet, { notation });
    return parseCsv<Record<string, string>>(text, { bom: true, columns: true, delimiter });
  };

  test('has full figures, and a net area only where it counts', async () => {
    const rows = await rowsOf(createImageSheet([...cutRoom(), room({ visible: false })]));
    expect(rows.map((row) => row['Net area (m²)'])).toEqual(['81', '', '', '', '']);
    expect(rows.map((row) => row['Gross area (m²)'])).toEqual(['100', '9', '9', '4', '100']);
    expect(Number(rows[0]['Net area (acres)'])).toBeCloseTo(81 / 4046.8564224, 14);
    expect(Number(rows[0]['Perimeter (ft)'])).toBeCloseTo(40 / 0.3048, 11);
  });

  test('follows a decimal comma, and gives both areas on a map', async () => {
    const [row] = await rowsOf(quarterSection(), ',');
    expect(row['Net area (m²)']).toMatch(/^644989,85[78]/);
    expect(row['WGS84 net area (m²)']).toMatch(/^647478,89[67]/);
  });

  test('says that figures without a scale are pixels', async () => {
    const [row] = await rowsOf(createImageSheet([room()], null));
    expect(row['Net area (px²)']).toBe('1000000');
    expect(Object.keys(row).join()).not.toContain('m²');
  });

  test('keeps names as text', async () => {
    const names = (await rowsOf(named())).map((row) => row.Layer);
    expect(names).toEqual(["'=1+1", ...AWKWARD_NAMES.slice(1)]);
  });
});

const TRUE_SCALE = [
  ['a plan', createImageSheet([arch()]), 1.33203125],
  ['a micrograph', createImageSheet([arch()], 0.107e-6), 13_320.3125 * 0.107e-6 ** 2],
  ['a map', quarterSection(), 644_989.8579],
] as const;

describe('SVG', () => {
  test('has no fixed size by default, so a browser fits it to the window', async () => {
    const [{ attributes }] = elementsIn(await exportedText('svg', quarterSection()), 'svg');
    expect(attributes).toHaveProperty('viewBox');
    expect([attributes.width, attributes.height]).toEqual([undefined, undefined]);
  });

  test.each(TRUE_SCALE)('of %s has the true area at real size', async (_, sheet, squareMetres) => {
    const [svg] = elementsIn(await exportedText('svg', sheet, { isRealSize: true }), 'svg');
    const { width, height, viewBox } = svg.attributes;
    const [, , across, down] = viewBox.split(' ').map(Number);
    const metres = (size) => Number(/^(.*)mm$/.exec(size)![1]) / 1000;
    const ring = [...elementsIn(svg, 'path')[0].attributes.d.matchAll(/([\d.]+) ([\d.]+)/g)];
    const drawn = Math.abs(polygonArea(ring.map(([, x, y]) => [Number(x), Number(y)])));
    const area = (drawn * metres(width) * metres(height)) / (across * down);
    expect(area / squareMetres).toBeCloseTo(1, 8);
  });

  test('keeps names as text', async () => {
    const svg = await exportedText('svg', named([...AWKWARD_NAMES, 'a\0b\uD800']));
    const labels = elementsIn(svg, 'text').map(({ text }) => text);
    expect(labels).toEqual(expect.arrayContaining([...AWKWARD_NAMES, 'a b', '9 m²']));
  });
});

describe('DXF', () => {
  const read = async (...job: Parameters<typeof exported>) => {
    const { header, entities } = new DxfParser().parseSync(await exportedText(...job))!;
    const ofType = (type) => JSON.parse(JSON.stringify(entities.filter((e) => e.type === type)));
    return { units: header.$INSUNITS, outlines: ofType('LWPOLYLINE'), labels: ofType('TEXT') };
  };

  test.each(TRUE_SCALE)('of %s has the true area', async (_, sheet, squareMetres) => {
    const { units, outlines } = await read('dxf', sheet);
    const area = Math.abs(polygonArea(outlines[0].vertices.map(({ x, y }) => [x, y])));
    expect(area / squareMetres).toBeCloseTo(1, 8);
    expect(outlines).toMatchObject([{ shape: true, layer: 'Areas', color: 0xfa8400 }]);
    expect(units).toBe(6);
  });

  test('has a handle seed above every handle, and one end', async () => {
    const lines = (await exportedText('dxf', createImageSheet(cutRoom()))).trim().split('\n');
    const [seed, ...handles] = lines
      .filter((_, index) => index % 2 === 1 && lines[index - 1] === '5')
      .map((handle) => parseInt(handle, 16));
    expect(seed).toBeGreaterThan(Math.max(...handles));
    expect(lines.indexOf('EOF')).toBe(lines.length - 1);
  });

  test("is upright, in the project's unit", async () => {
    const ruler = layerOf(points([0, 1200], [100, 0]), { closed: false, role: 'ruler' });
    const notation = { metric: 'mm', imperial: 'ft', leadingUnit: 'mm', decimalMark: '.' } as const;
    const { units, outlines } = await read('dxf', createImageSheet([ruler]), { notation });
    expect(units).toBe(4);
    expect(outlines).toMatchObject([{ shape: false, vertices: points([0, 0], [1000, 12_000]) }]);
  });

  test('keeps names as text', async () => {
    const { labels } = await read('dxf', named([...AWKWARD_NAMES, 'a\n0\nEOF', '5%%d']));
    expect(labels.map(({ text }) => text)).toEqual([...AWKWARD_NAMES, 'a 0 EOF', '5%%%%%%d']);
  });
});

describe('the PDF report', () => {
  async function pagesOf(sheet, rest = {}) {
    const bytes = (await exported('pdf', sheet, rest)) as Uint8Array;
    return new Promise<string[][]>((resolve, reject) => {
      const parser = new PdfParser();
      parser.on('pdfParser_dataError', reject);
      parser.on('pdfParser_dataReady', ({ Pages }) =>
        resolve(Pages.map(({ Texts }) => Texts.map(({ R }) => decodeURIComponent(R[0].T)))),
      );
      parser.parseBuffer(Buffer.from(bytes.slice().buffer));
    });
  }

  test('has the totals, the layers in both systems and the materials', async () => {
    const tiles = {
      id: 't',
      name: 'Tiles',
      wastePercent: 10,
      depth: null,
      unit: 'm²',
      packSize: 2,
      price: 30,
    };
    const sheet = createImageSheet(cutRoom({ materialIds: ['t'] }));
    const project = createTestProject(sheet, { name: 'Hall', materials: [tiles] });
    const figures = [
      '81 m²',
      '871.9 ft²',
      '100 m²',
      '40 m',
      '131.2 ft',
      '89.1 m²',
      '45 packs',
      '1,350.00',
    ];
    expect(await pagesOf(sheet, { project })).toEqual([
      expect.arrayContaining([
        'Hall',
        '14 March 2027',
        'Room',
        'Cut-out · Deducts 8 m² · 86.11 ft²',
        'Tiles',
        ...figures,
      ]),
    ]);
  });

  test('gives a map its WGS84 area and no picture', async () => {
    const paintScene = jest.fn();
    const [page] = await pagesOf(quarterSection(), { paintScene });
    expect(page).toEqual(expect.arrayContaining(['645,000 m²', 'WGS84 area', '647,500 m²', 'N']));
    expect(paintScene).not.toHaveBeenCalled();
  });

  test('lists each of 200 layers, under a head on every page', async () => {
    const names = Array.from({ length: 200 }, (_, index) => `Bed ${index + 1}`);
    const [, ...tables] = await pagesOf(named(names));
    expect(tables.flat().filter((text) => text.startsWith('Bed'))).toEqual(names);
    expect(tables.every((page) => page.includes('Perimeter'))).toBe(true);
    expect(tables.at(-1)).toContain(`Page ${tables.length + 1} of ${tables.length + 1}`);
  });

  test('ends the layer table with a total row', async () => {
    const [page] = await pagesOf(named(['Bed 1', 'Bed 2']));
    expect(page.join('|')).toContain('|Total|2 areas|18 m²|193.8 ft²|40 m|131.2 ft|');
  });

  test('sets names in its font, and has only the others painted', async () => {
    const [page] = await pagesOf(named());
    expect(page).toEqual(expect.arrayContaining(AWKWARD_NAMES.slice(0, 3)));
    const paintWords = jest.fn(async (_lines) => []);
    await exported('pdf', named(), { paintWords });
    expect(paintWords.mock.calls[0][0]).toEqual([
      { text: AWKWARD_NAMES[3], color: '#023047', bold: true },
      { text: AWKWARD_NAMES[3], color: '#023047' },
    ]);
  });

  test('shows no figure without a scale', async () => {
    const [page] = await pagesOf(createImageSheet([room()], null));
    expect(page).toContain('Set scale to see area');
    expect(page.join()).not.toMatch(/\d (m|ft)/);
  });
});

test.each([
  ['nothing', [layerOf([], { closed: false })]],
  ['one vertex', [layerOf(places([1, 2]), { closed: false })]],
  ['a level line', [layerOf(places([0, 2], [0, 3], [0, 4]))]],
  ['a hidden layer', [layerOf(places([0, 2], [1, 3], [0, 4]), { visible: false })]],
])('every format copes with %s', async (_, layers) => {
  const sheet = createMapSheet(layers);
  const paintScene = async (scene) => Buffer.from(inspect(scene, { depth: null }));
  for (const extension of Object.keys(EXPORT_FORMATS) as Extension[]) {
    const text = await exportedText(extension, sheet, { paintScene });
    if (extension === 'pdf') expect(text).toMatch(/^%PDF/);
    else expect(text).not.toMatch(/^$|NaN|Infinity/);
  }
});

test.each([
  ['Pré 庭 #2', 'Pré 庭 #2'],
  ['../a/b: c?', '-a-b- c-'],
  ['Plot [2]', 'Plot 2'],
  ['CON', 'Ambit'],
])('the project %s is saved as %s', (name, stem) => {
  expect(fileStemOf(name)).toBe(stem);
});
