import type { Crs, ReadContext, SourceFeature } from '@/types/import.types';

import { findEpsgCode } from '../crs/crsNames';
import { loadEpsgCrs } from '../crs/loadCrs';
import { limitListed, quote, ImportError } from '../ImportError';
import { OPENING_LENGTH, splitRows, visitRows, type TextRow } from '../tables/textRows';
import { findClosingParenthesis, parseWkt } from './parseWkt';
import { parseJson } from './readGeoJson';

const SHAPE_TYPES = 'POLYGON|LINESTRING|GEOMETRYCOLLECTION|CURVE|CIRCULARSTRING|SURFACE';
const createStartPattern = (types: string, flags: string): RegExp =>
  new RegExp(
    String.raw`(?:SRID=(\d+); ?)?\b(?:MULTI|CURVE|COMPOUND)?(?:${types}) ?(?:ZM|Z|M)?\s{0,9}(?=\(\s{0,99}(?:\(|[A-Z]{5,20}[ ZM]{0,4}\(|[-+\d.E]{1,30}\s+[-+\d.]))`,
    flags,
  );
const SHAPE_START = createStartPattern(SHAPE_TYPES, 'i');
/** A GeoJSON geometry in a quoted cell, as Earth Engine and open data portals write it. */
const GEOJSON_CELL = /"(\{ ?""(?:type|geodesic|coordinates)"":[^{}]*\})"/g;

/** Stands for a geometry while the rest of its row is split into cells. */
const PLACEHOLDER = '\uE000';
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ATTRIBUTE_COUNT = 30;

interface Extracted {
  geometry: unknown;
  srid: number | null;
}

/** Points alone are left to the readers of corner lists, which ask for their axis order. */
export function hasGeometryText(text: string): boolean {
  const opening = text.slice(0, OPENING_LENGTH);
  return (
    SHAPE_START.test(opening) ||
    /MULTIPOINT ?\(|SRID=\d+; ?POINT|""coordinates"": ?\[ ?\[/i.test(opening)
  );
}

/** Geometries are taken out first, since one may be unquoted or span several lines. */
async function extractWkt(text: string, { checkpoint }: ReadContext) {
  const start = createStartPattern(`POINT|${SHAPE_TYPES}`, 'gi');
  const extracted: Extracted[] = [];
  const pieces: string[] = [];
  let offset = 0;
  for (let match = start.exec(text); match; match = start.exec(text)) {
    const end = findClosingParenthesis(text, start.lastIndex) + 1;
    if (end === 0) throw new ImportError(`${quote(text.slice(match.index))} is cut short.`);
    const wkt = text.slice(match.index + match[0].indexOf(';') + 1, end);
    limitListed(extracted.push({ geometry: parseWkt(wkt), srid: Number(match[1]) || null }));
    pieces.push(text.slice(offset, match.index));
    offset = start.lastIndex = end;
    await checkpoint(offset / text.length);
  }
  return { extracted, table: [...pieces, text.slice(offset)].join(PLACEHOLDER) };
}

function extractGeoJson(text: string) {
  const extracted: Extracted[] = [];
  const table = text.replace(GEOJSON_CELL, (_, cell: string) => {
    limitListed(extracted.push({ geometry: parseJson(cell.replaceAll('""', '"')), srid: null }));
    return PLACEHOLDER;
  });
  return { extracted, table };
}

const hasGeometry = ({ cells }: TextRow): boolean =>
  cells.some((cell) => cell.includes(PLACEHOLDER));

/** The delimiter that gives the most headings, in the last row above the first geometry. */
function findLayout(table: string): { delimiter: string; header?: TextRow } {
  const layouts = DELIMITERS.map((delimiter) => {
    const rows = splitRows(table.slice(0, OPENING_LENGTH), delimiter);
    const firstIndex = Math.max(0, rows.findIndex(hasGeometry));
    const cellCount = rows[firstIndex]?.cells.length ?? 0;
    const header = rows
      .slice(0, firstIndex)
      .reverse()
      .sort((a, b) => b.cells.filter(Boolean).length - a.cells.filter(Boolean).length)[0];
    return {
      delimiter,
      header,
      columnCount: Math.min(cellCount, header?.cells.length ?? cellCount),
    };
  });
  return layouts.sort((a, b) => b.columnCount - a.columnCount)[0];
}

/** Reads bare WKT, or a table with a column of WKT or GeoJSON. Other coordinate columns are ignored. */
export async function readWkt(source: string, context: ReadContext): Promise<SourceFeature[]> {
  const text = source.replaceAll(PLACEHOLDER, '');
  const { extracted, table } = text.includes('""coordinates""')
    ? extractGeoJson(text)
    : await extractWkt(text, context);
  const { delimiter, header } = findLayout(table);
  const statedCode = findEpsgCode(table.slice(0, OPENING_LENGTH).split(PLACEHOLDER)[0]);
  const codeColumn = header?.cells.findIndex((cell) => /^(epsg|srid|crs)$/i.test(cell)) ?? -1;

  const features: (SourceFeature & { code: number | null })[] = [];
  let nextIndex = 0;
  const readFeatureRow = (row: TextRow): void => {
    if (header && row.line <= header.line) return;
    const count = row.cells.join('').split(PLACEHOLDER).length - 1;
    const members = extracted.slice(nextIndex, (nextIndex += count));
    const entries = row.cells
      .slice(0, MAX_ATTRIBUTE_COUNT)
      .map((cell, column) => [header?.cells[column] || `Column ${column + 1}`, cell])
      .filter(([, cell]) => !cell.includes(PLACEHOLDER));
    const geometries = members.map(({ geometry }) => geometry);
    const rowCode = Number(/\d+$/.exec(row.cells[codeColumn] ?? '')?.[0]) || null;
    limitListed(features.length);
    features.push({
      attributes: Object.fromEntries(entries),
      geometry: count > 0 ? { type: 'GeometryCollection', geometries } : null,
      code: members[0]?.srid ?? rowCode ?? statedCode,
    });
  };
  await visitRows(table, delimiter, readFeatureRow, context);

  const systems = new Map<number | null, Crs | null>([[null, null]]);
  for (const { code } of features) {
    if (code !== null && !systems.has(code)) systems.set(code, await loadEpsgCrs(code));
  }
  return features.map(({ code, ...feature }) => ({ ...feature, crs: systems.get(code) }));
}
