import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { ANGLE, convertAngle } from '@/core/parsing/parseBearing';
import type { Parsed } from '@/types/units.types';

import type { BearingTerm, DistanceTerm, Term } from './findTerms';
import { formatAngle, formatBearing, wrapDegrees } from './formatBearing';
import type { CallTerms, CourseReading } from './readLine';

export const CENTRAL_ANGLE = new RegExp(
  `(?:\\b(?:central angle|delta angle|delta|through an angle|included angle)|[δ∆]|\\bd(?= ?=))(?: of| is)?[ :=]{0,3}(${ANGLE})`,
);
/** A stated chord may differ this much from the computed one, as a share, before a warning. */
const CHORD_TOLERANCE = 0.005;
/** In degrees. */
const TANGENCY_TOLERANCE = 1;

const COMPASS_AZIMUTHS: Record<string, number> = {
  north: 0,
  northeast: 45,
  east: 90,
  southeast: 135,
  south: 180,
  southwest: 225,
  west: 270,
  northwest: 315,
};
const CONCAVE =
  /\bconcave,? (?:to(?:wards?)? the )?((?:north|south)-?(?:east|west)|north|south|east|west)/;
const TURN =
  /\b(?:to the|curve|curving|arc),? (left|right)\b(?![- ]of)|\b((?:counter|anti)-? ?)?clockwise\b/;

const LABELS = {
  radius: /\b(?:radius|radial|cent(?:er|re)(?! ?line)|rad|r)\b/g,
  chord: /\b(?:chord|ch|cb|cd|lc|c)\b/g,
  tangent: /(?<!non[- ])\b(?:tangent(?! curve)|t)\b/g,
  arc: /\b(?:arc|curve|l)\b|\ba(?= ?=)/g,
};
type Label = keyof typeof LABELS;

/** Returns what a term measures, from the last label since the previous distance. */
function getLabel({ before, after }: Term): Label | null {
  if (/^[ -]radius\b(?! ?(?:of|=|:|\d))/.test(after)) return 'radius';
  const context = before.split(/\d/).at(-1) ?? '';
  const matches = Object.entries(LABELS).flatMap(([label, pattern]) =>
    [...context.matchAll(pattern)].map(({ index }) => ({ label: label as Label, index })),
  );
  matches.sort((a, b) => a.index - b.index);
  // In "the chord of said curve bears", the curve is not what is measured.
  const isPossessive = /\bof (?:said|the|which|this) (?:curve|arc)\b[^,;]*(?:@,?[^,;]*)?$/.test(
    context,
  );
  return matches.at(isPossessive && matches.length > 1 ? -2 : -1)?.label ?? null;
}

type Lengths = Partial<Record<Label, DistanceTerm>>;

function labelDistances(distances: DistanceTerm[]): Lengths {
  const lengths: Lengths = {};
  const usable = distances.filter(
    ({ unit, before }) =>
      unit !== 'inches' &&
      (unit !== null || /(?:[=:@,]|\b(?:of|radius|arc|chord|length)) ?$/.test(before)),
  );
  for (const distance of usable) {
    const label = getLabel(distance);
    if (label) lengths[label] ??= distance;
  }
  lengths.arc ??= usable.find((distance) => distance.unit !== null && !getLabel(distance));
  return lengths;
}

/** Returns the unsigned central angle in degrees, or NaN if the call does not determine it. */
function computeCentralAngle(masked: string, { radius, arc, chord }: Lengths): number {
  const stated = CENTRAL_ANGLE.exec(masked);
  if (stated) return convertAngle(stated[1]) ?? NaN;
  if (!radius) return NaN;
  if (arc) return arc.metres / radius.metres / RADIANS_PER_DEGREE;
  return chord ? (2 * Math.asin(chord.metres / radius.metres / 2)) / RADIANS_PER_DEGREE : NaN;
}

/** Returns 1 for a curve to the right, -1 for one to the left, and 0 if the call does not say. */
function findTurnSign(masked: string, heading: number | null): number {
  const turn = TURN.exec(masked);
  if (turn) return turn[1] === 'left' || turn[2] ? -1 : 1;
  const concave = CONCAVE.exec(masked);
  if (!concave || heading === null) return 0;
  const offset = wrapDegrees(COMPASS_AZIMUTHS[concave[1].replace('-', '')] - heading);
  return Math.abs(offset) % 180 === 0 ? 0 : Math.sign(offset);
}

/** Returns the azimuth from a curve's start to its centre. A radial line may run either way. */
function getCentreAzimuth(masked: string, { azimuth, before }: BearingTerm): number | null {
  if (azimuth === null) return null;
  const concave = CONCAVE.exec(masked);
  if (concave) {
    const offset = wrapDegrees(COMPASS_AZIMUTHS[concave[1].replace('-', '')] - azimuth);
    return Math.abs(offset) < 90 ? azimuth : azimuth + 180;
  }
  return /\b(?:radius point|cent(?:er|re))\b/.test(before) ? azimuth : null;
}

/** Returns the azimuth of a word such as "northeasterly" that starts a call. */
function findGeneralHeading(masked: string): number | null {
  const word = /^(?:[a-z]+ )?((?:north|south)?(?:east|west)?)(?:er|ward)ly\b/.exec(masked);
  return word ? (COMPASS_AZIMUTHS[word[1]] ?? null) : null;
}

/** Returns the chord's azimuth and the sign of the turn. */
function orientCurve(
  { masked, bearings }: CallTerms,
  centralAngle: number,
  previousAzimuth: number | null,
): Parsed<{ azimuth: number; sign: number }> {
  const findBearing = (...labels: (Label | null)[]): BearingTerm | undefined =>
    bearings.find((bearing) => labels.includes(getLabel(bearing)));
  const chordAzimuth = (findBearing('chord') ?? findBearing('arc', null))?.azimuth ?? null;
  const radial = findBearing('radius');
  const centreAzimuth = radial ? getCentreAzimuth(masked, radial) : null;
  const isTangent = !/\b(?:non-? ?|not )tangent/.test(masked);
  const tangentAzimuth = findBearing('tangent')?.azimuth ?? (isTangent ? previousAzimuth : null);

  let sign = findTurnSign(masked, chordAzimuth ?? tangentAzimuth ?? findGeneralHeading(masked));
  if (sign === 0 && chordAzimuth !== null && tangentAzimuth !== null) {
    const deflection = wrapDegrees(chordAzimuth - tangentAzimuth);
    const fitsTangent = Math.abs(Math.abs(deflection) - centralAngle / 2) <= TANGENCY_TOLERANCE;
    if (fitsTangent) sign = Math.sign(deflection);
  }
  if (sign === 0)
    return { ok: false, reason: 'It needs “curve to the left” or “curve to the right”.' };
  if (chordAzimuth !== null) return { ok: true, value: { azimuth: chordAzimuth, sign } };

  const startAzimuth = centreAzimuth === null ? tangentAzimuth : centreAzimuth - sign * 90;
  return startAzimuth === null
    ? { ok: false, reason: 'The curve needs a chord bearing.' }
    : { ok: true, value: { azimuth: startAzimuth + (sign * centralAngle) / 2, sign } };
}

/** `previousAzimuth` is the direction in which the previous call ends. */
export function readCurve(terms: CallTerms, previousAzimuth: number | null): Parsed<CourseReading> {
  if (terms.bearings.some(({ azimuth }) => azimuth === null)) {
    return { ok: false, reason: 'Its degrees, minutes or seconds are out of range.' };
  }
  const lengths = labelDistances(terms.distances);
  const { radius, arc, chord } = lengths;
  const centralAngle = computeCentralAngle(terms.masked, lengths);
  const radians = centralAngle * RADIANS_PER_DEGREE;
  const radiusMetres = radius?.metres ?? (arc?.metres ?? NaN) / radians;
  const computedChord = 2 * radiusMetres * Math.sin(radians / 2);
  const chordMetres = chord?.metres ?? computedChord;
  if (!(centralAngle > 0 && centralAngle < 360 && chordMetres > 0)) {
    return { ok: false, reason: 'The curve needs a radius, and an arc or a chord that fits it.' };
  }
  const orientation = orientCurve(terms, centralAngle, previousAzimuth);
  if (!orientation.ok) return orientation;

  const { azimuth, sign } = orientation.value;
  const parts = [
    `Curve ${sign > 0 ? 'right' : 'left'} through ${formatAngle(centralAngle)}`,
    radius && `radius ${radius.reading}`,
    arc && `arc ${arc.reading}`,
    `chord ${formatBearing(azimuth)}${chord ? ` ${chord.reading}` : ''}`,
  ];
  const isInconsistent = [
    computedChord / chordMetres,
    (radiusMetres * radians) / (arc?.metres ?? NaN),
  ].some((ratio) => Math.abs(ratio - 1) > CHORD_TOLERANCE);
  return {
    ok: true,
    value: {
      course: { azimuth, chord: chordMetres, delta: sign * centralAngle },
      text: parts.filter(Boolean).join(', '),
      usedTerms: [...terms.bearings, radius, arc, chord],
      warning: isInconsistent ? 'Its radius, angle, arc and chord don’t agree.' : undefined,
    },
  };
}
