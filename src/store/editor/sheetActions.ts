import { LIMITS } from '@/constants/limits';
import { carryScaleToPeers } from '@/core/sheets/shareScale';
import { createSheets, setSheetScales } from '@/core/sheets/sheetEdits';
import { createStorageTask } from '@/core/storage/createStorageTask';
import { parseLayersInSteps } from '@/core/storage/deferredLists';
import { runStepsInTask } from '@/core/tasks';
import type { AppThunk } from '@/store/createAppStore';
import type { ImageSheet, SheetDraft } from '@/types/drawing.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Scale } from '@/types/scale.types';

import { editProject } from './editProject';

/**
 * Appends a sheet for each of `drafts` as one undo step, and activates the first. Adds none and
 * returns false if the project would exceed `LIMITS.sheets`.
 */
export const addSheets =
  (drafts: readonly SheetDraft[]): AppThunk<boolean> =>
  (dispatch, getState, { device }) => {
    const existing = getState().editor.project?.sheets ?? [];
    if (existing.length + drafts.length > LIMITS.sheets) return false;
    const added = createSheets(drafts, existing, device.newId);
    const sheets = [...existing, ...added];
    dispatch(editProject((project) => ({ ...project, sheets }), { activeSheetId: added[0].id }));
    return true;
  };

/**
 * Gives `scale`, which was just set on `from`, to those of `peers` for which it holds, within the
 * same undo step. Resolves to their count.
 */
export const shareScale =
  (scale: Scale, from: ImageSource, peers: readonly ImageSheet[]): AppThunk<Promise<number>> =>
  async (dispatch, getState, services) => {
    const before = getState().editor;
    const scales = await carryScaleToPeers(scale, from, peers, services);
    await runStepsInTask(parseLayersInSteps(peers), createStorageTask(services.storage));
    const { project, history } = getState().editor;
    if (!project || project.id !== before.project?.id) return 0;

    // Reading PDF pages takes time, in which the user may have set a sheet's scale.
    for (const peer of peers) {
      const current = project.sheets.find(({ id }) => id === peer.id);
      if (current?.source !== 'image' || current.scale !== peer.scale) scales.delete(peer.id);
    }
    const amend = history === before.history;
    dispatch(
      editProject(setSheetScales(scales), {
        amend,
        clearHistory: amend && history.past.length === 0,
      }),
    );
    return scales.size;
  };

/** Deletes a sheet as one undo step, and activates its neighbour. The only sheet is never deleted. */
export const deleteSheet =
  (sheetId: string): AppThunk =>
  (dispatch, getState) => {
    const existing = getState().editor.project?.sheets ?? [];
    const index = existing.findIndex(({ id }) => id === sheetId);
    if (index < 0 || existing.length === 1) return;
    const sheets = existing.filter(({ id }) => id !== sheetId);
    const activeSheetId = sheets[Math.min(index, sheets.length - 1)].id;
    dispatch(editProject((project) => ({ ...project, sheets }), { activeSheetId }));
  };
