import React from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { compareScales } from '@/core/scale/compareScales';
import type { ScaleSheet } from '@/hooks/scale/useScaleSheet';
import { palette } from '@/theme';

import { LengthForm } from './LengthForm';

export const CheckForm: React.FC<{ sheet: ScaleSheet }> = ({ sheet }) => {
  const { decimalMark } = useServices().device;
  if (!sheet.proposal.ok) {
    return (
      <Notice
        icon="info"
        title="There is no scale to check yet"
        detail="Set one first. Then measure a second known length here to see how far the two differ."
      />
    );
  }

  const second = sheet.propose('line');
  const verdict = second.ok ? compareScales(sheet.proposal.value, second.value, decimalMark) : null;
  return (
    <LengthForm sheet={sheet} label="Length">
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
          onPress={() => sheet.handleAccept(second)}
        />
      )}
    </LengthForm>
  );
};
