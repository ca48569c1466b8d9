import React from 'react';

import { ExportButton } from '@/components/results/ExportButton';
import { NoResults } from '@/components/results/NoResults';
import { ResultsList } from '@/components/results/ResultsList';
import { Page } from '@/components/shared/Page';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { TaskProgress } from '@/components/shared/TaskProgress';
import { TitleBar } from '@/components/shared/TitleBar';
import { useResults } from '@/hooks/figures/useResults';
import { useResultsTask } from '@/hooks/figures/useResultsTask';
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

export const ResultsScreen: React.FC = () => {
  const { goBack } = useAppNavigation();
  const { isReady, fraction } = useResultsTask();
  if (isReady) return <MeasuredResults />;
  return (
    <Page title="Results" onBack={goBack}>
      <TaskProgress label="Measuring…" fraction={fraction} onCancel={goBack} />
    </Page>
  );
};
