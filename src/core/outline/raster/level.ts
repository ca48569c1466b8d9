import type { Point, Size } from '@/types/geometry.types';

/** A pyramid level, in which each cell covers `scale` × `scale` pixels of the picture. */
export interface Level extends Size {
  colours: Int32Array;
  scale: number;
}

export const getLongEdge = ({ width, height }: Size): number => Math.max(width, height);

export const clampIndex = (index: number, max: number): number => Math.max(0, Math.min(max, index));

/** Converts picture coordinates to the nearest cell of a level. */
export const toCell = ({ width, height, scale }: Level, { x, y }: Point): Point => ({
  x: clampIndex(Math.floor(x / scale), width - 1),
  y: clampIndex(Math.floor(y / scale), height - 1),
});

export function getColourAt(level: Level, point: Point): number {
  const { x, y } = toCell(level, point);
  return level.colours[y * level.width + x];
}

/** Halves the resolution with a 2 × 2 box filter. */
export function downsampleLevel(level: Level): Level {
  const { colours: source, width: stride } = level;
  const width = level.width >> 1;
  const height = level.height >> 1;
  const colours = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, index = 2 * y * stride; x < width; x++, index += 2) {
      const a = source[index];
      const b = source[index + 1];
      const c = source[index + stride];
      const d = source[index + stride + 1];
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002;
      const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
      colours[y * width + x] = ((redBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00);
    }
  }
  return { colours, width, height, scale: level.scale * 2 };
}
