import React, { useState } from 'react';

import { counted } from '@/core/exchange/wording';
import { formatStatistics } from '@/core/results/formatResults';
import { MIN_HISTOGRAM_COUNT } from '@/core/results/histogram';
import { useNotation } from '@/hooks/useNotation';
import type { ProjectResults } from '@/types/figures.types';

import { AreaHistogram } from './AreaHistogram';
import { FigureGrid } from './FigureGrid';
import { ResultRow } from './ResultRow';

export const StatisticsRow: React.FC<{ results: ProjectResults }> = ({
  results: { statistics },
}) => {
  const notation = useNotation();
  const [isExpanded, setExpanded] = useState(false);
  const { count, sample, median, standardDeviation } = statistics;
  const hasHistogram = sample.length >= MIN_HISTOGRAM_COUNT && standardDeviation !== 0;
  return (
    <ResultRow
      testID="results-statistics"
      title="Statistics"
      subtitle={
        sample.length < count
          ? `${counted(sample.length, 'area')}, leaving out ${count - sample.length} cut by the border`
          : `${counted(count, 'area')} in the total`
      }
      values={[]}
      icon={isExpanded ? 'expand-less' : 'expand-more'}
      isExpanded={isExpanded}
      onPress={() => setExpanded(!isExpanded)}
    >
      {hasHistogram && median !== null && <AreaHistogram areas={sample} median={median} />}
      {isExpanded && <FigureGrid figures={formatStatistics(statistics, notation)} />}
    </ResultRow>
  );
};
