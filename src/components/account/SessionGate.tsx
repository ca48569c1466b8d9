import React from 'react';

import { useSessionUpkeep } from '@/hooks/account/useSessionUpkeep';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLapse, selectSignOutCount, selectUser } from '@/store/session/sessionSlice';

import { LapseNotice } from './LapseNotice';

/** Holds the screens back until it is known who is signed in, and restarts them after a sign-out. */
export const SessionGate: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { isRestored } = useSessionUpkeep();
  const user = useAppSelector(selectUser);
  const lapse = useAppSelector(selectLapse);
  const signOutCount = useAppSelector(selectSignOutCount);
  if (!isRestored) return null;

  return (
    <React.Fragment key={signOutCount}>
      {children}
      {user && lapse && <LapseNotice lapse={lapse} user={user} />}
    </React.Fragment>
  );
};
