import type { Tool } from '@/types/editing.types';

import { betweenShapes } from '../touch/betweenShapes';

export const outlineTool: Tool = betweenShapes({
  hint: () => 'Tap inside a room, a leaf or a cell',
  press: (_, editState, { surface, viewport }) => ({
    move: (cursor) => ({ editState, cursor }),
    release: (finger) => ({ editState, outlineSeed: surface.toPlane(viewport.toWorld(finger)) }),
  }),
});
