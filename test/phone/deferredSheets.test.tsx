import './support/gestureSources';

import { fireEvent, screen } from '@testing-library/react-native';

import { getDeferredList } from '@/core/storage/deferredLists';
import { withoutHistory } from '@/core/storage/records';
import { writeProject } from '@/core/storage/writeProject';

import { createImageSheet, createTestProject, layerOf, rectangle } from '../support/projects';
import { layOutStage, tapOnImage } from './support/phoneApp';
import {
  ANN,
  clearDeviceStorage,
  pressButtons,
  renderApp,
  waitForText,
} from './support/storageApp';

const SHEET_COUNT = 8;

/** Its layers are large enough for chunks of their own, and the top one is empty. */
function createRoomSheet() {
  const rooms = Array.from({ length: 12 }, (_, index) =>
    layerOf(rectangle(index * 20, 0, index * 20 + 20, 20)),
  );
  const emptyLayer = { ...rooms[0], id: 'empty', closed: false, vertices: [], segments: [] };
  return { ...createImageSheet([...rooms, emptyLayer]), thumbnailUri: 'plan.png' };
}

let getSheets;

const getParsedIndices = () =>
  getSheets().flatMap((sheet, index) => (getDeferredList(sheet, 'layers') ? [] : index));

beforeEach(async () => {
  const sheets = Array.from({ length: SHEET_COUNT }, createRoomSheet);
  const project = createTestProject(sheets[0], { sheets, ownerId: ANN.id });
  const { services } = renderApp(ANN);
  await waitForText('No projects yet');
  screen.unmount();
  await services.files.write('plan.png', Uint8Array.of(7));
  await writeProject(services, withoutHistory(project), null);

  const { store } = renderApp(ANN);
  getSheets = () => store.getState().editor.project.sheets;
  await pressButtons(/^Untitled, image project/);
  await layOutStage();
});

afterEach(clearDeviceStorage);

test('adding a point on the Canvas parses no other sheet', async () => {
  await tapOnImage([150, 200]);
  await waitForText('Saved');
  expect(getSheets()[0].layers.at(-1).vertices).toHaveLength(1);
  expect(getParsedIndices()).toEqual([0]);
});

test('opening Export parses no other sheet', async () => {
  await pressButtons('More', /^Export/);
  await waitForText('Real size');
  expect(getParsedIndices()).toEqual([0]);
});

test('a new group from the layer list parses no other sheet', async () => {
  await pressButtons('Layer list');
  fireEvent.press(screen.getAllByRole('checkbox').at(-1));
  await pressButtons('Group', 'Save');
  expect(getSheets()[0].layers.filter(({ groupId }) => groupId !== null)).toHaveLength(1);
  expect(getParsedIndices()).toEqual([0]);
});
