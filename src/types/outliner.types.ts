import type { CallOptions } from './bridge.types';
import type { ImageSheet } from './drawing.types';
import type { Box, Point } from './geometry.types';
import type {
  FoundOutline,
  OutlineFailure,
  OutlineQuery,
  OutlineResult,
  OutlineSettings,
  RoomsQuery,
  SimilarQuery,
} from './outline.types';

/** One method of outlining. The outliner asks its providers in order, until one gives a result. */
export interface OutlineProvider {
  /** Loads `sheet` ahead of the first tap. Resolves to false if this provider cannot read it. */
  prepare(sheet: ImageSheet): Promise<boolean>;
  /** Resolves to null to leave `query` to the next provider. */
  findOutline(
    sheet: ImageSheet,
    query: OutlineQuery,
    options: CallOptions,
  ): Promise<OutlineResult | null>;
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

/** The result of a "Find all", which is not in the project until the user keeps it. */
export interface Review {
  search: ReviewSearch;
  sheetId: string;
  isAllSheets: boolean;
  /** How many times larger or smaller than the example's area a similar object's may be. */
  sizeFactor: number;
  /** By sheet id. */
  found: Record<string, FoundOutline[]>;
  /** By sheet id. They are applied again whenever a setting changes `found`. */
  corrections: Record<string, Correction[]>;
}

export type OutlineMode = 'outline' | 'add' | 'remove' | 'divide' | 'drop';

export interface OutlineNotice {
  kind:
    | OutlineFailure
    | 'unchanged'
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
