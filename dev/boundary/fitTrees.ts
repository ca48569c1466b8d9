// Gradient boosting of oblivious trees, with the logistic loss and binned features.
import { countBelow } from '@/core/plan/boundary/grid';
import { TREE_DEPTH, type Tree } from '@/core/plan/boundary/trees';
import { findMaxBy } from '@/core/plan/collections';

import { pickSubset, type Random } from './random';

export interface Sample {
  features: Float32Array;
  isPositive: boolean;
  weight: number;
}

/** One feature of every sample, as the number of `thresholds` below its value. */
interface Column {
  featureIndex: number;
  thresholds: number[];
  bins: Uint8Array;
}

/** The loss's derivatives for the samples at `indices`. */
interface Residuals {
  indices: number[];
  gradients: number[];
  hessians: number[];
}

interface Split {
  column: Column;
  bin: number;
  gain: number;
}

const BIN_COUNT = 24;
const LEARNING_RATE = 0.16;
const REGULARIZATION = 10;
const COLUMN_FRACTION = 0.3;
/** A split is chosen from the samples that are still wrong, and from a few of the others. */
const SAMPLING = { minRate: 0.04, ratePerGradient: 3 };

function createColumn(samples: Sample[], featureIndex: number): Column {
  const values = Float32Array.from(samples, ({ features }) => features[featureIndex]);
  const sorted = values.slice().sort();
  // Most features are at a limit for most samples, so the quantiles are of the other values.
  const inner = sorted.subarray(sorted.lastIndexOf(sorted[0]), sorted.indexOf(sorted.at(-1)!));
  const quantiles = Array.from({ length: BIN_COUNT - 1 }, (_, bin) => {
    const value = inner[Math.floor((bin * (inner.length - 1)) / (BIN_COUNT - 2))] ?? sorted[0];
    return Number(value.toPrecision(3));
  });
  const thresholds = [...new Set(quantiles)];
  const bins = Uint8Array.from(values, (value) => countBelow(thresholds, value));
  return { featureIndex, thresholds, bins };
}

/** By leaf and then by bin, the sums of the gradients and of the hessians up to that bin. */
function sumResiduals(
  residuals: Residuals,
  leafIndices: Uint8Array,
  bins: Uint8Array,
): Record<'gradients' | 'hessians', Float64Array> {
  const gradients = new Float64Array(BIN_COUNT << TREE_DEPTH);
  const hessians = new Float64Array(BIN_COUNT << TREE_DEPTH);
  for (let position = 0; position < residuals.indices.length; position++) {
    const index = residuals.indices[position];
    gradients[BIN_COUNT * leafIndices[index] + bins[index]] += residuals.gradients[position];
    hessians[BIN_COUNT * leafIndices[index] + bins[index]] += residuals.hessians[position];
  }
  for (let slot = 1; slot < gradients.length; slot++) {
    if (slot % BIN_COUNT === 0) continue;
    gradients[slot] += gradients[slot - 1];
    hessians[slot] += hessians[slot - 1];
  }
  return { gradients, hessians };
}

function rateSplits(column: Column, residuals: Residuals, leafIndices: Uint8Array): Split[] {
  const { gradients, hessians } = sumResiduals(residuals, leafIndices, column.bins);
  return column.thresholds.map((_, bin) => {
    let gain = 0;
    for (let start = 0; start < gradients.length; start += BIN_COUNT) {
      const [below, total] = [start + bin, start + BIN_COUNT - 1];
      gain +=
        gradients[below] ** 2 / (hessians[below] + REGULARIZATION) +
        (gradients[total] - gradients[below]) ** 2 /
          (hessians[total] - hessians[below] + REGULARIZATION);
    }
    return { column, bin, gain };
  });
}

function sampleResiduals(samples: Sample[], logits: Float32Array, random: Random): Residuals {
  const residuals: Residuals = { indices: [], gradients: [], hessians: [] };
  samples.forEach(({ isPositive, weight }, index) => {
    const probability = 1 / (1 + Math.exp(-logits[index]));
    const gradient = weight * (Number(isPositive) - probability);
    const rate = Math.min(1, SAMPLING.minRate + SAMPLING.ratePerGradient * Math.abs(gradient));
    if (random() >= rate) return;
    residuals.indices.push(index);
    residuals.gradients.push(gradient / rate);
    residuals.hessians.push((weight * probability * (1 - probability)) / rate);
  });
  return residuals;
}

/** Fits one more tree, and adds its output to `logits`. */
function addTree(
  columns: Column[],
  residuals: Residuals,
  logits: Float32Array,
  random: Random,
): Tree {
  const leafIndices = new Uint8Array(logits.length);
  const featureIndices: number[] = [];
  const thresholds: number[] = [];
  while (thresholds.length < TREE_DEPTH) {
    const splits = pickSubset(columns, COLUMN_FRACTION, random).flatMap((column) =>
      rateSplits(column, residuals, leafIndices),
    );
    const best = findMaxBy(splits, ({ gain }) => gain);
    if (!best) continue;
    featureIndices.push(best.column.featureIndex);
    thresholds.push(best.column.thresholds[best.bin]);
    for (let index = 0; index < logits.length; index++)
      leafIndices[index] = 2 * leafIndices[index] + (best.column.bins[index] > best.bin ? 1 : 0);
  }
  const sums = sumResiduals(residuals, leafIndices, new Uint8Array(logits.length));
  const leaves = Array.from({ length: 1 << TREE_DEPTH }, (_, leaf) => {
    const step =
      sums.gradients[BIN_COUNT * leaf] / (sums.hessians[BIN_COUNT * leaf] + REGULARIZATION);
    return Number((LEARNING_RATE * step).toFixed(2));
  });
  for (let index = 0; index < logits.length; index++) logits[index] += leaves[leafIndices[index]];
  return { featureIndices, thresholds, leaves };
}

export function fitTrees(samples: Sample[], treeCount: number, random: Random): Tree[] {
  const columns = Array.from(samples[0].features, (_, index) => createColumn(samples, index));
  const logits = new Float32Array(samples.length);
  return Array.from({ length: treeCount }, () =>
    addTree(columns, sampleResiduals(samples, logits, random), logits, random),
  );
}
