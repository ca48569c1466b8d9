import React from 'react';

import { RailButton } from '@/components/shared/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { usePositionCapture } from '@/hooks/map/usePositionCapture';
import { useSignalPart } from '@/hooks/useSignal';

import { FixDialog } from './FixDialog';

export const PositionCapture: React.FC = () => {
  const { locator } = useServices();
  const isOn = useSignalPart(locator, (whereabouts) => whereabouts.isOn);
  const request = usePositionCapture();
  return (
    <>
      <RailButton
        label="Add my position"
        caption="GPS"
        icon="add-location-alt"
        onPress={request.handleAsk}
      />
      {isOn && (
        <RailButton
          label="Stop GPS"
          caption="Stop"
          icon="location-disabled"
          onPress={locator.stop}
        />
      )}
      {request.isHeldUp && <FixDialog request={request} />}
    </>
  );
};
