import { describeLayer } from '@/core/drawing/describeLayer';
import { createSheet } from '@/core/drawing/sheets';
import { measureSheet } from '@/core/measure/measureSheet';
import { areaFigure, inOneLine } from '@/core/results/wording';
import type { Layer } from '@/types/drawing.types';
import type { Notation } from '@/types/units.types';

import { createImportGround } from './importedLayers';
import { counted, kindOf } from './wording';

const MOST_LINES = 5;

export interface Preview {
  found: string;
  total: string | null;
  rows: { layer: Layer; figure: string }[];
  more: string | null;
  crosses: boolean;
  skipped: string;
}

const restOf = ({ length }: readonly unknown[]): string | null =>
  length > MOST_LINES ? `and ${counted(length - MOST_LINES, 'more', 'more')}` : null;

/** What an import would add, in words. */
export function previewOf(layers: Layer[], skipped: string[], notation: Notation): Preview {
  const { metric, decimalMark } = notation;
  const ground = createImportGround(layers, { width: 1000, height: 1000 });
  const blank = createSheet(ground, () => '');
  const figures = measureSheet({ ...blank, layers });

  const kinds = layers.map((layer) => kindOf(layer).toLowerCase());
  const counts = [...new Set(kinds)].map((kind) =>
    counted(kinds.filter((each) => each === kind).length, kind),
  );
  const total = inOneLine(areaFigure('Total', figures.total, notation));
  return {
    found: `Found ${counts.join(', ')}`,
    total: layers.some(({ closed }) => closed) ? total : null,
    rows: layers.slice(0, MOST_LINES).map((layer) => ({
      layer,
      figure: describeLayer(layer, figures.layers.get(layer.id), metric, decimalMark),
    })),
    more: restOf(layers),
    crosses: [...figures.layers.values()].some(({ crossesItself }) => crossesItself),
    skipped: [...skipped.slice(0, MOST_LINES), restOf(skipped) ?? ''].join('\n').trim(),
  };
}
