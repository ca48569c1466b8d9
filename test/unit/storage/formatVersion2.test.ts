// Released data must open in every later release. Never regenerate these fixtures: add a migration.
import { getProjectResults } from '@/core/results/getProjectResults';
import { renameFiles } from '@/core/storage/fileNames';
import { undo } from '@/store/editor/editProject';

import { loadFormatFixture } from './formatFixture';

const { launchFromStorage, launchFromBackup } = loadFormatFixture(2);

describe.each([
  ['storage', launchFromStorage],
  ['backup', launchFromBackup],
])('version 2 %s', (_, launchFromFixture) => {
  /** Replaces each file name with the file's content, which is its name in the fixture. */
  async function openFixtureProject(id: string) {
    const app = await launchFromFixture();
    const { project } = await app.open(id);
    return renameFiles(project, (name) => new TextDecoder().decode(app.files.kept.get(name)));
  }

  test.each([
    ['plan', 100 - 9 + 1.33203125 + 5 * 1.2],
    ['photo', 2],
    ['field', 8742.8365],
    ['grid', 12],
    ['house', 2 + 1 + 10],
  ])('measures the %s project as %f m²', async (id, expectedArea) => {
    expect(getProjectResults(await openFixtureProject(id)).totals.net).toBeCloseTo(expectedArea, 3);
  });

  test('keeps sheets and groups', async () => {
    expect(await openFixtureProject('house')).toMatchObject({
      leadingSystem: 'imperial',
      groups: [{ id: 'tiled', name: 'Tiled' }],
      sheets: [
        {
          name: 'Ground floor',
          date: '2027-01-02',
          fileName: 'ground.png',
          thumbnailUri: 'thumbnail.jpeg',
        },
        { name: 'Attic', source: 'grid', layers: [{ groupId: 'tiled' }] },
      ],
    });
  });

  test('keeps a taken-out layer with its slope and detection', async () => {
    const [room, , , porch] = (await openFixtureProject('plan')).sheets[0].layers;
    expect(porch).toMatchObject({
      takenOutOfIds: [room.id],
      slope: 0.5,
      detection: { printedArea: 2, isCutByBorder: true },
    });
  });

  test('keeps typed diagonals and angles', async () => {
    expect((await openFixtureProject('grid')).sheets[0].layers[0].constraints).toMatchObject([
      { kind: 'diagonal', value: 5 },
      { kind: 'angle', value: Math.PI / 2 },
    ]);
  });

  test('leaves a side and a length out of a perimeter material', async () => {
    const { materials } = getProjectResults(await openFixtureProject('grid'));
    expect(materials[0].netAmount).toBeCloseTo(14 - 4 - 0.9, 9);
  });

  test('keeps the quote with its photo', async () => {
    expect(await openFixtureProject('grid')).toMatchObject({
      currency: 'GBP',
      quote: {
        reference: 'Q-12',
        tax: { percent: 20 },
        extraLines: [{ quantity: 1.5, price: 200 }],
        photos: [{ localUri: 'site.jpeg', caption: 'Gate' }],
      },
    });
  });

  test("keeps the account's business and saved materials", async () => {
    expect((await launchFromFixture()).state().profile).toMatchObject({
      business: { name: 'Example Gardens' },
      savedMaterials: [{ material: { name: 'Turf', price: 5 }, currency: 'GBP' }],
    });
  });
});

test('a version 2 move of a large shape is undone exactly', async () => {
  const app = await launchFromStorage();
  await app.open('house');
  app.dispatch(undo());
  const { vertices } = app.snapshot().project.sheets[1].layers[0];
  expect(vertices.slice(0, 101).map(({ x }) => x)).toEqual(
    Array.from({ length: 101 }, (_, index) => index * 10),
  );
});

test('version 2 settings are read', async () => {
  expect((await launchFromStorage()).state().preferences).toMatchObject({
    leadingSystem: 'imperial',
    feetAndInches: true,
  });
});
