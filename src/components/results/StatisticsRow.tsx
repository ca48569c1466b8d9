import React, { useState } from 'react';

import { counted } from '@/core/exchange/wording';
import { formatStatistics } from '@/core/results/formatResults';
import { useNotation } from '@/hooks/useNotation';
import type { ProjectResults } from '@/types/figures.types';

import { FigureGrid } from './FigureGrid';
import { ResultRow } from './ResultRow';

export const StatisticsRow: React.FC<{ results: ProjectResults }> = ({
  results: { statistics },
}) => {
  const notation = useNotation();
  const [isExpanded, setExpanded] = useState(false);
  return (
    <ResultRow
      testID="results-statistics"
      title="Statistics"
      subtitle={`${counted(statistics.count, 'area')} in the total`}
      values={[]}
      icon={isExpanded ? 'expand-less' : 'expand-more'}
      isExpanded={isExpanded}
      onPress={() => setExpanded(!isExpanded)}
    >
      {isExpanded && <FigureGrid figures={formatStatistics(statistics, notation)} />}
    </ResultRow>
  );
};
