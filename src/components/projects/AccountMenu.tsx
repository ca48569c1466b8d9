import React, { useState } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { MenuRow } from '@/components/shared/MenuRow';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUser } from '@/store/session/sessionSlice';

export const AccountMenu: React.FC = () => {
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const { handleSignOut } = useSignOut();
  const [isOpen, setOpen] = useState(false);

  const closeThen = (action: () => void) => (): void => {
    setOpen(false);
    action();
  };

  return (
    <>
      <IconButton label="Menu" icon="menu" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Menu" closesOnScrim onClose={() => setOpen(false)}>
          <MenuRow
            label="Settings"
            detail="Units, backup and account"
            icon="settings"
            onPress={closeThen(() => navigation.navigate('Settings'))}
          />
          <MenuRow
            label="Help"
            detail="The main jobs, step by step"
            icon="help-outline"
            onPress={closeThen(() => navigation.navigate('Help'))}
          />
          <MenuRow
            label="Sign out"
            detail={user?.email}
            icon="logout"
            onPress={closeThen(handleSignOut)}
          />
        </Dialog>
      )}
    </>
  );
};
