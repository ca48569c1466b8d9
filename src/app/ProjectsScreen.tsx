import React from 'react';

import { AccountMenu } from '@/components/projects/AccountMenu';
import { SavedProjects } from '@/components/projects/SavedProjects';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { TitleBar } from '@/components/shared/TitleBar';

export const ProjectsScreen: React.FC = () => (
  <ScreenFrame>
    <TitleBar title="Projects" trailing={<AccountMenu />} />
    <SavedProjects />
  </ScreenFrame>
);
