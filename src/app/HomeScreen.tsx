import React from 'react';

import { RecoveredPhotoDialog } from '@/components/pictures/RecoveredPhotoDialog';
import { useIncomingFiles } from '@/hooks/incoming/useIncomingFiles';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUser } from '@/store/session/sessionSlice';

import { ProjectsScreen } from './ProjectsScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const HomeScreen: React.FC = () => {
  useIncomingFiles();
  return (
    <>
      {useAppSelector(selectUser) ? <ProjectsScreen /> : <WelcomeScreen />}
      <RecoveredPhotoDialog />
    </>
  );
};
