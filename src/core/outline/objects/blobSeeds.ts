// Finds where, and at what size, round objects may lie: the peaks of the Laplacian in scale space.
import { createEllipse } from './ellipses';
import { blurField, getSlope, type Field } from './field';
import type { Ellipse } from './moments';

/** In cells of each octave. */
const BLUR = 1.2;
const SPAN = 2;
const CIRCLE_RADIUS = 3;
const OVAL = { radius: 4.2, aspectRatio: 2.2 };
/** In prominences per cell. A peak on a steeper slope is the shoulder of a larger object's edge. */
const MAX_SLOPE = 1.5;

function halveField({ cells, width, height }: Field): Field {
  const halved = { width: width >> 1, height: height >> 1 };
  const means = new Float32Array(halved.width * halved.height);
  for (let y = 0, index = 0; y < halved.height; y++) {
    for (let x = 0, source = 2 * y * width; x < halved.width; x++, source += 2) {
      means[index++] =
        (cells[source] + cells[source + 1] + cells[source + width] + cells[source + width + 1]) / 4;
    }
  }
  return { cells: means, width: halved.width, height: halved.height };
}

/** Each cell's height above the mean of the four cells at `SPAN` from it. */
function measureProminence({ cells, width, height }: Field): Float32Array {
  const prominences = new Float32Array(cells.length);
  for (let y = 1; y < height - 1; y++) {
    const row = y * width;
    const above = Math.max(0, y - SPAN) * width;
    const below = Math.min(height - 1, y + SPAN) * width;
    for (let x = 1; x < width - 1; x++) {
      const beside =
        cells[row + Math.max(0, x - SPAN)] + cells[row + Math.min(width - 1, x + SPAN)];
      prominences[row + x] = cells[row + x] - (beside + cells[above + x] + cells[below + x]) / 4;
    }
  }
  return prominences;
}

/** The direction in which `field` curves least at `index`, from its Hessian. */
function getRidgeAngle({ cells, width }: Field, index: number): number {
  const [above, below] = [index - width, index + width];
  const twist = (cells[below + 1] + cells[above - 1] - cells[above + 1] - cells[below - 1]) / 2;
  return Math.atan2(twist, cells[index - 1] + cells[index + 1] - cells[above] - cells[below]) / 2;
}

function findPeaks(field: Field, minProminence: number): number[] {
  const { width } = field;
  const prominences = measureProminence(field);
  const offsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const peaks: number[] = [];
  for (let index = 0; index < prominences.length; index++) {
    if (prominences[index] <= minProminence) continue;
    let side = 0;
    while (side < offsets.length && prominences[index] >= prominences[index + offsets[side]])
      side++;
    if (side < offsets.length) continue;
    if (getSlope(field, index) <= MAX_SLOPE * prominences[index]) peaks.push(index);
  }
  return peaks;
}

/** A circle and an oval at each blob of `field` whose radius, in cells, is about within `radii`. */
export function findBlobSeeds(
  field: Field,
  radii: { min: number; max: number },
  minProminence: number,
): Ellipse[] {
  const seeds: Ellipse[] = [];
  for (let scale = 1, octave = field; scale * CIRCLE_RADIUS <= radii.max; scale *= 2) {
    if (scale * OVAL.radius >= radii.min) {
      const blurred = blurField(octave, BLUR);
      for (const index of findPeaks(blurred, minProminence)) {
        const centre = {
          x: ((index % octave.width) + 0.5) * scale,
          y: (Math.floor(index / octave.width) + 0.5) * scale,
        };
        const angle = getRidgeAngle(blurred, index);
        seeds.push(
          createEllipse(centre, CIRCLE_RADIUS * scale),
          createEllipse(centre, OVAL.radius * scale, OVAL.aspectRatio, angle),
        );
      }
    }
    octave = halveField(octave);
  }
  return seeds;
}
