import { getOrCompute } from '@/core/measure/getOrCompute';
import { estimateTextWidth } from '@/core/stage/estimateTextWidth';
import { typeScale } from '@/theme';
import type { Layer } from '@/types/drawing.types';

/** The width of a usual figure, such as "1,234 acres". */
export const FIGURE_WIDTH = 76;

const nameWidths = new WeakMap<Layer, number>();

export const getNameWidth = (layer: Layer): number =>
  getOrCompute(nameWidths, layer, () =>
    estimateTextWidth(layer.name, typeScale.secondary.fontSize),
  );
