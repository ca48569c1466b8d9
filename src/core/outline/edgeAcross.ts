import type { Point } from '@/types/geometry.types';

import type { Level } from './pyramid';

/** In blur radii: an edge has all but levelled off this far from its middle. */
const EDGE_REACH = 2.5;

/** All in pixels. */
export interface Probe {
  blur: number;
  /** How far from the point the edge may be. */
  slack: number;
  /** The distance between the three parallel lines that are averaged. */
  spread: number;
}

export interface Edge {
  /** Pixels outwards from the point to where the colour is half changed. */
  offset: number;
  contrast: number;
  blur: number;
}

/** Adds the colour at a point, blended from the four pixels around it, to three sums. */
function addColourAt(level: Level, x: number, y: number, sums: Float32Array, first: number): void {
  const { colours, width, height } = level;
  const u = Math.max(0, Math.min(width - 1.001, x / level.cell - 0.5));
  const v = Math.max(0, Math.min(height - 1.001, y / level.cell - 0.5));
  const at = (v | 0) * width + (u | 0);
  const across = u - (u | 0);
  const down = v - (v | 0);
  for (let channel = 0; channel < 3; channel++) {
    const shift = 8 * channel;
    const a = (colours[at] >> shift) & 255;
    const b = (colours[at + 1] >> shift) & 255;
    const c = (colours[at + width] >> shift) & 255;
    const d = (colours[at + width + 1] >> shift) & 255;
    sums[first + channel] += (a + (b - a) * across) * (1 - down) + (c + (d - c) * across) * down;
  }
}

/** How far each colour along a line has gone from the first, towards those further out. */
function changeAlong(sums: Float32Array): number[] {
  const way = [0, 0, 0];
  const count = sums.length / 3;
  const inner = Math.ceil(count / 4);
  for (let at = 0; at < sums.length; at++) {
    way[at % 3] += at < 3 * inner ? -sums[at] / inner : sums[at] / (count - inner);
  }
  const size = 3 * Math.sqrt(3) * Math.hypot(...way) || 1;
  const change: number[] = [];
  for (let at = 0; at < sums.length; at += 3) {
    change.push((sums[at] * way[0] + sums[at + 1] * way[1] + sums[at + 2] * way[2]) / size);
  }
  return change;
}

/** Where a rising profile passes `value`, looking from the sample `near`. */
function crossing(profile: readonly number[], near: number, value: number): number {
  let at = near;
  while (at > 0 && profile[at] > value) at--;
  while (at < profile.length - 2 && profile[at + 1] < value) at++;
  return at + ((value - profile[at]) / (profile[at + 1] - profile[at]) || 0);
}

/** The steepest edge on the line through a point, to a fraction of a pixel. */
export function edgeAcross(level: Level, point: Point, outward: Point, probe: Probe): Edge {
  const step = Math.max(0.5, probe.blur / 2, probe.slack / 8);
  const slack = Math.ceil(probe.slack / step);
  const flank = Math.ceil((EDGE_REACH * probe.blur + 0.5) / step) + 1;
  const middle = slack + flank;

  const sums = new Float32Array(3 * (2 * middle + 1));
  for (let at = 0; at <= 2 * middle; at++) {
    const out = (at - middle) * step;
    for (let line = -1; line <= 1; line++) {
      const x = point.x + outward.x * out - outward.y * line * probe.spread;
      const y = point.y + outward.y * out + outward.x * line * probe.spread;
      addColourAt(level, x, y, sums, 3 * at);
    }
  }
  const profile = changeAlong(sums);

  const half = Math.max(1, Math.round(probe.blur / step));
  const scoreAt = (at: number): number =>
    (profile[at + half] - profile[at - half]) * (1 - 0.3 * ((at - middle) / slack) ** 2);
  let steepest = middle;
  for (let at = flank; at <= middle + slack; at++)
    if (scoreAt(at) > scoreAt(steepest)) steepest = at;

  const low = Math.min(...profile.slice(steepest - flank, steepest + 1));
  const contrast = Math.max(...profile.slice(steepest, steepest + flank + 1)) - low;
  const passes = (share: number): number =>
    (crossing(profile, steepest, low + share * contrast) - middle) * step;
  // A Gaussian blur spreads the middle half of a step over 1.35 of its radii.
  return { offset: passes(0.5), contrast, blur: (passes(0.75) - passes(0.25)) / 1.35 };
}
