import React from 'react';

import { formatChange } from '@/core/results/compareSheets';
import { areaFigure, getLeadingValues } from '@/core/results/wording';
import { formatSheetDate } from '@/core/sheets/sheetDate';
import { useShowSheet } from '@/hooks/sheets/useShowSheet';
import { useNotation } from '@/hooks/useNotation';
import type { SheetComparison } from '@/types/figures.types';

import { ResultRow } from '../ResultRow';

export const ComparisonRow: React.FC<{ comparison: SheetComparison }> = ({ comparison }) => {
  const notation = useNotation();
  const showSheet = useShowSheet();
  const { sheet, area, changeFromPrevious } = comparison;
  const notes = [
    sheet.date ? formatSheetDate(sheet.date) : 'No date',
    changeFromPrevious !== null && formatChange(changeFromPrevious, notation.decimalMark),
  ];
  return (
    <ResultRow
      testID="results-comparison"
      title={sheet.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      values={getLeadingValues(areaFigure('Area', area, notation))}
      icon="chevron-right"
      onPress={() => showSheet(sheet)}
    />
  );
};
