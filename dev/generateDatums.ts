// Writes datums.json from the EPSG dataset in PROJ's database. It needs the sqlite3 program.
// Usage: npx tsx dev/generateDatums.ts /usr/share/proj/proj.db
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { normalizeDatumName, type Datum } from '../src/core/exchange/reading/crs/datumShifts';

const OUTPUT_PATH = 'src/core/exchange/reading/crs/datums.json';
const ARC_SECONDS_PER_RADIAN = (180 * 3600) / Math.PI;
/** A datum whose every translation is below this, in metres, is taken as WGS84. */
const MIN_TRANSLATION = 2;
/**
 * Indian 1975 (4), which PROJ prefers, is 187 m from that datum's other shifts, and agrees with them
 * if its rotations change sign. The shift of MGI 1901 for Kosovo is 1.6 km from its neighbours.
 */
const EXCLUDED_SHIFT_CODES = [1812, 9143];

/** Method 9607 turns the frame, and TOWGS84 the position, so its rotations change sign. */
const SHIFTS_QUERY = `
  select c.datum_code as datum, e.west_lon as west, e.south_lat as south, e.east_lon as east,
    e.north_lat as north, tx, ty, tz, rx, ry, rz, scale_difference * s.conv_factor * 1e6 as ppm,
    r.conv_factor * iif(method_code = 9607, -1, 1) as radiansPerUnit
  from helmert_transformation h
  join geodetic_crs c on c.auth_name = h.source_crs_auth_name and c.code = h.source_crs_code
  join usage u on object_table_name = 'helmert_transformation' and object_auth_name = 'EPSG' and object_code = h.code
  join extent e on e.auth_name = u.extent_auth_name and e.code = u.extent_code
  left join unit_of_measure r on r.auth_name = 'EPSG' and r.code = rotation_uom_code
  left join unit_of_measure s on s.auth_name = 'EPSG' and s.code = scale_difference_uom_code
  where h.auth_name = 'EPSG' and target_crs_code = 4326 and method_code in (9603, 9606, 9607)
    and translation_uom_code = 9001 and not h.deprecated and h.code not in (${EXCLUDED_SHIFT_CODES})
    and h.code not in (
      select superseded_code from supersession
      where replacement_table_name = 'helmert_transformation' and same_source_target_crs)
  order by e.name like '%offshore%' and e.name not like '%onshore%', accuracy,
    (north - south) * abs(east - west), h.code desc`;

/** A datum such as "MGI (Ferro)" differs from its base only by its prime meridian. */
const DATUMS_QUERY = `
  select coalesce(base.code, d.code) as datum, d.name,
    (select group_concat(alt_name, '|') from alias_name a
      where table_name = 'geodetic_datum' and a.auth_name = 'EPSG' and a.code = d.code) as aliases,
    (select group_concat(g.code || ' ' || coalesce(p.code, g.code), ' ') from geodetic_crs g
      left join projected_crs p on p.auth_name = 'EPSG' and p.geodetic_crs_auth_name = 'EPSG' and p.geodetic_crs_code = g.code
      where g.auth_name = 'EPSG' and g.datum_auth_name = 'EPSG' and g.datum_code = d.code) as codes
  from geodetic_datum d
  left join geodetic_datum base on d.prime_meridian_code != 8901 and base.auth_name = 'EPSG'
    and not base.deprecated and d.name like base.name || ' (%)'
  where d.auth_name = 'EPSG' order by d.code`;

type ShiftColumn = 'west' | 'south' | 'east' | 'north' | `${'t' | 'r'}${'x' | 'y' | 'z'}`;
type ShiftRow = Record<ShiftColumn | 'datum' | 'ppm' | 'radiansPerUnit', number>;

interface DatumRow {
  datum: number;
  name: string;
  aliases: string | null;
  codes: string | null;
}

const runQuery = <Row>(query: string): Row[] =>
  JSON.parse(execFileSync('sqlite3', ['-readonly', '-json', process.argv[2], query]).toString());

function formatParameters({ tx, ty, tz, rx, ry, rz, ppm, radiansPerUnit }: ShiftRow): string {
  const rotations = [rx, ry, rz].map((angle) => angle * radiansPerUnit * ARC_SECONDS_PER_RADIAN);
  const values = radiansPerUnit ? [tx, ty, tz, ...rotations, ppm] : [tx, ty, tz];
  return values.map((value) => Number(value.toFixed(4))).join();
}

const shiftRows = runQuery<ShiftRow>(SHIFTS_QUERY);
const datums = runQuery<DatumRow>(DATUMS_QUERY).flatMap((row): Datum[] => {
  const shifts = shiftRows.filter(({ datum }) => datum === row.datum);
  const translations = shifts.flatMap(({ tx, ty, tz }) => [tx, ty, tz]);
  if (translations.every((metres) => Math.abs(metres) <= MIN_TRANSLATION)) return [];
  const names = [row.name, ...(row.aliases?.split('|') ?? [])].map(normalizeDatumName);
  return [
    {
      names: [...new Set(names)],
      codes: [...new Set(row.codes?.split(' ').map(Number))].sort((a, b) => a - b),
      shifts: shifts.map((shift) => ({
        bounds: [shift.west, shift.south, shift.east, shift.north],
        parameters: formatParameters(shift),
      })),
    },
  ];
});
writeFileSync(OUTPUT_PATH, `[\n${datums.map((datum) => JSON.stringify(datum)).join(',\n')}\n]\n`);
