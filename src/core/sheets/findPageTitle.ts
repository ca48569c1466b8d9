import { boxAroundBoth } from '@/core/geometry/boxIndex';
import type { Box } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';

/** Words that name a kind of drawing, in the main European languages, Chinese and Japanese. */
const DRAWING_WORDS =
  /plans?\b|elevation|section|detail|schedule|layout|diagram|cover|grundriss|geschoss|schnitt|ansicht|plattegrond|verdieping|doorsnede|gevel|étage|coupe|façade|planta\b|pianta|corte\b|alzado|fachada|sezione|\brzut\b|p[ůô]dorys|tloris|tlocrt|alaprajz|план|平面|立面/i;
/** Such as "6th floor", "Level 2" or the Czech "3.NP". */
const STOREY =
  /\b(ground|main|first|second|third|upper|lower|\d+(st|nd|rd|th)) floor\b|\b(floor|level) \d+$|\d\. ?NP\b/i;
/** Parts of a sheet, and captions of its title block, that say nothing about its content. */
const GENERIC_TEXT =
  /key ?plan|plan north|legend|notes?\b|not for|not to|\bsee\b|\brefer\b|(scale|skala|escala)\b|:\s*$|@|www\./i;
/** Stamps that give the status of a whole set. */
const STATUS_STAMP = /^(for (use|construction|review)|preliminary|draft|vorabzug|voorlopig)\b/i;
const SCALE_SUFFIX = /[\s,(-]+((scale|skala|escala)\b|M 1:\d|[\d/]+" ?= ?\d).*$/i;
/** Such as A-101, A2.01 or E1. */
const SHEET_NUMBER = /^[A-Z]{1,3}[-. ]?\d{1,4}([.-]\d{1,3})?[A-Za-z]?$/;
const MAX_TITLE_LENGTH = 60;
/** A title block lies in this last fraction of the text's width or height. */
const TITLE_BLOCK_FRACTION = 0.15;
const SCORE_FACTORS = { drawingWord: 4, storey: 2, titleBlock: 1.4 };
/** This many separate lines in one font size are labels, such as the names of rooms. */
const MIN_LABEL_COUNT = 3;

const getFontSize = ({ box }: TextLine): number =>
  Math.min(box.maxY - box.minY, box.maxX - box.minX);

/** Returns how many of the right and the bottom margins of `page` hold `line`: 0, 1 or 2. */
const countTitleBlockMargins = ({ box }: TextLine, page: Box): number =>
  Number(page.maxX - box.maxX < TITLE_BLOCK_FRACTION * (page.maxX - page.minX)) +
  Number(page.maxY - box.maxY < TITLE_BLOCK_FRACTION * (page.maxY - page.minY));

function getWordFactor({ text }: TextLine): number {
  if (DRAWING_WORDS.test(text)) return SCORE_FACTORS.drawingWord;
  return STOREY.test(text) ? SCORE_FACTORS.storey : 1;
}

function findBestLine(lines: readonly TextLine[], page: Box): TextLine | undefined {
  const getScore = (line: TextLine): number =>
    getFontSize(line) *
    SCORE_FACTORS.titleBlock ** countTitleBlockMargins(line, page) *
    getWordFactor(line);
  return lines.map((line) => ({ line, score: getScore(line) })).sort((a, b) => b.score - a.score)[0]
    ?.line;
}

const isTitleText = ({ text }: TextLine): boolean =>
  !STATUS_STAMP.test(text) &&
  text.length <= MAX_TITLE_LENGTH &&
  !GENERIC_TEXT.test(text) &&
  !SHEET_NUMBER.test(text);

/** True if `line` is `title` itself, or a line that it wraps onto. */
function isPartOfTitle(line: TextLine, title: TextLine): boolean {
  const fontSize = getFontSize(title);
  const gapX = Math.max(line.box.minX - title.box.maxX, title.box.minX - line.box.maxX);
  const gapY = Math.max(line.box.minY - title.box.maxY, title.box.minY - line.box.maxY);
  return (
    Math.abs(getFontSize(line) - fontSize) <= 0.02 * fontSize &&
    Math.max(gapX, gapY) <= 0.6 * fontSize
  );
}

function isLabel(title: TextLine, lines: readonly TextLine[]): boolean {
  const peers = lines.filter(
    (line) => getFontSize(line) > 0.9 * getFontSize(title) && !isPartOfTitle(line, title),
  );
  return getWordFactor(title) === 1 && peers.length >= MIN_LABEL_COUNT;
}

/** Returns a page's sheet number and title, such as "A-101 Finish plan", or null if it has none. */
export function findPageTitle(lines: readonly TextLine[]): string | null {
  if (lines.length === 0) return null;
  const page = lines.map(({ box }) => box).reduce(boxAroundBoth);
  const candidates = lines
    .map(({ text, box }) => ({ text: text.replace(SCALE_SUFFIX, ''), box }))
    .filter(isTitleText);
  const wordLines = candidates.filter(({ text }) => /\p{L}{3}/u.test(text));
  const title = findBestLine(wordLines, page);
  if (!title || isLabel(title, wordLines)) return null;
  // A large sheet number can share its line with a small caption to its left.
  const numbers = lines
    .map(({ text, box }) => ({
      text: SHEET_NUMBER.test(text) ? text : text.replace(/^.* /, ''),
      box,
    }))
    .filter(
      (line) =>
        SHEET_NUMBER.test(line.text) &&
        countTitleBlockMargins(line, page) === 2 &&
        getFontSize(line) > getFontSize(title),
    );
  const parts = [
    findBestLine(numbers, page),
    ...candidates.filter((line) => isPartOfTitle(line, title)),
  ];
  return parts.flatMap((line) => line?.text.trim() ?? []).join(' ');
}
