import { add, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import type { PageShape } from '../shapeMarks';
import { findExactAnchor } from './anchors';
import { placeTextBlock, type Label, type LabelVariant } from './label';
import { NO_SHAPE, OUTLINE, type LabelGrid } from './LabelGrid';

const ANCHOR_FRACTIONS = [0.5, 0.25, 0.75, 0.02, 0.98];

interface LeaderSearch {
  /** In points. */
  lengths: number[];
  /** What the text may cover. Only with `anything` may the leader also cross another leader. */
  covers: 'nothing' | 'namedShapes' | 'anything';
}

/** Text outside all shapes is preferred, because no reader can take it for another shape's. */
const NAME_SEARCHES: LeaderSearch[] = [
  { lengths: [12, 22, 34, 48], covers: 'nothing' },
  { lengths: [12, 22, 34, 48, 70, 100], covers: 'namedShapes' },
];
/** A number is a shape's last chance of a label. */
const NUMBER_SEARCHES: LeaderSearch[] = [
  ...NAME_SEARCHES,
  { lengths: [12, 22, 6, 34, 48, 70, 100], covers: 'anything' },
];
/** Diagonals are first, because they are not mistaken for walls. */
const LEADER_DIRECTIONS = [
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

/** `namedOwners` have their own names inside them, so a text on them is not taken for theirs. */
export function* placeWithLeader(
  grid: LabelGrid,
  { kind, shape, block }: LabelVariant,
  anchors: readonly Point[],
  namedOwners: ReadonlySet<number>,
): Steps<Label | null> {
  for (const { lengths, covers } of kind === 'number' ? NUMBER_SEARCHES : NAME_SEARCHES) {
    const acceptsOwner = (owner: number): boolean =>
      covers === 'anything' ||
      owner === NO_SHAPE ||
      (covers === 'namedShapes' && namedOwners.has(owner));
    for (const anchor of anchors) {
      for (const length of lengths) {
        for (const { x, y } of LEADER_DIRECTIONS) {
          const end = add(anchor, multiply({ x, y }, length / Math.hypot(x, y)));
          const center = add(end, { x: (x * block.width) / 2, y: (y * block.height) / 2 });
          const text = placeTextBlock(block, center);
          if (!grid.canPlaceText(text.corners, acceptsOwner)) continue;
          const isClear =
            covers === 'anything'
              ? grid.canPlaceLine([anchor, end], acceptsOwner)
              : grid.isSegmentFree(anchor, end);
          if (isClear) return { kind, shape, ...text, line: [anchor, end] };
        }
      }
      yield;
    }
  }
  return null;
}

/** A leader starts on another shape only if that one hides `shape` completely. */
export function* findLeaderAnchors(
  grid: LabelGrid,
  shape: PageShape,
  visible: Point[],
): Steps<Point[]> {
  const anchors = visible.slice(0, 1);
  for (const fraction of ANCHOR_FRACTIONS) anchors.push(yield* findExactAnchor(shape, fraction));
  const uncovered = anchors.filter((anchor) =>
    [shape.number, OUTLINE].includes(grid.getOwner(anchor)),
  );
  return uncovered.length > 0 ? uncovered : anchors;
}
