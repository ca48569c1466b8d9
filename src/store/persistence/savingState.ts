import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { SaveFailure } from '@/core/storage/saveFailure';
import type { ProjectSnapshot, StoredRevision } from '@/types/storage.types';

type ByProject<Value> = Record<string, Value | undefined>;

export interface SavingState {
  /** Work stays here until it is on disk, whatever becomes of the open project meanwhile. */
  unsaved: ByProject<ProjectSnapshot>;
  failed: ByProject<SaveFailure>;
  revisions: ByProject<StoredRevision>;
  /** What the user has yet to be told. */
  news: string | null;
}

export const snapshotChanged = createAction<ProjectSnapshot>('saving/workChanged');
export const revisionRead = createAction<StoredRevision>('saving/workRead');
export const revisionSaved = createAction<StoredRevision>('saving/workSaved');
export const saveFailed = createAction<{ id: string; failure: SaveFailure }>('saving/saveFailed');
export const snapshotDropped = createAction<string>('saving/workDropped');
export const newsPosted = createAction<string | null>('saving/newsPosted');

const initialState: SavingState = { unsaved: {}, failed: {}, revisions: {}, news: null };

function without<Value>(values: ByProject<Value>, id: string): ByProject<Value> {
  if (!values[id]) return values;
  const { [id]: dropped, ...rest } = values;
  return rest;
}

/** Written without Immer, which would look through every vertex of the work that it is handed. */
export function savingReducer(
  state: SavingState = initialState,
  action: UnknownAction,
): SavingState {
  const { unsaved, failed, revisions } = state;
  if (snapshotChanged.match(action)) {
    return { ...state, unsaved: { ...unsaved, [action.payload.project.id]: action.payload } };
  }
  if (revisionRead.match(action)) {
    return {
      ...state,
      revisions: { ...revisions, [action.payload.snapshot.project.id]: action.payload },
    };
  }
  if (revisionSaved.match(action)) {
    const { snapshot } = action.payload;
    const { id } = snapshot.project;
    if (!unsaved[id]) return state;
    return {
      ...state,
      unsaved: unsaved[id] === snapshot ? without(unsaved, id) : unsaved,
      failed: without(failed, id),
      revisions: { ...revisions, [id]: action.payload },
    };
  }
  if (saveFailed.match(action) && unsaved[action.payload.id]) {
    return { ...state, failed: { ...failed, [action.payload.id]: action.payload.failure } };
  }
  if (snapshotDropped.match(action)) {
    const id = action.payload;
    return {
      ...state,
      unsaved: without(unsaved, id),
      failed: without(failed, id),
      revisions: without(revisions, id),
    };
  }
  return newsPosted.match(action) ? { ...state, news: action.payload } : state;
}
