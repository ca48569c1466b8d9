import type { Crs } from '@/types/import.types';

import { printable } from '../../wording';
import { quote, ImportError } from '../ImportError';
import { findEpsgCode } from './crsNames';
import {
  applyDatumShift,
  createRegionalConverter,
  loadDatumShifts,
  type DatumShift,
} from './datumShifts';
import { loadEpsgDefinition, WGS84_EQUIVALENT_CODES } from './definitions';

/** A datum on this ellipsoid that states no shift is a modern one, within 2 m of WGS84. */
const WGS84_SEMI_MAJOR_AXIS = 6_378_137;
const WGS84_NAME = /CRS:?8[34]|WGS.?84$/i;
const SOUTH_ORIENTED = /\+axis=wsu|South[ _]Orientated/;
const KROVAK = /proj=krovak|PROJECTION\["Krovak/;
/** The last node of a WKT definition may give the code of the whole system. */
const WKT_CODE = /(?:AUTHORITY|ID)\["EPSG", ?"?(\d+)"?\]\s*\]$/;
const WGS84_WKT = /^GEOGCS\["(GCS_)?WGS[ _]?(19)?84"/i;

/** The members of a parsed proj4 definition that its types leave out. */
interface ProjectionDetails {
  a?: number;
  projName?: string;
  datum_params?: unknown;
  lat1?: number;
  lat_ts?: number;
  init?: () => void;
}

const createUnknownCrsError = (name: string): ImportError =>
  new ImportError(
    `It is in ${quote(name)}, a coordinate system that Ambit doesn't know. Save it in WGS 84 (EPSG:4326).`,
  );

/** Renames the Esri parameters that proj4 would ignore. */
function translateEsriNames(wkt: string): string {
  const translated = wkt.replace('"Longitude_Of_Origin"', '"Central_Meridian"');
  // proj4 reads the standard parallel, whose sign selects the pole, only under the southern name.
  return translated.replace('"Stereographic_North_Pole"', '"Stereographic_South_Pole"');
}

/** Esri gives Mercator's latitude of true scale as a standard parallel, which proj4 does not use. */
function applyStandardParallel<Projection extends ProjectionDetails>(
  projection: Projection,
): Projection {
  if (projection.projName === 'Mercator' && projection.lat1) {
    projection.lat_ts = projection.lat1;
    projection.init?.();
  }
  return projection;
}

/** proj4 ignores the direction of the axes, so this returns a function that points them east and north. */
function createAxisMapping(definition: string): (x: number, y: number) => number[] {
  if (SOUTH_ORIENTED.test(definition)) return (x, y) => [-x, -y];
  if (!KROVAK.test(definition)) return (x, y) => [x, y];
  // Krovak is written with either sign and in either order. Its southing always exceeds its westing.
  return (x, y) => [-Math.abs(x), -Math.abs(y)].sort((a, b) => b - a);
}

/** `definition` is a PROJ string or WKT, and `code` its EPSG code, if it has one. */
export async function loadCrs(name: string, definition: string, code?: number): Promise<Crs> {
  const { default: proj4 } = await import('proj4');
  const shifts = await loadDatumShifts(definition, code);
  const parseDefinition = (shift?: DatumShift): InstanceType<typeof proj4.Proj> =>
    applyStandardParallel(new proj4.Proj(applyDatumShift(definition, shift)));
  let projection;
  try {
    projection = parseDefinition(shifts[0]);
  } catch {
    throw createUnknownCrsError(name);
  }
  const { a, projName, datum_params: shift } = projection as ProjectionDetails;
  if ((!shift && a !== WGS84_SEMI_MAJOR_AXIS) || projName === 'geocent') {
    throw createUnknownCrsError(name);
  }

  const mapAxes = createAxisMapping(definition);
  const convert = createRegionalConverter(
    shifts,
    (regionalShift) => proj4(parseDefinition(regionalShift), new proj4.Proj('WGS84')).forward,
  );
  function convertPosition(x: number, y: number): number[] {
    try {
      return convert(mapAxes(x, y));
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
  return loadCrs(`EPSG:${code}`, definition, code);
}

/** Takes a code, a URN, or the WKT of a .prj file. Null for WGS84 degrees. */
export async function loadStatedCrs(statement: string): Promise<Crs | null> {
  const text = statement.trim();
  if (WGS84_WKT.test(text)) return null;
  const wktName = /^\w+\[\s*"([^"]*)"/.exec(text)?.[1];
  if (wktName !== undefined) {
    const wktCode = Number(WKT_CODE.exec(text)?.[1]) || undefined;
    const listed = wktCode && (await loadEpsgDefinition(wktCode));
    const name = printable(wktName.replaceAll('_', ' '));
    return loadCrs(name, listed || translateEsriNames(text), wktCode);
  }
  const code = findEpsgCode(text);
  if (code !== null) return loadEpsgCrs(code);
  if (WGS84_NAME.test(text)) return null;
  throw createUnknownCrsError(printable(text));
}
