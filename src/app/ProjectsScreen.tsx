import React from 'react';

import { AccountMenu } from '@/components/projects/AccountMenu';
import { Shelf } from '@/components/projects/Shelf';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { TitleBar } from '@/components/shared/TitleBar';

export const ProjectsScreen: React.FC = () => (
  <ScreenFrame>
    <TitleBar title="Projects" trailing={<AccountMenu />} />
    <Shelf />
  </ScreenFrame>
);
