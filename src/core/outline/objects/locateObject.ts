// Finds the rough extent of the object under a tap, whose size, colour and contrast are unknown.
import type { Point } from '@/types/geometry.types';

import { findMaxIndex } from '../contour/rings';
import { traceContour } from '../contour/traceContour';
import { getMedian } from '../quantile';
import { getContrast, getMedianColour } from '../raster/colours';
import { forEachCell, getWindow, toPoint } from '../raster/grid';
import { toCell, type Level } from '../raster/level';
import { FILLED } from '../raster/mask';
import { floodFromSeed, type SeedComponent } from './componentSeries';
import {
  blurField,
  cropLevel,
  normaliseAxis,
  projectCrop,
  toPicturePoint,
  toRgb,
  type Crop,
} from './field';
import { fitEllipse, getSquaredRadii } from './moments';
import type { ObjectOptions } from './options';
import { chooseSurroundingsScorer } from './scoreSurroundings';

/** In cells of each level. */
const WINDOW_RADIUS = 36;
const SEED_RADIUS = 2;
const BACKGROUND_SAMPLE_STEP = 5;
const MIN_AREA = { finest: 16, coarser: 40 };
const FINEST_LEVEL_BLUR = 0.7;
/** Colour differences below this many levels are noise. */
const MIN_HUE_STEP = 10;
/** A region below this share of the picture is hard to see, and so to aim at. */
const MIN_VISIBLE_SHARE = 1 / 2000;

/** Relative to the logarithm of a boundary's contrast. Fitted to nuclei, leaves and wounds. */
const WEIGHTS = { hue: 1.3, raggedness: 0.6, offCentre: 1.6, invisibility: 1.1, border: 2.9 };

interface Direction {
  rgb: number[];
  /** True if shading has little effect along it. */
  isHue: boolean;
}

interface Candidate {
  score: number;
  crop: Crop;
  /** Indices in the field of `crop`. */
  cells: Int32Array;
}

/** The median of the half of `crop` that differs most from `seedColour`. */
function sampleBackground({ level, x, y, width, height }: Crop, seedColour: number): number {
  const colours: number[] = [];
  for (let row = y; row < y + height; row += BACKGROUND_SAMPLE_STEP) {
    for (let column = x; column < x + width; column += BACKGROUND_SAMPLE_STEP) {
      colours.push(level.colours[row * level.width + column]);
    }
  }
  const contrasts = colours.map((colour) => getContrast(colour, seedColour));
  const minContrast = getMedian(contrasts);
  return getMedianColour(colours.filter((_, index) => contrasts[index] >= minContrast));
}

/** The directions in colour space along which the object at `seed` may stand out. */
function listDirections(crop: Crop, seed: Point): Direction[] {
  const { level } = crop;
  const colours: number[] = [];
  forEachCell(level, getWindow(toCell(level, seed), SEED_RADIUS), (index) =>
    colours.push(level.colours[index]),
  );
  const seedColour = getMedianColour(colours);
  const [red, green, blue] = toRgb(seedColour);
  const background = toRgb(sampleBackground(crop, seedColour));
  const difference = [red, green, blue].map((value, channel) => value - background[channel]);
  // On a thin stalk, the median around the seed is the background's own colour.
  const step = Math.hypot(...difference) > MIN_HUE_STEP ? difference : [1, 1, 1];
  const hueStep = step.map((value) => value - (step[0] + step[1] + step[2]) / 3);
  // Redder than the background at any brightness, as a wound is on skin.
  const redness = [background[1] + MIN_HUE_STEP, -background[0] - MIN_HUE_STEP, 0];
  return [
    { rgb: step, isHue: false },
    // Among brighter neighbours, the colour that differs most is not the background's.
    { rgb: step.map((value) => -value), isHue: false },
    ...(Math.hypot(...hueStep) > MIN_HUE_STEP ? [{ rgb: hueStep, isHue: true }] : []),
    ...(red > green + MIN_HUE_STEP ? [{ rgb: redness, isHue: true }] : []),
  ];
}

/** Prefers a compact region with a strong boundary all round and the tap near its centre. */
function scoreComponent(
  { moments, edgeCount, edgeStrengthSum, borderCount }: SeedComponent,
  seedCell: Point,
  level: Level,
  options: ObjectOptions,
): number {
  const perimeter = edgeCount + borderCount;
  const share = moments.area / (level.width * level.height);
  return (
    Math.log(0.5 + (edgeStrengthSum / edgeCount) ** 2) -
    options.detailWeight * Math.log(level.scale) -
    WEIGHTS.raggedness * Math.log(perimeter ** 2 / moments.area) -
    WEIGHTS.offCentre * Math.sqrt(getSquaredRadii(fitEllipse(moments), seedCell.x, seedCell.y)) -
    WEIGHTS.invisibility * Math.max(0, Math.log(MIN_VISIBLE_SHARE / share)) -
    (options.isBorderEdge ? 0 : WEIGHTS.border * Math.sqrt(borderCount / perimeter))
  );
}

/** The best component along each direction. */
function listCandidates(crop: Crop, seed: Point, options: ObjectOptions): Candidate[] {
  const isFinest = crop.level.scale === 1;
  const minArea = isFinest ? MIN_AREA.finest : MIN_AREA.coarser;
  return listDirections(crop, seed).flatMap(({ rgb, isHue }) => {
    const projected = projectCrop(crop, normaliseAxis(rgb));
    const field = isFinest ? blurField(projected, FINEST_LEVEL_BLUR) : projected;
    const { components, order } = floodFromSeed(crop, field, seed);
    const seedCell = toPoint(field, order[0]);
    const enclosed = components.filter(
      ({ moments, edgeCount }) => moments.area >= minArea && edgeCount > 0,
    );
    if (enclosed.length === 0) return [];
    const scores = enclosed.map((component) =>
      scoreComponent(component, seedCell, crop.level, options),
    );
    const score = Math.max(...scores);
    const cells = order.subarray(0, enclosed[scores.indexOf(score)].moments.area);
    return { score: score + (isHue ? WEIGHTS.hue : 0), crop, cells };
  });
}

function traceCandidate({ crop, cells: indices }: Candidate): Point[] {
  const [width, height] = [crop.width + 2, crop.height + 2];
  const cells = new Uint8Array(width * height);
  for (let rank = 0; rank < indices.length; rank++) cells[indices[rank]] = FILLED;
  return traceContour({ cells, width, height }).map((point) => toPicturePoint(crop, point));
}

/** The rough contour, in picture pixels, of the likeliest region around `seed` on any level. */
export function locateObject(
  levels: readonly Level[],
  seed: Point,
  options: ObjectOptions,
): Point[] | null {
  const candidates = levels.flatMap((level) => {
    const radius = level === levels.at(-1) ? Infinity : WINDOW_RADIUS * level.scale;
    return listCandidates(cropLevel(level, getWindow(seed, radius)), seed, options);
  });
  if (candidates.length === 0) return null;

  const scoreSurroundings = options.keepsLobes
    ? chooseSurroundingsScorer(levels[levels.length - 1], seed)
    : null;
  const bestIndex = findMaxIndex(
    candidates,
    (candidate) =>
      candidate.score + (scoreSurroundings?.(traceCandidate(candidate), candidate.crop.level) ?? 0),
  );
  return traceCandidate(candidates[bestIndex]);
}
