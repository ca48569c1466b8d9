import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useServices } from '@/contexts/ServicesContext';
import { arrangeCorners } from '@/core/straighten/arrangeCorners';
import { readSides, type Sides } from '@/core/straighten/readSides';
import type { Point } from '@/types/geometry.types';
import type { RectangleEntry } from '@/types/scale.types';
import type { Parsed } from '@/types/units.types';

import type { ScaleForm } from './useScaleForm';

type RectangleChoice = Pick<RectangleEntry, 'kind' | 'width' | 'height' | 'isSwapped'>;

const DEFAULT_CHOICE: RectangleChoice = { kind: 'A4', width: '', height: '', isSwapped: false };

export interface KnownRectangle {
  entry: RectangleEntry;
  sides: Parsed<Sides>;
  /** The entry differs from the one that the screen opened with. */
  isChanged: boolean;
  /** Puts marks in order, starting along the side that is `width` long. */
  arrange: (marks: Point[]) => Parsed<Point[]>;
  handleChange: (change: Partial<RectangleChoice>) => void;
}

/** The rectangle of known size that a photo is straightened by. */
export function useKnownRectangle(form: ScaleForm, stored?: RectangleEntry): KnownRectangle {
  const { decimalMark } = useServices().device;
  const [choice, setChoice] = useState(stored ?? DEFAULT_CHOICE);
  const entry = { ...choice, corners: form.entry.marks, unit: form.entry.unit };
  const sides = readSides(entry, decimalMark);

  return {
    entry,
    sides,
    isChanged: stored
      ? !shallowEqual(entry, stored)
      : choice !== DEFAULT_CHOICE || entry.corners.length > 0,
    arrange(marks) {
      if (marks.length < 4) return { ok: false, reason: 'Mark all four corners on the picture' };
      return sides.ok ? arrangeCorners(marks, form.image, sides.value, choice.isSwapped) : sides;
    },
    handleChange: (change) => setChoice((before) => ({ ...before, ...change })),
  };
}
