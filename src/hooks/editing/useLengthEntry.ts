import { useState } from 'react';

import { parseLength } from '@/core/parsing/parseLength';
import { metresPer } from '@/core/units/convert';
import { useNotation } from '@/hooks/useNotation';
import type { DisplayUnit, Parsed } from '@/types/units.types';

const FIGURES = { rounded: 4, exact: 5 } as const;

export interface LengthEntry {
  field: {
    value: string;
    unit: DisplayUnit;
    error: string | null;
    onChangeText(text: string): void;
  };
  metres: Parsed<number>;
  refuse(reason: string): void;
  reset(): void;
}

/**
 * A length field that shows the drawing's own length until the user types another. Left alone, it
 * gives that length either `exact`, or `rounded` as it is shown.
 */
export function useLengthEntry(current: number, untouched: keyof typeof FIGURES): LengthEntry {
  const notation = useNotation();
  const unit = notation.leadingUnit;
  const [typed, setTyped] = useState<{ text: string; error: string | null } | null>(null);
  // Without thousands marks, which would be questioned when read back.
  const shown = String(Number((current / metresPer(unit)).toPrecision(FIGURES[untouched])));
  const value = typed?.text ?? shown.replace('.', notation.decimalMark);

  return {
    field: {
      value,
      unit,
      error: typed?.error ?? null,
      onChangeText: (text) => setTyped({ text, error: null }),
    },
    metres:
      typed || untouched === 'rounded'
        ? parseLength(value, unit, notation.decimalMark)
        : { ok: true, value: current },
    refuse: (error) => setTyped({ text: value, error }),
    reset: () => setTyped(null),
  };
}
