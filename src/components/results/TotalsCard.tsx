import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { formatTotals } from '@/core/results/formatResults';
import { useNotation } from '@/hooks/useNotation';
import type { Results } from '@/types/figures.types';

import { CrossingWarning } from './CrossingWarning';
import { FigureGrid } from './FigureGrid';

export const TotalsCard: React.FC<{ results: Results }> = ({ results: { rows, totals } }) => {
  const notation = useNotation();
  return (
    <Card title="Total" testID="results-total">
      {rows.some(({ crossesItself, layer }) => crossesItself && layer.visible) && (
        <CrossingWarning />
      )}
      <FigureGrid figures={formatTotals(totals, notation)} />
      {totals.covers !== null && (
        <AppText variant="secondary">“Covers” counts each piece of ground once.</AppText>
      )}
      {totals.wgs84 !== null && (
        <AppText variant="secondary">
          Ambit measures on a sphere. Surveys and GIS use the WGS84 ellipsoid.
        </AppText>
      )}
      <AppText variant="secondary">Tap any figure to change its units.</AppText>
    </Card>
  );
};
