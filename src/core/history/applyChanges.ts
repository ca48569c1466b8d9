import type { Change } from '@/types/history.types';

function applyChange(target: unknown, change: Change, depth: number): unknown {
  if (depth < change.path.length) {
    const key = change.path[depth];
    const parent = target as Record<string | number, unknown>;
    const copy = Array.isArray(parent) ? parent.slice() : { ...parent };
    return Object.assign(copy, { [key]: applyChange(parent[key], change, depth + 1) });
  }
  if (!('index' in change)) return change.after;
  const list = target as unknown[];
  return list
    .slice(0, change.index)
    .concat(change.inserted, list.slice(change.index + change.removed.length));
}

const reverse = (change: Change): Change =>
  'index' in change
    ? { ...change, removed: change.inserted, inserted: change.removed }
    : { path: change.path, before: change.after, after: change.before };

export const applyChanges = <Value>(value: Value, changes: readonly Change[]): Value =>
  changes.reduce((current, change) => applyChange(current, change, 0) as Value, value);

export const revertChanges = <Value>(value: Value, changes: readonly Change[]): Value =>
  applyChanges(value, changes.map(reverse).reverse());
