import './support/hermesDecoding';

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { writeGeoJson, writeKml } from '@/core/exchange/textFormats';
import { createPhoneExchangeServices } from '@/services/exchange/phoneExchangeServices';
import { createPhoneFileServices } from '@/services/files/phoneFileServices';
import type { ExportJob } from '@/types/exchange.types';

import { baseServices } from '../support/baseServices';
import { imported } from '../support/boundaries';
import { layerOf, createMapSheet, createTestProject, places } from '../support/projects';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CORNERS = [
  [45, -93],
  [45, -92.999],
  [45.001, -92.999],
];

// Installs the TextDecoder that import needs.
createPhoneExchangeServices(baseServices());

test.each([
  ['field.kml', 'application/vnd.google-earth.kml+xml', writeKml],
  ['field.geojson', 'application/geo+json', writeGeoJson],
])('%s goes out by the share sheet and back in by the picker', async (name, mimeType, write) => {
  const { shareFile, pickDocument } = createPhoneFileServices();
  const sheet = createMapSheet([layerOf(places(...CORNERS), { name: 'Pré 庭' })]);
  const bytes = new TextEncoder().encode(
    write({ project: createTestProject(sheet), sheet } as ExportJob),
  );
  await shareFile({ name, mimeType, bytes });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toMatchObject({ mimeType });

  const assets = [{ uri, name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const file = await pickDocument(['*/*']);
  expect(await imported(await file!.read())).toMatchObject({
    names: ['Pré 庭'],
    corners: [CORNERS],
  });
});
