import type { Change, ChangePath } from '@/types/history.types';

import { toMoveChange } from './vertexMoves';

type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Two versions of one item that holds lists, such as a layer. Smaller items are stored whole. */
const worthEntering = (before: unknown, after: unknown): boolean =>
  hasFields(before) &&
  hasFields(after) &&
  before.id === after.id &&
  Object.values(before).some(Array.isArray);

function compareRun(run: Run, path: ChangePath, changes: Change[]): void {
  const { index, removed, inserted } = run;
  let paired = 0;
  for (; worthEntering(removed[paired], inserted[paired]); paired++) {
    compare(removed[paired], inserted[paired], [...path, index + paired], changes);
  }
  if (paired === removed.length && paired === inserted.length) return;
  const change = {
    path,
    index: index + paired,
    removed: removed.slice(paired),
    inserted: inserted.slice(paired),
  };
  changes.push(toMoveChange(change) ?? change);
}

interface Run {
  index: number;
  removed: unknown[];
  inserted: unknown[];
}

/** The stretches where two lists differ, indexed as if the earlier ones were already applied. */
function differingRuns(before: unknown[], after: unknown[]): Run[] {
  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (start < beforeEnd && start < afterEnd && before[start] === after[start]) start++;
  while (start < beforeEnd && start < afterEnd && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }

  const placeAfter = new Map<unknown, number>();
  for (let at = start; at < afterEnd; at++) placeAfter.set(after[at], at);

  const runs: Run[] = [];
  let from = start;
  let to = start;
  for (let at = start; at <= beforeEnd; at++) {
    const match = at === beforeEnd ? afterEnd : (placeAfter.get(before[at]) ?? -1);
    if (match < to) continue;
    if (at > from || match > to) {
      runs.push({ index: to, removed: before.slice(from, at), inserted: after.slice(to, match) });
    }
    from = at + 1;
    to = match + 1;
  }
  return runs;
}

function compare(before: unknown, after: unknown, path: ChangePath, changes: Change[]): void {
  if (before === after) return;
  if (Array.isArray(before) && Array.isArray(after)) {
    for (const run of differingRuns(before, after)) compareRun(run, path, changes);
  } else if (hasFields(before) && hasFields(after)) {
    for (const key of Object.keys({ ...before, ...after })) {
      compare(before[key], after[key], [...path, key], changes);
    }
  } else {
    changes.push({ path, before, after });
  }
}

/** What an immutable edit changed. It goes by identity, so it never visits what was left alone. */
export function findChanges<Value>(before: Value, after: Value): Change[] {
  const changes: Change[] = [];
  compare(before, after, [], changes);
  return changes;
}
