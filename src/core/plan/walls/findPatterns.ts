import { groupBy, indexItems } from '../collections';
import { expandBand, getBandLength, getParallelCoverage, indexBands } from './axes';
import { findDimensionLines } from './findDimensionLines';
import { groupByPenAndAxis, groupCollinear, type Line } from './mergeLines';
import { indexJoins } from './removeVoids';

const MAX_DASH_GAP = 260;
const MIN_DASH_COUNT = 4;
/** A wall face is also broken at regular intervals, by the walls that join it, but less often. */
const MAX_DASH_LENGTH = 700;
const MAX_END_DASH_RATIO = 2;
const MIN_HATCH_LENGTH = 60;
const MAX_HATCH_SPACING = 650;
const MIN_HATCH_COUNT = 5;
/** The layers of a wall are also parallel lines, but never this deep in total. */
const MIN_HATCH_DEPTH = 700;

/** Short, close lines that do not run the way of the building are the hatching within a wall. */
const WALL_HATCH = { maxLength: 1000, reach: 160, minCount: 6 };

const getOverlap = (a: Line, b: Line): number =>
  Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX);

/** Most CAD programs write each dash as a path of its own. */
function findDashes(collinear: Line[], tolerance: number): Line[] {
  const dashes = new Set<Line>();
  for (let start = 0; start + MIN_DASH_COUNT <= collinear.length; start++) {
    if (collinear[start + 1].minX - collinear[start].maxX > MAX_DASH_GAP) continue;
    const run = collinear.slice(start, start + MIN_DASH_COUNT);
    const gaps = run.slice(1).map((line, index) => line.minX - run[index].maxX);
    const isRegular = Math.max(...gaps) - Math.min(...gaps) <= 2 * tolerance;
    const hasShortDash = run.slice(1, -1).some((line) => getBandLength(line) <= MAX_DASH_LENGTH);
    if (isRegular && hasShortDash) for (const line of run) dashes.add(line);
  }
  // A solid line that continues as a dashed one is longer than any dash that repeats.
  const lengths = [...dashes].map(getBandLength).sort((a, b) => b - a);
  const repeated =
    lengths.find((length, index) => length - lengths[index + 1] <= 2 * tolerance) ??
    MAX_DASH_LENGTH;
  return [...dashes].filter((line) => getBandLength(line) <= MAX_END_DASH_RATIO * repeated);
}

/** Hatching, tiles, stair treads and table rows: parallel lines that repeat at one spacing. */
function findHatching(parallel: Line[], tolerance: number, isMainAxis: boolean): Set<Line> {
  const hatching = new Set<Line>();
  if (parallel.length < MIN_HATCH_COUNT) return hatching;
  const search = indexItems(parallel, (line) => line);
  // Diagonal hatching shortens towards the corners of a room.
  const selectLength = isMainAxis ? Math.max : Math.min;
  const findBeside = (line: Line, minDistance: number, maxDistance: number): Line[] =>
    search({
      minX: line.minX,
      minY: line.offset + minDistance,
      maxX: line.maxX,
      maxY: line.offset + maxDistance,
    }).filter(
      (other) =>
        getOverlap(line, other) > 0.5 * selectLength(getBandLength(line), getBandLength(other)),
    );

  for (const first of parallel) {
    if (hatching.has(first)) continue;
    if (!isMainAxis && getBandLength(first) <= WALL_HATCH.maxLength) {
      const close = findBeside(first, -WALL_HATCH.reach, WALL_HATCH.reach);
      if (close.length >= WALL_HATCH.minCount) {
        for (const line of close) hatching.add(line);
        continue;
      }
    }
    for (const second of findBeside(first, 4 * tolerance, MAX_HATCH_SPACING)) {
      const spacing = second.offset - first.offset;
      const run = [first];
      for (let line: Line | undefined = second; line;) {
        run.push(line);
        [line] = findBeside(line, spacing - 1.5 * tolerance, spacing + 1.5 * tolerance);
      }
      if (run.length < MIN_HATCH_COUNT || (run.length - 1) * spacing < MIN_HATCH_DEPTH) continue;
      for (const line of run) hatching.add(line);
      break;
    }
  }
  return hatching;
}

/** A wall that is to be removed keeps its fill, in a colour of its own, within a dashed outline. */
function findDemolishedFills(lines: Line[], dashes: Set<Line>, tolerance: number): Line[] {
  const edgesByPen = groupBy(
    lines.filter(({ pen }) => pen.isFill),
    ({ pen }) => pen,
  );
  const searchDashes = indexBands(edgesByPen.size > 0 ? [...dashes] : []);
  return [...edgesByPen.values()].flatMap((edges) => {
    const long = edges.filter((edge) => getBandLength(edge) > MAX_DASH_LENGTH);
    const dashed = long.filter(
      (edge) => getParallelCoverage(expandBand(edge, 0, tolerance), searchDashes) > 0.4,
    );
    return dashed.length > 0.6 * long.length ? edges : [];
  });
}

/** The lines that are not the face of a wall. `hatching` includes the dimension lines. */
export function findPatterns(
  lines: Line[],
  tolerance: number,
): { dashes: Set<Line>; hatching: Set<Line> } {
  const dashes = new Set(lines.filter((line) => line.pen.isDashed));
  const hatching = new Set<Line>();
  const strokes = lines.filter(({ pen }) => !pen.isFill && !pen.isDashed);
  const longLines = strokes.filter((line) => getBandLength(line) > WALL_HATCH.maxLength);
  const longLinesByAxis = groupBy(longLines, ({ axis }) => axis);
  const searchJoins = indexJoins(strokes.filter((line) => getBandLength(line) > MAX_DASH_LENGTH));
  const isWallFace = (line: Line): boolean =>
    getBandLength(line) > MAX_DASH_LENGTH &&
    searchJoins(line)
      .flat()
      .some(({ pen }) => pen === line.pen);
  for (const parallel of groupByPenAndAxis(strokes)) {
    for (const collinear of groupCollinear(parallel, tolerance)) {
      for (const dash of findDashes(collinear, tolerance)) if (!isWallFace(dash)) dashes.add(dash);
    }
    const isMainAxis =
      (longLinesByAxis.get(parallel[0].axis)?.length ?? 0) >= longLines.length / 10;
    const solid = parallel.filter(
      (line) => !dashes.has(line) && getBandLength(line) >= MIN_HATCH_LENGTH,
    );
    for (const line of findHatching(solid, tolerance, isMainAxis)) hatching.add(line);
  }
  const plainStrokes = strokes.filter((line) => !hatching.has(line));
  for (const line of findDimensionLines(plainStrokes, tolerance)) hatching.add(line);
  for (const edge of findDemolishedFills(lines, dashes, tolerance)) dashes.add(edge);
  return { dashes, hatching };
}
