/**
 * Pictures and PDFs by name. A new file is scratch, and gone by the next launch, until `keep` makes
 * it durable. So a trial or an abandoned import leaves nothing behind. Files never change.
 */
export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Copies in the file at a picker's or an image library's URI, without reading it into memory. */
  adopt(name: string, uri: string): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** A URI that an `Image` can show during this launch. Rejects if there is no such file. */
  locate(name: string): Promise<string>;
  /** Makes a file durable. Does nothing for one that already is. */
  keep(name: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Drops the scratch copy of a file. A kept copy stays. */
  release(name: string): Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** Measured, not taken on the provider's word. */
  size: number;
  /** The file's first `limit` bytes, or all of them. */
  read(limit?: number): Promise<Uint8Array>;
  /** Deletes the picker's copy. */
  discard(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileServices {
  files: FileStore;
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** The share sheet on a phone, and a download in a browser. */
  shareFile(file: OutgoingFile): Promise<void>;
}
