import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Sheet } from '@/types/drawing.types';
import type { Change, UndoStep } from '@/types/history.types';
import type { ProjectSnapshot } from '@/types/storage.types';

type Rename = (name: string) => string;

/** Layers name no file, and can hold too many vertices to traverse. */
const LAYERS_KEY = 'layers';

/** Copies a project, or a part of one. Each field whose name ends in "Uri" names a file. */
export function renameFiles<Value>(value: Value, rename: Rename, key = ''): Value {
  if (typeof value === 'string') return key.endsWith('Uri') ? (rename(value) as Value) : value;
  if (typeof value !== 'object' || value === null || key === LAYERS_KEY) return value;
  if (Array.isArray(value)) return value.map((item) => renameFiles(item, rename)) as Value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, renameFiles(field, rename, name)]),
  ) as Value;
}

function findFileNames(value: unknown, key = ''): string[] {
  const names: string[] = [];
  const collectName: Rename = (name) => {
    names.push(name);
    return name;
  };
  renameFiles(value, collectName, key);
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
