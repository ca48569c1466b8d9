import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { reportSignInFailure } from '@/controllers/toasts/reportSignInFailure';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSignal } from '@/hooks/useSignal';
import { selectUser, sessionLapsed } from '@/store/session/sessionSlice';
import { switchUser } from '@/store/session/switchUser';

/** Restores the stored session, then keeps the store in step with what becomes of it. */
export function useSessionUpkeep(): { isRestored: boolean } {
  const { accounts, device } = useServices();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUser) !== null;
  const isOnline = useSignal(device.online);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void accounts.restore().then((user) => {
      if (user) dispatch(switchUser(user));
      setIsRestored(true);
    });
  }, [accounts, dispatch]);

  useEffect(() => {
    if (!isRestored) return undefined;
    return accounts.watch((event) => {
      if (event.type === 'changed') dispatch(switchUser(event.user));
      else if (event.type === 'lapsed') dispatch(sessionLapsed(event.lapse));
      else reportSignInFailure(event.error);
    });
  }, [accounts, dispatch, isRestored]);

  useEffect(() => {
    if (!isRestored || !isSignedIn || !isOnline) return undefined;
    void accounts.validate();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void accounts.validate();
    });
    return () => subscription.remove();
  }, [accounts, isRestored, isSignedIn, isOnline]);

  return { isRestored };
}
