import type { Vertex } from '@/types/drawing.types';
import type { Change } from '@/types/history.types';

import { moveVertices } from './vertexMoves';

type Direction = 'apply' | 'revert';

/** `target` is the value at `change.path`. */
function getChangedValue(target: unknown, change: Change, direction: Direction): unknown {
  const isApplied = direction === 'apply';
  if ('blocks' in change) return moveVertices(target as Vertex[], change, isApplied ? 1 : -1);
  if (!('index' in change)) return isApplied ? change.after : change.before;

  const { index, removed, inserted } = change;
  const [oldItems, newItems] = isApplied ? [removed, inserted] : [inserted, removed];
  const list = target as unknown[];
  return list.slice(0, index).concat(newItems, list.slice(index + oldItems.length));
}

function changeAtPath(target: unknown, change: Change, direction: Direction, depth = 0): unknown {
  if (depth === change.path.length) return getChangedValue(target, change, direction);
  const key = change.path[depth];
  const parent = target as Record<string | number, unknown>;
  const copy = Array.isArray(parent) ? parent.slice() : { ...parent };
  return Object.assign(copy, { [key]: changeAtPath(parent[key], change, direction, depth + 1) });
}

export const applyChanges = <Value>(value: Value, changes: readonly Change[]): Value =>
  changes.reduce((current, change) => changeAtPath(current, change, 'apply') as Value, value);

export const revertChanges = <Value>(value: Value, changes: readonly Change[]): Value =>
  changes.reduceRight((current, change) => changeAtPath(current, change, 'revert') as Value, value);
