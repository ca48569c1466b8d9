import type { Size } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import type { Matrix } from './flattenPath';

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

/** The instructions that affect a page's geometry. Each has one operand. */
export const OPCODES = {
  save: 0,
  restore: 1,
  transform: 2,
  setLineWidth: 3,
  setDashed: 4,
  setStrokeColor: 5,
  setFillColor: 6,
  setStrokeOpacity: 7,
  setFillOpacity: 8,
  setBlended: 9,
  setSoftMasked: 10,
  clip: 11,
  clipRectangle: 12,
  stroke: 13,
  fill: 14,
  fillAndStroke: 15,
  endPath: 16,
  paintImages: 17,
  beginLayer: 18,
  endLayer: 19,
  beginGroup: 20,
} as const;

/** An operator list in a form that is quick to copy to another thread. */
export interface PackedOperators extends Pick<PageOperators, 'transform' | 'size'> {
  opcodes: number[];
  /** A path's operand is the count of values that it takes from `pathData`. */
  operands: unknown[];
  pathData: Float32Array;
}

interface GroupOptions {
  matrix: Matrix | null;
  bbox: number[] | null;
  smask?: object | null;
}

type Emit = (opcode: number, operand?: unknown) => void;
type Translator = (...args: never[]) => void;

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const OPERATORS_PER_STEP = 100_000;
const PAINT_OPCODES = {
  stroke: OPCODES.stroke,
  closeStroke: OPCODES.stroke,
  fill: OPCODES.fill,
  eoFill: OPCODES.fill,
  fillStroke: OPCODES.fillAndStroke,
  eoFillStroke: OPCODES.fillAndStroke,
  closeFillStroke: OPCODES.fillAndStroke,
  closeEOFillStroke: OPCODES.fillAndStroke,
};

/** Puts each of `values` at the index that `codes` gives its name. */
export function indexByCode<Value>(
  codes: Record<string, number>,
  values: Record<string, Value>,
): (Value | undefined)[] {
  const table: Value[] = [];
  for (const [name, value] of Object.entries(values)) table[codes[name]] = value;
  return table;
}

/** The translators of all operators but paths, by pdf.js's names. */
function createTranslators(page: PageOperators, emit: Emit): Record<string, Translator> {
  const setDash = (dashes: number[]): void =>
    emit(OPCODES.setDashed, dashes.length === 1 || dashes[1] > 0);
  const paintImage = (): void => emit(OPCODES.paintImages, [IDENTITY]);
  const paintImageGroup = (images: { transform: Matrix }[]): void =>
    emit(
      OPCODES.paintImages,
      images.map(({ transform }) => transform),
    );
  const repeatImage = (linearPart: number[], positions: Float32Array): void =>
    emit(
      OPCODES.paintImages,
      Array.from({ length: positions.length / 2 }, (_, index) => [
        ...linearPart,
        ...positions.slice(2 * index, 2 * index + 2),
      ]),
    );

  return {
    save: () => emit(OPCODES.save),
    restore: () => emit(OPCODES.restore),
    transform: (...matrix: number[]) => emit(OPCODES.transform, matrix),
    setLineWidth: (width: number) => emit(OPCODES.setLineWidth, width),
    setDash,
    setStrokeRGBColor: (color: string) => emit(OPCODES.setStrokeColor, color),
    setFillRGBColor: (color: string) => emit(OPCODES.setFillColor, color),
    setStrokeColorN: () => emit(OPCODES.setStrokeColor, 'pattern'),
    setFillColorN: () => emit(OPCODES.setFillColor, 'pattern'),
    setFillTransparent: () => emit(OPCODES.setFillColor, 'pattern'),
    setGState(entries: [string, unknown][]) {
      for (const [key, value] of entries) {
        if (key === 'LW') emit(OPCODES.setLineWidth, value);
        if (key === 'D') setDash((value as [number[]])[0]);
        if (key === 'CA') emit(OPCODES.setStrokeOpacity, value);
        if (key === 'ca') emit(OPCODES.setFillOpacity, value);
        if (key === 'BM') emit(OPCODES.setBlended, value !== 'source-over');
        if (key === 'SMask') emit(OPCODES.setSoftMasked, value);
      }
    },
    clip: () => emit(OPCODES.clip),
    eoClip: () => emit(OPCODES.clip),
    paintFormXObjectBegin(matrix: Matrix | null, bounds: number[] | null) {
      emit(OPCODES.save);
      if (matrix) emit(OPCODES.transform, matrix);
      if (bounds) emit(OPCODES.clipRectangle, { bounds, matrix: IDENTITY });
    },
    paintFormXObjectEnd: () => emit(OPCODES.restore),
    beginGroup({ matrix, bbox, smask }: GroupOptions) {
      emit(OPCODES.save);
      if (bbox) emit(OPCODES.clipRectangle, { bounds: bbox, matrix: matrix ?? IDENTITY });
      emit(OPCODES.beginGroup, Boolean(smask));
    },
    endGroup: () => emit(OPCODES.restore),
    paintImageXObject: paintImage,
    paintImageMaskXObject: paintImage,
    paintInlineImageXObject: paintImage,
    paintImageMaskXObjectGroup: paintImageGroup,
    paintInlineImageXObjectGroup: (_, images) => paintImageGroup(images),
    paintImageXObjectRepeat: (_, a, d, positions) => repeatImage([a, 0, 0, d], positions),
    paintImageMaskXObjectRepeat: (_, a, b, c, d, positions) => repeatImage([a, b, c, d], positions),
    beginMarkedContent: () => emit(OPCODES.beginLayer),
    beginMarkedContentProps(tag: unknown, content?: OptionalContent | null) {
      if (tag !== 'OC' || !content) emit(OPCODES.beginLayer);
      else emit(OPCODES.beginLayer, { id: content.id ?? '', isVisible: page.isVisible(content) });
    },
    endMarkedContent: () => emit(OPCODES.endLayer),
  };
}

export function* packOperatorsInSteps(page: PageOperators): Steps<PackedOperators> {
  const { fnArray, argsArray, codes, transform, size } = page;
  const opcodes: number[] = [];
  const operands: unknown[] = [];
  const paths: ArrayLike<number>[] = [];
  const paintOpcodes = indexByCode(codes, PAINT_OPCODES);
  const emit: Emit = (opcode, operand = null) => {
    opcodes.push(opcode);
    operands.push(operand);
  };
  const translators = indexByCode<Translator>(codes, {
    ...createTranslators(page, emit),
    constructPath(code: number, [data]: [Float32Array | null]) {
      if (data) paths.push(data);
      emit(paintOpcodes[code] ?? OPCODES.endPath, data?.length ?? 0);
    },
  });

  // Annotations follow the page's content. They are mark-up on the drawing, not part of it.
  for (let index = 0; index < fnArray.length && fnArray[index] !== codes.beginAnnotation; index++) {
    translators[fnArray[index]]?.(...((argsArray[index] ?? []) as never[]));
    if ((index + 1) % OPERATORS_PER_STEP === 0) yield;
  }

  const pathData = new Float32Array(paths.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const path of paths) {
    pathData.set(path, offset);
    offset += path.length;
  }
  return { opcodes, operands, pathData, transform, size };
}
