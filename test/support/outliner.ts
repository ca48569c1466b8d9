import { createOutliner } from '@/controllers/outline/createOutliner';
import { sheetActivated } from '@/store/editor/editorSlice';
import type { Sheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { OutlineAttempt, OutlineResult } from '@/types/outline.types';

import { editorWith } from './editor';
import { createImageSheet, points, rectangle } from './projects';
import { computeArea } from './syntheticShapes';

export const flushPromises = () => new Promise(setImmediate);

const createSquare = (x: number, y: number, side: number) => ({
  corners: rectangle(x, y, x + side, y + side),
});

async function waitUnlessAborted({ signal }) {
  await Promise.resolve();
  signal.throwIfAborted();
}

/**
 * An outliner with a stub provider. A tap gives a square that starts 1 px before it and whose side
 * is the sensitivity. "Find all" gives squares of side 50, 50, 40 and 10, at intervals of 100 px.
 */
export function createOutlinerFixture(sheet: Sheet = createImageSheet(), ...otherSheets: Sheet[]) {
  const { store, dispatch, state } = editorWith(sheet, { sheets: [sheet, ...otherSheets] });
  const findOutline = jest.fn(async (_, { seed, sensitivity }, options): Promise<OutlineResult> => {
    await waitUnlessAborted(options);
    return { ok: true, outline: createSquare(seed.x - 1, seed.y - 1, sensitivity) };
  });
  const findSimilar = jest.fn(async (_sheet, _query, options) => {
    await waitUnlessAborted(options);
    return [50, 50, 40, 10].map((side, index) => createSquare(100 * index, 0, side));
  });
  const provider = { prepare: async () => true, findOutline, findSimilar };
  const findPlanOutline = jest.fn(async (): Promise<OutlineAttempt> => null);
  const planProvider = { prepare: async () => false, findOutline: findPlanOutline };
  const outliner = createOutliner(store as never, [planProvider, provider]);
  outliner.activate();

  const getLayers = () =>
    state().project!.sheets.flatMap(({ layers }) => layers.filter(({ closed }) => closed));

  return {
    outliner,
    findOutline,
    findPlanOutline,
    findSimilar,
    dispatch,
    getLayers,
    getActiveSheet: () => state().sheet,
    showSheet: (index: number) => dispatch(sheetActivated(state().project!.sheets[index])),
    getAreas: () => getLayers().map(({ vertices }) => Math.round(computeArea(vertices as Point[]))),
    getSquareSides: () =>
      getLayers().map(({ vertices }) => (vertices[1] as Point).x - (vertices[0] as Point).x),
    async touch(...path: [number, number][]) {
      outliner.handleTouch(points(...path));
      await flushPromises();
    },
    async tapPicture(count = 1) {
      for (let tap = 0; tap < count; tap++) outliner.handleTouch([{ x: 100 * tap + 1, y: 1 }]);
      await flushPromises();
    },
    async moveSlider(...values: number[]) {
      for (const sensitivity of values) outliner.changeSettings({ sensitivity });
      await flushPromises();
    },
  };
}
