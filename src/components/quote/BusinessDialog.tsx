import React, { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/shared/Dialog';
import { FieldGrid } from '@/components/shared/FieldGrid';
import { IconButton } from '@/components/shared/IconButton';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { NumberField } from '@/components/shared/NumberField';
import { Progress } from '@/components/shared/Progress';
import { TextField } from '@/components/shared/TextField';
import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { parseNumberField } from '@/core/materials/numberFields';
import { formatFieldValue } from '@/core/materials/quantityUnits';
import { importLogo } from '@/core/quote/importQuotePictures';
import { createTax, QUOTE_LIMITS } from '@/core/quote/quoteEdits';
import { useImportFlow } from '@/hooks/pictures/useImportFlow';
import { metrics, palette } from '@/theme';
import type { Business } from '@/types/quote.types';

import { MultilineField } from './MultilineField';

interface BusinessDialogProps {
  business: Business | null;
  onSave: (business: Business) => void;
  onClose: () => void;
}

export const BusinessDialog: React.FC<BusinessDialogProps> = ({ business, onSave, onClose }) => {
  const { decimalMark } = useServices().device;
  const [name, setName] = useState(business?.name ?? '');
  const [contact, setContact] = useState(business?.contact ?? '');
  const [logo, setLogo] = useState(business?.logo ?? null);
  const [taxName, setTaxName] = useState(business?.tax?.name ?? '');
  const [taxText, setTaxText] = useState(
    business?.tax ? formatFieldValue(business.tax.percent, decimalMark) : '',
  );
  const { step, fault, handleStart } = useImportFlow(setLogo);
  const taxPercent = parseNumberField('taxPercent', taxText, decimalMark);

  function handleSave(): void {
    if (!taxPercent.ok) return;
    const tax = createTax(taxName, taxPercent.value);
    onSave({ name: name.trim(), contact: contact.trim(), logo, tax });
    onClose();
  }

  return (
    <Dialog
      title="Business details"
      actions={[{ label: 'Save', disabled: !taxPercent.ok || step !== null, onPress: handleSave }]}
      confirmsDiscard
      onClose={onClose}
    >
      <TextField
        label="Business name"
        value={name}
        maxLength={QUOTE_LIMITS.nameLength}
        autoCapitalize="words"
        onChangeText={setName}
      />
      <MultilineField
        label="Contact details"
        placeholder="Address, phone, e-mail, tax number"
        value={contact}
        maxLength={QUOTE_LIMITS.addressLength}
        onChangeText={setContact}
      />
      <FieldGrid>
        <NumberField
          label="Tax"
          unit="%"
          value={taxText}
          parsed={taxPercent}
          onChangeText={setTaxText}
        />
        <TextField
          label="Tax name"
          placeholder="VAT, GST…"
          value={taxName}
          maxLength={LIMITS.nameLength}
          onChangeText={setTaxName}
        />
      </FieldGrid>
      {logo && (
        <View style={styles.logoRow}>
          <Image
            aria-label="Logo"
            source={{ uri: `data:image/jpeg;base64,${logo.jpegBase64}` }}
            resizeMode="contain"
            style={styles.logo}
          />
          <IconButton label="Remove logo" icon="delete-outline" onPress={() => setLogo(null)} />
        </View>
      )}
      {step && <Progress label="Preparing the logo…" />}
      {!logo && !step && (
        <MenuRow
          label="Add logo"
          icon="add-photo-alternate"
          onPress={() => handleStart(importLogo)}
        />
      )}
      {fault && <Notice title={fault.title} detail={fault.message} />}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  logoRow: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  logo: { width: 128, height: 64, borderRadius: metrics.radius, backgroundColor: palette.white },
});
