import React from 'react';

import { useSessionUpkeep } from '@/hooks/account/useSessionUpkeep';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSignOutCount } from '@/store/session/sessionSlice';

/** Holds the screens back until it is known who is signed in, and restarts them after a sign-out. */
export const SessionGate: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { isRestored } = useSessionUpkeep();
  const signOutCount = useAppSelector(selectSignOutCount);
  return isRestored && <React.Fragment key={signOutCount}>{children}</React.Fragment>;
};
