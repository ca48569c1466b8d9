import fc from 'fast-check';

import { withLayer } from '@/core/drawing/editState';
import { applyChanges, revertChanges } from '@/core/history/applyChanges';
import { findChanges } from '@/core/history/findChanges';
import { restyleLayer, turnToLayer } from '@/core/drawing/layerEdits';
import { editSheet, redo, undo } from '@/store/editor/editProject';

import { editorWith } from '../../support/editor';
import { createImageSheet, layerOf, rectangle } from '../../support/projects';

const throughJson = (value) => JSON.parse(JSON.stringify(value));

describe('changes', () => {
  test('carry any list to any other and back, also after being stored', () => {
    const leaves = Array.from({ length: 6 }, (_, id) => ({ id }));
    const branch = fc.record({ id: fc.nat(3), items: fc.shuffledSubarray(leaves) });
    const trees = fc
      .array(branch, { maxLength: 6 })
      .chain((branches) => fc.tuple(fc.shuffledSubarray(branches), fc.shuffledSubarray(branches)));
    fc.assert(
      fc.property(trees, ([before, after]) => {
        const changes = throughJson(findChanges({ list: before }, { list: after }));
        expect(applyChanges({ list: before }, changes)).toEqual({ list: after });
        expect(revertChanges({ list: after }, changes)).toEqual({ list: before });
      }),
      { seed: 2027, numRuns: 500 },
    );
  });

  test('hold only the vertices that moved, however far apart in the ring', () => {
    const layer = layerOf(Array.from({ length: 5000 }, (_, x) => ({ x, y: x % 7 })));
    const { dispatch, state } = editorWith(createImageSheet([layer]));
    const vertices = layer.vertices.map((vertex, at) =>
      at % 4999 ? vertex : { ...vertex, y: -1 },
    );
    dispatch(editSheet((editState) => withLayer(editState, { ...layer, vertices })));
    expect(JSON.stringify(state().history).length).toBeLessThan(500);
  });
});

describe('the undo stack', () => {
  const [first, second] = [layerOf(rectangle(0, 0, 1, 1)), layerOf(rectangle(2, 2, 3, 3))];
  const rename = (name, options?) => editSheet(restyleLayer(first.id, { name }), options);
  const open = () => {
    const editor = editorWith(createImageSheet([first, second]));
    return { ...editor, name: () => editor.state().sheet?.layers[0].name };
  };

  test('keeps the last 100 edits', () => {
    const { dispatch, name } = open();
    for (let edit = 1; edit <= 130; edit++) dispatch(rename(`Name ${edit}`));
    for (let step = 0; step < 130; step++) dispatch(undo());
    expect(name()).toBe('Name 30');
    for (let step = 0; step < 130; step++) dispatch(redo());
    expect(name()).toBe('Name 130');
  });

  test('forgets what was undone once something else is edited', () => {
    const { dispatch, name } = open();
    [rename('Lawn'), undo(), rename('Patio'), redo()].forEach(dispatch);
    expect(name()).toBe('Patio');
  });

  test('takes an amended edit back in one step', () => {
    const { dispatch, name } = open();
    [rename('Lawn'), rename('Patio'), rename('Pool', { amend: true }), undo()].forEach(dispatch);
    expect(name()).toBe('Lawn');
  });

  test('spends no step on turning to a layer, or on an edit that changes nothing', () => {
    const { dispatch, state } = open();
    [editSheet(turnToLayer(first.id)), rename(first.name)].forEach(dispatch);
    expect(state().focus.layerId).toBe(first.id);
    expect(state().history.past).toEqual([]);
  });
});
