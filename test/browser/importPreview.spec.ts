import { AxeBuilder } from '@axe-core/playwright';
import { zipSync } from 'fflate';

import { box, feature, FIELD, placemark } from '../support/boundaryTexts';
import { expect, test } from './support/fixtures';

const createUpload = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

test('a folder is unticked and an obstacle cut out before they are added', async ({
  person,
  page,
}) => {
  const pond = placemark('Pond', box(-92.9998, 45.0002, -92.9995, 45.0005));
  const strip = placemark('Strip', box(-93, 45.0005, -92.999, 45.001));
  const kml = `<kml><Folder><name>Boundaries</name>${placemark('Field', FIELD)}${pond}</Folder>
    <Folder><name>Sections</name>${strip}</Folder></kml>`;
  await person.press('Start trial', 'Map', 'Import');
  await person.pick('Choose file', createUpload('field.kml', kml));
  await expect(page.getByRole('dialog')).toContainText(
    /United States.*Overlap 55,520 ft² · 5,158 m²/,
  );
  expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual(
    [],
  );

  await page.getByRole('checkbox', { name: 'Sections' }).tap();
  await page.getByRole('checkbox', { name: 'Cut out Pond' }).tap();
  await person.press('Add to map');
  await expect(page.getByTestId('total-area')).toContainText('7,956 m²');
});

test('a zipped national grid file is converted, and named by a chosen column', async ({
  person,
  page,
}) => {
  const field = feature('Polygon', [box(400_000, 300_000, 400_100, 300_100)], {
    FIELD_NAME: 'Top',
    CROP: 'Wheat',
  });
  const text = JSON.stringify({ ...field, crs: { properties: { name: 'EPSG:27700' } } });
  await person.press('Start trial', 'Map', 'Import');
  await person.pick(
    'Choose file',
    createUpload('farm.zip', zipSync({ 'a.geojson': Buffer.from(text) })),
  );
  await expect(page.getByRole('dialog')).toContainText(/United Kingdom.*Converted from EPSG:27700/);
  await page.getByRole('radio', { name: 'CROP' }).tap();
  await person.press('Add to map');
  await expect(person.button('Edit Wheat')).toBeVisible();
});
