import { getSignedArea } from '@/core/geometry/polygons';
import type { Point } from '@/types/geometry.types';

import { getNormal, resampleRing } from '../contour/rings';
import { getMedian, getQuantile } from '../quantile';
import { fitRingEllipse, getEllipseArea, getMinorRadius } from './ellipses';
import type { Field } from './field';
import type { Ellipse } from './moments';
import { sampleField } from './sampleField';

const POINT_COUNT = 32;
/** The fewest points that are measured: off the border, away from neighbours, and within a region. */
const MIN_POINT_COUNTS = { visible: 6, open: 9, cut: 3 };
/** In cells. No edge is seen this close to the field's border. */
const BORDER_MARGIN = 1.5;
/** Half of an edge's width: in minor radii, and at least in cells. */
const EDGE_REACH = { radii: 0.3, minCells: 2 };
/** In edge reaches. */
const SURROUNDINGS_DISTANCE = 2.5;
/** The interior is sampled at these fractions of the way from the centre to each point. */
const INTERIOR_FRACTIONS = [0.22, 0.46, 0.7];
/** In grey levels. These keep the ratios finite on a flat field. */
const MIN_DIVISORS = { slope: 0.05, step: 0.2, height: 0.3 };

/** Ratios that depend on neither the size nor the contrast of the object. */
export interface ContourTraits {
  /** 0 for an ellipse. */
  irregularity: number;
  /** The lower quartile of the edge's slope, over its mean. */
  edgeEvenness: number;
  /** The variation across the faintest tenth of the edge. It is 0 where a lobe is cut off. */
  closure: number;
  /** How far the field rises again where the contour divides a region: the line between two cells. */
  dividingValley: number;
  /** The edge's slope per cell, over its step. */
  sharpness: number;
  /** How far the field still falls outside, as it does around a detail of a larger object. */
  outerFall: number;
  /** The interior's mean above its rim. */
  doming: number;
  /** The interior's standard deviation. */
  texture: number;
}

export interface MeasuredContour {
  contour: Point[];
  ellipse: Ellipse;
  area: number;
  /** The interior's mean. */
  level: number;
  /** The interior above the lower quartile of its surroundings. */
  height: number;
  /** The squared mean root of the slope across the edge, which weak stretches lower most. */
  edgeStrength: number;
  touchesBorder: boolean;
  traits: ContourTraits;
}

/** The field along the outward normal at a point of a contour. */
interface Profile {
  rim: number;
  justInside: number;
  justOutside: number;
  outside: number;
  surroundings: number;
  /** Where `outside` was sampled. */
  outsidePoint: Point;
}

const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));

const getMean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function sampleProfiles(field: Field, points: Point[], reach: number): Profile[] {
  const profiles: Profile[] = [];
  points.forEach(({ x, y }, index) => {
    if (Math.min(x, y, field.width - x, field.height - y) < BORDER_MARGIN) return;
    const normal = getNormal(points, index, 1);
    const sampleAt = (distance: number): number =>
      sampleField(field, x + distance * normal.x, y + distance * normal.y);
    profiles.push({
      rim: sampleAt(-reach),
      justInside: sampleAt(-1),
      justOutside: sampleAt(1),
      outside: sampleAt(reach),
      surroundings: sampleAt(SURROUNDINGS_DISTANCE * reach),
      outsidePoint: { x: x + reach * normal.x, y: y + reach * normal.y },
    });
  });
  return profiles;
}

function sampleInterior(field: Field, points: Point[], { x, y }: Point): number[] {
  const samples: number[] = [];
  for (const point of points) {
    for (const fraction of INTERIOR_FRACTIONS) {
      samples.push(sampleField(field, x + fraction * (point.x - x), y + fraction * (point.y - y)));
    }
  }
  return samples;
}

const getSlope = ({ justInside, justOutside }: Profile): number => (justInside - justOutside) / 2;
const getInnerFall = ({ rim, justOutside }: Profile): number => rim - justOutside;
const getOuterRise = ({ justOutside, outside }: Profile): number => outside - justOutside;

/** Ignores the stretches beside a neighbour, where the field rises again and the edge is weak. */
function measureEvenness(profiles: Profile[]): number {
  const slopes = profiles.filter((profile) => getOuterRise(profile) < 0).map(getSlope);
  if (slopes.length < MIN_POINT_COUNTS.open) return 0;
  return clamp(getQuantile(slopes, 0.25) / Math.max(MIN_DIVISORS.slope, getMean(slopes)), 0, 1);
}

/** The variation across the faintest tenth of `profiles`, or across `cut` if that is less. */
function measureLeastVariation(profiles: Profile[], cut: Profile[]): number {
  const least = getQuantile(
    profiles.map((profile) => Math.abs(getInnerFall(profile)) + Math.abs(getOuterRise(profile))),
    0.1,
  );
  if (cut.length < MIN_POINT_COUNTS.cut) return least;
  // Noise varies too, but it cancels in these medians.
  const [fall, rise] = [getInnerFall, getOuterRise].map((getStep) => getMedian(cut.map(getStep)));
  return Math.min(least, Math.max(0, fall) + Math.abs(rise));
}

/** Measures a clockwise `contour` in the cells of `field`. Null if too little of it is visible. */
export function measureContour(
  field: Field,
  contour: Point[],
  areInOneRegion: (a: Point, b: Point) => boolean = () => false,
): MeasuredContour | null {
  const ellipse = fitRingEllipse(contour);
  const points = resampleRing(contour, POINT_COUNT);
  const reach = Math.max(EDGE_REACH.minCells, EDGE_REACH.radii * getMinorRadius(ellipse));
  const profiles = sampleProfiles(field, points, reach);
  if (profiles.length < MIN_POINT_COUNTS.visible) return null;

  const cut = profiles.filter(({ outsidePoint }) => areInOneRegion(ellipse, outsidePoint));
  const slopes = profiles.map(getSlope);
  const outsides = profiles.map(({ outside }) => outside);
  const falls = profiles.map(({ outside, surroundings }) => Math.max(0, outside - surroundings));
  const interior = sampleInterior(field, points, ellipse);

  const area = getSignedArea(contour);
  const level = getMean(interior);
  const rimLevel = getMean(profiles.map(({ rim }) => rim));
  const step = Math.max(MIN_DIVISORS.step, rimLevel - getMean(outsides));
  const floor = getQuantile(outsides, 0.25);
  const height = Math.max(MIN_DIVISORS.height, Math.max(level, rimLevel) - floor);
  const deviation = Math.sqrt(getMean(interior.map((value) => (value - level) * (value - level))));
  return {
    contour,
    ellipse,
    area,
    level,
    height,
    edgeStrength: getMean(slopes.map((slope) => Math.sqrt(Math.max(0, slope)))) ** 2,
    touchesBorder: profiles.length < points.length,
    // Each trait is limited to the range in which it tells objects apart.
    traits: {
      irregularity: Math.min(0.25, Math.sqrt(Math.max(0, 1 - area / getEllipseArea(ellipse)))),
      edgeEvenness: measureEvenness(profiles),
      closure: Math.min(0.15, measureLeastVariation(profiles, cut) / height),
      dividingValley: cut.length > 0 ? clamp(getMean(cut.map(getOuterRise)) / height, 0, 0.1) : 0,
      sharpness: clamp(getMean(slopes) / step, 0, 1),
      outerFall: Math.min(1.5, getMean(falls) / step),
      doming: clamp((level - rimLevel) / height, -0.25, 0.5),
      texture: Math.min(0.3, deviation / height),
    },
  };
}
