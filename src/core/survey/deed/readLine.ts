import type { Course } from '@/types/survey.types';
import type { Parsed } from '@/types/units.types';

import type { BearingTerm, DistanceTerm, Term } from './findTerms';
import { formatBearing } from './formatBearing';

/** The terms of one call. `masked` is its text with the bearings replaced by "@". */
export interface CallTerms {
  masked: string;
  bearings: BearingTerm[];
  distances: DistanceTerm[];
}

export interface CourseReading {
  course: Course;
  text: string;
  usedTerms: (Term | undefined)[];
  warning?: string;
}

const TOTAL_BEFORE = /\b(?:in all|total|overall)\b[a-z, ]{0,30}$/;
const TOTAL_AFTER = /^,? in all\b(?![a-z, ]{0,30}\d)/;
/** A distance to a marker on the way, or the size of something beside the line. */
const INCIDENTAL_BEFORE =
  /\b(?:pass(?:ing|es)?|crossing)\b(?! (?:through|thru|along))[^,;]*$|\bat (?:a distance of )?$|\bwidth of $/;
const INCIDENTAL_AFTER =
  /^\.?[ -](?:wide|in width|right[- ]of[- ]way|r\/w|strip|easement|alley|road|street|distant|(?:north|south)?(?:east|west)?(?:erly)? (?:of|from))\b/;
const BARE_BEFORE = /(?:@[ ,;:.=-]*|\b(?:distance|dist|length)\.?(?: of)?[ :=]*)$/;
const BARE_AFTER = /^(?:$|[,;]|\.(?!\d)| (?:to|along|and|with)\b)/;

export const isDistance = ({ unit, before, after }: DistanceTerm): boolean =>
  unit === null ? BARE_BEFORE.test(before) && BARE_AFTER.test(after) : unit !== 'inches';

function chooseDistance({
  masked,
  bearings: [bearing],
  distances,
}: CallTerms): Parsed<DistanceTerm> {
  const candidates = distances.filter(isDistance);
  const total = candidates.find(
    ({ before, after }) => TOTAL_BEFORE.test(before) || TOTAL_AFTER.test(after),
  );
  if (total) return { ok: true, value: total };

  const [first, second] = candidates.filter(
    ({ before, after }) => !INCIDENTAL_BEFORE.test(before) && !INCIDENTAL_AFTER.test(after),
  );
  if (!first)
    return { ok: false, reason: 'It has no distance in feet, metres, chains, rods or links.' };
  // What follows "to" describes the end of the line.
  const isAmbiguous =
    second &&
    (second.index < bearing.index ||
      !/\b(?:to|from)\b/.test(masked.slice(first.index, second.index)));
  return isAmbiguous
    ? { ok: false, reason: `It has two distances, ${first.reading} and ${second.reading}.` }
    : { ok: true, value: first };
}

export function readLine(terms: CallTerms): Parsed<CourseReading> {
  const [bearing] = terms.bearings;
  if (!bearing) return { ok: false, reason: 'It has no bearing, such as N 30°15′ E.' };
  if (bearing.azimuth === null)
    return { ok: false, reason: 'Its degrees, minutes or seconds are out of range.' };
  const distance = chooseDistance(terms);
  if (!distance.ok) return distance;

  const { index, metres, reading } = distance.value;
  const between = terms.masked.slice(bearing.index + bearing.text.length, index);
  // As in "North 45 Eest 100 feet", which is not due north.
  if (/^\W*\d|°|@/.test(between) && !TOTAL_BEFORE.test(distance.value.before)) {
    return { ok: false, reason: 'Its bearing is not complete.' };
  }
  if (metres === 0) return { ok: false, reason: 'Its distance is 0.' };
  return {
    ok: true,
    value: {
      course: { azimuth: bearing.azimuth, chord: metres, delta: 0 },
      text: `${formatBearing(bearing.azimuth)}, ${reading}`,
      usedTerms: [bearing, distance.value],
    },
  };
}
