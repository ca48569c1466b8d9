import type { Project, Sheet } from './drawing.types';
import type { UndoStack } from './history.types';
import type { Scheduler } from './tasks.types';
import type { ScaleUnits } from './units.types';

/** Text by key: AsyncStorage on a phone, and IndexedDB in a browser. */
export interface KeyValueStore {
  /** Null for a key that holds nothing. */
  read(keys: string[]): Promise<(string | null)[]>;
  /** Each value is written whole or not at all. */
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keysUnder(prefix: string): Promise<string[]>;
  /** Runs jobs one at a time, in the order asked, across every tab. Jobs must not nest. */
  runExclusive<Result>(job: () => Promise<Result>): Promise<Result>;
  /** For long reads and saves. It uses no timer, because timers stop in the background. */
  scheduler: Scheduler;
}

/** Each call returns the way to stop listening. */
export interface Lifecycle {
  onForegroundChange(listener: (isInForeground: boolean) => void): () => void;
  /** Errors that nothing caught, such as one in a touch handler. */
  onUncaughtError(listener: (error: Error) => void): () => void;
  /** Only in a browser: asks before the page is closed or reloaded while `isAtRisk` holds. */
  guardExit?(isAtRisk: () => boolean): () => void;
}

export interface StorageServices {
  storage: KeyValueStore;
  lifecycle: Lifecycle;
  /** Tells this launch's writes from those of another tab. */
  launchId: string;
}

/** What is saved together. Storage and backups hold it as JSON. */
export interface ProjectSnapshot {
  project: Project;
  history: UndoStack;
}

export type ProjectRef = Pick<Project, 'id' | 'ownerId'>;

/** What tells a project's card from the others. */
export interface ProjectCover {
  /** A file name or an address. */
  caption: string | null;
  /** Fitted into the same square as `paths`. */
  thumbnailUri: string | null;
  /** `data` is SVG path data in a square of `COVER_SIZE`. */
  paths: { color: string; isFilled: boolean; data: string }[];
}

export type ProjectWarning = 'crossing' | 'overlap';

/** One sheet's part of a `ProjectSummary`. */
export interface SheetSummary {
  /** Square metres, or null without a scale. */
  area: number | null;
  hasCountedLayers: boolean;
  hiddenLayerCount: number;
  warnings: ProjectWarning[];
}

/** What the list shows of a project without reading it. */
export interface ProjectSummary extends Pick<
  Project,
  'id' | 'ownerId' | 'name' | 'updatedAt' | 'metricUnit' | 'imperialUnit' | 'leadingSystem'
> {
  /** Of the first sheet. */
  source: Sheet['source'];
  scale: ScaleUnits | null;
  /** Square metres, or null where there is no figure, as for an image without a scale. */
  totalArea: number | null;
  /** Absent for a project with one sheet. `unscaled` counts the drawn sheets that `totalArea` omits. */
  sheetCounts?: { total: number; unscaled: number };
  /** Absent in format version 1. */
  cover?: ProjectCover;
  /** Reasons to doubt `totalArea`. Absent if there are none. */
  warnings?: ProjectWarning[];
}

export interface ReadOptions {
  /** Parses and validates each sheet's layers at their first use, which throws if they are damaged. */
  defersLists: boolean;
}

export type ReadFault = 'failed' | 'damaged' | 'newer';

export interface UnreadProject {
  id: string;
  fault: ReadFault;
}

/** The commit record of a save, written last. Every format version must keep these fields. */
export interface Manifest {
  version: number;
  /** The chunk whose single item is the `ProjectSnapshot`. */
  rootChunkId: string;
  /** `StorageServices.launchId` of the process or tab that wrote the manifest. */
  launchId: string;
  /** Every file that the project or its undo stack references. */
  fileNames: string[];
  summary: ProjectSummary;
  /** In the sheets' order, so that a save need not parse the deferred ones. Absent for one sheet. */
  sheetSummaries?: SheetSummary[];
}

/** A stored run of a list's items. It never changes once it has an id. */
export interface Chunk {
  id: string;
  /** Empty until the chunk is parsed. */
  items: unknown[];
  /** The chunks that hold these items' own long lists. */
  nested: Chunk[];
  /** Roughly, in characters. */
  size: number;
}

/** What storage held for a project when this launch last read or wrote it. */
export interface StoredRevision {
  snapshot: ProjectSnapshot;
  root: Chunk;
}
