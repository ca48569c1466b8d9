import { createContext, useContext } from 'react';

import type { Project } from '@/types/drawing.types';
import type { EditState } from '@/types/editing.types';

export const EditStateContext = createContext<EditState | null>(null);
export const OpenProjectContext = createContext<Project | null>(null);

/** The active sheet and the focus as last committed. For Set Scale, the Canvas and Results. */
export function useEditState(): EditState {
  const editState = useContext(EditStateContext);
  if (!editState) throw new Error('useEditState requires an EditorProvider ancestor');
  return editState;
}

export function useOpenProject(): Project {
  const project = useContext(OpenProjectContext);
  if (!project) throw new Error('useOpenProject requires an EditorProvider ancestor');
  return project;
}
