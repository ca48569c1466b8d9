import type { Point } from '@/types/geometry.types';

import { getContrast, getMedianColour } from '../raster/colours';
import { findNearestCell, forEachCell, getWindow } from '../raster/grid';
import { getLongEdge, toCell, type Level } from '../raster/level';
import { BACKGROUND, createMask, fillComponent, FILLED, type Component } from '../raster/mask';
import { extractPatch, type Seed } from './patch';
import { MIN_REGION_AREA } from './threshold';

/** The widest stroke of a glyph: a fraction of the picture's long edge, and at least `cells`. */
const MAX_STROKE_WIDTH = { fraction: 0.008, cells: 8 };
const MIN_STROKE_CONTRAST = 12;
/** Perimeter² ÷ area, in cell sides: 16 for a square, 20 for a disc, 29 for the letter I. */
const MIN_STROKE_ELONGATION = 27;

function sampleMedianColour(level: Level, centre: Point, radius: number): number {
  const colours: number[] = [];
  forEachCell(level, getWindow(centre, radius), (index) => colours.push(level.colours[index]));
  return getMedianColour(colours);
}

/** True for a speck, a full stop or a hyphen, which are too compact to count as strokes. */
function isPunctuation({ area, minX, minY, maxX, maxY }: Component, maxWidth: number): boolean {
  const [width, height] = [maxX - minX + 1, maxY - minY + 1];
  const isOblong = Math.max(width, height) >= 2 * Math.min(width, height);
  return area < Math.max(MIN_REGION_AREA, (isOblong ? maxWidth : maxWidth / 2) ** 2);
}

/** True if the seed is on a stroke, on its anti-aliased fringe, or on punctuation. */
function isOnStroke(level: Level, seed: Seed, contrast: number, maxWidth: number): boolean {
  const patch = extractPatch(level, seed);
  const mask = createMask(patch, contrast / 2);
  if (mask.cells[patch.seedIndex] === BACKGROUND) return true;
  const component = fillComponent(mask, patch.seedIndex, FILLED);
  const isOutside = (index: number): boolean => mask.cells[index] !== FILLED;
  let perimeter = 0;
  forEachCell(mask, component, (index) => {
    if (isOutside(index)) return;
    perimeter += 2 * (Number(isOutside(index - 1)) + Number(isOutside(index - mask.width)));
  });
  const { area } = component;
  if (isPunctuation(component, maxWidth)) return true;
  return 2 * area <= maxWidth * perimeter && perimeter ** 2 >= MIN_STROKE_ELONGATION * area;
}

/** A tap on a glyph or a line selects the surface around it. */
export function findSeed(level: Level, tap: Point): Seed {
  const centre = toCell(level, tap);
  const tapped = { ...tap, colour: sampleMedianColour(level, centre, 2) };
  const maxWidth = Math.ceil(
    Math.max(MAX_STROKE_WIDTH.cells, MAX_STROKE_WIDTH.fraction * getLongEdge(level)),
  );
  const colour = sampleMedianColour(level, centre, 3 * maxWidth);
  const contrast = getContrast(colour, tapped.colour);
  if (contrast < MIN_STROKE_CONTRAST || !isOnStroke(level, tapped, contrast, maxWidth)) {
    return tapped;
  }

  const isSurface = (index: number): boolean =>
    getContrast(level.colours[index], colour) < contrast / 8;
  const nearest = findNearestCell(level, centre, 3 * maxWidth, isSurface);
  if (!nearest) return tapped;
  return { x: nearest.x * level.scale, y: nearest.y * level.scale, colour };
}
