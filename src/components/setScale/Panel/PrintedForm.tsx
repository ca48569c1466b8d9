import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { LENGTH_INPUT_PROPS } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { TileChoice } from '@/components/shared/TileChoice';
import { useServices } from '@/contexts/ServicesContext';
import { parsePrintedScale } from '@/core/scale/parsePrintedScale';
import { metresPer } from '@/core/units/convert';
import { formatLength, formatNumber } from '@/core/units/format';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import type { LengthUnit } from '@/types/units.types';

import { FieldWithDone } from './FieldWithDone';

const COMMON_SCALES = ['1:50', '1:100', `1/4" = 1'-0"`, `1" = 20'`];

export const PrintedForm: React.FC<{ form: ScaleForm }> = ({ form }) => {
  const { decimalMark } = useServices().device;
  const { text } = form.entry;
  const { width = 0, height = 0 } = form.image.pageSize ?? {};
  const read = parsePrintedScale(text, decimalMark, form.image.pageSize);
  const handleText = (typed: string): void => form.handleEntry({ text: typed });
  const handleDone = (): void => form.handleAccept(form.proposal);
  const sizeIn = (unit: LengthUnit): string =>
    `${formatNumber(width / metresPer(unit), decimalMark)} × ${formatLength(height, unit, decimalMark)}`;

  return (
    <>
      <FieldWithDone onDone={handleDone}>
        <TextField
          {...LENGTH_INPUT_PROPS}
          label="Scale"
          value={text}
          note={read.ok ? `= 1:${formatNumber(read.value.ratio, decimalMark, 7)}` : null}
          error={!read.ok && text !== '' ? read.reason : form.refusal}
          onChangeText={handleText}
          onSubmitEditing={handleDone}
        />
      </FieldWithDone>
      <TileChoice
        label="Common scales"
        options={COMMON_SCALES}
        value={text}
        onChange={handleText}
      />
      <AppText variant="secondary">
        The page is {sizeIn('mm')} ({sizeIn('in')}). If it may have been reduced, use Check scale.
      </AppText>
    </>
  );
};
