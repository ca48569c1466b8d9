import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { palette } from '@/theme';

export const WarningText: React.FC<{ text: string }> = ({ text }) => (
  <AppText variant="secondary" color={palette.action}>
    {text}
  </AppText>
);
