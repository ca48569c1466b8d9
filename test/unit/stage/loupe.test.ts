import { getLoupePosition, LOUPE } from '@/core/stage/loupe';

const STAGE = { width: 320, height: 340 };
const RADIUS = LOUPE.side / 2;
const HINT_BOTTOM = 38;

const placements = [];
for (let x = 0; x <= STAGE.width; x += 10) {
  for (let y = 0; y <= STAGE.height; y += 10) {
    placements.push({ pointer: { x, y }, loupe: getLoupePosition({ x, y }, STAGE) });
  }
}

test('the loupe is within the stage for every pointer position', () => {
  const margins = placements.flatMap(({ loupe: { x, y } }) => [
    x,
    STAGE.width - x - LOUPE.side,
    STAGE.height - y - LOUPE.side,
  ]);
  expect(Math.min(...margins)).toBeGreaterThan(0);
});

test('the loupe is clear of the pointer', () => {
  const gaps = placements.map(
    ({ pointer, loupe }) =>
      Math.hypot(loupe.x + RADIUS - pointer.x, loupe.y + RADIUS - pointer.y) - RADIUS,
  );
  expect(Math.min(...gaps)).toBeGreaterThan(22);
});

test('the loupe is below the hint', () => {
  expect(Math.min(...placements.map(({ loupe }) => loupe.y))).toBeGreaterThan(HINT_BOTTOM);
});
