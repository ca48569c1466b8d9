import { randomUUID } from 'node:crypto';

import { createAppStore } from '@/store/createAppStore';
import { editSheet } from '@/store/editor/editProject';
import { projectClosed, projectOpened } from '@/store/editor/editorSlice';
import { exportBackup, type BackupScope } from '@/store/library/exportBackup';
import { openProject, readLibrary } from '@/store/library/projectActions';
import { restoreBackup } from '@/store/library/restoreBackup';
import { selectOpenSnapshot, selectSaveStatus } from '@/store/persistence/savingSelectors';
import { startPersistence } from '@/store/persistence/startPersistence';
import { switchUser } from '@/store/session/switchUser';
import type { Sheet } from '@/types/drawing.types';
import type { OutgoingFile } from '@/types/files.types';
import type { Services } from '@/types/services.types';
import type { ProjectSnapshot } from '@/types/storage.types';

import { baseServices, collectBytes, createMemorySource, memoryFiles } from './baseServices';
import type { Disk } from './disk';
import { createTestProject } from './projects';
import { createTestTask } from './tasks';

/** One clock for every launch, so that a later one has later times. */
const { now } = baseServices().device;

function filesOn(disk: Disk) {
  const files = memoryFiles(disk.files);
  return {
    ...files,
    async keep(name: string) {
      await disk.beforeWrite(name);
      await files.keep(name);
    },
    async remove(name: string) {
      await disk.beforeRemove(name);
      await files.remove(name);
    },
  };
}

/** Starts the app's store on a disk. Two launches at once play two browser tabs. */
export async function launch(disk: Disk, userId: string | null = 'ann') {
  const base = baseServices();
  const files = filesOn(disk);
  const shared: (OutgoingFile & { bytes: Uint8Array })[] = [];
  const foregroundListeners: ((isInForeground: boolean) => void)[] = [];
  const services = {
    ...base,
    device: { ...base.device, newId: () => randomUUID(), now },
    files,
    async shareFile(file: OutgoingFile) {
      shared.push({ ...file, bytes: await collectBytes(file.bytes) });
      return 'saved';
    },
    storage: disk.storage,
    launchId: randomUUID(),
    preloadPdfReader() {},
    lifecycle: { onForegroundChange: (listener: () => void) => foregroundListeners.push(listener) },
  } as unknown as Services;
  const store = createAppStore(services);
  const { dispatch, getState } = store;
  const ownerId = () => getState().session.user?.id ?? null;

  const app = {
    dispatch,
    files,
    shared,
    state: getState,
    snapshot: () => selectOpenSnapshot(getState()) as ProjectSnapshot,
    status: () => selectSaveStatus(getState()),
    names: () =>
      Object.values(getState().library.summaries)
        .map(({ name }) => name)
        .sort(),
    place: (id: string) => ({ id, ownerId: ownerId() }),
    /** The disk never waits on a timer, so one turn of the event loop ends all that is under way. */
    settle: () => new Promise((resolve) => setImmediate(resolve)),
    save: () => app.setForeground(false),
    async open(id: string) {
      await dispatch(openProject(app.place(id), () => true));
      await app.save();
      return app.snapshot();
    },
    edit: (change: (sheet: Sheet) => object) =>
      dispatch(editSheet(({ sheet, focus }) => ({ sheet: { ...sheet, ...change(sheet) }, focus }))),
    async begin(sheet: Sheet, name = 'Untitled') {
      const project = createTestProject(sheet, { name, ownerId: ownerId() });
      dispatch(projectOpened({ project }));
      if (sheet.source === 'image') await files.write(sheet.image.localUri, PICTURE);
      await app.save();
      return project.id;
    },
    exportBackup: (scope: BackupScope, task = createTestTask()) =>
      dispatch(exportBackup(scope, services.shareFile, task)),
    restoreBackup: (zip: Uint8Array, task = createTestTask()) =>
      dispatch(restoreBackup(createMemorySource(zip), ownerId() ?? '', task)),
    async close() {
      dispatch(projectClosed());
      await app.save();
    },
    async setForeground(isInForeground: boolean) {
      foregroundListeners.forEach((listener) => listener(isInForeground));
      await app.settle();
    },
    async signIn(id: string | null) {
      const user = { email: `${id}@example.com`, mode: 'account', signedInAt: '' } as const;
      dispatch(switchUser(id === null ? null : { ...user, id }));
      await dispatch(readLibrary());
    },
  };

  await startPersistence(store, services);
  await app.signIn(userId);
  await app.settle();
  return app;
}

export type Launch = Awaited<ReturnType<typeof launch>>;

export const PICTURE = Uint8Array.from({ length: 64 }, (_, at) => at * 3);
