import { areaFigure, getLeadingValues, lengthFigure } from '@/core/results/wording';
import type { Figure } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

const withLeadingUnitFirst =
  (format: typeof areaFigure) =>
  (caption: string, value: number, notation: Notation): Figure => ({
    caption,
    values: getLeadingValues(format(caption, value, notation)),
  });

export const formatAreaFigure = withLeadingUnitFirst(areaFigure);
export const formatLengthFigure = withLeadingUnitFirst(lengthFigure);
