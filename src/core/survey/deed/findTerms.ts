import {
  ANGLE,
  convertAngle,
  convertQuadrantBearing,
  QUADRANT_BEARING,
} from '@/core/parsing/parseBearing';

import { DISTANCE_UNITS } from '../surveyUnits';

/** A value in a normalised call, with the text around it. */
export interface Term {
  text: string;
  index: number;
  before: string;
  after: string;
}

/** `azimuth` is null if the bearing is out of range. */
export type BearingTerm = Term & { azimuth: number | null };

export interface DistanceTerm extends Term {
  metres: number;
  /** Null for a number without a unit. */
  unit: string | null;
  /** With its unit's full name. */
  reading: string;
}

const CONTEXT_LENGTH = 80;
const NUMBER = String.raw`(?:\d+(?:\.\d+)?|\.\d+)`;
const UNIT_PATTERNS = Object.values(DISTANCE_UNITS).map(({ pattern }) => pattern);
const UNIT = `(?:${UNIT_PATTERNS.join('|')})(?![a-z])`;
export const QUANTITY = `${NUMBER}[ -]?${UNIT}`;
const QUANTITY_PARTS = new RegExp(`(${NUMBER})(?:[ -]?(${UNIT}))?`, 'g');
const UNIT_MATCHERS = Object.entries(DISTANCE_UNITS).map(([name, { pattern }]) => ({
  name,
  matcher: new RegExp(`^(?:${pattern})$`),
}));

const CARDINAL_AZIMUTHS: Record<string, number> = { n: 0, e: 90, s: 180, w: 270 };
const CARDINAL = String.raw`(north|south|east|west|[nsew])(?![a-z-])`;
const FILLER = '(?:(?:and|run|runs|running|go|continue|continuing|proceed|due|true),? )*';
/**
 * "East" is a bearing at the start of a call, after "due", or set off beside the distance. In
 * "along Kings Road East 50 feet" it is part of a name.
 */
const CARDINAL_BEARINGS = [
  `^${FILLER}${CARDINAL}(?! (?:line|side|of|corner|boundary|east|west)\\b)`,
  `\\bdue ${CARDINAL}`,
  `(?:^|, )(north|south|east|west)(?=,? (?:a distance of )?${QUANTITY})`,
  `(?<=${UNIT}\\.?,? )${CARDINAL}(?=$|[,.;]| to | along )`,
].map((pattern) => new RegExp(pattern));
const AZIMUTH_BEARINGS = [
  `\\b(?:azimuth|az|bearing|brg|heading)\\.?(?: of)?[ :=]{0,3}(${ANGLE})(?![\\d.]*(?: ?${UNIT}|\\d|\\.\\d|$))`,
  `^${FILLER}(?=\\d{1,3}(?:\\.\\d+)?°|\\d+-\\d+-\\d)(${ANGLE})(?![\\d.]*(?: ?${UNIT}|\\d|\\.\\d|$))`,
].map((pattern) => new RegExp(pattern));

function createTerm(source: string, index: number, length: number): Term {
  const end = index + length;
  return {
    text: source.slice(index, end),
    index,
    before: source.slice(Math.max(0, index - CONTEXT_LENGTH), index),
    after: source.slice(end, end + CONTEXT_LENGTH),
  };
}

export const findQuadrantBearings = (source: string): BearingTerm[] =>
  [...source.matchAll(new RegExp(QUADRANT_BEARING, 'g'))].map((match) => ({
    ...createTerm(source, match.index, match[0].length),
    azimuth: convertQuadrantBearing(match),
  }));

/** Returns the quadrant bearings of `source`, with any azimuth or compass point before them. */
export function findBearings(source: string): BearingTerm[] {
  const quadrantBearings = findQuadrantBearings(source);
  const opening = source.slice(0, quadrantBearings.at(0)?.index);
  for (const pattern of [...AZIMUTH_BEARINGS, ...CARDINAL_BEARINGS]) {
    const match = pattern.exec(opening);
    if (!match) continue;
    const azimuth = CARDINAL_AZIMUTHS[match[1][0]] ?? convertAngle(match[1]);
    return [{ ...createTerm(source, match.index, match[0].length), azimuth }, ...quadrantBearings];
  }
  return quadrantBearings;
}

/** Replaces each character of `terms` with "@", so that their numbers are not read again. */
export const maskTerms = (source: string, terms: readonly Pick<Term, 'text' | 'index'>[]): string =>
  terms.reduce(
    (masked, { text, index }) =>
      masked.slice(0, index) + '@'.repeat(text.length) + masked.slice(index + text.length),
    source,
  );

/** Returns every number in `source`. "10 chains and 50 links" is one term. */
export function findDistances(source: string, defaultUnit: string): DistanceTerm[] {
  const terms: DistanceTerm[] = [];
  let lastUnitSize = 0;
  for (const match of source.matchAll(QUANTITY_PARTS)) {
    const [text, number, spelling = ''] = match;
    const unit = UNIT_MATCHERS.find(({ matcher }) => matcher.test(spelling))?.name ?? null;
    const unitSize = DISTANCE_UNITS[unit ?? defaultUnit].metres;
    const metres = Number(number) * unitSize;
    const reading = `${number} ${unit ?? defaultUnit}`;

    const previous = terms.at(-1);
    const isContinuation =
      previous?.unit &&
      unit &&
      unitSize < lastUnitSize &&
      /^\.?,?(?: and | |-)?$/.test(
        source.slice(previous.index + previous.text.length, match.index),
      );
    lastUnitSize = unitSize;
    if (isContinuation) {
      terms[terms.length - 1] = {
        ...createTerm(source, previous.index, match.index + text.length - previous.index),
        metres: previous.metres + metres,
        unit: previous.unit,
        reading: `${previous.reading} ${reading}`,
      };
    } else terms.push({ ...createTerm(source, match.index, text.length), metres, unit, reading });
  }
  return terms;
}
