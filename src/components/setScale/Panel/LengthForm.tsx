import React from 'react';

import { LengthField } from '@/components/shared/LengthField';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';

import { FieldWithDone } from './FieldWithDone';
import { UnitChoice } from './UnitChoice';

interface LengthFormProps extends React.PropsWithChildren {
  form: ScaleForm;
  label: string;
}

export const LengthForm: React.FC<LengthFormProps> = ({ form, label, children }) => {
  const handleDone = (): void => form.handleAccept(form.proposal);
  return (
    <>
      <FieldWithDone onDone={handleDone}>
        <LengthField
          label={label}
          value={form.entry.text}
          unit={form.entry.unit}
          error={form.refusal}
          onChangeText={(text) => form.handleEntry({ text })}
        />
      </FieldWithDone>
      {children}
      <UnitChoice form={form} />
    </>
  );
};
