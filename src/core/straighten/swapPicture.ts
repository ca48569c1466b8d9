import { focusOn } from '@/core/drawing/workpiece';
import { withScale } from '@/core/editing/edits';
import type { ImageProject } from '@/types/drawing.types';
import type { Edit, Workpiece } from '@/types/editing.types';
import type { ImageSource } from '@/types/pictures.types';

import { carryLayer } from './carryLayer';
import { chain, IDENTITY } from './homography';
import { originalOf, toOriginal } from './original';
import type { StraighteningPlan } from './planStraightening';

/** Puts another view of the same original under the shapes, with no scale as yet. */
function withPicture(work: Workpiece, image: ImageSource, newId: () => string): Workpiece {
  const project = work.project as ImageProject;
  const mapping = chain(toOriginal(project.image), image.straightening?.fromOriginal ?? IDENTITY);
  const layers = project.layers.map((layer) => carryLayer(layer, mapping, newId));
  return {
    project: { ...project, image, layers, scale: null },
    focus: focusOn(work.focus.layerId),
  };
}

/** Swaps in the picture that was warped by a plan and stored as `localUri`. */
export const withStraightened =
  ({ warp, scale }: StraighteningPlan, localUri: string): Edit =>
  (work, kit) => {
    if (work.project.source !== 'image') return work;
    const { image, scale: shownScale } = work.project;
    const straightening = {
      original: originalOf(image),
      originalScale: image.straightening ? image.straightening.originalScale : shownScale,
      fromOriginal: warp.fromOriginal,
    };
    const warped = {
      ...image,
      localUri,
      widthPx: warp.width,
      heightPx: warp.height,
      straightening,
    };
    return withScale(scale)(withPicture(work, warped, kit.newId), kit);
  };

/** Brings back the picture and the scale from before the first straightening. */
export const withOriginal: Edit = (work, kit) => {
  if (work.project.source !== 'image' || !work.project.image.straightening) return work;
  const { original, originalScale } = work.project.image.straightening;
  const image = { ...work.project.image, ...original, straightening: null };
  const restored = withPicture(work, image, kit.newId);
  return originalScale ? withScale(originalScale)(restored, kit) : restored;
};
