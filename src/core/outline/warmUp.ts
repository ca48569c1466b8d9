import { findOutline } from './findOutline';
import { createPyramid } from './pyramid';
import { DEFAULT_OUTLINE_SETTINGS } from './sensitivity';

const SIDE = 320;
const CENTRE = { x: SIDE / 2, y: SIDE / 2 };
const RING = { innerRadius: 130, outerRadius: 150, gapWidth: 10 };

/** Outlines the inside and the body of a generated ring, so that the JIT compiles every step. */
export function warmUpOutline(): void {
  const colours = new Int32Array(SIDE * SIDE).map((_, index) => {
    const x = (index % SIDE) - CENTRE.x;
    const y = Math.floor(index / SIDE) - CENTRE.y;
    const radius = Math.sqrt(x * x + y * y);
    const isInk =
      radius > RING.innerRadius && radius < RING.outerRadius && Math.abs(x) > RING.gapWidth / 2;
    return isInk ? 0xff202020 : 0xffffffff;
  });
  const raster = { data: new Uint8ClampedArray(colours.buffer), width: SIDE, height: SIDE };
  const pyramid = createPyramid(raster);
  const onRing = { ...CENTRE, x: CENTRE.x + (RING.innerRadius + RING.outerRadius) / 2 };
  for (const seed of [CENTRE, onRing]) {
    findOutline(pyramid, { ...DEFAULT_OUTLINE_SETTINGS, seed, extent: 'whole' });
  }
}
