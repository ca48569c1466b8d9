import { polygonArea } from 'd3-polygon';

import { intersectClip } from '@/core/plan/extraction/clipRegion';
import { createGeometryBuilder } from '@/core/plan/extraction/createGeometryBuilder';
import { outlineRoom } from '@/core/plan/rooms/outlineRooms';
import { buildWallModel, type WallModel } from '@/core/plan/walls/buildWallModel';
import type { OutlineQuery, OutlineRing } from '@/types/outline.types';
import type { TextLine } from '@/types/pictures.types';

import { SHEET, toPlanPixels, type PlanPath, type XY } from './floorPlans';

export const PAGE_BOX = { minX: 0, minY: 0, maxX: 2048, maxY: 1448 };
export const SETTINGS = { sensitivity: 50, findsHoles: false, isBorderEdge: false };

export function createGeometry(paths: PlanPath[], degrees = 0) {
  const builder = createGeometryBuilder({ width: PAGE_BOX.maxX, height: PAGE_BOX.maxY });
  const toPixels = (rings: XY[][]) =>
    rings.map((ring) => ring.map((point) => toPlanPixels(point, degrees)));
  const page = { box: PAGE_BOX, polygons: [] };
  for (const { rings, width, color = '#000000', isDashed = false, clip } of paths) {
    const isFill = width === undefined;
    const pen = {
      isFill,
      width: (width ?? 0) / SHEET.metresPerPixel,
      color,
      opacity: 1,
      isDashed,
      layerId: '',
    };
    const addPath = isFill ? builder.addFill : builder.addStroke;
    addPath(toPixels(rings), pen, clip ? intersectClip(page, toPixels(clip)) : page, true);
  }
  return builder.build();
}

export const createModel = (paths: PlanPath[], { degrees = 0, scaleError = 1 } = {}) =>
  buildWallModel(createGeometry(paths, degrees), {
    millimetresPerPixel: 1000 * SHEET.metresPerPixel * scaleError,
    isAssumed: false,
  });

/** In m². Each curve adds two thirds of its control triangle. */
export function getOutlineArea({ corners, controls }: OutlineRing) {
  const getArea = (points: OutlineRing['corners']) => polygonArea(points.map(({ x, y }) => [x, y]));
  const area = corners.reduce((sum, corner, index) => {
    const control = controls?.[index];
    return control
      ? sum + (2 / 3) * getArea([corner, control, corners[(index + 1) % corners.length]])
      : sum;
  }, getArea(corners));
  return Math.abs(area) * SHEET.metresPerPixel ** 2;
}

interface TapOptions extends Partial<OutlineQuery> {
  degrees?: number;
  lines?: TextLine[];
}

export const tapPlan = (
  model: WallModel,
  tap: XY,
  { degrees, lines = [], ...query }: TapOptions = {},
) =>
  outlineRoom(model, lines, {
    ...SETTINGS,
    extent: 'whole',
    seed: toPlanPixels(tap, degrees),
    ...query,
  });

export function outlineAt(model: WallModel, tap: XY, options?: TapOptions) {
  const result = tapPlan(model, tap, options);
  if (!result?.ok) throw new Error(`The tap at ${tap} gave ${JSON.stringify(result)}`);
  return result.outline;
}

/** In m². Throws if the outline at `tap` is unsure. */
export function getSureArea(model: WallModel, tap: XY) {
  const outline = outlineAt(model, tap);
  if (outline.isUnsure) throw new Error(`The outline at ${tap} is unsure`);
  return getOutlineArea(outline);
}

/** The lines of a tag, 20 px high, centred under `position`. */
export function createTag(position: XY, ...texts: string[]): TextLine[] {
  const { x, y } = toPlanPixels(position);
  return texts.map((text, row) => ({
    text,
    box: {
      minX: x - 6 * text.length,
      minY: y + 24 * row,
      maxX: x + 6 * text.length,
      maxY: y + 24 * row + 20,
    },
  }));
}
