import { findOutlineAt } from '@/core/outline/editing/outlinePolygons';
import { editSheet, undo } from '@/store/editor/editProject';
import { deleteSheet } from '@/store/editor/sheetActions';

import { createOutlinerFixture, flushPromises } from '../../support/outliner';
import { createImageSheet, rectangle } from '../../support/projects';

const VIEW = { minX: 0, minY: 0, maxX: 1000, maxY: 1000 };
const UNSURE = { corners: rectangle(100, 0, 130, 30), isUnsure: true };

/** Outlines the first square, then finds all like it. */
async function openReview(found?) {
  const fixture = createOutlinerFixture(createImageSheet(), { ...createImageSheet(), id: 'other' });
  if (found) fixture.findSimilar.mockResolvedValue(found);
  await fixture.tapPicture();
  fixture.outliner.findAll(VIEW);
  await flushPromises();
  async function keepReview() {
    fixture.outliner.keepReview();
    await flushPromises();
    return fixture.getAreas();
  }
  return { ...fixture, keepReview };
}

test('a review changes nothing until it is kept', async () => {
  expect((await openReview()).getAreas()).toEqual([2500]);
});

test('keeping adds the objects of a similar size, and not the example again', async () => {
  expect(await (await openReview()).keepReview()).toEqual([2500, 2500, 1600]);
});

test('a kept review is one undo step', async () => {
  const { keepReview, dispatch, getAreas } = await openReview();
  await keepReview();
  dispatch(undo());
  expect(getAreas()).toEqual([2500]);
});

test('the size filter needs no new search', async () => {
  const { outliner, keepReview, findSimilar } = await openReview();
  outliner.setSizeFactor(50);
  expect(await keepReview()).toEqual([2500, 2500, 1600, 100]);
  expect(findSimilar).toHaveBeenCalledTimes(1);
});

test('a dropped candidate stays dropped when the sensitivity changes', async () => {
  const { touch, moveSlider, keepReview } = await openReview();
  await touch([120, 20]);
  await moveSlider(60);
  expect(await keepReview()).toEqual([2500, 1600]);
});

test('a tap on a missed object adds it', async () => {
  const { touch, keepReview } = await openReview([]);
  await touch([501, 1]);
  expect(await keepReview()).toEqual([2500, 2500]);
});

test('a stroke separates a candidate', async () => {
  const { outliner, touch, keepReview } = await openReview();
  outliner.setMode('divide');
  await touch([110, -5], [110, 55]);
  expect(await keepReview()).toEqual([2500, 2000, 500, 1600]);
});

test('an unsure candidate is not kept', async () => {
  expect(await (await openReview([UNSURE])).keepReview()).toEqual([2500]);
});

test('a tap includes an unsure candidate', async () => {
  const { touch, keepReview } = await openReview([UNSURE]);
  await touch([110, 10]);
  expect(await keepReview()).toEqual([2500, 900]);
});

test('"All sheets" searches the other sheets too', async () => {
  const { outliner, keepReview } = await openReview();
  outliner.setAllSheets(true);
  expect(await keepReview()).toEqual([2500, 2500, 1600, 2500, 2500, 1600]);
});

test('cancelling "All sheets" returns to the review of one sheet', async () => {
  const { outliner, keepReview } = await openReview();
  outliner.setAllSheets(true);
  outliner.cancel();
  await flushPromises();
  expect(outliner.state.get().review?.isAllSheets).toBe(false);
  expect(await keepReview()).toHaveLength(3);
});

test('the slider redraws a kept outline once it is selected', async () => {
  const { keepReview, touch, moveSlider, getAreas } = await openReview();
  await keepReview();
  await touch([210, 10]);
  await moveSlider(20);
  expect(getAreas()).toEqual([2500, 2500, 400]);
});

test('an outline whose centroid lies outside it gets a seed inside it', async () => {
  const ring = {
    corners: rectangle(100, 0, 160, 60),
    holes: [{ corners: rectangle(110, 10, 150, 50) }],
  };
  const { keepReview, getLayers } = await openReview([ring]);
  await keepReview();
  expect(findOutlineAt([ring], getLayers()[1].detection.seed)).toBe(ring);
});

describe('on another sheet', () => {
  test('a tap corrects a review of all sheets', async () => {
    const { outliner, showSheet, touch, keepReview } = await openReview();
    outliner.setAllSheets(true);
    showSheet(1);
    await touch([210, 10]);
    expect(await keepReview()).toEqual([2500, 2500, 1600, 2500, 2500]);
  });

  test('a tap asks to finish a review of one sheet', async () => {
    const { outliner, showSheet, touch } = await openReview();
    showSheet(1);
    await touch([210, 10]);
    expect(outliner.state.get().notice?.kind).toBe('reviewElsewhere');
  });
});

test('a deleted sheet leaves the review', async () => {
  const { outliner, dispatch } = await openReview();
  outliner.setAllSheets(true);
  await flushPromises();
  dispatch(deleteSheet('other'));
  expect(outliner.state.get().review?.found).not.toHaveProperty('other');
});

test('a review closes when its picture is replaced', async () => {
  const { outliner, dispatch } = await openReview();
  dispatch(
    editSheet(({ sheet, focus }) => ({
      sheet: { ...sheet, image: { ...sheet.image, localUri: 'straightened.png' } },
      focus,
    })),
  );
  expect(outliner.state.get().review).toBeNull();
});

describe('during a review', () => {
  test('undo restores a dropped candidate', async () => {
    const { outliner, touch, keepReview } = await openReview();
    await touch([120, 20]);
    outliner.undo();
    expect(await keepReview()).toEqual([2500, 2500, 1600]);
  });

  test('redo drops it again', async () => {
    const { outliner, touch, keepReview } = await openReview();
    await touch([120, 20]);
    outliner.undo();
    outliner.redo();
    expect(await keepReview()).toEqual([2500, 1600]);
  });

  test('undo shows the sheet of the correction', async () => {
    const { outliner, touch, showSheet, getActiveSheet } = await openReview();
    const { id } = getActiveSheet();
    await touch([120, 20]);
    showSheet(1);
    outliner.undo();
    expect(getActiveSheet().id).toBe(id);
  });

  test('undo without a correction closes the review and keeps the example', async () => {
    const { outliner, getAreas } = await openReview();
    outliner.undo();
    expect(outliner.state.get().review).toBeNull();
    expect(getAreas()).toEqual([2500]);
  });

  test('undo takes a later edit of the project first', async () => {
    const { outliner, touch, keepReview } = await openReview();
    outliner.setMode('drop');
    await touch([120, 20]);
    await touch([20, 20]);
    outliner.undo();
    expect(await keepReview()).toEqual([2500, 1600]);
  });
});
