import type { StoredPicture } from './pictures.types';

export interface Straightening {
  /** The working picture as it was before its perspective was corrected. */
  original: StoredPicture;
}

export type PixelServices = object;
