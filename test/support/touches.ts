import { focusOn } from '@/core/drawing/workpiece';
import { TOOLS } from '@/core/editing/toolTable';
import { distanceBetween } from '@/core/geometry/vectors';
import { TAP_SLOP } from '@/core/stage/createTouchRouter';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { createViewport } from '@/core/surfaces/viewport';
import type { Project } from '@/types/drawing.types';
import type { Draft, ToolId, ToolKit, Workpiece } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

export const STAGE = { width: 400, height: 600 };

export const workOn = (project: Project): Workpiece => ({
  project,
  focus: focusOn(project.layers.at(-1)!.id),
});

/** On a picture, screen points are its pixels. A map is shown as its project was left. */
export function toolKit(
  project: Project,
  newId: () => string,
  rest: Partial<ToolKit> = {},
): ToolKit {
  const surface = surfaceOf(project);
  const camera =
    project.source === 'map'
      ? {
          center: { lat: project.map.centerLat, lng: project.map.centerLng },
          scale: 2 ** project.map.zoom,
        }
      : { center: { x: STAGE.width / 2, y: STAGE.height / 2 }, scale: 1 };
  return {
    surface,
    newId,
    viewport: createViewport(surface, camera, STAGE),
    notation: { metric: 'm', imperial: 'ft', decimalMark: '.' },
    snapStepDeg: 15,
    snapToShapes: true,
    ...rest,
  };
}

/** One finger along a path, handed to a tool as the stage does. Gives what its release commits. */
export function touch(tool: ToolId, path: Point[], work: Workpiece, kit: ToolKit): Draft {
  const stroke = TOOLS[tool].tool.press(path[0], work, kit);
  if (!stroke.pans) path.forEach((finger) => stroke.move(finger));
  else if (path.some((finger) => distanceBetween(path[0], finger) > TAP_SLOP)) return { work };
  return stroke.release(path.at(-1)!);
}
