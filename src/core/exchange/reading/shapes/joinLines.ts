import { haversine } from '@/core/geometry/sphere';
import type { LatLng } from '@/types/geometry.types';

import { isSamePosition, MIN_CORNER_COUNT } from './corners';

/** Metres that a fix may drift while its receiver is paused. */
const MAX_PAUSE_GAP = 15;
/** A line has come back once it is this share of its greatest distance from its start. */
const RETURN_SHARE = 0.25;
/** Metres. Nearer than this, a return is the noise of a receiver that has not moved. */
const MIN_LOOP_REACH = 8;

export interface Line {
  corners: LatLng[];
  /** The index of the feature that the line starts in. */
  featureIndex: number;
}

interface Chain extends Line {
  /** Metres, over the first `measuredCount` corners. */
  length: number;
  reach: number;
  isLoop: boolean;
  measuredCount: number;
}

type JoinRule = (first: Chain, second: Chain, gap: number) => boolean;

const getEnd = ({ corners }: Line): LatLng => corners[corners.length - 1];

export const isClosedLine = (line: Line): boolean =>
  line.corners.length > MIN_CORNER_COUNT && isSamePosition(line.corners[0], getEnd(line));

/** Measures the corners that were appended since the last call. */
function updateMeasures(chain: Chain): void {
  const { corners } = chain;
  for (let index = chain.measuredCount; index < corners.length; index++) {
    const distance = haversine(corners[0], corners[index]);
    chain.length += haversine(corners[index - 1], corners[index]);
    chain.reach = Math.max(chain.reach, distance);
    chain.isLoop ||= chain.reach > MIN_LOOP_REACH && distance < chain.reach * RETURN_SHARE;
  }
  chain.measuredCount = corners.length;
}

/** A loop is complete, and takes only a short stretch of its own track before or after it. */
function isOneWalk(first: Chain, second: Chain): boolean {
  updateMeasures(first);
  updateMeasures(second);
  if (!first.isLoop && !second.isLoop) return true;
  const [loop, other] = first.isLoop ? [first, second] : [second, first];
  return (
    first.featureIndex === second.featureIndex && !other.isLoop && other.length < loop.length / 3
  );
}

const isPause: JoinRule = (first, second, gap) =>
  gap <= MAX_PAUSE_GAP && isOneWalk(first, second) && gap <= (first.length + second.length) / 20;

export const JOIN_RULES = {
  touching: (first, second, gap) => gap === 0 && !isClosedLine(first) && !isClosedLine(second),
  /** Lines of two corners are drawn, not walked, so the gap between them is real. */
  ruler: (first, second, gap) =>
    first.featureIndex === second.featureIndex &&
    first.corners.length + second.corners.length > 4 &&
    isPause(first, second, gap),
  pause: isPause,
  /** The walker went on while the receiver was paused. */
  track: (first, second, gap) =>
    isPause(first, second, gap) ||
    (first.featureIndex === second.featureIndex &&
      isOneWalk(first, second) &&
      gap <= first.length + second.length),
} satisfies Record<string, JoinRule>;

/** Appends each line to the one before it where `shouldJoin` accepts the pair. */
export function joinLines(lines: readonly Line[], shouldJoin: JoinRule): Line[] {
  const chains: Chain[] = [];
  for (const line of lines) {
    const previous = chains.at(-1);
    const corners = [...line.corners];
    if (previous && !isClosedLine(line) && isSamePosition(getEnd(previous), getEnd(line))) {
      corners.reverse();
    }
    const chain = { ...line, corners, length: 0, reach: 0, isLoop: false, measuredCount: 1 };
    const gap = previous ? haversine(getEnd(previous), corners[0]) : Infinity;
    if (previous && shouldJoin(previous, chain, gap)) {
      for (const corner of corners.slice(gap === 0 ? 1 : 0)) previous.corners.push(corner);
    } else {
      chains.push(chain);
    }
  }
  return chains;
}
