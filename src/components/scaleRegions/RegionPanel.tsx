import React from 'react';

import { FieldWithDone } from '@/components/setScale/Panel/FieldWithDone';
import { scalePanelStyles } from '@/components/setScale/Panel/ScalePanel';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { LENGTH_INPUT_PROPS, LengthField } from '@/components/shared/LengthField';
import { MenuRow } from '@/components/shared/MenuRow';
import { TextField } from '@/components/shared/TextField';
import { TileChoice } from '@/components/shared/TileChoice';
import { SCALE_WAY_NAMES } from '@/constants/scaleWays';
import { useServices } from '@/contexts/ServicesContext';
import { formatScale } from '@/core/scale/formatScale';
import { findUnusedScales } from '@/core/scale/scaleRegions';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import type { RegionForm } from '@/hooks/scale/useRegionForm';

const PDF_METHODS = ['printed', 'line'] as const;

export const RegionPanel: React.FC<{ form: RegionForm }> = ({ form }) => {
  const { decimalMark } = useServices().device;
  const { sheet, entry, error, handleChange, handleDone } = form;
  const statedScales = findUnusedScales(
    { ...sheet, scaleRegions: [] },
    usePrintedScales(sheet.image).scales,
  );
  const fieldProps = {
    value: entry.text,
    error,
    onChangeText: (text: string) => handleChange({ text }),
    onSubmitEditing: handleDone,
  };

  return (
    <FormScrollView contentStyle={scalePanelStyles.panel}>
      {sheet.scaleRegions.length > 0 && (
        <TileChoice
          label="Region"
          options={[null, ...sheet.scaleRegions]}
          value={sheet.scaleRegions.find(({ id }) => id === entry.regionId) ?? null}
          nameOf={(region) =>
            region ? `Edit ${formatScale(region.scale, sheet.image, decimalMark)}` : 'New region'
          }
          onChange={form.handleSelect}
        />
      )}
      {sheet.image.pageSize && (
        <TileChoice
          label="Way to set the scale"
          layout="row"
          options={PDF_METHODS}
          value={entry.method}
          nameOf={(method) => SCALE_WAY_NAMES[method]}
          onChange={(method) =>
            method !== entry.method && handleChange({ method, text: '', marks: [] })
          }
        />
      )}
      {entry.method === 'printed' && statedScales.length > 0 && (
        <TileChoice
          label="Scales on this page"
          options={statedScales}
          value={statedScales.find(({ text }) => text === entry.text) ?? null}
          nameOf={({ text }) => text}
          onChange={form.handleStatedScale}
        />
      )}
      <FieldWithDone onDone={handleDone}>
        {entry.method === 'printed' ? (
          <TextField
            {...LENGTH_INPUT_PROPS}
            label="Scale"
            placeholder="Such as 1:20"
            {...fieldProps}
          />
        ) : (
          <LengthField label="Length" unit={entry.unit} {...fieldProps} />
        )}
      </FieldWithDone>
      {entry.regionId !== null && (
        <MenuRow label="Delete region" icon="delete" danger onPress={form.handleDelete} />
      )}
    </FormScrollView>
  );
};
