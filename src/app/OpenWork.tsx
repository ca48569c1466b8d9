import React from 'react';

import { WorkContext } from '@/contexts/WorkContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectWorkpiece } from '@/store/editor/editorSelectors';

/** Hands the open project to a screen, and starts the screen afresh for another project. */
export const OpenWork: React.FC<React.PropsWithChildren> = ({ children }) => {
  const work = useAppSelector(selectWorkpiece);
  return (
    work && (
      <WorkContext key={work.project.id} value={work}>
        {children}
      </WorkContext>
    )
  );
};
