import fc from 'fast-check';

import { restyleLayer } from '@/core/drawing/layerEdits';
import { deleteSelected } from '@/core/editing/actions';
import { appendVertex, closeLayer, isClosable } from '@/core/editing/edits';

import { points } from '../../support/projects';
import { Desk, GROUNDS } from './Desk';

const triangle = (desk = new Desk()) => desk.tap('line', [0, 0], [300, 0], [300, 400]);

test('either closing action, in either direction, gives the same triangle', () => {
  const backwards = () => new Desk().tap('line', [0, 0], [300, 400], [300, 0]);
  for (const draw of [() => triangle(), backwards]) {
    for (const { figures, layer } of [draw().press('Close'), draw().tap('line', [9, -8])]) {
      expect(layer.vertices).toHaveLength(3);
      expect(figures).toMatchObject({
        gross: expect.closeTo(6, 9),
        perimeter: expect.closeTo(12, 9),
      });
    }
  }
});

test('a base closed by one curve gains a third corner and keeps its exact area', () => {
  const held = () => new Desk().tap('line', [0, 0], [200, 0]).tap('curve', [100, 100]);
  for (const desk of [held().tap('curve', [0, 0]), held().press('Close')]) {
    expect(desk.corners).toBe('0,0 100,0 200,0');
    expect(desk.layer.segments[2].control).toEqual({ x: 100, y: 200 });
    expect(desk.figures.gross).toBeCloseTo(1.33203125, 12);
  }
});

test('a path that was led back to its start closes without a doubled corner', () => {
  const desk = new Desk();
  for (const place of points([0, 0], [90, 0], [90, 0], [0, 90], [0, 0]))
    desk.apply(appendVertex(place));
  expect(desk.apply(closeLayer).corners).toBe('0,0 90,0 0,90');
});

describe.each(GROUNDS)('on %s', (_, ground) => {
  test('a point lands where the finger lifts, and the same point twice is one vertex', () => {
    const desk = new Desk(ground).drag('line', [10, 10], [80, 90]);
    const { sheet } = desk.editState;
    expect(desk.tap('line', [81, 91]).editState.sheet).toBe(sheet);
    expect(desk.corners).toBe('80,90');
  });

  test('two corners cannot close, and the user is told', () => {
    const desk = new Desk(ground).tap('line', [0, 0], [100, 0], [0, 0]);
    expect(desk.draft?.refusal).toMatch('3 corners');
    expect(isClosable(desk.editState)).toBe(false);
  });

  test('the last corner of a narrow strip does not close it early', () => {
    const desk = new Desk(ground).tap('line', [0, 0], [200, 0], [200, 7], [0, 7], [1, 0]);
    expect(desk.corners).toBe('0,0 200,0 200,7 0,7');
    expect(desk.layer.closed).toBe(true);
  });

  test.each([
    [9, 0],
    [-9, 0],
    [0, -9],
    [9, 9],
  ])('a tap %i, %i pt from the first corner closes a room whose first side is short', (x, y) => {
    const desk = new Desk(ground).tap('line', [0, 0], [15, 0], [80, -30], [160, 0], [160, 130]);
    desk.tap('line', [0, 130], [x, y]);
    expect(desk.layer).toMatchObject({ closed: true, vertices: { length: 6 } });
  });

  test('a slow slide away from the first corner places a corner beside it', () => {
    const path = [6, 7, 8, 9, 10].map((y) => [0, y]);
    expect(triangle(new Desk(ground)).drag('line', ...path).corners).toBe('0,0 300,0 300,400 0,10');
  });

  test('drawing on a closed layer starts the next, and on a hidden one shows it', () => {
    const desk = triangle(new Desk(ground)).press('Close');
    const [first] = desk.layers;
    desk.tap('line', [20, 300]).apply(restyleLayer(desk.layer.id, { visible: false }));
    expect(desk.tap('line', [20, 400]).corners).toBe('20,300 20,400');
    expect(desk.layer.visible).toBe(true);
    expect(desk.layers[0]).toBe(first);
  });

  test('Delete takes back the last corner of an open shape', () => {
    expect(triangle(new Desk(ground)).apply(deleteSelected).corners).toBe('0,0 300,0');
  });

  test('a curve passes through the first tap and ends at the second', () => {
    const desk = new Desk(ground).tap('curve', [0, 0], [50, 80], [50, 80], [200, 0]);
    expect(desk.corners).toBe('0,0 200,0');
    expect(desk.tap('select', [50, 80]).press('Insert vertex').corners).toBe('0,0 50,80 200,0');
  });

  test('a constrained drag places both ends, at the nearest multiple of the step', () => {
    const angles = fc.double({ min: -170, max: 170, noNaN: true });
    fc.assert(
      fc.property(angles, fc.constantFrom(15, 30, 45), (degrees, snapStepDeg) => {
        const end = [Math.cos, Math.sin].map((part) => 150 * part((degrees * Math.PI) / 180));
        const desk = new Desk(ground, { snapStepDeg }).drag('constrained', [0, 0], end);
        const { x, y } = desk.context.viewport.toScreen(desk.layer.vertices[1]);
        const drawn = Math.abs((Math.atan2(y, x) * 180) / Math.PI);
        expect(drawn / snapStepDeg).toBeCloseTo(Math.round(drawn / snapStepDeg), 6);
        expect(Math.abs(drawn - Math.abs(degrees))).toBeLessThan(snapStepDeg / 2 + 1e-6);
        expect(desk.draft?.readout).toMatch(new RegExp(`^${Math.round(drawn)}° · [\\d.]+ m$`));
      }),
      { seed: 1 },
    );
  });

  test('a constrained fourth corner stops abreast of the first', () => {
    const desk = new Desk(ground).drag('constrained', [0, 0], [200, 4]);
    desk.tap('constrained', [203, 100], [4, 97], [2, 2]);
    expect(desk.corners).toBe('0,0 200,0 200,100 0,100');
    expect(desk.layer.closed).toBe(true);
  });

  test('a ruler takes an empty layer, never closes, and gives way to the Line tool', () => {
    const desk = new Desk(ground).drag('ruler', [0, 0], [100, 0]).tap('ruler', [100, 100], [3, 3]);
    expect(desk.corners).toBe('0,0 100,0 100,100 0,0');
    expect(desk.apply(closeLayer).figures.gross).toBe(0);
    expect(desk.tap('line', [200, 200]).layers).toMatchObject([
      { name: 'Ruler 1', role: 'ruler', closed: false },
      { name: 'Layer 1', role: 'area' },
    ]);
  });

  test.each(['rectangle', 'ellipse', 'ruler', 'outline'] as const)(
    'the %s tool waits for an unfinished shape',
    (tool) => {
      const desk = triangle(new Desk(ground));
      const { editState } = desk;
      expect(desk.drag(tool, [20, 200], [90, 300]).draft).toEqual({
        editState,
        refusal: 'Close the current shape first',
      });
    },
  );

  test('a tool does not ask to close a single point', () => {
    const desk = new Desk(ground).tap('line', [100, 100]);
    expect(desk.drag('rectangle', [20, 200], [90, 300]).draft.refusal).toBe(
      'Finish or delete this shape first',
    );
  });
});
