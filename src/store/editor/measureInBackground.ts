import { getInitialSheet } from '@/core/drawing/sheets';
import { isSlowToMeasure } from '@/core/measure/isSlowToMeasure';
import { measureSheetInSteps } from '@/core/measure/measureSheet';
import { createStorageTask } from '@/core/storage/createStorageTask';
import { runStepsInTask } from '@/core/tasks';
import type { AppThunk } from '@/store/createAppStore';
import type { Project, Sheet } from '@/types/drawing.types';
import type { ProjectSnapshot } from '@/types/storage.types';

/** Only fills the caches, so an error is left for the screen that shows `sheet` to report. */
const cacheFigures =
  (sheet: Sheet): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, { storage }) =>
    runStepsInTask(measureSheetInSteps(sheet), createStorageTask(storage)).catch(() => null);

/** Measures the sheet that the Canvas will open on, which would otherwise block its first render. */
export const measureActiveSheet = (snapshot: ProjectSnapshot): AppThunk<Promise<unknown>> =>
  cacheFigures(getInitialSheet(snapshot));

/** Measures each sheet that would block a switch to it, for as long as `project` stays open. */
export const measureLargeSheets =
  (project: Project): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const sheet of project.sheets) {
      if (getState().editor.project?.id !== project.id) return;
      if (isSlowToMeasure([sheet])) await dispatch(cacheFigures(sheet));
    }
  };
