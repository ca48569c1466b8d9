import { appendVertex } from '@/core/editing/edits';
import { editSheet } from '@/store/editor/editProject';

import type { Launch } from '../../support/launch';
import { createImageSheet, layerOf, rectangle } from '../../support/projects';

export const ring = (count: number, left = 0) =>
  Array.from({ length: count }, (_, at) => ({
    x: left + 100 * Math.cos((2 * Math.PI * at) / count),
    y: 100 * Math.sin((2 * Math.PI * at) / count),
  }));

/** 2 m². */
export const room = () => createImageSheet([layerOf(rectangle(0, 0, 200, 100))]);

export function draw(app: Launch, count: number) {
  for (const corner of ring(count, 1000)) app.dispatch(editSheet(appendVertex(corner)));
}

export async function swapPicture(app: Launch, localUri: string) {
  await app.files.write(localUri, Uint8Array.of(1, 2, 3));
  app.edit(({ image }) => ({ image: { ...image, localUri } }));
}
