import './support/hermesDecoding';

import { createPhoneExchangeServices } from '@/services/exchange/phoneExchangeServices';

import { baseServices } from '../support/baseServices';
import { ENCODINGS, imported } from '../support/boundaries';
import { createImageSheet, layerOf, rectangle } from '../support/projects';

jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (ids) => ids.map((_, at) => ({ localUri: `file:///font-${at}.ttf` })) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

const services = createPhoneExchangeServices(baseServices());

test.each(Object.entries(ENCODINGS))('a phone reads a table saved as %s', async (_, encode) => {
  const name = 'Zoë’s plot – 5 €';
  const rows = ['51,5;0', '51,6;0', '51,6;0,1'].map((place) => `${name};${place}`);
  expect((await imported(encode(['name;lat;lng', ...rows].join('\r\n')))).names).toEqual([name]);
});

test("the report's fonts are read from the app's own files", async () => {
  expect(await services.readReportFonts()).toEqual({
    regular: 'bytes of file:///font-0.ttf',
    bold: 'bytes of file:///font-1.ttf',
  });
});

test("a report is made with the libraries' phone builds", async () => {
  // As in the app, they load only once the services are there.
  const { exportedText } = jest.requireActual('../support/exports');
  const sheet = createImageSheet([layerOf(rectangle(0, 0, 200, 100), { name: '庭' })]);
  expect(await exportedText('pdf', sheet)).toMatch(/^%PDF[^]+%%EOF$/);
});
