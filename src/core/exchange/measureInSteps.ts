import { measureSheetInSteps } from '@/core/measure/measureSheet';
import { getProjectResults } from '@/core/results/getProjectResults';
import { getSheetResults } from '@/core/results/getSheetResults';
import { chainSteps } from '@/core/steps';
import type { Project, Sheet } from '@/types/drawing.types';
import type { ProjectResults, SheetResults } from '@/types/figures.types';
import type { Material } from '@/types/materials.types';
import type { Steps } from '@/types/tasks.types';

export function* getSheetResultsInSteps(
  sheet: Sheet,
  materials?: readonly Material[],
): Steps<SheetResults> {
  yield* measureSheetInSteps(sheet);
  yield;
  return getSheetResults(sheet, materials);
}

export function* getProjectResultsInSteps(project: Project): Steps<ProjectResults> {
  yield* chainSteps(project.sheets, measureSheetInSteps);
  return getProjectResults(project);
}
