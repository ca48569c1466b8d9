import { focusOn } from '@/core/drawing/editState';
import { createLayerSource } from '@/core/editing/snapping/layerSource';
import { getActiveTool } from '@/core/editing/toolTable';
import { distanceBetween } from '@/core/geometry/vectors';
import { TAP_SLOP } from '@/core/stage/createTouchRouter';
import { getSurface } from '@/core/surfaces/getSurface';
import { createViewport } from '@/core/surfaces/viewport';
import type { Sheet } from '@/types/drawing.types';
import type { Draft, ToolId, ToolContext, EditState } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

export const STAGE = { width: 400, height: 600 };

const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

export const TOUCH_OPTIONS = { notation: NOTATION, snapSources: [], onCommit() {} };

export const createEditState = (sheet: Sheet): EditState => ({
  sheet,
  focus: focusOn(sheet.layers.at(-1)!.id),
});

/** On a picture, screen points are its pixels. A map is shown as its project was left. */
export function createToolContext(
  sheet: Sheet,
  newId: () => string,
  rest: Partial<ToolContext> = {},
): ToolContext {
  const surface = getSurface(sheet);
  const camera =
    sheet.source === 'map'
      ? {
          center: { lat: sheet.map.centerLat, lng: sheet.map.centerLng },
          scale: 2 ** sheet.map.zoom,
        }
      : { center: { x: STAGE.width / 2, y: STAGE.height / 2 }, scale: 1 };
  return {
    surface,
    newId,
    viewport: createViewport(surface, camera, STAGE),
    notation: NOTATION,
    snapStepDeg: 15,
    snapToShapes: true,
    snapSources: [createLayerSource()],
    ...rest,
  };
}

/** One finger along a path, handed to a tool as the stage does. Gives what its release commits. */
export function touch(
  tool: ToolId,
  path: Point[],
  editState: EditState,
  context: ToolContext,
): Draft {
  const stroke = getActiveTool(tool, editState).press(path[0], editState, context);
  const isTap = path.every((finger) => distanceBetween(path[0], finger) <= TAP_SLOP);
  if (stroke.pans && !isTap) return { editState };
  const reportedPath = stroke.ignoresTapJitter && isTap ? path.slice(0, 1) : path;
  if (!stroke.pans) reportedPath.forEach((finger) => stroke.move(finger));
  return stroke.release(reportedPath.at(-1)!);
}
