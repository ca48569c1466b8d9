import { ValidationError } from 'yup';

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

/** Runs `checkItem` on each item, and prepends `path[index]` to the path of the first error. */
export function checkItems<Item>(
  path: string,
  items: Item[],
  checkItem: (item: Item) => unknown,
): void {
  expectField(path, Array.isArray(items), 'an array');
  let index = 0;
  try {
    for (; index < items.length; index++) checkItem(items[index]);
  } catch (error) {
    throw prefixErrorPath(`${path}[${index}]`, error);
  }
}
