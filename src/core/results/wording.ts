import { formatArea, formatLength } from '@/core/units/format';
import type { Layer } from '@/types/drawing.types';
import type { Figure, LayerFigures } from '@/types/figures.types';
import type { Notation } from '@/types/units.types';

export const CROSSING_WARNING = 'Shape crosses itself; area may be wrong';
export const NEEDS_SCALE = 'Set scale to see area';

const inBothSystems =
  (format: typeof formatArea) =>
  (caption: string, value: number, { metric, imperial, decimalMark }: Notation): Figure => ({
    caption,
    values: [format(value, metric, decimalMark), format(value, imperial, decimalMark)],
  });

export const areaFigure = inBothSystems(formatArea);
export const lengthFigure = inBothSystems(formatLength);

/** Such as "Covers 2 m² · 21.53 ft²". */
export const inOneLine = ({ caption, values }: Figure): string =>
  `${caption} ${values.join(' · ')}`;

export function formatLayerArea(
  { role }: Layer,
  { net, gross }: LayerFigures,
  notation: Notation,
): Figure {
  if (role === 'cutout') return areaFigure('Cut-out', net, notation);
  return areaFigure(net < gross ? 'Net area' : 'Area', net, notation);
}

export const formatLayerLength = (
  { closed }: Layer,
  { perimeter }: LayerFigures,
  notation: Notation,
): Figure => lengthFigure(closed ? 'Perimeter' : 'Length', perimeter, notation);
