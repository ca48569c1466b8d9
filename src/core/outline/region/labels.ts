import { boxHolds } from '@/core/geometry/boxes';

import { forEachCell, toPoint, type Grid } from '../raster/grid';
import { getLongEdge, type Level } from '../raster/level';
import {
  BACKGROUND,
  copyMask,
  fillComponent,
  FILLED,
  FOREGROUND,
  type Component,
} from '../raster/mask';

/** As a fraction of the picture's long edge. */
const MAX_LABEL_HEIGHT = 0.06;
// In label heights.
const MAX_GLYPH_HOLE = 0.3;
const MIN_WALL_LENGTH = 0.55;
/** The fraction of a wall's length that at least two of its scanlines cover. */
const MIN_WALL_COVERAGE = 0.75;

export const getMaxLabelHeight = (level: Level): number => MAX_LABEL_HEIGHT * getLongEdge(level);

const getShortSide = ({ minX, minY, maxX, maxY }: Component): number =>
  Math.min(maxX - minX, maxY - minY);

/** The foreground component at `seedIndex`, if it is enclosed and larger than a hole in a glyph. */
export function findEnclosedComponent(
  mask: Grid,
  seedIndex: number,
  maxLabelHeight: number,
): Component | null {
  if (mask.cells[seedIndex] !== FOREGROUND) return null;
  const component = fillComponent(copyMask(mask), seedIndex, FILLED);
  const isLarge = getShortSide(component) > maxLabelHeight * MAX_GLYPH_HOLE;
  return isLarge && !component.touchesBorder ? component : null;
}

/** The wall between two doors is isolated too, but unlike a word it is solid from end to end. */
function isWallSection(mask: Grid, component: Component, maxLabelHeight: number): boolean {
  const width = component.maxX - component.minX + 1;
  const height = component.maxY - component.minY + 1;
  const length = Math.max(width, height);
  if (length < MIN_WALL_LENGTH * maxLabelHeight) return false;
  const projection = new Int32Array(Math.min(width, height));
  forEachCell(mask, component, (index, x, y) => {
    if (mask.cells[index] !== FILLED) return;
    projection[width > height ? y - component.minY : x - component.minX]++;
  });
  return projection.filter((count) => count > MIN_WALL_COVERAGE * length).length >= 2;
}

/**
 * Turns text, specks and other isolated marks under `maxLabelHeight` into foreground, in place.
 * Returns the isolated components that were kept and whose bounding box contains the seed.
 */
export function removeLabels(mask: Grid, seedIndex: number, maxLabelHeight: number): Component[] {
  const { cells } = mask;
  const initialMask = copyMask(mask);
  const isSeedEnclosed = (): boolean =>
    findEnclosedComponent(initialMask, seedIndex, maxLabelHeight) !== null;
  const seed = toPoint(mask, seedIndex);
  const surrounding: Component[] = [];

  for (
    let index = cells.indexOf(BACKGROUND);
    index >= 0;
    index = cells.indexOf(BACKGROUND, index)
  ) {
    const component = fillComponent(mask, index, FILLED);
    if (component.touchesBorder) continue;
    const isLabel =
      getShortSide(component) < maxLabelHeight && !isWallSection(mask, component, maxLabelHeight);
    if (boxHolds(component, seed) && (!isLabel || isSeedEnclosed())) surrounding.push(component);
    else if (isLabel) fillComponent(mask, index, FOREGROUND);
  }
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] === FILLED) cells[index] = BACKGROUND;
  }
  return surrounding;
}
