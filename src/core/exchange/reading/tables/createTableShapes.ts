import { findCrossings } from '@/core/geometry/crossings';
import type { LatLng } from '@/types/geometry.types';
import type { Attributes, Findings, FoundShape, ReadContext } from '@/types/import.types';

import { createPolygonShapes, createRing, getPartSuffix, type Ring } from '../shapes/corners';
import { findCopies } from '../shapes/findCopies';
import { flattenRing, nestRings } from '../shapes/nesting';
import { outlineWalk } from '../shapes/outlineWalk';
import type { CornerList, TagColumn } from './cornerList';
import { OWNER_HEADING, type Grouping } from './groupCorners';
import { expandRuns, splitAtClosures, splitAtRows, normaliseName } from './partitions';

const RING_HEADING =
  /^(vertex[ _])?(part|ring|hole|part[ _]ring)([ _-]?(id|no\.?|number|index))?$/i;
const TITLE_HEADING = 'Title';
const MAX_ATTRIBUTE_COUNT = 12;
/** A crossing among fewer corners is a slip in their order. */
const MIN_LOGGED_CORNERS = 30;
const COPY_TOLERANCE = 1e-6;

const getHeading = ({ heading, cellIndex }: TagColumn): string =>
  normaliseName(heading) || `Column ${cellIndex + 1}`;

/** The values at each shape's first row, and the heading of those that name the shapes. */
function readAttributes({ rows, tagColumns }: CornerList, { partition, nameColumn }: Grouping) {
  const records = partition.map((): Attributes => ({}));
  const perShape = tagColumns.filter(({ starts }) => starts.length <= partition.length);
  for (const column of [...perShape.slice(0, MAX_ATTRIBUTE_COUNT), nameColumn ?? []].flat()) {
    const runs = expandRuns(column.starts, rows.length);
    const heading = getHeading(column);
    partition.forEach(
      ([first], index) => (records[index][heading] = normaliseName(column.values[runs[first]])),
    );
  }
  // A single title is as likely to be a date or the surveyor's name.
  const titles = partition.map(([first]) => rows[first].title);
  if (titles.slice(1).some(Boolean)) {
    titles.forEach((title, index) => (records[index][TITLE_HEADING] ??= title));
  }

  if (!nameColumn) return { records, nameHeading: undefined };
  const nameHeading = getHeading(nameColumn);
  const owner = perShape
    .filter(({ heading, starts }) => OWNER_HEADING.test(heading) && starts.length > 1)
    .at(-1);
  const hasRepeatedNames =
    new Set(records.map((record) => record[nameHeading])).size < records.length;
  if (!owner || !hasRepeatedNames || !(getHeading(owner) in records[0])) {
    // Beside a column of identifiers there may be one of names.
    const hasOtherName =
      /(id|no\.?|number)$/i.test(nameHeading) &&
      perShape.some(({ heading }) => /name$/i.test(heading));
    return { records, nameHeading: hasOtherName ? undefined : nameHeading };
  }
  const bothHeadings = `${getHeading(owner)} and ${nameHeading}`;
  for (const record of records)
    record[bothHeadings] = `${record[getHeading(owner)]} ${record[nameHeading]}`;
  return { records, nameHeading: bothHeadings };
}

const isLoggedWalk = (ring: Ring): boolean =>
  ring.length >= MIN_LOGGED_CORNERS && findCrossings(flattenRing(ring).points)?.length !== 0;

const askIfWalked = ({ ask }: ReadContext): Promise<boolean> =>
  ask({
    text: 'The line through these points crosses itself. Is it a walked track?',
    options: [
      { label: 'Walked track', detail: 'Outline the ground that it goes around', answer: true },
      { label: 'Corners', detail: 'Keep every point as it is listed', answer: false },
    ],
  });

/** Rings within one shape's rows become its parts and its holes. */
export async function createTableShapes(
  list: CornerList,
  corners: readonly LatLng[],
  grouping: Grouping,
  context: ReadContext,
): Promise<Pick<Findings, 'shapes' | 'nameColumn'>> {
  const { records, nameHeading } = readAttributes(list, grouping);
  const ringStarts = list.tagColumns
    .flatMap(({ heading, starts }) => (RING_HEADING.test(heading) ? starts : []))
    .sort((a, b) => a - b);
  const parts = splitAtRows(grouping.partition, ringStarts, list.rows.length);
  const partsByFirstRow = new Map(parts.map((part) => [part[0], part]));
  const getCorners = (group: number[]): LatLng[] => group.map((index) => corners[index]);

  const shapes: FoundShape[][] = [];
  let isWalked: boolean | undefined;
  for (const [index, group] of grouping.partition.entries()) {
    let rings = group
      .filter((row) => partsByFirstRow.has(row))
      .flatMap((row) => splitAtClosures(getCorners(partsByFirstRow.get(row) ?? [])))
      .map(createRing);
    if (rings.some(isLoggedWalk) && (isWalked ??= await askIfWalked(context))) {
      rings = outlineWalk(getCorners(group));
    }
    const copies = findCopies(rings, COPY_TOLERANCE);
    const polygons = nestRings(rings.filter((_, ring) => !copies.has(ring)));
    polygons.forEach((polygon, part) => {
      const suffix = getPartSuffix(part, polygons.length);
      shapes.push(createPolygonShapes(polygon, { attributes: records[index] }, suffix));
    });
    if (context.shouldYield()) await context.checkpoint();
  }
  return { shapes: shapes.flat(), nameColumn: nameHeading };
}
