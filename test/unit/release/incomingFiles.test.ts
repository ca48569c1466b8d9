import { strToU8, zipSync } from 'fflate';

import { classifyFile } from '@/core/incoming/classifyFile';
import { getFileNameFromUrl } from '@/core/incoming/getFileNameFromUrl';

import { createMemorySource } from '../../support/baseServices';

const classifyBytes = (bytes: Uint8Array, name = 'Untitled') =>
  classifyFile({ ...createMemorySource(bytes), name, uri: '', discard() {} });

test.each([
  ['a PDF', 'picture', strToU8('%PDF-1.7')],
  ['a TIFF', 'picture', strToU8('II*\0')],
  ['a JPEG whose size comes late', 'picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe1)],
  ['a GPX track', 'boundaries', strToU8('<gpx/>')],
  ['an empty file', 'boundaries', new Uint8Array()],
  ['a KMZ that holds a PDF', 'boundaries', zipSync({ 'a.pdf': strToU8('%PDF-1.7') }, { level: 0 })],
  ['a backup in a folder', 'backup', zipSync({ 'Ambit/backup.json': strToU8('{}') })],
])('%s without a name goes to the %s importer', async (_, kind, bytes) => {
  expect(await classifyBytes(bytes)).toBe(kind);
});

test('a truncated backup is recognised by its name', async () => {
  expect(await classifyBytes(strToU8('PK\x03\x04'), 'Ambit backup 2027-01-09.zip')).toBe('backup');
});

test.each([
  ['file:///private/var/Documents/Inbox/Level%201%20%232.pdf', 'Level 1 #2.pdf'],
  ['content://documents.example/document/primary%3ADownload%2Ffield.geojson', 'field.geojson'],
  ['content://mail.example/plan.pdf?account=a.b', 'plan.pdf'],
  ['content://media.example/external/images/media/1042', 'Untitled'],
  ['content://mail.example/100%.pdf', 'Untitled'],
])('the file at %s is named "%s"', (url, name) => {
  expect(getFileNameFromUrl(url)).toBe(name);
});
