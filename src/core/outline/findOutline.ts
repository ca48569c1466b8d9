import { cross, dot, midpoint, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { Outline } from '@/types/pixels.types';

import { fitPolygon, type Fit } from './fitPolygon';
import { patchAround, type Patch, type Seed } from './patch';
import { longEdge, type Pyramid } from './pyramid';
import { quantile } from './quantile';
import { regionIn, type Region } from './region';
import { around, outwardAt } from './rings';
import { seedsFor } from './seeds';
import { sharpen, type SharpRing } from './sharpen';
import { areasByThreshold, steadiestThreshold } from './threshold';

const areaOf = (ring: Point[]): number =>
  ring.reduce((s, p, i) => s + cross(p, around(ring, i + 1)), 0) / 2;

function* candidates(pyramid: Pyramid, seed: Seed, sensitivity: number): Generator<Region | null> {
  const lean = (sensitivity - 50) / 50;
  const preferred = 60 * 2.8 ** -lean;
  const gapShare = 0.38 + 0.26 * lean;
  const clear = { least: preferred / 2.5, preferred, most: preferred * 1.5 };
  const labelHeight = 0.06 * longEdge(pyramid.whole[0]);
  const tried: { patch: Patch; areas: number[] }[] = [];
  for (const levels of sensitivity > 70 ? [pyramid.whole] : [pyramid.bold, pyramid.whole]) {
    for (const level of levels) {
      const patch = patchAround(level, seed);
      const areas = areasByThreshold(patch);
      tried.push({ patch, areas });
      const threshold = steadiestThreshold(areas, clear) ?? preferred;
      yield regionIn(patch, { threshold, labelHeight, gapShare });
    }
  }
  for (const { patch, areas } of tried) {
    const threshold = steadiestThreshold(areas, { least: 5, preferred, most: clear.least });
    if (threshold !== null) yield regionIn(patch, { threshold, labelHeight, gapShare });
  }
  for (const { patch } of tried.slice(-pyramid.whole.length)) {
    yield regionIn(patch, { threshold: preferred, labelHeight: 0, gapShare: gapShare / 2 });
  }
}

function fitFor({ ring, blur }: SharpRing, { cell, isDrawn }: Region): Fit {
  const size = Math.sqrt(areaOf(ring));
  const jitter = quantile(
    ring.map((point, at) =>
      Math.abs(
        dot(
          outwardAt(ring, at, 2),
          subtract(point, midpoint(around(ring, at - 2), around(ring, at + 2))),
        ),
      ),
    ),
    0.5,
  );
  return {
    tolerance: Math.max(isDrawn ? 0.8 : 0.25, 0.0025 * size, Math.min(4 * jitter, 0.015 * size)),
    blemish: 6 * blur + 4 * cell + (isDrawn ? 0.12 * size : 0),
  };
}

export function findOutline(pyramid: Pyramid, tap: Point, sensitivity: number): Outline {
  for (const seed of seedsFor(pyramid.bold[0], tap)) {
    for (const region of candidates(pyramid, seed, sensitivity)) {
      if (!region || areaOf(region.ring) < 30 * region.cell ** 2) continue;
      const sharp = sharpen(pyramid.whole[0], region);
      if (sharp) return { ok: true, corners: fitPolygon(sharp.ring, fitFor(sharp, region)) };
    }
  }
  return { ok: false, failure: 'leak' };
}
