import React from 'react';

import { useLeaveGuard } from '@/hooks/saving/useLeaveGuard';

import { DiscardTrialDialog } from './DiscardTrialDialog';
import { NotSavedDialog } from './NotSavedDialog';

export const LeaveGuard: React.FC = () => {
  const { warning, handleLeave, handleStay } = useLeaveGuard();
  if (warning === 'trial')
    return <DiscardTrialDialog onDiscard={handleLeave} onClose={handleStay} />;
  return warning === 'failed' && <NotSavedDialog onLeave={handleLeave} onClose={handleStay} />;
};
