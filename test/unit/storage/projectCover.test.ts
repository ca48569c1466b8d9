import { createCover } from '@/core/storage/createCover';
import { findProjects } from '@/core/storage/findProjects';
import { parseManifest } from '@/core/storage/manifest';
import { summariseProject } from '@/core/storage/summariseProject';

import { createHoleSheet } from '../../support/largeSheets';
import {
  createGridSheet,
  createImageSheet,
  createMapSheet,
  createTestProject,
  layerOf,
  points,
  rectangle,
} from '../../support/projects';

const room = layerOf(rectangle(0, 0, 600, 300));
const bowTie = layerOf(points([0, 0], [100, 100], [100, 0], [0, 60]));
const summariseLayers = (...layers: (typeof room)[]) =>
  summariseProject(createTestProject(createImageSheet(layers)));

test('shapes keep their position on the thumbnail of a picture', () => {
  const sheet = { ...createImageSheet([room]), thumbnailUri: 'small.jpeg' };
  expect(createCover(createTestProject(sheet))).toMatchObject({
    thumbnailUri: 'small.jpeg',
    paths: [{ data: 'M0 0 48 0 48 24 0 24Z', isFilled: true }],
  });
});

test('shapes fill a cover that has no picture', () => {
  const { paths } = createCover(createTestProject(createGridSheet([room])));
  expect(paths[0].data).toBe('M10 29 86 29 86 67 10 67Z');
});

test("a map's cover has its address and no imagery", () => {
  const sheet = createMapSheet();
  const project = createTestProject({
    ...sheet,
    map: { ...sheet.map, formattedAddress: 'Hyde Park' },
  });
  expect(createCover(project)).toEqual({ caption: 'Hyde Park', thumbnailUri: null, paths: [] });
});

test('the cover shows the first sheet that has a shape', () => {
  const sheets = [createImageSheet(), { ...createImageSheet([room]), fileName: 'upstairs.pdf' }];
  expect(createCover(createTestProject(sheets[0], { sheets })).caption).toBe('upstairs.pdf');
});

test('the cover of 2,000 layers stays small', () => {
  expect(JSON.stringify(createCover(createTestProject(createHoleSheet(2000)))).length).toBeLessThan(
    1500,
  );
});

test.each([
  ['one room', [room], undefined],
  ['a crossing', [bowTie], ['crossing']],
  ['a hidden crossing', [{ ...bowTie, visible: false }], undefined],
  ['an overlap', [room, layerOf(rectangle(100, 100, 200, 200))], ['overlap']],
  ['a shared wall', [room, layerOf(rectangle(600, 0, 700, 300))], undefined],
])('the warnings for %s', (_, layers, expected) => {
  expect(summariseLayers(...layers).warnings).toEqual(expected);
});

test('a project is found by its file name', () => {
  const summary = summariseProject(
    createTestProject({ ...createImageSheet(), fileName: 'Gärten.pdf' }),
  );
  expect(findProjects([summary, summariseLayers(room)], 'garten')).toEqual([summary]);
});

test('an invalid cover and invalid warnings are dropped, and the project stays readable', () => {
  const summary = { ...summariseLayers(room), cover: { paths: 7 }, warnings: ['flood'] };
  const manifest = parseManifest(
    JSON.stringify({ version: 2, rootChunkId: 'a', fileNames: [], summary }),
  );
  expect(manifest?.summary).toEqual({ ...summary, cover: undefined, warnings: undefined });
});
