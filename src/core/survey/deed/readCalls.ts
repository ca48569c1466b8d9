import { quote } from '@/core/exchange/reading/ImportError';
import type { DeedCall, SurveyRow, SurveyUnit } from '@/types/survey.types';

import {
  findBearings,
  findDistances,
  findQuadrantBearings,
  maskTerms,
  QUANTITY,
} from './findTerms';
import { CENTRAL_ANGLE, readCurve } from './readCurve';
import { isDistance, readLine, type CallTerms, type CourseReading } from './readLine';
import { CURVE_WORD, isReferenceBearing, OPENING, type Clause } from './splitCalls';

const BRACKETS = /\([^()]{0,300}\)/g;
/** Where a call starts to describe the curve that the next call follows. */
const NEXT_CURVE =
  /\b(?:(?:beginning|point|start) of (?:an? |the )?(?:[\w.'-]+ ){0,4}curv|p\.? ?[rc]?\.? ?c\b\.? of|to an? (?:point (?:on|in) (?:the arc of )?an? )?(?:[a-z-]+ ){0,2}curve)/g;
/** Mentions of a curve in a straight call. */
const OTHER_CURVE = /\b(?:(?:tangent|radial)(?:ly)? (?:to|from)|leaving) (?:[a-z]+ ){1,3}curve\b/g;
const LINE_END = / to (?!the (?:left|right|north|south|east|west)(?:east|west)?\b(?![- ]of))/;
const MEASUREMENT = new RegExp(`°|${QUANTITY}|\\b(?:north|south|[ns])\\.? ?\\d`);
/** What is left of a misspelt call inside another one. */
const BROKEN_BEARING = /°|\b(?:north|south|[ns])\.? ?\d\S{0,12} ?(?:east|west|[ew])\b/;
const LIST_INTRODUCTION = /\bfollowing\b.{0,40}\b(?:courses?|calls?|bearings)\b|\bas follows\b|:$/;
const HEADING = /^(?:north|south|east|west)+(?:er|ward)ly\b/;
const QUOTED_LENGTH = 160;

function createUnusedCall(source: string, status: SurveyRow['status'], remark: string): DeedCall {
  const text = source.length > QUOTED_LENGTH ? `${source.slice(0, QUOTED_LENGTH)}…` : source;
  return { source, row: { status, text: `“${text}”`, remark }, course: null, units: [] };
}

function findCallTerms(text: string, unit: SurveyUnit): CallTerms {
  const bearings = findBearings(text);
  const masked = maskTerms(text, bearings);
  const withoutAngle = masked.replace(CENTRAL_ANGLE, (angle) => '#'.repeat(angle.length));
  return { masked, bearings, distances: findDistances(withoutAngle, unit) };
}

/** Splits a call's own text from its description of the next curve. */
function splitNextCurve(text: string): [own: string, nextCurve: string] {
  const start = [...text.matchAll(NEXT_CURVE)].find(
    ({ index }) => OPENING.test(text) || /\d/.test(text.slice(0, index)),
  )?.index;
  if (start === undefined) return [text, ''];
  const rest = text.slice(start);
  const unrelatedBearing = findQuadrantBearings(rest).find((term) => !isReferenceBearing(term));
  return unrelatedBearing ? [text, ''] : [text.slice(0, start), rest];
}

const isListIntroduction = (text: string): boolean =>
  LIST_INTRODUCTION.test(text) && !MEASUREMENT.test(text) && !text.includes('beginning');

const isCurveCall = (text: string): boolean =>
  CURVE_WORD.test(text.replace(OTHER_CURVE, '').split(LINE_END)[0]);

/** True if an opening such as "Beginning at a pin" only says where the start is. */
function isStartDescription(text: string, { bearings: [bearing] }: CallTerms): boolean {
  if (!OPENING.test(text)) return false;
  if (!bearing) return true;
  const isCourse = /\b(?:run|runs|running|go)\b/.test(bearing.before);
  return (
    !isCourse &&
    (isReferenceBearing(bearing) || /\b(?:from|of)\b/.test(bearing.after.split(' to ')[0]))
  );
}

function createCall(source: string, terms: CallTerms, reading: CourseReading): DeedCall {
  const { course, text, usedTerms, warning } = reading;
  const unusedTexts = [
    ...[...terms.bearings, ...terms.distances.filter(isDistance)]
      .filter((term) => !usedTerms.includes(term))
      .map((term) => term.text),
    ...(source.match(BRACKETS) ?? []).filter((bracket) => MEASUREMENT.test(bracket)),
  ];
  const unusedNote = unusedTexts.length > 0 && `Not used: ${unusedTexts.map(quote).join(', ')}.`;
  const remark = [warning, unusedNote].filter(Boolean).join(' ') || undefined;
  const units = terms.distances.filter((term) => usedTerms.includes(term)).map(({ unit }) => unit);
  return { source, row: { status: 'used', text, remark }, course, units };
}

/** Reads each clause. One that holds a bearing or a distance always gives a call, even if unused. */
export function readCalls(clauses: readonly Clause[], unit: SurveyUnit): DeedCall[] {
  let previousAzimuth: number | null = null;
  let curveDescription = '';

  function readClause({ source, isRequired }: Clause): DeedCall | null {
    const unbracketed = source.replace(BRACKETS, '').replace(/ +/g, ' ').trim();
    const [ownText, nextCurve] = splitNextCurve(unbracketed);
    const isCurve = !OPENING.test(ownText) && isCurveCall(ownText);
    const text = isCurve && curveDescription ? `${ownText}; ${curveDescription}` : ownText;
    curveDescription = nextCurve;

    const terms = findCallTerms(text, unit);
    if (!isRequired && isStartDescription(text, terms)) {
      return createUnusedCall(source, 'unused', 'Says where the calls start.');
    }
    const reading = isCurve ? readCurve(terms, previousAzimuth) : readLine(terms);
    if (!reading.ok) {
      if (isListIntroduction(unbracketed)) return null;
      const hasValues = (isCurve || terms.bearings.length > 0) && /\d/.test(text);
      const isCall = isRequired || hasValues || MEASUREMENT.test(source) || HEADING.test(text);
      return isCall ? createUnusedCall(source, 'unreadable', reading.reason) : null;
    }
    if (BROKEN_BEARING.test(terms.masked.replace(new RegExp(CENTRAL_ANGLE, 'g'), ''))) {
      return createUnusedCall(source, 'unreadable', 'It has an angle that is not a full bearing.');
    }
    const { azimuth, delta } = reading.value.course;
    previousAzimuth = azimuth + delta / 2;
    return createCall(source, terms, reading.value);
  }

  return clauses.flatMap((clause, index) => {
    const call = readClause(clause);
    if (call) return call;
    // Text between the calls is listed, in case it was meant as one.
    const isBetweenCalls = previousAzimuth !== null && index < clauses.length - 1;
    const isListed =
      (isBetweenCalls || /\d/.test(clause.source)) && !isListIntroduction(clause.source);
    return isListed ? createUnusedCall(clause.source, 'unused', 'Not a call.') : [];
  });
}
