import React, { useState } from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { Notice } from '@/components/shared/Notice';
import { useSignIn } from '@/hooks/account/useSignIn';

export const SignInButton: React.FC = () => {
  const [wasSlow, setWasSlow] = useState(false);
  const { isSigningIn, handleSignIn } = useSignIn(() => setWasSlow(true));

  const handlePress = (): void => {
    setWasSlow(false);
    void handleSignIn();
  };

  return wasSlow ? (
    <Notice title="Sign-in is taking too long" detail="Check your connection and try again.">
      <ActionButton label="Retry" look="outlined" onPress={handlePress} />
    </Notice>
  ) : (
    <ActionButton label="Sign in" look="outlined" busy={isSigningIn} onPress={handlePress} />
  );
};
