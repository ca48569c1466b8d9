import React from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { useLeaveGuard } from '@/hooks/saving/useLeaveGuard';

import { DiscardTrialDialog } from './DiscardTrialDialog';
import { NotSavedDialog } from './NotSavedDialog';

export const LeaveGuard: React.FC = () => {
  const { warning, handleLeave, handleStay } = useLeaveGuard();
  if (warning === 'trial')
    return <DiscardTrialDialog onDiscard={handleLeave} onClose={handleStay} />;
  if (warning === 'review') {
    return (
      <ConfirmDialog
        title="Leave without the dashed outlines?"
        message="They are saved once you choose Keep."
        confirmLabel="Leave"
        onConfirm={handleLeave}
        onClose={handleStay}
      />
    );
  }
  return warning === 'failed' && <NotSavedDialog onLeave={handleLeave} onClose={handleStay} />;
};
