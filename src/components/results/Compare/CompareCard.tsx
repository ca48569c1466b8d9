import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { formatChange, getSeriesEndLabels } from '@/core/results/compareSheets';
import { useNotation } from '@/hooks/useNotation';
import type { SheetComparison } from '@/types/figures.types';

import { Headline } from '../Headline';
import { SeriesChart } from './SeriesChart';

export const CompareCard: React.FC<{ series: SheetComparison[] }> = ({ series }) => {
  const { decimalMark } = useNotation();
  const change = series.at(-1)?.changeFromFirst ?? null;
  return (
    <Card title="Change in area" testID="results-compare">
      {change !== null && (
        <Headline
          value={formatChange(change, decimalMark)}
          detail={`since ${getSeriesEndLabels(series)[0]}`}
        />
      )}
      {series.length > 1 ? (
        <SeriesChart series={series} />
      ) : (
        <AppText variant="secondary">Measure a shape on two sheets to compare them.</AppText>
      )}
    </Card>
  );
};
