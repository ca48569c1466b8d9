import { expect, test } from './support/fixtures';
import { pdfUpload, pngUpload } from './support/pictures';
import { drawRoom } from './support/saved';
import { openPicture } from './support/trial';

test('"Done" says what is missing, and each end of the line can be moved', async ({
  person,
  page,
}) => {
  await openPicture(person, await pngUpload(500, 500));
  await person.press('Done');
  await expect(page.getByRole('alert')).toHaveText('Drag across a known distance on the picture');

  await person.tapPicture(500, [100, 250], [300, 250]);
  await person.dragPicture(500, [310, 260], [410, 260]);
  await person.type('Length', '0.1234567');
  await person.press('Done');
  await expect(page.getByRole('alert')).toContainText('at most 6 decimals');

  await person.type('Length', '30');
  await person.choose('ft');
  await person.press('Done');
  await person.tapPicture(500, [100, 100], [200, 100]);
  await expect(page.getByTestId('perimeter')).toHaveText('3.048 m 10 ft');
});

test('a scale that the page states is confirmed in one tap, and can be checked', async ({
  person,
  page,
}) => {
  await openPicture(
    person,
    await pdfUpload([{ size: [720, 576], lines: [`SCALE: 1/4" = 1'-0"`] }]),
  );
  await person.press(`Use 1/4" = 1'-0"`);
  await person.tapPicture(2048, [512, 800], [1536, 800]);
  await expect(page.getByTestId('perimeter')).toHaveText('6.096 m 20 ft');

  await person.press('More', 'Set Scale');
  await person.choose('Check scale');
  await person.dragPicture(2048, [512, 800], [1536, 800]);
  await person.type('Length', `40'`);
  await expect(page.getByText('50.0% difference')).toBeVisible();
  await person.press('Use this line as the scale');
  await expect(page.getByTestId('perimeter')).toHaveText('12.19 m 40 ft');
});

test('a typed ratio goes by the size of a rotated page with a user unit', async ({
  person,
  page,
}) => {
  await openPicture(person, await pdfUpload([{ size: [360, 720], rotate: 90, userUnit: 10 }]));
  await person.choose('Printed scale');
  await person.type('Scale', '1:100');
  await person.press('Done');
  await person.tapPicture(2048, [512, 500], [1536, 500]);
  await expect(page.getByTestId('perimeter')).toHaveText(/^127 m/);
});

test('pixel size holds for a picture that import reduced, and sets the unit', async ({
  person,
  page,
}) => {
  await openPicture(person, await pngUpload(6000, 3000));
  await expect(page.getByTestId('backdrop').locator('img')).toHaveJSProperty('naturalWidth', 4096);
  await person.choose('Pixel size');
  await person.type('Length of one pixel', '0,107');
  await person.press('Done');
  await person.tapPicture(6000, [1000, 1000], [4000, 1000], [4000, 3000]);
  await person.press('Close');
  await expect(page.getByTestId('total-area')).toHaveText(/^34,350 µm²/);
});

test('impossible corners are explained, and the photo is not straightened', async ({
  person,
  page,
}) => {
  await openPicture(person, await pngUpload(500, 500));
  await person.choose('Straighten photo');
  await person.tapPicture(500, [100, 100], [400, 100], [250, 400], [250, 200]);
  await person.press('Done');
  await expect(page.getByText('One corner lies inside the other three')).toBeVisible();
});

test('"Restore original photo" brings back the earlier scale and shapes', async ({
  person,
  page,
}) => {
  await drawRoom(person);
  await person.press('More', 'Set Scale');
  await person.choose('Straighten photo');
  await person.tapPicture(500, [140, 120], [360, 120], [400, 330], [100, 330]);
  await person.press('Done');
  await expect(page.getByTestId('total-area')).toHaveText(/^\d\d,\d{3} mm²/);

  await person.press('More', 'Set Scale', 'Restore original photo');
  await expect(page.getByTestId('total-area')).toHaveText('2 m² 21.53 ft²');
});

test('Straighten reopens with its rectangle, and applies a corrected size', async ({
  person,
  page,
}) => {
  await openPicture(person, await pngUpload(500, 500));
  await person.choose('Straighten photo');
  await person.tapPicture(500, [100, 100], [400, 100], [400, 400], [100, 400]);
  await person.choose('Other size');
  await person.type('Width', '3 m');
  await person.type('Height', '300 cm');
  await person.press('Done');
  await person.button('Undo').waitFor();
  await person.tapPicture(500, [100, 250], [400, 250]);
  await expect(page.getByTestId('perimeter')).toHaveText(/^3 m/);

  await person.press('More', 'Set Scale');
  await expect(page.getByRole('textbox', { name: 'Height' })).toHaveValue('300 cm');
  await person.type('Width', '2 m');
  await person.type('Height', '2 m');
  await person.press('Done');
  await expect(page.getByTestId('perimeter')).toHaveText(/^2 m/);
});
