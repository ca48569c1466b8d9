import type { Crs } from '@/types/import.types';

import { printable } from '../../wording';
import { quote, ImportError } from '../ImportError';
import { findEpsgCode } from './crsNames';
import { addDatumShift, loadEpsgDefinition, WGS84_EQUIVALENT_CODES } from './definitions';

/** A datum on this ellipsoid that states no shift is a modern one, within 2 m of WGS84. */
const WGS84_SEMI_MAJOR_AXIS = 6_378_137;
const WGS84_NAME = /CRS:?8[34]|WGS.?84$/i;
const SOUTH_ORIENTED = /\+axis=wsu|South[ _]Orientated/;
/** The last node of a WKT definition may give the code of the whole system. */
const WKT_CODE = /(?:AUTHORITY|ID)\["EPSG", ?"?(\d+)"?\]\s*\]$/;
const WGS84_WKT = /^GEOGCS\["(GCS_)?WGS[ _]?(19)?84"/i;

/** The members of a parsed proj4 definition that its types leave out. */
interface ProjectionDetails {
  a?: number;
  projName?: string;
  datum_params?: unknown;
}

const createUnknownCrsError = (name: string): ImportError =>
  new ImportError(
    `It is in ${quote(name)}, a coordinate system that Ambit doesn't know. Save it in WGS 84 (EPSG:4326).`,
  );

/** `definition` is a PROJ string or WKT. */
export async function loadCrs(name: string, definition: string): Promise<Crs> {
  const { default: proj4 } = await import('proj4');
  let projection;
  try {
    projection = new proj4.Proj(definition);
  } catch {
    throw createUnknownCrsError(name);
  }
  const { a, projName, datum_params: shift } = projection as ProjectionDetails;
  if ((!shift && a !== WGS84_SEMI_MAJOR_AXIS) || projName === 'geocent') {
    throw createUnknownCrsError(name);
  }

  const converter = proj4(projection, new proj4.Proj('WGS84'));
  // proj4 ignores the direction of the axes, which point west and south in South Africa.
  const sign = SOUTH_ORIENTED.test(definition) ? -1 : 1;
  function convertPosition(x: number, y: number): number[] {
    try {
      return converter.forward([sign * x, sign * y]);
    } catch {
      // Outside their domain, some projections throw and the others return NaN.
      return [NaN, NaN];
    }
  }
  return {
    name,
    isProjected: projName !== 'longlat',
    toLatLng(x, y) {
      const [lng, lat] = convertPosition(x, y);
      if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
      throw new ImportError(`${quote(`${x}, ${y}`)} isn't a position in ${quote(name)}.`);
    },
  };
}

/** Null if coordinates in `code` are WGS84 degrees already. */
export async function loadEpsgCrs(code: number): Promise<Crs | null> {
  if (WGS84_EQUIVALENT_CODES.has(code)) return null;
  const definition = await loadEpsgDefinition(code);
  if (!definition) throw createUnknownCrsError(`EPSG:${code}`);
  return loadCrs(`EPSG:${code}`, definition);
}

/** Takes a code, a URN, or the WKT of a .prj file. Null for WGS84 degrees. */
export async function loadStatedCrs(statement: string): Promise<Crs | null> {
  const text = statement.trim();
  if (WGS84_WKT.test(text)) return null;
  const wktName = /^\w+\[\s*"([^"]*)"/.exec(text)?.[1];
  if (wktName !== undefined) {
    const wktCode = WKT_CODE.exec(text)?.[1];
    const listed = wktCode && (await loadEpsgDefinition(Number(wktCode)));
    // proj4 does not know this Esri name for the parameter.
    const wkt = addDatumShift(text).replace('"Longitude_Of_Origin"', '"Central_Meridian"');
    return loadCrs(printable(wktName.replaceAll('_', ' ')), listed || wkt);
  }
  const code = findEpsgCode(text);
  if (code !== null) return loadEpsgCrs(code);
  if (WGS84_NAME.test(text)) return null;
  throw createUnknownCrsError(printable(text));
}
