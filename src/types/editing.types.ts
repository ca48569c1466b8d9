import type { Layer, Project, Sheet } from './drawing.types';
import type { Point, Position, Surface, Viewport } from './geometry.types';
import type { Material } from './materials.types';
import type { SnapSource } from './snap.types';
import type { PendingSplit } from './split.types';
import type { Notation } from './units.types';

export type ToolId =
  | 'line'
  | 'constrained'
  | 'curve'
  | 'select'
  | 'rectangle'
  | 'ellipse'
  | 'freehand'
  | 'ruler'
  | 'typed'
  | 'dimensions'
  | 'material'
  | 'omitSides'
  | 'outline';

/** A part of the focused layer. */
export type Selection = { kind: 'vertex' | 'segment'; index: number } | { kind: 'shape' };

/** Where the user is working. It is neither saved nor undone. */
export interface Focus {
  layerId: string;
  selection: Selection | null;
  /** Points that a tool holds between touches, such as the one that a curve will pass through. */
  anchors: Position[];
  /** Present while the focused layer is being split. Any new focus cancels it. */
  split?: PendingSplit;
}

export interface EditState {
  sheet: Sheet;
  focus: Focus;
}

export interface EditContext {
  /** Of the sheet. A layer's lengths need `getLayerSurface`, as it may lie in a scale region. */
  surface: Surface;
  newId(): string;
}

/** A pure edit of the active sheet. What it leaves alone must keep its identity. */
export type Edit = (editState: EditState, context: EditContext) => EditState;

/** A pure edit of what the sheets share, or of several sheets. */
export type ProjectEdit = (project: Project, context: Pick<EditContext, 'newId'>) => Project;

export interface ToolContext extends EditContext {
  viewport: Viewport;
  notation: Notation;
  snapStepDeg: number;
  snapToShapes: boolean;
  /** What the material tools assign. */
  material?: Material | null;
  /** Highest rank first. A point snaps to the first source that has a target. */
  snapSources: readonly SnapSource[];
}

/** `count` consecutive segments from index `first`. On a closed layer they may wrap around. */
export interface SegmentRange {
  first: number;
  count: number;
}

/** The part of the focused layer that a draft changes. */
export interface LayerPatch {
  /** The segments of the committed layer that `excerpt` replaces. */
  replaced: SegmentRange;
  /** The new segments, as a layer of their own. */
  excerpt: Layer;
  /** Its index refers to `excerpt`. */
  selection: Selection | null;
  /** True if `excerpt` only approximates the outline. It then shows no vertices or lengths. */
  isSimplified?: boolean;
}

/** What the drawing would be if the finger lifted now. */
export interface Draft {
  readonly editState: EditState;
  /** From `createLazyDraft`. Without it, the patch is found by comparing the layers. */
  patch?: LayerPatch;
  /** Where the point lands on screen, for the loupe. Without it, the loupe stays hidden. */
  cursor?: Point;
  /** Names what the point has snapped to. A new name gives a haptic tick. */
  snappedTo?: string;
  /** Where the snap mark goes on screen, if not at `cursor`. */
  snapPoint?: Point;
  /** Segments of the focused layer to draw dashed. */
  previewSegments?: number[];
  /** Live text, such as an angle and a length, shown in place of the hint. */
  readout?: string;
  /** Why the touch does nothing. Shown on release. */
  refusal?: string;
  /** The finger's path in picture pixels, which Auto outline acts on after release. */
  outlinePath?: Point[];
}

/** One finger's touch, in screen points. It changes nothing until its release is committed. */
export interface Stroke {
  /** A drag pans the view instead, and only a tap reaches `release`. */
  pans?: boolean;
  /** For a stroke in which a tap and a short drag differ. See `StageTouch`. */
  ignoresTapJitter?: boolean;
  /** For a stroke whose tap needs no precise aim. See `StageTouch`. */
  skipsTapPreview?: boolean;
  /** Called once a frame. `skippedPoints` are the positions between the last call and `point`. */
  move(point: Point, skippedPoints?: readonly Point[]): Draft;
  release(point: Point, skippedPoints?: readonly Point[]): Draft;
}

export interface Tool {
  /** One line that says what the tool wants next. */
  hint(editState: EditState): string;
  press(point: Point, editState: EditState, context: ToolContext): Stroke;
}
