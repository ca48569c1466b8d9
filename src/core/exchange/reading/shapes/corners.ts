import { longitudeNear } from '@/core/geometry/sphere';
import { DEGREE_LIMITS } from '@/core/parsing/parseCoordinates';
import { readAngle } from '@/core/parsing/readAngles';
import type { LatLng } from '@/types/geometry.types';
import type { Crs, FoundShape } from '@/types/import.types';

import { quote, ImportError } from '../ImportError';
import { quoteJson, requireArray } from '../json';

export const MIN_CORNER_COUNT = 3;

/** A closed outline that does not repeat its first corner. */
export type Ring = LatLng[];
/** An outer ring, then its holes. */
export type Polygon = Ring[];
export type ShapeDetails = Pick<FoundShape, 'attributes' | 'folder' | 'visible'>;

const MAX_LAT = DEGREE_LIMITS.lat;
const MAX_LNG = DEGREE_LIMITS.lng;

export const isSamePosition = (a: LatLng, b: LatLng): boolean => a.lat === b.lat && a.lng === b.lng;

export const removeRepeats = (corners: readonly LatLng[]): LatLng[] =>
  corners.filter((corner, index) => index === 0 || !isSamePosition(corner, corners[index - 1]));

export function createRing(corners: readonly LatLng[]): Ring {
  const ring = removeRepeats(corners);
  if (ring.length > 1 && isSamePosition(ring[0], ring[ring.length - 1])) ring.pop();
  return ring;
}

/** Numbers the parts of a feature that has several. */
export const getPartSuffix = (index: number, count: number): string =>
  count > 1 ? ` ${index + 1}` : '';

export function createPolygonShapes(
  [corners, ...holes]: Polygon,
  details: ShapeDetails,
  nameSuffix: string,
): FoundShape[] {
  const area: FoundShape = { ...details, corners, nameSuffix, role: 'area', closed: true };
  const cutouts = holes.map((hole, index): FoundShape => ({
    ...area,
    corners: hole,
    nameSuffix: `${nameSuffix} hole${getPartSuffix(index, holes.length)}`,
    role: 'cutout',
    cutFrom: area,
  }));
  return [area, ...cutouts];
}

function readNumber(value: unknown, position: unknown): number {
  const number = typeof value === 'string' ? readAngle(value)?.degrees : value;
  if (typeof number === 'number') return number;
  throw new ImportError(`${quoteJson(position)} isn't a longitude and a latitude.`);
}

/** Web maps and Pacific data let longitudes run on past 180°. */
function readDegrees(position: unknown): LatLng {
  const values = Array.isArray(position) ? position : requireArray(position);
  const lng = readNumber(values[0], position);
  const lat = readNumber(values[1], position);
  if (lat >= -MAX_LAT && lat <= MAX_LAT) {
    if (lng >= -MAX_LNG && lng <= MAX_LNG) return { lat, lng };
    if (Math.abs(lng) <= 2 * MAX_LNG) return { lat, lng: longitudeNear(lng, 0) };
  }
  const cause =
    Math.abs(lng) <= MAX_LAT && Math.abs(lat) <= MAX_LNG
      ? 'This format puts the longitude first.'
      : "The file doesn't name its projected system. Zip a shapefile with its .prj, or save the file in WGS 84.";
  throw new ImportError(`${quote(`${lng}, ${lat}`)} is off the globe. ${cause}`);
}

/** Validates a list of GeoJSON positions, and converts it from `crs`. */
export function readPositions(positions: unknown, crs?: Crs | null): LatLng[] {
  if (!crs) return requireArray(positions).map(readDegrees);
  const points = requireArray(positions).map((position) => {
    const values = requireArray(position);
    return { x: readNumber(values[0], position), y: readNumber(values[1], position) };
  });
  const looksLikeDegrees =
    points.length > 0 &&
    points.every(({ x, y }) => Math.abs(x) <= MAX_LNG && Math.abs(y) <= MAX_LAT);
  if (crs.isProjected && looksLikeDegrees) {
    throw new ImportError(
      `It names ${quote(crs.name)}, a projected system, but its coordinates look like degrees.`,
    );
  }
  return points.map(({ x, y }) => crs.toLatLng(x, y));
}
