import { LIMITS } from '@/constants/limits';

import { limitSeparators, quote, ImportError } from '../ImportError';

const SIMPLE_GEOMETRY = /\b([A-Z]{5,20})(?: ?(?:ZM|Z|M))? ?(\((?:[-+\d.,() ]|E(?=[-+\d]))*\))/g;
const SUPPORTED_TYPE = /^(MULTI)?(POINT|LINESTRING|POLYGON)/;
const COLLECTION_SYNTAX = /GEOMETRYCOLLECTION|[A-Z]{5,20} EMPTY|[ZM(), ]/g;
const CURVED_TYPE = /CURVE|CIRCULAR|SURFACE/;
const POSITION = /[^(), ][^(),]*/g;

function parseCoordinateList(list: string, createError: () => ImportError): unknown {
  const json = list
    .replace(POSITION, (position) => {
      const values = position.trim().split(' ').map(Number);
      if (values.length < 2 || values.length > 4 || !values.every(Number.isFinite)) {
        throw new ImportError(`${quote(position)} isn't a WKT coordinate.`);
      }
      return `[${values[0]},${values[1]}]`;
    })
    .replaceAll('(', '[')
    .replaceAll(')', ']');
  try {
    return JSON.parse(json);
  } catch {
    throw createError();
  }
}

/**
 * Converts one WKT geometry to GeoJSON. The npm parsers copy the remaining text for each
 * coordinate, which takes quadratic time on Hermes.
 */
export function parseWkt(wkt: string): unknown {
  limitSeparators(wkt, ',', 2 * LIMITS.importedVertices);
  const createError = (): ImportError => new ImportError(`${quote(wkt)} isn't valid WKT.`);
  const text = wkt.toUpperCase().replace(/\s+/g, ' ');
  if (CURVED_TYPE.test(text)) {
    throw new ImportError(`${quote(wkt)} is a curved WKT type. Save the shapes as polygons.`);
  }

  const geometries: unknown[] = [];
  const rest = text.replace(SIMPLE_GEOMETRY, (_, keyword: string, list: string) => {
    const type = SUPPORTED_TYPE.exec(keyword)?.[0];
    if (!type) throw createError();
    // The last member of a collection is followed by the collection's own parenthesis.
    const end = findClosingParenthesis(list, 0);
    if (end < 0) throw createError();
    const members = list.slice(0, end + 1);
    const isPoints = type.endsWith('POINT');
    geometries.push({
      type: isPoints ? 'MultiPoint' : type,
      coordinates: parseCoordinateList(
        isPoints ? `(${members.replace(/[()]/g, '')})` : members,
        createError,
      ),
    });
    return list.slice(end + 1);
  });
  if (rest.replace(COLLECTION_SYNTAX, '') !== '') throw createError();
  return { type: 'GeometryCollection', geometries };
}

/** The index of the parenthesis that closes the first one from `start` on, or -1. */
export function findClosingParenthesis(text: string, start: number): number {
  const parentheses = /[()]/g;
  parentheses.lastIndex = start;
  let depth = 0;
  for (let match = parentheses.exec(text); match; match = parentheses.exec(text)) {
    depth += match[0] === '(' ? 1 : -1;
    if (depth === 0) return match.index;
  }
  return -1;
}
