import { duplicateLayer } from '@/core/drawing/duplicateLayer';
import { restyleLayer } from '@/core/drawing/layerEdits';
import { measureSheet } from '@/core/measure/measureSheet';

import { Desk, GROUNDS } from '../editing/Desk';

describe.each(GROUNDS)('on %s, the duplicate of a layer', (_, ground) => {
  /** A lawn with a cut-out of a quarter of its area, whose top left corner is at `cutoutX`, 125. */
  function duplicateLawn({ isTied, cutoutX = 125 }) {
    const desk = new Desk(ground).drag('rectangle', [100, 100], [200, 200]);
    const lawnId = desk.layer.id;
    desk.drag('rectangle', [cutoutX, 125], [cutoutX + 50, 175]);
    desk.apply(restyleLayer(desk.layer.id, { role: 'cutout', cutFromId: isTied ? lawnId : null }));
    return desk.apply(duplicateLayer(lawnId));
  }

  function listNetShares({ editState: { sheet } }: Desk) {
    return sheet.layers
      .filter(({ role }) => role === 'area')
      .map(({ id }) => measureSheet(sheet).layers.get(id)!)
      .map(({ net, gross }) => (net / gross).toFixed(4));
  }

  test('has the net area of the original', () => {
    expect(listNetShares(duplicateLawn({ isTied: true }))).toEqual(['0.7500', '0.7500']);
  });

  test.each([true, false])('keeps its hole when it is moved (tied cut-out: %s)', (isTied) => {
    const desk = duplicateLawn({ isTied }).drag('select', [150, 101], [150, 401]);
    expect(desk.corners).toMatch(/^100,400/);
    expect(listNetShares(desk)).toEqual(['0.7500', '0.7500']);
  });

  test('loses the ground under a layer that is taken out of the original', () => {
    const desk = new Desk(ground).drag('rectangle', [100, 100], [200, 200]);
    const lawnId = desk.layer.id;
    desk.drag('rectangle', [125, 125], [175, 175]);
    desk.apply(restyleLayer(desk.layer.id, { takenOutOfIds: [lawnId] }));
    expect(listNetShares(desk.apply(duplicateLayer(lawnId))).at(-1)).toBe('0.7500');
  });

  test('gets no copy of a cut-out that lies elsewhere', () => {
    const { sheet } = duplicateLawn({ isTied: false, cutoutX: 300 }).editState;
    expect(sheet.layers.map(({ role }) => role)).toEqual(['area', 'cutout', 'area']);
  });
});
