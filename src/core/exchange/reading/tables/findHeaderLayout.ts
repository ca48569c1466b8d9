import { readAngle, readAnglePair, type Angle } from '@/core/parsing/readAngles';
import type { Ask } from '@/types/import.types';

import { quote } from '../ImportError';
import { MAX_SEARCHED_COLUMNS, type CoordinateFormat } from './cornerList';
import { createAngleReader } from './createAngleReader';
import type { TableLayout } from './readTable';
import { DELIMITERS, splitRows, type TextRow } from './textRows';

const HEADINGS = {
  lat: /\b(lat|latitude?|latitudine|breite|breitengrad|breedtegraad)\b/,
  lng: /\b(lon|lng|long|longitude?|longitudine|länge|längengrad|lengtegraad)\b/,
  both: /^(gps )?(coordinates?|coords?|gps)$/,
  place: /^(gps )?(location|position)$/,
  aside: /\b(err|error|accuracy|sigma|sd|std|rms|ref|dir|hem|hemisphere)\b/,
  center: /\b(centroid|cent(er|re)|label)\b/,
  minutes: /\b(m|min|mins|minutes?)$/,
  seconds: /\b(s|sec|secs|seconds?)$/,
  hemisphere: /\b(ref|dir|hem|hemisphere)\b/,
  lengthUnit: /\b(m|mm|cm|km|ft|feet|yd|met(er|re)s?)$/,
};

/** Headings of a northward and an eastward axis, the surest first. */
const AXES: (Omit<CoordinateFormat, 'order'> & { north: RegExp; east: RegExp })[] = [
  { north: HEADINGS.lat, east: HEADINGS.lng, unit: 'degrees', isOrderDisputed: false },
  {
    north: /\b(northings?|hochwert|nordwert)\b/,
    east: /\b(eastings?|rechtswert|ostwert)\b/,
    unit: 'length',
    isOrderDisputed: false,
  },
  { north: /\by(coord)?\b/, east: /\bx(coord)?\b/, unit: null, isOrderDisputed: true },
  {
    north: /^(utm |deg\w* )?(n|north|nord|norte|s|south)( m| ft| deg\w*)?$/,
    east: /^(utm |deg\w* )?(e|east|ost|est|este|w|west)( m| ft| deg\w*)?$/,
    unit: null,
    isOrderDisputed: false,
  },
];

const UNIT = /^\W{0,2}(d+[.,]?m[ms.,]*|rad(ians)?|gon|semicircles|m|ft|feet|met(er|re)s)\W{0,2}$/i;
const MAX_HEADING_LENGTH = 80;
const MAX_LAYOUT_CHOICES = 6;

/** "decimalLatitude", "GPS_LAT", "lonlat" and "Lat (°)" as plain words. */
function normalizeHeading(heading: string): string {
  if (heading.length > MAX_HEADING_LENGTH || /\d[.,°]\d/.test(heading)) return '';
  return heading
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-zä]+/g, ' ')
    .replace(/\b(lat|lo?ng?)(lat|lo?ng?)\b/, '$1 $2')
    .trim();
}

interface AxisReader {
  columns: number[];
  read: (cells: readonly string[]) => Angle | null;
}

/** The columns that hold one axis: a value, or degrees, minutes and seconds, and a hemisphere. */
function findAxisReaders(
  headings: readonly string[],
  words: readonly string[],
  [own, other]: [RegExp, RegExp],
  compass: RegExp,
): AxisReader[] {
  const matches = words.flatMap((word, column) =>
    own.test(word) && !other.test(word) ? column : [],
  );
  const namedHemisphere = matches.find((column) => HEADINGS.hemisphere.test(words[column]));
  const isSubdivision = (column: number, pattern: RegExp): boolean =>
    (own === HEADINGS.lat || own === HEADINGS.lng) &&
    pattern.test(words[column] ?? '') &&
    (own.test(words[column]) || !words[column].includes(' '));

  const readers: AxisReader[] = [];
  for (const first of matches) {
    if (HEADINGS.aside.test(words[first]) || readers.at(-1)?.columns.includes(first)) continue;
    const columns = [first];
    if (isSubdivision(first + 1, HEADINGS.minutes)) {
      columns.push(first + 1);
      if (isSubdivision(first + 2, HEADINGS.seconds)) columns.push(first + 2);
    }
    const readCell = createAngleReader(headings[first]);
    // GPS loggers put the hemisphere in the next column.
    const hemisphereColumn = namedHemisphere ?? first + columns.length;
    const read: AxisReader['read'] = (cells) => {
      const value =
        columns.length > 1 ? columns.map((column) => cells[column]).join(':') : cells[first];
      const hemisphere = cells[hemisphereColumn] ?? '';
      return value ? readCell(compass.test(hemisphere) ? value + hemisphere : value) : null;
    };
    readers.push({ columns, read });
  }
  const isBare = ({ columns }: AxisReader): boolean => !words[columns[0]].includes(' ');
  const isCorner = ({ columns }: AxisReader): boolean => !HEADINGS.center.test(words[columns[0]]);
  return (
    [readers.filter(isBare), readers.filter(isCorner)].find(({ length }) => length > 0) ?? readers
  );
}

/** Every way in which `row` names the columns of coordinates, the surest first. */
function listLayouts({ line, cells: headings }: TextRow, delimiter: string): TableLayout[] {
  const words = headings.slice(0, MAX_SEARCHED_COLUMNS).map(normalizeHeading);
  const header = { delimiter, headerLine: line, headings };

  const layouts = AXES.flatMap(({ north, east, unit, isOrderDisputed }) => {
    const norths = findAxisReaders(headings, words, [north, east], /^(N|S|north|south)$/i);
    if (norths.length === 0) return [];
    const easts = findAxisReaders(headings, words, [east, north], /^(E|W|east|west)$/i);
    return norths.slice(0, easts.length).map((northReader, index): TableLayout => {
      const [left, right] = [northReader, easts[index]].sort((a, b) => a.columns[0] - b.columns[0]);
      const order = left === northReader ? 'lat' : 'lng';
      return {
        ...header,
        columns: [...left.columns, ...right.columns],
        label: [left, right].map(({ columns }) => quote(headings[columns[0]])).join(' and '),
        order: isOrderDisputed ? null : order,
        isOrderDisputed,
        unit: unit ?? (HEADINGS.lengthUnit.test(words[left.columns[0]]) ? 'length' : null),
        readPair(cells) {
          const first = left.read(cells);
          const second = right.read(cells);
          return first && second && [first, second];
        },
      };
    });
  });

  const namesBoth = (word: string): boolean => HEADINGS.lat.test(word) && HEADINGS.lng.test(word);
  const column = [
    words.findIndex(namesBoth),
    words.findIndex((word) => HEADINGS.both.test(word)),
    words.findIndex((word) => HEADINGS.place.test(word)),
  ].find((index) => index >= 0);
  if (column === undefined) return layouts;
  const word = words[column];
  const order = word.search(HEADINGS.lat) < word.search(HEADINGS.lng) ? 'lat' : 'lng';
  layouts.push({
    ...header,
    columns: [column],
    label: quote(headings[column]),
    order: namesBoth(word) ? order : null,
    isOrderDisputed: false,
    unit: namesBoth(word) ? 'degrees' : null,
    readPair: (cells) => readAnglePair(cells[column] ?? ''),
  });
  return layouts;
}

/** A row of units, such as "DD.MMSS", extends the headings directly above it. */
function listLayoutsWithUnits(header: TableLayout | undefined, row: TextRow): TableLayout[] {
  if (header?.headerLine !== row.line - 1) return [];
  if (!header.columns.every((column) => UNIT.test(row.cells[column] ?? ''))) return [];
  const cells = header.headings.map((heading, column) =>
    header.columns.includes(column) ? `${heading} ${row.cells[column]}` : heading,
  );
  return listLayouts({ ...row, cells }, header.delimiter);
}

/** True if `cells` has all the columns of `layout`, but only one of its two angles. */
const hasOneAngle = ({ unit, headings, columns }: TableLayout, cells: string[]): boolean =>
  unit === 'degrees' &&
  cells.length === headings.length &&
  columns.some((column) => cells[column] === '') &&
  columns.some((column) => readAngle(cells[column]));

/** From the last header above the first corner, so that a title which names the axes does no harm. */
function findLayouts(opening: string, delimiter: string): TableLayout[] {
  let layouts: TableLayout[] = [];
  let incompleteLayout: TableLayout | undefined;
  for (const row of splitRows(opening, delimiter)) {
    const fitting = layouts.filter(({ readPair }) => readPair(row.cells));
    if (fitting.length > 0) return fitting;
    incompleteLayout ??= layouts.find((layout) => hasOneAngle(layout, row.cells));
    const isCorner =
      row.cells.filter((cell) => /^[-+]?\d/.test(cell)).length * 3 > row.cells.length;
    if (isCorner) continue;
    const own = listLayouts(row, delimiter);
    const found = own.length > 0 ? own : listLayoutsWithUnits(layouts[0], row);
    if (found.length > 0) layouts = found;
  }
  // `readTable` then names the row. Without the header, another column would pass as an angle.
  return incompleteLayout ? [incompleteLayout] : [];
}

/** Null if no header in `opening` names the columns of coordinates. */
export async function findHeaderLayout(opening: string, ask: Ask): Promise<TableLayout | null> {
  const layouts = DELIMITERS.flatMap((delimiter) => findLayouts(opening, delimiter));
  const best = layouts.find(({ columns }) => columns.length > 1) ?? layouts[0];
  if (!best || best.columns.length === 1) return best ?? null;
  const rivals = layouts.filter(
    ({ delimiter, unit, isOrderDisputed, columns }) =>
      delimiter === best.delimiter &&
      unit === best.unit &&
      isOrderDisputed === best.isOrderDisputed &&
      columns.length > 1,
  );
  if (rivals.length === 1) return best;
  return ask({
    text: 'Which columns hold the coordinates?',
    options: rivals
      .slice(0, MAX_LAYOUT_CHOICES)
      .map((layout) => ({ label: layout.label, answer: layout })),
  });
}
