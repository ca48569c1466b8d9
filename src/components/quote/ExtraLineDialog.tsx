import React, { useState } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { FieldGrid } from '@/components/shared/FieldGrid';
import { MenuRow } from '@/components/shared/MenuRow';
import { NumberField } from '@/components/shared/NumberField';
import { TextField } from '@/components/shared/TextField';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useServices } from '@/contexts/ServicesContext';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { getCurrencyStyle } from '@/core/materials/money';
import { parseNumberField } from '@/core/materials/numberFields';
import { formatFieldValue } from '@/core/materials/quantityUnits';
import { deleteExtraLine, QUOTE_LIMITS, saveExtraLine } from '@/core/quote/quoteEdits';
import { useMoneyFormat } from '@/hooks/materials/useMoneyFormat';
import { useAppStore } from '@/hooks/useAppStore';
import { editQuote } from '@/store/profile/pricingActions';
import type { ExtraLine } from '@/types/quote.types';

interface ExtraLineDialogProps {
  /** Null creates a new line. */
  line: ExtraLine | null;
  onClose: () => void;
}

export const ExtraLineDialog: React.FC<ExtraLineDialogProps> = ({ line, onClose }) => {
  const store = useAppStore();
  const { newId } = useServices().device;
  const { currency, decimalMark } = useMoneyFormat();
  const [name, setName] = useState(line?.name ?? '');
  const [quantityText, setQuantityText] = useState(
    line ? formatFieldValue(line.quantity, decimalMark) : '',
  );
  const [priceText, setPriceText] = useState(
    line ? formatFieldValue(Math.abs(line.price), decimalMark) : '',
  );
  // A phone's decimal keypad has no minus sign.
  const [isDiscount, setDiscount] = useState(line !== null && line.price < 0);
  const [isSubmitted, setSubmitted] = useState(false);
  const quantity = parseNumberField('quantity', quantityText, decimalMark);
  const price = parseNumberField('linePrice', priceText, decimalMark);

  function handleSave(): void {
    setSubmitted(true);
    if (name.trim() === '' || !quantity.ok || !price.ok || price.value === null) return;
    const edited = {
      id: line?.id ?? newId(),
      name: name.trim(),
      quantity: quantity.value ?? 1,
      price: isDiscount ? 0 - Math.abs(price.value) : price.value,
    };
    store.dispatch(editQuote(saveExtraLine(edited)));
    onClose();
  }

  function handleDelete(deleted: ExtraLine): void {
    store.dispatch(editQuote(deleteExtraLine(deleted.id)));
    notifyDeletion(store, deleted.name);
    onClose();
  }

  return (
    <Dialog
      title={line ? 'Edit line' : 'New line'}
      actions={[{ label: 'Save', onPress: handleSave }]}
      confirmsDiscard
      onClose={onClose}
    >
      <TextField
        label="Description"
        placeholder="Labour, delivery, skip hire…"
        value={name}
        error={isSubmitted && name.trim() === '' ? 'Enter a description' : null}
        maxLength={QUOTE_LIMITS.nameLength}
        autoFocus={line === null}
        onChangeText={setName}
      />
      <FieldGrid>
        <NumberField
          label="Quantity"
          unit=""
          placeholder="1"
          value={quantityText}
          parsed={quantity}
          onChangeText={setQuantityText}
        />
        <NumberField
          label="Price"
          unit="each"
          placeholder={getCurrencyStyle(currency).symbol}
          value={priceText}
          parsed={price}
          isSubmitted={isSubmitted}
          onChangeText={setPriceText}
        />
      </FieldGrid>
      <ToggleRow
        label="Discount"
        detail="Comes off the total"
        value={isDiscount}
        onChange={setDiscount}
      />
      {line && (
        <MenuRow label="Delete line" icon="delete" danger onPress={() => handleDelete(line)} />
      )}
    </Dialog>
  );
};
