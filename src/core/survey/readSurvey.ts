import { LIMITS } from '@/constants/limits';
import { counted } from '@/core/exchange/wording';
import type { Survey, SurveyOptions } from '@/types/survey.types';

import { readDeed } from './deed/readDeed';
import { readSiteGrid } from './readSiteGrid';

/** The distance from the first corner, in metres. The grid reaches twice as far. */
const MAX_EXTENT = 500_000;

/** Text that matches none of these is read as a table of points. */
const DEED_MARKERS = [
  /thence|azimuth|bearing|\baz\b|\d ?(?:[°º˚]|deg)/i,
  /\b(?:n|s|north|south)[.,;\t -]{0,3}\d[\d.,;\t '"dms*:-]{0,20}(?:e|w|east|west)(?![a-z])/i,
  /(?:^|;) ?(?:due )?(?:north|south|east|west|[nsew])[ ,]{1,3}[\d.]{1,12} ?[a-z'.]{0,8}(?:$|;)/im,
  /^\d{1,3}-\d\d-\d\d[ ,;\t]{1,3}[\d.]{1,12} ?[a-z']{0,8}$/im,
];

/** Reads a deed's calls or a site grid's points. Bad input gives a `problem`. */
export function readSurvey(text: string, options: SurveyOptions): Survey {
  if (text.length > LIMITS.surveyCharacters) {
    const problem = `It has more than ${counted(LIMITS.surveyCharacters, 'character')}`;
    return {
      kind: 'deed',
      rows: [],
      outline: null,
      problem,
      choices: {},
      parcelCount: 0,
      isMetric: false,
    };
  }
  const isDeed = DEED_MARKERS.some((marker) => marker.test(text));
  const survey = isDeed ? readDeed(text, options) : readSiteGrid(text, options);
  if (!survey.outline) return survey;

  const { corners } = survey.outline;
  if (corners.length < 3)
    return { ...survey, outline: null, problem: 'A shape needs at least 3 corners' };
  const isInRange = corners.every(({ x, y }) => Math.hypot(x, y) <= MAX_EXTENT);
  return isInRange
    ? survey
    : { ...survey, outline: null, problem: `It is more than ${MAX_EXTENT / 1000} km across` };
}
