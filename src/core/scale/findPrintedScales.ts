import { getBoxArea } from '@/core/geometry/boxes';
import { indexBoxes } from '@/core/geometry/boxIndex';
import { tidyTyping } from '@/core/parsing/numeral';
import type { Box, Size } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';
import type { FoundScale, MeasuredViewport, PageScales, Paper } from '@/types/scale.types';

import { getPaperByName, getPaperFactor, PAPER_PATTERN } from './papers';
import { isPlausibleRatio } from './parsePrintedScale';
import {
  classifyWords,
  findScaleNotes,
  formatRatio,
  NOT_TO_SCALE,
  type ScaleNote,
} from './scaleNotes';

export const NO_SCALES: PageScales = { scales: [], isNotToScale: false };

const MAX_SCALE_COUNT = 6;
const RANKS = { viewport: 3, scale: 3, view: 2, unlabelled: 1, inset: 0 };
/** The ratios that plans are drawn at. Others, such as 1:12, count only beside a keyword. */
const USUAL_RATIO = /^1:(?:(?:1|2|5|25|125)0+|25|75|125|150)$/;
/** A title block puts a label above or left of its value, within this many text heights. */
const LABEL_DISTANCE = 2;
const MAX_LABEL_LENGTH = 30;

const SIZE_LABEL = String.raw`(?:(?:original|sheet|paper|page|full|plot|drawing) size|(?:blatt|papier|plan)?formaa?t|scales? ?(?:@|at|\())`;
const PAGE_PAPER = new RegExp(
  String.raw`${SIZE_LABEL}(?: is)?[ :=-]*(${PAPER_PATTERN})|(?:shown|noted|indicated|^) ?@ ?(${PAPER_PATTERN})|^(${PAPER_PATTERN}) original`,
);
const PAPER_LABEL = new RegExp(`^(?:(?:original )?${SIZE_LABEL}|size) ?:?$`);
const PAPER_ALONE = new RegExp(`^${PAPER_PATTERN}$`);

export interface PageContent {
  lines: readonly TextLine[];
  viewports: readonly MeasuredViewport[];
  pageSize: Size;
}

type PageNote = ScaleNote & { box: Box };
type RankedScale = FoundScale & { rank: number };

const getBoxGap = (a: Box, b: Box): number =>
  Math.hypot(
    Math.max(0, a.minX - b.maxX, b.minX - a.maxX),
    Math.max(0, a.minY - b.maxY, b.minY - a.maxY),
  );

/** Returns a function that gives the text of the nearest of `candidates` to a box, or "". */
function indexLabels(candidates: readonly TextLine[]): (box: Box) => string {
  // One label for each position bounds a search. The lines of an annotation all share a box.
  const byPosition = new Map(
    candidates.map((line) => [`${Math.round(line.box.minX)} ${Math.round(line.box.minY)}`, line]),
  );
  const labels = [...byPosition.values()];
  const search = indexBoxes(labels.map(({ box }) => box));
  return (box) => {
    const margin = LABEL_DISTANCE * Math.min(box.maxX - box.minX, box.maxY - box.minY);
    const [nearest] = search({
      minX: box.minX - margin,
      minY: box.minY - margin,
      maxX: box.maxX + margin,
      maxY: box.maxY + margin,
    }).sort((a, b) => getBoxGap(box, labels[a].box) - getBoxGap(box, labels[b].box));
    return labels[nearest]?.text ?? '';
  };
}

/** The papers that the title block says that the drawing was made for. */
function findPagePapers(tidiedLines: readonly TextLine[]): Paper[] {
  const findLabel = indexLabels(tidiedLines.filter(({ text }) => PAPER_LABEL.test(text)));
  return tidiedLines.flatMap(({ text, box }) => {
    const label = PAPER_ALONE.test(text) ? findLabel(box) : '';
    // Under "Size" alone, 24" x 36" is more likely a row of a window schedule.
    const isLabelled = label.startsWith('size') ? /^a/.test(text) : label !== '';
    const name = isLabelled ? text : PAGE_PAPER.exec(text)?.slice(1).find(Boolean);
    return (name ? getPaperByName(name) : undefined) ?? [];
  });
}

function findPageNotes(lines: readonly TextLine[], tidiedLines: readonly TextLine[]): PageNote[] {
  const notesByLine = lines.map(({ text }) => findScaleNotes(text));
  const findLabel = indexLabels(
    tidiedLines.filter(
      ({ text }, index) =>
        notesByLine[index].length === 0 && text.length <= MAX_LABEL_LENGTH && classifyWords(text),
    ),
  );
  return lines.flatMap(({ box }, index) => {
    const notes = notesByLine[index];
    const labelKind = notes.some(({ kind }) => !kind) ? classifyWords(findLabel(box)) : undefined;
    return notes.map((note) => ({ ...note, box, kind: note.kind ?? labelKind }));
  });
}

/** Null for a note that is no scale. An unlabelled 1 ft = 12 in only converts units. */
function getRank({ kind, text, unit, ratio }: ScaleNote): number | null {
  if (kind) return kind === 'other' ? null : RANKS[kind];
  const isScale = unit === null ? USUAL_RATIO.test(text) : Math.round(ratio) !== 1;
  return isScale ? RANKS.unlabelled : null;
}

function convertNotes(notes: PageNote[], pagePapers: Paper[], pageSize: Size): RankedScale[] {
  // A note that names no paper is for the full-size sheet.
  const [fullSize] = [
    ...pagePapers,
    ...notes.flatMap(({ paper, isRestatement }) => (paper && !isRestatement ? paper : [])),
  ].sort((a, b) => b.width - a.width);
  return notes.flatMap((note, index) => {
    const rank = getRank(note);
    if (rank === null) return [];
    const next = notes[index + 1];
    const stated = !note.paper && next?.isRestatement && next.paper ? next : note;
    const paper: Paper | undefined = stated.paper ?? fullSize;
    const ratio = stated.ratio * (paper ? getPaperFactor(paper, pageSize) : 1);
    const isConverted = ratio !== note.ratio;
    return {
      ratio,
      unit: note.unit,
      text: isConverted ? formatRatio(ratio) : note.text,
      context: note.context,
      originalPaper: isConverted ? paper.name : null,
      notes: [note.box],
      viewports: [],
      rank,
    };
  });
}

const convertViewport = ({ ratio, unit, box }: MeasuredViewport): RankedScale => ({
  ratio,
  unit,
  text: formatRatio(ratio),
  context: null,
  originalPaper: null,
  notes: [],
  viewports: [box],
  rank: RANKS.viewport,
});

/** Keeps the wording of each ratio's best statement, and the positions of all of them. */
function mergeEqualRatios(statements: RankedScale[]): RankedScale[] {
  const byRatio = new Map<string, RankedScale>();
  for (const statement of statements) {
    const key = statement.ratio.toPrecision(3);
    const merged = byRatio.get(key);
    if (merged) {
      merged.notes.push(...statement.notes);
      merged.viewports.push(...statement.viewports);
      // A key plan has a viewport too.
      if (merged.rank !== RANKS.inset) merged.rank = Math.max(merged.rank, statement.rank);
    } else byRatio.set(key, statement);
  }
  return [...byRatio.values()];
}

const sumViewportAreas = ({ viewports }: FoundScale): number =>
  viewports.reduce((sum, box) => sum + getBoxArea(box), 0);

/** The scales that a page states in its text and in `/VP`, ranked by their context. */
export function findPrintedScales({ lines, viewports, pageSize }: PageContent): PageScales {
  const tidiedLines = lines.map(({ text, box }) => ({ text: tidyTyping(text), box }));
  const notes = findPageNotes(lines, tidiedLines);
  const printed = convertNotes(notes, findPagePapers(tidiedLines), pageSize).sort(
    (a, b) =>
      b.rank - a.rank || Number(a.originalPaper !== null) - Number(b.originalPaper !== null),
  );
  // CAD programs add a 1:1 viewport for the paper itself.
  const measured = viewports
    .filter(({ ratio }) => isPlausibleRatio(ratio) && formatRatio(ratio) !== '1:1')
    .map(convertViewport);
  const scales = mergeEqualRatios([...printed, ...measured])
    .sort(
      (a, b) =>
        b.rank - a.rank ||
        sumViewportAreas(b) - sumViewportAreas(a) ||
        b.notes.length - a.notes.length,
    )
    .slice(0, MAX_SCALE_COUNT)
    .map(({ rank, ...scale }) => scale);
  return { scales, isNotToScale: tidiedLines.some(({ text }) => NOT_TO_SCALE.test(text)) };
}
