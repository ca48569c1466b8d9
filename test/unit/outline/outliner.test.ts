import { formatNotice } from '@/core/outline/editing/wording';
import { undo } from '@/store/editor/editProject';

import { createOutlinerFixture, flushPromises } from '../../support/outliner';
import { createImageSheet, createMapSheet, rectangle } from '../../support/projects';

const LEAK = { ok: false, failure: 'leak' } as const;
const TAP = { x: 10, y: 10 };
const SQUARE = { corners: rectangle(0, 0, 30, 30) };

test('taps in quick succession each make a closed layer', async () => {
  const { tapPicture, getSquareSides } = createOutlinerFixture();
  await tapPicture(3);
  expect(getSquareSides()).toEqual([50, 50, 50]);
});

test('the slider redraws only the newest outline, which is selected', async () => {
  const { tapPicture, moveSlider, getSquareSides } = createOutlinerFixture();
  await tapPicture(2);
  await moveSlider(70);
  expect(getSquareSides()).toEqual([50, 70]);
});

test('slider values that arrive during a redraw are coalesced', async () => {
  const { tapPicture, moveSlider, findOutline } = createOutlinerFixture();
  await tapPicture();
  await moveSlider(51, 52, 53, 54);
  expect(findOutline.mock.calls.map(([, { sensitivity }]) => sensitivity)).toEqual([50, 51, 54]);
});

test('an outline and its redraws are one undo step', async () => {
  const { tapPicture, moveSlider, dispatch, getSquareSides } = createOutlinerFixture();
  await tapPicture();
  await moveSlider(60, 70);
  dispatch(undo());
  expect(getSquareSides()).toEqual([]);
});

test('the slider does not restore an outline that was undone', async () => {
  const { tapPicture, moveSlider, dispatch, getSquareSides } = createOutlinerFixture();
  await tapPicture();
  dispatch(undo());
  await moveSlider(70);
  expect(getSquareSides()).toEqual([]);
});

test('a leak is reported and makes no layer', async () => {
  const { tapPicture, outliner, findOutline, getSquareSides } = createOutlinerFixture();
  findOutline.mockResolvedValueOnce(LEAK);
  await tapPicture();
  expect(outliner.state.get().notice?.kind).toBe('leak');
  expect(getSquareSides()).toEqual([]);
});

test('the slider retries a tap that leaked', async () => {
  const { tapPicture, moveSlider, outliner, findOutline, getSquareSides } = createOutlinerFixture();
  findOutline.mockResolvedValueOnce(LEAK);
  await tapPicture();
  await moveSlider(70);
  expect(outliner.state.get().notice).toBeNull();
  expect(getSquareSides()).toEqual([70]);
});

test('a redraw that leaks keeps the previous outline', async () => {
  const { tapPicture, moveSlider, outliner, findOutline, getSquareSides } = createOutlinerFixture();
  await tapPicture();
  findOutline.mockResolvedValueOnce(LEAK);
  await moveSlider(10);
  expect(outliner.state.get().notice?.kind).toBe('unchanged');
  expect(getSquareSides()).toEqual([50]);
});

test('cancel drops the running tap and the queued ones', async () => {
  const { outliner, getSquareSides } = createOutlinerFixture();
  outliner.handleTouch([TAP]);
  outliner.handleTouch([TAP]);
  outliner.cancel();
  await flushPromises();
  expect(outliner.state.get()).toMatchObject({ isBusy: false, notice: null });
  expect(getSquareSides()).toEqual([]);
});

test('map imagery is never analysed', async () => {
  const { tapPicture, findOutline } = createOutlinerFixture(createMapSheet());
  await tapPicture();
  expect(findOutline).not.toHaveBeenCalled();
});

test('a tap in an outlined shape selects it for the slider', async () => {
  const { tapPicture, touch, moveSlider, getSquareSides } = createOutlinerFixture();
  await tapPicture(2);
  await touch([20, 20]);
  await moveSlider(70);
  expect(getSquareSides()).toEqual([70, 50]);
});

test('selecting an outline moves the slider to its sensitivity', async () => {
  const { tapPicture, touch, moveSlider, outliner } = createOutlinerFixture();
  await tapPicture(2);
  await moveSlider(70);
  await touch([20, 20]);
  expect(outliner.state.get().settings.sensitivity).toBe(50);
});

test('a new outline stops at an existing one', async () => {
  const { touch, getAreas } = createOutlinerFixture();
  await touch([31, 1]);
  await touch([1, 1]);
  expect(getAreas()).toEqual([2500, 1500]);
});

test('an unsure outline makes no layer until it is confirmed', async () => {
  const { tapPicture, outliner, findOutline, getAreas } = createOutlinerFixture();
  findOutline.mockResolvedValueOnce({ ok: true, outline: { ...SQUARE, isUnsure: true } });
  await tapPicture();
  expect(getAreas()).toEqual([]);
  outliner.answerQuestion(true);
  expect(getAreas()).toEqual([900]);
});

test('an outline from the pixels of a page that is over the limit needs confirming', async () => {
  const { tapPicture, outliner, findPlanOutline, getAreas } = createOutlinerFixture();
  findPlanOutline.mockResolvedValueOnce('overLimit');
  await tapPicture();
  expect(getAreas()).toEqual([]);
  outliner.answerQuestion(true);
  expect(getAreas()).toEqual([2500]);
});

test('undo dismisses an unsure outline and keeps the layer before it', async () => {
  const { tapPicture, touch, outliner, findOutline, getAreas } = createOutlinerFixture();
  await touch([201, 1]);
  findOutline.mockResolvedValueOnce({ ok: true, outline: { ...SQUARE, isUnsure: true } });
  await tapPicture();
  outliner.undo();
  expect(outliner.state.get().question).toBeNull();
  expect(getAreas()).toEqual([2500]);
});

test('a layer takes the name and the printed area of its room', async () => {
  const { tapPicture, findOutline, getLayers } = createOutlinerFixture();
  const outline = { ...SQUARE, name: 'Pantry', printedArea: 0.4 };
  findOutline.mockResolvedValueOnce({ ok: true, outline });
  await tapPicture();
  expect(getLayers()).toMatchObject([{ name: 'Pantry', detection: { printedArea: 0.4 } }]);
});

describe('an outline with a hole', () => {
  async function createHoledFixture() {
    const fixture = createOutlinerFixture();
    const outline = { ...SQUARE, holes: [{ corners: rectangle(22, 10, 26, 20) }] };
    fixture.findOutline.mockResolvedValueOnce({ ok: true, outline });
    await fixture.tapPicture();
    return fixture;
  }

  test('gets a cut-out', async () => {
    const [leaf, hole] = (await createHoledFixture()).getLayers();
    expect(hole).toMatchObject({ role: 'cutout', cutFromId: leaf.id });
  });

  test('loses the cut-out if a redraw finds no hole', async () => {
    const { moveSlider, getLayers } = await createHoledFixture();
    await moveSlider(60);
    expect(getLayers()).toHaveLength(1);
  });

  test('turns Holes on when its project is opened again', async () => {
    const { outliner } = createOutlinerFixture((await createHoledFixture()).getActiveSheet());
    expect(outliner.state.get().settings.findsHoles).toBe(true);
  });

  test('keeps a cut-out that the user outlined when it is redrawn', async () => {
    const [leaf, hole] = (await createHoledFixture()).getLayers();
    const lesion = { ...hole, detection: { ...hole.detection, seed: { x: 24, y: 15 } } };
    const { moveSlider, getAreas } = createOutlinerFixture(createImageSheet([lesion, leaf]));
    await moveSlider(60);
    expect(getAreas()).toEqual([40, 3600]);
  });

  test.each(['drop', 'add'] as const)('loses only the hole that "%s" taps', async (mode) => {
    const { outliner, touch, getAreas } = await createHoledFixture();
    outliner.setMode(mode);
    await touch([24, 15]);
    expect(getAreas()).toEqual([900]);
  });

  test('is dropped with its cut-out', async () => {
    const { outliner, touch, getLayers } = await createHoledFixture();
    outliner.setMode('drop');
    await touch([5, 5]);
    expect(getLayers()).toEqual([]);
  });

  test('passes the cut-out to the part that holds it when it is divided', async () => {
    const { outliner, touch, getLayers } = await createHoledFixture();
    outliner.setMode('divide');
    await touch([20, -5], [20, 35]);
    const [, hole, smallerPart] = getLayers();
    expect(hole.cutFromId).toBe(smallerPart.id);
  });
});

test('the slider leaves a corrected outline alone, and says so', async () => {
  const { tapPicture, touch, moveSlider, outliner, getAreas } = createOutlinerFixture();
  await tapPicture();
  outliner.setMode('add');
  await touch([52, 1]);
  await moveSlider(20);
  expect(getAreas()).toEqual([5050]);
  expect(outliner.state.get().notice?.kind).toBe('notRedrawn');
});

test('advice names a sensitivity that was tried and works', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const { tapPicture, outliner, findOutline } = createOutlinerFixture();
  findOutline.mockImplementation(async (_, { sensitivity }) =>
    sensitivity < 40 ? { ok: true, outline: SQUARE } : LEAK,
  );
  await tapPicture();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(formatNotice(outliner.state.get().notice!, 50)).toBe(
    'The region leaks. Lower the sensitivity to 30.',
  );
});

test.each([
  ['a scratch', 'border', rectangle(0, 0, 30, 30)],
  ['the whole background', 'leak', rectangle(0, 0, 5000, 5000)],
])('if Border would outline %s, the notice is "%s"', async (_, expectedKind, corners) => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const { tapPicture, outliner, findOutline } = createOutlinerFixture();
  findOutline.mockImplementation(async (_, { isBorderEdge }) =>
    isBorderEdge ? { ok: true, outline: { corners } } : LEAK,
  );
  await tapPicture();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(outliner.state.get().notice?.kind).toBe(expectedKind);
});

test('a cell that is divided from one at the border counts in the statistics', async () => {
  const { tapPicture, touch, outliner, findOutline, getLayers } = createOutlinerFixture();
  const outline = { corners: rectangle(0, 10, 60, 40), isCutByBorder: true };
  findOutline.mockResolvedValueOnce({ ok: true, outline });
  await tapPicture();
  outliner.setMode('divide');
  await touch([20, 5], [20, 45]);
  expect(getLayers().map(({ detection }) => detection.isCutByBorder)).toEqual([false, true]);
});
