import { useState } from 'react';

import { useWork } from '@/contexts/WorkContext';
import { createProjectView } from '@/core/stage/projectView';
import type { StageView } from '@/types/stage.types';

/** A camera on the open project. It starts afresh when straightening replaces the picture. */
export function useProjectView(): StageView {
  const { project } = useWork();
  const ground = project.source === 'image' ? project.image.localUri : project.source;
  const [made, setMade] = useState(() => ({ ground, view: createProjectView(project) }));
  if (made.ground !== ground) setMade({ ground, view: createProjectView(project) });
  return made.view;
}
