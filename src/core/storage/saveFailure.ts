import { InvalidFieldError } from './InvalidFieldError';

export type SaveFailure =
  | { kind: 'full' | 'tooLarge' | 'unavailable' }
  /** `path` is that of the `InvalidFieldError`. */
  | { kind: 'invalid'; path: string };

/** How IndexedDB, SQLite, Android's file API and Foundation report a full disk. */
const DISK_FULL_PATTERN =
  /QuotaExceeded|SQLITE_FULL|disk is full|ENOSPC|No space left|out of space|enough space|Code=640\b/i;

export function classifySaveError(error: unknown): SaveFailure {
  if (error instanceof InvalidFieldError) return { kind: 'invalid', path: error.path };
  if (error instanceof RangeError) return { kind: 'tooLarge' };
  // `AsyncStorage.multiSet` rejects with an array of errors, which `String` joins.
  return { kind: DISK_FULL_PATTERN.test(String(error)) ? 'full' : 'unavailable' };
}

/** The user's words for the part of a project that a path is in. The first match wins. */
const FIELD_LABELS: [RegExp, string][] = [
  [/^history/, 'The undo history'],
  [/scale/i, 'The scale'],
  [/\.vertices/, 'A vertex'],
  [/\.segments/, 'A segment'],
  [/\.layers/, 'A layer'],
  [/\.materials/, 'A material'],
  [/\.quote/, 'The quote'],
  [/\.image/, 'The picture'],
  [/\.map/, 'The map view'],
];

/** The cause and the remedy, in the user's words. */
export function describeSaveFailure(failure: SaveFailure): string {
  switch (failure.kind) {
    case 'full':
      return 'This device is full. Free some space, then retry.';
    case 'unavailable':
      return "This device's storage reported an error. Retry in a moment.";
    case 'tooLarge':
      return 'Part of the project is too large to store. Undo your last changes.';
    case 'invalid': {
      const label = FIELD_LABELS.find(([pattern]) => pattern.test(failure.path))?.[1];
      const fieldName = failure.path.split('.').at(-1);
      return `${label ?? 'The project'} has a value that can't be stored (${fieldName}). Change it, or undo.`;
    }
  }
}
