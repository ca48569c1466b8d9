import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { LengthField } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { TileChoice } from '@/components/shared/TileChoice';
import { pricedPer } from '@/core/materials/describeMaterial';
import { QUANTITY_UNITS } from '@/core/materials/quantityUnits';
import type { MaterialFormState } from '@/hooks/figures/useMaterialForm';
import type { QuantityUnit } from '@/types/materials.types';

import { NumberField } from './NumberField';

const UNITS: QuantityUnit[] = ['m²', 'ha', 'ft²', 'yd²', 'acres', 'm³', 'L', 'ft³', 'yd³'];

export const MaterialFields: React.FC<{ state: MaterialFormState }> = ({ state }) => {
  const { form, fields, isSubmitted, getInputProps, handleUnitChange } = state;
  const { isVolume, depthUnit } = QUANTITY_UNITS[form.unit];
  return (
    <>
      <TextField
        label="Name"
        placeholder="Turf, gravel, tiles…"
        error={!fields.name.ok && (isSubmitted || form.name !== '') ? fields.name.reason : null}
        {...getInputProps('name')}
      />
      <AppText variant="secondary">Sold by</AppText>
      <TileChoice
        label="Sold by"
        layout="fiveColumns"
        options={UNITS}
        value={form.unit}
        onChange={handleUnitChange}
      />
      <NumberField
        label="Waste"
        unit="%"
        parsed={fields.wastePercent}
        {...getInputProps('wastePercent')}
      />
      <LengthField
        label="Depth"
        optional
        placeholder={isVolume ? undefined : 'Optional'}
        unit={depthUnit}
        error={!fields.depth.ok && isSubmitted ? fields.depth.reason : null}
        {...getInputProps('depth')}
      />
      <NumberField
        label="Pack size"
        unit={form.unit}
        parsed={fields.packSize}
        {...getInputProps('packSize')}
      />
      <NumberField
        label="Price"
        unit={pricedPer(form.unit, form.packSize.trim() !== '')}
        parsed={fields.price}
        {...getInputProps('price')}
      />
    </>
  );
};
