import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { useEditState } from '@/contexts/EditorContext';
import { formatLayerResult, getLayerSubtitle } from '@/core/results/formatResults';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';
import type { LayerResult } from '@/types/figures.types';

import { CardHeader } from './CardHeader';
import { CrossingWarning } from './CrossingWarning';
import { FigureGrid } from './FigureGrid';

export const LayerCard = React.memo<{ result: LayerResult }>(function LayerCard({ result }) {
  const { layers } = useEditState().sheet;
  const notation = useNotation();
  return (
    <Card testID="results-layer">
      <CardHeader
        title={result.layer.name}
        subtitle={getLayerSubtitle(result, layers)}
        trailing={<View style={[styles.swatch, { backgroundColor: result.layer.color }]} />}
      />
      {result.crossesItself && <CrossingWarning />}
      <FigureGrid figures={formatLayerResult(result, notation)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  swatch: { width: 20, height: 20, borderRadius: 10, borderWidth: 2, borderColor: palette.white },
});
