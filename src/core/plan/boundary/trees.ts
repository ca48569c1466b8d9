/** An oblivious decision tree: each level has one test, and the results are the bits of a leaf's index. */
export interface Tree {
  featureIndices: number[];
  thresholds: number[];
  leaves: number[];
}

export const TREE_DEPTH = 6;
/** Most inputs fall below this within a few trees, and the other trees would not bring them back. */
const EARLY_EXIT_LOGIT = -5.5;

/** Returns a function that gives the log-odds of gradient-boosted `trees` for one row of features. */
export function createPredictor(trees: readonly Tree[]): (features: Float32Array) => number {
  const featureIndices = Uint8Array.from(trees.flatMap((tree) => tree.featureIndices));
  const thresholds = Float64Array.from(trees.flatMap((tree) => tree.thresholds));
  const leaves = Float64Array.from(trees.flatMap((tree) => tree.leaves));
  return (features) => {
    let logit = 0;
    for (let tree = 0; tree < trees.length && logit > EARLY_EXIT_LOGIT; tree++) {
      let leaf = tree;
      for (let test = TREE_DEPTH * tree; test < TREE_DEPTH * (tree + 1); test++)
        leaf = (leaf << 1) | +(features[featureIndices[test]] > thresholds[test]);
      logit += leaves[leaf];
    }
    return logit;
  };
}
