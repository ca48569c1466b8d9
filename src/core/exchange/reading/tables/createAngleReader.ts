import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { parseNumber } from '@/core/parsing/parseNumber';
import { readAngle, type Angle } from '@/core/parsing/readAngles';

/** NaN if the minutes or the seconds of `packed` reach 60. */
function unpackSeconds(packed: number): number {
  const rounded = Number(packed.toFixed(6));
  const seconds = rounded % 100;
  return seconds < 60 ? unpackMinutes(Math.floor(rounded / 100)) + seconds / 3600 : NaN;
}

function unpackMinutes(packed: number): number {
  const rounded = Number(packed.toFixed(8));
  const minutes = rounded % 100;
  return minutes < 60 ? Math.floor(rounded / 100) + minutes / 60 : NaN;
}

/** What a heading may say about its numbers, and how their magnitude converts to degrees. */
const NOTATIONS: [RegExp, (magnitude: number) => number][] = [
  [/D[.,]MM?SS?/i, (value) => unpackSeconds(value * 1e4)],
  [/DMMSS/i, unpackSeconds],
  [/DMM[.,]M|NMEA/i, unpackMinutes],
  [/D[.,]MM/i, (value) => unpackMinutes(value * 100)],
  [/\bDMS\b/i, (value) => unpackSeconds(value > 180 ? value : value * 1e4)],
  [/\brad(ians?)?\b/i, (value) => value / RADIANS_PER_DEGREE],
  [/\bgons?\b/i, (value) => value * 0.9],
  [/semicircles?/i, (value) => (value * 180) / 2 ** 31],
  [/E-?7\b/i, (value) => value / 1e7],
  [/E-?6\b|microdeg/i, (value) => value / 1e6],
];

const SEPARATE_MINUTES = /\d(?:[\s°º˚:d-]|deg\w*)+\d/i;
const NEGATIVE_DIRECTION = /\b(W|S|west|south|ouest|sud|oeste|sur|süd)\b/i;
const POSITIVE_DIRECTION = /\b(E|N|east|north)\b|neg|minus|[(=] ?[-−]|\bD\W+M\W+S\b/i;
const POSITIVE_SIGN = /pos|\+/i;

/** Such as "500,000.25", "4.983.000" or "500 000,25". A lone "500,000" is a decimal. */
const GROUPED_NUMBER = /^-?\d{1,3}([,.\s'’])\d{3}(?:\1\d{3})*(?:[.,]\d+)?$/;

/** Reads an angle, or a grid coordinate, which a spreadsheet may write with thousands marks. */
export function readCoordinateCell(cell: string): Angle | null {
  const angle = readAngle(cell);
  const groupMark = angle ? undefined : GROUPED_NUMBER.exec(cell)?.[1];
  if (!groupMark) return angle;
  const number = parseNumber(cell, groupMark === '.' ? ',' : '.');
  return number.ok ? { degrees: number.value, axis: null } : null;
}

/** Reads the cells of a column in the notation and the hemisphere that its heading states. */
export function createAngleReader(heading: string): (cell: string) => Angle | null {
  const words = heading.replaceAll('_', ' ').replace(/([a-z])([A-Z])/g, '$1 $2');
  const toDegrees = NOTATIONS.find(([pattern]) => pattern.test(words))?.[1];
  const isNegative = NEGATIVE_DIRECTION.test(words) && !POSITIVE_DIRECTION.test(words);
  if (!toDegrees && !isNegative) return readCoordinateCell;
  // Under "West", a minus sign repeats the heading. Under "West positive", it means east.
  const isSignReversed = POSITIVE_SIGN.test(words);

  return (cell) => {
    const angle = readAngle(cell);
    if (!angle) return null;
    const written = Math.abs(angle.degrees);
    const magnitude = toDegrees && !SEPARATE_MINUTES.test(cell) ? toDegrees(written) : written;
    let sign = angle.degrees < 0 ? -1 : 1;
    if (isNegative && angle.axis === null) sign = isSignReversed ? -sign : -1;
    return Number.isNaN(magnitude) ? null : { degrees: sign * magnitude || 0, axis: angle.axis };
  };
}
