import { ClipType } from 'clipper2-ts';
import { polygonArea, polygonContains } from 'd3-polygon';
import type { Geometry } from 'geojson';

import { clipPlane } from '@/core/geometry/clipPlane';
import { longitudeNear } from '@/core/geometry/sphere';
import type { LatLng } from '@/types/geometry.types';

// RFC 7946 wants outer rings anticlockwise, holes clockwise, and a cut along the 180th meridian.

type Ring = [lng: number, lat: number][];

/** Longitudes that run on past ±180° instead of jumping. */
function unwrapped(places: readonly LatLng[], near = places[0].lng): Ring {
  let last = near;
  return places.map(({ lat, lng }) => [(last = longitudeNear(lng, last)), lat]);
}

function isAnticlockwise(ring: Ring): boolean {
  const [[west, south]] = ring;
  // Measured from a corner, or a flower bed's area would drown in rounding. For d3, y runs down.
  return polygonArea(ring.map(([lng, lat]) => [lng - west, lat - south])) <= 0;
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

function piecesOf(polygon: readonly LatLng[][]): Ring[][] {
  const rings = polygon
    .map((ring) => unwrapped(ring, polygon[0][0].lng))
    .map((ring, index) => (isAnticlockwise(ring) === (index === 0) ? ring : ring.reverse()));
  if (rings[0].every(([lng]) => Math.abs(lng) <= 180)) return [rings];
  return [-360, 0, 360].flatMap((middle) => piecesWithin(rings, middle));
}

/** Takes polygons as an outer ring and its holes. */
export function polygonGeometry(polygons: readonly LatLng[][][]): Geometry | null {
  const pieces = polygons.flatMap(piecesOf).map((rings) => rings.map((ring) => [...ring, ring[0]]));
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
