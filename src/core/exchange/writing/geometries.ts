import { ClipType } from 'clipper2-ts';
import { polygonContains } from 'd3-polygon';
import type { Geometry } from 'geojson';

import { clipPlane } from '@/core/geometry/clipPlane';
import { longitudeNear } from '@/core/geometry/sphere';
import { mapInSteps, POINTS_PER_STEP } from '@/core/steps';
import type { LatLng } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

// RFC 7946 wants outer rings anticlockwise, holes clockwise, and a cut along the 180th meridian.

type Ring = [lng: number, lat: number][];

/** Returns longitudes near `near` that run on past ±180° instead of jumping. */
function unwrapRing(positions: readonly LatLng[], near: number): Steps<Ring> {
  let last = near;
  const unwrap = ({ lat, lng }: LatLng): Ring[number] => [(last = longitudeNear(lng, last)), lat];
  return mapInSteps(positions, unwrap, POINTS_PER_STEP);
}

function isAnticlockwise(ring: Ring): boolean {
  // Latitudes are measured from a corner, or a flower bed's area would be lost to rounding.
  const datum = 2 * ring[0][1];
  let doubleArea = 0;
  let from = ring[ring.length - 1];
  for (const to of ring) {
    doubleArea += (from[0] - to[0]) * (from[1] + to[1] - datum);
    from = to;
  }
  return doubleArea >= 0;
}

function piecesWithin(rings: readonly Ring[], middle: number): Ring[][] {
  const world = [
    { x: -180, y: -90 },
    { x: 180, y: -90 },
    { x: 180, y: 90 },
    { x: -180, y: 90 },
  ];
  const [[[lng0, lat0]]] = rings;
  const clipped = clipPlane(
    ClipType.Intersection,
    rings.map((ring) => ring.map(([lng, lat]) => ({ x: lng - lng0, y: lat - lat0 }))),
    [world.map(({ x, y }) => ({ x: x + middle - lng0, y: y - lat0 }))],
    Infinity,
  ).map((ring): Ring =>
    ring.map(({ x, y }) => [Math.max(-180, Math.min(180, x + lng0 - middle)), y + lat0]),
  );

  const pieces = clipped.filter(isAnticlockwise).map((outer) => [outer]);
  for (const hole of clipped.filter((ring) => !isAnticlockwise(ring))) {
    pieces.find(([outer]) => hole.some((corner) => polygonContains(outer, corner)))?.push(hole);
  }
  return pieces;
}

function* splitAtAntimeridian(polygon: readonly LatLng[][]): Steps<Ring[][]> {
  const rings: Ring[] = [];
  for (const positions of polygon) {
    const ring = yield* unwrapRing(positions, polygon[0][0].lng);
    const isOuter = rings.length === 0;
    rings.push(isAnticlockwise(ring) === isOuter ? ring : ring.reverse());
    yield;
  }
  if (rings[0].every((position) => Math.abs(position[0]) <= 180)) return [rings];
  return [-360, 0, 360].flatMap((middle) => piecesWithin(rings, middle));
}

/** Takes polygons as an outer ring and its holes. */
export function* createPolygonGeometry(polygons: readonly LatLng[][][]): Steps<Geometry | null> {
  const pieces: Ring[][] = [];
  for (const polygon of polygons) {
    for (const rings of yield* splitAtAntimeridian(polygon)) {
      for (const ring of rings) ring.push(ring[0]);
      pieces.push(rings);
    }
  }
  if (pieces.length > 1) return { type: 'MultiPolygon', coordinates: pieces };
  return pieces.length === 1 ? { type: 'Polygon', coordinates: pieces[0] } : null;
}

export function lineGeometry(places: readonly LatLng[]): Geometry | null {
  const parts: Ring[] = [[]];
  places.forEach(({ lat, lng }, index) => {
    const from = places[index - 1];
    if (from && Math.abs(lng - from.lng) > 180) {
      const edge = Math.sign(from.lng) * 180;
      const share = (edge - from.lng) / (longitudeNear(lng, from.lng) - from.lng) || 0;
      const crossing = from.lat + (lat - from.lat) * share;
      parts[parts.length - 1].push([edge, crossing]);
      parts.push([[-edge, crossing]]);
    }
    parts[parts.length - 1].push([lng, lat]);
  });
  if (parts.length > 1) return { type: 'MultiLineString', coordinates: parts };
  if (places.length > 1) return { type: 'LineString', coordinates: parts[0] };
  return places.length === 1 ? { type: 'Point', coordinates: parts[0][0] } : null;
}
