import React from 'react';

import { EditStateContext, OpenProjectContext } from '@/contexts/EditorContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectEditState, selectOpenProject } from '@/store/editor/editorSelectors';

/** Provides the open project and its active sheet, and remounts `children` for another project. */
export const EditorProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const project = useAppSelector(selectOpenProject);
  const editState = useAppSelector(selectEditState);
  return (
    project && (
      <OpenProjectContext key={project.id} value={project}>
        <EditStateContext value={editState}>{children}</EditStateContext>
      </OpenProjectContext>
    )
  );
};
