import { createCanvasController } from '@/controllers/canvas/createCanvasController';
import { TAP_TIMEOUT_MS } from '@/controllers/stage/createStageController';
import { withLayer } from '@/core/drawing/editState';
import { splitDraft } from '@/core/stage/draftScene';
import { createSheetView } from '@/core/stage/sheetView';
import { createAppStore } from '@/store/createAppStore';
import { selectEditState } from '@/store/editor/editorSelectors';
import { projectOpened, toolChosen } from '@/store/editor/editorSlice';

import { baseServices } from '../../support/baseServices';
import {
  createImageSheet,
  createMapSheet,
  createTestProject,
  layerOf,
} from '../../support/projects';
import { createEditState, STAGE, TOUCH_OPTIONS } from '../../support/touches';
import { advanceFrame, createTestStage } from './createTestStage';

const RAIL_RIGHT = 50;
const LABEL_EXTENT = 26;

/** Vertex 0 is at (300, 300). */
const createRing = (vertexCount, traits = {}) =>
  layerOf(
    Array.from({ length: vertexCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / vertexCount;
      return { x: 200 + 100 * Math.cos(angle), y: 300 + 100 * Math.sin(angle) };
    }),
    traits,
  );

function openSheet(sheet, tool, services = baseServices()) {
  const store = createAppStore(services);
  store.dispatch(projectOpened({ project: createTestProject(sheet) }));
  store.dispatch(toolChosen(tool));
  const canvas = createCanvasController(store, createSheetView(sheet), services.device);
  canvas.view.resize(STAGE);
  const stage = createTestStage(canvas.view, (start) => canvas.startTouch(start, TOUCH_OPTIONS));
  return {
    ...stage,
    canvas,
    getEditState: () => selectEditState(store.getState()),
    dragTo(x, y) {
      stage.move(x, y);
      advanceFrame();
    },
  };
}

/** Screen points equal picture pixels. */
function openLayer(layer, tool = 'select') {
  const session = openSheet(createImageSheet([layer]), tool);
  session.canvas.view.jumpTo({ center: { x: STAGE.width / 2, y: STAGE.height / 2 }, scale: 1 });
  return { ...session, getLayer: () => session.getEditState().sheet.layers[0] };
}

describe('a drag of a few points', () => {
  test.each([2, 4, 6])('moves the vertex by %d pt once the tap timeout has passed', (distance) => {
    const { down, dragTo, up, getLayer } = openLayer(createRing(6));
    down(300, 300);
    jest.advanceTimersByTime(TAP_TIMEOUT_MS);
    dragTo(300 + distance, 300);
    up(300 + distance, 300);
    expect(getLayer().vertices[0]).toMatchObject({ x: 300 + distance, y: 300 });
  });

  test('is previewed at the tap timeout, without another move', () => {
    const { down, dragTo, canvas } = openLayer(createRing(6));
    down(300, 300);
    dragTo(303, 300);
    jest.advanceTimersByTime(TAP_TIMEOUT_MS);
    expect(canvas.preview.get().cursor).toEqual({ x: 303, y: 300 });
  });

  test('only selects the vertex if it ends within the tap timeout', () => {
    const ring = createRing(6);
    const { down, dragTo, up, getLayer, getEditState } = openLayer(ring);
    down(300, 300);
    dragTo(304, 302);
    up(304, 302);
    expect(getLayer()).toBe(ring);
    expect(getEditState().focus.selection).toEqual({ kind: 'vertex', index: 0 });
  });
});

describe('a vertex drag', () => {
  test('previews only the two adjacent edges', () => {
    const { down, dragTo, canvas } = openLayer(createRing(1000));
    down(300, 300);
    dragTo(320, 300);
    const { replaced, excerpt } = canvas.preview.get().patch;
    expect(replaced).toEqual({ first: 999, count: 2 });
    expect(excerpt.vertices).toHaveLength(3);
  });

  test('draws no paths if its edges are straight', () => {
    const { down, dragTo, canvas } = openLayer(createRing(6));
    down(300, 300);
    dragTo(320, 300);
    expect(canvas.spriteScene.get()).not.toBeNull();
    expect(canvas.previewBounds.get()).toBeNull();
  });

  test('draws a curved edge as a path, within the bounds of the changing edges', () => {
    const ring = createRing(1000);
    ring.segments[0] = { ...ring.segments[0], kind: 'curve', control: { x: 305, y: 300 } };
    const { down, dragTo, canvas } = openLayer(ring);
    down(300, 300);
    dragTo(320, 300);
    expect(canvas.spriteScene.get()).toBeNull();
    expect(canvas.previewBounds.get()).toEqual({ minX: 256, minY: 256, maxX: 352, maxY: 352 });
  });

  test('keeps the static scene from frame to frame', () => {
    const { down, dragTo, canvas } = openLayer(createRing(6));
    down(300, 300);
    dragTo(320, 300);
    const scene = canvas.staticScene.get();
    dragTo(330, 310);
    expect(canvas.staticScene.get()).toBe(scene);
  });
});

test.each([
  ['vertex', 300],
  ['shape', 200],
])('a frame of a %s drag does not iterate over the layer', (_, startX) => {
  const ring = createRing(5000);
  const readVertex = jest.fn(Reflect.get);
  const { down, dragTo } = openLayer({
    ...ring,
    vertices: new Proxy(ring.vertices, { get: readVertex }),
  });
  down(startX, 300);
  dragTo(startX + 20, 300);
  readVertex.mockClear();
  dragTo(startX + 30, 300);
  expect(readVertex.mock.calls.length).toBeLessThan(10);
});

test('a shape that was previewed simplified moves with all its vertices', () => {
  const ring = createRing(5000);
  const { down, dragTo, up, getLayer } = openLayer(ring);
  down(200, 300);
  dragTo(220, 300);
  up(220, 300);
  expect(getLayer().vertices).toHaveLength(5000);
  expect(getLayer().vertices[1250]).toEqual({
    id: ring.vertices[1250].id,
    x: expect.closeTo(220, 9),
    y: expect.closeTo(400, 9),
  });
});

test('the Line tool previews only the new edge', () => {
  const ring = createRing(6);
  const { down, canvas } = openLayer(
    { ...ring, closed: false, segments: ring.segments.slice(0, -1) },
    'line',
  );
  down(350, 150);
  expect(canvas.preview.get()).toMatchObject({
    patch: { replaced: { first: 5, count: 0 }, excerpt: { segments: { length: 1 } } },
    dashedSegments: [0],
  });
});

test('Freehand keeps a corner that was passed between two frames', () => {
  const { down, move, up, getLayer } = openLayer(layerOf([], { closed: false }), 'freehand');
  down(100, 100);
  move(300, 100);
  move(300, 300);
  advanceFrame();
  up(300, 300);
  expect(getLayer().vertices).toContainEqual(expect.objectContaining({ x: 300, y: 100 }));
});

test('an unfocused layer that a draft changes moves from the static scene to the preview', () => {
  const [unfocused, focused] = [createRing(4), createRing(5)];
  const committed = createEditState(createImageSheet([unfocused, focused]));
  const changed = { ...createRing(6), id: unfocused.id };
  const { staticScene, preview } = splitDraft(
    { editState: withLayer(committed, changed) },
    committed,
  );
  expect(staticScene.layers).toEqual([focused]);
  expect(preview.unfocusedLayers).toEqual([changed]);
});

test('"Fit to screen" shows a shape beyond the picture, with its labels clear of the rail', () => {
  const corners = [
    { x: -3000, y: 0 },
    { x: 100, y: 0 },
    { x: -3000, y: 500 },
  ];
  const { canvas } = openLayer(layerOf(corners));
  canvas.fitToScreen();
  const left = canvas.view.settled.get().toScreen(corners[0]).x;
  expect(left - LABEL_EXTENT).toBeGreaterThan(RAIL_RIGHT);
});

test("saveMapView stores the camera in a map's sheet", () => {
  const { canvas, getEditState } = openSheet(createMapSheet(), 'line');
  canvas.view.jumpTo({ center: { lat: 45, lng: -93 }, scale: 2 ** 12 });
  canvas.saveMapView();
  expect(getEditState().sheet).toMatchObject({ map: { zoom: 12 } });
});

test('Auto outline takes a double tap as one tap', () => {
  const services = baseServices();
  services.device.now = () => new Date(0);
  const { canvas } = openSheet(createImageSheet(), 'outline', services);
  const onCommit = jest.fn();
  for (const point of [
    { x: 200, y: 300 },
    { x: 204, y: 297 },
  ]) {
    canvas.startTouch(point, { ...TOUCH_OPTIONS, onCommit })?.release(point);
  }
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('a tap on a map adds a vertex although Auto outline was chosen on another sheet', () => {
  const { canvas, getEditState } = openSheet(createMapSheet(), 'outline');
  const point = { x: 200, y: 300 };
  canvas.startTouch(point, TOUCH_OPTIONS).release(point);
  expect(getEditState().sheet.layers[0].vertices).toHaveLength(1);
});
