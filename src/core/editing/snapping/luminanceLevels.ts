import type { Raster } from '@/types/pixels.types';
import type { LuminanceLevel } from '@/types/snap.types';

/** Of a level's long edge. The maximum keeps all levels together under 6 MB. */
const LEVEL_SIZE = { min: 256, max: 2048 } as const;

function convertToLuminance({ data: rgba, width, height }: Raster): LuminanceLevel {
  const data = new Uint8Array(width * height);
  for (let index = 0; index < data.length; index++) {
    // Rec. 601 weights, out of 256.
    data[index] =
      (77 * rgba[4 * index] + 150 * rgba[4 * index + 1] + 29 * rgba[4 * index + 2]) >> 8;
  }
  return { data, width, height, pixelSize: 1 };
}

function halveLevel(level: LuminanceLevel): LuminanceLevel {
  const width = Math.ceil(level.width / 2);
  const height = Math.ceil(level.height / 2);
  const source = level.data;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const top = 2 * y * level.width;
    const bottom = Math.min(2 * y + 1, level.height - 1) * level.width;
    for (let x = 0; x < width; x++) {
      const left = 2 * x;
      const right = Math.min(left + 1, level.width - 1);
      const sum =
        source[top + left] + source[top + right] + source[bottom + left] + source[bottom + right];
      data[y * width + x] = sum >> 2;
    }
  }
  return { data, width, height, pixelSize: level.pixelSize * 2 };
}

const getLongEdge = ({ width, height }: LuminanceLevel): number => Math.max(width, height);

/** Returns greyscale copies of `raster` from fine to coarse, each half the size of the last. */
export function createLuminanceLevels(raster: Raster): LuminanceLevel[] {
  const levels = [convertToLuminance(raster)];
  while (getLongEdge(levels[levels.length - 1]) > LEVEL_SIZE.min) {
    levels.push(halveLevel(levels[levels.length - 1]));
  }
  return levels.filter((level) => getLongEdge(level) <= LEVEL_SIZE.max);
}
