import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { Progress } from '@/components/shared/Progress';
import { useServices } from '@/contexts/ServicesContext';
import { describeAccuracy, judgeFix } from '@/core/position/judgeFix';
import type { FixRequest } from '@/hooks/map/useFixRequest';
import { useSignal } from '@/hooks/useSignal';

const WHY =
  'Ambit uses your position only to centre the map and to record the corners that you walk to.';

/** Says why there is no usable fix yet. */
export const FixDialog: React.FC<{ request: FixRequest }> = ({ request }) => {
  const { isExpired, handleAsk, handleTake, handleCancel: onClose } = request;
  const { locator, device } = useServices();
  const { fix, problem } = useSignal(locator);
  const { openSystemSettings } = device;

  if (problem === 'denied') {
    const handleSettings = (): void => {
      onClose();
      void openSystemSettings?.();
    };
    const where = openSystemSettings ? 'Settings' : "your browser's settings for this site";
    return (
      <Dialog
        title="Location access is off"
        actions={openSystemSettings ? [{ label: 'Open settings', onPress: handleSettings }] : []}
        onClose={onClose}
      >
        <AppText>{`${WHY} Allow location in ${where}, then try again.`}</AppText>
      </Dialog>
    );
  }
  if (isExpired && fix) {
    return (
      <Dialog
        title="GPS is back"
        actions={[{ label: 'Try again', onPress: handleAsk }]}
        onClose={onClose}
      >
        <AppText>No corner was added. Go back to the corner, then try again.</AppText>
      </Dialog>
    );
  }
  if (problem === 'unavailable') {
    return (
      <Dialog
        title="Can't find your position"
        actions={[{ label: 'Try again', onPress: handleAsk }]}
        onClose={onClose}
      >
        <AppText>
          Check that location is switched on for this device, and move into the open.
        </AppText>
      </Dialog>
    );
  }
  if (!fix) {
    return (
      <Dialog title="Finding your position" onClose={onClose}>
        <Progress label="Stay where you are…" />
      </Dialog>
    );
  }

  const isStale = judgeFix(fix, device.now()) === 'stale';
  return (
    <Dialog
      title={isStale ? 'This position is out of date' : 'This position is rough'}
      actions={[{ label: 'Add anyway', onPress: () => handleTake(fix) }]}
      onClose={onClose}
    >
      <AppText variant="strong">
        Accuracy: {describeAccuracy(fix, device.decimalMark).join(' / ')}
      </AppText>
      <AppText>
        {isStale
          ? 'You may have moved since it was taken.'
          : 'Trees and buildings weaken GPS. Check also that precise location is allowed.'}
      </AppText>
      <Progress label="Stay on the corner. It is added as soon as there is a good fix." />
    </Dialog>
  );
};
