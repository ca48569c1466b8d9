import React from 'react';

import { NewProjectForm } from '@/components/newProject/NewProjectForm';
import { SettingsLink } from '@/components/settings/SettingsLink';
import { Page } from '@/components/shared/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const NewProjectScreen: React.FC = () => (
  <Page title="New project" trailing={<SettingsLink />} onBack={useAppNavigation().goBack}>
    <NewProjectForm />
  </Page>
);
