import fc from 'fast-check';

import { Desk, GROUNDS, mapAt } from './Desk';

describe.each(GROUNDS)('on %s', (_, ground) => {
  const room = () => new Desk(ground).drag('rectangle', [100, 100], [300, 300]);

  test('a tap picks a corner before a side before the fill, and changes nothing', () => {
    const desk = room();
    const { sheet } = desk.editState;
    const pickAt = (x, y) => desk.drag('select', [x, y], [x + 3, y - 3]).editState.focus.selection;
    expect(pickAt(288, 104)).toEqual({ kind: 'vertex', index: 1 });
    expect(pickAt(83, 200)).toEqual({ kind: 'segment', index: 3 });
    expect(pickAt(200, 200)).toEqual({ kind: 'shape' });
    expect(pickAt(20, 20)).toBeNull();
    expect(desk.editState.sheet).toBe(sheet);
  });

  test('a shape far smaller than a fingertip still has sides and a fill to tap', () => {
    const desk = new Desk(ground).drag('rectangle', [0, 0], [20, 10]);
    expect(desk.tap('select', [20, 5]).editState.focus.selection).toEqual({
      kind: 'segment',
      index: 1,
    });
    expect(desk.tap('select', [10, 5]).editState.focus.selection).toEqual({ kind: 'shape' });
  });

  test('a grabbed corner moves as far as the finger, and all else keeps its identity', () => {
    const desk = room();
    const before = desk.layer;
    expect(desk.drag('select', [310, 92], [340, 52]).corners).toBe(
      '100,100 330,60 300,300 100,300',
    );
    expect(desk.layer.segments).toBe(before.segments);
    expect(desk.layer.vertices.filter((each) => before.vertices.includes(each))).toHaveLength(3);
  });

  test('a corner dropped on its neighbour merges with it', () => {
    expect(room().drag('select', [300, 100], [301, 299]).corners).toBe('100,100 300,300 100,300');
  });

  test('deleting corners below three opens the shape, and the last leaves it empty', () => {
    const desk = room();
    const remove = (x, y) => desk.tap('select', [x, y]).press('Delete vertex').layer;
    expect(remove(100, 100).closed).toBe(true);
    expect(remove(300, 300).closed).toBe(false);
    expect(desk.corners).toBe('100,300 300,100');
    remove(100, 300);
    expect(remove(300, 100).vertices).toEqual([]);
  });

  test('the closing side bends outward, follows its handle and straightens again', () => {
    const desk = room();
    const square = desk.figures.gross;
    const bulge = () => (desk.figures.gross / square - 1) * 200 * (3 / 2);
    desk.tap('select', [100, 180]).press('Bend');
    expect(bulge()).toBeCloseTo(40, 0);
    desk.drag('select', [64, 204], [134, 204]);
    expect(bulge()).toBeCloseTo(-30, 0);
    expect(desk.press('Straighten').figures.gross).toBe(square);
    desk.drag('select', [100, 200], [50, 200]).drag('select', [50, 200], [99, 201]);
    expect(desk.layer.segments[3].kind).toBe('line');
  });

  test('a tap turns to the smallest shape under it, and only that layer can be dragged', () => {
    const desk = room().drag('rectangle', [50, 50], [350, 500]);
    const { sheet } = desk.editState;
    expect(desk.tap('select', [200, 200]).layer).toBe(sheet.layers[0]);
    expect(desk.drag('select', [200, 400], [240, 440]).editState.sheet).toBe(sheet);
    expect(desk.drag('select', [200, 200], [220, 230]).corners).toMatch(/^120,130 320,130/);
  });

  test('a shape that is larger than the stage pans until it is selected', () => {
    const desk = new Desk(ground).drag('rectangle', [-100, -100], [700, 700]);
    expect(desk.drag('select', [200, 200], [250, 200]).corners).toMatch(/^-100,-100/);
    desk.tap('select', [200, 200]);
    expect(desk.drag('select', [200, 200], [250, 200]).corners).toMatch(/^-50,-100/);
  });
});

test.each([
  ['rectangle', 9],
  ['ellipse', 4],
] as const)('a country-sized %s keeps its size wherever on the globe it goes', (tool, digits) => {
  fc.assert(
    fc.property(fc.integer({ min: -900, max: 900 }), fc.nat(900), (x, y) => {
      const desk = new Desk(mapAt(45, 150, 2)).drag(tool, [170, 280], [230, 320]);
      const before = desk.figures;
      const { figures } = desk.drag('select', [200, 300], [0, 0], [x, y]);
      expect(figures).not.toBe(before);
      expect(figures.gross / before.gross).toBeCloseTo(1, digits);
      expect(figures.perimeter / before.perimeter).toBeCloseTo(1, digits);
    }),
    { seed: 1, numRuns: 40 },
  );
});
