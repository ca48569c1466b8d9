import { restyleLayer } from '@/core/drawing/layerEdits';
import { createLayerSource } from '@/core/editing/snapping/layerSource';

import { Desk, GROUNDS } from './Desk';

const placeOf = ({ id, ...place }) => place;

describe.each(GROUNDS)('beside a room on %s', (_, ground) => {
  const room = (settings = {}) =>
    new Desk(ground, settings).drag('rectangle', [100, 100], [200, 200]);

  test('corners near its corners take their very coordinates, once each', () => {
    const desk = room().tap('line', [207, 95], [207, 95], [300, 150], [204, 205]);
    const [shared, drawn] = desk.layers.map(({ vertices }) => vertices.map(placeOf));
    expect(drawn).toEqual([shared[1], expect.anything(), shared[2]]);
    expect(desk.draft?.snappedTo).toBe(desk.layers[0].vertices[2].id);
  });

  test('a corner near its wall lands on the wall', () => {
    const desk = room().tap('line', [204, 150]);
    const { distance } = desk.context.surface;
    const [, top, bottom] = desk.layers[0].vertices;
    const [corner] = desk.layer.vertices;
    expect(desk.corners).toBe('200,150');
    expect(distance(top, corner) + distance(corner, bottom)).toBeCloseTo(distance(top, bottom), 8);
  });

  test('nothing snaps with snapping off, or to a hidden layer', () => {
    expect(room({ snapToShapes: false }).tap('line', [204, 103]).corners).toBe('204,103');
    const desk = room();
    desk.apply(restyleLayer(desk.layer.id, { visible: false }));
    expect(desk.tap('line', [204, 103]).corners).toBe('204,103');
  });

  test('fine detail and narrow strips along its wall are left as drawn', () => {
    const traced = room().tap('line', [208, 130], [204, 136], [208, 142], [204, 148]);
    expect(traced.corners).toBe('208,130 204,136 208,142 204,148');
    const strip = room().drag('rectangle', [200, 100], [205, 180]);
    expect(strip.corners).toBe('200,100 205,100 205,180 200,180');
  });

  test('a slow slide away from its corner escapes the snap, also after sliding back', () => {
    const path = [203, 204, 205, 206, 207, 206, 205, 204].map((x) => [x, 100]);
    expect(room().drag('line', ...path).corners).toBe('204,100');
  });

  test('a slow slide towards its corner snaps', () => {
    const path = [212, 211, 210, 209, 208, 207, 206, 205].map((x) => [x, 100]);
    expect(room().drag('line', ...path).corners).toBe('200,100');
  });

  test('a finger that rolls as it lifts stays snapped', () => {
    expect(room().drag('line', [204, 100], [205, 100], [206, 101]).corners).toBe('200,100');
  });

  test('a point that escaped one corner snaps to the next', () => {
    const path = [203, 204, 205, 206, 207].map((x) => [x, 100]);
    expect(room().drag('line', ...path, [205, 203]).corners).toBe('200,200');
  });

  test('an earlier source outranks its corner', () => {
    const source = ({ viewport }) => ({
      position: viewport.toWorld({ x: 206, y: 100 }),
      snappedTo: 'drawing',
    });
    const desk = new Desk(ground, { snapSources: [source, createLayerSource()] });
    desk.editState = room().editState;
    expect(desk.tap('line', [201, 100]).corners).toBe('206,100');
  });

  test('a constrained line meets its wall without leaving its angle', () => {
    expect(room().drag('constrained', [300, 250], [204, 153]).corners).toBe('300,250 200,150');
  });

  test('a moved shape and a moved corner dock on it', () => {
    const desk = room().drag('rectangle', [250, 100], [350, 170]);
    desk.drag('select', [300, 135], [254, 138]);
    expect(placeOf(desk.layer.vertices[0])).toEqual(placeOf(desk.layers[0].vertices[1]));
    desk.drag('select', [200, 170], [203, 195]);
    expect(placeOf(desk.layer.vertices[3])).toEqual(placeOf(desk.layers[0].vertices[2]));
  });
});
