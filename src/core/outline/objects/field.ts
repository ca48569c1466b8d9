import type { Box, Point, Size } from '@/types/geometry.types';

import { getBlue, getGreen, getRed } from '../raster/colours';
import type { Grid } from '../raster/grid';
import type { Level } from '../raster/level';

/** One value per cell, which is higher in an object than around it. */
export type Field = Grid<Float32Array>;

/** A direction in RGB space. */
export type ColourAxis = readonly number[];

/** A rectangle of a level's cells. */
export interface Crop extends Point, Size {
  level: Level;
}

export const toRgb = (colour: number): number[] => [
  getRed(colour),
  getGreen(colour),
  getBlue(colour),
];

/** Scales `direction` so that a grey step of 1 projects on the grey axis as 1. */
export function normaliseAxis(direction: readonly number[]): ColourAxis {
  const length = Math.sqrt(3) * Math.hypot(...direction) || 1;
  return direction.map((component) => component / length);
}

export const projectColour = (colour: number, [r, g, b]: ColourAxis): number =>
  r * getRed(colour) + g * getGreen(colour) + b * getBlue(colour);

/** The cells of `level` that cover `box`, which is in picture pixels. */
export function cropLevel(level: Level, box: Box): Crop {
  const x = Math.min(level.width - 1, Math.max(0, Math.floor(box.minX / level.scale)));
  const y = Math.min(level.height - 1, Math.max(0, Math.floor(box.minY / level.scale)));
  const width = Math.max(1, Math.min(level.width, Math.ceil(box.maxX / level.scale)) - x);
  const height = Math.max(1, Math.min(level.height, Math.ceil(box.maxY / level.scale)) - y);
  return { level, x, y, width, height };
}

/**
 * The colours of `crop` along `axis`. The field has a frame of one cell that repeats its edge. No
 * mask includes the frame, so a cell's neighbours need no bounds check.
 */
export function projectCrop(crop: Crop, [r, g, b]: ColourAxis): Field {
  const { colours, width: stride } = crop.level;
  const width = crop.width + 2;
  const cells = new Float32Array(width * (crop.height + 2));
  for (let y = 0; y < crop.height; y++) {
    let source = (crop.y + y) * stride + crop.x;
    for (let index = (y + 1) * width + 1, end = index + crop.width; index < end; index++) {
      const colour = colours[source++];
      cells[index] = r * (colour & 255) + g * ((colour >> 8) & 255) + b * ((colour >> 16) & 255);
    }
  }
  return fillFrame({ cells, width, height: crop.height + 2 });
}

export function fillFrame(field: Field): Field {
  const { cells, width } = field;
  for (let index = width; index < cells.length; index += width) {
    cells[index] = cells[index + 1];
    cells[index + width - 1] = cells[index + width - 2];
  }
  cells.copyWithin(0, width, 2 * width);
  cells.copyWithin(-width, -2 * width, -width);
  return field;
}

/** The index in `crop`'s field of the cell nearest to a picture point. */
export function toFieldIndex({ level, x, y, width, height }: Crop, point: Point): number {
  const column = Math.max(0, Math.min(width - 1, Math.floor(point.x / level.scale) - x));
  const row = Math.max(0, Math.min(height - 1, Math.floor(point.y / level.scale) - y));
  return (row + 1) * (width + 2) + column + 1;
}

/** Converts coordinates in `crop`'s field to picture pixels. */
export const toPicturePoint = (crop: Crop, { x, y }: Point): Point => ({
  x: (crop.x + x - 1) * crop.level.scale,
  y: (crop.y + y - 1) * crop.level.scale,
});

/** The gradient's magnitude at a cell that is not on the frame. */
export function getSlope({ cells, width }: Field, index: number): number {
  const dx = cells[index + 1] - cells[index - 1];
  const dy = cells[index + width] - cells[index - width];
  return Math.sqrt(dx * dx + dy * dy) / 2;
}

/** A three-tap filter along both axes, with its outer taps `spacing` cells from the centre. */
function filterField({ cells, width, height }: Field, spacing: number, weight: number): Field {
  const centreWeight = 1 - 2 * weight;
  const row = new Float32Array(width + 2 * spacing);
  const filtered = new Float32Array(cells.length);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    const above = Math.max(0, y - spacing) * width;
    const below = Math.min(height - 1, y + spacing) * width;
    for (let x = 0; x < width; x++) {
      row[x + spacing] =
        centreWeight * cells[start + x] + weight * (cells[above + x] + cells[below + x]);
    }
    row.fill(row[spacing], 0, spacing).fill(row[width + spacing - 1], width + spacing);
    for (let x = 0; x < width; x++) {
      filtered[start + x] =
        centreWeight * row[x + spacing] + weight * (row[x] + row[x + 2 * spacing]);
    }
  }
  return { cells: filtered, width, height };
}

/** Approximates a Gaussian blur of `sigma` cells with à trous passes. */
export function blurField(field: Field, sigma: number): Field {
  let blurred = field;
  for (let spacing = 1, variance = sigma ** 2; variance > 0.05; spacing *= 2) {
    const passVariance = Math.min(variance, spacing ** 2 / 2);
    blurred = filterField(blurred, spacing, passVariance / (2 * spacing ** 2));
    variance -= passVariance;
  }
  return blurred;
}
