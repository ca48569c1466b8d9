import { persistStore, type Persistor } from 'redux-persist';

import type { AppStore } from '@/store/createAppStore';
import { selectIsTrial } from '@/store/editor/editorSelectors';
import { watchProfile } from '@/store/profile/profileActions';
import type { Services } from '@/types/services.types';

import { sweepStorage } from './eraseProjects';
import { reopenHeldTrial } from './heldTrial';
import { reloadStaleProject } from './loadSnapshot';
import { saveChanges } from './saveChanges';
import { selectUnsavedIds } from './savingSelectors';
import { watchEditor } from './watchEditor';

const started = new WeakMap<AppStore, Promise<void>>();

const rehydrate = (store: AppStore): Promise<Persistor> =>
  new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });

async function start(store: AppStore, { files, lifecycle }: Services): Promise<void> {
  const { dispatch, getState } = store;
  watchEditor(store, files);
  watchProfile(store);
  const [persistor] = await Promise.all([rehydrate(store), dispatch(reopenHeldTrial())]);
  await persistor.flush();

  lifecycle.onForegroundChange((isInForeground) => {
    void persistor.flush();
    void dispatch(saveChanges());
    if (isInForeground) void dispatch(reloadStaleProject());
  });
  lifecycle.guardExit?.(() => selectIsTrial(getState()) || selectUnsavedIds(getState()).length > 0);
  dispatch(sweepStorage());
}

/** Reads the settings and any held trial, then autosaves for as long as the app runs. */
export function startPersistence(store: AppStore, services: Services): Promise<void> {
  const starting = started.get(store) ?? start(store, services);
  started.set(store, starting);
  return starting;
}
