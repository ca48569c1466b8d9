import React, { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { MenuRow } from '@/components/shared/MenuRow';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLapse } from '@/store/session/sessionSlice';

import { DeleteAccountDialog } from './DeleteAccountDialog';

export const SignedInCard: React.FC<{ email: string }> = ({ email }) => {
  const lapse = useAppSelector(selectLapse);
  const { isSigningIn, handleSignIn } = useSignIn();
  const { handleSignOut } = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Card title="Account">
      <AppText variant="secondary">Signed in as {email}</AppText>
      {lapse === 'expired' && (
        <MenuRow
          label="Sign in again"
          detail="Your session has expired"
          icon="login"
          disabled={isSigningIn}
          onPress={handleSignIn}
        />
      )}
      <MenuRow label="Sign out" icon="logout" onPress={handleSignOut} />
      {lapse !== 'deleted' && (
        <>
          <MenuRow
            label="Delete account"
            icon="delete-forever"
            danger
            onPress={() => setIsDeleting(true)}
          />
          {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
        </>
      )}
    </Card>
  );
};
