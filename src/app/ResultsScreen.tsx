import React from 'react';

import { ExportButton } from '@/components/results/ExportButton';
import { NoResults } from '@/components/results/NoResults';
import { ResultsGate } from '@/components/results/ResultsGate';
import { ResultsList } from '@/components/results/ResultsList';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { TitleBar } from '@/components/shared/TitleBar';
import { useResults } from '@/hooks/figures/useResults';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const MeasuredResults: React.FC = () => {
  const navigation = useAppNavigation();
  const results = useResults();
  const hasFigures = results.sheets.some(({ hasScale, rows }) => hasScale && rows.length > 0);
  return (
    <ScreenFrame>
      <TitleBar
        title="Results"
        onBack={navigation.goBack}
        trailing={hasFigures && <ExportButton />}
      />
      {hasFigures ? <ResultsList results={results} /> : <NoResults results={results} />}
    </ScreenFrame>
  );
};

export const ResultsScreen: React.FC = () => (
  <ResultsGate title="Results">
    <MeasuredResults />
  </ResultsGate>
);
