import type { Change } from '@/types/history.types';
import type { ProjectWork } from '@/types/storage.types';

type Rename = (name: string) => string;

/** Copies an image source, or a part of one. Each field whose name ends in "Uri" names a file. */
export function renameFiles<Value>(value: Value, rename: Rename, key = ''): Value {
  if (typeof value === 'string') return key.endsWith('Uri') ? (rename(value) as Value) : value;
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, renameFiles(field, rename, name)]),
  ) as Value;
}

/** The files that a project needs now, or would after any number of undos or redos. */
export function filesOf({ project, history }: ProjectWork): string[] {
  if (project.source === 'map') return [];
  const names = new Set<string>();
  const note: Rename = (name) => {
    names.add(name);
    return name;
  };
  const noteChange = (change: Change): void => {
    if (change.path[0] !== 'image' || 'index' in change) return;
    for (const side of [change.before, change.after]) {
      renameFiles(side, note, String(change.path.at(-1)));
    }
  };
  renameFiles(project.image, note);
  for (const { changes } of [...history.past, ...history.future]) changes.forEach(noteChange);
  return [...names];
}
