import { appendVertex } from '@/core/editing/edits';
import { editSheet, undo } from '@/store/editor/editProject';
import { setSheetScale } from '@/store/editor/setSheetScale';

import { editorWith } from '../../support/editor';
import { createImageSheet } from '../../support/projects';

const scale = createImageSheet().scale!;

function getScaleAfter(...actions) {
  const { dispatch, state } = editorWith({ ...createImageSheet(), scale: null });
  actions.forEach((action) => dispatch(action));
  const { sheet } = state();
  return sheet?.source === 'image' && sheet.scale;
}

test("undo keeps a new project's first scale", () => {
  expect(getScaleAfter(setSheetScale(scale), undo())).toEqual(scale);
});

test('undo reverts a changed scale', () => {
  const changeScale = setSheetScale({ ...scale, knownLength: 7 });

  expect(getScaleAfter(setSheetScale(scale), changeScale, undo())).toEqual(scale);
});

test('undo reverts a first scale that was set after drawing', () => {
  const addVertex = editSheet(appendVertex({ x: 1, y: 1 }));

  expect(getScaleAfter(addVertex, setSheetScale(scale), undo())).toBeNull();
});
