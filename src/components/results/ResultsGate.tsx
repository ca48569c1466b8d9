import React from 'react';

import { Page } from '@/components/shared/Page';
import { TaskProgress } from '@/components/shared/TaskProgress';
import { useResultsTask } from '@/hooks/figures/useResultsTask';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Shows a progress page until every sheet is measured, and then the screen in `children`. */
export const ResultsGate: React.FC<React.PropsWithChildren<{ title: string }>> = ({
  title,
  children,
}) => {
  const { goBack } = useAppNavigation();
  const { isReady, fraction } = useResultsTask();
  if (isReady) return children;
  return (
    <Page title={title} onBack={goBack}>
      <TaskProgress label="Measuring…" fraction={fraction} onCancel={goBack} />
    </Page>
  );
};
