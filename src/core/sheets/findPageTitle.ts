import { boxAroundBoth } from '@/core/geometry/boxIndex';
import type { Box } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';

/** Words that name a kind of drawing, in English, German, Dutch and the Romance languages. */
const DRAWING_WORDS =
  /plans?\b|elevation|section|detail|schedule|layout|diagram|cover|grundriss|geschoss|schnitt|ansicht|plattegrond|verdieping|doorsnede|gevel|étage|coupe|façade|planta\b|pianta|corte\b|alzado|fachada|sezione/i;
/** Parts of a sheet, and captions of its title block, that say nothing about its content. */
const GENERIC_TEXT =
  /key ?plan|plan north|legend|notes?\b|not for|not to|\bsee\b|\brefer\b|scale\b|:$|@|www\./i;
/** Stamps that give the status of a whole set. */
const STATUS_STAMP = /^(for (use|construction|review)|preliminary|draft|vorabzug|voorlopig)\b/i;
const SCALE_SUFFIX = /[\s,(-]+(scale\b|[\d/]+" ?= ?\d).*$/i;
/** Such as A-101, A2.01 or E1. */
const SHEET_NUMBER = /^[A-Z]{1,3}[-. ]?\d{1,4}([.-]\d{1,3})?[A-Za-z]?$/;
const MAX_TITLE_LENGTH = 60;
/** A title block lies in this last fraction of the text's width or height. */
const TITLE_BLOCK_FRACTION = 0.15;
const SCORE_FACTORS = { drawingWord: 4, titleBlock: 1.4 };

const getFontSize = ({ box }: TextLine): number =>
  Math.min(box.maxY - box.minY, box.maxX - box.minX);

/** Returns how many of the right and the bottom margins of `page` hold `line`: 0, 1 or 2. */
const countTitleBlockMargins = ({ box }: TextLine, page: Box): number =>
  Number(page.maxX - box.maxX < TITLE_BLOCK_FRACTION * (page.maxX - page.minX)) +
  Number(page.maxY - box.maxY < TITLE_BLOCK_FRACTION * (page.maxY - page.minY));

function findBestLine(lines: readonly TextLine[], page: Box): TextLine | undefined {
  const getScore = (line: TextLine): number =>
    getFontSize(line) *
    SCORE_FACTORS.titleBlock ** countTitleBlockMargins(line, page) *
    (DRAWING_WORDS.test(line.text) ? SCORE_FACTORS.drawingWord : 1);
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

/** Returns a page's sheet number and title, such as "A-101 Finish plan", or null if it has no text. */
export function findPageTitle(lines: readonly TextLine[]): string | null {
  if (lines.length === 0) return null;
  const page = lines.map(({ box }) => box).reduce(boxAroundBoth);
  const candidates = lines
    .map(({ text, box }) => ({ text: text.replace(SCALE_SUFFIX, ''), box }))
    .filter(isTitleText);
  const title = findBestLine(
    candidates.filter(({ text }) => /\p{L}{3}/u.test(text)),
    page,
  );
  if (!title) return null;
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
