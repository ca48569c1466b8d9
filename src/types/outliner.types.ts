import type { CallOptions } from './bridge.types';
import type { ImageSheet } from './drawing.types';
import type { Box, Point } from './geometry.types';
import type {
  FoundOutline,
  OutlineAttempt,
  OutlineFailure,
  OutlineQuery,
  OutlineSettings,
  RoomsQuery,
  SimilarQuery,
} from './outline.types';
import type { Signal } from './signal.types';

/** One method of outlining. The outliner asks its providers in order, until one gives a result. */
export interface OutlineProvider {
  /** Loads `sheet` ahead of the first tap. Resolves to false if this provider cannot read it. */
  prepare(sheet: ImageSheet): Promise<boolean>;
  findOutline(
    sheet: ImageSheet,
    query: OutlineQuery,
    options: CallOptions,
  ): Promise<OutlineAttempt>;
  /** "Find all rooms". Offered if this is the first provider whose `prepare` resolved to true. */
  findRooms?(sheet: ImageSheet, query: RoomsQuery, options: CallOptions): Promise<FoundOutline[]>;
  /** "Find all like this", at any size. The outliner filters by size. */
  findSimilar?(
    sheet: ImageSheet,
    query: SimilarQuery,
    options: CallOptions,
  ): Promise<FoundOutline[]>;
}

/** An outline under review, or the shape of a layer. Corrections treat both alike. */
export interface EditableOutline extends FoundOutline {
  layerId?: string;
  /** The layer that this outline was divided from. */
  originId?: string;
  /** The layer that was joined to this outline. */
  absorbedId?: string;
  seed?: Point;
}

/** Returns `outlines` itself if it changes nothing. Unchanged outlines keep their identity. */
export type Correction = (outlines: EditableOutline[]) => EditableOutline[];

export type ReviewSearch =
  | { kind: 'rooms'; box: Box }
  | { kind: 'similar'; example: SimilarQuery['example']; metersPerPixel: number | null };

export interface ReviewCorrection {
  sheetId: string;
  apply: Correction;
  /** The project's last undo step when the correction was made. */
  stepId?: string;
}

/** The result of a "Find all", which is not in the project until the user keeps it. */
export interface Review {
  search: ReviewSearch;
  sheetId: string;
  isAllSheets: boolean;
  /** How many times larger or smaller than the example's area a similar object's may be. */
  sizeFactor: number;
  /** By sheet id. */
  found: Record<string, EditableOutline[]>;
  /** The `localUri` of each picture that was searched, by sheet id. */
  searchedUris: Record<string, string>;
  /** They are applied again whenever a setting changes `found`. */
  corrections: ReviewCorrection[];
  undoneCorrections: ReviewCorrection[];
  /** The project's last undo step when the review was opened. */
  stepId?: string;
}

export type OutlineMode = 'outline' | 'add' | 'remove' | 'divide' | 'drop';

export interface OutlineNotice {
  kind:
    | OutlineFailure
    | 'unchanged'
    | 'notRedrawn'
    | 'reviewElsewhere'
    | 'unreadable'
    | 'unfinished'
    | 'covered'
    | 'notAdjacent'
    | 'noPiece'
    | 'notCrossed'
    | 'noOutline';
  /** A sensitivity at which the same tap was tried and gave an outline. */
  workingSensitivity?: number;
}

export interface OutlinerState {
  settings: OutlineSettings;
  mode: OutlineMode;
  /** True while the corrections and options are shown. */
  isAdjusting: boolean;
  /** The kind of "Find all" that the active sheet offers. */
  searchKind: ReviewSearch['kind'] | null;
  isBusy: boolean;
  /** From 0 to 1, during a "Find all". */
  progress?: number;
  notice: OutlineNotice | null;
  /** An unsure outline that waits for the user's answer. */
  question: EditableOutline | null;
  review: Review | null;
}

/** The controller of Auto outline. Touches and searches run one after another. */
export interface Outliner {
  state: Signal<OutlinerState>;
  /** Follows the active sheet and the selection until the returned function is called. */
  activate(): () => void;
  /** Acts on a finished touch, as the mode says. `path` is in picture pixels. */
  handleTouch(path: Point[]): void;
  setAdjusting(isAdjusting: boolean): void;
  setMode(mode: OutlineMode): void;
  /** Applies `change` to the open review, or else to the last tap or the selected outline. */
  changeSettings(change: Partial<OutlineSettings>): void;
  answerQuestion(isConfirmed: boolean): void;
  /** Opens a review of the rooms in `visibleBox`, or of the objects like the selected layer. */
  findAll(visibleBox: Box): void;
  setSizeFactor(sizeFactor: number): void;
  setAllSheets(isAllSheets: boolean): void;
  /** Adds the review's outlines to the project as one undo step. */
  keepReview(): void;
  discardReview(): void;
  /** Undoes the latest of the open question, a step of the review and a step of the project. */
  undo(): void;
  redo(): void;
  /** Stops the running work and drops the waiting touches. */
  cancel(): void;
}
