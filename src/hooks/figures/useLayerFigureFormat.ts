import { useCallback } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { describeLayer } from '@/core/drawing/describeLayer';
import { getLayerFigures } from '@/core/results/getLayerFigures';
import { getSurface } from '@/core/surfaces/getSurface';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';

/** Returns the function that formats the figure beside the name of a layer of the active sheet. */
export function useLayerFigureFormat(): (layer: Layer) => string {
  const { sheet } = useEditState();
  const notation = useNotation();
  return useCallback(
    (layer) => {
      const figures = getSurface(sheet).hasScale ? getLayerFigures(sheet, layer) : undefined;
      return describeLayer(layer, figures, notation);
    },
    [sheet, notation],
  );
}
