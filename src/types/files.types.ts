/** Each call is a write to disk, so chunks should be 64 KB to 1 MB. */
export type WriteChunk = (chunk: Uint8Array) => void;

/** A whole file, or a function that streams it. If the function rejects, no file remains. */
export type FileBytes = Uint8Array | ((writeChunk: WriteChunk) => Promise<void>);

/** A file that can be read in ranges. */
export interface ByteSource {
  /** Measured, not taken on a document provider's word. */
  size: number;
  /** Up to `limit` bytes from `offset`. By default, the whole file. */
  read(limit?: number, offset?: number): Promise<Uint8Array>;
}

/**
 * Pictures and PDFs by name. A new file is scratch, and gone by the next launch, until `keep` makes
 * it durable. So a trial or an abandoned import leaves nothing behind. Files never change.
 */
export interface FileStore {
  write(name: string, bytes: FileBytes): Promise<void>;
  /** Copies in the file at a picker's or an image library's URI, without reading it into memory. */
  adopt(name: string, uri: string): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** Rejects if there is no such file. */
  open(name: string): Promise<ByteSource>;
  /** A URI that an `Image` can show during this launch. Rejects if there is no such file. */
  locate(name: string): Promise<string>;
  /** Makes a file durable. Does nothing for one that already is. */
  keep(name: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Drops the scratch copy of a file. A kept copy stays. */
  release(name: string): Promise<void>;
}

export interface PickedFile extends ByteSource {
  uri: string;
  name: string;
  /** Deletes the picker's copy. */
  discard(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: FileBytes;
}

/** A share sheet is `unconfirmed`: it reports a cancellation in the same way as a success. */
export type DeliveryStatus = 'saved' | 'unconfirmed';

export type SendFile = (file: OutgoingFile) => Promise<DeliveryStatus>;

export type FileDestination = 'share' | 'folder';

/** A file that another app has opened with Ambit. */
export interface IncomingFile {
  url: string;
  /** Android repeats the intent that started a task when it restores that task after a kill. */
  mayBeRedelivered: boolean;
}

export interface IncomingFiles {
  /** Delivers each file once, including those that arrived earlier. Returns the way to stop. */
  subscribe(listener: (incoming: IncomingFile) => void): () => void;
  /** Resolves to the app's own copy. Call it once for each delivery. */
  receive(url: string): Promise<PickedFile>;
}

export interface FileServices {
  /** Only on a phone. */
  incomingFiles?: IncomingFiles;
  files: FileStore;
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** As `pickDocument`, for any number of files. Resolves to none if the user cancels. */
  pickDocuments(mimeTypes: string[]): Promise<PickedFile[]>;
  /** The share sheet on a phone, and a download in a browser. */
  shareFile: SendFile;
  /** Only on Android, whose share sheet may offer no way to save. Null if the user cancels. */
  pickFolder?: () => Promise<SendFile | null>;
}
