// Splits the foreground into many fragments, then merges those that no neck or valley separates.
import {
  CHAMFER_UNIT,
  computeDistanceTransform,
  type DistanceMap,
} from '../raster/distanceTransform';
import type { Grid } from '../raster/grid';
import { findBasins, findRoot, type Basins } from './basins';
import { blurField, type Field } from './field';
import { addCell, addMoments, createMoments, getEllipticity, type Moments } from './moments';

/** How many radii of depth a factor of e in height is worth, so that fragments meet in valleys. */
const RELIEF_HEIGHT_WEIGHT = 0.7;
/** How far a fragment's peak must rise above its saddle. */
const MIN_DYNAMICS = { cells: 0.4, radii: 0.02 };
/** In radii. */
const VALLEY_BLUR = 0.07;
const ELLIPTICITY = { weight: 3, maxAmplification: 3, minEvidence: 0.05 };

export interface Part {
  moments: Moments;
  heightSum: number;
  /** Of the largest inscribed circle, in cells. */
  radius: number;
}

/** The boundary between two parts. */
export interface Junction {
  labels: [number, number];
  length: number;
  heightSum: number;
  /** The largest distance to the background along it, in cells. */
  radius: number;
}

export interface Partition extends Basins {
  /** By label. A label that was merged into another has no cells. */
  parts: Part[];
  junctions: Junction[];
  /** Each cell's distance to the background. */
  depths: DistanceMap;
}

/** Combines the junctions between the same two labels, and drops those within one. */
function combineJunctions(junctions: readonly Junction[], parents: number[]): Junction[] {
  const combined = new Map<number, Junction>();
  for (const junction of junctions) {
    const a = findRoot(parents, junction.labels[0]);
    const b = findRoot(parents, junction.labels[1]);
    if (a === b) continue;
    const key = Math.min(a, b) * parents.length + Math.max(a, b);
    const existing = combined.get(key);
    if (existing) {
      existing.length += junction.length;
      existing.heightSum += junction.heightSum;
      existing.radius = Math.max(existing.radius, junction.radius);
    } else combined.set(key, { ...junction, labels: [a, b] });
  }
  return [...combined.values()];
}

function findFragments(mask: Grid, heights: Field, radius: number): Partition {
  const { width } = mask;
  const depths = computeDistanceTransform(mask);
  const distances = depths.cells;
  const relief = new Float32Array(distances.length);
  const weight = RELIEF_HEIGHT_WEIGHT * radius;
  for (let index = 0; index < relief.length; index++) {
    if (distances[index] === 0) continue;
    relief[index] =
      distances[index] / CHAMFER_UNIT + weight * Math.log(2 + Math.max(0, heights.cells[index]));
  }
  const dyn = MIN_DYNAMICS.cells + MIN_DYNAMICS.radii * radius;
  const basins = findBasins({ ...mask, cells: relief }, 0, (peak) => peak - dyn);
  const { labels, labelCount, order } = basins;

  const parts = Array.from({ length: labelCount }, () => ({
    moments: createMoments(),
    heightSum: 0,
    radius: 0,
  }));
  const junctions: Junction[] = [];
  function visitNeighbour(index: number, neighbour: number): void {
    if (labels[neighbour] === 0 || labels[neighbour] === labels[index]) return;
    junctions.push({
      labels: [labels[index], labels[neighbour]],
      length: 1,
      heightSum: Math.min(heights.cells[index], heights.cells[neighbour]),
      radius: Math.min(distances[index], distances[neighbour]) / CHAMFER_UNIT,
    });
  }
  for (let rank = 0; rank < order.length; rank++) {
    const index = order[rank];
    const part = parts[labels[index]];
    addCell(part.moments, index % width, (index / width) | 0);
    part.heightSum += heights.cells[index];
    part.radius = Math.max(part.radius, distances[index] / CHAMFER_UNIT);
    visitNeighbour(index, index + 1);
    visitNeighbour(index, index + width);
  }
  return { ...basins, parts, junctions, depths };
}

/** The evidence that two parts are separate objects: a neck, a valley, and rounder shapes apart. */
function scoreSeparation({ length, heightSum, radius }: Junction, a: Part, b: Part): number {
  const neck = 1 - (radius + 0.5) / Math.min(a.radius, b.radius);
  const lowerHeight = Math.min(a.heightSum / a.moments.area, b.heightSum / b.moments.area);
  const valley = 1 - heightSum / length / lowerHeight;
  const union = addMoments(a.moments, b.moments);
  const ellipticityGain =
    (a.moments.area * getEllipticity(a.moments) + b.moments.area * getEllipticity(b.moments)) /
      union.area -
    getEllipticity(union);
  const evidence = neck + valley;
  // An L also falls into rounder parts, so the gain only amplifies other evidence.
  return (
    evidence +
    Math.min(
      ELLIPTICITY.weight * ellipticityGain,
      ELLIPTICITY.maxAmplification * Math.max(0, evidence - ELLIPTICITY.minEvidence),
    )
  );
}

/** Merges are made in rounds with a rising limit, so that the clearest come first. */
const MERGE_MARGINS = [0.4, 0.3, 0.2, 0.1, 0.05, 0];

/** Labels the objects of `mask`. Parts stay apart if the evidence reaches `minSeparation`. */
export function separateObjects(
  mask: Grid,
  heights: Field,
  radius: number,
  minSeparation: number,
): Partition {
  const fragments = findFragments(mask, blurField(heights, VALLEY_BLUR * radius), radius);
  const { labels, order, parts } = fragments;
  const parents = parts.map((_, label) => label);
  let junctions = combineJunctions(fragments.junctions, parents);

  /** Merges each part with at most one other, since a merge outdates its scores. */
  function mergePairs(maxScore: number): boolean {
    const merged = new Set<number>();
    const pairs = junctions
      .map((junction) => {
        const [a, b] = junction.labels;
        return { a, b, score: scoreSeparation(junction, parts[a], parts[b]) };
      })
      .filter(({ score }) => score < maxScore)
      .sort((first, second) => first.score - second.score);
    for (const { a, b } of pairs) {
      if (merged.has(a) || merged.has(b)) continue;
      merged.add(a).add(b);
      parents[b] = a;
      parts[a] = {
        moments: addMoments(parts[a].moments, parts[b].moments),
        heightSum: parts[a].heightSum + parts[b].heightSum,
        radius: Math.max(parts[a].radius, parts[b].radius),
      };
    }
    if (merged.size > 0) junctions = combineJunctions(junctions, parents);
    return merged.size > 0;
  }

  for (const margin of MERGE_MARGINS) while (mergePairs(minSeparation - margin));
  for (let rank = 0; rank < order.length; rank++) {
    labels[order[rank]] = findRoot(parents, labels[order[rank]]);
  }
  return { ...fragments, junctions };
}
