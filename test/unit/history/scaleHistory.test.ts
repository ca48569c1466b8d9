import { appendVertex } from '@/core/editing/edits';
import { editProject, undo } from '@/store/editor/editProject';
import { setProjectScale } from '@/store/editor/setProjectScale';

import { editorWith } from '../../support/editor';
import { imageProject } from '../../support/projects';

const scale = imageProject().scale!;

function getScaleAfter(...actions) {
  const { dispatch, state } = editorWith({ ...imageProject(), scale: null });
  actions.forEach((action) => dispatch(action));
  const { project } = state();
  return project?.source === 'image' && project.scale;
}

test("undo keeps a new project's first scale", () => {
  expect(getScaleAfter(setProjectScale(scale), undo())).toEqual(scale);
});

test('undo reverts a changed scale', () => {
  const changeScale = setProjectScale({ ...scale, knownLength: 7 });

  expect(getScaleAfter(setProjectScale(scale), changeScale, undo())).toEqual(scale);
});

test('undo reverts a first scale that was set after drawing', () => {
  const addVertex = editProject(appendVertex({ x: 1, y: 1 }));

  expect(getScaleAfter(addVertex, setProjectScale(scale), undo())).toBeNull();
});
