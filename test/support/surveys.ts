import { measureSheet } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import { addSurveyOutline } from '@/core/survey/gridEdits';
import { readSurvey } from '@/core/survey/readSurvey';
import type { SurveyChoices } from '@/types/survey.types';

import { countingIds } from './baseServices';
import { createGridSheet } from './projects';
import { createEditState } from './touches';

export const FOOT = 0.3048;

export const read = (text: string, choices: SurveyChoices = {}) =>
  readSurvey(text, { decimalMark: '.', ...choices });

/** Returns the area that `text` has on a grid, in square feet. */
export function measureSquareFeet(text: string, choices: SurveyChoices = {}) {
  const { outline, isMetric, problem, rows } = read(text, choices);
  if (!outline) throw new Error(`${problem}: ${JSON.stringify(rows)}`);
  const sheet = createGridSheet();
  const context = { surface: getSurface(sheet), newId: countingIds() };
  const edited = addSurveyOutline(outline, isMetric)(createEditState(sheet), context);
  return measureSheet(edited.sheet).total / FOOT ** 2;
}
