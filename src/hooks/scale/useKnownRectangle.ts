import { useState } from 'react';

import { KNOWN_RECTANGLES } from '@/constants/scaleWays';
import { useServices } from '@/contexts/ServicesContext';
import { readLength } from '@/core/parsing/parseLength';
import { arrangeCorners } from '@/core/straighten/arrangeCorners';
import type { Point, Size } from '@/types/geometry.types';
import type { LengthUnit, Parsed } from '@/types/units.types';

import type { ScaleForm } from './useScaleForm';

export const TYPED_SIDES = 'Other size';

interface RectangleChoice {
  kind: keyof typeof KNOWN_RECTANGLES | typeof TYPED_SIDES;
  width: string;
  height: string;
  isSwapped: boolean;
}

type Sides = Size & { unit: LengthUnit };

export interface KnownRectangle extends RectangleChoice {
  sides: Parsed<Sides>;
  /** Puts marks in order, starting along the side that is `width` long. */
  arrange: (marks: Point[]) => Parsed<Point[]>;
  handleChange: (change: Partial<RectangleChoice>) => void;
}

/** The rectangle of known size that a photo is straightened by. */
export function useKnownRectangle({ image, entry }: ScaleForm): KnownRectangle {
  const { decimalMark } = useServices().device;
  const [choice, setChoice] = useState<RectangleChoice>({
    kind: 'A4',
    width: '',
    height: '',
    isSwapped: false,
  });

  function readSides(): Parsed<Sides> {
    if (choice.kind !== TYPED_SIDES) return { ok: true, value: KNOWN_RECTANGLES[choice.kind] };
    const width = readLength(choice.width, entry.unit, decimalMark);
    const height = readLength(choice.height, entry.unit, decimalMark);
    if (!width.ok || !height.ok) return { ok: false, reason: 'Enter the width and the height' };
    return {
      ok: true,
      value: { width: width.value.metres, height: height.value.metres, unit: width.value.unit },
    };
  }
  const sides = readSides();

  return {
    ...choice,
    sides,
    arrange(marks) {
      if (marks.length < 4) return { ok: false, reason: 'Mark all four corners on the picture' };
      return sides.ok ? arrangeCorners(marks, image, sides.value, choice.isSwapped) : sides;
    },
    handleChange: (change) => setChoice((before) => ({ ...before, ...change })),
  };
}
