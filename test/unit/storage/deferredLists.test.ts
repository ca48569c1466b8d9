import fc from 'fast-check';

import { describeExportScope } from '@/core/exchange/describeExportScope';
import { getDeferredList } from '@/core/storage/deferredLists';
import { chunksOf, manifestKey } from '@/core/storage/keys';
import { readProject } from '@/core/storage/readProject';
import { editProject, redo, undo } from '@/store/editor/editProject';
import { projectOpened, sheetActivated } from '@/store/editor/editorSlice';
import { deleteSheet, shareScale } from '@/store/editor/sheetActions';

import { createDisk, leftBehindOn } from '../../support/disk';
import { launch, PICTURE } from '../../support/launch';
import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';

const SHEET_COUNT = 4;
const ROOM_COUNT = 12;

/** Each room is 1 m². */
const createRooms = (name: string) =>
  Array.from({ length: ROOM_COUNT }, (_, index) =>
    layerOf(rectangle(index * 100, 0, index * 100 + 100, 100), { name }),
  );

const sheets = Array.from({ length: SHEET_COUNT }, (_, index) =>
  createImageSheet(createRooms(`Floor ${index}`)),
);
const project = createTestProject(sheets[0], { sheets, ownerId: 'ann' });
const savedDisk = createDisk();

beforeAll(async () => {
  const app = await launch(savedDisk);
  await app.files.write(sheets[0].image.localUri, PICTURE);
  app.dispatch(projectOpened({ project }));
  await app.close();
});

async function openOnDisk(disk = leftBehindOn(savedDisk)) {
  const app = await launch(disk);
  await app.open(project.id);
  return { app, disk };
}

const getParsedIndices = (app) =>
  app
    .snapshot()
    .project.sheets.flatMap((sheet, index) => (getDeferredList(sheet, 'layers') ? [] : index));

const deleteFirstLayer = (app) => app.edit(({ layers }) => ({ layers: layers.slice(1) }));

const replaceAllLayers = (layerLists) =>
  editProject((current) => ({
    ...current,
    sheets: current.sheets.map((sheet, index) => ({ ...sheet, layers: layerLists[index] })),
  }));

/** Applies `transform` to the text of the chunk that holds the layers of the sheet at `index`. */
function createDamagedDisk(index: number, transform: (text: string) => string) {
  const disk = leftBehindOn(savedDisk);
  const [key, text] = [...disk.values].find(([, value]) => value.includes(`Floor ${index}`));
  disk.values.set(key, transform(text));
  return disk;
}

const invalidateVertex = (text: string) => text.replace('"x":100', '"x":"?"');

test('opening a project parses only the layers of its active sheet', async () => {
  const { app } = await openOnDisk();
  expect(getParsedIndices(app)).toEqual([0]);
});

test('an edit and its save parse no other sheet', async () => {
  const { app } = await openOnDisk();
  deleteFirstLayer(app);
  await app.save();
  expect([app.status(), getParsedIndices(app)]).toEqual(['saved', [0]]);
});

test("a project's listed total includes the sheets that were not parsed", async () => {
  const { app, disk } = await openOnDisk();
  deleteFirstLayer(app);
  await app.save();
  const { summaries } = (await launch(disk)).state().library;
  expect(summaries[project.id].totalArea).toBeCloseTo(SHEET_COUNT * ROOM_COUNT - 1);
});

test('an edit and its save do not parse the layers of an earlier undo step', async () => {
  const first = await openOnDisk();
  first.app.dispatch(replaceAllLayers(sheets.map(() => createRooms('Found'))));
  await first.app.close();
  const { app } = await openOnDisk(first.disk);
  deleteFirstLayer(app);
  await app.save();
  const lastChange = app.snapshot().history.past[0].changes.at(-1);
  expect(getDeferredList(lastChange, 'removed')).toBeDefined();
});

test('the hidden layers that Export counts include those of sheets that stay unparsed', async () => {
  const first = await openOnDisk();
  const hideFirstLayer = ({ layers }) => layers.with(0, { ...layers[0], visible: false });
  first.app.dispatch(replaceAllLayers(sheets.map(hideFirstLayer)));
  await first.app.close();
  const { app } = await openOnDisk(first.disk);
  const reopened = app.snapshot().project;
  expect(describeExportScope(reopened, reopened.sheets[0]).at(-1)).toMatch(/^4 hidden layers/);
  expect(getParsedIndices(app)).toEqual([0]);
});

test('sharing a scale yields after each sheet that it parses', async () => {
  const { app, disk } = await openOnDisk();
  const parsedCounts: number[] = [];
  let timeMs = 0;
  disk.storage.scheduler = {
    now: () => (timeMs += 1000),
    yieldToEventLoop: async () => void parsedCounts.push(getParsedIndices(app).length),
  };
  const [{ image }, ...peers] = app.snapshot().project.sheets;
  const services = { storage: disk.storage, readPageScales: async () => ({ scales: [] }) };
  await shareScale(createImageSheet([], 0.02).scale, image, peers)(
    app.dispatch,
    app.state,
    services,
  );
  expect(parsedCounts).toEqual([2, 3, 4]);
});

test('a project that was stored with inline layers defers them after its first edit', async () => {
  const disk = leftBehindOn(savedDisk);
  const { sheetSummaries, ...manifest } = JSON.parse(disk.values.get(manifestKey(project)));
  const history = { past: [], future: [] };
  const root = [{ project: { ...project, sheets: { $chunks: ['sheets'] } }, history }];
  disk.values.set(manifestKey(project), JSON.stringify(manifest));
  disk.values.set(chunksOf(project) + manifest.rootChunkId, JSON.stringify(root));
  disk.values.set(`${chunksOf(project)}sheets`, JSON.stringify(sheets));
  const first = await openOnDisk(disk);
  first.app.dispatch(editProject((current) => ({ ...current, name: 'Tower' })));
  await first.app.close();
  expect(getParsedIndices((await openOnDisk(disk)).app)).toEqual([0]);
});

test('a second tab saves a whole copy after the first has deleted the chunks', async () => {
  const { app: firstTab, disk } = await openOnDisk();
  const { app: secondTab } = await openOnDisk(disk);
  const keepFirstSheet = (current) => ({ ...current, sheets: current.sheets.slice(0, 1) });
  firstTab.dispatch(editProject(keepFirstSheet, { clearHistory: true }));
  await firstTab.save();
  deleteFirstLayer(secondTab);
  await secondTab.save();
  const { snapshot } = await readProject(disk.storage, secondTab.snapshot().project);
  expect(snapshot.project.sheets.slice(1)).toEqual(sheets.slice(1));
});

test('any edits, undos and reopenings store what they give without storage', async () => {
  const anyCommand = fc.record({
    kind: fc.constantFrom('edit', 'replaceAll', 'reverse', 'delete', 'undo', 'undo', 'redo'),
    sheetIndex: fc.nat(SHEET_COUNT - 1),
    reopens: fc.boolean(),
  });
  const reverseSheets = (current) => ({ ...current, sheets: current.sheets.toReversed() });

  function runCommand(app, { kind, sheetIndex }, layerLists) {
    const currentSheets = app.snapshot().project.sheets;
    const sheet = currentSheets[sheetIndex % currentSheets.length];
    const actions = {
      edit: sheetActivated(sheet),
      replaceAll: replaceAllLayers(layerLists),
      reverse: editProject(reverseSheets),
      delete: deleteSheet(sheet.id),
      undo: undo(),
      redo: redo(),
    };
    app.dispatch(actions[kind]);
    if (kind === 'edit') deleteFirstLayer(app);
  }

  const property = fc.asyncProperty(fc.array(anyCommand, { maxLength: 10 }), async (commands) => {
    const trial = await launch(createDisk(), null);
    trial.dispatch(projectOpened({ project: { ...project, ownerId: null } }));
    const disk = leftBehindOn(savedDisk);
    let { app } = await openOnDisk(disk);
    for (const command of commands) {
      const layerLists = sheets.map(() => createRooms('Found'));
      runCommand(trial, command, layerLists);
      runCommand(app, command, layerLists);
      await app.save();
      if (command.reopens) ({ app } = await openOnDisk(disk));
    }
    const { snapshot } = await readProject(disk.storage, project);
    expect(snapshot.project.sheets).toEqual(trial.snapshot().project.sheets);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ['an invalid vertex on the active sheet', 0, invalidateVertex],
  ['truncated layers on another sheet', 2, (text) => text.slice(0, -10)],
])('%s is reported when the project opens', async (_, index, transform) => {
  await expect(openOnDisk(createDamagedDisk(index, transform))).rejects.toMatchObject({
    kind: 'damaged',
  });
});

test('an invalid vertex on another sheet is reported at each use of that sheet', async () => {
  const { app } = await openOnDisk(createDamagedDisk(2, invalidateVertex));
  const readLayers = () => app.snapshot().project.sheets[2].layers;
  expect(readLayers).toThrow('The data is damaged');
  expect(readLayers).toThrow('The data is damaged');
});

test('a save keeps the stored text of a damaged sheet', async () => {
  const { app, disk } = await openOnDisk(createDamagedDisk(2, invalidateVertex));
  deleteFirstLayer(app);
  await app.save();
  const damagedTexts = [...disk.values.values()].filter((text) => text.includes('"x":"?"'));
  expect([app.status(), damagedTexts.length]).toEqual(['saved', 1]);
});

test('a backup is restored beside a project that has a damaged inactive sheet', async () => {
  const source = await launch(leftBehindOn(savedDisk));
  await source.exportBackup('all');
  const app = await launch(createDamagedDisk(2, invalidateVertex));
  await app.restoreBackup(source.shared[0].bytes);
  expect(app.names()).toEqual(['Untitled', 'Untitled restored']);
});
