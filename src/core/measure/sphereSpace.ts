import { fitOrientedBox, toOrientedBox } from '@/core/geometry/orientedBox';
import {
  alongGreatCircle,
  EARTH_RADIUS,
  haversine,
  RADIANS_PER_DEGREE,
} from '@/core/geometry/sphere';
import { nearerPole, sizeArcs, smallerSide } from '@/core/geometry/sphericalExcess';
import { stereographicChart } from '@/core/geometry/stereographic';
import { MAX_LATITUDE } from '@/core/surfaces/mercator';
import type { Box, LatLng } from '@/types/geometry.types';
import type { Chart, Disc, OrientedBox, Ring, Space } from '@/types/measure.types';

/** Metres. Up to this length an edge is drawn straight, and bows by about a centimetre. */
const SHORT_EDGE = 1000;
/** Metres. Up to this radius, a chart stretches a disc about its centre by less than `DISC_SLACK`. */
const WIDEST_DISC = 3_000_000;
const DISC_SLACK = 1.05;
/** Up to this width plus height, the second-order estimate of a great circle's bow holds. */
const MAX_FITTED_DEGREES = 1;
const DEGREE_ROUNDING = 1e-12;

/** Points that share a latitude or a longitude line up exactly here, as they do on screen. */
const GRATICULE: Chart = {
  name: 'graticule',
  toPlane: ({ lat, lng }: LatLng) => ({ x: lng, y: lat }),
  fromPlane: ({ x, y }) => ({ lat: y, lng: x }),
};

/** A centre close by, off every round number, so that no typed vertex lies at its far point. */
const oddPlaceNear = ({ lat, lng }: LatLng): LatLng => ({
  lat: Math.min(89, Math.floor(lat)) + Math.SQRT1_2,
  lng: Math.floor(lng) + Math.SQRT1_2,
});

function boxOf(points: readonly LatLng[], sumOfShares: number): Box {
  let { lng: minX, lat: minY, lng: maxX, lat: maxY } = points[0];
  let widestStep = 0;
  let seamCrossings = 0;
  let latest = points[points.length - 1].lng;
  for (let index = 0; index < points.length; index++) {
    const { lat, lng } = points[index];
    if (lng < minX) minX = lng;
    if (lng > maxX) maxX = lng;
    if (lat < minY) minY = lat;
    if (lat > maxY) maxY = lat;
    let step = lng > latest ? lng - latest : latest - lng;
    if (step > 180) {
      step = 360 - step;
      seamCrossings++;
    }
    if (step > widestStep) widestStep = step;
    latest = lng;
  }

  // The most that a great circle over so many degrees of longitude can rise above its ends.
  const bow = Math.asin(Math.tan((widestStep * RADIANS_PER_DEGREE) / 4) ** 2) / RADIANS_PER_DEGREE;
  const box = { minX, minY: Math.max(-90, minY - bow), maxX, maxY: Math.min(90, maxY + bow) };
  if (seamCrossings === 0 && maxX - minX < 180) return box;

  const holdsFarPole = smallerSide(sumOfShares) !== sumOfShares;
  const holdsNearPole = holdsFarPole !== (seamCrossings % 2 === 1);
  const holds = (pole: number): boolean =>
    pole === nearerPole(points) ? holdsNearPole : holdsFarPole;
  return {
    minX: -180,
    minY: holds(-1) ? -90 : box.minY,
    maxX: 180,
    maxY: holds(1) ? 90 : box.maxY,
  };
}

function fitBounds({ points, box }: Ring): OrientedBox {
  const width = box.maxX - box.minX;
  const height = box.maxY - box.minY;
  const maxLatitude = Math.max(-box.minY, box.maxY);
  if (width + height > MAX_FITTED_DEGREES || maxLatitude > MAX_LATITUDE) return toOrientedBox(box);
  // Twice the most that a great circle inside the box deviates from its chord, in degrees.
  const slope = Math.tan(maxLatitude * RADIANS_PER_DEGREE);
  const bow = width * RADIANS_PER_DEGREE * (width / 8 + (height * slope) / 2);
  return fitOrientedBox(points.map(GRATICULE.toPlane), box, bow + DEGREE_ROUNDING);
}

function discAround({ minX, minY, maxX, maxY }: Box, inside: LatLng): Disc {
  if (maxX - minX > 180) {
    // The offset is small for a small shape, and irrational so that no vertex is at the antipode.
    const offset = Math.min(1, Math.max(1e-4, maxY - minY)) * Math.SQRT1_2;
    const lat = inside.lat > 0 ? inside.lat - offset : inside.lat + offset;
    return { center: { lat, lng: inside.lng + offset }, radius: Infinity };
  }
  const center = { lat: (minY + maxY) / 2, lng: (minX + maxX) / 2 };
  const radius = Math.max(
    haversine(center, { lat: minY, lng: minX }),
    haversine(center, { lat: maxY, lng: minX }),
  );
  return radius > WIDEST_DISC
    ? { center: oddPlaceNear(center), radius: Infinity }
    : { center, radius: radius * DISC_SLACK };
}

function subdivide(points: readonly LatLng[], longest: number): readonly LatLng[] {
  const finer: LatLng[] = [];
  points.forEach((from, index) => {
    const to = points[(index + 1) % points.length];
    const length = haversine(from, to);
    const pieces = Math.ceil(length / longest);
    finer.push(from);
    for (let piece = 1; piece < pieces; piece++) {
      finer.push(alongGreatCircle(from, to, (length * piece) / pieces));
    }
  });
  return finer;
}

export const SPHERE_SPACE: Space = {
  distance: haversine,
  sizeEdges: sizeArcs,
  datumOf: nearerPole,
  areaOf: smallerSide,
  boxOf,
  fitBounds,
  discAround,
  convexRadius: WIDEST_DISC,
  subdivide,
  chartAround: stereographicChart,
  chartFor({ points, box, longestEdge }) {
    const isOnOneSheet = box.maxX - box.minX < 180 && Math.max(-box.minY, box.maxY) < MAX_LATITUDE;
    return isOnOneSheet && longestEdge <= SHORT_EDGE
      ? GRATICULE
      : stereographicChart(oddPlaceNear(points[0] as LatLng));
  },
  // Snapping uses the straight on-screen edge, which deviates from the great circle by O(length²).
  getSnapTolerance: (edgeLength) => edgeLength * Math.min(2e-5, edgeLength / EARTH_RADIUS),
};
