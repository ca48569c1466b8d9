import { tidyTyping } from '@/core/parsing/numeral';
import type { Paper, PrintedScale } from '@/types/scale.types';

import { getPaperByName, PAPER_PATTERN } from './papers';
import { parsePrintedScale } from './parsePrintedScale';

// Every pattern here applies to the output of `tidyTyping`.

/** What the words beside a ratio say that it belongs to. `other` is a slope, a mix or the like. */
export type NoteKind = 'inset' | 'scale' | 'view' | 'other';

/** A ratio or an equation in a line of text. */
export interface ScaleNote extends PrintedScale {
  text: string;
  context: string;
  kind: NoteKind | undefined;
  paper: Paper | undefined;
  /** It restates the previous note for other paper, as in 1:50 (1:100 @ A3). */
  isRestatement: boolean;
}

/** Characters on each side of a note that are searched for keywords. */
const CONTEXT_LENGTH = 40;

const KEYWORDS: Record<NoteKind, string> = {
  inset: String.raw`key ?(?:plan|map)|loca(?:tion|lity) (?:plan|map)|locator|vicinity(?: map)?|inset|übersicht\w*|situatie`,
  scale: String.raw`scales?|e?scala|schaal|skala|[eé]ch(?:elles?)?|ma(?:ß|ss?)stab|mst|målestokk?|mittakaava|měřítko`,
  view: String.raw`\w*plans?|sections?|elevations?|details?|layout|grundriss|schnitt|ansicht|coupe|plattegrond|doorsnede|planta|pianta`,
  other: String.raw`\w*falls?|slop(?:e[sd]?|ing)|rampe?s?|grad(?:e[sd]?|ients?)|pitch(?:ed)?|batter|camber|incline|taper(?:ed)?|steeper|flatter|laid|drains?|pipes?|sewer|gutter|u?pvc|dia|min(?:imum)?|max(?:imum)?|mix|mortar|ratio|flood|years?|yr|gefälle|\w*neigung|pente|afschot|helling\w*|pendiente|pendenza`,
};
const KINDS = Object.keys(KEYWORDS) as NoteKind[];
const KEYWORD = new RegExp(
  `(?<![a-zß-ÿ])(?:${KINDS.map((kind) => `(${KEYWORDS[kind]})`).join('|')})(?![a-zß-ÿ])`,
  'g',
);
export const NOT_TO_SCALE =
  /\bnot (?:drawn )?to scale|\bn\.? ?t\.? ?s\b|\bno scale|scale ?:? ?(?:none|n\/a)\b|ohne ma(?:ß|ss)stab|sans [eé]chelle|niet op schaal|sin escala|fuori scala/;

/** 1 1/2" is the only mixed number in use. Any other leading digit is the drawing's own number. */
const PAPER_SIDE = String.raw`(?:1[ -]1/2|\d{1,2}/\d{1,3}|\d{0,2}\.\d{1,5}|\d{1,2}) ?(?:"|(?:inch(?:es)?|in|cm|mm)\b)`;
const REAL_SIDE = String.raw`\d(?:[\d.,]{0,8}| \d{3}) ?(?:'(?: ?-? ?\d{1,2}")?|(?:feet|foot|ft|yards?|yds?|miles?|mi|km|m|(?:kilo)?met(?:er|re)s?)\b)`;
const EQUALS = String.raw`\.? ?(?:=|:|equals?(?: to)?|represents?|to) ?`;
const EQUATION = String.raw`(?<![\w/]|\d[.,])(?:${PAPER_SIDE}${EQUALS}${REAL_SIDE}|${REAL_SIDE}${EQUALS}${PAPER_SIDE})`;
/** Not part of a longer number, a date or a time of day, and not a fraction of an inch. */
const RATIO = String.raw`(?<!\d[.,:]?)(?:1 ?[:/] ?[1-9]\d{0,6}(?:[.,]\d{3}| [05]00)*|1 ?: ?\d{1,2}[.,]5|(?:2|4|5|10|20) ?: ?1)(?![\d:"]|[.,]\d(?! ?:)|/\d(?! ?:)| ?(?:[ap]\.?m|in|inch)\b)`;
const NOTE = new RegExp(`(${EQUATION})|${RATIO}`, 'g');
/** Forms that usually mean something else: a fraction, a range of sizes or a side slope. */
const AMBIGUOUS_FORM = /^1\/[\d., ]+$|\D(?<!equals?) to |["'a-z] ?:|^(?!1 ?:)\d+ ?:/;
const LIST_SEPARATOR = new RegExp(`^(?:[ ,;/&+@()-]|and|at|${PAPER_PATTERN})*$`);
const PAPER_AFTER = new RegExp(
  String.raw`^ ?(?:[(\[] ?|[(\[]?(?:(?:when|if) )?(?:printed |plotted )?(?:@|at|on|bei|auf|im|op|sur|en) ?(?:an? )?)(${PAPER_PATTERN})`,
);
const PAPER_BEFORE = new RegExp(
  String.raw`(?:(?:@|\bat |\() ?(${PAPER_PATTERN})\)?[ :=-]*|\b(${PAPER_PATTERN}) ?[:=] ?)$`,
);

const findKeywords = (text: string): NoteKind[] =>
  [...text.matchAll(KEYWORD)].map(([, ...groups]) => KINDS[groups.findIndex(Boolean)]);

/** The nearest keyword decides, so "Ramp detail 1:20" is a view and "Plan: ramp 1:20" is not. */
export function classifyWords(before: string, after = ''): NoteKind | undefined {
  const preceding = findKeywords(before);
  const kind = preceding.at(-1) ?? findKeywords(after)[0];
  return kind !== 'other' && preceding.includes('inset') ? 'inset' : kind;
}

function findPaper(pattern: RegExp, text: string): Paper | undefined {
  const name = pattern.exec(text)?.slice(1).find(Boolean);
  return name ? getPaperByName(name) : undefined;
}

export function findScaleNotes(line: string): ScaleNote[] {
  const tidied = tidyTyping(line);
  const matches = [...tidied.matchAll(NOTE)];
  const notes: ScaleNote[] = [];
  let previousEnd = 0;
  for (const [matchIndex, { 0: written, 1: equation, index: start }] of matches.entries()) {
    const end = start + written.length;
    const nextStart = matches[matchIndex + 1]?.index ?? tidied.length;
    const before = tidied.slice(Math.max(previousEnd, start - CONTEXT_LENGTH), start);
    const after = tidied.slice(end, Math.min(nextStart, end + CONTEXT_LENGTH));
    previousEnd = end;

    const previous = LIST_SEPARATOR.test(before) ? notes.at(-1) : undefined;
    // Pipes are labelled as "100Ø @ 1:40".
    const kind =
      previous?.kind ?? classifyWords(before, after) ?? (/@ ?$/.test(before) ? 'other' : undefined);
    const parsed = parsePrintedScale(written, '.');
    if (!parsed.ok || (kind !== 'scale' && AMBIGUOUS_FORM.test(written))) continue;

    const ownPrefix = matchIndex === 0 ? before : before.replace(PAPER_AFTER, '');
    notes.push({
      ...parsed.value,
      text: equation ?? formatRatio(parsed.value.ratio),
      context: line.length <= 2 * CONTEXT_LENGTH ? line.trim() : `…${before}${written}${after}…`,
      kind,
      paper: findPaper(PAPER_AFTER, after) ?? findPaper(PAPER_BEFORE, ownPrefix),
      isRestatement: previous !== undefined && before.trim() === '(',
    });
  }
  return notes;
}

/** At most two decimals, because `parsePrintedScale` reads three as a group of thousands. */
export const formatRatio = (ratio: number): string =>
  ratio >= 1 ? `1:${Number(ratio.toFixed(2))}` : `${Number((1 / ratio).toFixed(2))}:1`;
