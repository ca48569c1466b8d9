import { Desk, GROUNDS } from './Desk';

describe.each(GROUNDS)('the Ruler on %s', (_, sheet) => {
  const drawRuler = () => new Desk(sheet).drag('ruler', [0, 0], [100, 0]);

  test('a drag that starts away from the last vertex adds a second ruler', () => {
    const desk = drawRuler().drag('ruler', [0, 60], [100, 60]);

    expect(desk.layers.map(({ name }) => name)).toEqual(['Ruler 1', 'Ruler 2']);
    expect(desk.corners).toBe('0,60 100,60');
  });

  test('a drag that starts near the last vertex extends the ruler', () => {
    const desk = drawRuler().drag('ruler', [110, 10], [100, 200]);

    expect(desk.corners).toBe('0,0 100,0 100,200');
  });

  test('a short drag adjusts the next vertex of the ruler', () => {
    const desk = drawRuler().drag('ruler', [80, 190], [100, 200]);

    expect(desk.corners).toBe('0,0 100,0 100,200');
  });
});
