import React, { useState } from 'react';

import { isPath } from '@/core/drawing/layerKinds';
import { CUT_BY_BORDER, formatHoleShare } from '@/core/outline/editing/wording';
import {
  formatLayerResult,
  getLayerSubtitle,
  getLayerWarnings,
} from '@/core/results/formatResults';
import { getShapeFigures } from '@/core/results/shapeFigures';
import {
  formatLayerArea,
  formatLayerLength,
  formatLayerScale,
  getLeadingValues,
} from '@/core/results/wording';
import { formatArea } from '@/core/units/format';
import { useNotation } from '@/hooks/useNotation';
import type { Sheet } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';

import { FigureGrid } from './FigureGrid';
import { ResultRow } from './ResultRow';
import { WarningText } from './WarningText';

/** The shape figures are computed only while the row is expanded. */
export const LayerRow = React.memo<{ sheet: Sheet; result: LayerResult }>(function LayerRow({
  sheet,
  result,
}) {
  const notation = useNotation();
  const [isExpanded, setExpanded] = useState(false);
  const { layer } = result;
  const formatMainFigure = layer.closed || isPath(layer) ? formatLayerArea : formatLayerLength;
  const notes = [
    getLayerSubtitle(result, sheet.layers),
    result.surface > result.net &&
      `Surface area ${formatArea(result.surface, notation.leadingUnit, notation.decimalMark)}`,
    layer.detection?.printedArea &&
      `Printed ${formatArea(layer.detection.printedArea, notation.leadingUnit, notation.decimalMark)}`,
    layer.detection?.isCutByBorder && CUT_BY_BORDER,
    formatHoleShare(sheet, layer, notation.decimalMark),
    formatLayerScale(sheet, layer, notation.decimalMark),
  ];
  return (
    <ResultRow
      testID="results-layer"
      title={layer.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      values={getLeadingValues(formatMainFigure(layer, result, notation))}
      color={layer.color}
      icon={isExpanded ? 'expand-less' : 'expand-more'}
      isExpanded={isExpanded}
      onPress={() => setExpanded(!isExpanded)}
    >
      {getLayerWarnings(result).map((text) => (
        <WarningText key={text} text={text} />
      ))}
      {isExpanded && (
        <FigureGrid figures={formatLayerResult(result, getShapeFigures(sheet, layer), notation)} />
      )}
    </ResultRow>
  );
});
