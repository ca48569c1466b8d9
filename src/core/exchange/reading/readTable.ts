import { readAngle, readAnglePair, type Angle } from '@/core/parsing/readAngles';

import {
  assertQuotesClosed,
  createLineRefusal,
  DELIMITERS,
  isSummary,
  MAX_SEARCHED_COLUMNS,
  splitRows,
  type CornerRows,
  type TextRow,
} from './cornerRows';
import { PROJECTED, quote, Refusal } from './Refusal';

/** The header is looked for in this much of the text. */
const OPENING_LENGTH = 20_000;

const HEADINGS = {
  lat: /\b(lat|latitude?|latitudine|breite|breitengrad|breedtegraad)\b/,
  lng: /\b(lon|lng|long|longitude?|longitudine|länge|längengrad|lengtegraad)\b/,
  x: /\bx(coord)?\b/,
  y: /\by(coord)?\b/,
  both: /^(gps )?(coordinates?|coords?|gps)$/,
  place: /^(gps )?(location|position)$/,
  aside: /\b(err|error|accuracy|sigma|sd|std|rms|ref|dir|hemisphere)\b/,
  grid: /\b(easting|northing|rechtswert|hochwert)\b/,
  lengthUnit: /\b(m|mm|cm|km|ft|feet|yd|met(er|re)s?)$/,
};

/** "decimalLatitude", "GPS_LAT", "lonlat" and "Lat (°)" as plain words. */
const normalizeHeading = (heading: string): string =>
  heading
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-zä]+/g, ' ')
    .replace(/\b(lat|lo?ng?)(lat|lo?ng?)\b/, '$1 $2')
    .trim();

interface Header extends TextRow, Pick<CornerRows, 'order' | 'isOrderDisputed'> {
  /** The columns of angles from left to right, or the one that holds both. */
  columns: number[];
}

function headerIn(row: TextRow): Header | null {
  const words = row.cells.map((cell) => (/\d[.,°]\d/.test(cell) ? '' : normalizeHeading(cell)));
  const columnsOf = (pattern: RegExp, unless?: RegExp): number[] => {
    const found = words.flatMap((heading, column) =>
      pattern.test(heading) && !unless?.test(heading) && !HEADINGS.aside.test(heading)
        ? column
        : [],
    );
    const bare = found.filter((column) => !words[column].includes(' '));
    return bare.length > 0 ? bare : found;
  };

  for (const [first, second] of [
    [HEADINGS.lat, HEADINGS.lng],
    [HEADINGS.x, HEADINGS.y],
  ]) {
    const [firsts, seconds] = [columnsOf(first, second), columnsOf(second, first)];
    if (firsts.length === 0 || seconds.length === 0) continue;
    const columns = [...firsts, ...seconds].sort((a, b) => a - b);
    const isOrderDisputed = first === HEADINGS.x;
    const order = firsts[0] < seconds[0] ? 'lat' : 'lng';
    return { ...row, columns, order: isOrderDisputed ? null : order, isOrderDisputed };
  }

  const named = words.findIndex((word) => HEADINGS.lat.test(word) && HEADINGS.lng.test(word));
  if (named >= 0) {
    const isLatFirst = words[named].search(HEADINGS.lat) < words[named].search(HEADINGS.lng);
    return { ...row, columns: [named], order: isLatFirst ? 'lat' : 'lng', isOrderDisputed: false };
  }
  const [both] = [...columnsOf(HEADINGS.both), ...columnsOf(HEADINGS.place)];
  return both === undefined
    ? null
    : { ...row, columns: [both], order: null, isOrderDisputed: false };
}

const HEMISPHERES = /^([NS][EW]|[EW][NS])$/i;

function pairIn(cells: readonly string[], [first, second]: number[]): [Angle, Angle] | null {
  if (second === undefined) return readAnglePair(cells[first] ?? '');
  // GPS loggers put the hemisphere in the next column.
  const span = HEMISPHERES.test(cells[first + 1] + cells[second + 1]) ? 2 : 1;
  const left = readAngle(cells.slice(first, first + span).join(''));
  const right = readAngle(cells.slice(second, second + span).join(''));
  return left && right && [left, right];
}

/** The last header above the first corner, so that a title which names the axes does no harm. */
function findHeader(opening: string, delimiter: string): Header | null {
  let header: Header | null = null;
  for (const row of splitRows(opening, delimiter)) {
    if (header && pairIn(row.cells, header.columns)) return header;
    header = headerIn(row) ?? header;
  }
  return null;
}

function readDataRows(header: Header, rows: readonly TextRow[], delimiter: string): CornerRows {
  const { columns, order, isOrderDisputed } = header;
  if (columns.length > 2) {
    const rivals = columns.map((column) => quote(header.cells[column])).join(', ');
    throw new Refusal(`Keep one column for each coordinate. This has ${rivals}.`);
  }
  assertQuotesClosed(rows);
  const axisHeadings = columns.map((column) => normalizeHeading(header.cells[column]));
  if (isOrderDisputed && axisHeadings.some((heading) => HEADINGS.lengthUnit.test(heading))) {
    throw new Refusal(PROJECTED);
  }
  const others = header.cells
    .flatMap((_, column) => (columns.includes(column) ? [] : column))
    .slice(0, MAX_SEARCHED_COLUMNS);
  const headings = others.map((column) => header.cells[column]);
  const table: CornerRows = { rows: [], headings, order, isOrderDisputed, notes: [] };

  for (const { line, cells } of rows) {
    if (line <= header.line) continue;
    const pair = pairIn(cells, columns);
    if (pair && cells.slice(header.cells.length).some(Boolean)) {
      throw new Refusal(
        `Line ${line} has more columns than the header. Put quotes around values that hold “${delimiter}”.`,
      );
    }
    if (pair && !isSummary(cells)) {
      table.rows.push({ line, pair, tags: others.map((column) => cells[column] ?? '') });
      continue;
    }
    const text = cells.join(delimiter);
    const hasFigures = columns.some((column) => /[\d#]/.test(cells[column] ?? ''));
    const isNote = isSummary(cells) || !hasFigures || text === header.cells.join(delimiter);
    if (!isNote) throw createLineRefusal(line, text);
    table.notes.push({ line, text: cells.filter(Boolean).join(delimiter) });
  }
  return table;
}

/** The corners under a header that names their columns, or null where there is no such header. */
export function readTable(text: string): CornerRows | null {
  const opening = text.slice(0, OPENING_LENGTH);
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(opening, delimiter);
    return header ? { header, delimiter } : [];
  }).sort((a, b) => b.header.columns.length - a.header.columns.length);
  if (best) return readDataRows(best.header, splitRows(text, best.delimiter), best.delimiter);
  if (HEADINGS.grid.test(normalizeHeading(opening))) throw new Refusal(PROJECTED);
  return null;
}
