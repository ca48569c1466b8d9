import type { OrientedBox } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import { boxAround } from './boxes';
import { mayOverlap, mergeOrientedBoxes } from './orientedBox';

const MAX_LEAVES_PER_STEP = 64;

interface TreeNode {
  bounds: OrientedBox;
  parent: TreeNode | null;
  /** Null for a leaf. */
  children: [TreeNode, TreeNode] | null;
  /** A leaf's index in the tree's boxes. */
  index: number;
  hasEnabledLeaf: boolean;
}

/** A bounding volume hierarchy over a fixed list of boxes, each of which starts disabled. */
export interface OrientedBoxTree {
  enable(index: number): void;
  /** Returns the indices of the enabled boxes that may overlap `bounds`, in ascending order. */
  search(bounds: OrientedBox): number[];
}

/** Splits at the middle of the centres' longer extent, or by count if they all coincide. */
function splitLeaves(leaves: TreeNode[]): [TreeNode[], TreeNode[]] {
  const { minX, minY, maxX, maxY } = boxAround(leaves.map(({ bounds }) => bounds.center));
  const isWide = maxX - minX > maxY - minY;
  const middle = isWide ? (minX + maxX) / 2 : (minY + maxY) / 2;
  const lower: TreeNode[] = [];
  const upper: TreeNode[] = [];
  for (let index = 0; index < leaves.length; index++) {
    const { center } = leaves[index].bounds;
    ((isWide ? center.x : center.y) < middle ? lower : upper).push(leaves[index]);
  }
  return lower.length > 0 ? [lower, upper] : [upper.splice(upper.length >> 1), upper];
}

function* buildSubtree(leaves: TreeNode[]): Steps<TreeNode> {
  const [lower, upper] = splitLeaves(leaves);
  if (leaves.length > MAX_LEAVES_PER_STEP) yield;
  const first = lower.length === 1 ? lower[0] : yield* buildSubtree(lower);
  const second = upper.length === 1 ? upper[0] : yield* buildSubtree(upper);
  const node = createNode(mergeOrientedBoxes(first.bounds, second.bounds), -1);
  node.children = [first, second];
  first.parent = second.parent = node;
  return node;
}

function createNode(bounds: OrientedBox, index: number): TreeNode {
  return { bounds, parent: null, children: null, index, hasEnabledLeaf: false };
}

function collectIndices(node: TreeNode, bounds: OrientedBox, indices: number[]): void {
  if (!node.hasEnabledLeaf || !mayOverlap(node.bounds, bounds)) return;
  if (!node.children) return void indices.push(node.index);
  collectIndices(node.children[0], bounds, indices);
  collectIndices(node.children[1], bounds, indices);
}

export function* buildOrientedBoxTree(boxes: readonly OrientedBox[]): Steps<OrientedBoxTree> {
  const leaves = boxes.map(createNode);
  const root = leaves.length > 1 ? yield* buildSubtree(leaves) : leaves.at(0);
  return {
    enable(index) {
      let node: TreeNode | null = leaves[index];
      for (; node && !node.hasEnabledLeaf; node = node.parent) node.hasEnabledLeaf = true;
    },
    search(bounds) {
      const indices: number[] = [];
      if (root) collectIndices(root, bounds, indices);
      return indices.sort((a, b) => a - b);
    },
  };
}
