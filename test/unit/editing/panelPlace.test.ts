import fc from 'fast-check';

import { endAwayFrom, shiftToReveal } from '@/core/editing/panelPlace';

const PANEL = { width: 330, height: 180 };

test('on a tall stage the ground stays still', () => {
  fc.assert(
    fc.property(fc.nat(390), fc.nat(520), (x, y) => {
      expect(shiftToReveal({ x, y }, { width: 390, height: 520 }, PANEL)).toEqual({ x: 0, y: 0 });
    }),
    { seed: 1 },
  );
});

test.each([
  [390, 260],
  [524, 190],
])('on a %d × %d stage the selection ends up in view and clear of the panel', (width, height) => {
  const fromPanelEnd = (at, extent) =>
    endAwayFrom(at, extent) === 'flex-start' ? at : extent - at;
  fc.assert(
    fc.property(fc.nat(width), fc.nat(520), (left, top) => {
      const shift = shiftToReveal({ x: left, y: top }, { width, height }, PANEL);
      const [x, y] = [left + shift.x, top + shift.y];
      const isClear =
        fromPanelEnd(x, width) > PANEL.width || fromPanelEnd(y, height) > PANEL.height;
      return isClear && y <= height;
    }),
    { seed: 1, numRuns: 500 },
  );
});
