import type { PickedFile } from './files.types';
import type { Size } from './geometry.types';
import type { Straightening } from './pixels.types';

export interface StoredPicture {
  /** A name in the file store. */
  localUri: string;
  widthPx: number;
  heightPx: number;
}

/** The upright working picture that a project's coordinates refer to. */
export interface ImageSource extends StoredPicture {
  /** The type of the file that was picked. */
  mime: 'png' | 'jpeg' | 'gif' | 'pdf';
  pdfPage: number | null;
  /** The original PDF's name in the file store. */
  pdfUri: string | null;
  /** The printed page in metres, upright. */
  pageSize: Size | null;
  /** Pixels of the picked picture per working pixel: above 1 where import reduced it. */
  reduction: number;
  straightening: Straightening | null;
}

export type PictureOrigin = 'files' | 'photos' | 'camera';

/** What a picture's header says. Its size is as stored, before any EXIF rotation. */
export interface PictureHeader extends Size {
  mime: 'png' | 'jpeg' | 'gif';
}

export interface PictureServices {
  /** Resolves to null if the user cancels, and rejects with a `PictureFault` if access is denied. */
  pickPhoto(origin: 'photos' | 'camera'): Promise<PickedFile | null>;
  /** Stores a still, upright copy without metadata, reduced to the working size. */
  makeWorkingCopy(uri: string, header: PictureHeader): Promise<StoredPicture>;
}
