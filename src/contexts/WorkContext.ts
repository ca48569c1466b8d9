import { createContext, useContext } from 'react';

import type { Workpiece } from '@/types/editing.types';

export const WorkContext = createContext<Workpiece | null>(null);

/** The open project and the focus as last committed. For Set Scale, the Canvas and Results. */
export function useWork(): Workpiece {
  const work = useContext(WorkContext);
  if (!work) throw new Error('This screen needs an open project');
  return work;
}
