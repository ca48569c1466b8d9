import React from 'react';

import { AccountCards } from '@/components/account/AccountCards';
import { BackupCard } from '@/components/backup/BackupCard';
import { DrawingCard } from '@/components/settings/DrawingCard';
import { QuotesCard } from '@/components/settings/QuotesCard';
import { UnitsCard } from '@/components/settings/UnitsCard';
import { Page } from '@/components/shared/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const SettingsScreen: React.FC = () => (
  <Page title="Settings" onBack={useAppNavigation().goBack}>
    <UnitsCard />
    <DrawingCard />
    <QuotesCard />
    <BackupCard />
    <AccountCards />
  </Page>
);
