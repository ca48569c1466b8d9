import { expect, test } from './support/backend';
import { pdfUpload, pngUpload } from './support/pictures';
import { startTrial, TRIAL_PX } from './support/trial';

test('Next page keeps the scale until a page states another', async ({ person, page, backend }) => {
  const sheets = [50, 50, 20].map((ratio) => ({ lines: [`Scale 1:${ratio}`], rotate: 90 }));
  await backend.signIn(person);
  await person.press('New project');
  await person.type('Name', 'House');
  await person.pick('Image', await pdfUpload(sheets));
  await person.press('Use page', 'Use 1:50', 'More', 'Next page', 'Use page', 'Keep scale');
  await expect(page.getByText('House, page 2').last()).toBeVisible();
  await person.tapPicture(2048, [512, 500], [1536, 500]);
  await expect(page.getByTestId('perimeter')).toHaveText(/^7\.425 m/);

  await person.press('More', 'Next page', 'Use page', 'Use 1:20');
  await person.button('Undo').waitFor();
  await person.press('Back');
  await expect(page.getByText(/^House/)).toHaveText(['House, page 3', 'House, page 2', 'House']);
});

test('Next image warns a trial, whose drawing stays until its sibling opens', async ({
  person,
  page,
}) => {
  const drawLine = (length: number) => person.tapPicture(TRIAL_PX, [100, 100], [100 + length, 100]);
  async function pickNext() {
    await person.press('More', 'Next image', 'Discard');
    await person.pick('Image', await pngUpload(TRIAL_PX, TRIAL_PX));
    await person.button('Keep scale').waitFor();
  }
  await startTrial(person);
  await drawLine(200);
  await pickNext();
  await person.press('Cancel');
  await expect(page.getByTestId('perimeter')).toHaveText(/^2 m/);

  await pickNext();
  await person.press('Keep scale');
  await expect(page.getByText('Untitled 2')).toBeVisible();
  await drawLine(300);
  await expect(page.getByTestId('perimeter')).toHaveText(/^3 m/);

  await pickNext();
  await person.press('Set a new scale');
  await expect(page.getByRole('heading', { name: 'Set Scale' })).toBeVisible();
});
