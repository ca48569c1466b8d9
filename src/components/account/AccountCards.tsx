import React from 'react';

import { Card } from '@/components/shared/Card';
import { MenuRow } from '@/components/shared/MenuRow';
import { useHostedPages } from '@/hooks/account/useHostedPages';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUser } from '@/store/session/sessionSlice';

import { SignedInCard } from './SignedInCard';
import { UnclaimedProjectsCard } from './UnclaimedProjectsCard';

export const AccountCards: React.FC = () => {
  const user = useAppSelector(selectUser);
  const { handleOpen } = useHostedPages();
  return (
    <>
      {user && <UnclaimedProjectsCard />}
      {user && <SignedInCard email={user.email} />}
      <Card title="About">
        <MenuRow label="Terms" icon="description" onPress={() => handleOpen('terms')} />
        <MenuRow label="Privacy" icon="privacy-tip" onPress={() => handleOpen('privacy')} />
      </Card>
    </>
  );
};
