import { AxeBuilder } from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { startMapTrial } from './support/maps';
import type { Person } from './support/Person';
import { pngUpload } from './support/pictures';
import { openPicture, setScale } from './support/trial';

/** 8,742.8365 m² by GeographicLib. */
const FIELD = ['45, -93', '45, -92.999', '45.001, -92.999', '45.001, -93'];

const upload = (name: string, buffer: Buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer,
});

async function download(person: Person, label: string) {
  const started = person.page.waitForEvent('download');
  await person.press(label);
  const file = await started;
  return upload(file.suggestedFilename(), await readFile(await file.path()));
}

async function expectAccessibleDialog({ page }: Person) {
  const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

test('typed corners begin a map project, as one undo step', async ({ person, page }) => {
  await person.press('Start trial', 'Map', 'Import');
  await person.type('Corners', [...FIELD, '45.001, -9e'].join('\n'));
  await person.press('Preview');
  await expect(page.getByText('Line 5, “45.001, -9e”')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Corners' })).toHaveValue(/-92.999/);
  await expectAccessibleDialog(person);

  await person.type('Corners', FIELD.join('\n'));
  await person.press('Preview', 'Add to map');
  await expect(page.getByTestId('total-area')).toContainText('8,743 m²');
  await expect(page.getByText('364.8 ft').first()).toBeInViewport();
  await person.press('Undo');
  await expect(page.getByTestId('total-area')).not.toContainText('8,743');
  await expect(person.button('Undo')).toBeDisabled();
});

test('import works after the connection drops', async ({ person, page, context }) => {
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await person.press('Start trial', 'Map', 'Import');
  await person.pick('Choose file', upload('field.csv', Buffer.from(FIELD.join('\n'))));
  await person.press('Add to map');
  await expect(page.getByTestId('total-area')).toContainText('8,743 m²');
});

test('Cancel asks before it discards typed corners', async ({ person, page }) => {
  await person.press('Start trial', 'Map', 'Import');
  await person.type('Corners', FIELD[0]);
  await person.press('Cancel');
  await expect(page.getByRole('dialog')).toContainText('Discard these corners?');
  await person.press('Cancel');
  await expect(page.getByRole('textbox', { name: 'Corners' })).toHaveValue(FIELD[0]);
  await person.press('Cancel', 'Discard');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('eastings and northings without a system are not put on the map', async ({ person, page }) => {
  await startMapTrial(person, '51.5, -0.12');
  await person.press('More', 'Import');
  await person.pick('Choose file', upload('grid.csv', Buffer.from('Easting,Northing\n5300,1800')));
  await expect(page.getByRole('dialog')).toContainText(/projected system, not degrees/);
});

test('a table from Windows is questioned, previewed and shown', async ({ person, page }) => {
  await startMapTrial(person, '51.5, -0.12');
  await person.press('More', 'Import');
  const rows = ['45;9', '45;9,001', '45,001;9,001', '45,001;9'].map((at) => `Zoë\x92s plot;${at}`);
  const table = Buffer.from(['Name;X;Y', ...rows, 'Checked;;'].join('\r\n'), 'latin1');
  await person.pick('Choose file', upload('PLOT.CSV', table));
  await person.press('Latitude first');
  await expect(page.getByRole('dialog')).toContainText(/Found 1 area.*Skipped.*Line 6/);
  await expectAccessibleDialog(person);
  await person.press('Add to map');
  await expect(person.button('Edit Zoë’s plot')).toBeVisible();
  await expect(page.getByTestId('total-area')).toContainText('8,743 m²');
  await expect(page.getByText('364.8 ft').first()).toBeInViewport();
});

test('a map exports every format, and its KML imports again', async ({ person, page }) => {
  await person.press('Start trial', 'Map', 'Import');
  await person.type('Corners', FIELD.join('\n'));
  await person.press('Preview', 'Add to map', 'More', 'Export');
  await expectAccessibleDialog(person);
  for (const [label, name, content] of [
    ['PDF report', 'Untitled.pdf', '%PDF'],
    ['CSV', 'Untitled.csv', ',8742.836'],
    ['PNG', 'Untitled.png', 'IHDR'],
    ['SVG', 'Untitled.svg', '>8,743 m²<'],
    ['DXF', 'Untitled.dxf', 'LWPOLYLINE'],
    ['GeoJSON', 'Untitled.geojson', '[-92.999,45.001]'],
  ]) {
    const file = await download(person, label);
    expect([file.name, file.buffer.includes(content)]).toEqual([name, true]);
  }

  const kml = await download(person, 'KML');
  await person.press('Done', 'Undo', 'More', 'Import');
  await person.pick('Choose file', kml);
  await person.press('Add to map');
  await expect(page.getByTestId('total-area')).toContainText('8,743 m²');
});

test('a picture is exported with its shapes on it', async ({ person }) => {
  await openPicture(person, await pngUpload(500, 500, '<rect width="250" height="500"/>'));
  await setScale(person, 500, [0, 250], [500, 250], '5 m');
  await person.tapPicture(500, [100, 100], [400, 100], [400, 300], [100, 300]);
  await person.press('Close', 'Edit Layer 1');
  await person.type('Name', 'حديقة');
  await person.press('Save', 'More', 'Export');

  const png = await download(person, 'PNG');
  const pixels = await sharp(png.buffer).resize(500).removeAlpha().raw().toBuffer();
  const colourAt = (x, y) => [...pixels.subarray((y * 500 + x) * 3).subarray(0, 3)];
  const near = (...channels) => channels.map((channel) => expect.closeTo(channel, -1));
  expect([colourAt(50, 50), colourAt(450, 50)]).toEqual([near(0, 0, 0), near(255, 255, 255)]);
  // A quarter of the layer's orange, over black and over white.
  expect([colourAt(130, 130), colourAt(370, 270)]).toEqual([near(63, 33, 0), near(254, 224, 191)]);

  const report = (await download(person, 'PDF report')).buffer.toString('latin1');
  expect(report.match(/\/DCTDecode/g), 'the picture').toHaveLength(1);
  expect(report.match(/\/SMask/g), 'the name, painted for the label and the table').toHaveLength(2);
});
