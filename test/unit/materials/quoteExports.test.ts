import { parse } from 'csv-parse/sync';
import sharp from 'sharp';

import { layOutQuote } from '@/core/exchange/quote/layOutQuote';
import { writeQuote } from '@/core/exchange/writing/writeQuote';
import { createQuote } from '@/core/quote/quoteEdits';
import { runSteps } from '@/core/tasks';

import { createExportJob, exportedText } from '../../support/exports';
import { createMaterial } from '../../support/materials';
import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';

const MATERIALS = [
  createMaterial({ name: 'Carpet', wastePercent: '10', price: '25' }),
  createMaterial({ name: 'Skirting', kind: 'length', unit: 'm', packSize: '2.4', price: '9.5' }),
  createMaterial({ name: 'Unused', price: '1' }),
];
const SHEET = createImageSheet(
  [
    layerOf(rectangle(0, 0, 400, 300), { name: 'Lounge', materialIds: ['carpet', 'skirting'] }),
    layerOf(rectangle(400, 0, 700, 300), {
      name: 'Study',
      materialIds: ['carpet'],
      color: '#111111',
    }),
    layerOf(rectangle(0, 300, 700, 400), {
      name: 'Hall',
      materialIds: ['carpet'],
      color: '#222222',
    }),
  ],
  0.01,
);
const QUOTE = {
  ...createQuote({ name: 'VAT', percent: 20 }),
  client: 'Jo Smith\n1 Farm Road',
  notes: 'Valid for 30 days',
  extraLines: [{ id: 'labour', name: '=Labour', quantity: 1.5, price: 200 }],
};
const BUSINESS = { name: 'Ann’s Floors', contact: '01234 567890', logo: null, tax: null };

const createProject = (quote = {}) =>
  createTestProject(SHEET, {
    materials: MATERIALS,
    currency: 'GBP',
    quote: { ...QUOTE, ...quote },
  });

const createJob = (quote = {}, overrides = {}) =>
  createExportJob(SHEET, { project: createProject(quote), business: BUSINESS, ...overrides });

const listMarks = (quote = {}) =>
  runSteps(layOutQuote(createJob(quote))).pages.flatMap(({ marks }) => marks);

const listTexts = () => listMarks().flatMap((mark) => mark.text ?? []);

describe('the quote', () => {
  test('names the business, the client and the notes', () => {
    expect(listTexts()).toEqual(
      expect.arrayContaining([
        'Ann’s Floors',
        '01234 567890',
        'Jo Smith',
        '1 Farm Road',
        'Valid for 30 days',
      ]),
    );
  });

  test('prices each used material and extra line, and adds the tax', () => {
    expect(listTexts().filter((text) => text.startsWith('£'))).toEqual([
      '£1,352.40',
      ...['£25.00', '£770.00'],
      ...['£9.50', '£57.00'],
      ...['£200.00', '£300.00'],
      ...['£1,127.00', '£225.40', '£1,352.40'],
    ]);
  });

  test('leaves out the figures of the measurement report', () => {
    expect(listTexts().join()).not.toMatch(/circularity|deviation|WGS84/i);
  });

  test('colours rooms alike only if they have the same materials', () => {
    const colors = Object.fromEntries(listMarks().map(({ title, stroke }) => [title, stroke]));
    expect(colors.Study).toBe(colors.Hall);
    expect(colors.Study).not.toBe(colors.Lounge);
  });

  test('keeps many lines and long notes above the footer', () => {
    const extraLines = Array.from({ length: 80 }, () => ({
      ...QUOTE.extraLines[0],
      name: 'Work '.repeat(30),
    }));
    const marks = listMarks({ extraLines, notes: 'Work\n'.repeat(200) });
    const baselines = marks.filter(({ text }) => text?.startsWith('Work')).map(({ y }) => y);
    expect(baselines.length).toBeGreaterThan(400);
    expect(Math.max(...baselines)).toBeLessThan(800);
  });

  test('embeds the logo and each site photo', async () => {
    const createJpeg = (background) =>
      sharp({ create: { width: 40, height: 30, channels: 3, background } })
        .jpeg()
        .toBuffer();
    const [logo, photo] = [await createJpeg('red'), await createJpeg('green')];
    const size = { widthPx: 40, heightPx: 30 };
    const job = createJob(
      { photos: [{ localUri: 'site.jpeg', caption: 'Gate', ...size }] },
      {
        business: { ...BUSINESS, logo: { jpegBase64: logo.toString('base64'), ...size } },
        files: { read: async () => new Uint8Array(photo), release: async () => {} },
      },
    );
    const pdf = Buffer.from(await writeQuote(job));
    expect([pdf.includes(logo), pdf.includes(photo)]).toEqual([true, true]);
  });
});

test('the quantities CSV has a row for each used material and extra line', async () => {
  const text = await exportedText('quantities', SHEET, { project: createProject() });
  expect(parse(text, { columns: true, bom: true })).toMatchObject([
    {
      Item: 'Carpet',
      Layers: 'Lounge; Study; Hall',
      Quantity: '30.8',
      Unit: 'm²',
      Cost: '770',
      Currency: 'GBP',
    },
    { Item: 'Skirting', Quantity: '14', Packs: '6', 'Price per': 'pack', Cost: '57' },
    { Item: "'=Labour", Quantity: '1.5', Price: '200', Cost: '300' },
  ]);
});
