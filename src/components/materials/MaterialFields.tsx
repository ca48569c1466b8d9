import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { FieldGrid } from '@/components/shared/FieldGrid';
import { LengthField } from '@/components/shared/LengthField';
import { NumberField } from '@/components/shared/NumberField';
import { TextField } from '@/components/shared/TextField';
import { TileChoice } from '@/components/shared/TileChoice';
import { formatPriceUnit } from '@/core/materials/describeMaterial';
import {
  changeKind,
  changeUnit,
  getFieldUnit,
  isLengthField,
  listFields,
  listRateUnits,
  MEASURES,
} from '@/core/materials/formChoices';
import { getCurrencyStyle } from '@/core/materials/money';
import type { MaterialFormState } from '@/hooks/materials/useMaterialForm';
import { useMoneyFormat } from '@/hooks/materials/useMoneyFormat';
import { useNotation } from '@/hooks/useNotation';
import type { MaterialFieldName, MeasureKind, NumberFieldName } from '@/types/materials.types';

const FIELD_LABELS: Record<MaterialFieldName, string> = {
  depth: 'Depth',
  height: 'Height',
  spacing: 'Spacing',
  rate: 'Rate',
  coats: 'Coats',
  count: 'Count',
  wastePercent: 'Waste',
  packSize: 'Pack size',
  price: 'Price',
};

const BASIS_LABELS = { area: 'Over the area', length: 'Along the length', wall: 'On the walls' };

interface StateProps {
  state: MaterialFormState;
}

const MaterialField: React.FC<StateProps & { name: MaterialFieldName }> = ({ state, name }) => {
  const { form, parsed, isSubmitted, getInputProps } = state;
  const notation = useNotation();
  const { symbol } = getCurrencyStyle(useMoneyFormat().currency);
  const field = parsed.fields[name] ?? { ok: true, value: null };
  const inputProps = { label: FIELD_LABELS[name], ...getInputProps(name) };

  if (isLengthField(name)) {
    return (
      <LengthField
        optional
        placeholder={field.ok ? 'Optional' : undefined}
        unit={getFieldUnit(name, form, notation)}
        error={!field.ok && isSubmitted ? field.reason : null}
        {...inputProps}
      />
    );
  }
  const units: Record<NumberFieldName, string> = {
    rate: form.rateUnit,
    coats: '',
    count: 'per layer',
    wastePercent: '%',
    packSize: form.unit === 'each' ? 'items' : form.unit,
    price: formatPriceUnit(form.unit, form.packSize.trim() !== ''),
  };
  const placeholders: Partial<typeof units> = { rate: '', coats: '1', count: '1', price: symbol };
  return (
    <NumberField
      unit={units[name]}
      placeholder={placeholders[name]}
      parsed={field}
      isSubmitted={isSubmitted}
      {...inputProps}
    />
  );
};

const MeasureChoices: React.FC<StateProps> = ({ state: { form, handleChange } }) => {
  const notation = useNotation();
  const { units } = MEASURES[form.kind];
  return (
    <>
      <AppText variant="secondary">Measured by</AppText>
      <TileChoice
        label="Measured by"
        options={Object.keys(MEASURES) as MeasureKind[]}
        value={form.kind}
        nameOf={(kind) => MEASURES[kind].label}
        onChange={(kind) => handleChange(changeKind(form, kind, notation))}
      />
      {units.length > 1 && (
        <>
          <AppText variant="secondary">Sold by</AppText>
          <TileChoice
            label="Sold by"
            layout="fiveColumns"
            options={units}
            value={form.unit}
            onChange={(unit) => handleChange(changeUnit(form, unit, notation))}
          />
        </>
      )}
      {form.kind === 'spacing' && (
        <>
          <AppText variant="secondary">Placed</AppText>
          <TileChoice
            label="Placed"
            options={['area', 'length'] as const}
            value={form.spacingBasis}
            nameOf={(basis) => BASIS_LABELS[basis]}
            onChange={(spacingBasis) => handleChange({ ...form, spacingBasis })}
          />
        </>
      )}
      {form.kind === 'rate' && (
        <>
          <AppText variant="secondary">Applied</AppText>
          <TileChoice
            label="Applied"
            options={['area', 'wall'] as const}
            value={form.rateBasis}
            nameOf={(basis) => BASIS_LABELS[basis]}
            onChange={(rateBasis) => handleChange({ ...form, rateBasis })}
          />
          <AppText variant="secondary">Rate in</AppText>
          <TileChoice
            label="Rate in"
            options={listRateUnits(form.unit)}
            value={form.rateUnit}
            onChange={(rateUnit) => handleChange({ ...form, rateUnit })}
          />
        </>
      )}
    </>
  );
};

export const MaterialFields: React.FC<StateProps> = ({ state }) => {
  const { form, parsed, isSubmitted, getInputProps } = state;
  return (
    <>
      <TextField
        label="Name"
        placeholder="Turf, skirting, paint…"
        error={!parsed.name.ok && (isSubmitted || form.name !== '') ? parsed.name.reason : null}
        {...getInputProps('name')}
      />
      <MeasureChoices state={state} />
      <FieldGrid>
        {listFields(form).map((name) => (
          <MaterialField key={name} state={state} name={name} />
        ))}
      </FieldGrid>
    </>
  );
};
