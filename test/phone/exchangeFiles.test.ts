import './support/hermesDecoding';

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createExportFiles } from '@/core/exchange/exportFormats';
import { createPhoneExchangeServices } from '@/services/exchange/phoneExchangeServices';
import { createPhoneFileServices } from '@/services/files/phoneFileServices';

import { baseServices } from '../support/baseServices';
import { imported } from '../support/boundaries';
import { createExportJob } from '../support/exports';
import { layerOf, createMapSheet, places } from '../support/projects';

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
  ['kml', 'application/vnd.google-earth.kml+xml'],
  ['geojson', 'application/geo+json'],
] as const)(
  '%s goes out by the share sheet and back in by the picker',
  async (extension, mimeType) => {
    const { shareFile, pickDocument } = createPhoneFileServices();
    const sheet = createMapSheet([layerOf(places(...CORNERS), { name: 'Pré 庭' })]);
    const [outgoing] = await createExportFiles(extension, createExportJob(sheet));
    await shareFile(outgoing);

    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect(options).toMatchObject({ mimeType });

    const assets = [{ uri, name: outgoing.name, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    const file = await pickDocument(['*/*']);
    expect(await imported(await file!.read())).toMatchObject({
      names: ['Pré 庭'],
      corners: [CORNERS],
    });
  },
);

test.each([
  ['Shift_JIS', [0x92, 0xeb]],
  ['GBK', [0xcd, 0xa5]],
])("decodes a shapefile's names in %s, as a browser does", (encoding, bytes) => {
  expect(new TextDecoder(encoding).decode(Uint8Array.from(bytes))).toBe('庭');
});
