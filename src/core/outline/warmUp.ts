import type { Raster } from '@/types/pixels.types';

import { findOutline } from './findOutline';
import { createPyramid } from './pyramid';
import { DEFAULT_OUTLINE_SETTINGS } from './sensitivity';

const [WIDTH, HEIGHT] = [660, 240];
const ROUND_COUNT = 4;
const NOISE_LEVELS = 11;
const COLOURS = { paper: 0xe0e0e0, wall: 0x202020, object: 0x307038 };
const ROOM = { x: 120, y: 120, inner: 90, outer: 96, doorHalfWidth: 15 };
/** A large object, and two small ones that touch. */
const DISCS = [
  { x: 360, y: 120, radius: 80 },
  { x: 540, y: 110, radius: 14 },
  { x: 563, y: 120, radius: 13 },
];

function getColour(x: number, y: number): number {
  const offset = Math.max(Math.abs(x - ROOM.x), Math.abs(y - ROOM.y));
  const isDoor = y < ROOM.y && Math.abs(x - ROOM.x) < ROOM.doorHalfWidth;
  if (offset > ROOM.inner && offset < ROOM.outer && !isDoor) return COLOURS.wall;
  const isObject = DISCS.some((disc) => (x - disc.x) ** 2 + (y - disc.y) ** 2 < disc.radius ** 2);
  return isObject ? COLOURS.object : COLOURS.paper;
}

/** It has noise, because code that has met only flat colours is deoptimised by the first photo. */
function drawPicture(): Raster {
  const colours = new Int32Array(WIDTH * HEIGHT).map((_, index) => {
    const noise = (Math.imul(index, index * 0x9e37) >>> 12) % NOISE_LEVELS;
    return getColour(index % WIDTH, Math.floor(index / WIDTH)) + noise * 0x010101;
  });
  return { data: new Uint8ClampedArray(colours.buffer), width: WIDTH, height: HEIGHT };
}

/** Outlines a drawn picture so that the JIT compiles every step, and pauses after each tap. */
export function* warmUpOutline(): Generator<void, void> {
  const pyramid = createPyramid(drawPicture());
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const { x, y } of [DISCS[0], ROOM, DISCS[1]]) {
      yield;
      const seed = { x: x + round + 0.5, y: y + 0.5 };
      findOutline(pyramid, { ...DEFAULT_OUTLINE_SETTINGS, seed, extent: 'whole' });
    }
  }
}
