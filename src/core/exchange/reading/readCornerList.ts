import { DEGREE_LIMITS, placeOf, statedOrder } from '@/core/parsing/parseCoordinates';
import type { Axis } from '@/core/parsing/readAngles';
import { writeCompassPlace } from '@/core/parsing/writePlace';
import type { Ask, Findings } from '@/types/exchange.types';
import type { LatLng } from '@/types/geometry.types';

import { counted } from '../wording';
import type { CornerRow, CornerRows } from './cornerRows';
import { areaThrough } from './corners';
import { groupCorners } from './groupCorners';
import { readLines } from './readLines';
import { readTable } from './readTable';
import { PROJECTED, quote, Refusal } from './Refusal';

/** Above the rows of a spreadsheet, which may save them all though they are empty. */
const MOST_LINES = 1_100_000;

const ORDER_LABELS = { lat: 'Latitude first', lng: 'Longitude first' } as const;

const isOnGlobe = (place: LatLng | null): place is LatLng =>
  place !== null &&
  Math.abs(place.lat) <= DEGREE_LIMITS.lat &&
  Math.abs(place.lng) <= DEGREE_LIMITS.lng;

async function settleOrder(list: CornerRows, isTyped: boolean, ask: Ask): Promise<Axis> {
  const open = list.order ? [] : list.rows.filter(({ pair }) => !statedOrder(pair));
  // Most rows decide, so that one slip is reported as such and does not turn the list round.
  const options = (['lat', 'lng'] as const).flatMap((order) => {
    const places = open.map(({ pair }) => placeOf(pair, order)).filter(isOnGlobe);
    if (places.length <= open.length / 2) return [];
    const detail = `Starts at ${writeCompassPlace(places[0])}`;
    return { label: ORDER_LABELS[order], detail, answer: order };
  });
  if (options.length === 0) return list.order ?? 'lat';
  // The field for typed corners says that the latitude comes first.
  const isClear = isTyped ? options[0].answer === 'lat' : options.length === 1;
  if (isClear && !list.isOrderDisputed) return options[0].answer;
  return ask({ text: 'Ambit reads these numbers as degrees. Which comes first?', options });
}

function cornerOf({ line, pair }: CornerRow, order: Axis): LatLng {
  const place = placeOf(pair, order);
  if (isOnGlobe(place)) return place;
  const sizes = pair.map(({ degrees }) => degrees);
  const remedy = sizes.every((size) => Math.abs(size) > DEGREE_LIMITS.lng)
    ? PROJECTED
    : 'A corner has one latitude, up to 90°, and one longitude, up to 180°.';
  throw new Refusal(`Line ${line}, ${quote(sizes.join(', '))}, is off the globe. ${remedy}`);
}

/** CSV, and corners that were typed or pasted. */
export async function readCornerList(text: string, isTyped: boolean, ask: Ask): Promise<Findings> {
  const lines = text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?$/im, '');
  if (lines.split('\n', MOST_LINES + 1).length > MOST_LINES) {
    throw new Refusal(`It has more than ${counted(MOST_LINES, 'line')}.`);
  }
  const list = readTable(lines) ?? (await readLines(lines, isTyped, ask));
  if (list.rows.length === 0) throw new Refusal('It holds no latitudes and longitudes.');
  const order = await settleOrder(list, isTyped, ask);
  const groups = await groupCorners(list, ask);
  const shapes = groups.map(({ name, rows }) =>
    areaThrough(
      rows.map((row) => cornerOf(row, order)),
      name,
    ),
  );
  const names = new Set(groups.map(({ name }) => name));
  const unused = list.notes.filter((note) => !names.has(note.text));
  return { shapes, skipped: unused.map((note) => `Line ${note.line}, ${quote(note.text)}`) };
}
