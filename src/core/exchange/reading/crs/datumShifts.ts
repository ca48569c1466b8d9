export interface DatumShift {
  /** West, south, east and north, in degrees. */
  bounds: number[];
  /** The 3 or 7 Helmert parameters to WGS84. */
  parameters: string;
}

/** A row of datums.json, which dev/generateDatums.ts writes. */
export interface Datum {
  names: string[];
  /** The EPSG codes of the coordinate systems on this datum. */
  codes: number[];
  /** The most accurate first. */
  shifts: DatumShift[];
}

/** Converts a position to WGS84 `[lng, lat]`. */
type Convert = (position: number[]) => number[];

/** A position this close to the previous one keeps its shift, since two shifts would distort a shape. */
const SAME_REGION_DEGREES = 0.5;
const DATUM_NODE = /DATUM\[\s*"([^"]*)",\s*SPHEROID\[(?:[^[\]]|\[[^[\]]*\])*\]/;

/** Equal for EPSG's "Indian 1975", GDAL's "Indian_1975" and Esri's "D_Indian_1975". */
export const normalizeDatumName = (name: string): string =>
  name.toLowerCase().replace(/^d_|[^a-z\d]/g, '');

/** Finds the datum by the EPSG `code`, or by its name in a WKT `definition` that states no shift. */
export async function loadDatumShifts(definition: string, code?: number): Promise<DatumShift[]> {
  if (definition.includes('TOWGS84')) return [];
  const datums: Datum[] = (await import('./datums.json')).default;
  const name = normalizeDatumName(DATUM_NODE.exec(definition)?.[1] ?? '');
  const datum =
    datums.find(({ codes }) => code !== undefined && codes.includes(code)) ??
    datums.find(({ names }) => names[0] === name) ??
    datums.find(({ names }) => names.includes(name));
  return datum?.shifts ?? [];
}

/** `definition` is a PROJ string or WKT. */
export function applyDatumShift(definition: string, shift?: DatumShift): string {
  if (!shift) return definition;
  if (DATUM_NODE.test(definition)) {
    return definition.replace(DATUM_NODE, `$&,TOWGS84[${shift.parameters}]`);
  }
  const unshifted = definition
    .replace(/\+(towgs84|nadgrids)=\S+/g, '')
    .replace('+datum=NAD27', '+ellps=clrk66');
  return `${unshifted} +towgs84=${shift.parameters}`;
}

const getDegreesEast = (from: number, to: number): number => (to >= from ? 0 : 360) + to - from;

/** Returns the most accurate shift that covers the position, or else the one that covers most. */
function chooseDatumShift(shifts: DatumShift[], [lng, lat]: number[]): DatumShift {
  const coversPosition = ({ bounds: [west, south, east, north] }: DatumShift): boolean =>
    lat >= south && lat <= north && getDegreesEast(west, lng) <= getDegreesEast(west, east);
  const getExtent = ({ bounds: [west, south, east, north] }: DatumShift): number =>
    getDegreesEast(west, east) * (north - south);
  return shifts.find(coversPosition) ?? [...shifts].sort((a, b) => getExtent(b) - getExtent(a))[0];
}

/** Returns a converter that uses the one of `shifts` that fits the region of each position. */
export function createRegionalConverter(
  shifts: DatumShift[],
  createConverter: (shift?: DatumShift) => Convert,
): Convert {
  let convert = createConverter(shifts[0]);
  if (shifts.length < 2) return convert;
  const converters = new Map(shifts.map((shift) => [shift, createConverter(shift)]));
  let previous = [NaN, NaN];
  return (position) => {
    const estimate = convert(position);
    const step = Math.hypot(estimate[0] - previous[0], estimate[1] - previous[1]);
    previous = estimate;
    if (step < SAME_REGION_DEGREES) return estimate;
    convert = converters.get(chooseDatumShift(shifts, estimate)) ?? convert;
    return convert(position);
  };
}
