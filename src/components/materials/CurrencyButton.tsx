import countryToCurrency from 'country-to-currency';
import React, { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { TextField } from '@/components/shared/TextField';
import { Tile } from '@/components/shared/Tile';
import { TileChoice } from '@/components/shared/TileChoice';
import { useServices } from '@/contexts/ServicesContext';
import { useMoneyFormat } from '@/hooks/materials/useMoneyFormat';
import { useAppDispatch } from '@/hooks/useAppStore';
import { changeCurrency } from '@/store/profile/pricingActions';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF', 'INR'];
const KNOWN_CURRENCIES = new Set<string>(Object.values(countryToCurrency));

const CurrencyDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [text, setText] = useState(useMoneyFormat().currency);
  const code = text.trim().toUpperCase();
  const isValid = KNOWN_CURRENCIES.has(code);
  const options = [...new Set([device.currency, ...COMMON_CURRENCIES])];

  const handleSave = (): void => {
    dispatch(changeCurrency(code));
    onClose();
  };

  return (
    <Dialog
      title="Currency"
      actions={[{ label: 'Save', disabled: !isValid, onPress: handleSave }]}
      onClose={onClose}
    >
      <TileChoice
        label="Common currencies"
        layout="fourColumns"
        options={options.slice(0, COMMON_CURRENCIES.length)}
        value={code}
        onChange={setText}
      />
      <TextField
        label="Currency code"
        value={text}
        error={isValid ? null : 'Enter a code of three letters, such as SEK'}
        autoCapitalize="characters"
        selectTextOnFocus
        onChangeText={setText}
      />
      <AppText variant="secondary">Prices keep their numbers. Nothing is converted.</AppText>
    </Dialog>
  );
};

/** Shows `currency`, and opens the dialog that changes the project's. */
export const CurrencyButton: React.FC<{ currency: string | undefined }> = ({ currency }) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tile
        label={currency ?? 'Currency'}
        aria-label={currency ? `Currency, ${currency}` : 'Currency'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CurrencyDialog onClose={() => setOpen(false)} />}
    </>
  );
};
