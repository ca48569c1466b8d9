import type { CallOptions } from './bridge.types';
import type { PickedFile } from './files.types';
import type { Box, Homography, Size } from './geometry.types';
import type { PlanServices } from './plan.types';
import type { PageScales, Scale } from './scale.types';

export type PictureType = 'png' | 'jpeg' | 'gif' | 'tiff' | 'webp' | 'heic' | 'avif';

export interface StatedPixelSize {
  metres: number;
  /** A microscope's calibration, or a scanner's dots per inch. */
  kind: 'calibration' | 'resolution';
}

export interface StoredPicture {
  /** A name in the file store. */
  localUri: string;
  widthPx: number;
  heightPx: number;
}

export interface Straightening {
  /** The working picture as it was before its perspective was corrected. */
  original: StoredPicture;
  originalScale: Scale | null;
  /** Takes a point of the original to the straightened picture. */
  fromOriginal: Homography;
}

/** The upright working picture that a project's coordinates refer to. */
export interface ImageSource extends StoredPicture {
  /** The type of the file that was picked. */
  mime: PictureType | 'pdf';
  pdfPage: number | null;
  /** The original PDF's name in the file store. */
  pdfUri: string | null;
  /** The printed page in metres, upright. */
  pageSize: Size | null;
  /** Pixels of the picked picture per working pixel: above 1 where import reduced it. */
  reduction: number;
  straightening: Straightening | null;
  /** The size of a picked pixel, where the file's metadata states one. */
  pixelSize?: StatedPixelSize;
  /** Multiplies the brightness on the stage only. */
  displayGain?: number;
}

/** `files` takes the spec's four types, and `otherFiles` every type that can be decoded. */
export type PictureOrigin = 'files' | 'otherFiles' | 'photos' | 'camera';

/** What a picture's header says. Its size is as stored, before any EXIF rotation. */
export interface PictureHeader extends Size {
  mime: Exclude<PictureType, 'tiff'>;
}

/** A picture that Ambit decodes itself: a TIFF, or a PNG of 16 bits a sample. */
export interface DecodeRequest {
  /** A name in the file store. */
  uri: string;
  mime: 'tiff' | 'png';
  page?: number;
  /** The working size by default. */
  maxEdge?: number;
}

export type DecodedPicture = StoredPicture & Pick<ImageSource, 'reduction' | 'pixelSize'>;

export interface DecodeServices {
  countTiffPages(uri: string, options?: CallOptions): Promise<number>;
  /** Stores an upright 8-bit PNG that spans the range of values in the picture. */
  decodePicture(request: DecodeRequest, options?: CallOptions): Promise<DecodedPicture>;
}

export interface TiffPageQuestion {
  uri: string;
  pageCount: number;
  onAnswer: (pages: number[]) => void;
}

/** A page, or a part of it, at another size than its 2048 px raster. */
export interface PageCrop {
  /** Pixels per pixel of the raster. */
  zoom: number;
  /** In the raster's pixels. The whole page without it. */
  box?: Box;
}

export interface PageRaster extends StoredPicture {
  pageSize: Size;
  /** Damage in the file kept part of the page from being drawn. */
  isIncomplete: boolean;
}

export interface TextLine {
  text: string;
  /** In the raster's pixels. */
  box: Box;
  /** Present where a wide gap or a change of size may separate labels that share a baseline. */
  parts?: TextLine[];
}

export interface PageScalesOptions extends CallOptions {
  /** Waits for a running `indexPlanLines`, which needs the same parser thread. */
  isLowPriority?: boolean;
}

/** A `uri` is a name in the file store. Every call rejects while the PDF lacks its password. */
export interface PdfServices extends PlanServices {
  /**
   * Starts loading pdf.js and, for an import, the damage check. If that fails, the next call
   * retries and reports the error.
   */
  preloadPdfReader(purpose: 'import' | 'reopen'): void;
  /** Resolves to the number of pages. The right password holds until the app closes. */
  openPdf(uri: string, options?: CallOptions & { password?: string }): Promise<number>;
  /** Stores the page as a picture, 2048 px on its long edge unless it is cropped. */
  rasterisePdf(
    uri: string,
    page: number,
    options?: { crop?: PageCrop; signal?: AbortSignal },
  ): Promise<PageRaster>;
  /** The page's lines of text, in reading order. */
  readPageLines(uri: string, page: number, options?: CallOptions): Promise<TextLine[]>;
  /** The scales that the page states. A picture that is no PDF page states none. */
  readPageScales(image: ImageSource, options?: PageScalesOptions): Promise<PageScales>;
}

export interface PageQuestion {
  pdfUri: string;
  pageCount: number;
  suggested: number;
  /** The pages that are already sheets of the project. */
  usedPages: number[];
  onAnswer: (pages: number[]) => void;
}

export interface SkippedFile {
  name: string;
  reason: string;
}

/** What an import is doing, or what it waits to be told. */
export type ImportStep =
  | { kind: 'working'; label: string; fraction?: number }
  | { kind: 'incomplete'; page: number; onAnswer: (isAccepted: true) => void }
  | { kind: 'skipped'; files: SkippedFile[]; onAnswer: (isAccepted: true) => void }
  | { kind: 'keepScale'; isPdf: boolean; onAnswer: (keepsScale: boolean) => void }
  | { kind: 'password'; pdfUri: string; onAnswer: (pageCount: number) => void }
  | ({ kind: 'tiffPage' } & TiffPageQuestion)
  | ({ kind: 'page' } & PageQuestion);

export interface PictureServices extends PdfServices, DecodeServices {
  /** Resolves to none if the user cancels, and rejects with a `PictureFault` if access is denied. */
  pickPhotos(origin: 'photos' | 'camera'): Promise<PickedFile[]>;
  /** Only on Android: the photo that was being taken when the system ended the app. */
  recoverPhoto?: () => Promise<PickedFile | null>;
  /** Stores a still, upright copy without metadata, reduced to the working size. */
  makeWorkingCopy(uri: string, header: PictureHeader): Promise<StoredPicture>;
}
