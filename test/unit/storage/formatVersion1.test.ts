// Released data must open in every later release. Never regenerate these fixtures: add a migration.
import { measureSheet } from '@/core/measure/measureSheet';
import { getProjectResults } from '@/core/results/getProjectResults';
import { renameFiles } from '@/core/storage/fileNames';
import { redo, undo } from '@/store/editor/editProject';
import { renameProject } from '@/store/library/projectActions';

import { createDisk, cutOffAfter, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';
import { loadFormatFixture } from './formatFixture';

const { createFixtureDisk, launchFromStorage, launchFromBackup } = loadFormatFixture(1);

describe.each([
  ['storage', launchFromStorage],
  ['backup', launchFromBackup],
])('version 1 %s', (_, launchFromFixture) => {
  /** Replaces each file name with the file's content, which is its name in the fixture. */
  async function openFixtureProject(id: string) {
    const app = await launchFromFixture();
    const { project } = await app.open(id);
    return renameFiles(project, (name) => new TextDecoder().decode(app.files.kept.get(name)));
  }

  const openFixtureSheet = async (id: string) => (await openFixtureProject(id)).sheets[0];

  test('lists every project with its total area', async () => {
    expect((await launchFromFixture()).state().library.summaries).toMatchObject({
      plan: { name: 'Haus Müller, page 1', totalArea: expect.closeTo(100 - 9 + 1.33203125, 9) },
      sibling: { name: 'Haus Müller, page 2', totalArea: null },
      photo: { name: 'Patio 🌿', totalArea: expect.closeTo(2, 9) },
      field: { name: 'North field', totalArea: expect.closeTo(8742.8365, 3) },
    });
  });

  test.each([
    ['plan', 100 - 9 + 1.33203125],
    ['photo', 2],
    ['field', 8742.8365],
  ])('measures the %s project as %f m²', async (id, expectedArea) => {
    expect(measureSheet(await openFixtureSheet(id)).total).toBeCloseTo(expectedArea, 3);
  });

  test('keeps every kind of layer', async () => {
    const { layers } = await openFixtureSheet('plan');
    expect(layers).toMatchObject([
      { name: 'Room', materialIds: ['screed'], segments: [{ lockedLength: 10 }, {}, {}, {}] },
      { name: 'Stairs', role: 'cutout', cutFromId: layers[0].id },
      { name: 'Bay', segments: [{}, {}, { kind: 'curve', control: { x: 100, y: 1200 } }] },
      { name: 'Porch', visible: false },
      { name: 'Diagonal', role: 'ruler' },
      { name: 'Unfinished', closed: false },
    ]);
  });

  test("keeps materials and the project's units", async () => {
    expect(await openFixtureProject('plan')).toMatchObject({
      materials: [{ wastePercent: 10, depth: 0.05, unit: 'm³', packSize: 0.5, price: 80 }],
      metricUnit: 'cm',
      imperialUnit: 'yd',
    });
  });

  test("keeps a material's quantity and cost", async () => {
    expect(getProjectResults(await openFixtureProject('plan')).materials).toMatchObject([
      { amount: expect.closeTo(91 * 1.1 * 0.05, 9), packs: 11, cost: 880 },
    ]);
  });

  test('keeps a PDF page with its original', async () => {
    expect((await openFixtureSheet('sibling')).image).toMatchObject({
      localUri: 'page-2.png',
      pdfUri: 'house.pdf',
      pdfPage: 2,
      pageSize: { width: 0.42, height: 0.42 },
    });
  });

  test('keeps a straightened photo with its original', async () => {
    expect((await openFixtureSheet('photo')).image).toMatchObject({
      localUri: 'straightened-2.jpeg',
      reduction: 2,
      straightening: {
        original: { localUri: 'photo.jpeg', widthPx: 1200 },
        originalScale: { metersPerPixel: 0.02 },
        fromOriginal: [1, 0.1, 0, 0, 1, 0, 0, 0.0001, 1],
      },
    });
  });

  test('keeps the map view', async () => {
    expect((await openFixtureSheet('field')).map).toMatchObject({
      centerLat: 45,
      centerLng: -93,
      zoom: 16.5,
      formattedAddress: '1 Farm Road',
    });
  });
});

test('version 1 settings are read', async () => {
  expect((await launchFromStorage()).state().preferences).toMatchObject({
    metricUnit: 'ha',
    imperialUnit: 'acres',
    snapStepDeg: 45,
    lastProjectId: 'field',
    snapToShapes: false,
    magnifier: false,
  });
});

test('a version 1 undo stack leads back to the empty project', async () => {
  const app = await launchFromStorage();
  const { history } = await app.open('photo');
  history.past.forEach(() => app.dispatch(undo()));
  expect(app.snapshot().project.sheets[0]).toMatchObject({
    image: { localUri: 'photo.jpeg', straightening: null },
    scale: { metersPerPixel: 0.02 },
    layers: [{ vertices: [] }],
  });
});

test('a version 1 redo step is applied and saved', async () => {
  const app = await launchFromStorage();
  await app.open('plan');
  app.dispatch(redo());
  await app.close();
  expect(measureSheet((await app.open('plan')).project.sheets[0]).total).toBeCloseTo(100, 9);
  expect(app.status()).toBe('saved');
});

describe('a straightened version 1 project that is saved as version 2 and reopened', () => {
  async function reopenMigratedProject() {
    const disk = createFixtureDisk();
    const app = await launch(disk);
    await app.dispatch(renameProject(app.place('photo'), 'Patio'));
    await app.settle();
    expect(JSON.parse(disk.values.get('ambit:project:ann:photo')).version).toBeGreaterThan(1);
    const restartedApp = await launch(leftBehindOn(disk));
    await restartedApp.open('photo');
    return restartedApp;
  }

  /** Returns the stored picture and the scale after each of three dispatches of `createAction`. */
  const listPicturesAndScales = (app, createAction) =>
    [1, 2, 3].map(() => {
      app.dispatch(createAction());
      const [{ image, scale }] = app.snapshot().project.sheets;
      return [new TextDecoder().decode(app.files.kept.get(image.localUri)), scale.metersPerPixel];
    });

  test('undoes each picture and scale', async () => {
    expect(listPicturesAndScales(await reopenMigratedProject(), undo)).toEqual([
      ['straightened-2.jpeg', 0.01],
      ['straightened-1.jpeg', 0.01],
      ['photo.jpeg', 0.02],
    ]);
  });

  test('redoes each picture and scale', async () => {
    const app = await reopenMigratedProject();
    listPicturesAndScales(app, undo);
    expect(listPicturesAndScales(app, redo)).toEqual([
      ['straightened-1.jpeg', 0.01],
      ['straightened-2.jpeg', 0.01],
      ['straightened-2.jpeg', 0.01],
    ]);
  });
});

test('a migration that is interrupted at any write loses no layer, step or picture', async () => {
  const expected = await (await launchFromStorage()).open('photo');
  for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount++) {
    const disk = createFixtureDisk();
    const app = await launch(disk);
    const interruption = cutOffAfter(disk, writeCount);
    await app.dispatch(renameProject(app.place('photo'), 'Patio'));
    isInterrupted = interruption.wasReached;

    const restartedApp = await launch(leftBehindOn(disk));
    const { project, history } = await restartedApp.open('photo');
    expect([project.sheets, history]).toEqual([expected.project.sheets, expected.history]);
    expect(restartedApp.files.kept).toEqual(createFixtureDisk().files);
  }
});

test('a version 1 trial that was held for sign-in reopens with its undo stack', async () => {
  const { values, files } = createFixtureDisk();
  const trialValues = [...values]
    .filter(([key]) => key.includes(':ann:photo'))
    .map(([key, value]) => [key.replace(':ann:', ':trial:'), value.replace('"ann"', 'null')]);
  const trialApp = await launch(createDisk(new Map(trialValues), files), null);

  const { project, history } = await (await launchFromStorage()).open('photo');
  expect(trialApp.snapshot()).toEqual({ project: { ...project, ownerId: null }, history });
});
