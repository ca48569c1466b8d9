import { saveCompleteLibrary } from '../../support/completeLibrary';
import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';

// Every project fills a part.
jest.mock('@/core/backup/backupFormat', () => ({
  ...jest.requireActual('@/core/backup/backupFormat'),
  VOLUME_BYTES: 1,
}));

// File names have the local date.
jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);

async function exportParts() {
  const app = await launch(createDisk());
  await saveCompleteLibrary(app);
  await app.exportBackup('all');
  return app.shared;
}

test('a large backup is split into numbered parts', async () => {
  const names = (await exportParts()).map(({ name }) => name);
  expect(names).toEqual(
    [1, 2, 3, 4, 5, 6].map((part) => `Ambit backup 2027-01-01 part ${part}.zip`),
  );
});

test('a part restores by itself, with the PDF that an earlier part shares', async () => {
  const [, siblingPart] = await exportParts();
  const app = await launch(createDisk());
  await app.restoreBackup(siblingPart.bytes);
  const { project } = await app.open('sibling');
  expect(new TextDecoder().decode(await app.files.read(project.sheets[0].image.pdfUri))).toBe(
    'house.pdf',
  );
});
