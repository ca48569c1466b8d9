import React, { useState } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { FieldGrid } from '@/components/shared/FieldGrid';
import { NumberField } from '@/components/shared/NumberField';
import { TextField } from '@/components/shared/TextField';
import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { parseNumberField } from '@/core/materials/numberFields';
import { formatFieldValue } from '@/core/materials/quantityUnits';
import { createTax, QUOTE_LIMITS } from '@/core/quote/quoteEdits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { editQuote } from '@/store/profile/pricingActions';
import { selectProfile } from '@/store/profile/profileSlice';
import type { Quote } from '@/types/quote.types';

import { MultilineField } from './MultilineField';

export const ClientDialog: React.FC<{ quote: Quote; onClose: () => void }> = ({
  quote,
  onClose,
}) => {
  const dispatch = useAppDispatch();
  const { decimalMark } = useServices().device;
  const { business } = useAppSelector(selectProfile);
  const [client, setClient] = useState(quote.client);
  const [reference, setReference] = useState(quote.reference);
  const [notes, setNotes] = useState(quote.notes);
  const [taxText, setTaxText] = useState(
    quote.tax ? formatFieldValue(quote.tax.percent, decimalMark) : '',
  );
  const taxPercent = parseNumberField('taxPercent', taxText, decimalMark);

  function handleSave(): void {
    if (!taxPercent.ok) return;
    const tax = createTax((quote.tax ?? business?.tax)?.name ?? '', taxPercent.value);
    const fields = { client: client.trim(), reference: reference.trim(), notes: notes.trim(), tax };
    dispatch(editQuote((current) => ({ ...current, ...fields })));
    onClose();
  }

  return (
    <Dialog
      title="Client and notes"
      actions={[{ label: 'Save', disabled: !taxPercent.ok, onPress: handleSave }]}
      confirmsDiscard
      onClose={onClose}
    >
      <MultilineField
        label="Client"
        placeholder="Name and address"
        value={client}
        maxLength={QUOTE_LIMITS.addressLength}
        autoCapitalize="words"
        autoFocus={quote.client === ''}
        onChangeText={setClient}
      />
      <FieldGrid>
        <TextField
          label="Reference"
          placeholder="Optional"
          value={reference}
          maxLength={LIMITS.nameLength}
          onChangeText={setReference}
        />
        <NumberField
          label="Tax on this quote"
          unit="%"
          value={taxText}
          parsed={taxPercent}
          onChangeText={setTaxText}
        />
      </FieldGrid>
      <MultilineField
        label="Notes"
        placeholder="Terms, dates, what is not included"
        value={notes}
        maxLength={QUOTE_LIMITS.notesLength}
        autoCorrect
        onChangeText={setNotes}
      />
    </Dialog>
  );
};
