import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { CROSSING_WARNING } from '@/core/results/wording';
import { palette } from '@/theme';

export const CrossingWarning: React.FC = () => (
  <AppText variant="secondary" color={palette.action}>
    {CROSSING_WARNING}
  </AppText>
);
