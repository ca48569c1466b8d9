import type { ReadFault } from '@/types/storage.types';

/** Data that was read but cannot be used. */
export class UnreadableError extends Error {
  readonly kind: Exclude<ReadFault, 'failed'>;

  constructor(kind: UnreadableError['kind'], cause?: unknown) {
    super(kind === 'newer' ? 'The data is from a newer version' : 'The data is damaged', { cause });
    this.kind = kind;
  }
}

export const faultOf = (error: unknown): ReadFault =>
  error instanceof UnreadableError ? error.kind : 'failed';

/** Runs a decoder and takes whatever it throws for damage. */
export function decoded<Value>(decode: () => Value): Value {
  try {
    return decode();
  } catch (error) {
    throw error instanceof UnreadableError ? error : new UnreadableError('damaged', error);
  }
}

export function expectIntact(isIntact: boolean): asserts isIntact {
  if (!isIntact) throw new UnreadableError('damaged');
}
