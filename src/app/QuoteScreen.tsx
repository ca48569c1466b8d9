import React from 'react';

import { QuotePage } from '@/components/quote/QuotePage';
import { ResultsGate } from '@/components/results/ResultsGate';
import { useQuotedProject } from '@/hooks/quote/useQuotedProject';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const MeasuredQuote: React.FC = () => (
  <QuotePage project={useQuotedProject()} onBack={useAppNavigation().goBack} />
);

export const QuoteScreen: React.FC = () => (
  <ResultsGate title="Quote">
    <MeasuredQuote />
  </ResultsGate>
);
