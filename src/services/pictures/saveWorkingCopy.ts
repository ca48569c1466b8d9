import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { JPEG_QUALITY, reductionOf, scaledSize } from '@/core/pictures/workingSize';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG } as const;

/** The phone's decoder applies EXIF rotation and takes a GIF's first frame. */
export async function saveWorkingCopy(uri: string, format: 'jpeg' | 'png'): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A full-size bitmap is too large to wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const reduction = reductionOf(upright);
    // Android blends only neighbouring pixels, so more than halving at once would drop thin lines.
    for (let reached = 1; reached < reduction; reached *= 2) {
      context.resize(scaledSize(upright, 1 / Math.min(reached * 2, reduction)));
    }
    const copy = await context.renderAsync();
    held.push(copy);
    return await copy.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
  } finally {
    held.forEach((native) => native.release());
  }
}
