import { normalizeAngles } from '@/core/parsing/parseBearing';

import { findQuadrantBearings, QUANTITY, type Term } from './findTerms';

const THENCE = /\b(?:thence|then|thn?c)\b[,.:]?/;
const ENUMERATOR =
  /(?:^|(?<=[\n;:,] ?| and ))(?:\(?\d{1,3}\)|\d{1,3}\.(?= [a-z])|(?:line |l|c)\d{1,3}\b[,.:)]?) ?/g;
export const OPENING = /^\W*(?:.{0,200}[:.] )?(?:begin|commenc)/;
export const CURVE_WORD = /\b(?:curv(?:ed?|ing)|arc|radius)\b|\br ?=/;

const CALL_START = [
  String.raw`(?:due )?(?:north|south|east|west|[nsew])\b[ ,.]{0,2}(?:\d|along|a distance)`,
  String.raw`[ns]\d`,
  String.raw`(?:north|south)?(?:east|west)?(?:er|ward)ly\b`,
  String.raw`(?:along|with|on) (?:a|an|the|said) (?:[a-z-]+ ){0,4}curve`,
  String.raw`curve\b`,
  String.raw`az(?:imuth)?\b`,
  String.raw`[\d.]+°`,
].join('|');
const CLAUSE_BREAK = new RegExp(
  `; ?(?:and )?(?=${CALL_START})|(?=\\b(?:begin(?:ning)?|commenc(?:e|ing)) (?:at|for|on|in)\\b)(?<!(?:of|the) )`,
);
/** Words that make the next bearing describe a marker or a curve, and not a side. */
const REFERENCE_BEFORE =
  /\b(?:which|whence|bears?|bearings?|being|lies|lying|is|witness|chord|cb|ch|radial|tangent(?! to))\b[^;]{0,40}$/;
const REFERENCE_AFTER = new RegExp(
  `^[^;\\d]{0,20}(?:${QUANTITY}[^;\\d]{0,16})?\\b(?:there)?from\\b(?! which)`,
);
const LINE_WITH_CALL = new RegExp(`^(?:${CALL_START})`);

export const isReferenceBearing = ({ before, after }: Term): boolean =>
  REFERENCE_BEFORE.test(before.split(new RegExp(`${QUANTITY}`)).at(-1) ?? '') ||
  REFERENCE_AFTER.test(after.split(' to ')[0]);

/** Splits a clause that lists several courses before each later bearing. */
function splitCourses(clause: string): string[] {
  const hasDistance = new RegExp(QUANTITY);
  const bearings = findQuadrantBearings(clause);
  const starts = bearings
    .filter((bearing, position) => {
      if (isReferenceBearing(bearing)) return false;
      // The first bearing starts a course only if a complete call precedes it.
      const opening = clause.slice(0, bearing.index);
      return (
        position > 0 ||
        (LINE_WITH_CALL.test(opening) && !CURVE_WORD.test(opening) && hasDistance.test(opening))
      );
    })
    .map(({ index }) => index);
  return [0, ...starts].map((start, position) => clause.slice(start, starts[position]));
}

export interface Clause {
  source: string;
  /** True if "thence" came before it, so that it must be a call. */
  isRequired: boolean;
}

/** Splits a normalised deed into its calls and the text between them. */
export function splitCalls(deed: string): Clause[] {
  const text = deed.replace(ENUMERATOR, '');
  // In prose a line break is only wrapping, and may fall inside a bearing.
  const unwrapped = THENCE.test(text) ? normalizeAngles(text.replaceAll('\n', ' ')) : text;
  // Brackets hold record values and remarks. They are masked so that no call starts inside them.
  const brackets: string[] = [];
  const masked = unwrapped.replace(/\([^()\n]{0,300}\)/g, (bracket) =>
    THENCE.test(bracket) ? bracket : `(~${brackets.push(bracket) - 1})`,
  );
  return masked.split(THENCE).flatMap((section, sectionIndex) =>
    section
      .split('\n')
      .flatMap((line) => line.split(CLAUSE_BREAK))
      .flatMap((clause) => splitCourses(clause.trim()))
      .map((source, position) => ({
        source: source
          .replace(/\(~(\d+)\)/g, (match, index) => brackets[Number(index)] ?? match)
          .trim(),
        isRequired: sectionIndex > 0 && position === 0,
      }))
      .filter(({ source }) => source !== ''),
  );
}
