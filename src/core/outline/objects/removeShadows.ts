// A shadow can be as dark as half of an object's height. It fades into the background and ends
// sharply at the object, and a pale part of the object does the opposite.
import { listBorderIndices, type Grid } from '../raster/grid';
import { BACKGROUND, FILLED, FOREGROUND } from '../raster/mask';
import { blurField, fillFrame, toRgb, type Crop, type Field } from './field';
import type { ObjectModel } from './objectModel';

/** Mask values for cells that may be on either side. The lowest bit is the likelier side. */
export const UNDECIDED = { dark: 3, pale: 4 };

/** The offset limits the noise of dark pixels. */
const LOGARITHMS = Float32Array.from({ length: 256 }, (_, value) => Math.log(value + 16));
/** The share of a change in illumination that `measureLikeness` ignores. */
const SHADING_DISCOUNT = 0.8;
const MIN_LIKENESS_BLUR = 0.5;
const BUCKET_COUNT = 255;
/** The cost of a slope of 1 for a cell's likelier side, and for the other. */
const COST_PER_SLOPE = { likely: 200, unlikely: 500 };

/**
 * A field that is 0 for the background's colour and 1 for the object's. It is logarithmic, so shade
 * adds the same to each channel, and an edge is as steep in shade as in light. `blur` is in cells.
 */
export function measureLikeness(crop: Crop, model: ObjectModel, blur: number): Field {
  const [own, background] = [model.colour, model.backgroundColour].map((colour) =>
    toRgb(colour).map((value) => LOGARITHMS[value]),
  );
  const step = own.map((value, channel) => value - background[channel]);
  const axis = step.map((value) => value - (SHADING_DISCOUNT * (step[0] + step[1] + step[2])) / 3);
  const project = (rgb: number[]): number =>
    rgb.reduce((sum, value, channel) => sum + value * axis[channel], 0);
  const [r, g, b, origin] = [...axis, project(background)].map(
    (value) => value / (project(step) || 1),
  );

  const { colours, width: stride } = crop.level;
  const width = crop.width + 2;
  const cells = new Float32Array(width * (crop.height + 2));
  for (let y = 0; y < crop.height; y++) {
    const rowStart = (crop.y + y) * stride + crop.x;
    for (let x = 0; x < crop.width; x++) {
      const colour = colours[rowStart + x];
      cells[(y + 1) * width + x + 1] =
        r * LOGARITHMS[colour & 255] +
        g * LOGARITHMS[(colour >> 8) & 255] +
        b * LOGARITHMS[(colour >> 16) & 255] -
        origin;
    }
  }
  return blurField(
    fillFrame({ cells, width, height: crop.height + 2 }),
    Math.max(MIN_LIKENESS_BLUR, blur),
  );
}

/**
 * A seeded watershed, in place: each `UNDECIDED` cell joins the side that reaches it at the lower
 * cost. `getSlope` is a cell's gradient, in units of the object's height.
 */
export function removeShadows(mask: Grid, getSlope: (index: number) => number): void {
  const { cells, width } = mask;
  const buckets = Array.from({ length: BUCKET_COUNT }, (): number[] => []);
  const costs = new Uint8Array(cells.length).fill(BUCKET_COUNT);
  const claims = new Uint8Array(cells.length);
  const offsets = [-1, 1, -width, width];

  function claimCell(from: number, to: number, minCost: number): void {
    const rate = COST_PER_SLOPE[cells[from] === (cells[to] & FOREGROUND) ? 'likely' : 'unlikely'];
    const cost = Math.max(minCost, Math.min(BUCKET_COUNT - 1, (rate * getSlope(from)) | 0));
    if (cost >= costs[to]) return;
    costs[to] = cost;
    claims[to] = cells[from];
    buckets[cost].push(to);
  }

  // The frame claims nothing, because the object may continue past it.
  const frame = listBorderIndices(mask);
  for (const index of frame) cells[index] = FILLED;
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] <= FILLED) continue;
    for (let side = 0; side < 4; side++) {
      if (cells[index + offsets[side]] <= FOREGROUND) claimCell(index + offsets[side], index, 0);
    }
  }
  buckets.forEach((bucket, cost) => {
    for (let rank = 0; rank < bucket.length; rank++) {
      const index = bucket[rank];
      if (cells[index] <= FILLED) continue;
      cells[index] = claims[index];
      for (let side = 0; side < 4; side++) {
        if (cells[index + offsets[side]] > FILLED) claimCell(index, index + offsets[side], cost);
      }
    }
  });
  for (const index of frame) cells[index] = BACKGROUND;
}
