import { boxAround, expandBox, getBoxCenter, getBoxExtent } from '@/core/geometry/boxes';
import { boxAroundBoth, boxInBoth } from '@/core/geometry/boxIndex';
import { drawnInterior } from '@/core/geometry/sampling';
import { add, multiply, subtract } from '@/core/geometry/vectors';
import { getNetOutlinesInSteps } from '@/core/measure/netOutlines';
import { metresPerUnit } from '@/core/measure/outline';
import { getPictureSize } from '@/core/stage/sheetView';
import { chainSteps, mapInSteps, POINTS_PER_STEP, scaleProgress } from '@/core/steps';
import { getSurface, getMapSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerResult, SheetResults } from '@/types/figures.types';
import type { Box, LatLng, Point, Position, Surface } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import { equalAreaAround } from './equalArea';
import { boxAt } from './frames';

type Projection = (position: Position) => Point;

export interface PlanShape {
  /** The layer's row in the report and the CSV, from 1. */
  number: number;
  row: LayerResult;
  /** The line that the user drew. */
  outline: Point[];
  /** The measured net area, by the even-odd rule. It is `[outline]` if nothing is deducted. */
  rings: Point[][];
  box: Box;
  project: Projection;
}

/** The visible layers in a plane with y down: in pixels on a picture, and in metres on a map. */
export interface Plan {
  sheet: Sheet;
  shapes: PlanShape[];
  /** Around the shapes, and never empty. */
  box: Box;
  /** Null without a scale. */
  metresPerUnit: number | null;
  /** True if `metresPerUnit` also holds for the layers in scale regions. */
  isTrueScale: boolean;
}

const EMPTY_PLAN_BOX = { minX: 0, minY: 0, maxX: 100, maxY: 50 };
/** As a fraction of the shapes' long side. Leader labels and dimensions use this space. */
const FRAME_MARGIN = 0.12;
/** A smaller crop of a picture would be enlarged until it is a blur. */
const MIN_CROP_PIXELS = 320;

function* createSheetProjection(sheet: Sheet): Steps<Projection> {
  const layers = sheet.layers.filter(({ visible, vertices }) => visible && vertices.length > 0);
  if (sheet.source !== 'map' || layers.length === 0) return getSurface(sheet).toPlane;
  const { toPlane, fromPlane } = getMapSurface((layers[0].vertices[0] as LatLng).lng);
  let box = boxAround([]);
  for (const { vertices } of layers) {
    for (let start = 0; start < vertices.length; start += POINTS_PER_STEP) {
      const batch = vertices.slice(start, start + POINTS_PER_STEP);
      box = boxAroundBoth(box, boxAround(batch.map(toPlane)));
      yield;
    }
  }
  return equalAreaAround(fromPlane(getBoxCenter(box)) as LatLng) as Projection;
}

/** Resizes a layer in a scale region about the region's centre, so that it has the sheet's scale. */
function applySheetScale(project: Projection, sheet: Sheet, layer: Layer): Projection {
  const { scaleRegion } = getLayerScale(sheet, layer);
  if (!scaleRegion || sheet.source !== 'image' || !sheet.scale) return project;
  const centre = getBoxCenter(scaleRegion.box);
  const factor = scaleRegion.scale.metersPerPixel / sheet.scale.metersPerPixel;
  return (position) => add(centre, multiply(subtract(project(position), centre), factor));
}

function* projectOutline(surface: Surface, layer: Layer, project: Projection): Steps<Point[]> {
  const points: Point[] = [];
  let stepEnd = POINTS_PER_STEP;
  for (let index = 0; index < layer.vertices.length; index++) {
    points.push(project(layer.vertices[index]));
    if (index === layer.segments.length) break;
    for (const position of drawnInterior(surface, layer, index)) points.push(project(position));
    if (points.length < stepEnd) continue;
    stepEnd += POINTS_PER_STEP;
    yield;
  }
  return points;
}

/** A drawing without the picture needs `isTrueScale`, so that all its shapes have one scale. */
export function* createPlan(
  { sheet, rows }: SheetResults,
  { isTrueScale = false }: { isTrueScale?: boolean } = {},
): Steps<Plan> {
  const surface = getSurface(sheet);
  const netOutlines = yield* scaleProgress(0, 0.4, getNetOutlinesInSteps(sheet));
  const sheetProjection = yield* createSheetProjection(sheet);
  const shapes: PlanShape[] = [];
  let planBox = boxAround([]);

  function* addShape(row: LayerResult, index: number): Steps {
    const { layer } = row;
    if (!layer.visible) return;
    const project = isTrueScale ? applySheetScale(sheetProjection, sheet, layer) : sheetProjection;
    const outline = yield* projectOutline(surface, layer, project);
    const netPolygons = netOutlines.get(layer.id);
    const rings = layer.closed && !netPolygons ? [outline] : [];
    let box = boxAround(outline);
    for (const positions of netPolygons?.flat() ?? []) {
      const ring = yield* mapInSteps(positions, project, POINTS_PER_STEP);
      rings.push(ring);
      box = boxAroundBoth(box, boxAround(ring));
      yield;
    }
    shapes.push({ number: index + 1, row, outline, rings, box, project });
    planBox = boxAroundBoth(planBox, box);
  }

  yield* scaleProgress(0.4, 1, chainSteps(rows, addShape));
  if (shapes.length === 0) planBox = EMPTY_PLAN_BOX;
  return {
    sheet,
    shapes,
    box: getBoxExtent(planBox) > 0 ? planBox : expandBox(planBox, 1),
    metresPerUnit: surface.hasScale ? metresPerUnit(surface) : null,
    isTrueScale,
  };
}

export const getShapesFrame = ({ box }: Plan): Box =>
  expandBox(box, getBoxExtent(box) * FRAME_MARGIN);

/** Returns the box around the shapes and the whole picture, if the sheet has one. */
export function getFullFrame(plan: Plan): Box {
  if (plan.sheet.source !== 'image') return getShapesFrame(plan);
  const picture = boxAt({ x: 0, y: 0 }, getPictureSize(plan.sheet.image));
  return plan.shapes.length === 0 ? picture : boxAroundBoth(picture, plan.box);
}

/** Returns the box around the shapes and the part of the picture that is near them. */
export function getCroppedFrame(plan: Plan): Box {
  if (plan.sheet.source !== 'image' || plan.shapes.length === 0) return getFullFrame(plan);
  const frame = getShapesFrame(plan);
  const extraMargin = Math.max(0, MIN_CROP_PIXELS - getBoxExtent(frame)) / 2;
  return boxInBoth(getFullFrame(plan), expandBox(frame, extraMargin));
}
