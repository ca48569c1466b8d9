import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { reportSignInFailure } from '@/controllers/toasts/reportSignInFailure';
import { failureKindOf } from '@/core/account/BackendFailure';
import { useAppDispatch } from '@/hooks/useAppStore';
import { holdTrial, releaseTrial } from '@/store/persistence/heldTrial';
import { switchUser } from '@/store/session/switchUser';

interface SignIn {
  isSigningIn: boolean;
  /** Call it straight from a tap. It reports its own failures, and resolves to whether it worked. */
  handleSignIn(): Promise<boolean>;
}

/** `onSlow` takes the place of the toast, for a screen that shows its own retry message. */
export function useSignIn(onSlow?: () => void): SignIn {
  const { accounts } = useServices();
  const dispatch = useAppDispatch();
  const [isSigningIn, setIsSigningIn] = useState(false);

  const handleSignIn = async (): Promise<boolean> => {
    setIsSigningIn(true);
    dispatch(holdTrial());
    try {
      const { user } = await accounts.signIn();
      dispatch(switchUser(user));
      return true;
    } catch (error) {
      if (onSlow && failureKindOf(error) === 'slow') onSlow();
      else reportSignInFailure(error);
      return false;
    } finally {
      dispatch(releaseTrial());
      setIsSigningIn(false);
    }
  };

  return { isSigningIn, handleSignIn };
}
