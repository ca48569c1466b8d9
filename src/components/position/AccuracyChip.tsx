import React from 'react';

import { ValueChip } from '@/components/shared/ValueChip';
import { useServices } from '@/contexts/ServicesContext';
import { describeAccuracy } from '@/core/position/judgeFix';
import { useIsFixStale } from '@/hooks/map/useIsFixStale';
import { useSignal } from '@/hooks/useSignal';

export const AccuracyChip = React.memo(function AccuracyChip() {
  const { locator, device } = useServices();
  const { isOn, fix } = useSignal(locator);
  const isStale = useIsFixStale(fix);
  const values = fix && !isStale ? describeAccuracy(fix, device.decimalMark) : ['No fix'];
  return isOn && <ValueChip testID="gps-accuracy" caption="GPS" values={values} />;
});
