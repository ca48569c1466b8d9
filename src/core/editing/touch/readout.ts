import { formatLength, formatNumber } from '@/core/units/format';
import type { ToolContext, EditState } from '@/types/editing.types';

/** A length under the finger, which is in pixels until the picture has a scale. */
export const liveLength = (
  length: number,
  { sheet }: EditState,
  { surface, notation }: ToolContext,
): string =>
  surface.hasScale
    ? formatLength(length, notation.leadingUnit, notation.decimalMark)
    : `${formatNumber(length, notation.decimalMark)} px`;
