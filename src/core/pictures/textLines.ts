import { boxAround } from '@/core/geometry/boxes';
import type { Point } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';

/** A piece of a page's text. It starts at `x`, `y` on its baseline, with y down. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  /** Which way it runs, in radians. */
  angle: number;
  width: number;
  height: number;
}

/** In heights of the text. */
const SAME_BASELINE = 0.4;
const WORD_GAP = 0.15;
const LABEL_GAP = 0.9;
const COLUMN_GAP = 2.5;
const MIN_LABEL_HEIGHT_RATIO = 0.85;

interface PlacedRun extends TextRun {
  degrees: number;
  along: number;
  across: number;
}

function placed(run: TextRun): PlacedRun {
  const [cos, sin] = [Math.cos(run.angle), Math.sin(run.angle)];
  return {
    ...run,
    degrees: (Math.round((run.angle * 180) / Math.PI) + 360) % 360,
    along: run.x * cos + run.y * sin,
    across: run.y * cos - run.x * sin,
  };
}

type Pairing<Result> = (before: PlacedRun, run: PlacedRun) => Result;

function splitWhere(runs: PlacedRun[], isBreak: Pairing<boolean>): PlacedRun[][] {
  const groups: PlacedRun[][] = [];
  runs.forEach((run, index) => {
    if (index === 0 || isBreak(runs[index - 1], run)) groups.push([]);
    groups[groups.length - 1].push(run);
  });
  return groups;
}

const startsBaseline: Pairing<boolean> = (before, run) =>
  run.degrees !== before.degrees ||
  run.across - before.across > SAME_BASELINE * Math.min(before.height, run.height);

const gapBetween: Pairing<number> = (before, run) =>
  (run.along - before.along - before.width) / Math.max(before.height, run.height);

const byBaseline = (runs: PlacedRun[]): PlacedRun[][] =>
  splitWhere(
    runs.sort((a, b) => a.degrees - b.degrees || a.across - b.across),
    startsBaseline,
  );

const byColumn = (runs: PlacedRun[]): PlacedRun[][] =>
  splitWhere(
    runs.sort((a, b) => a.along - b.along),
    (before, run) => gapBetween(before, run) > COLUMN_GAP,
  );

/** Some programs write a run twice at one position, for bold type or from two layers. */
const isDuplicate: Pairing<boolean> = (before, run) =>
  run.text === before.text && run.along - before.along < WORD_GAP * run.height;

const joinRuns = (line: PlacedRun[]): string =>
  line
    .filter((run, index) => index === 0 || !isDuplicate(line[index - 1], run))
    .map((run, index, runs) =>
      index > 0 && gapBetween(runs[index - 1], run) > WORD_GAP ? ` ${run.text}` : run.text,
    )
    .join('');

function getRunCorners({ x, y, angle, width, height }: TextRun): Point[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [0, width].flatMap((along) =>
    [0, height].map((up) => ({ x: x + along * cos + up * sin, y: y + along * sin - up * cos })),
  );
}

const startsLabel: Pairing<boolean> = (before, run) =>
  gapBetween(before, run) > LABEL_GAP ||
  Math.min(before.height / run.height, run.height / before.height) < MIN_LABEL_HEIGHT_RATIO;

const createLine = (runs: PlacedRun[]): TextLine => ({
  text: joinRuns(runs),
  box: boxAround(runs.flatMap(getRunCorners)),
});

function createLineWithParts(runs: PlacedRun[]): TextLine {
  const parts = splitWhere(runs, startsLabel).map(createLine);
  return parts.length === 1 ? parts[0] : { ...createLine(runs), parts };
}

/** Joins runs by where they stand, since drawing programs write them in any order. */
export const groupTextLines = (runs: readonly TextRun[]): TextLine[] =>
  byBaseline(runs.filter(({ text }) => text.trim() !== '').map(placed))
    .flatMap(byColumn)
    // On a busy sheet, labels far to the side chain neighbouring baselines into one band.
    .flatMap(byBaseline)
    .flatMap(byColumn)
    .sort(([a], [b]) => Math.round(a.y) - Math.round(b.y) || a.x - b.x)
    .map(createLineWithParts);
