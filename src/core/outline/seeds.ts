import type { Point } from '@/types/geometry.types';

import { blue, contrastBetween, green, red } from './colours';
import { boxAbout, floodFill, floorPlanOf, forCellsIn, nearestCell, REGION } from './grid';
import { cellUnder, patchAround, type Seed } from './patch';
import { longEdge, type Level } from './pyramid';
import { quantile } from './quantile';

/** The boldest letter or wall, as a share of the picture's long edge, and at least in cells. */
const WIDEST_STROKE = { share: 0.008, cells: 8 };
const LEAST_INK_CONTRAST = 32;
/** Perimeter² ÷ area, counted in cell sides: 16 for a square, 20 for a disc, 29 for the letter I. */
const STROKE_SLENDERNESS = 27;

function usualColour(level: Level, centre: Point, reach: number): number {
  const colours: number[] = [];
  forCellsIn(level, boxAbout(centre, reach), (at) => colours.push(level.colours[at]));
  const [r, g, b] = [red, green, blue].map((channel) => quantile(colours.map(channel), 0.5));
  return r | (g << 8) | (b << 16);
}

function isOnStroke(level: Level, seed: Seed, contrast: number, widest: number): boolean {
  const patch = patchAround(level, seed);
  const plan = floorPlanOf(patch, contrast / 2);
  const ink = floodFill(plan, patch.start, REGION);
  const isBare = (at: number): number => Number(plan.cells[at] !== REGION);
  let perimeter = 0;
  forCellsIn(plan, ink, (at) => {
    if (!isBare(at)) perimeter += 2 * (isBare(at - 1) + isBare(at - plan.width));
  });
  return 2 * ink.area <= widest * perimeter && perimeter ** 2 >= STROKE_SLENDERNESS * ink.area;
}

/** What a tap may mean, the likeliest first. One on a letter or a vein means what lies around it. */
export function seedsFor(level: Level, tap: Point): Seed[] {
  const centre = cellUnder(level, tap);
  const tapped = { ...tap, colour: usualColour(level, centre, 1) };
  const widest = Math.ceil(Math.max(WIDEST_STROKE.cells, WIDEST_STROKE.share * longEdge(level)));
  const colour = usualColour(level, centre, 3 * widest);
  const contrast = contrastBetween(colour, tapped.colour);
  if (contrast < LEAST_INK_CONTRAST || !isOnStroke(level, tapped, contrast, widest))
    return [tapped];

  const isGround = (at: number): boolean =>
    contrastBetween(level.colours[at], colour) < contrast / 8;
  const beside = nearestCell(level, centre, 3 * widest, isGround);
  if (!beside) return [tapped];
  return [{ x: beside.x * level.cell, y: beside.y * level.cell, colour }, tapped];
}
