import React from 'react';

import { QuotePage } from '@/components/quote/QuotePage';
import { useQuotedProject } from '@/hooks/quote/useQuotedProject';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const QuoteScreen: React.FC = () => (
  <QuotePage project={useQuotedProject()} onBack={useAppNavigation().goBack} />
);
