import React, { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { MenuRow } from '@/components/shared/MenuRow';
import { formatExtraLine } from '@/core/quote/formatQuoteLines';
import { useMoneyFormat } from '@/hooks/materials/useMoneyFormat';
import type { ExtraLine, Quote } from '@/types/quote.types';

import { BusinessRow } from './BusinessRow';
import { ClientDialog } from './ClientDialog';
import { ExtraLineDialog } from './ExtraLineDialog';
import { SitePhotos } from './SitePhotos';

type OpenDialog = { kind: 'client' } | { kind: 'line'; line: ExtraLine | null };

export const QuoteDetails: React.FC<{ quote: Quote }> = ({ quote }) => {
  const format = useMoneyFormat();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const handleClose = (): void => setDialog(null);
  return (
    <Card style={styles.card}>
      <BusinessRow updatesQuote />
      <MenuRow
        label="Client and notes"
        icon="person"
        detail={quote.client.split('\n')[0] || 'Who the quote is for'}
        onPress={() => setDialog({ kind: 'client' })}
      />
      {quote.extraLines.map((line) => (
        <MenuRow
          key={line.id}
          label={line.name}
          icon="edit"
          detail={formatExtraLine(line, format).cost}
          onPress={() => setDialog({ kind: 'line', line })}
        />
      ))}
      <MenuRow
        label="Add line"
        icon="add"
        detail="Labour, delivery or a discount"
        onPress={() => setDialog({ kind: 'line', line: null })}
      />
      <SitePhotos photos={quote.photos} />
      {dialog?.kind === 'client' && <ClientDialog quote={quote} onClose={handleClose} />}
      {dialog?.kind === 'line' && <ExtraLineDialog line={dialog.line} onClose={handleClose} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
});
