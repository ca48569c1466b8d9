import { createOutliner } from '@/hooks/outline/createOutliner';
import { undo } from '@/store/editor/editProject';
import type { Sheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { PixelServices } from '@/types/pixels.types';

import { editorWith } from '../../support/editor';
import { createImageSheet, createMapSheet, rectangle } from '../../support/projects';

jest.mock('@/hooks/notify', () => ({ notify: jest.fn() }));

const LEAK = { ok: false, failure: 'leak' } as const;
const TAP = { x: 10, y: 10 };

const flushPromises = () => new Promise(setImmediate);

/** Its stub service returns a square at the tap, whose side equals the sensitivity. */
function createFixture(sheet: Sheet = createImageSheet()) {
  const { dispatch, state } = editorWith(sheet);
  const findOutline = jest.fn<
    ReturnType<PixelServices['findOutline']>,
    Parameters<PixelServices['findOutline']>
  >(async ({ seed: { x, y }, sensitivity }, options) => {
    await Promise.resolve();
    options?.signal?.throwIfAborted();
    return { ok: true, corners: rectangle(x, y, x + sensitivity, y + sensitivity) };
  });
  const outliner = createOutliner(
    { dispatch, getState: () => ({ editor: state() }) } as never,
    findOutline,
  );
  const getSquareSides = () =>
    state()
      .sheet!.layers.filter(({ closed }) => closed)
      .map(({ vertices }) => (vertices[1] as Point).x - (vertices[0] as Point).x);

  async function tapPicture(count = 1) {
    for (let tap = 0; tap < count; tap++) outliner.outlineAt({ x: 100 * tap, y: 0 });
    await flushPromises();
  }
  async function moveSlider(...values: number[]) {
    values.forEach(outliner.setSensitivity);
    await flushPromises();
  }
  return { outliner, findOutline, dispatch, getSquareSides, tapPicture, moveSlider };
}

test('taps in quick succession each make a closed layer', async () => {
  const { tapPicture, getSquareSides } = createFixture();
  await tapPicture(3);
  expect(getSquareSides()).toEqual([50, 50, 50]);
});

test('the slider redraws only the last outline', async () => {
  const { tapPicture, moveSlider, getSquareSides } = createFixture();
  await tapPicture(2);
  await moveSlider(70);
  expect(getSquareSides()).toEqual([50, 70]);
});

test('slider values that arrive during a redraw are coalesced', async () => {
  const { tapPicture, moveSlider, findOutline } = createFixture();
  await tapPicture();
  await moveSlider(51, 52, 53, 54);
  expect(findOutline.mock.calls.map(([{ sensitivity }]) => sensitivity)).toEqual([50, 51, 54]);
});

test('an outline and its redraws are one undo step', async () => {
  const { tapPicture, moveSlider, dispatch, getSquareSides } = createFixture();
  await tapPicture();
  await moveSlider(60, 70);
  dispatch(undo());
  expect(getSquareSides()).toEqual([]);
});

test('the slider does not restore an outline that was undone', async () => {
  const { tapPicture, moveSlider, dispatch, getSquareSides } = createFixture();
  await tapPicture(2);
  dispatch(undo());
  await moveSlider(70);
  expect(getSquareSides()).toEqual([50]);
});

test('a leak is reported and makes no layer', async () => {
  const { tapPicture, outliner, findOutline, getSquareSides } = createFixture();
  findOutline.mockResolvedValueOnce(LEAK);
  await tapPicture();
  expect(outliner.state.get().failure).toBe('leak');
  expect(getSquareSides()).toEqual([]);
});

test('a region that reaches the padding of a straightened photo is a leak', async () => {
  const sheet = createImageSheet();
  const fromOriginal = [1, 0, TAP.x, 0, 1, 0, 0, 0, 1];
  const straightening = { original: sheet.image, originalScale: null, fromOriginal };
  const { outliner } = createFixture({ ...sheet, image: { ...sheet.image, straightening } });
  outliner.outlineAt(TAP);
  await flushPromises();
  expect(outliner.state.get().failure).toBe('leak');
});

test('the slider retries a tap that leaked', async () => {
  const { tapPicture, moveSlider, outliner, findOutline, getSquareSides } = createFixture();
  findOutline.mockResolvedValueOnce(LEAK);
  await tapPicture();
  await moveSlider(70);
  expect(outliner.state.get().failure).toBeNull();
  expect(getSquareSides()).toEqual([70]);
});

test('a redraw that leaks keeps the previous outline', async () => {
  const { tapPicture, moveSlider, outliner, findOutline, getSquareSides } = createFixture();
  await tapPicture();
  findOutline.mockResolvedValueOnce(LEAK);
  await moveSlider(10);
  expect(outliner.state.get().failure).toBe('kept');
  expect(getSquareSides()).toEqual([50]);
});

test('cancel drops the running tap and the queued ones', async () => {
  const { outliner, getSquareSides } = createFixture();
  outliner.outlineAt(TAP);
  outliner.outlineAt(TAP);
  outliner.cancel();
  await flushPromises();
  expect(outliner.state.get()).toMatchObject({ isBusy: false, failure: null });
  expect(getSquareSides()).toEqual([]);
});

test('map imagery is never analysed', async () => {
  const { tapPicture, findOutline } = createFixture(createMapSheet());
  await tapPicture();
  expect(findOutline).not.toHaveBeenCalled();
});
