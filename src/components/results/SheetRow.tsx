import React from 'react';

import { formatSheetSummary } from '@/core/results/formatResults';
import { areaFigure, getLeadingValues } from '@/core/results/wording';
import { useShowSheet } from '@/hooks/sheets/useShowSheet';
import { useNotation } from '@/hooks/useNotation';
import type { SheetResults } from '@/types/figures.types';

import { ResultRow } from './ResultRow';

export const SheetRow: React.FC<{ results: SheetResults }> = ({ results }) => {
  const notation = useNotation();
  const showSheet = useShowSheet();
  const { sheet, hasScale, totals } = results;
  return (
    <ResultRow
      testID="results-sheet"
      title={sheet.name}
      subtitle={formatSheetSummary(results)}
      values={hasScale ? getLeadingValues(areaFigure('Area', totals.net, notation)) : []}
      icon="chevron-right"
      onPress={() => showSheet(sheet)}
    />
  );
};
