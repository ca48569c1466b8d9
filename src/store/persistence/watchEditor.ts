import { listFileNames } from '@/core/storage/fileNames';
import type { AppStore, AppThunk, RootState } from '@/store/createAppStore';
import { projectRelabelled } from '@/store/editor/editorSlice';
import { preferencesChanged, selectPreferences } from '@/store/preferences/preferencesSlice';
import { selectUser } from '@/store/session/sessionSlice';
import type { FileStore } from '@/types/files.types';

import { sweepStorage } from './eraseProjects';
import { dropTrial } from './heldTrial';
import { selectNeedsFile, selectOpenSnapshot, selectTrackedSnapshot } from './savingSelectors';
import { snapshotChanged, snapshotDropped } from './savingState';

/** A trial is handed over only while it is held, and becomes the project of whoever signs in. */
const trackOpenProject = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const snapshot = selectOpenSnapshot(state);
  if (!snapshot) return;
  const { id, ownerId } = snapshot.project;
  const user = selectUser(state);
  const tracked = selectTrackedSnapshot(state, id);
  if (ownerId === null && user) dispatch(projectRelabelled({ ownerId: user.id }));
  else if (tracked ? tracked.project !== snapshot.project : ownerId !== null) {
    dispatch(snapshotChanged(snapshot));
  }
};

const markLastOpened = (): AppThunk => (dispatch, getState) => {
  const { project } = getState().editor;
  if (project?.ownerId && selectPreferences(getState()).lastProjectId !== project.id) {
    dispatch(preferencesChanged({ lastProjectId: project.id }));
  }
};

/** The projects that were open or unsaved a moment ago, and are now neither. */
const finishedBetween = (before: RootState, now: RootState): string[] =>
  [before.editor.project?.id ?? [], Object.keys(before.saving.unsaved)]
    .flat()
    .filter((id) => id !== now.editor.project?.id && !now.saving.unsaved[id]);

/** Hands each change of the open project to storage, and cleans up after one that is closed. */
export function watchEditor(store: AppStore, files: FileStore): void {
  const { dispatch, getState } = store;
  const seenFiles = new Set<string>();
  let last = getState();

  function releaseUnneededFiles(): void {
    for (const name of seenFiles) {
      if (selectNeedsFile(getState(), name)) continue;
      seenFiles.delete(name);
      // A scratch file that will not go now is gone at the next launch.
      files.release(name).catch(() => undefined);
    }
  }

  store.subscribe(() => {
    const before = last;
    const now = (last = getState());
    const closed = before.editor.project;
    const snapshot = selectOpenSnapshot(now);

    if (now.editor.project !== closed || selectUser(now) !== selectUser(before)) {
      if (snapshot) listFileNames(snapshot).forEach((name) => seenFiles.add(name));
      dispatch(trackOpenProject());
      dispatch(markLastOpened());
    }
    const isTrialOver = closed?.ownerId === null && closed.id !== snapshot?.project.id;
    if (isTrialOver && selectTrackedSnapshot(now, closed.id)) dispatch(dropTrial(closed.id));

    const finished = finishedBetween(before, now);
    if (finished.length === 0) return;
    finished.forEach((id) => dispatch(snapshotDropped(id)));
    releaseUnneededFiles();
    dispatch(sweepStorage());
  });
}
