import { boxAround } from '@/core/geometry/boxes';
import { indexBoxes, type BoxSearch } from '@/core/geometry/boxIndex';
import { longitudeNear } from '@/core/geometry/sphere';
import type { Box, LatLng, Point } from '@/types/geometry.types';

const SAMPLE_COUNT = 12;
/** Samples lie this share of a ring's size inside it, so that a shared edge counts as inside. */
const SAMPLE_INSET = 0.01;
const MAX_UNINDEXED_EDGES = 200;

/** A ring in plain degrees, which is exact enough to compare it with its neighbours. */
export interface FlatRing {
  points: Point[];
  box: Box;
  signedArea: number;
  centroid: Point;
  searchEdges?: BoxSearch;
}

export function flattenRing(corners: readonly LatLng[]): FlatRing {
  const firstLng = corners[0]?.lng ?? 0;
  // Rings on either side of the antimeridian get the same range of longitudes.
  const originX = firstLng < -170 ? firstLng + 360 : firstLng;
  const originY = corners[0]?.lat ?? 0;
  const points = corners.map(({ lat, lng }) => ({ x: longitudeNear(lng, originX), y: lat }));
  let doubleArea = 0;
  let momentX = 0;
  let momentY = 0;
  let previousX = 0;
  let previousY = 0;
  for (const point of points) {
    const x = point.x - originX;
    const y = point.y - originY;
    const cross = previousX * y - x * previousY;
    doubleArea += cross;
    momentX += (previousX + x) * cross;
    momentY += (previousY + y) * cross;
    previousX = x;
    previousY = y;
  }
  const scale = doubleArea === 0 ? 0 : 1 / (3 * doubleArea);
  const centroid = { x: originX + momentX * scale, y: originY + momentY * scale };
  return { points, box: boxAround(points), signedArea: doubleArea / 2, centroid };
}

function containsPoint(ring: FlatRing, { x, y }: Point): boolean {
  const { points } = ring;
  const getEdgeEnd = (index: number): Point => points[(index + 1) % points.length];
  const crossesRay = (index: number): boolean => {
    const from = points[index];
    const to = getEdgeEnd(index);
    return (
      from.y > y !== to.y > y && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)
    );
  };
  if (points.length <= MAX_UNINDEXED_EDGES) {
    return points.filter((_, index) => crossesRay(index)).length % 2 === 1;
  }
  ring.searchEdges ??= indexBoxes(
    points.map((from, index) => boxAround([from, getEdgeEnd(index)])),
  );
  return (
    ring.searchEdges({ minX: x, maxX: Infinity, minY: y, maxY: y }, crossesRay).length % 2 === 1
  );
}

function sampleInterior({ points, signedArea }: FlatRing): Point[] {
  const inset = Math.sign(signedArea) * Math.sqrt(Math.abs(signedArea)) * SAMPLE_INSET;
  return Array.from({ length: SAMPLE_COUNT }, (_, sample) => {
    const position = ((sample + 0.37) / SAMPLE_COUNT) * points.length;
    const from = points[Math.floor(position)];
    const to = points[(Math.floor(position) + 1) % points.length];
    const [dx, dy, fraction] = [to.x - from.x, to.y - from.y, position % 1];
    const offset = inset / (Math.hypot(dx, dy) || 1);
    return { x: from.x + dx * fraction - dy * offset, y: from.y + dy * fraction + dx * offset };
  });
}

/** Gives the indices of the larger rings that hold `minInsideShare` of a ring, the smallest first. */
export function createContainerSearch(
  rings: readonly (readonly LatLng[])[],
  minInsideShare: number,
): (index: number) => number[] {
  const flatRings = rings.map(flattenRing);
  const areas = flatRings.map(({ signedArea }) => Math.abs(signedArea));
  const searchBoxes = indexBoxes(flatRings.map(({ box }) => box));
  return (index) => {
    if (areas[index] === 0) return [];
    const { x, y } = flatRings[index].centroid;
    const larger = searchBoxes(
      { minX: x, maxX: x, minY: y, maxY: y },
      (other) => areas[other] > areas[index],
    );
    const samples = larger.length > 0 ? sampleInterior(flatRings[index]) : [];
    const countInside = (other: number): number =>
      samples.filter((sample) => containsPoint(flatRings[other], sample)).length;
    return larger
      .filter((other) => countInside(other) >= minInsideShare * SAMPLE_COUNT)
      .sort((a, b) => areas[a] - areas[b]);
  };
}

/** Groups one feature's rings into polygons: a ring inside an odd number of others is a hole. */
export function nestRings(rings: LatLng[][]): LatLng[][][] {
  if (rings.length < 2) return rings.map((ring) => [ring]);
  const findContainers = createContainerSearch(rings, 0.5);
  const containers = rings.map((_, index) => findContainers(index));
  const isHole = (index: number): boolean => containers[index].length % 2 === 1;
  const polygons = new Map(rings.map((ring, index) => [index, [ring]]));
  rings.forEach((ring, index) => {
    const outer = isHole(index) ? containers[index].find((other) => !isHole(other)) : undefined;
    if (outer === undefined) return;
    polygons.get(outer)?.push(ring);
    polygons.delete(index);
  });
  return [...polygons.values()];
}
