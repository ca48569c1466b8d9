import type { Position } from '@/types/geometry.types';
import type { Crossing, Ring, Space } from '@/types/measure.types';

import { measureRing, computePrefixSums } from './ring';

/**
 * The ground inside a ring that passes through itself at `places` and nowhere only touches.
 * The crossings cut the ring into stretches, and the winding number beside it steps by one from
 * each to the next. The stretches that have the outside on one hand bound that ground, so their
 * shares of the area add up to it. Unlike clipping the whole ring, this is quick enough for a drag.
 *
 * `anchor` gives the winding number on the left at the start of one edge.
 */
export function enclosedArea(
  space: Space,
  ring: Ring,
  crossings: readonly Crossing[],
  places: readonly Position[],
  anchor: { edge: number; winding: number },
): number {
  const stops = crossings
    .flatMap(({ edges, fractions, side }, index) => [
      { edge: edges[0], fraction: fractions[0], step: side, place: places[index] },
      { edge: edges[1], fraction: fractions[1], step: -side, place: places[index] },
    ])
    .sort((a, b) => a.edge - b.edge || a.fraction - b.fraction);

  // It starts where the ring does, so that its shares are measured from the same datum.
  const partEdges = [
    ring.points[0],
    ...stops.flatMap(({ edge, place }) => [ring.points[edge], place]),
  ];
  const partShares = measureRing(space, partEdges).shares;
  const totals = computePrefixSums(ring.shares);

  let winding = stops.reduce(
    (number, { edge, step }) => (edge < anchor.edge ? number - step : number),
    anchor.winding,
  );
  let sum = 0;
  let passed = 0;
  function endStretch(reached: number): void {
    if (winding === 1) sum += reached - passed;
    if (winding === 0) sum -= reached - passed;
    passed = reached;
  }
  stops.forEach(({ edge, step }, index) => {
    endStretch(totals[edge] + partShares[2 * index + 1]);
    winding += step;
  });
  endStretch(totals[ring.points.length]);
  return Math.abs(space.areaOf(sum));
}
