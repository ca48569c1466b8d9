import type { ImageSource, StoredPicture } from '@/types/pictures.types';
import type { Homography } from '@/types/geometry.types';

import { IDENTITY, invert } from './homography';

/** The picture that every straightening starts from. */
export function originalOf(image: ImageSource): StoredPicture {
  const { localUri, widthPx, heightPx } = image.straightening?.original ?? image;
  return { localUri, widthPx, heightPx };
}

/** Takes a point of the picture as it is shown now to the original. */
export const toOriginal = ({ straightening }: ImageSource): Homography =>
  straightening ? invert(straightening.fromOriginal) : IDENTITY;
