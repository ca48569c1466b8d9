import React, { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AlertText } from '@/components/shared/AlertText';
import { SLOW_SIGN_IN } from '@/controllers/toasts/reportSignInFailure';
import { useSignIn } from '@/hooks/account/useSignIn';
import { palette } from '@/theme';

export const SignInButton: React.FC = () => {
  const [wasSlow, setWasSlow] = useState(false);
  const { isSigningIn, handleSignIn } = useSignIn(() => setWasSlow(true));

  const handlePress = (): void => {
    setWasSlow(false);
    void handleSignIn();
  };

  return (
    <>
      <ActionButton label="Sign in" look="outlined" busy={isSigningIn} onPress={handlePress} />
      {wasSlow && (
        <AlertText
          message={SLOW_SIGN_IN}
          variant="secondary"
          color={palette.errorOnNavy}
          style={styles.retry}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ retry: { textAlign: 'center' } });
