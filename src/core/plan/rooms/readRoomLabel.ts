import { boxAround, boxesMeet, getBoxCenter } from '@/core/geometry/boxes';
import { isInPolygon } from '@/core/geometry/polygons';
import { fitName } from '@/core/parsing/parseName';
import type { TextLine } from '@/types/pictures.types';

import { findMaxBy } from '../collections';
import { getTextSize, groupTagLines } from './groupTagLines';
import { isName, isRoomNumber, isSentence, parsePrintedArea, removeArea } from './parseTagText';
import { getBoundaryDistance, type Region } from './regions';

export interface RoomLabel {
  name?: string;
  /** In m². */
  printedArea?: number;
  /** How many tags within the region state a room's area. */
  areaTagCount: number;
  /** Another tag of the same style has another room number. */
  hasOtherNumber: boolean;
}

interface Tag extends Pick<RoomLabel, 'name' | 'printedArea'> {
  number?: string;
  size: number;
  score: number;
  hasOwnAreaLine: boolean;
}

const MAX_SIZE_DIFFERENCE = 0.12;
/** The text size of a room's number over that of its name. */
const NUMBER_SIZE_RATIO = { min: 0.6, max: 1.5 };
/** A room's number is repeated on its doors and in a schedule. A size is repeated more often. */
const MAX_NUMBER_OCCURRENCES = 4;
const MAX_NAME = { lineCount: 3, wordCount: 5 };

const hasSameSize = (a: TextLine, b: TextLine): boolean =>
  Math.abs(getTextSize(a) / getTextSize(b) - 1) <= MAX_SIZE_DIFFERENCE;

const isUpperCase = ({ text }: TextLine): boolean => text === text.toUpperCase();

/** The largest words of `heading`. Finishes and notes are smaller, or follow capitals in lower case. */
function selectNameLines(heading: TextLine[]): TextLine[] {
  const candidates = heading.filter(({ text }) => isName(text));
  const largest = findMaxBy(candidates, getTextSize);
  if (!largest) return [];
  const nameLines = candidates
    .filter((line) => hasSameSize(line, largest))
    .filter((line, _, [first]) => isUpperCase(line) || !isUpperCase(first));
  const isNote =
    nameLines.length > MAX_NAME.lineCount ||
    nameLines.flatMap(({ text }) => text.split(' ')).length > MAX_NAME.wordCount ||
    heading
      .slice(0, heading.indexOf(nameLines[0]))
      .some((line) => isSentence(line.text) && hasSameSize(line, largest));
  return isNote ? [] : nameLines;
}

function selectNumberLine(
  heading: TextLine[],
  nameLines: TextLine[],
  pageLines: readonly TextLine[],
): TextLine | undefined {
  const fitsName = (line: TextLine): boolean =>
    nameLines
      .map((nameLine) => getTextSize(line) / getTextSize(nameLine))
      .every((ratio) => ratio >= NUMBER_SIZE_RATIO.min && ratio <= NUMBER_SIZE_RATIO.max);
  const isSize = ({ text }: TextLine): boolean =>
    /^[\d.]+$/.test(text) &&
    pageLines.flatMap((line) => line.parts ?? line).filter((line) => line.text.trim() === text)
      .length > MAX_NUMBER_OCCURRENCES;
  return findMaxBy(
    heading.filter((line) => isRoomNumber(line.text) && fitsName(line) && !isSize(line)),
    ({ text }) => text.replace(/\D/g, '').length,
  );
}

function readTag(lines: TextLine[], region: Region, pageLines: readonly TextLine[]): Tag | null {
  const areaIndex = lines.findIndex(({ text }) => parsePrintedArea(text) !== undefined);
  const captions = lines.map((line) => ({ ...line, text: removeArea(line.text) }));
  // What follows the area is the floor finish or the ceiling height, unless nothing precedes it.
  const aboveArea = captions.slice(0, areaIndex + 1);
  const heading = aboveArea.some(({ text }) => isName(text)) ? aboveArea : captions;
  const nameLines = selectNameLines(heading);
  const [hasName, hasArea] = [nameLines.length > 0, areaIndex >= 0];
  if (!hasName && !hasArea) return null;

  const numberLine = selectNumberLine(heading, nameLines, pageLines);
  const hasOwnAreaLine = hasArea && captions[areaIndex].text === '';
  const clueCount = [hasName, numberLine, hasArea, hasOwnAreaLine].filter(Boolean).length;
  const size = Math.max(...(hasName ? nameLines : lines).map(getTextSize));
  const clearance = getBoundaryDistance(region, getBoxCenter(lines[0].box));
  const name = fitName(
    [
      ...new Set(
        heading
          .filter((line) => nameLines.includes(line) || line === numberLine)
          .map(({ text }) => text),
      ),
    ].join(' '),
  );
  return {
    name: name === '' ? undefined : name,
    printedArea: hasArea ? parsePrintedArea(lines[areaIndex].text) : undefined,
    // The most complete tag wins, then the largest, then the most central.
    score: 2 ** clueCount * size * (1 + (0.1 * clearance) / (clearance + size)),
    hasOwnAreaLine,
    number: numberLine?.text,
    size,
  };
}

/** A line is split into its parts where they differ in size, or where a wall separates them. */
function selectLinesWithin(region: Region, lines: readonly TextLine[]): TextLine[] {
  const bounds = boxAround(region[0]);
  const isWithin = ({ box }: TextLine): boolean => isInPolygon(region, getBoxCenter(box));
  return lines
    .filter(({ box }) => boxesMeet(bounds, box))
    .flatMap((line) => {
      const { parts = [] } = line;
      return parts.every((part) => isWithin(part) && hasSameSize(part, parts[0])) ? [line] : parts;
    })
    .filter(isWithin);
}

/** Reads the room tag within `region`, which is in the units of the lines' boxes. */
export function readRoomLabel(region: Region, lines: readonly TextLine[]): RoomLabel {
  const tags = groupTagLines(selectLinesWithin(region, lines)).flatMap(
    (tag) => readTag(tag, region, lines) ?? [],
  );
  const best = findMaxBy(tags, (tag) => tag.score);
  return {
    name: best?.name,
    printedArea: best?.printedArea,
    hasOtherNumber: tags.some(
      ({ number, size }) =>
        best !== undefined &&
        number !== best.number &&
        number?.length === best.number?.length &&
        Math.abs(size / best.size - 1) < 0.02,
    ),
    areaTagCount: tags.filter((tag) => tag.hasOwnAreaLine).length,
  };
}
