import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CostCard } from '@/components/materials/CostCard';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { Progress } from '@/components/shared/Progress';
import { useServices } from '@/contexts/ServicesContext';
import { getUnpricedWarning, getUnusedWarning } from '@/core/materials/describeMaterial';
import { getQuoteTotals } from '@/core/quote/getQuoteTotals';
import { getTotalWarnings } from '@/core/results/formatResults';
import { getProjectResults } from '@/core/results/getProjectResults';
import { useQuotePdf } from '@/hooks/quote/useQuotePdf';
import { metrics } from '@/theme';
import type { QuotedProject } from '@/types/exchange.types';

import { QuoteDetails } from './QuoteDetails';
import { QuotePreview } from './QuotePreview';

interface QuotePageProps {
  project: QuotedProject;
  onBack: () => void;
}

export const QuotePage: React.FC<QuotePageProps> = ({ project, onBack }) => {
  const { pickFolder } = useServices();
  const results = useMemo(() => getProjectResults(project), [project]);
  const { bytes, hasFailed, isSending, handleRetry, handleSend } = useQuotePdf(project);
  const isReady = bytes !== null && !isSending;

  return (
    <Page
      title="Quote"
      onBack={onBack}
      trailing={
        <ActionButton
          label="Share"
          icon="ios-share"
          disabled={!isReady}
          onPress={() => handleSend('share')}
          style={styles.share}
        />
      }
    >
      <CostCard
        caption={project.quote.tax ? 'Total with tax' : 'Total'}
        cost={getQuoteTotals(project, results.materials).total}
        currency={project.currency}
        warnings={[
          getUnpricedWarning(results.materials),
          getUnusedWarning(results.materials),
          ...getTotalWarnings(results),
        ]}
        testID="quote-total"
      />
      <QuoteDetails quote={project.quote} />
      {pickFolder && (
        <ActionButton
          label="Save to folder"
          icon="folder"
          look="outlined"
          disabled={!isReady}
          onPress={() => handleSend('folder')}
        />
      )}
      <AppText variant="heading" role="heading" aria-level={2}>
        Preview
      </AppText>
      {bytes && <QuotePreview bytes={bytes} />}
      {!bytes && !hasFailed && <Progress label="Making the quote…" />}
      {hasFailed && (
        <Notice
          title="Couldn't make the quote"
          detail="Remove any photo that is missing, then retry."
        >
          <ActionButton label="Retry" onPress={handleRetry} />
        </Notice>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  share: { width: 'auto', minHeight: metrics.target, marginRight: 10 },
});
