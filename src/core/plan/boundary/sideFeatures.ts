import { getBandLength } from '../walls/axes';
import type { Enclosure } from './findEnclosures';
import { BARRIER_FLAGS, FLAG } from './flags';
import { getOppositeSide } from './grid';
import {
  getNearerEnd,
  getSpanWidth,
  measureDistance,
  measureSpan,
  probeSide,
  type Probe,
} from './probeSide';
import { getStrength, type GridLine, type PlanRaster } from './rasterizePlan';

type Feature = (probe: Probe) => number;

const MISSING = -1;
const ROOM_DEPTH_LIMIT = 2500;

const getLineLength = (gridLine: GridLine | undefined): number =>
  gridLine ? getBandLength(gridLine.line) : 0;

const getLengthRatio = (a: GridLine | undefined, b: GridLine | undefined): number =>
  a && b ? getLineLength(a) / getLineLength(b) : MISSING;

const readFlag =
  (flag: number): Feature =>
  ({ raster, side }) =>
    raster.flags[side] & flag ? 1 : 0;

const measureOutward =
  (mask: number, limit?: number): Feature =>
  ({ raster, outward }) =>
    measureDistance(raster, outward.start, mask, limit);

const measureInward =
  (mask: number, limit?: number): Feature =>
  ({ raster, inward }) =>
    measureDistance(raster, inward.start, mask, limit);

/** What is drawn along the side. */
const LINE_FEATURES: Record<string, Feature> = {
  purity: ({ line }) => line?.usage.purity ?? MISSING,
  faceShare: ({ line }) => line?.usage.faceShare ?? MISSING,
  doorShare: ({ line }) => line?.usage.doorShare ?? MISSING,
  lengthShare: ({ line }) => line?.usage.lengthShare ?? MISSING,
  crossingFraction: ({ line }) => line?.usage.crossingFraction ?? MISSING,
  arcsPerLine: ({ line }) => line?.usage.arcsPerLine ?? MISSING,
  widthRank: ({ line }) => line?.usage.widthRank ?? MISSING,
  widthRatio: ({ line }) => line?.usage.widthRatio ?? MISSING,
  lightness: ({ line }) => line?.usage.lightness ?? 1,
  lineLength: ({ line }) => getLineLength(line),
  faceFraction: ({ line }) => (line ? line.faceLength / line.length : MISSING),
  lengthInWalls: ({ line }) => line?.lengthInWalls ?? MISSING,
  joinCount: ({ line }) => line?.joinCount ?? MISSING,
  outwardFill: ({ raster, side }) => getStrength(raster.fills[side]),
  outwardFillLightness: ({ raster, side }) => raster.fills[side]?.usage.lightness ?? MISSING,
  inwardFill: ({ raster, side }) => getStrength(raster.fills[getOppositeSide(raster.grid, side)]),
  isPatternLine: readFlag(FLAG.patternLine),
  isWallLine: readFlag(FLAG.wallLine),
  isWallFace: readFlag(FLAG.wallFace),
  isObliqueFace: readFlag(FLAG.obliqueFace),
  isBarrierFace: ({ raster: { flags }, side, outward }) =>
    flags[side] & FLAG.floor && flags[outward.start] & BARRIER_FLAGS ? 1 : 0,
};

/** The parallel lines near it. Furniture has a stronger line behind it, and a wall has its partner. */
const PARALLEL_FEATURES: Record<string, Feature> = {
  outwardLineCount: ({ outward }) => outward.lineCount,
  outwardNearestDistance: ({ outward }) => outward.nearestDistance,
  outwardFarthestDistance: ({ outward }) => outward.farthestDistance,
  outwardPartnerDistance: ({ outward }) => outward.partnerDistance,
  outwardStrongestDistance: ({ outward }) => outward.strongestDistance,
  outwardStrengthGain: ({ outward, line }) => getStrength(outward.strongest) - getStrength(line),
  outwardWidthGain: ({ outward, line }) =>
    (outward.strongest?.usage.widthRank ?? 0) - (line?.usage.widthRank ?? 0),
  outwardLengthRatio: ({ outward, line }) => getLengthRatio(line, outward.strongest),
  inwardLineCount: ({ inward }) => inward.lineCount,
  inwardNearestDistance: ({ inward }) => inward.nearestDistance,
  inwardNearestStrength: ({ inward }) => getStrength(inward.nearest),
  inwardPartnerDistance: ({ inward }) => inward.partnerDistance,
  inwardStrongestDistance: ({ inward }) => inward.strongestDistance,
  inwardStrongestLength: ({ inward }) => getLineLength(inward.strongest),
  inwardStrengthGain: ({ inward, line }) => getStrength(inward.strongest) - getStrength(line),
  inwardLengthRatio: ({ inward, line }) => getLengthRatio(line, inward.nearest),
};

/** How far ahead of it and behind it each part of the wall model is. */
const DISTANCE_FEATURES: Record<string, Feature> = {
  outwardWall: measureOutward(FLAG.wall),
  outwardMainWall: measureOutward(FLAG.mainWall),
  outwardBarrier: measureOutward(BARRIER_FLAGS),
  outwardFloor: measureOutward(FLAG.floor),
  outwardPartition: measureOutward(FLAG.partition),
  outwardThinPartition: measureOutward(FLAG.thinPartition),
  outwardGlazing: measureOutward(FLAG.glazing),
  outwardPassage: measureOutward(FLAG.passage),
  outwardClosedLeaf: measureOutward(FLAG.closedLeaf),
  outwardAnyLeaf: measureOutward(FLAG.anyLeaf),
  outwardSwing: measureOutward(FLAG.swing),
  outwardDiagonals: measureOutward(FLAG.diagonals),
  inwardMainWall: measureInward(FLAG.mainWall),
  inwardBarrier: measureInward(BARRIER_FLAGS, ROOM_DEPTH_LIMIT),
  inwardFloor: measureInward(FLAG.floor),
  inwardPartition: measureInward(FLAG.partition),
  inwardOpening: measureInward(FLAG.door | FLAG.window | FLAG.doorway | FLAG.glazing),
  inwardDiagonals: measureInward(FLAG.diagonals),
};

/** What is to its left and right. A doorway is narrower than the floor on both sides, unlike an alcove. */
const LATERAL_FEATURES: Record<string, Feature> = {
  gapWidth: ({ gap }) => getSpanWidth(gap),
  outwardWidening: ({ gap, outerGap }) => getSpanWidth(outerGap) - getSpanWidth(gap),
  inwardWidening: ({ gap, innerGap }) => getSpanWidth(innerGap) - getSpanWidth(gap),
  outwardNib: ({ gap, outerGap }) => Math.min(outerGap.left - gap.left, outerGap.right - gap.right),
  inwardNib: ({ gap, innerGap }) => Math.min(innerGap.left - gap.left, innerGap.right - gap.right),
  freeEndLength: ({ gap, outerGap, innerGap }) =>
    Math.max(
      Math.min(outerGap.left, innerGap.left) - gap.left,
      Math.min(outerGap.right, innerGap.right) - gap.right,
    ),
  narrowing: ({ raster, side, outward }) =>
    getSpanWidth(measureSpan(raster, side, BARRIER_FLAGS)) -
    getSpanWidth(measureSpan(raster, outward.start, BARRIER_FLAGS)),
  partitionGapWidth: ({ raster, beyond }) =>
    getSpanWidth(measureSpan(raster, beyond, FLAG.wall | FLAG.partition)),
  barrierLength: ({ raster, beyond }) => getSpanWidth(measureSpan(raster, beyond, FLAG.floor)),
  leafDistance: ({ raster, beyond }) => getNearerEnd(measureSpan(raster, beyond, FLAG.closedLeaf)),
  openingDistance: ({ raster, beyond }) =>
    getNearerEnd(measureSpan(raster, beyond, FLAG.door | FLAG.window | FLAG.doorway)),
  faceGapWidth: ({ faceGap }) => getSpanWidth(faceGap),
  faceDistance: ({ faceGap }) => getNearerEnd(faceGap),
  lineGapWidth: ({ raster, side }) => getSpanWidth(measureSpan(raster, side, FLAG.line)),
  wallPenGapWidth: ({ raster, side }) => getSpanWidth(measureSpan(raster, side, FLAG.wallPenLine)),
  runLength: ({ run }) => getSpanWidth(run),
  runShortfall: ({ run, innerGap }) =>
    Math.max(innerGap.left - run.left, innerGap.right - run.right),
  runExcess: ({ run, innerGap }) => Math.max(run.left - innerGap.left, run.right - innerGap.right),
};

const getArea = (enclosure: Enclosure | undefined): number => enclosure?.area ?? MISSING;

/** 0 if it is sealed, 1 if it has a door, and 2 if it continues past the grid. */
function getAccess(enclosure: Enclosure | undefined): number {
  if (!enclosure) return MISSING;
  if (enclosure.flags & FLAG.border) return 2;
  return enclosure.flags & (FLAG.door | FLAG.doorway | FLAG.closedLeaf) ? 1 : 0;
}

/** What it separates. A room has a door, unlike a duct or the inside of a cupboard. */
const ENCLOSURE_FEATURES: Record<string, Feature> = {
  outwardSpaceArea: ({ outward }) => getArea(outward.space),
  outwardSpaceAccess: ({ outward }) => getAccess(outward.space),
  inwardSpaceArea: ({ inward }) => getArea(inward.space),
  inwardSpaceAccess: ({ inward }) => getAccess(inward.space),
  isInOneSpace: ({ inward, outward }) => Number(inward.space === outward.space),
  outwardCompartmentArea: ({ outward }) => getArea(outward.compartment),
  outwardCompartmentAccess: ({ outward }) => getAccess(outward.compartment),
};

const FEATURES = {
  ...ENCLOSURE_FEATURES,
  ...LINE_FEATURES,
  ...PARALLEL_FEATURES,
  ...DISTANCE_FEATURES,
  ...LATERAL_FEATURES,
};
const FEATURE_LIST = Object.values(FEATURES);

export const FEATURE_NAMES = Object.keys(FEATURES);

/** Writes the boundary model's inputs into `values`. After a change here, fit the model again. */
export function readFeatures(raster: PlanRaster, side: number, values: Float32Array): Float32Array {
  const probe = probeSide(raster, side);
  for (let index = 0; index < values.length; index++) values[index] = FEATURE_LIST[index](probe);
  return values;
}
