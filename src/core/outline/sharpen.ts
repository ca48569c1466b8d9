import { add, midpoint, multiply, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { edgeAcross, type Edge, type Probe } from './edgeAcross';
import type { Level } from './pyramid';
import { quantile } from './quantile';
import type { Region } from './region';
import { around, evenlySpaced, lengthAround, outwardAt } from './rings';

const POINT_COUNT = { least: 32, most: 900 };
const BLUR_SAMPLES = 40;
const BLUR_ROUNDS = 5;
const FAINTEST_EDGE = 6;
/** A point with less than this share of the usual contrast lies in a gap. */
const GAP_CONTRAST = 0.35;
const NORMAL_SPAN = 2;

export interface SharpRing {
  ring: Point[];
  /** The radius of the picture's blur along it, in pixels. */
  blur: number;
}

const edgeAt = (level: Level, ring: readonly Point[], at: number, probe: Probe): Edge =>
  edgeAcross(level, ring[at], outwardAt(ring, at, NORMAL_SPAN), probe);

/** Each round looks as far as the last one's blur suggests, so a soft edge comes into view. */
function blurAlong(
  level: Level,
  ring: readonly Point[],
  probeFor: (blur: number) => Probe,
): number {
  let blur = 1;
  for (let round = 0; round < BLUR_ROUNDS; round++) {
    const probe = probeFor(blur);
    const blurs = Array.from({ length: BLUR_SAMPLES }, (_, sample) => {
      return edgeAt(level, ring, Math.floor((sample * ring.length) / BLUR_SAMPLES), probe).blur;
    });
    blur = Math.min(quantile(blurs, 0.5), lengthAround(ring) / 16);
  }
  return blur;
}

/** Moves each point onto the edge, and drops those that have none. Null if the edge is too faint. */
function snapped(level: Level, ring: readonly Point[], probe: Probe): Point[] | null {
  const edges = ring.map((_, at) => edgeAt(level, ring, at, probe));
  const contrasts = edges.map(({ contrast }) => contrast);
  const usual = quantile(contrasts, 0.5);
  if (usual < FAINTEST_EDGE) return null;
  const moved = ring
    .map((point, at) => add(point, multiply(outwardAt(ring, at, NORMAL_SPAN), edges[at].offset)))
    .filter((_, at) => contrasts[at] >= GAP_CONTRAST * usual);
  return evenlySpaced(moved, ring.length);
}

/** Moves each point by a multiple of its bulge over the points `span` before and after it. */
const bulged = (ring: readonly Point[], span: number, factor: number): Point[] =>
  ring.map((point, at) => {
    const chord = midpoint(around(ring, at - span), around(ring, at + span));
    return add(point, multiply(subtract(point, chord), factor));
  });

const smoothed = (ring: readonly Point[]): Point[] => bulged(bulged(ring, 1, -0.5), 1, -0.5);

/** A region's rough ring, moved onto the edges in the picture. Null if it follows none. */
export function sharpen(level: Level, { ring: rough, cell }: Region): SharpRing | null {
  const length = lengthAround(rough);
  const count = Math.max(POINT_COUNT.least, Math.min(POINT_COUNT.most, Math.round(length / cell)));
  const spacing = length / count;
  const start = smoothed(evenlySpaced(rough, count));
  const probeFor = (blur: number, doubt = cell + blur): Probe => ({
    blur,
    slack: 1.5 * doubt + 0.5,
    spread: Math.max(0.7, spacing / 3, blur / 2),
  });

  const blur = blurAlong(level, start, probeFor);
  const close = snapped(level, start, probeFor(blur));
  const exact = close && snapped(level, smoothed(close), probeFor(blur, spacing / 4 + blur / 2));
  if (!exact) return null;

  // Blur pulls a curved edge inwards by blur² × curvature ÷ 2, which a small cell would show.
  const span = Math.ceil((2 * blur) / spacing);
  return { ring: bulged(exact, span, (blur / (span * spacing)) ** 2), blur };
}
