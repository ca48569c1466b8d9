import type { Space } from '@/types/measure.types';

import { getOrCompute } from './getOrCompute';

type PairOperation<Operand, Result> = (space: Space, a: Operand, b: Operand) => Result;

/**
 * Caches `operation` by the identity of its two immutable operands, so a drag recomputes only the
 * pairs that include the dragged shape.
 */
export function memoizePair<Operand extends object, Result>(
  operation: PairOperation<Operand, Result>,
): PairOperation<Operand, Result> {
  const cache = new WeakMap<Operand, WeakMap<Operand, Result>>();
  return (space, a, b) => {
    const resultsForA = getOrCompute(cache, a, () => new WeakMap());
    return getOrCompute(resultsForA, b, () => operation(space, a, b));
  };
}
