import { ValidationError } from 'yup';

import type { Steps } from '@/types/tasks.types';

const ITEMS_PER_STEP = 512;

/** A record failed validation at `path`, such as `project.sheets[0].scale.metersPerPixel`. */
export class InvalidFieldError extends Error {
  readonly path: string;
  readonly reason: string;

  constructor(path: string, reason: string) {
    super(`Invalid ${path}: ${reason}`);
    this.path = path;
    this.reason = reason;
  }
}

export function expectField(path: string, isValid: boolean, expected: string): void {
  if (!isValid) throw new InvalidFieldError(path, `expected ${expected}`);
}

function prefixErrorPath(prefix: string, error: unknown): InvalidFieldError {
  if (error instanceof InvalidFieldError) {
    return new InvalidFieldError(`${prefix}.${error.path}`, error.reason);
  }
  if (ValidationError.isError(error)) {
    return new InvalidFieldError(error.path ? `${prefix}.${error.path}` : prefix, error.message);
  }
  // A TypeError, from reading a property of a missing value.
  return new InvalidFieldError(prefix, String(error));
}

/** Runs `check`, and prepends `path` to the path of the error that it throws. */
export function checkField(path: string, check: () => unknown): void {
  try {
    check();
  } catch (error) {
    throw prefixErrorPath(path, error);
  }
}

function checkItemRange<Item>(
  path: string,
  items: Item[],
  checkItem: (item: Item) => unknown,
  start: number,
  end: number,
): void {
  let index = start;
  try {
    for (; index < end; index++) checkItem(items[index]);
  } catch (error) {
    throw prefixErrorPath(`${path}[${index}]`, error);
  }
}

/** Runs `checkItem` on each item, and prepends `path[index]` to the path of the first error. */
export function checkItems<Item>(
  path: string,
  items: Item[],
  checkItem: (item: Item) => unknown,
): void {
  expectField(path, Array.isArray(items), 'an array');
  checkItemRange(path, items, checkItem, 0, items.length);
}

/** As `checkItems`, for a list that can be long. */
export function* checkItemsInSteps<Item>(
  path: string,
  items: Item[],
  checkItem: (item: Item) => void,
): Steps {
  expectField(path, Array.isArray(items), 'an array');
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    if (start > 0) yield;
    checkItemRange(path, items, checkItem, start, Math.min(items.length, start + ITEMS_PER_STEP));
  }
}

/** As `checkItems`, for items that can each hold long lists. */
export function* checkLargeItems<Item>(
  path: string,
  items: Item[],
  checkItem: (item: Item) => Steps,
): Steps {
  expectField(path, Array.isArray(items), 'an array');
  let index = 0;
  try {
    for (; index < items.length; index++) {
      yield* checkItem(items[index]);
      yield;
    }
  } catch (error) {
    throw prefixErrorPath(`${path}[${index}]`, error);
  }
}
