import type { Tool } from '@/types/editing.types';

import { betweenShapes } from '../touch/betweenShapes';

export const outlineTool: Tool = betweenShapes({
  hint: () => 'Tap inside a room, a leaf or a cell',
  press: (_, work, { surface, viewport }) => ({
    move: (cursor) => ({ work, cursor }),
    release: (finger) => ({ work, outlineSeed: surface.toPlane(viewport.toWorld(finger)) }),
  }),
});
