import { withPlacedShape } from '@/core/drawing/editState';
import { shapeThrough } from '@/core/drawing/layers';
import { boxAround, mergeBoxes } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { add, multiply } from '@/core/geometry/vectors';
import { GRID_METRES_PER_UNIT } from '@/core/surfaces/getSurface';
import type { GridSheetSource } from '@/types/drawing.types';
import type { Edit } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';
import type { SurveyOutline } from '@/types/survey.types';

/** The gap between an added outline and the other shapes, as a share of the outline's width. */
const GAP_SHARE = 0.2;

export const BLANK_GRID: GridSheetSource = { source: 'grid', grid: { unit: null } };

/** Adds `outline` to a grid, to the right of any other shapes. */
export const addSurveyOutline =
  ({ corners, controls }: SurveyOutline, isMetric: boolean): Edit =>
  (editState, context) => {
    if (editState.sheet.source !== 'grid') return editState;
    const toGridUnits = (point: Point): Point => multiply(point, 1 / GRID_METRES_PER_UNIT);
    const box = boxAround(corners.map(toGridUnits));
    const drawnLayers = editState.sheet.layers.filter(({ vertices }) => vertices.length > 0);
    const occupied = mergeBoxes(drawnLayers.map((layer) => getLayerBounds(context.surface, layer)));
    const offset =
      drawnLayers.length === 0
        ? { x: 0, y: 0 }
        : {
            x: occupied.maxX + (box.maxX - box.minX) * GAP_SHARE - box.minX,
            y: occupied.minY - box.minY,
          };

    const toPosition = (point: Point): Point => add(toGridUnits(point), offset);
    const shape = shapeThrough(
      corners.map(toPosition),
      true,
      context.newId,
      controls.map((control) => control && toPosition(control)),
    );
    const grid = { unit: isMetric ? 'm' : 'ft' } as const;
    const withUnit = { ...editState, sheet: { ...editState.sheet, grid } };
    return withPlacedShape(withUnit, shape, context.newId);
  };
