import { boxAround } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import type { Point, Size } from '@/types/geometry.types';
import type { Pen, PlanGeometry } from '@/types/plan.types';

import { intersectClip, type ClipRegion } from './clipRegion';
import { createGeometryBuilder } from './createGeometryBuilder';
import { flattenPath, flattenRectangle, multiplyMatrices, type Matrix } from './flattenPath';

export interface OptionalContent {
  id?: string;
}

/** A pdf.js operator list, with what is needed to interpret it. */
export interface PageOperators {
  fnArray: number[];
  argsArray: (unknown[] | null)[];
  /** pdf.js's `OPS`: each operator's code by its name. */
  codes: Record<string, number>;
  /** From PDF user space to picture pixels. */
  transform: Matrix;
  size: Size;
  isVisible(content: OptionalContent): boolean;
}

interface GraphicsState {
  matrix: Matrix;
  clip: ClipRegion;
  /** In user space. */
  lineWidth: number;
  stroke: Pen;
  fill: Pen;
}

const DEFAULT_PEN = { width: 0, color: '#000000', opacity: 1, isDashed: false, layerId: '' };
const FILL_AND_STROKE = ['fillStroke', 'eoFillStroke', 'closeFillStroke', 'closeEOFillStroke'];

/** Returns `pen` itself if nothing changes, because the builder caches pens by identity. */
const updatePen = <Key extends keyof Pen>(pen: Pen, key: Key, value: Pen[Key]): Pen =>
  pen[key] === value ? pen : { ...pen, [key]: value };

function getStrokeWidth({ matrix, lineWidth }: GraphicsState): number {
  const scale = Math.sqrt(Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]));
  return Math.round(lineWidth * scale * 100) / 100;
}

/** Collects a page's visible paths. Returns null if they exceed `MAX_PLAN_SEGMENTS`. */
export function extractGeometry(page: PageOperators): PlanGeometry | null {
  const { codes, size } = page;
  const strokeCodes = ['stroke', 'closeStroke', ...FILL_AND_STROKE].map((name) => codes[name]);
  const fillCodes = ['fill', 'eoFill', ...FILL_AND_STROKE].map((name) => codes[name]);
  const builder = createGeometryBuilder(size);
  const savedStates: GraphicsState[] = [];
  const markedContent = [{ layerId: '', isVisible: true }];
  const createInitialState = (): GraphicsState => ({
    matrix: page.transform,
    clip: { box: { minX: 0, minY: 0, maxX: size.width, maxY: size.height }, polygons: [] },
    lineWidth: 1,
    stroke: { isFill: false, ...DEFAULT_PEN },
    fill: { isFill: true, ...DEFAULT_PEN },
  });
  let state = createInitialState();
  let isClipPending = false;

  const setStroke = <Key extends keyof Pen>(key: Key, value: Pen[Key]): Pen =>
    (state.stroke = updatePen(state.stroke, key, value));
  const setFill = <Key extends keyof Pen>(key: Key, value: Pen[Key]): Pen =>
    (state.fill = updatePen(state.fill, key, value));
  const saveState = (): number => savedStates.push({ ...state });
  const restoreState = (): GraphicsState => (state = savedStates.pop() ?? state);
  const applyMatrix = (matrix: Matrix): Matrix =>
    (state.matrix = multiplyMatrices(state.matrix, matrix));
  const setDash = (dashes: number[]): Pen =>
    setStroke('isDashed', dashes.length === 1 || dashes[1] > 0);

  function paintPath(code: number, polylines: Point[][]): void {
    const { layerId, isVisible } = markedContent[markedContent.length - 1];
    if (!isVisible) return;
    if (fillCodes.includes(code) && state.fill.opacity > 0) {
      builder.addFill(polylines, setFill('layerId', layerId), state.clip);
    }
    if (strokeCodes.includes(code) && state.stroke.opacity > 0) {
      setStroke('width', getStrokeWidth(state));
      builder.addStroke(polylines, setStroke('layerId', layerId), state.clip);
    }
  }

  function paintImage(): void {
    const [corners] = flattenRectangle([0, 0, 1, 1], state.matrix);
    if (markedContent[markedContent.length - 1].isVisible)
      builder.addImage(boxInBoth(boxAround(corners), state.clip.box));
  }

  function beginMarkedContent(tag: unknown, content?: OptionalContent | null): void {
    const parent = markedContent[markedContent.length - 1];
    markedContent.push(
      tag === 'OC' && content
        ? { layerId: content.id ?? '', isVisible: parent.isVisible && page.isVisible(content) }
        : parent,
    );
  }

  const handlersByName: Record<string, (...args: never[]) => unknown> = {
    save: saveState,
    restore: restoreState,
    transform: (...matrix: number[]) => applyMatrix(matrix),
    setLineWidth: (width: number) => (state.lineWidth = width),
    setDash,
    setStrokeRGBColor: (color: string) => setStroke('color', color),
    setFillRGBColor: (color: string) => setFill('color', color),
    setStrokeColorN: () => setStroke('color', 'pattern'),
    setFillColorN: () => setFill('color', 'pattern'),
    setGState(entries: [string, unknown][]) {
      for (const [key, value] of entries) {
        if (key === 'LW') state.lineWidth = value as number;
        if (key === 'D') setDash((value as [number[]])[0]);
        if (key === 'CA') setStroke('opacity', value as number);
        if (key === 'ca') setFill('opacity', value as number);
      }
    },
    clip: () => (isClipPending = true),
    eoClip: () => (isClipPending = true),
    constructPath(code: number, [data]: [Float32Array | null]) {
      const polylines = data ? flattenPath(data, state.matrix) : [];
      paintPath(code, polylines);
      if (isClipPending) state.clip = intersectClip(state.clip, polylines);
      isClipPending = false;
    },
    paintFormXObjectBegin(matrix: Matrix | null, bounds: number[] | null) {
      saveState();
      if (matrix) applyMatrix(matrix);
      if (bounds) state.clip = intersectClip(state.clip, flattenRectangle(bounds, state.matrix));
    },
    paintFormXObjectEnd: restoreState,
    paintImageXObject: paintImage,
    paintImageMaskXObject: paintImage,
    paintInlineImageXObject: paintImage,
    beginMarkedContent,
    beginMarkedContentProps: beginMarkedContent,
    endMarkedContent: () => markedContent.length > 1 && markedContent.pop(),
  };
  const handlers = new Map(
    Object.entries(handlersByName).map(([name, handler]) => [codes[name], handler]),
  );

  for (let index = 0; index < page.fnArray.length; index++) {
    handlers.get(page.fnArray[index])?.(...((page.argsArray[index] ?? []) as never[]));
    if (builder.isOverLimit()) return null;
  }
  return builder.build();
}
