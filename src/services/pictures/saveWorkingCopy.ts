import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import {
  JPEG_QUALITY,
  reductionOf,
  scaledSize,
  WORKING_EDGE,
  workingFormat,
} from '@/core/pictures/workingSize';
import type { PictureHeader } from '@/types/pictures.types';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG } as const;

/** A picture of at least this long edge loses little detail at half size. */
const MIN_HALVED_EDGE = 6800;

/** Android's decoder skips pixels only for half size or less. Above that it decodes them all. */
function getDecodeEdge({ width, height }: PictureHeader): number {
  const longEdge = Math.max(width, height);
  return longEdge >= MIN_HALVED_EDGE
    ? Math.min(WORKING_EDGE, Math.floor(longEdge / 2))
    : WORKING_EDGE;
}

/** The phone's decoder applies EXIF rotation and takes a GIF's first frame. */
export async function saveWorkingCopy(uri: string, header: PictureHeader): Promise<ImageResult> {
  // A full-size bitmap is too large to wait for the garbage collector.
  const held: { release(): void }[] = [];
  // The manipulator decodes at full size, and cannot take the animation that expo-image makes of a GIF.
  const isDecodedSmaller = reductionOf(header) > 1 && header.mime !== 'gif';
  try {
    const edge = getDecodeEdge(header);
    const source = isDecodedSmaller
      ? await Image.loadAsync(uri, { maxWidth: edge, maxHeight: edge })
      : uri;
    if (typeof source !== 'string') held.push(source);
    const context = ImageManipulator.manipulate(source);
    held.push(context);
    const upright = await context.renderAsync();
    held.push(upright);
    const reduction = reductionOf(upright);
    // Android blends only neighbouring pixels, so more than halving at once would drop thin lines.
    for (let reached = 1; reached < reduction; reached *= 2) {
      context.resize(scaledSize(upright, 1 / Math.min(reached * 2, reduction)));
    }
    const copy = await context.renderAsync();
    held.push(copy);
    return await copy.saveAsync({
      format: SAVE_FORMATS[workingFormat(header)],
      compress: JPEG_QUALITY,
    });
  } finally {
    held.forEach((native) => native.release());
    // expo-image caches what it loads, and a trial's picture must not stay on the device.
    if (isDecodedSmaller) await Image.clearDiskCache();
  }
}
