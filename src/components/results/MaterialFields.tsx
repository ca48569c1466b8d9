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

const UNITS = Object.keys(QUANTITY_UNITS) as QuantityUnit[];

export const MaterialFields: React.FC<{ state: MaterialFormState }> = ({ state }) => {
  const { form, fields, hasSubmitErrors, handleChange } = state;
  const { isVolume, depthUnit } = QUANTITY_UNITS[form.unit];
  return (
    <>
      <TextField
        label="Name"
        placeholder="Turf, gravel, tiles…"
        value={form.name}
        error={!fields.name.ok && (hasSubmitErrors || form.name !== '') ? fields.name.reason : null}
        onChangeText={(name) => handleChange({ name })}
      />
      <AppText variant="secondary">Sold by</AppText>
      <TileChoice
        label="Sold by"
        options={UNITS}
        value={form.unit}
        onChange={(unit) => handleChange({ unit })}
      />
      <NumberField
        label="Waste"
        unit="%"
        value={form.wastePercent}
        parsed={fields.wastePercent}
        onChangeText={(wastePercent) => handleChange({ wastePercent })}
      />
      <LengthField
        label="Depth"
        optional
        placeholder={isVolume ? undefined : 'Optional'}
        unit={depthUnit}
        value={form.depth}
        error={fields.depth.ok ? null : fields.depth.reason}
        onChangeText={(depth) => handleChange({ depth })}
      />
      <NumberField
        label="Pack size"
        unit={form.unit}
        value={form.packSize}
        parsed={fields.packSize}
        onChangeText={(packSize) => handleChange({ packSize })}
      />
      <NumberField
        label="Price"
        unit={pricedPer(form.unit, form.packSize.trim() !== '')}
        value={form.price}
        parsed={fields.price}
        onChangeText={(price) => handleChange({ price })}
      />
    </>
  );
};
