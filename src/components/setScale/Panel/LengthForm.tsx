import React from 'react';

import { LengthField } from '@/components/shared/LengthField';
import type { ScaleSheet } from '@/hooks/scale/useScaleSheet';

import { FieldWithDone } from './FieldWithDone';
import { UnitChoice } from './UnitChoice';

interface LengthFormProps extends React.PropsWithChildren {
  sheet: ScaleSheet;
  label: string;
}

export const LengthForm: React.FC<LengthFormProps> = ({ sheet, label, children }) => {
  const handleDone = (): void => sheet.handleAccept(sheet.proposal);
  return (
    <>
      <FieldWithDone onDone={handleDone}>
        <LengthField
          label={label}
          value={sheet.entry.text}
          unit={sheet.entry.unit}
          error={sheet.refusal}
          onChangeText={(text) => sheet.handleEntry({ text })}
        />
      </FieldWithDone>
      {children}
      <UnitChoice sheet={sheet} />
    </>
  );
};
