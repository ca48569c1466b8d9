import React from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { compareScales } from '@/core/scale/compareScales';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import { palette } from '@/theme';

import { LengthForm } from './LengthForm';

export const CheckForm: React.FC<{ form: ScaleForm }> = ({ form }) => {
  const { decimalMark } = useServices().device;
  if (!form.proposal.ok) {
    return (
      <Notice
        icon="info"
        title="There is no scale to check yet"
        detail="Set one first. Then measure a second known length here to see how far the two differ."
      />
    );
  }

  const second = form.propose('line');
  const verdict = second.ok ? compareScales(form.proposal.value, second.value, decimalMark) : null;
  return (
    <LengthForm form={form} label="Length">
      {verdict && (
        <View role="status">
          <AppText variant="strong" color={verdict.agrees ? palette.successOnNavy : palette.action}>
            {verdict.headline}
          </AppText>
          <AppText variant="secondary">{verdict.detail}</AppText>
        </View>
      )}
      {verdict?.agrees === false && (
        <ActionButton
          label="Use this line as the scale"
          look="outlined"
          onPress={() => form.handleAccept(second)}
        />
      )}
    </LengthForm>
  );
};
