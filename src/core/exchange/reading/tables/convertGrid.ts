import type { Axis } from '@/core/parsing/readAngles';
import { writeCompassPlace } from '@/core/parsing/writePlace';
import type { LatLng } from '@/types/geometry.types';
import type { Ask, Crs, ReadContext } from '@/types/import.types';

import { findEpsgCode, findUtmZone } from '../crs/crsNames';
import { createUtmDefinition } from '../crs/definitions';
import { loadCrs, loadEpsgCrs } from '../crs/loadCrs';
import { ImportError } from '../ImportError';
import type { CornerList, Pair, TagColumn } from './cornerList';

const CODE_HEADING = /epsg|srid|crs/i;
const ZONE_HEADING = /utm|zone|zona|fuso|huso/i;
const ZONE_WITH_BAND = /^\d{1,2} ?[C-X]$/i;
/** Northings in UTM's latitude band S, from 32° to 40° north. */
const BAND_S = { min: 3_540_000, max: 4_440_000 };
const MIN_UTM_EASTING = 100_000;
const MAX_UTM_EASTING = 1_000_000;

export const createSiteGridError = (): ImportError =>
  new ImportError(
    'These are metres or feet on a site grid or a projected system, not degrees. To put them on the map, name the system in a first line, such as “UTM zone 15N” or “EPSG:27700”.',
    'siteGrid',
  );

const containsCrsName = (text: string): boolean =>
  findEpsgCode(text) !== null || findUtmZone(text) !== null;

/** The system of each run of rows, from a column that names one, or else from the text above. */
function findStatements(list: CornerList, preamble: string): Pick<TagColumn, 'starts' | 'values'> {
  const isUtmSized = list.rows[0].pair.some(({ degrees }) => degrees > MIN_UTM_EASTING);
  for (const { heading, starts, values } of list.tagColumns) {
    // A bare number under "Zone" may be a management zone or a Gauss-Krüger strip.
    const isZone =
      isUtmSized &&
      (heading === '' || ZONE_HEADING.test(heading)) &&
      (ZONE_WITH_BAND.test(values[0]) || (heading !== '' && /utm/i.test(preamble)));
    const prefixes = [isZone ? 'UTM ' : '', CODE_HEADING.test(heading) ? 'EPSG:' : ''];
    const prefix = prefixes.find((each) => containsCrsName(each + values[0]));
    if (prefix !== undefined) return { starts, values: values.map((value) => prefix + value) };
  }
  return { starts: [0], values: [preamble] };
}

async function loadGrid(
  statement: string,
  description: string,
  pair: Pair,
  ask: Ask,
): Promise<Crs> {
  const code = findEpsgCode(statement);
  const crs = code === null ? null : await loadEpsgCrs(code);
  if (crs?.isProjected) return crs;
  const utm = findUtmZone(statement);
  if (!utm) throw createSiteGridError();

  const northing = Math.max(pair[0].degrees, pair[1].degrees);
  const isOutsideBandS = northing < BAND_S.min || northing > BAND_S.max;
  const hemisphere =
    utm.hemisphere ??
    (utm.hasLetterS && isOutsideBandS
      ? 'south'
      : await ask({
          text: `Which side of the equator is UTM zone ${utm.zone} on here?`,
          options: [
            { label: 'North', answer: 'north' },
            { label: 'South', answer: 'south' },
          ],
        }));
  const definition = createUtmDefinition(utm.zone, hemisphere === 'south', description);
  return loadCrs(`UTM zone ${utm.zone} ${hemisphere}`, definition);
}

const convertPair = (crs: Crs, [first, second]: Pair, order: Axis): LatLng =>
  order === 'lng'
    ? crs.toLatLng(first.degrees, second.degrees)
    : crs.toLatLng(second.degrees, first.degrees);

function describeStart(crs: Crs, pair: Pair, order: Axis): string | null {
  try {
    return `Starts at ${writeCompassPlace(convertPair(crs, pair, order))}`;
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}

/** X is the easting in most countries, and the northing in German and Nordic surveys. */
async function resolveGridOrder(crs: Crs, pair: Pair, ask: Ask): Promise<Axis> {
  const [isFirstLarge, isSecondLarge] = pair.map(({ degrees }) => degrees > MAX_UTM_EASTING);
  if (crs.name.startsWith('UTM') && isFirstLarge !== isSecondLarge)
    return isFirstLarge ? 'lat' : 'lng';
  const options = (['lng', 'lat'] as const).flatMap((answer) => {
    const detail = describeStart(crs, pair, answer);
    const label = answer === 'lng' ? 'Easting first' : 'Northing first';
    return detail ? { label, detail, answer } : [];
  });
  if (options.length < 2) return options[0]?.answer ?? 'lng';
  return ask({ text: `These are coordinates in ${crs.name}. Which comes first?`, options });
}

/** Converts eastings and northings from the system that the table or its `preamble` names. */
export async function convertGrid(
  list: CornerList,
  preamble: string,
  context: ReadContext,
): Promise<{ corners: LatLng[]; crsName: string }> {
  const { rows, tagColumns } = list;
  const { starts, values } = findStatements(list, preamble);
  const description = [preamble, ...tagColumns.map((column) => column.values[0])].join('\n');
  const systems = new Map<string, Crs>();
  const corners: LatLng[] = [];
  let { order } = list;
  for (const [run, statement] of values.entries()) {
    const firstPair = rows[starts[run]].pair;
    const crs =
      systems.get(statement) ?? (await loadGrid(statement, description, firstPair, context.ask));
    systems.set(statement, crs);
    order ??= await resolveGridOrder(crs, firstPair, context.ask);
    for (const { pair } of rows.slice(starts[run], starts[run + 1])) {
      corners.push(convertPair(crs, pair, order));
      if (context.shouldYield()) await context.checkpoint();
    }
  }
  return {
    corners,
    crsName: [...new Set([...systems.values()].map(({ name }) => name))].join(', '),
  };
}
