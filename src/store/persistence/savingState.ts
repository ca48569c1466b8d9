import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ProjectWork, Receipt } from '@/types/storage.types';

type ByProject<Value> = Record<string, Value | undefined>;

export interface SavingState {
  /** Work stays here until it is on disk, whatever becomes of the open project meanwhile. */
  unsaved: ByProject<ProjectWork>;
  failed: ByProject<true>;
  receipts: ByProject<Receipt>;
  /** What the user has yet to be told. */
  news: string | null;
}

export const workChanged = createAction<ProjectWork>('saving/workChanged');
export const workRead = createAction<Receipt>('saving/workRead');
export const workSaved = createAction<Receipt>('saving/workSaved');
export const saveFailed = createAction<string>('saving/saveFailed');
export const workDropped = createAction<string>('saving/workDropped');
export const newsPosted = createAction<string | null>('saving/newsPosted');

const initialState: SavingState = { unsaved: {}, failed: {}, receipts: {}, news: null };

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
  const { unsaved, failed, receipts } = state;
  if (workChanged.match(action)) {
    return { ...state, unsaved: { ...unsaved, [action.payload.project.id]: action.payload } };
  }
  if (workRead.match(action)) {
    return {
      ...state,
      receipts: { ...receipts, [action.payload.work.project.id]: action.payload },
    };
  }
  if (workSaved.match(action)) {
    const { work } = action.payload;
    const { id } = work.project;
    if (!unsaved[id]) return state;
    return {
      ...state,
      unsaved: unsaved[id] === work ? without(unsaved, id) : unsaved,
      failed: without(failed, id),
      receipts: { ...receipts, [id]: action.payload },
    };
  }
  if (saveFailed.match(action) && unsaved[action.payload]) {
    return { ...state, failed: { ...failed, [action.payload]: true } };
  }
  if (workDropped.match(action)) {
    const id = action.payload;
    return {
      ...state,
      unsaved: without(unsaved, id),
      failed: without(failed, id),
      receipts: without(receipts, id),
    };
  }
  return newsPosted.match(action) ? { ...state, news: action.payload } : state;
}
