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

export type PictureServices = object;
