export type Axis = 'lat' | 'lng';

export interface Angle {
  degrees: number;
  /** Known where a compass letter or a label came with the number. */
  axis: Axis | null;
}

/** Far above any real spelling, and what keeps the patterns below quick. */
const LONGEST_TEXT = 200;

const LABEL = String.raw`(?:(LAT(?:ITUDE)?|LON(?:G(?:ITUDE)?)?|LNG)\.? ?[:=]? ?)?`;
const COMPASS = '(N(?:ORTH)?|S(?:OUTH)?|E(?:AST)?|W(?:EST)?)?';
const FRAME = new RegExp(String.raw`^${LABEL}${COMPASS} ?([+-])?([\d.].*?) ?${COMPASS}$`);

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const DECIMAL = new RegExp(String.raw`^${NUMBER}(E[+-]?\d+)?$`);
const MARKED = new RegExp(`^${NUMBER} ?[°:D](?: ?${NUMBER}(?: ?[':](?: ?${NUMBER} ?"?)?)?)?$`);
const SPACED = new RegExp(`^${NUMBER}[ -]${NUMBER}(?:[ -]${NUMBER})?$`);

/** One spelling for the many that keyboards and web pages have for each mark. */
const plainly = (text: string): string =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .replace(/ ?DEG(?:REES)?/g, '°')
    .trim();

function sizeOf(body: string, hasCompass: boolean): number | null {
  if (DECIMAL.test(body)) return Number(body.replace(',', '.'));
  // Without a compass letter, "51 30" is as likely to be two angles as one.
  const match = MARKED.exec(body) ?? (hasCompass ? SPACED.exec(body) : null);
  if (!match) return null;
  const parts = match.slice(1).flatMap((part) => (part ? Number(part.replace(',', '.')) : []));
  const [degrees, minutes = 0, seconds = 0] = parts;
  const isSound = parts.slice(0, -1).every(Number.isInteger) && minutes < 60 && seconds <= 60;
  return isSound ? (degrees * 3600 + minutes * 60 + seconds) / 3600 : null;
}

function angleOf(plain: string): Angle | null {
  const match = FRAME.exec(plain.trim());
  if (!match) return null;
  const [, label, before, sign, body, after] = match;
  const compass = (before ?? after)?.[0];
  const isNegative = compass === 'S' || compass === 'W';
  if ((before && after) || (compass && sign && (sign === '-') !== isNegative)) return null;

  const byLabel = label ? (label.startsWith('LAT') ? 'lat' : 'lng') : null;
  const byCompass = compass ? ('NS'.includes(compass) ? 'lat' : 'lng') : null;
  const size = sizeOf(body, byCompass !== null);
  if (size === null || size === Infinity || (byLabel && byCompass && byLabel !== byCompass)) {
    return null;
  }
  return { degrees: sign === '-' || isNegative ? 0 - size : size, axis: byLabel ?? byCompass };
}

// Long lists are nearly always spelt like this, and skip the slower patterns.
const PLAIN_NUMBER = /^-?\d{1,9}(?:\.\d+)?$/;
const PLAIN_PAIR = /^(-?\d+\.\d+)[,;\s] ?(-?\d+\.\d+)$/;

const bareAngle = (digits: string): Angle => ({ degrees: Number(digits), axis: null });

/** One latitude or longitude, in decimal degrees or with minutes and seconds. Any size passes. */
export function readAngle(text: string): Angle | null {
  if (PLAIN_NUMBER.test(text)) return bareAngle(text);
  return text.length > LONGEST_TEXT ? null : angleOf(plainly(text));
}

/** What may part two angles, the surest first. The last is for "51.5N0.12W". */
const SEPARATORS = [/[;/|]/g, / ?, | ,/g, / /g, /,/g, /(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW])/g];

const countNumbers = (text: string): number => text.split(/[\d.,]*\d(?:E[+-]?\d+)?/).length;

/** Keeps a row number or a height from being taken for degrees or decimals: "1 51.5N 0.1W". */
function areSpeltAlike(first: string, second: string): boolean {
  const both = `${first} ${second}`;
  if (/\.\d/.test(both) && /,\d/.test(both)) return false;
  return /°.*°/.test(both) || countNumbers(first) === countNumbers(second);
}

/** Two angles in the order written. Null if the text is anything else, or can be read two ways. */
export function readAnglePair(text: string): [Angle, Angle] | null {
  if (text.length > LONGEST_TEXT) return null;
  const usual = PLAIN_PAIR.exec(text);
  if (usual) return [bareAngle(usual[1]), bareAngle(usual[2])];
  const plain = plainly(text).replace(/^(?:GEO:|[([{@ ])+|[)\]},;. ]+$/g, '');
  for (const separator of SEPARATORS) {
    const readings: [Angle, Angle][] = [];
    for (const { index, 0: gap } of plain.matchAll(separator)) {
      const [left, right] = [plain.slice(0, index), plain.slice(index + gap.length)];
      const first = angleOf(left);
      const second = first && angleOf(right);
      if (first && second && areSpeltAlike(left, right)) readings.push([first, second]);
    }
    if (readings.length > 0) return readings.length === 1 ? readings[0] : null;
  }
  return null;
}
