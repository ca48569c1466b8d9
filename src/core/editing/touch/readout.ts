import { formatLength, formatNumber } from '@/core/units/format';
import { leadingUnit } from '@/core/units/projectUnits';
import type { ToolKit, Workpiece } from '@/types/editing.types';

/** A length under the finger, which is in pixels until the picture has a scale. */
export const liveLength = (
  length: number,
  { project }: Workpiece,
  { surface, notation }: ToolKit,
): string =>
  surface.hasScale
    ? formatLength(length, leadingUnit(project, notation), notation.decimalMark)
    : `${formatNumber(length, notation.decimalMark)} px`;
