import { useMemo } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { createQuote } from '@/core/quote/quoteEdits';
import { useMoneyFormat } from '@/hooks/materials/useMoneyFormat';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/store/profile/profileSlice';
import type { QuotedProject } from '@/types/exchange.types';

/** Returns the open project with the currency and the quote that its first quote edit would store. */
export function useQuotedProject(): QuotedProject {
  const project = useOpenProject();
  const { currency } = useMoneyFormat();
  const tax = useAppSelector(selectProfile).business?.tax ?? null;
  return useMemo(
    () => ({ ...project, currency, quote: project.quote ?? createQuote(tax) }),
    [project, currency, tax],
  );
}
