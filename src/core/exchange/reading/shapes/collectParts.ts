import type { LatLng } from '@/types/geometry.types';

import { quote, ImportError } from '../ImportError';
import { asRecord, assertJsonDepth, getTypeName, quoteJson, requireArray } from '../json';

const GEOMETRY_TYPE = /^(multi)?(polygon|linestring|point)$/;

export interface Parts {
  /** The rings of each polygon, as the file lists them. */
  polygons: LatLng[][][];
  lines: LatLng[][];
  points: LatLng[];
}

/** Validates a GeoJSON geometry, and takes apart its collections and multi-geometries. */
export function collectParts(root: unknown, readCorners: (positions: unknown) => LatLng[]): Parts {
  const parts: Parts = { polygons: [], lines: [], points: [] };

  function addGeometry(geometry: unknown, depth: number): void {
    if (!geometry) return;
    assertJsonDepth(depth);
    const { type, coordinates, geometries } = asRecord(geometry);
    const typeName = getTypeName(geometry);
    if (typeName === 'geometrycollection') {
      for (const member of requireArray(geometries)) addGeometry(member, depth + 1);
      return;
    }
    if (type === undefined)
      throw new ImportError('It is JSON, but not GeoJSON. Save it as GeoJSON.');
    if (!GEOMETRY_TYPE.test(typeName)) {
      throw new ImportError(
        `${typeof type === 'string' ? quote(type) : quoteJson(type)} is no GeoJSON type.`,
      );
    }
    for (const part of typeName.startsWith('multi') ? requireArray(coordinates) : [coordinates]) {
      if (requireArray(part).length === 0) continue;
      if (typeName.endsWith('polygon')) parts.polygons.push(requireArray(part).map(readCorners));
      else if (typeName.endsWith('linestring')) parts.lines.push(readCorners(part));
      else parts.points.push(readCorners([part])[0]);
    }
  }

  addGeometry(root, 0);
  return parts;
}
