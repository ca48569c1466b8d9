import type { Layer } from './drawing.types';
import type { Draft, LayerPatch, SegmentRange, Selection, ToolContext } from './editing.types';
import type { Box, Point, Position, Surface } from './geometry.types';
import type { Signal } from './signal.types';
import type { SpriteScene } from './sprites.types';
import type { StageTouch, StageView } from './stage.types';

/** The part of the drawing that stays the same from frame to frame of a touch. */
export interface StaticScene {
  /** The committed layers, without the unfocused ones that the draft changes or removes. */
  layers: Layer[];
  unfocusedLayers: Layer[];
  /** May name a layer that only the draft has. */
  focusedLayerId: string;
  /** The segments of the focused layer that the preview replaces, or null if it has no patch. */
  replaced: SegmentRange | null;
  selection: Selection | null;
  anchors: Position[];
}

export interface PreviewPatch extends LayerPatch {
  /** Measures the lengths of `excerpt`. */
  surface: Surface;
  /** Whether the first and last vertices of `excerpt` are the ends of an open layer. */
  marksStart: boolean;
  marksEnd: boolean;
}

/** The part of the drawing that changes on every frame of a touch. */
export interface Preview {
  patch: PreviewPatch | null;
  /** Segments of `patch.excerpt` to draw dashed. */
  dashedSegments: number[];
  /** The unfocused layers that the draft changes or adds. */
  unfocusedLayers: Layer[];
  anchors: Position[];
  /** The focused layer's colour. */
  color: string;
  cursor: Point | undefined;
  /** The position of the snap mark. */
  snapPoint: Point | undefined;
  outlinePath: Point[] | undefined;
}

/** What a touch needs besides the store. */
export interface TouchOptions extends Pick<ToolContext, 'notation' | 'snapSources'> {
  /** Receives the draft that the release has committed. */
  onCommit: (draft: Draft) => void;
}

export interface CanvasController {
  view: StageView;
  /** The touch in progress. It stays out of the store until the finger lifts. */
  draft: Signal<Draft | null>;
  /** The latest `draft` whose figures are cached. It skips frames. */
  measuredDraft: Signal<Draft | null>;
  /** `draft` in two parts, which are null between touches. */
  staticScene: Signal<StaticScene | null>;
  preview: Signal<Preview | null>;
  /** The `preview` whose lengths the sprites show. It skips frames. */
  labelledPreview: Signal<Preview | null>;
  /** `preview` as sprites, or null if it has to be drawn as paths. */
  spriteScene: Signal<SpriteScene | null>;
  /** The area of the stage that the paths of `preview` cover, in screen points. */
  previewBounds: Signal<Box | null>;
  /** Passes a touch to the current tool, and commits its release as one edit. */
  startTouch(start: Point, options: TouchOptions): StageTouch | null;
  /** Brings the picture and every visible shape into view. */
  fitToScreen(): void;
  /** Fits again if the view's next change is a resize, as when a panel under the stage closes. */
  fitAfterResize(): void;
  /** Moves the camera to the focused layer if that is off screen or too small to see. */
  revealFocusedLayer(): void;
  /** Stores the camera in a map sheet, which then reopens at that view. */
  saveMapView(): void;
}
