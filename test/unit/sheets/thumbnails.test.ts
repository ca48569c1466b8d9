import { appendVertex } from '@/core/editing/edits';
import { planStraightening } from '@/core/straighten/planStraightening';
import { withStraightened } from '@/core/straighten/swapPicture';
import { thumbnailStored } from '@/store/editor/editorSlice';
import { editSheet, undo } from '@/store/editor/editProject';

import { editorWith } from '../../support/editor';
import { createImageSheet, points } from '../../support/projects';

function straightenPicture({ dispatch, state }) {
  const corners = points([110, 100], [490, 100], [500, 400], [100, 400]);
  const plan = planStraightening(state().sheet, corners, { width: 4, height: 3 }, 'm');
  dispatch(editSheet(withStraightened(plan.value, 'straight.jpeg')));
}

test('straightening clears the thumbnail of the original', () => {
  const editor = editorWith({ ...createImageSheet(), thumbnailUri: 'small.jpeg' });
  straightenPicture(editor);
  expect(editor.state().sheet.thumbnailUri).toBeNull();
});

test('undo clears a thumbnail that was made of the straightened picture', () => {
  const editor = editorWith(createImageSheet());
  straightenPicture(editor);
  editor.dispatch(thumbnailStored({ localUri: 'straight.jpeg', thumbnailUri: 'small.jpeg' }));
  editor.dispatch(undo());
  expect(editor.state().sheet.thumbnailUri).toBeNull();
});

test('other edits keep the thumbnail', () => {
  const editor = editorWith({ ...createImageSheet(), thumbnailUri: 'small.jpeg' });
  editor.dispatch(editSheet(appendVertex({ x: 1, y: 1 })));
  expect(editor.state().sheet.thumbnailUri).toBe('small.jpeg');
});
