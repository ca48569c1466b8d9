import { boxAround } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import type { Point } from '@/types/geometry.types';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { intersectClip, type ClipRegion } from './clipRegion';
import { createGeometryBuilder } from './createGeometryBuilder';
import { flattenPath, flattenRectangle, multiplyMatrices, type Matrix } from './flattenPath';
import { indexByCode, OPCODES, type PackedOperators } from './packOperators';

interface Layer {
  id: string;
  isVisible: boolean;
}

interface GraphicsState {
  matrix: Matrix;
  clip: ClipRegion;
  /** In user space. */
  lineWidth: number;
  isDashed: boolean;
  strokeColor: string;
  strokeOpacity: number;
  fillColor: string;
  fillOpacity: number;
  isBlended: boolean;
  isSoftMasked: boolean;
  /** How the enclosing transparency groups reach the page. A soft mask's group is never painted. */
  group: 'opaque' | 'translucent' | 'softMask';
}

const createInitialState = ({ transform, size }: PackedOperators): GraphicsState => ({
  matrix: transform,
  clip: { box: { minX: 0, minY: 0, maxX: size.width, maxY: size.height }, polygons: [] },
  lineWidth: 1,
  isDashed: false,
  strokeColor: '#000000',
  strokeOpacity: 1,
  fillColor: '#000000',
  fillOpacity: 1,
  isBlended: false,
  isSoftMasked: false,
  group: 'opaque',
});

function createStrokePen(state: GraphicsState, layerId: string): Pen {
  const { matrix, lineWidth, strokeColor: color, strokeOpacity: opacity, isDashed } = state;
  const scale = Math.sqrt(Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]));
  const width = Math.round(lineWidth * scale * 100) / 100;
  return { isFill: false, width, color, opacity, isDashed, layerId };
}

function createFillPen(state: GraphicsState, layerId: string): Pen {
  const { fillColor: color, fillOpacity: opacity } = state;
  return { isFill: true, width: 0, color, opacity, isDashed: false, layerId };
}

const isOpaque = ({ fillOpacity, isBlended, isSoftMasked, group }: GraphicsState): boolean =>
  fillOpacity === 1 && !isBlended && !isSoftMasked && group === 'opaque';

/** AutoCAD closes the seams between a fill's triangles with hairlines of the same colour. */
const isSeamStroke = ({ lineWidth, strokeColor, fillColor, fillOpacity }: GraphicsState): boolean =>
  lineWidth === 0 && strokeColor === fillColor && fillOpacity === 1;

/** Collects a page's visible paths. Returns null if they exceed `MAX_PLAN_SEGMENTS`. */
export function extractGeometry(page: PackedOperators): PlanGeometry | null {
  const builder = createGeometryBuilder(page.size);
  const savedStates: GraphicsState[] = [];
  const outerLayers: Layer[] = [];
  let layer: Layer = { id: '', isVisible: true };
  let state = createInitialState(page);
  let isClipPending = false;
  let pathOffset = 0;

  const isVisible = (): boolean => layer.isVisible && state.group !== 'softMask';
  const getRectangle = (bounds: number[], matrix: Matrix): Point[][] =>
    flattenRectangle(bounds, multiplyMatrices(state.matrix, matrix));

  function paintPath(length: number, isFilled: boolean, isStroked: boolean): void {
    const polylines = flattenPath(page.pathData, state.matrix, pathOffset, pathOffset + length);
    pathOffset += length;
    if (isFilled && isVisible() && state.fillOpacity > 0) {
      builder.addFill(polylines, createFillPen(state, layer.id), state.clip, isOpaque(state));
    }
    if (isStroked && isVisible() && state.strokeOpacity > 0) {
      builder.addStroke(polylines, createStrokePen(state, layer.id), state.clip);
    }
    if (isClipPending) state.clip = intersectClip(state.clip, polylines);
    isClipPending = false;
  }

  function paintImage(matrix: Matrix): void {
    const [corners] = getRectangle([0, 0, 1, 1], matrix);
    if (isVisible()) builder.addImage(boxInBoth(boxAround(corners), state.clip.box));
  }

  const handlersByName: Record<keyof typeof OPCODES, (operand: never) => unknown> = {
    save: () => savedStates.push({ ...state }),
    restore: () => (state = savedStates.pop() ?? state),
    transform: (matrix: Matrix) => (state.matrix = multiplyMatrices(state.matrix, matrix)),
    setLineWidth: (width: number) => (state.lineWidth = width),
    setDashed: (isDashed: boolean) => (state.isDashed = isDashed),
    setStrokeColor: (color: string) => (state.strokeColor = color),
    setFillColor: (color: string) => (state.fillColor = color),
    setStrokeOpacity: (opacity: number) => (state.strokeOpacity = opacity),
    setFillOpacity: (opacity: number) => (state.fillOpacity = opacity),
    setBlended: (isBlended: boolean) => (state.isBlended = isBlended),
    setSoftMasked: (isSoftMasked: boolean) => (state.isSoftMasked = isSoftMasked),
    clip: () => (isClipPending = true),
    clipRectangle: ({ bounds, matrix }: { bounds: number[]; matrix: Matrix }) =>
      (state.clip = intersectClip(state.clip, getRectangle(bounds, matrix))),
    stroke: (length: number) => paintPath(length, false, true),
    fill: (length: number) => paintPath(length, true, false),
    fillAndStroke: (length: number) => paintPath(length, true, !isSeamStroke(state)),
    endPath: (length: number) => paintPath(length, false, false),
    paintImages: (matrices: Matrix[]) => matrices.forEach(paintImage),
    beginLayer(inner: Layer | null) {
      outerLayers.push(layer);
      if (inner) layer = { id: inner.id, isVisible: layer.isVisible && inner.isVisible };
    },
    endLayer: () => (layer = outerLayers.pop() ?? layer),
    beginGroup(isSoftMask: boolean) {
      if (isSoftMask) state.group = 'softMask';
      else if (state.group === 'opaque' && !isOpaque(state)) state.group = 'translucent';
    },
  };
  const handlers = indexByCode(OPCODES, handlersByName);

  for (let index = 0; index < page.opcodes.length; index++) {
    handlers[page.opcodes[index]]?.(page.operands[index] as never);
    if (builder.isOverLimit()) return null;
  }
  return builder.build();
}
