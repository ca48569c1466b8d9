import { isUnfinished } from '@/core/drawing/editState';
import { boxesMeet, containsBox, getBoxArea } from '@/core/geometry/boxes';
import { getCoarseOutline, type CoarseOutline } from '@/core/geometry/coarseOutline';
import { toScreenBox, visibleBox } from '@/core/surfaces/viewport';
import type { Layer } from '@/types/drawing.types';
import type { Box, Point, Size, Viewport } from '@/types/geometry.types';

import { estimateTextWidth } from './estimateTextWidth';
import { findLabelCenter, type LabelAlignment } from './findLabelCenter';
import { getScreenOutline } from './outlineRuns';
import { spreadOut } from './segmentLabel';

// Sizes are in screen points.
export const SHAPE_LABEL = { fontSize: 12, lineHeight: 14, padding: 2 } as const;
const MIN_SHAPE_WIDTH = 32;
/** The focused layer's length tags reach this far above and to the left of its sides. */
const LENGTH_TAG_DEPTH = 27;
const TYPICAL_TAG_SIZE: Size = { width: 48, height: 18 };
/** Only this many of the largest shapes in view are tried. */
const MAX_LABEL_COUNT = 80;

export interface ShapeLabel {
  layerId: string;
  /** The name and the figure, or whichever of them fits. */
  lines: string[];
  /** In screen points. */
  box: Box;
}

interface LabelOptions {
  focusedLayerId: string;
  /** Null on a sheet without a scale. */
  formatFigure: ((layer: Layer) => string) | null;
  alignment?: LabelAlignment;
}

interface Shape extends CoarseOutline {
  layer: Layer;
}

const createBox = ({ x, y }: Point, { width, height }: Size): Box => ({
  minX: x - width / 2,
  minY: y - height / 2,
  maxX: x + width / 2,
  maxY: y + height / 2,
});

function measureLabel(lines: string[], scale: number): Size {
  const { fontSize, lineHeight, padding } = SHAPE_LABEL;
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, fontSize)));
  return {
    width: (textWidth + 2 * padding) / scale,
    height: (lines.length * lineHeight + 2 * padding) / scale,
  };
}

/** Returns the shapes in view that may be large enough for a label, smallest first. */
function listShapes(layers: readonly Layer[], viewport: Viewport): Shape[] {
  const view = visibleBox(viewport);
  const minExtent = MIN_SHAPE_WIDTH / viewport.camera.scale;
  const shapes: Shape[] = [];
  for (const layer of layers) {
    if (!layer.visible) continue;
    const { box, points } = getCoarseOutline(viewport.surface, layer);
    const isLarge =
      box.maxX - box.minX >= minExtent || (!layer.closed && box.maxY - box.minY >= minExtent);
    if (isLarge && boxesMeet(box, view) && !isUnfinished(layer))
      shapes.push({ layer, box, points });
  }
  return shapes.sort((a, b) => getBoxArea(a.box) - getBoxArea(b.box)).slice(-MAX_LABEL_COUNT);
}

function getLineMiddle(points: readonly Point[]): Point {
  const index = Math.floor(points.length / 2);
  const [from, to] = [points[index - 1], points[index]];
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** Returns the bounding boxes of `layer`'s rotated length tags, in plane coordinates. */
function getTagBoxes(layer: Layer, viewport: Viewport): Box[] {
  const { origin } = viewport;
  const { scale } = viewport.camera;
  const { width, height } = TYPICAL_TAG_SIZE;
  return spreadOut(getScreenOutline(layer, viewport).labelledSegments).map(({ x, y, angle }) => {
    const cos = Math.abs(Math.cos((angle * Math.PI) / 180));
    const sin = Math.abs(Math.sin((angle * Math.PI) / 180));
    return createBox(
      { x: origin.x + x / scale, y: origin.y + y / scale },
      { width: (width * cos + height * sin) / scale, height: (width * sin + height * cos) / scale },
    );
  });
}

/** Labels each shape in view that has room. No label covers another, or a shape inside its own. */
export function layOutShapeLabels(
  layers: readonly Layer[],
  viewport: Viewport,
  { focusedLayerId, formatFigure, alignment }: LabelOptions,
): ShapeLabel[] {
  const { scale } = viewport.camera;
  const view = visibleBox(viewport);
  const shapes = listShapes(layers, viewport);
  const labelBoxes: Box[] = [];

  const getTagDepth = ({ id }: Layer): number =>
    id === focusedLayerId && formatFigure ? LENGTH_TAG_DEPTH / scale : 0;

  function fitOnLine({ points }: Shape, size: Size): Point | null {
    const center = getLineMiddle(points);
    const box = createBox(center, size);
    return containsBox(view, box) && !labelBoxes.some((other) => boxesMeet(box, other))
      ? center
      : null;
  }

  function fitInside({ layer, points, box }: Shape, size: Size): Point | null {
    const inset = getTagDepth(layer);
    const bounds = {
      minX: Math.max(box.minX, view.minX),
      minY: Math.max(box.minY, view.minY),
      maxX: Math.min(box.maxX - inset, view.maxX),
      maxY: Math.min(box.maxY - inset, view.maxY),
    };
    const obstacles = labelBoxes.filter((other) => boxesMeet(box, other));
    // The inset clears the tags of horizontal and vertical sides only.
    if (inset > 0) obstacles.push(...getTagBoxes(layer, viewport));
    for (const other of shapes) {
      if (other.layer === layer) break;
      if (!other.layer.closed || !boxesMeet(box, other.box) || !containsBox(box, other.box))
        continue;
      const depth = getTagDepth(other.layer);
      obstacles.push({ ...other.box, minX: other.box.minX - depth, minY: other.box.minY - depth });
    }
    return findLabelCenter(points, bounds, obstacles, size, alignment);
  }

  return shapes.flatMap((shape) => {
    const { id, name, closed } = shape.layer;
    // A focused line shows its lengths instead.
    if (!closed && id === focusedLayerId) return [];
    const figure = formatFigure?.(shape.layer);
    for (const lines of figure ? [[name, figure], [name], [figure]] : [[name]]) {
      const size = measureLabel(lines, scale);
      const center = closed ? fitInside(shape, size) : fitOnLine(shape, size);
      if (!center) continue;
      const box = createBox(center, size);
      labelBoxes.push(box);
      return { layerId: id, lines, box: toScreenBox(box, viewport) };
    }
    return [];
  });
}
