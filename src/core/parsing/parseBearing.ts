import type { Parsed } from '@/types/units.types';

import { LONGEST_ENTRY, tidyTyping } from './numeral';

// These patterns match text from `normalizeAngles`.
const DECIMAL = String.raw`\d{1,3}(?:\.\d+)?`;
const SECONDS = String.raw`(?:[':\- ]{1,3}${DECIMAL})?`;
/** Degrees with optional minutes and seconds. The marks between them may be dashes or spaces. */
export const ANGLE = String.raw`${DECIMAL}(?:[°:\- ]{1,4}${DECIMAL}${SECONDS})?(?: ?[°'"])?`;
export const QUADRANT_BEARING = String.raw`\b(n|s)(?:orth|outh|o)?[.\- ]{0,3}(${ANGLE})[.,\- ]{0,3}(east|west|e|w)(?![a-z])`;

const WHOLE_ANGLE = new RegExp(`^${ANGLE}$`);
const WHOLE_BEARING = new RegExp(`^${QUADRANT_BEARING}\\.?$`);

/** Rewrites the words and letters for degrees, minutes and seconds in tidied text as marks. */
export const normalizeAngles = (text: string): string =>
  text
    .replace(/(\d) ?d ?(\d+) ?m(?![a-df-vx-z])(?: ?([\d.]+) ?s(?![a-df-vx-z]))?/g, (_, d, m, s) =>
      s ? `${d}°${m}'${s}"` : `${d}°${m}'`,
    )
    .replace(/(\d) ?(?:[°º˚⁰*^]|deg(?:ree)?s?(?![a-z])\.?|d(?=[ \dew]|$)(?![a-z]{2}))/g, '$1°')
    .replace(/(\d) ?min(?:ute)?s?(?![a-z])\.?/g, "$1'")
    .replace(/(\d) ?sec(?:ond)?s?(?![a-z])\.?/g, '$1"')
    .replace(/°(?:,| and|, and) ?(\d{1,2}(?:\.\d+)?'(?=,? ?(?:and )?(?:[\d.]+"|[ew])))/g, '°$1')
    .replace(/(° ?\d{1,2}')(?:,| and|, and) ?([\d.]+")/g, '$1$2');

/** Converts a match of `ANGLE` to degrees. Returns null if its minutes or seconds are invalid. */
export function convertAngle(angle: string): number | null {
  const parts = (angle.match(/[\d.]+/g) ?? []).map(Number);
  const [degrees, minutes = 0, seconds = 0] = parts;
  const isValid = parts.slice(0, -1).every(Number.isInteger) && minutes < 60 && seconds <= 60;
  return isValid && degrees <= 360 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** Converts a match of `QUADRANT_BEARING` to an azimuth. Returns null if its angle is invalid. */
export function convertQuadrantBearing([, northSouth, angle, eastWest]: string[]): number | null {
  const degrees = convertAngle(angle);
  if (degrees === null || degrees > 90) return null;
  const isEast = eastWest.startsWith('e');
  if (northSouth === 'n') return isEast ? degrees : (360 - degrees) % 360;
  return isEast ? 180 - degrees : 180 + degrees;
}

export interface TypedAngle {
  degrees: number;
  /** True for text such as "N 30 E". `degrees` is then its azimuth. */
  isQuadrantBearing: boolean;
}

/** Reads a field that holds one angle or one quadrant bearing. */
export function parseBearing(text: string): Parsed<TypedAngle> {
  if (text.trim() === '') return { ok: false, reason: 'Enter an angle' };
  const tidied = text.length > LONGEST_ENTRY ? '' : tidyTyping(text);
  const entry = normalizeAngles(tidied.replace(/(\d),(\d)/g, '$1.$2'));
  const bearing = WHOLE_BEARING.exec(entry);
  const angle = WHOLE_ANGLE.test(entry) ? convertAngle(entry) : null;
  const degrees = bearing ? convertQuadrantBearing(bearing) : angle;
  return degrees === null
    ? { ok: false, reason: 'Enter degrees up to 360, such as 45 or 30°15′' }
    : { ok: true, value: { degrees, isQuadrantBearing: bearing !== null } };
}
