import { boxAround, boxHolds, getBoxCenter } from '@/core/geometry/boxes';
import { isInPolygon } from '@/core/geometry/polygons';
import { readNumeral } from '@/core/parsing/numeral';
import { fitName } from '@/core/parsing/parseName';
import { squareMetresPer } from '@/core/units/convert';
import type { Box } from '@/types/geometry.types';
import type { TextLine } from '@/types/pictures.types';

import { findMaxBy } from '../collections';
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

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{3})+(?:[.,]\d+)?|\d+(?:[.,]\d+)?)`;
const METRIC_UNIT = String.raw`[mм] ?[²2]|㎡|qm|sq\.? ?m`;
const IMPERIAL_UNIT = String.raw`[ng]?s\.?f|sq\.? ?f(?:ee)?t|ft ?[²2]`;
const AREA = new RegExp(
  String.raw`${NUMBER} ?(?:(${METRIC_UNIT})|${IMPERIAL_UNIT})\.?(?![a-z\d])`,
  'i',
);
/** "A =", "F:", "Area:" and the like. */
const AREA_CAPTION = /\S{0,7} ?[:=] ?$|[\s(,–-]+$/;
const ROOM_NUMBER = /^(?:[a-z]{1,2}\d?[-. ]?)?(?:\d{2,4}|\d{1,3}(?:[-.]\d{1,2}){1,2})[a-z]?$/i;
const WORD = /\p{L}{2}/u;
/** A dimension, a level, a reference to another drawing or a sentence. */
const NOTE = /\d ?['"′″°%]|[=:@±+]|\d ?[x×] ?\d|\d ?[mc]m\b|(?:\S+ +){4}/i;
/** Fittings and stair directions, which are lettered like room names. */
const FITTING = /^(?:up|dn|down|dw|wm|wd|w\/d|wh|ref|fd|fec?|typ|eq|clr|sim)\.?$/i;
/** In text heights. */
const MAX_LINE_GAP = 1.1;
const MAX_TAG_LINES = 6;

const getHeight = ({ minY, maxY }: Box): number => maxY - minY;
const getTextSize = ({ box }: TextLine): number => Math.min(getHeight(box), box.maxX - box.minX);

/** In m². */
export function parsePrintedArea(text: string): number | undefined {
  const match = AREA.exec(text);
  if (!match) return undefined;
  const [, digits, metricUnit] = match;
  // Three digits after one mark are decimals in m², and thousands in ft².
  const plain = metricUnit ? digits : digits.replace(/,(?=\d{3})/g, '');
  const numeral = readNumeral(plain, plain.includes(',') ? ',' : '.', String);
  if (!numeral.ok || numeral.value.value === 0) return undefined;
  return numeral.value.value * squareMetresPer(metricUnit ? 'm' : 'ft');
}

const removeArea = (text: string): string =>
  AREA.test(text) ? text.slice(0, text.search(AREA)).replace(AREA_CAPTION, '').trim() : text.trim();

const isName = (text: string): boolean =>
  WORD.test(text) && !NOTE.test(text) && !FITTING.test(text) && !ROOM_NUMBER.test(text);

function isStackedUnder(upper: TextLine, lower: TextLine): boolean {
  const size = Math.max(getTextSize(upper), getTextSize(lower));
  const shift = Math.min(
    Math.abs(getBoxCenter(upper.box).x - getBoxCenter(lower.box).x),
    Math.abs(upper.box.minX - lower.box.minX),
  );
  return lower.box.minY - upper.box.maxY < MAX_LINE_GAP * size && shift < 1.2 * size;
}

const transposeLine = ({ text, box }: TextLine): TextLine => ({
  text,
  box: { minX: box.minY, minY: box.minX, maxX: box.maxY, maxY: box.maxX },
});

const isSideways = ({ text, box }: TextLine): boolean =>
  text.length > 2 && getHeight(box) > box.maxX - box.minX;

function groupIntoTags(lines: TextLine[]): TextLine[][] {
  const tags: TextLine[][] = [];
  for (const line of [...lines].sort((a, b) => a.box.minY - b.box.minY)) {
    const tag = tags.find(
      (stack) => stack.length < MAX_TAG_LINES && isStackedUnder(stack[stack.length - 1], line),
    );
    if (tag) tag.push(line);
    else tags.push([line]);
  }
  return tags;
}

interface Tag extends Pick<RoomLabel, 'name' | 'printedArea'> {
  number?: string;
  size: number;
  score: number;
  hasOwnAreaLine: boolean;
}

function readTag(lines: TextLine[], region: Region): Tag {
  const areaIndex = lines.findIndex(({ text }) => parsePrintedArea(text) !== undefined);
  const texts = lines.map(({ text }) => removeArea(text));
  // What follows the area is the floor finish or the ceiling height, unless nothing precedes it.
  const heading = texts.slice(0, areaIndex + 1).some(isName)
    ? texts.slice(0, areaIndex + 1)
    : texts;
  const [hasName, number] = [
    heading.some(isName),
    findMaxBy(
      heading.filter((text) => ROOM_NUMBER.test(text)),
      (text) => text.replace(/\D/g, '').length,
    ),
  ];
  const hasOwnAreaLine = texts[areaIndex] === '';
  const clues = [hasName, number !== undefined, areaIndex >= 0, hasOwnAreaLine].filter(
    Boolean,
  ).length;
  const size = Math.max(...lines.map(getTextSize));
  const clearance = getBoundaryDistance(region, getBoxCenter(lines[0].box));
  const name = fitName(
    [...new Set(heading.filter((text) => isName(text) || text === number))].join(' '),
  );
  return {
    name: name !== '' && (hasName || areaIndex >= 0) ? name : undefined,
    printedArea: areaIndex >= 0 ? parsePrintedArea(lines[areaIndex].text) : undefined,
    // The most complete tag wins, then the largest, then the most central.
    score: 2 ** clues * size * (1 + (0.1 * clearance) / (clearance + size)),
    hasOwnAreaLine,
    number,
    size,
  };
}

/** Reads the room tag within `region`, which is in the units of the lines' boxes. */
export function readRoomLabel(region: Region, lines: readonly TextLine[]): RoomLabel {
  const bounds = boxAround(region[0]);
  const inside = lines.filter(({ box }) => {
    const center = getBoxCenter(box);
    return boxHolds(bounds, center) && isInPolygon(region, center);
  });
  const sideways = groupIntoTags(inside.filter(isSideways).map(transposeLine));
  const tags = [
    ...groupIntoTags(inside.filter((line) => !isSideways(line))),
    ...sideways.map((tag) => tag.map(transposeLine)),
  ]
    .map((tag) => readTag(tag, region))
    .filter(({ name, printedArea }) => name !== undefined || printedArea !== undefined);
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
