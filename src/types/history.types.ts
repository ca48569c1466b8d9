export type ChangePath = (string | number)[];

export interface ValueChange {
  path: ChangePath;
  before: unknown;
  after: unknown;
}

export interface ListChange {
  path: ChangePath;
  index: number;
  removed: unknown[];
  inserted: unknown[];
}

/** Consecutive vertices, from `index`, that keep their ids and change their positions. */
export interface MoveChange {
  path: ChangePath;
  index: number;
  blocks: { count: number; deltas: [horizontal: string, vertical: string] }[];
}

/** One reversible difference between two versions of a project. Plain JSON. */
export type Change = ValueChange | ListChange | MoveChange;

export interface LayerRef {
  sheetId: string;
  layerId: string;
}

export interface UndoStep {
  /** A step never changes once it has an id. */
  id: string;
  changes: Change[];
  /** The layers to focus on undo and on redo. */
  focusBefore: LayerRef;
  focusAfter: LayerRef;
}

export interface UndoStack {
  /** Oldest first. */
  past: UndoStep[];
  /** The next step to redo is last. */
  future: UndoStep[];
}
