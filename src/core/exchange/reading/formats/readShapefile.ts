import { ensureString } from 'ensure-string';
import type { Position as LngLat } from 'geojson';
import parseDbf from 'parsedbf';

import type { Attributes, ReadContext, SourceFeature } from '@/types/import.types';

import { loadStatedCrs } from '../crs/loadCrs';
import { limitListed, ImportError } from '../ImportError';

// Offsets are from the ESRI Shapefile Technical Description. The .shp records are read here
// because the npm readers, shpjs and shapefile, import modules that only Node or a browser resolves.
const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const POINT_BYTES = 16;
/** The types with Z or M values add 10 or 20 to these, and start with the same fields. */
const SHAPE_TYPES = { none: 0, point: 1, polyline: 3, polygon: 5, multipoint: 8 };
const MULTIPATCH_TYPE = 31;
const DBF_HEADER_BYTES = 32;
const DBF_DELETED_MARK = 0x2a;

export interface ShapefileParts {
  shp: Uint8Array;
  dbf?: Uint8Array;
  prj?: Uint8Array;
  cpg?: Uint8Array;
}

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const isShapefile = (bytes: Uint8Array): boolean =>
  bytes.length >= HEADER_BYTES && createView(bytes).getUint32(0) === FILE_CODE;

function assertIntact(condition: boolean): void {
  if (!condition) throw new ImportError('Its shapefile is damaged or cut short.');
}

function readCount(record: DataView, offset: number): number {
  assertIntact(offset + 4 <= record.byteLength);
  return record.getUint32(offset, true);
}

function readPoints(record: DataView, offset: number, count: number): LngLat[] {
  assertIntact(count >= 0 && offset + count * POINT_BYTES <= record.byteLength);
  limitListed(count);
  return Array.from({ length: count }, (_, index) => {
    const start = offset + index * POINT_BYTES;
    return [record.getFloat64(start, true), record.getFloat64(start + 8, true)];
  });
}

function readParts(record: DataView): LngLat[][] {
  const partCount = readCount(record, 36);
  const pointsOffset = 44 + 4 * partCount;
  assertIntact(pointsOffset <= record.byteLength);
  const starts = Array.from({ length: partCount }, (_, index) => readCount(record, 44 + 4 * index));
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? readCount(record, 40);
    return readPoints(record, pointsOffset + start * POINT_BYTES, end - start);
  });
}

/** A polygon record lists outer rings and holes alike. `nestRings` tells them apart later. */
function readGeometry(record: DataView): unknown {
  const type = readCount(record, 0);
  if (type === MULTIPATCH_TYPE)
    throw new ImportError('Its shapefile holds 3D surfaces, not outlines.');
  switch (type % 10) {
    case SHAPE_TYPES.point:
      return { type: 'MultiPoint', coordinates: readPoints(record, 4, 1) };
    case SHAPE_TYPES.multipoint:
      return { type: 'MultiPoint', coordinates: readPoints(record, 40, readCount(record, 36)) };
    case SHAPE_TYPES.polyline:
      return { type: 'MultiLineString', coordinates: readParts(record) };
    case SHAPE_TYPES.polygon:
      return { type: 'Polygon', coordinates: readParts(record) };
    default:
      assertIntact(type === SHAPE_TYPES.none);
      return null;
  }
}

/** Without a .cpg file, text is UTF-8 if it decodes as such, and otherwise Windows-1252. */
function getEncoding(records: Uint8Array, cpg?: Uint8Array): string {
  if (cpg)
    return ensureString(cpg)
      .trim()
      .replace(/^(ISO ?)?8859-?/i, 'iso-8859-');
  return new TextDecoder().decode(records).includes('\uFFFD') ? 'windows-1252' : 'utf-8';
}

/** A deleted record is null. */
function readAttributes(dbf: Uint8Array, cpg?: Uint8Array): (Attributes | null)[] {
  assertIntact(dbf.length > DBF_HEADER_BYTES);
  const view = createView(dbf);
  const recordCount = view.getUint32(4, true);
  const headerBytes = view.getUint16(8, true);
  const recordBytes = view.getUint16(10, true);
  assertIntact(headerBytes + recordCount * recordBytes <= dbf.length);
  limitListed(recordCount);
  let records: Attributes[] = [];
  try {
    records = parseDbf(view, getEncoding(dbf.subarray(headerBytes), cpg));
  } catch {
    assertIntact(false);
  }
  return records.map((record, index) =>
    dbf[headerBytes + index * recordBytes] === DBF_DELETED_MARK ? null : record,
  );
}

export async function readShapefile(
  { shp, dbf, prj, cpg }: ShapefileParts,
  { checkpoint }: ReadContext,
): Promise<SourceFeature[]> {
  assertIntact(isShapefile(shp));
  const view = createView(shp);
  // Lengths are counted in 16-bit words.
  const fileBytes = 2 * view.getUint32(24);
  assertIntact(fileBytes <= shp.length);

  const geometries: unknown[] = [];
  for (let offset = HEADER_BYTES; offset + RECORD_HEADER_BYTES < fileBytes;) {
    const start = offset + RECORD_HEADER_BYTES;
    // Some writers pad the end of the file with zeros.
    if (view.getUint32(offset) === 0 && view.getUint32(offset + 4) === 0) break;
    offset = start + 2 * view.getUint32(offset + 4);
    assertIntact(offset <= shp.length);
    limitListed(geometries.push(readGeometry(createView(shp.subarray(start, offset)))));
    await checkpoint();
  }

  const crs = prj?.length ? await loadStatedCrs(ensureString(prj)) : null;
  const records = dbf ? readAttributes(dbf, cpg) : [];
  assertIntact(records.length <= geometries.length);
  return geometries.flatMap((geometry, index) =>
    records[index] === null ? [] : { attributes: records[index] ?? {}, geometry, crs },
  );
}
