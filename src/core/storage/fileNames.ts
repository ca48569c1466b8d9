import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Sheet } from '@/types/drawing.types';
import type { Change, UndoStep } from '@/types/history.types';
import type { ProjectSnapshot } from '@/types/storage.types';

type Rename = (name: string) => string;

/** Layers name no file, and can hold too many vertices to traverse. */
const LAYERS_KEY = 'layers';

const isFileKey = (key: string): boolean => key.endsWith('Uri');

/** Copies a project, or a part of one. */
export function renameFiles<Value>(value: Value, rename: Rename, key = ''): Value {
  if (typeof value === 'string') return isFileKey(key) ? (rename(value) as Value) : value;
  if (typeof value !== 'object' || value === null || key === LAYERS_KEY) return value;
  if (Array.isArray(value)) return value.map((item) => renameFiles(item, rename)) as Value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, renameFiles(field, rename, name)]),
  ) as Value;
}

function findFileNames(value: unknown, key = '', names: string[] = []): string[] {
  if (typeof value === 'string' && isFileKey(key)) names.push(value);
  if (typeof value !== 'object' || value === null) return names;
  for (const name in value) {
    if (name !== LAYERS_KEY) findFileNames(Reflect.get(value, name), name, names);
  }
  return names;
}

function findChangeFileNames(change: Change): string[] {
  if ('blocks' in change || change.path.includes(LAYERS_KEY)) return [];
  const key = String(change.path.at(-1));
  const values =
    'index' in change ? [change.removed, change.inserted] : [change.before, change.after];
  return values.flatMap((value) => findFileNames(value, key));
}

// Every edit lists the files, and leaves most sheets and steps as they were.
const cachedFileNames = new WeakMap<Sheet | UndoStep, string[]>();

/** The files that a project needs now, or would after any number of undos or redos. */
export function listFileNames({ project, history }: ProjectSnapshot): string[] {
  const { sheets, ...sharedFields } = project;
  const sheetNames = sheets.flatMap((sheet) =>
    getOrCompute(cachedFileNames, sheet, () => findFileNames(sheet)),
  );
  const historyNames = [...history.past, ...history.future].flatMap((step) =>
    getOrCompute(cachedFileNames, step, () => step.changes.flatMap(findChangeFileNames)),
  );
  return [...new Set([...sheetNames, ...findFileNames(sharedFields), ...historyNames])];
}
